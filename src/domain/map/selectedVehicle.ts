import { containsPosition } from '../geometry/boundingBox';
import { getViewportBounds, type Viewport } from '../geometry/mercator';
import { getDistanceMeters, type Position } from '../geometry/position';
import { MINUTE_MS } from '../time/duration';
import { getDelayMinutes } from '../timetable/delay';
import type { Departure } from '../timetable/types';
import { interpolatePosition } from '../vehicles/interpolatePosition';
import type { VehiclePosition, VehicleRoute, VehicleRouteStop, VehicleSegment } from '../vehicles/types';

/** The sources round times differently, and put a stop at its platform or at its centre. */
const MAX_ARRIVAL_DIFFERENCE_MS = 2 * MINUTE_MS;
const MAX_START_DISTANCE_METERS = 500;

function isSameLine(first: string, second: string): boolean {
  return first.replaceAll(' ', '') === second.replaceAll(' ', '');
}

function getPlannedArrivalMs({ arrivalMs }: VehicleSegment, delayMin: number | null): number {
  return arrivalMs - (delayMin ?? 0) * MINUTE_MS;
}

/** Compares all segments, because a late vehicle can be some stops behind its planned position. */
function hasCommonSegment(first: VehiclePosition, second: VehiclePosition): boolean {
  return first.segments.some((segment) =>
    second.segments.some((other) => {
      const differenceMs = getPlannedArrivalMs(segment, first.delayMin) - getPlannedArrivalMs(other, second.delayMin);
      return (
        segment.toStopId === other.toStopId &&
        Math.abs(differenceMs) <= MAX_ARRIVAL_DIFFERENCE_MS &&
        getDistanceMeters(segment.path[0], other.path[0]) <= MAX_START_DISTANCE_METERS
      );
    }),
  );
}

/**
 * Finds `vehicle` in a later report. The two sources give one trip different ids, so after a change of source it is
 * the vehicle of the same line that is planned on the same segment at the same time.
 */
export function findSameVehicle(
  vehicles: readonly VehiclePosition[],
  vehicle: VehiclePosition,
  hasSourceChanged: boolean,
): VehiclePosition | null {
  const isSameTrip = (other: VehiclePosition): boolean =>
    hasSourceChanged
      ? other.mode === vehicle.mode && isSameLine(other.line, vehicle.line) && hasCommonSegment(other, vehicle)
      : other.tripId === vehicle.tripId;
  return vehicles.find(isSameTrip) ?? null;
}

/**
 * The stops of `route` from the end of `segment` on; the time tells apart the calls of a loop at one stop.
 * Without a route that has that stop, only the stop that `segment` names.
 */
export function getRemainingStops(
  route: VehicleRoute | null,
  segment: VehicleSegment,
  delayMin: number | null,
): VehicleRouteStop[] {
  const { toStopId, toStopName, path } = segment;
  const plannedArrivalMs = getPlannedArrivalMs(segment, delayMin);
  const getTimeDifference = ({ planned }: VehicleRouteStop): number => Math.abs(Date.parse(planned) - plannedArrivalMs);
  const stops = route?.stops ?? [];
  const [nextStop] = stops
    .filter(({ stopId, name }) => (toStopId === null ? name === toStopName : stopId === toStopId))
    .sort((first, second) => getTimeDifference(first) - getTimeDifference(second));
  if (nextStop) return stops.slice(stops.indexOf(nextStop));
  const { lat, lon } = path[path.length - 1];
  return [{ stopId: toStopId, name: toStopName, lat, lon, planned: new Date(plannedArrivalMs).toISOString() }];
}

/** The delay of the departure of `line` that is planned for `planned`; null when the board does not tell. */
export function findDepartureDelay(
  departures: readonly Departure[],
  { line, direction, planned }: { line: string; direction: string; planned: string },
): number | null {
  const candidates = departures.filter(
    (departure) => isSameLine(departure.line, line) && Date.parse(departure.planned) === Date.parse(planned),
  );
  // The board and the timetable can spell a destination differently, so it only decides between several candidates.
  const departure =
    candidates.length === 1 ? candidates[0] : candidates.find(({ destination }) => destination === direction);
  return departure ? getDelayMinutes(departure.planned, departure.realtime) : null;
}

/** A measured position is shown as it was reported. */
export function getVehiclePositionAt(vehicle: VehiclePosition, nowMs: number): Position {
  const { lat, lon } = vehicle.estimated ? interpolatePosition(vehicle.segments, nowMs) : vehicle;
  return { lat, lon };
}

/** Whether `vehicle`, by its known segments, is still under way at `nowMs` and outside `viewport`. */
export function isExpectedOutOfView(vehicle: VehiclePosition, viewport: Viewport, nowMs: number): boolean {
  const isUnderWay = vehicle.segments.some(({ arrivalMs }) => nowMs < arrivalMs);
  return isUnderWay && !containsPosition(getViewportBounds(viewport), getVehiclePositionAt(vehicle, nowMs));
}
