import { MINUTE_MS } from '../../src/domain/time/duration';
import type { DemoNetwork, DemoTrip, EpochMinute, Line, Pattern, PatternCall } from './types';

export function toEpochMinute(instant: Date): EpochMinute {
  return Math.floor(instant.getTime() / MINUTE_MS);
}

export function toInstant(minute: EpochMinute): Date {
  return new Date(minute * MINUTE_MS);
}

/** Such as "IC1" or "S6" for a train, and the bare number otherwise. */
export function formatLineName({ category, number }: Line): string {
  return category.mode === 'train' ? `${category.name}${number}` : number;
}

export function getLastCall({ calls }: Pattern): PatternCall {
  return calls[calls.length - 1];
}

export function getArrivalMinute({ pattern, startMinute }: DemoTrip, callIndex: number): EpochMinute {
  return startMinute + pattern.calls[callIndex].arrivalOffset;
}

export function getDepartureMinute({ pattern, startMinute }: DemoTrip, callIndex: number): EpochMinute {
  return startMinute + pattern.calls[callIndex].departureOffset;
}

/** The first trip that starts at or after `earliestStart`. */
export function getNextTrip(pattern: Pattern, earliestStart: EpochMinute): DemoTrip {
  const { startMinuteOfHour, line } = pattern;
  const headwayCount = Math.ceil((earliestStart - startMinuteOfHour) / line.headwayMinutes);
  return { pattern, startMinute: startMinuteOfHour + headwayCount * line.headwayMinutes };
}

/** The trips that start from `earliestStart` to `latestStart` inclusive. */
export function listTrips(pattern: Pattern, earliestStart: EpochMinute, latestStart: EpochMinute): DemoTrip[] {
  const trips: DemoTrip[] = [];
  let trip = getNextTrip(pattern, earliestStart);
  for (; trip.startMinute <= latestStart; trip = getNextTrip(pattern, trip.startMinute + 1)) trips.push(trip);
  return trips;
}

export function formatTripId({ pattern, startMinute }: DemoTrip): string {
  return `demo-${pattern.index}-${startMinute}`;
}

/** `id` ends with a result of `formatTripId`, as the trip ids of both /v1 and /v2/map do. */
export function findTrip(network: DemoNetwork, id: string): DemoTrip | null {
  const match = /demo-(\d+)-(\d+)$/.exec(id);
  const pattern = match === null ? undefined : network.patterns[Number(match[1])];
  return match === null || pattern === undefined ? null : { pattern, startMinute: Number(match[2]) };
}
