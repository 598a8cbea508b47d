import { SECOND_MS } from '../../../domain/time/duration';
import { TRANSPORT_MODES } from '../../../domain/timetable/modes';
import { spreadZeroDurationSegments } from '../../../domain/vehicles/spreadZeroDurationSegments';
import { EMPTY_STRING_INDEX } from '../snapshot/format';
import { findStationIndex, readStation } from '../snapshot/stations';
import type { TripRun } from '../snapshot/TripRun';
import { getRouteIndex, getStopIndices, type DatedTrip } from '../snapshot/trips';
import { readStationId, type JoinContext } from './matchTrips';
import { STOP_RELATIONSHIP, type TripDescriptor, type TripUpdate } from './types';

export const ADDED_TRIP_ID_PREFIX = 'added:';

/** `ojp:92610:B:R:j26` is a run of route `92-610-B-j26-1`, and `ojp:92024:_:R:j26` one of `92-24-j26-1`. */
const OJP_ROUTE_ID_PATTERN = /^ojp:(\d\d)0*(\w+):(\w):\w:(j\d\d)$/;

export interface AddedRun {
  run: TripRun;
  /** In the layout of `run.timesMs`. */
  plannedTimesMs: number[];
  /** The scheduled trip that the added one repeats. */
  repeatedTrip: DatedTrip | null;
}

interface AddedStop {
  stationIndex: number;
  arrivalMs: number;
  departureMs: number;
  delaySeconds: number | null;
}

/** Leaves out skipped stops, and those without a time or unknown to the snapshot. */
function readAddedStops(context: JoinContext, tripUpdate: TripUpdate): AddedStop[] {
  return context.reader.readStopTimeUpdates(tripUpdate).flatMap((update) => {
    const { arrival, departure } = update;
    const arrivalSeconds = arrival?.epochSeconds ?? departure?.epochSeconds;
    if (update.relationship === STOP_RELATIONSHIP.skipped || !arrivalSeconds) return [];
    const stationIndex = findStationIndex(context.snapshot, readStationId(context, update));
    const arrivalMs = arrivalSeconds * SECOND_MS;
    const departureMs = (departure?.epochSeconds ?? arrivalSeconds) * SECOND_MS;
    const isValidTime = !Number.isNaN(new Date(arrivalMs).getTime() + new Date(departureMs).getTime());
    if (stationIndex === null || !isValidTime) return [];
    return {
      stationIndex,
      arrivalMs,
      departureMs,
      delaySeconds: arrival?.delaySeconds ?? departure?.delaySeconds ?? null,
    };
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
  const tripsByRoute = tripIndex.getTripsByRoute(descriptor);
  const candidates =
    routeIndex === undefined ? [...tripsByRoute.values()].flat() : (tripsByRoute.get(routeIndex) ?? []);
  const trips = candidates.filter((trip) => {
    const stopIndices = getStopIndices(snapshot, trip);
    if (snapshot.stopStations[stopIndices[0]] !== stationIndices[0]) return false;
    const terminusIndex = snapshot.stopStations[stopIndices[stopIndices.length - 1]];
    return routeIndex !== undefined || terminusIndex === stationIndices[stationIndices.length - 1];
  });
  return trips.length === 1 ? trips[0] : null;
}

function getSegmentTimesMs(stops: AddedStop[], getOffsetMs: (stop: AddedStop) => number): number[] {
  let latestMs = 0;
  return stops
    .flatMap((stop) => [stop.arrivalMs + getOffsetMs(stop), stop.departureMs + getOffsetMs(stop)])
    .slice(1, -1)
    .map((timeMs) => (latestMs = Math.max(latestMs, timeMs)));
}

/** An ADDED trip lists every stop with absolute times. Null when fewer than two of them are usable. */
export function createAddedRun(context: JoinContext, tripUpdate: TripUpdate): AddedRun | null {
  const { snapshot } = context;
  const stops = readAddedStops(context, tripUpdate);
  if (stops.length < 2) return null;

  const stationIndices = stops.map(({ stationIndex }) => stationIndex);
  const namedRouteIndex = findAddedRouteIndex(context, tripUpdate.trip.routeId);
  const repeatedTrip = findRepeatedTrip(context, tripUpdate.trip, stationIndices, namedRouteIndex);
  const routeIndex = repeatedTrip ? getRouteIndex(snapshot, repeatedTrip) : namedRouteIndex;
  // Without a known route, the mode is one that serves every stop.
  const stationModes = stationIndices.map((stationIndex) => readStation(snapshot, stationIndex).modes);
  const commonMode = TRANSPORT_MODES.find((mode) => stationModes.every((modes) => modes.includes(mode)));
  const routeMode = routeIndex === undefined ? undefined : TRANSPORT_MODES[snapshot.routeModes[routeIndex]];

  const timesMs = getSegmentTimesMs(stops, () => 0);
  spreadZeroDurationSegments(timesMs);
  return {
    repeatedTrip,
    plannedTimesMs: getSegmentTimesMs(stops, ({ delaySeconds }) => -(delaySeconds ?? 0) * SECOND_MS),
    run: {
      tripId: ADDED_TRIP_ID_PREFIX + tripUpdate.trip.tripId,
      mode: routeMode ?? commonMode ?? 'bus',
      lineStringIndex: routeIndex === undefined ? EMPTY_STRING_INDEX : snapshot.routeNames[routeIndex],
      directionStringIndex: snapshot.stationNames[stationIndices[stationIndices.length - 1]],
      stopIndices: stationIndices,
      timesMs,
      delaysSeconds: stops.slice(1).map(({ delaySeconds }) => delaySeconds),
      measuredPosition: null,
    },
  };
}
