import { getMinutesBetween, type IsoInstant } from '../time/duration';

/** Whole minutes of delay, 0 for on time or early, and null without realtime data. */
export function getDelayMinutes(planned: IsoInstant, realtime: IsoInstant | null): number | null {
  return realtime === null ? null : Math.max(0, getMinutesBetween(planned, realtime));
}

export function getExpectedDeparture(times: {
  departPlanned: IsoInstant;
  departRealtime: IsoInstant | null;
}): IsoInstant {
  return times.departRealtime ?? times.departPlanned;
}

export function getExpectedArrival(times: {
  arrivePlanned: IsoInstant;
  arriveRealtime: IsoInstant | null;
}): IsoInstant {
  return times.arriveRealtime ?? times.arrivePlanned;
}
