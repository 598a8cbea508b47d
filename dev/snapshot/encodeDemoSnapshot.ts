import { createSnapshotEncoder } from '../../scripts/snapshot/createSnapshotEncoder';
import type { TripInput } from '../../scripts/snapshot/types';
import { DAY_MS, MINUTES_PER_DAY } from '../../src/domain/time/duration';
import { formatZurichDate } from '../../src/domain/time/zurichTime';
import { formatLineName, getLastCall, listTrips } from '../network/trips';
import type { DemoNetwork, Pattern } from '../network/types';

const DAY_COUNT = 30;
/** Starting in the past includes the trips that run past midnight. */
const PAST_DAY_COUNT = 2;
const PATTERNS_PER_TASK = 100;

function createTripInput(pattern: Pattern, stopIndexById: Map<string, number>): TripInput {
  const { calls } = pattern;
  return {
    routeIndex: pattern.index,
    calendarIndex: 0,
    headsign: getLastCall(pattern).stop.name,
    stopIndices: calls.flatMap(({ stop }) => stopIndexById.get(stop.id) ?? []),
    segmentMinutes: calls.slice(1).flatMap((call, index) => [calls[index].departureOffset, call.arrivalOffset]),
    startMinutes: listTrips(pattern, 0, MINUTES_PER_DAY - 1).map(({ startMinute }) => startMinute),
  };
}

/** Encodes about 200,000 daily trips, in several tasks so that the interface stays responsive on a phone. */
export async function encodeDemoSnapshot({ stopsById, patterns }: DemoNetwork, now: Date): Promise<Uint8Array> {
  const stops = [...stopsById.values()];
  const stopIndexById = new Map(stops.map(({ id }, index) => [id, index]));
  const startDate = formatZurichDate(new Date(now.getTime() - PAST_DAY_COUNT * DAY_MS));
  const encoder = createSnapshotEncoder({
    releaseDate: startDate,
    startDate,
    dayCount: DAY_COUNT,
    stops: stops.map(({ id, name, lat, lon }) => ({ stationId: id, name, lat, lon })),
    routes: patterns.map(({ index, line }) => ({
      id: `demo-${index}`,
      line: formatLineName(line),
      mode: line.category.mode,
    })),
    calendars: [new Uint8Array(DAY_COUNT).fill(1)],
  });
  for (const pattern of patterns) {
    if (pattern.index % PATTERNS_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve));
    encoder.addTrip(createTripInput(pattern, stopIndexById));
  }
  return encoder.encodeSnapshot();
}
