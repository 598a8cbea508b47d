import { getMinutesUntil, type IsoInstant } from '../time/duration';
import type { Departure } from './types';

export function getExpectedTime({ planned, realtime }: Departure): IsoInstant {
  return realtime ?? planned;
}

/** A departure is upcoming until the minute of its realtime departure has ended. */
export function isUpcomingDeparture(departure: Departure, now: Date): boolean {
  return getMinutesUntil(getExpectedTime(departure), now) >= 0;
}

/** Identifies a departure on its board; a change of delay, platform or cancellation leaves it the same. */
export function getDepartureKey({ tripReference, line, destination, planned }: Departure): string {
  return [planned, line, destination, tripReference?.id].join('|');
}
