import { parseGtfsDate, parseGtfsTime, SECONDS_PER_MINUTE } from '../gtfsValues';
import type { Snapshot } from '../snapshot/openSnapshot';
import { getServiceDay } from '../snapshot/serviceDays';
import { getRouteIndex, listTripsStartingAt, type DatedTrip } from '../snapshot/trips';
import type { TripDescriptor } from './types';

/** Trip ids are reassigned between releases, so trips are looked up by what stays the same: start and route. */
export interface TripIndex {
  /** The scheduled trips with the descriptor's start date and time, by route index. */
  getTripsByRoute(descriptor: TripDescriptor): ReadonlyMap<number, DatedTrip[]>;
  findRouteIndex(routeId: string): number | undefined;
}

function groupTripsByRoute(snapshot: Snapshot, { startDate, startTime }: TripDescriptor): Map<number, DatedTrip[]> {
  const tripsByRoute = new Map<number, DatedTrip[]>();
  const epochDay = parseGtfsDate(startDate);
  const startSeconds = parseGtfsTime(startTime);
  const day = epochDay === null ? null : getServiceDay(snapshot, epochDay - snapshot.startEpochDay);
  if (day === null || startSeconds === null) return tripsByRoute;

  for (const trip of listTripsStartingAt(snapshot, day, Math.floor(startSeconds / SECONDS_PER_MINUTE))) {
    const routeIndex = getRouteIndex(snapshot, trip);
    const routeTrips = tripsByRoute.get(routeIndex);
    if (routeTrips) routeTrips.push(trip);
    else tripsByRoute.set(routeIndex, [trip]);
  }
  return tripsByRoute;
}

/** Indexes a start minute when it is first asked for, since a feed names a few hundred of them. */
export function createTripIndex(snapshot: Snapshot): TripIndex {
  const routeIndexById = new Map<string, number>();
  snapshot.routeIds.forEach((stringIndex, routeIndex) =>
    routeIndexById.set(snapshot.getString(stringIndex), routeIndex),
  );
  const tripsByStart = new Map<string, Map<number, DatedTrip[]>>();

  return {
    findRouteIndex: (routeId) => routeIndexById.get(routeId),
    getTripsByRoute(descriptor) {
      const startKey = descriptor.startDate + descriptor.startTime;
      const tripsByRoute = tripsByStart.get(startKey) ?? groupTripsByRoute(snapshot, descriptor);
      tripsByStart.set(startKey, tripsByRoute);
      return tripsByRoute;
    },
  };
}
