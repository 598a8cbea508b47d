import type { Position } from '../../../domain/geometry/position';
import { TRANSPORT_MODES, type TransportMode } from '../../../domain/timetable/modes';
import { spreadZeroDurationSegments } from '../../../domain/vehicles/spreadZeroDurationSegments';
import type { Snapshot } from './openSnapshot';
import { getServiceDay } from './serviceDays';
import {
  getPlannedOffsetsMs,
  getRouteIndex,
  getStartMs,
  getStopIndices,
  listTripsStartingAt,
  type DatedTrip,
} from './trips';

/** One vehicle's journey over the snapshot's stops, as planned or with realtime data applied. */
export interface TripRun {
  tripId: string;
  mode: TransportMode;
  lineStringIndex: number;
  directionStringIndex: number;
  /** The stops that are served. With realtime data, only those around the vehicle. */
  stopIndices: Uint32Array | number[];
  /** The instant that `offsetsMs` count from, in epoch milliseconds. */
  baseMs: number;
  /** The expected departure and arrival of each segment, in ascending milliseconds after `baseMs`. */
  offsetsMs: number[];
  /** The delay at the arrival of each segment. Null, or a null element, without realtime data. */
  delaysSeconds: (number | null)[] | null;
  measuredPosition: Position | null;
}

export const SCHEDULED_TRIP_ID_PREFIX = 'scheduled:';

/** `stopTimeIndex` is an index into `stopIndices`. At the first stop this is the departure. */
export function getArrivalOffsetMs({ offsetsMs }: TripRun, stopTimeIndex: number): number {
  return offsetsMs[stopTimeIndex === 0 ? 0 : 2 * stopTimeIndex - 1];
}

/** At the last stop this is the arrival. */
export function getDepartureOffsetMs({ offsetsMs }: TripRun, stopTimeIndex: number): number {
  return offsetsMs[2 * stopTimeIndex === offsetsMs.length ? 2 * stopTimeIndex - 1 : 2 * stopTimeIndex];
}

function areStopsInBounds(stopIndices: Uint32Array, stopCount: number): boolean {
  for (let index = stopIndices.length - 1; index >= 0; index--) {
    if (stopIndices[index] >= stopCount) return false;
  }
  return true;
}

/** Null when the trip's bytes are damaged, which the checks on opening are too quick to find. */
export function createPlannedRun(snapshot: Snapshot, trip: DatedTrip): TripRun | null {
  const routeIndex = getRouteIndex(snapshot, trip);
  const mode = TRANSPORT_MODES[snapshot.routeModes[routeIndex]];
  const stopIndices = getStopIndices(snapshot, trip);
  const offsetsMs = getPlannedOffsetsMs(snapshot, trip);
  const hasTimeForEachStop = offsetsMs.length > 0 && offsetsMs.length === 2 * (stopIndices.length - 1);
  if (!mode || !hasTimeForEachStop || !areStopsInBounds(stopIndices, snapshot.stopLats.length)) return null;

  spreadZeroDurationSegments(offsetsMs);
  return {
    tripId: `${SCHEDULED_TRIP_ID_PREFIX}${trip.key}:${trip.startMinute}`,
    mode,
    lineStringIndex: snapshot.routeNames[routeIndex],
    directionStringIndex: snapshot.patternHeadsigns[snapshot.profilePatterns[trip.profileIndex]],
    stopIndices,
    baseMs: getStartMs(trip),
    offsetsMs,
    delaysSeconds: null,
    measuredPosition: null,
  };
}

/** The inverse of `createPlannedRun`'s `tripId`. */
export function findTripById(snapshot: Snapshot, tripId: string): DatedTrip | null {
  const [key, startMinute] = tripId.slice(SCHEDULED_TRIP_ID_PREFIX.length).split(':').map(Number);
  const day = getServiceDay(snapshot, Math.floor(key / snapshot.tripWords.length));
  return (day && listTripsStartingAt(snapshot, day, startMinute).find((trip) => trip.key === key)) ?? null;
}
