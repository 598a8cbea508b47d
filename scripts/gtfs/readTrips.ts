import { SECONDS_PER_MINUTE } from '../../src/services/vehicles/gtfsValues';
import type { Archive } from './openArchive';
import { addUniqueId, memoize, requireIndex, requireNumber, requireTime } from './parseValues';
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
  indexById: Map<string, number>;
  routeIndices: number[];
  calendarIndices: number[];
  headsigns: string[];
  /** Only for the trips of `frequencies.txt`. */
  startMinutesByIndex: Map<number, number[]>;
}

async function readFrequencies(archive: Archive, { indexById, startMinutesByIndex }: TripColumns): Promise<void> {
  await readTable(archive, FREQUENCIES_TABLE, ([tripId, startTime, endTime, headway]) => {
    const tripIndex = requireIndex(indexById, 'trip_id', tripId);
    const endSeconds = requireTime('end_time', endTime);
    const headwaySeconds = requireNumber('headway_secs', headway, 1, MAX_HEADWAY_SECONDS);
    const startMinutes = startMinutesByIndex.get(tripIndex) ?? [];
    for (let seconds = requireTime('start_time', startTime); seconds < endSeconds; seconds += headwaySeconds) {
      startMinutes.push(Math.floor(seconds / SECONDS_PER_MINUTE));
    }
    startMinutesByIndex.set(tripIndex, startMinutes);
  });
}

export async function readTrips(
  archive: Archive,
  routeIndexById: Map<string, number>,
  calendarIndexById: Map<string, number>,
): Promise<TripColumns> {
  const trips: TripColumns = {
    indexById: new Map(),
    routeIndices: [],
    calendarIndices: [],
    headsigns: [],
    startMinutesByIndex: new Map(),
  };
  const internHeadsign = memoize((headsign) => headsign);
  await readTable(archive, TRIPS_TABLE, ([tripId, routeId, serviceId, headsign]) => {
    addUniqueId(trips.indexById, 'trip_id', tripId);
    trips.routeIndices.push(requireIndex(routeIndexById, 'route_id', routeId));
    trips.calendarIndices.push(requireIndex(calendarIndexById, 'service_id', serviceId));
    trips.headsigns.push(internHeadsign(headsign));
  });
  if (archive.hasFile(FREQUENCIES_TABLE.fileName)) await readFrequencies(archive, trips);
  return trips;
}
