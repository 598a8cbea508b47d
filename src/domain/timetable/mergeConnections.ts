import { hasArrived } from './connectionTimes';
import { getBoardingLeg, getRides, hasRide, isRide } from './rides';
import type { Connection, Ride } from './types';

/** The platform that the rider was first shown, while the current one differs from it. */
function getPreviousPlatform(firstShown: string | null, current: string | null): string | null {
  return current !== null && current !== firstShown ? firstShown : null;
}

/** Applies `updateRide` to each ride of `next` and the same ride of `previous`. Both have the same id. */
function mapRides(previous: Connection, next: Connection, updateRide: (before: Ride, after: Ride) => Ride): Connection {
  const previousRides = getRides(previous);
  const nextRides = getRides(next);
  const legs = next.legs.map((leg) => (isRide(leg) ? updateRide(previousRides[nextRides.indexOf(leg)], leg) : leg));
  return { ...next, legs };
}

/** Returns `next` with the platforms that changed since `previous` marked; the provider flags no change. */
export function markPlatformChanges(previous: Connection, next: Connection): Connection {
  return mapRides(previous, next, (before, after) => ({
    ...after,
    previousPlatform: getPreviousPlatform(before.previousPlatform ?? before.platform, after.platform),
    previousArrivalPlatform: getPreviousPlatform(
      before.previousArrivalPlatform ?? before.arrivalPlatform,
      after.arrivalPlatform,
    ),
  }));
}

function compareByBoardingTime(first: Connection, second: Connection): number {
  return (
    Date.parse(getBoardingLeg(first).departPlanned) - Date.parse(getBoardingLeg(second).departPlanned) ||
    Date.parse(first.arrivePlanned) - Date.parse(second.arrivePlanned)
  );
}

/** Joins lists in order of departure. Of two connections with one id, the one in the later list is kept. */
export function joinConnections(lists: Connection[][]): Connection[] {
  const connectionsById = new Map(lists.flat().map((connection) => [connection.id, connection]));
  return [...connectionsById.values()].sort(compareByBoardingTime);
}

/** Carries into a fresh result what it cannot contain: known cancellations and earlier platforms. */
export function carryOverRideState(previous: Connection[], next: Connection[]): Connection[] {
  return next.map((connection) => {
    const previousConnection = previous.find(({ id }) => id === connection.id);
    if (previousConnection === undefined) return connection;
    return mapRides(previousConnection, markPlatformChanges(previousConnection, connection), (before, after) => ({
      ...after,
      cancelled: before.cancelled || after.cancelled,
    }));
  });
}

/** The connections with a ride that began by `now` and have not arrived. A search from `now` no longer finds them. */
export function getStartedConnections(connections: Connection[], now: Date): Connection[] {
  return connections.filter(
    (connection) =>
      hasRide(connection) && Date.parse(connection.departPlanned) <= now.getTime() && !hasArrived(connection, now),
  );
}

/** Identifies a connection together with its first and last walk, which `id` leaves out. */
export function getJourneyKey({ id, departPlanned, arrivePlanned }: Connection): string {
  return `${id}|${departPlanned}|${arrivePlanned}`;
}
