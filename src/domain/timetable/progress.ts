import { getMinutesUntil, type IsoInstant } from '../time/duration';
import { hasArrived, hasLeaveTimePassed } from './connectionTimes';
import { getExpectedArrival, getExpectedDeparture } from './delay';
import { getRides } from './rides';
import type { Connection, Ride } from './types';

interface NextStop {
  rideIndex: number;
  /** 0 is the boarding stop; the intermediate stops and the alighting stop follow. */
  stopIndex: number;
  name: string;
  time: IsoInstant;
}

export function isInProgress(connection: Connection, now: Date): boolean {
  return hasLeaveTimePassed(connection, now) && !hasArrived(connection, now);
}

function listStops(ride: Ride): { name: string; time: IsoInstant | null }[] {
  return [
    { name: ride.fromStopName, time: getExpectedDeparture(ride) },
    ...ride.intermediateStops.map((call) => ({
      name: call.stopName,
      time: call.arriveRealtime ?? call.departRealtime ?? call.arrivePlanned ?? call.departPlanned,
    })),
    { name: ride.toStopName, time: getExpectedArrival(ride) },
  ];
}

/** The first stop that the rider has not passed; null unless the connection is in progress, and during a last walk. */
export function findNextStop(connection: Connection, now: Date): NextStop | null {
  if (!isInProgress(connection, now)) return null;
  for (const [rideIndex, ride] of getRides(connection).entries()) {
    for (const [stopIndex, { name, time }] of listStops(ride).entries()) {
      if (time !== null && getMinutesUntil(time, now) >= 0) return { rideIndex, stopIndex, name, time };
    }
  }
  return null;
}
