import { getExpectedArrival } from '../timetable/delay';
import { getRides } from '../timetable/rides';
import type { Connection, Ride } from '../timetable/types';
import type { Disruption } from './types';
import { overlapsInterval } from './validity';

/** The notices write "IR15" or "IR 15", and so does the timetable. */
function normalizeLine(line: string): string {
  return line.replace(/\s/g, '').toUpperCase();
}

function getStopIds(ride: Ride): Set<string | null> {
  return new Set([ride.fromStopId, ...ride.intermediateStops.map((stop) => stop.stopId), ride.toStopId]);
}

/**
 * Two shared stops mean that the ride uses the disrupted section. One shared stop can be a hub that the ride leaves
 * in another direction, so it does not count when the notice names only other lines.
 */
function affectsRoute(disruption: Disruption, line: string, stopIds: Set<string | null>): boolean {
  const sharedStopCount = disruption.stopIds.filter((stopId) => stopIds.has(stopId)).length;
  if (sharedStopCount !== 1) return sharedStopCount > 1;
  return disruption.lines.length === 0 || disruption.lines.map(normalizeLine).includes(normalizeLine(line));
}

function overlapsRide(disruption: Disruption, ride: Ride): boolean {
  const startMs = Date.parse(ride.departPlanned);
  const endMs = Date.parse(getExpectedArrival(ride));
  return disruption.validityPeriods.some((period) => overlapsInterval(period, startMs, endMs));
}

/** The notices that share stops and time with a ride. A line name alone never matches: it is not unique. */
export function getRelatedDisruptions(connection: Connection, disruptions: readonly Disruption[]): Disruption[] {
  const routes = getRides(connection).map((ride) => ({ ride, stopIds: getStopIds(ride) }));
  return disruptions.filter((disruption) =>
    routes.some(({ ride, stopIds }) => affectsRoute(disruption, ride.line, stopIds) && overlapsRide(disruption, ride)),
  );
}
