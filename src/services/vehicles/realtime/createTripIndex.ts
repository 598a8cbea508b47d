import { SECOND_MS } from '../../../domain/time/duration';
import { parseGtfsDate, parseGtfsTime, SECONDS_PER_MINUTE } from '../gtfsValues';
import type { Snapshot } from '../snapshot/openSnapshot';
import { getServiceDay } from '../snapshot/serviceDays';
import { getRouteIndex, listTripsStartingAt, type DatedTrip } from '../snapshot/trips';
import type { TripDescriptor } from './types';

/** One start date and time. */
export interface TripStart {
  /** Epoch milliseconds; null when the date or time is invalid or outside the snapshot. */
  startMs: number | null;
  /** The scheduled trips that start then, by route index. */
  getTripsByRoute(): ReadonlyMap<number, DatedTrip[]>;
}

/** Trip ids are reassigned between releases, so trips are looked up by what stays the same: start and route. */
export interface TripIndex {
  getStart(descriptor: TripDescriptor): TripStart;
  findRouteIndex(routeId: string): number | undefined;
}

function groupTripsByRoute(snapshot: Snapshot, trips: DatedTrip[]): Map<number, DatedTrip[]> {
  const tripsByRoute = new Map<number, DatedTrip[]>();
  for (const trip of trips) {
    const routeIndex = getRouteIndex(snapshot, trip);
    const routeTrips = tripsByRoute.get(routeIndex);
    if (routeTrips) routeTrips.push(trip);
    else tripsByRoute.set(routeIndex, [trip]);
  }
  return tripsByRoute;
}

function createTripStart(snapshot: Snapshot, { startDate, startTime }: TripDescriptor): TripStart {
  const epochDay = parseGtfsDate(startDate);
  const startSeconds = parseGtfsTime(startTime);
  const day = epochDay === null ? null : getServiceDay(snapshot, epochDay - snapshot.startEpochDay);
  if (day === null || startSeconds === null) return { startMs: null, getTripsByRoute: () => new Map() };

  const startMinute = Math.floor(startSeconds / SECONDS_PER_MINUTE);
  let tripsByRoute: Map<number, DatedTrip[]> | undefined;
  return {
    startMs: day.startMs + startSeconds * SECOND_MS,
    getTripsByRoute: () =>
      (tripsByRoute ??= groupTripsByRoute(snapshot, listTripsStartingAt(snapshot, day, startMinute))),
  };
}

/** Indexes a start minute when it is first asked for, since a feed names only a few hundred of them. */
export function createTripIndex(snapshot: Snapshot): TripIndex {
  const routeIndexById = new Map<string, number>();
  snapshot.routeIds.forEach((stringIndex, routeIndex) =>
    routeIndexById.set(snapshot.getString(stringIndex), routeIndex),
  );
  const startByText = new Map<string, TripStart>();

  return {
    findRouteIndex: (routeId) => routeIndexById.get(routeId),
    getStart(descriptor) {
      const startText = descriptor.startDate + descriptor.startTime;
      let start = startByText.get(startText);
      if (start === undefined) {
        start = createTripStart(snapshot, descriptor);
        startByText.set(startText, start);
      }
      return start;
    },
  };
}
