import { getStationId } from '../../src/domain/timetable/getStationId';
import type { StopInput } from '../snapshot/types';
import { IdTable } from './IdTable';
import type { Archive } from './openArchive';
import { copyString, requireNumber } from './parseValues';
import { readTable } from './readTable';

const STOPS_TABLE = {
  fileName: 'stops.txt',
  columns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optionalColumns: ['location_type', 'parent_station', 'didok'],
};

/** Entrances, generic nodes and boarding areas: no trip stops there, and they can lack coordinates. */
const IGNORED_LOCATION_TYPES = ['2', '3', '4'];

const DIDOK_PATTERN = /^\d*$/;

export interface StopTable {
  stops: StopInput[];
  stopIds: IdTable;
}

export async function readStops(archive: Archive): Promise<StopTable> {
  const table: StopTable = { stops: [], stopIds: new IdTable('stop_id') };
  await readTable(archive, STOPS_TABLE, ([id, name, lat, lon, locationType, parentStation, didok]) => {
    if (IGNORED_LOCATION_TYPES.includes(locationType)) return;
    if (name.includes('\uFFFD')) throw new Error(`stop_name "${name}" is not valid UTF-8`);
    if (!DIDOK_PATTERN.test(didok)) throw new Error(`didok "${didok}" must be digits only`);
    table.stopIds.addUniqueId(id);
    table.stops.push({
      stationId: copyString(didok || getStationId(parentStation || id)),
      name: copyString(name.trim()),
      lat: requireNumber('stop_lat', lat, -90, 90),
      lon: requireNumber('stop_lon', lon, -180, 180),
    });
  });
  return table;
}
