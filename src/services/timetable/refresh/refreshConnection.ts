import { getMinutesUntil } from '../../../domain/time/duration';
import { getExpectedArrival } from '../../../domain/timetable/delay';
import { getRides } from '../../../domain/timetable/rides';
import type { Connection, Leg, Ride } from '../../../domain/timetable/types';
import { createConnection } from '../createConnection';
import type { RowClient } from '../createRowClient';
import { refreshFromBoards } from './refreshFromBoards';
import { applyOfferedRide, findOfferedRide, getOfferedRides } from './refreshFromRouter';

function canChangePlatform(ride: Ride): boolean {
  return !ride.cancelled && (ride.platform !== null || ride.arrivalPlatform !== null);
}

/**
 * Sends one router request, and two board requests per ride that has not ended. A ride that the router omits from
 * the whole route, as after a missed transfer, takes one more router request for its platforms.
 */
export async function refreshConnection(
  client: RowClient,
  connection: Connection,
  now: Date,
  signal?: AbortSignal,
): Promise<Connection> {
  const openRides = getRides(connection).filter((ride) => getMinutesUntil(getExpectedArrival(ride), now) >= 0);
  if (openRides.length === 0) return connection;

  const [routeRides, boardRides] = await Promise.all([
    getOfferedRides(client, openRides, signal),
    Promise.all(openRides.map((ride) => refreshFromBoards(client, ride, signal))),
  ]);

  async function refreshFromRouter(ride: Ride): Promise<Ride> {
    const routeRide = findOfferedRide(ride, routeRides);
    const canRouteAlone = openRides.length > 1 && routeRides.length > 0 && canChangePlatform(ride);
    if (routeRide !== undefined || !canRouteAlone) return applyOfferedRide(ride, routeRide);
    return applyOfferedRide(ride, findOfferedRide(ride, await getOfferedRides(client, [ride], signal)));
  }

  const refreshedRides = await Promise.all(boardRides.map(refreshFromRouter));
  const refreshedByLeg = new Map<Leg, Ride>(openRides.map((ride, index) => [ride, refreshedRides[index]]));
  return createConnection(
    connection.id,
    connection.legs.map((leg) => refreshedByLeg.get(leg) ?? leg),
  );
}
