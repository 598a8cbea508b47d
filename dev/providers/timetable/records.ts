// The shared objects of transport.opendata.ch /v1, with the keys that the app requests through `fields[]`.
import { formatZurichDate } from '../../../src/domain/time/zurichTime';
import { formatTripId, getArrivalMinute, getDepartureMinute, getLastCall, toInstant } from '../../network/trips';
import type { DemoTrip, EpochMinute } from '../../network/types';
import type { Waypoint } from '../../router/types';

interface Checkpoint {
  station: object;
  arrivalTimestamp: number | null;
  departureTimestamp: number | null;
  delay: number | null;
  platform: string | null;
}

export function toTimestamp(minute: EpochMinute): number {
  return minute * 60;
}

export function formatLocation({ id, name, lat, lon }: Waypoint): object {
  return { id, name, coordinate: { type: 'WGS84', x: lat, y: lon } };
}

/** One checkpoint for each call of `trip`. */
export function formatCheckpoints(
  trip: DemoTrip,
  delay: number | null,
  getPlatform: (callIndex: number) => string | null,
): Checkpoint[] {
  const { calls } = trip.pattern;
  return calls.map(({ stop }, callIndex) => ({
    station: formatLocation(stop),
    arrivalTimestamp: callIndex === 0 ? null : toTimestamp(getArrivalMinute(trip, callIndex)),
    departureTimestamp: callIndex === calls.length - 1 ? null : toTimestamp(getDepartureMinute(trip, callIndex)),
    delay,
    platform: getPlatform(callIndex),
  }));
}

export function formatJourney(trip: DemoTrip, passList: Checkpoint[]): object {
  const { category, number } = trip.pattern.line;
  return {
    category: category.name,
    categoryCode: category.code,
    number,
    to: getLastCall(trip.pattern).stop.name,
    trip: { id: formatTripId(trip), date: formatZurichDate(toInstant(trip.startMinute)) },
    passList,
  };
}
