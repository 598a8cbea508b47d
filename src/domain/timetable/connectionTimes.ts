import { getMinutesBetween, getMinutesUntil, type IsoInstant } from '../time/duration';
import { getExpectedArrival, getExpectedDeparture } from './delay';
import { getBoardingLeg, hasRide } from './rides';
import type { Connection, Leg } from './types';

export function getPlannedMinutes({ departPlanned, arrivePlanned }: Leg | Connection): number {
  return getMinutesBetween(departPlanned, arrivePlanned);
}

/** From the first ride's departure to the arrival: the span between the two times that a row shows. */
export function getJourneyMinutes(connection: Connection): number {
  return getMinutesBetween(getBoardingLeg(connection).departPlanned, connection.arrivePlanned);
}

export function getBoardingTime(connection: Connection): IsoInstant {
  return getExpectedDeparture(getBoardingLeg(connection));
}

/** The planned start of a first walk, which a delay does not postpone because delays shrink; else the departure. */
export function getLeaveTime(connection: Connection): IsoInstant {
  const [firstLeg] = connection.legs;
  return firstLeg.mode === 'walk' ? firstLeg.departPlanned : getExpectedDeparture(firstLeg);
}

/**
 * Realtime values are whole minutes, so a vehicle counts as present until its minute has ended. A walk can start at
 * any time, so it lasts until its planned arrival.
 */
export function hasDeparted(connection: Connection, now: Date): boolean {
  if (!hasRide(connection)) return hasArrived(connection, now);
  return getMinutesUntil(getBoardingTime(connection), now) < 0;
}

export function hasArrived(connection: Connection, now: Date): boolean {
  return getMinutesUntil(getExpectedArrival(connection), now) < 0;
}

export function hasLeaveTimePassed(connection: Connection, now: Date): boolean {
  return getMinutesUntil(getLeaveTime(connection), now) < 0;
}
