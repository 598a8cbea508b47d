import { getMinutesUntil, type IsoInstant } from '../time/duration';
import type { Departure, StopCall, Trip } from './types';

interface CallTime {
  planned: IsoInstant;
  realtime: IsoInstant | null;
}

/** The departure of a call, or its arrival where the trip ends. */
export function getCallTime(call: StopCall): CallTime | null {
  if (call.departPlanned !== null) return { planned: call.departPlanned, realtime: call.departRealtime };
  return call.arrivePlanned === null ? null : { planned: call.arrivePlanned, realtime: call.arriveRealtime };
}

/** The index of the call that `departure` stands for, or -1. The time tells two calls of a circular line apart. */
export function findBoardingIndex({ stops }: Trip, { stopId, planned }: Departure): number {
  const index = stops.findIndex((call) => call.stopId === stopId && call.departPlanned === planned);
  return index === -1 ? stops.findIndex((call) => call.stopId === stopId) : index;
}

/** The index of the first stop that the vehicle has not left; -1 unless it is under way. */
export function findNextStopIndex({ stops, cancelled }: Trip, now: Date): number {
  const index = stops
    .map(getCallTime)
    .findIndex((time) => time && getMinutesUntil(time.realtime ?? time.planned, now) >= 0);
  return cancelled || index === 0 ? -1 : index;
}
