import { DAY_MS, SECOND_MS } from '../../../domain/time/duration';
import { TRANSPORT_MODES } from '../../../domain/timetable/modes';
import { raiseToAscending } from '../../../domain/vehicles/raiseToAscending';
import { spreadZeroDurationSegments } from '../../../domain/vehicles/spreadZeroDurationSegments';
import { EMPTY_STRING_INDEX } from '../snapshot/format';
import { findStationIndex, readStation } from '../snapshot/stations';
import type { TripRun } from '../snapshot/TripRun';
import { getRouteIndex, getStopIndices, type DatedTrip } from '../snapshot/trips';
import { readStationId, type JoinContext } from './matchTrip';
import { STOP_RELATIONSHIP, type StopTimeUpdate, type TripDescriptor } from './types';

export const ADDED_TRIP_ID_PREFIX = 'added:';

/** `ojp:92610:B:R:j26` is a run of route `92-610-B-j26-1`, and `ojp:92024:_:R:j26` one of `92-24-j26-1`. */
const OJP_ROUTE_ID_PATTERN = /^ojp:(\d\d)0*(\w+):(\w):\w:(j\d\d)$/;

const MAX_TIME_DISTANCE_MS = 2 * DAY_MS;

export interface AddedRun {
  run: TripRun;
  /** In the layout of `run.offsetsMs`. */
  plannedOffsetsMs: number[];
  /** The scheduled trip that the added one repeats. */
  repeatedTrip: DatedTrip | null;
}

interface AddedStop {
  stationIndex: number;
  arrivalMs: number;
  departureMs: number;
  delaySeconds: number | null;
}

/** Leaves out skipped stops, and those without a plausible time or unknown to the snapshot. */
function readAddedStops(context: JoinContext, updates: StopTimeUpdate[]): AddedStop[] {
  return updates.flatMap((update) => {
    const arrivalMs = (update.arrivalEpochSeconds ?? update.departureEpochSeconds ?? NaN) * SECOND_MS;
    const departureMs = (update.departureEpochSeconds ?? update.arrivalEpochSeconds ?? NaN) * SECOND_MS;
    const hasTimes = [arrivalMs, departureMs].every(
      (timeMs) => Math.abs(timeMs - context.updatedAtMs) <= MAX_TIME_DISTANCE_MS,
    );
    if (update.relationship === STOP_RELATIONSHIP.skipped || !hasTimes) return [];
    const stationIndex = findStationIndex(context.snapshot, readStationId(context, update));
    const delaySeconds = update.arrivalDelaySeconds ?? update.departureDelaySeconds;
    return stationIndex === null ? [] : { stationIndex, arrivalMs, departureMs, delaySeconds };
  });
}

function findAddedRouteIndex({ tripIndex }: JoinContext, routeId: string): number | undefined {
  const scheduledRouteId = routeId.replace(OJP_ROUTE_ID_PATTERN, '$1-$2-$3-$4-1').replace('-_-', '-');
  return tripIndex.findRouteIndex(scheduledRouteId);
}

/** A repeated trip has the same start and origin, and the same route or, when that is unknown, the same terminus. */
function findRepeatedTrip(
  { snapshot, tripIndex }: JoinContext,
  descriptor: TripDescriptor,
  stationIndices: number[],
  routeIndex: number | undefined,
): DatedTrip | null {
  const candidates = tripIndex.getStart(descriptor).listTrips(routeIndex);
  const trips = candidates.filter((trip) => {
    const stopIndices = getStopIndices(snapshot, trip);
    if (snapshot.stopStations[stopIndices[0]] !== stationIndices[0]) return false;
    const terminusIndex = snapshot.stopStations[stopIndices[stopIndices.length - 1]];
    return routeIndex !== undefined || terminusIndex === stationIndices[stationIndices.length - 1];
  });
  return trips.length === 1 ? trips[0] : null;
}

/** The departure and arrival of each segment, after subtracting `getBaseMs` from the times of each stop. */
function getSegmentOffsetsMs(stops: AddedStop[], getBaseMs: (stop: AddedStop) => number): number[] {
  const offsetsMs = stops.flatMap((stop) => [stop.arrivalMs - getBaseMs(stop), stop.departureMs - getBaseMs(stop)]);
  return raiseToAscending(offsetsMs.slice(1, -1));
}

/** An ADDED trip lists every stop with absolute times. Null when fewer than two of them are usable. */
export function createAddedRun(
  context: JoinContext,
  descriptor: TripDescriptor,
  updates: StopTimeUpdate[],
): AddedRun | null {
  const { snapshot } = context;
  const stops = readAddedStops(context, updates);
  if (stops.length < 2) return null;

  const stationIndices = stops.map(({ stationIndex }) => stationIndex);
  const namedRouteIndex = findAddedRouteIndex(context, context.reader.readString(descriptor.routeIdOffset));
  const repeatedTrip = findRepeatedTrip(context, descriptor, stationIndices, namedRouteIndex);
  const routeIndex = repeatedTrip ? getRouteIndex(snapshot, repeatedTrip) : namedRouteIndex;
  // Without a known route, the mode is one that serves every stop.
  const stationModes = stationIndices.map((stationIndex) => readStation(snapshot, stationIndex).modes);
  const commonMode = TRANSPORT_MODES.find((mode) => stationModes.every((modes) => modes.includes(mode)));
  const routeMode = routeIndex === undefined ? undefined : TRANSPORT_MODES[snapshot.routeModes[routeIndex]];

  const baseMs = stops[0].departureMs;
  const offsetsMs = getSegmentOffsetsMs(stops, () => baseMs);
  spreadZeroDurationSegments(offsetsMs);
  return {
    repeatedTrip,
    plannedOffsetsMs: getSegmentOffsetsMs(stops, ({ delaySeconds }) => baseMs + (delaySeconds ?? 0) * SECOND_MS),
    run: {
      tripId: ADDED_TRIP_ID_PREFIX + context.reader.readString(descriptor.tripIdOffset),
      mode: routeMode ?? commonMode ?? 'bus',
      lineStringIndex: routeIndex === undefined ? EMPTY_STRING_INDEX : snapshot.routeNames[routeIndex],
      directionStringIndex: snapshot.stationNames[stationIndices[stationIndices.length - 1]],
      stopIndices: stationIndices,
      baseMs,
      offsetsMs,
      delaysSeconds: stops.slice(1).map(({ delaySeconds }) => delaySeconds),
      measuredPosition: null,
    },
  };
}
