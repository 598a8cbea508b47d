import { getPlannedPlatform, getTripStatus } from '../../network/realtime';
import { listTrips } from '../../network/trips';
import type { DemoTrip, EpochMinute, NetworkStop } from '../../network/types';
import { createJsonResponse } from '../responses';
import type { DemoRequest, DemoResponse } from '../types';
import { parseModes, parseWallClock } from './parameters';
import { formatCheckpoints, formatJourney, toTimestamp } from './records';

interface BoardEntry {
  trip: DemoTrip;
  callIndex: number;
  plannedMinute: EpochMinute;
}

const DEFAULT_LIMIT = 40;

/** Ordered by planned time, with more than `limit` entries of each pattern. */
function listEntries(stop: NetworkStop, { parameters, now }: DemoRequest, limit: number): BoardEntry[] {
  const isArrival = parameters.get('type') === 'arrival';
  const modes = parseModes(parameters);
  const firstMinute = parseWallClock(parameters.get('datetime')) ?? now;
  return stop.patternCalls
    .filter(({ pattern }) => modes.includes(pattern.line.category.mode))
    .filter(({ pattern, callIndex }) => callIndex !== (isArrival ? 0 : pattern.calls.length - 1))
    .flatMap(({ pattern, callIndex }) => {
      const { arrivalOffset, departureOffset } = pattern.calls[callIndex];
      const offset = isArrival ? arrivalOffset : departureOffset;
      const earliestStart = firstMinute - offset;
      const trips = listTrips(pattern, earliestStart, earliestStart + (limit + 1) * pattern.line.headwayMinutes);
      return trips.map((trip) => ({ trip, callIndex, plannedMinute: trip.startMinute + offset }));
    })
    .sort((a, b) => a.plannedMinute - b.plannedMinute);
}

function formatRow({ trip, callIndex, plannedMinute }: BoardEntry, now: EpochMinute): object {
  const { delayMinutes, isCancelled } = getTripStatus(trip, now);
  const checkpoints = formatCheckpoints(trip, delayMinutes, (index) => getPlannedPlatform(trip.pattern, index));
  return {
    ...formatJourney(trip, checkpoints.slice(callIndex)),
    // An arrival board also has its time in `departureTimestamp`.
    stop: { ...checkpoints[callIndex], arrivalTimestamp: null, departureTimestamp: toTimestamp(plannedMinute) },
    cancelled: isCancelled,
  };
}

export function handleStationboard(request: DemoRequest): DemoResponse {
  const { parameters, network, now } = request;
  const stop = network.stopsById.get(parameters.get('id') ?? '');
  if (stop === undefined) return createJsonResponse({ stationboard: [] });

  const limit = Number(parameters.get('limit') ?? DEFAULT_LIMIT);
  const entries = listEntries(stop, request, limit).filter(
    ({ trip }) => parameters.has('showCancelled') || !getTripStatus(trip, now).isCancelled,
  );
  // The provider completes the minute of the last row, even beyond `limit`.
  const lastMinute = entries[limit - 1]?.plannedMinute ?? Infinity;
  const rows = entries.filter(({ plannedMinute }) => plannedMinute <= lastMinute);
  return createJsonResponse({ stationboard: rows.map((entry) => formatRow(entry, now)) });
}
