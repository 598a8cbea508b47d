import { MINUTE_MS } from '../time/duration';
import { getDelayMinutes } from '../timetable/delay';
import type { Departure } from '../timetable/types';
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

/** The stops of `route` from the end of `segment` on. The time tells apart the calls of a loop at one stop. */
export function getRemainingStops(
  route: VehicleRoute,
  segment: VehicleSegment,
  delayMin: number | null,
): VehicleRouteStop[] {
  const plannedArrivalMs = segment.arrivalMs - (delayMin ?? 0) * MINUTE_MS;
  const getTimeDifference = ({ planned }: VehicleRouteStop): number => Math.abs(Date.parse(planned) - plannedArrivalMs);
  const [nextStop] = route.stops
    .filter(({ stopId, name }) =>
      segment.toStopId === null ? name === segment.toStopName : stopId === segment.toStopId,
    )
    .sort((first, second) => getTimeDifference(first) - getTimeDifference(second));
  return nextStop ? route.stops.slice(route.stops.indexOf(nextStop)) : [];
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
