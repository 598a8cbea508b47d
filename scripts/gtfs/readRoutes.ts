import { TRANSPORT_MODES, type TransportMode } from '../../src/domain/timetable/modes';
import type { RouteInput } from '../snapshot/types';
import { IdTable } from './IdTable';
import type { Archive } from './openArchive';
import { requireNumber } from './parseValues';
import { readTable } from './readTable';

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  columns: ['route_id', 'route_type'],
  optionalColumns: ['route_short_name', 'route_long_name'],
};

/** The basic route types of GTFS, and the first type of each hundred of the extended ones. */
const ROUTE_TYPES: Record<TransportMode, number[]> = {
  train: [2, 100, 300],
  tram: [0, 1, 5, 12, 400, 500, 600, 900],
  bus: [3, 11, 200, 700, 800, 1500],
  boat: [4, 1000, 1200],
  cableway: [6, 7, 1300, 1400],
};

export interface RouteTable {
  routes: RouteInput[];
  routeIds: IdTable;
}

/** Any other type, such as 1700 (miscellaneous), is a bus as in live segments, so one odd route fails no build. */
function getMode(routeType: number): TransportMode {
  const baseType = routeType < 100 ? routeType : routeType - (routeType % 100);
  return TRANSPORT_MODES.find((mode) => ROUTE_TYPES[mode].includes(baseType)) ?? 'bus';
}

export async function readRoutes(archive: Archive): Promise<RouteTable> {
  const table: RouteTable = { routes: [], routeIds: new IdTable('route_id') };
  await readTable(archive, ROUTES_TABLE, ([id, routeType, shortName, longName]) => {
    table.routeIds.addUniqueId(id);
    const mode = getMode(requireNumber('route_type', routeType, 0, Number.MAX_SAFE_INTEGER));
    table.routes.push({ id, line: shortName || longName, mode });
  });
  return table;
}
