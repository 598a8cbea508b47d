import type { Position } from '../geometry/position';
import type { LegMode, TransportMode } from '../timetable/modes';
import type { Connection, Endpoint, Leg } from '../timetable/types';
import type { VehicleRoute } from '../vehicles/types';
import { createRouteStop, type MapStop } from './mapStops';

export interface MapRoute {
  sections: { mode: LegMode; path: Position[] }[];
  /** Key stops first. */
  stops: MapStop[];
}

function createEndpoint(stopId: string | null, name: string, position: Position | null): Endpoint[] {
  return position ? [{ stopId, name, lat: position.lat, lon: position.lon }] : [];
}

/** The stops of `leg` whose position is known, in order. */
export function getLegStops(leg: Leg): Endpoint[] {
  return [
    ...createEndpoint(leg.fromStopId, leg.fromStopName, leg.fromPosition),
    ...leg.intermediateStops.flatMap((call) => createEndpoint(call.stopId, call.stopName, call.position)),
    ...createEndpoint(leg.toStopId, leg.toStopName, leg.toPosition),
  ];
}

function createSectionStops(stops: readonly Endpoint[], mode: LegMode): MapStop[] {
  return stops.map((stop, index) =>
    createRouteStop(stop, index === 0 || index === stops.length - 1 ? 'key' : 'minor', mode),
  );
}

/** Where two sections share a stop, the one that comes first here is drawn: a ride's before a walk's. */
function sortByImportance(stops: readonly MapStop[]): MapStop[] {
  return [
    ...stops.filter(({ rank, routeMode }) => rank === 'key' && routeMode !== 'walk'),
    ...stops.filter(({ rank, routeMode }) => rank === 'key' && routeMode === 'walk'),
    ...stops.filter(({ rank }) => rank !== 'key'),
  ];
}

/** The timetable has no track geometry, so each leg runs straight from stop to stop. */
export function createConnectionRoute(connection: Connection): MapRoute {
  const sections = connection.legs.map((leg) => ({ mode: leg.mode, path: getLegStops(leg) }));
  return {
    sections: sections.filter(({ path }) => path.length >= 2),
    stops: sortByImportance(sections.flatMap(({ mode, path }) => createSectionStops(path, mode))),
  };
}

export function createVehicleRoute({ path, stops }: VehicleRoute, mode: TransportMode): MapRoute {
  return { sections: [{ mode, path }], stops: sortByImportance(createSectionStops(stops, mode)) };
}

/** A route that only marks `stop`. */
export function createStopRoute(stop: Endpoint): MapRoute {
  return { sections: [], stops: [createRouteStop(stop, 'key', null)] };
}
