import { getArrivalMinute, getDepartureMinute } from '../network/trips';
import type { EpochMinute } from '../network/types';
import { getWalkMinutes } from '../network/walking';
import type { Route, RouteLeg, RouteQuery, RouteRide, Waypoint } from './types';

/** Needed after every ride, in addition to a walk to another stop. */
export const TRANSFER_MINUTES = 4;

export function createWalkLeg(from: Waypoint, to: Waypoint, departureMinute: EpochMinute): RouteLeg {
  return { from, to, departureMinute, arrivalMinute: departureMinute + getWalkMinutes(from, to), ride: null };
}

function createRideLeg(ride: RouteRide): RouteLeg {
  const { trip, boardingIndex, alightingIndex } = ride;
  return {
    from: trip.pattern.calls[boardingIndex].stop,
    to: trip.pattern.calls[alightingIndex].stop,
    departureMinute: getDepartureMinute(trip, boardingIndex),
    arrivalMinute: getArrivalMinute(trip, alightingIndex),
    ride,
  };
}

function getMinutesOnFoot(from: Waypoint, to: Waypoint): number {
  return from.id === to.id ? 0 : getWalkMinutes(from, to);
}

/** Moves `ride` to the last trip of its pattern that still reaches `nextLeg`. */
function postponeRide(ride: RouteRide, nextLeg: RouteLeg): RouteRide {
  const { to, arrivalMinute } = createRideLeg(ride);
  const { pattern, startMinute } = ride.trip;
  const slackMinutes = nextLeg.departureMinute - arrivalMinute - TRANSFER_MINUTES - getMinutesOnFoot(to, nextLeg.from);
  const shiftMinutes = slackMinutes - (slackMinutes % pattern.line.headwayMinutes);
  return { ...ride, trip: { pattern, startMinute: startMinute + shiftMinutes } };
}

export function createRoute(legs: RouteLeg[]): Route {
  return { legs, departureMinute: legs[0].departureMinute, arrivalMinute: legs[legs.length - 1].arrivalMinute };
}

/** Adds the walks around `rides`, and leaves as late as the last ride allows. */
export function buildRoute({ from, to }: RouteQuery, rides: RouteRide[]): Route {
  const lastLeg = createRideLeg(rides[rides.length - 1]);
  const legs = lastLeg.to.id === to.id ? [lastLeg] : [lastLeg, createWalkLeg(lastLeg.to, to, lastLeg.arrivalMinute)];
  for (const ride of rides.slice(0, -1).reverse()) {
    const leg = createRideLeg(postponeRide(ride, legs[0]));
    if (leg.to.id !== legs[0].from.id) legs.unshift(createWalkLeg(leg.to, legs[0].from, leg.arrivalMinute));
    legs.unshift(leg);
  }
  const [firstLeg] = legs;
  if (firstLeg.from.id !== from.id) {
    legs.unshift(createWalkLeg(from, firstLeg.from, firstLeg.departureMinute - getWalkMinutes(from, firstLeg.from)));
  }
  return createRoute(legs);
}
