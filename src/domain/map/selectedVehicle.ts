import type { Position } from '../geometry/position';
import { MINUTE_MS } from '../time/duration';
import { getDelayMinutes } from '../timetable/delay';
import type { Departure } from '../timetable/types';
import { interpolatePosition } from '../vehicles/interpolatePosition';
import type { VehiclePosition, VehicleRoute, VehicleRouteStop, VehicleSegment } from '../vehicles/types';
import { findNearestItems } from './findNearest';

/** The snapshot runs straight and on time, so it can show a vehicle this far from its live position. */
const SAME_VEHICLE_SEARCH = { radiusMeters: 5000, limit: 1 };

function isSameLine(first: string, second: string): boolean {
  return first.replaceAll(' ', '') === second.replaceAll(' ', '');
}

/**
 * Finds `vehicle` in a later report. The two sources give one trip different ids, so after a change of source it is
 * the nearest vehicle of the same line that heads for the same stop.
 */
export function findSameVehicle(
  vehicles: readonly VehiclePosition[],
  vehicle: VehiclePosition,
  hasSourceChanged: boolean,
): VehiclePosition | null {
  const vehicleWithSameId = vehicles.find(({ tripId }) => tripId === vehicle.tripId);
  if (vehicleWithSameId || !hasSourceChanged) {
    return vehicleWithSameId ?? null;
  }
  const candidates = vehicles.filter(
    (other) =>
      other.mode === vehicle.mode && isSameLine(other.line, vehicle.line) && other.nextStopId === vehicle.nextStopId,
  );
  return findNearestItems(candidates, vehicle, SAME_VEHICLE_SEARCH)[0]?.item ?? null;
}

/**
 * The stops of `route` from the end of `segment` on; the time tells apart the calls of a loop at one stop.
 * Without a route that has that stop, only the stop that `segment` names.
 */
export function getRemainingStops(
  route: VehicleRoute | null,
  { toStopId, toStopName, arrivalMs, path }: VehicleSegment,
  delayMin: number | null,
): VehicleRouteStop[] {
  const plannedArrivalMs = arrivalMs - (delayMin ?? 0) * MINUTE_MS;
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
