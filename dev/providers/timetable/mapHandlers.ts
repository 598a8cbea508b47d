import { encode } from '@googlemaps/polyline-codec';
import type { Position } from '../../../src/domain/geometry/position';
import { formatZurichDate, formatZurichTime } from '../../../src/domain/time/zurichTime';
import { getPlannedPlatform, getTripStatus } from '../../network/realtime';
import {
  findTrip,
  formatLineName,
  formatTripId,
  getArrivalMinute,
  getDepartureMinute,
  getLastCall,
  listTrips,
  toInstant,
} from '../../network/trips';
import type { DemoStop, DemoTrip, EpochMinute, Pattern } from '../../network/types';
import { createErrorResponse, createJsonResponse } from '../responses';
import type { DemoRequest, DemoResponse } from '../types';
import { parsePosition } from './parameters';

const WINDOW_MINUTES = 3;
/** Longer than every delay of the demo network. */
const LOOKBACK_MINUTES = 15;
const SEGMENT_POLYLINE_PRECISION = 5;
const TRIP_POLYLINE_PRECISION = 6;

function formatStop({ id, name, lat, lon }: DemoStop): object {
  return { id, name, lat, lon };
}

function encodePath(path: Position[], precision: number): string {
  return encode(
    path.map(({ lat, lon }) => [lat, lon]),
    precision,
  );
}

function formatMapTripId(trip: DemoTrip): string {
  const start = toInstant(trip.startMinute);
  return `${formatZurichDate(start).replace(/-/g, '')}_${formatZurichTime(start)}_ch_${formatTripId(trip)}`;
}

/** The runs from the call before `callIndex` to that call which overlap the window that starts at `now`. */
function formatSegments(pattern: Pattern, callIndex: number, now: EpochMinute): object[] {
  const from = pattern.calls[callIndex - 1];
  const to = pattern.calls[callIndex];
  const trips = listTrips(
    pattern,
    now - to.arrivalOffset - LOOKBACK_MINUTES,
    now + WINDOW_MINUTES - from.departureOffset,
  );
  return trips.flatMap((trip) => {
    const { delayMinutes, isCancelled } = getTripStatus(trip, now);
    const delay = delayMinutes ?? 0;
    const departureMinute = getDepartureMinute(trip, callIndex - 1) + delay;
    const arrivalMinute = getArrivalMinute(trip, callIndex) + delay;
    if (isCancelled || arrivalMinute < now || departureMinute > now + WINDOW_MINUTES) return [];
    return {
      trip: formatMapTripId(trip),
      name: formatLineName(pattern.line),
      mode: pattern.line.category.mapMode,
      from: formatStop(from.stop),
      to: formatStop(to.stop),
      departure: toInstant(departureMinute),
      arrival: toInstant(arrivalMinute),
      delay,
      realTime: delayMinutes !== null,
      polyline: encodePath([from.stop, to.stop], SEGMENT_POLYLINE_PRECISION),
    };
  });
}

export function handleMapVehicles({ parameters, network, now }: DemoRequest): DemoResponse {
  const min = parsePosition(parameters.get('min'));
  const max = parsePosition(parameters.get('max'));
  if (min === null || max === null) return createErrorResponse(400, 'min and max must be latitude,longitude');

  const overlapsBox = (from: Position, to: Position): boolean =>
    Math.max(from.lat, to.lat) >= min.lat &&
    Math.min(from.lat, to.lat) <= max.lat &&
    Math.max(from.lon, to.lon) >= min.lon &&
    Math.min(from.lon, to.lon) <= max.lon;
  const segments = network.patterns.flatMap((pattern) =>
    pattern.calls.flatMap(({ stop }, callIndex) =>
      callIndex > 0 && overlapsBox(pattern.calls[callIndex - 1].stop, stop)
        ? formatSegments(pattern, callIndex, now)
        : [],
    ),
  );
  return createJsonResponse({ segments });
}

export function handleMapTrip({ parameters, network, now }: DemoRequest): DemoResponse {
  const trip = findTrip(network, parameters.get('id') ?? '');
  if (trip === null) return createErrorResponse(404, `No trip with id ${parameters.get('id')}`);

  const { pattern } = trip;
  const { delayMinutes, isCancelled } = getTripStatus(trip, now);
  const path = pattern.calls.map(({ stop }) => stop);
  return createJsonResponse({
    name: formatLineName(pattern.line),
    headsign: getLastCall(pattern).stop.name,
    mode: pattern.line.category.mapMode,
    realTime: delayMinutes !== null,
    polyline: encodePath(path, TRIP_POLYLINE_PRECISION),
    stops: path.map((stop, callIndex) => ({
      ...formatStop(stop),
      arrival: toInstant(getArrivalMinute(trip, callIndex) + (delayMinutes ?? 0)),
      departure: toInstant(getDepartureMinute(trip, callIndex) + (delayMinutes ?? 0)),
      scheduledArrival: toInstant(getArrivalMinute(trip, callIndex)),
      scheduledDeparture: toInstant(getDepartureMinute(trip, callIndex)),
      track: getPlannedPlatform(pattern, callIndex),
      cancelled: isCancelled,
    })),
  });
}
