import { SECONDS_PER_MINUTE } from '../../src/services/vehicles/gtfsValues';
import { IntegerList } from '../snapshot/IntegerList';
import { IdTable } from './IdTable';
import type { Archive } from './openArchive';
import { memoize, requireNumber, requireTime } from './parseValues';
import { readTable } from './readTable';

const TRIPS_TABLE = {
  fileName: 'trips.txt',
  columns: ['trip_id', 'route_id', 'service_id'],
  optionalColumns: ['trip_headsign'],
};
const FREQUENCIES_TABLE = {
  fileName: 'frequencies.txt',
  columns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
};
const MAX_HEADWAY_SECONDS = 86_400;

/** Columns by trip index, because a year has over two million trips. */
export interface TripColumns {
  tripIds: IdTable;
  routeIndices: IntegerList<Uint32Array>;
  calendarIndices: IntegerList<Uint32Array>;
  headsigns: string[];
  /** Only for the trips of `frequencies.txt`. */
  startMinutesByIndex: Map<number, number[]>;
}

async function readFrequencies(archive: Archive, { tripIds, startMinutesByIndex }: TripColumns): Promise<void> {
  await readTable(archive, FREQUENCIES_TABLE, ([tripId, startTime, endTime, headway]) => {
    const tripIndex = tripIds.requireIndex(tripId);
    const endSeconds = requireTime('end_time', endTime);
    const headwaySeconds = requireNumber('headway_secs', headway, 1, MAX_HEADWAY_SECONDS);
    const startMinutes = startMinutesByIndex.get(tripIndex) ?? [];
    for (let seconds = requireTime('start_time', startTime); seconds < endSeconds; seconds += headwaySeconds) {
      startMinutes.push(Math.floor(seconds / SECONDS_PER_MINUTE));
    }
    startMinutesByIndex.set(tripIndex, startMinutes);
  });
}

export async function readTrips(archive: Archive, routeIds: IdTable, serviceIds: IdTable): Promise<TripColumns> {
  const trips: TripColumns = {
    tripIds: new IdTable('trip_id'),
    routeIndices: new IntegerList(Uint32Array),
    calendarIndices: new IntegerList(Uint32Array),
    headsigns: [],
    startMinutesByIndex: new Map(),
  };
  const internHeadsign = memoize((headsign) => headsign);
  await readTable(archive, TRIPS_TABLE, ([tripId, routeId, serviceId, headsign]) => {
    trips.tripIds.addUniqueId(tripId);
    trips.routeIndices.push(routeIds.requireIndex(routeId));
    trips.calendarIndices.push(serviceIds.requireIndex(serviceId));
    trips.headsigns.push(internHeadsign(headsign));
  });
  if (archive.hasFile(FREQUENCIES_TABLE.fileName)) await readFrequencies(archive, trips);
  return trips;
}
