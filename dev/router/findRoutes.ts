import { getDistanceMeters } from '../../src/domain/geometry/position';
import { MINUTES_PER_DAY } from '../../src/domain/time/duration';
import type { DemoNetwork, EpochMinute } from '../network/types';
import { getWalkMinutes, MAX_WALK_METERS } from '../network/walking';
import { createRoute, createWalkLeg } from './buildRoute';
import { createRouteSearch, type RouteSearch } from './createRouteSearch';
import type { Route, RouteQuery } from './types';

interface TimedRouteQuery extends RouteQuery {
  minute: EpochMinute;
  isArrivalTime: boolean;
  limit: number;
}

const INITIAL_LOOKBACK_MINUTES = 120;

/** Lists routes by departure until `isPastEnd`, omitting each that a later departure catches up with. */
function collectRoutes(
  search: RouteSearch,
  firstMinute: EpochMinute,
  isPastEnd: (route: Route, routeIndex: number) => boolean,
): Route[] {
  let routes: Route[] = [];
  for (let route = search(firstMinute); route !== null; route = search(route.departureMinute + 1)) {
    const { arrivalMinute } = route;
    routes = routes.filter((earlierRoute) => earlierRoute.arrivalMinute < arrivalMinute);
    if (isPastEnd(route, routes.length)) break;
    routes.push(route);
  }
  return routes;
}

function findRoutesArrivingBy(search: RouteSearch, arrivalMinute: EpochMinute, limit: number): Route[] {
  for (let lookbackMinutes = INITIAL_LOOKBACK_MINUTES; ; lookbackMinutes *= 2) {
    const routes = collectRoutes(
      search,
      arrivalMinute - lookbackMinutes,
      (route) => route.arrivalMinute > arrivalMinute,
    );
    if (routes.length >= limit || lookbackMinutes >= MINUTES_PER_DAY) return routes.slice(-limit);
  }
}

/** The first `limit` departures from `minute` on, or the last `limit` arrivals up to it; ordered by departure. */
export function findRoutes(network: DemoNetwork, query: TimedRouteQuery): Route[] {
  const { from, to, minute, isArrivalTime, limit } = query;
  if (from.id !== null && from.id === to.id) return [];
  if (getDistanceMeters(from, to) <= MAX_WALK_METERS) {
    return [createRoute([createWalkLeg(from, to, isArrivalTime ? minute - getWalkMinutes(from, to) : minute)])];
  }
  const search = createRouteSearch(network, query);
  if (isArrivalTime) return findRoutesArrivingBy(search, minute, limit);
  return collectRoutes(search, minute, (_route, routeIndex) => routeIndex === limit);
}
