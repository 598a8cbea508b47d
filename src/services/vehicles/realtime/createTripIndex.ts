import { SECOND_MS } from '../../../domain/time/duration';
import { parseGtfsDate, parseGtfsTime, SECONDS_PER_MINUTE } from '../gtfsValues';
import type { Snapshot } from '../snapshot/openSnapshot';
import { getServiceDay } from '../snapshot/serviceDays';
import { getRouteIndex, listTripsStartingAt, type DatedTrip } from '../snapshot/trips';
import type { FeedReader, TripDescriptor } from './types';

/** One start date and time. */
export interface TripStart {
  /** Epoch milliseconds; null when the date or time is invalid or outside the snapshot. */
  startMs: number | null;
  /** The scheduled trips that start then: those of one route, or all. */
  listTrips(routeIndex: number | undefined): DatedTrip[];
}

/** Trip ids are reassigned between releases, so trips are looked up by what stays the same: start and route. */
export interface TripIndex {
  getStart(descriptor: TripDescriptor): TripStart;
  findRouteIndex(routeId: string): number | undefined;
}

function createTripStart(snapshot: Snapshot, startDate: string, startTime: string): TripStart {
  const epochDay = parseGtfsDate(startDate);
  const startSeconds = parseGtfsTime(startTime);
  const day = epochDay === null ? null : getServiceDay(snapshot, epochDay - snapshot.startEpochDay);
  if (day === null || startSeconds === null) return { startMs: null, listTrips: () => [] };

  const startMinute = Math.floor(startSeconds / SECONDS_PER_MINUTE);
  let trips: DatedTrip[] | undefined;
  let routeIndices: number[] | undefined;
  return {
    startMs: day.startMs + startSeconds * SECOND_MS,
    listTrips(routeIndex) {
      trips ??= listTripsStartingAt(snapshot, day, startMinute);
      if (routeIndex === undefined) return trips;
      // The native `indexOf` over a minute's few hundred trips is faster than building a Map of them.
      routeIndices ??= trips.map((trip) => getRouteIndex(snapshot, trip));
      const routeTrips: DatedTrip[] = [];
      let index = routeIndices.indexOf(routeIndex);
      while (index !== -1) {
        routeTrips.push(trips[index]);
        index = routeIndices.indexOf(routeIndex, index + 1);
      }
      return routeTrips;
    },
  };
}

/** Indexes a start minute when it is first asked for, since a feed names only a few hundred of them. */
export function createTripIndex(snapshot: Snapshot, reader: FeedReader): TripIndex {
  const routeIndexById = new Map<string, number>();
  snapshot.routeIds.forEach((stringIndex, routeIndex) =>
    routeIndexById.set(snapshot.getString(stringIndex), routeIndex),
  );
  const startsByDate = new Map<number, Map<number, TripStart>>();

  return {
    findRouteIndex: (routeId) => routeIndexById.get(routeId),
    getStart({ startDateOffset, startTimeOffset }) {
      const dateKey = reader.readDigits(startDateOffset);
      const timeKey = reader.readDigits(startTimeOffset);
      let start = startsByDate.get(dateKey)?.get(timeKey);
      if (start === undefined) {
        start = createTripStart(snapshot, reader.readString(startDateOffset), reader.readString(startTimeOffset));
        startsByDate.set(dateKey, (startsByDate.get(dateKey) ?? new Map()).set(timeKey, start));
      }
      return start;
    },
  };
}
