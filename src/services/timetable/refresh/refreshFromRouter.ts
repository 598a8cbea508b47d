import { getRides } from '../../../domain/timetable/rides';
import type { Ride } from '../../../domain/timetable/types';
import { ServiceError } from '../../http/ServiceError';
import type { RowClient } from '../createRowClient';
import { getConnections } from '../getConnections';
import { isSameTrip } from './isSameTrip';

/**
 * Every ride that the router offers from the start of the first of `rides` to the end of the last.
 * Empty when the router fails: it is often busy while the boards work, and must not withhold their cancellations.
 */
export async function getOfferedRides(client: RowClient, rides: Ride[], signal?: AbortSignal): Promise<Ride[]> {
  const { fromStopId: from, departPlanned } = rides[0];
  const { toStopId: to } = rides[rides.length - 1];
  if (from === null || to === null) return [];
  try {
    const request = { from, to, dateTime: new Date(departPlanned), isArrivalTime: false };
    return (await getConnections(client, request, signal)).flatMap(getRides);
  } catch (error) {
    if (error instanceof ServiceError) return [];
    throw error;
  }
}

export function findOfferedRide(ride: Ride, offeredRides: Ride[]): Ride | undefined {
  return offeredRides.find(
    (offeredRide) =>
      offeredRide.fromStopId === ride.fromStopId &&
      offeredRide.toStopId === ride.toStopId &&
      offeredRide.departPlanned === ride.departPlanned &&
      isSameTrip(offeredRide, ride),
  );
}

/** The router is the only source of current platforms. Its delays take precedence, as connection lists show them. */
export function applyOfferedRide(ride: Ride, offeredRide: Ride | undefined): Ride {
  if (offeredRide === undefined) return ride;
  return {
    ...ride,
    platform: offeredRide.platform ?? ride.platform,
    arrivalPlatform: offeredRide.arrivalPlatform ?? ride.arrivalPlatform,
    departRealtime: offeredRide.departRealtime ?? ride.departRealtime,
    arriveRealtime: offeredRide.arriveRealtime ?? ride.arriveRealtime,
    intermediateStops: offeredRide.departRealtime === null ? ride.intermediateStops : offeredRide.intermediateStops,
  };
}
