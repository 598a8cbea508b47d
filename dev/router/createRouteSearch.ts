import { getDistanceMeters } from '../../src/domain/geometry/position';
import { findNearestStop } from '../network/findNearestStop';
import { getArrivalMinute, getNextTrip } from '../network/trips';
import type { DemoNetwork, EpochMinute, Walk } from '../network/types';
import { getWalkMinutes, MAX_WALK_METERS } from '../network/walking';
import { buildRoute, TRANSFER_MINUTES } from './buildRoute';
import type { Route, RouteQuery, RouteRide, Waypoint } from './types';

/** The rider can be at a stop at `minute`, after `rides`. */
interface Label {
  minute: EpochMinute;
  rides: RouteRide[];
}

type LabelsByStopId = Map<string, Label>;

/** The best route that leaves at or after `departureMinute`; null when the query's modes have none. */
export type RouteSearch = (departureMinute: EpochMinute) => Route | null;

/** A further ride has to save this much time. */
const RIDE_PENALTY_MINUTES = 4;
/** The final walk counts more than its duration, so that riders stay on board to the nearest stop. */
const FINAL_WALK_WEIGHT = 1.5;

/** The stops within walking distance, nearest first; the nearest stop when there is none. */
function listWalks(network: DemoNetwork, waypoint: Waypoint): Walk[] {
  const stops = [...network.stopsById.values()];
  const nearbyStops = stops.filter((stop) => getDistanceMeters(stop, waypoint) <= MAX_WALK_METERS);
  return (nearbyStops.length > 0 ? nearbyStops : [findNearestStop(stops, waypoint)])
    .map((stop) => ({ stop, durationMinutes: stop.id === waypoint.id ? 0 : getWalkMinutes(stop, waypoint) }))
    .sort((a, b) => a.durationMinutes - b.durationMinutes);
}

/** Stores `minute` and returns true when it is earlier than the stored one. */
function improveMinute(minuteByStopId: Map<string, EpochMinute>, stopId: string, minute: EpochMinute): boolean {
  if (minute >= (minuteByStopId.get(stopId) ?? Infinity)) return false;
  minuteByStopId.set(stopId, minute);
  return true;
}

/** Searches in rounds of one ride each, like RAPTOR. It uses planned times, so a route can be late or cancelled. */
export function createRouteSearch(network: DemoNetwork, query: RouteQuery): RouteSearch {
  const firstWalks = listWalks(network, query.from);
  const finalWalks = listWalks(network, query.to);

  return (departureMinute) => {
    const arrivalMinutes = new Map<string, EpochMinute>();
    const boardingMinutes = new Map<string, EpochMinute>();
    let bestCost = Infinity;
    let bestRides: RouteRide[] | null = null;

    function addWalks(boardings: LabelsByStopId, walks: Walk[], { minute, rides }: Label): void {
      for (const { stop, durationMinutes } of walks) {
        const label = { minute: minute + durationMinutes, rides };
        if (improveMinute(boardingMinutes, stop.id, label.minute)) boardings.set(stop.id, label);
      }
    }

    function addRides(arrivals: LabelsByStopId, stopId: string, { minute, rides }: Label): void {
      for (const { pattern, callIndex: boardingIndex } of network.stopsById.get(stopId)?.patternCalls ?? []) {
        if (!query.modes.includes(pattern.line.category.mode)) continue;
        const trip = getNextTrip(pattern, minute - pattern.calls[boardingIndex].departureOffset);
        for (let alightingIndex = boardingIndex + 1; alightingIndex < pattern.calls.length; alightingIndex++) {
          const arrivalMinute = getArrivalMinute(trip, alightingIndex);
          const { id } = pattern.calls[alightingIndex].stop;
          if (arrivalMinute >= bestCost || !improveMinute(arrivalMinutes, id, arrivalMinute)) continue;
          arrivals.set(id, { minute: arrivalMinute, rides: [...rides, { trip, boardingIndex, alightingIndex }] });
        }
      }
    }

    function updateBestRides(arrivals: LabelsByStopId): void {
      for (const { stop, durationMinutes } of finalWalks) {
        const label = arrivals.get(stop.id);
        if (label === undefined) continue;
        const cost = label.minute + durationMinutes * FINAL_WALK_WEIGHT + label.rides.length * RIDE_PENALTY_MINUTES;
        if (cost >= bestCost) continue;
        bestCost = cost;
        bestRides = label.rides;
      }
    }

    const boardings: LabelsByStopId = new Map();
    addWalks(boardings, firstWalks, { minute: departureMinute, rides: [] });
    while (boardings.size > 0) {
      const arrivals: LabelsByStopId = new Map();
      boardings.forEach((label, stopId) => addRides(arrivals, stopId, label));
      updateBestRides(arrivals);
      boardings.clear();
      arrivals.forEach(({ minute, rides }, stopId) => {
        const stop = network.stopsById.get(stopId);
        const walks = stop === undefined ? [] : [{ stop, durationMinutes: 0 }, ...stop.footpaths];
        addWalks(boardings, walks, { minute: minute + TRANSFER_MINUTES, rides });
      });
    }
    return bestRides === null ? null : buildRoute(query, bestRides);
  };
}
