import { SECONDS_PER_MINUTE } from '../../src/services/vehicles/gtfsValues';
import type { TripInput } from '../snapshot/types';
import type { IdTable } from './IdTable';
import type { Archive } from './openArchive';
import { requireNumber, requireTime } from './parseValues';
import { readTable, RowError } from './readTable';
import type { TripColumns } from './readTrips';

const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  columns: ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
};

interface StopTime {
  sequence: number;
  stopId: string;
  stopIndex: number;
  arrivalMinute: number;
  departureMinute: number;
}

interface TripGroup {
  tripId: string;
  tripIndex: number;
  firstRowNumber: number;
  stopTimes: StopTime[];
}

function parseMinute(column: string, value: string): number {
  return Math.floor(requireTime(column, value) / SECONDS_PER_MINUTE);
}

function createTrip(trips: TripColumns, { tripIndex, stopTimes }: TripGroup): TripInput {
  stopTimes.sort((a, b) => a.sequence - b.sequence);
  const startMinute = stopTimes[0].departureMinute;
  const segmentMinutes: number[] = [];
  // A time before its predecessor is raised to it, so that one flawed trip does not fail the national build.
  let minute = startMinute;
  for (let index = 1; index < stopTimes.length; index++) {
    const departureMinute = Math.max(minute, stopTimes[index - 1].departureMinute);
    minute = Math.max(departureMinute, stopTimes[index].arrivalMinute);
    segmentMinutes.push(departureMinute - startMinute, minute - startMinute);
  }
  return {
    routeIndex: trips.routeIndices.values[tripIndex],
    calendarIndex: trips.calendarIndices.values[tripIndex],
    headsign: trips.headsigns[tripIndex],
    stopIndices: stopTimes.map(({ stopIndex }) => stopIndex),
    segmentMinutes,
    startMinutes: trips.startMinutesByIndex.get(tripIndex) ?? [startMinute],
  };
}

/** Calls `onTrip` for each trip with at least two stops. Holds one trip at a time, so rows must be grouped by trip. */
export async function readStopTimes(
  archive: Archive,
  trips: TripColumns,
  stopIds: IdTable,
  onTrip: (trip: TripInput) => void,
): Promise<void> {
  const seenTripFlags = new Uint8Array(trips.tripIds.size);
  let group: TripGroup | undefined;
  let previousStopTimes: StopTime[] = [];

  function endGroup(): void {
    if (!group || group.stopTimes.length < 2) return;
    try {
      onTrip(createTrip(trips, group));
    } catch (cause) {
      throw new RowError(STOP_TIMES_TABLE.fileName, group.firstRowNumber, cause);
    }
  }

  function startGroup(tripId: string, firstRowNumber: number): TripGroup {
    const tripIndex = trips.tripIds.requireIndex(tripId);
    if (seenTripFlags[tripIndex]) throw new Error(`the rows of trip_id "${tripId}" are not grouped; sort by trip_id`);
    seenTripFlags[tripIndex] = 1;
    return { tripId, tripIndex, firstRowNumber, stopTimes: [] };
  }

  await readTable(archive, STOP_TIMES_TABLE, ([tripId, arrivalTime, departureTime, stopId, sequence], rowNumber) => {
    if (group?.tripId !== tripId) {
      endGroup();
      previousStopTimes = group?.stopTimes ?? [];
      group = startGroup(tripId, rowNumber);
    }
    // Consecutive trips mostly serve the same stops, and a comparison is much cheaper than a lookup.
    const likelyStop: StopTime | undefined = previousStopTimes[group.stopTimes.length];
    const arrivalMinute = parseMinute('arrival_time', arrivalTime || departureTime);
    const hasOwnDeparture = departureTime !== arrivalTime && departureTime !== '';
    group.stopTimes.push({
      sequence: requireNumber('stop_sequence', sequence, 0, Number.MAX_SAFE_INTEGER),
      stopId,
      stopIndex: likelyStop?.stopId === stopId ? likelyStop.stopIndex : stopIds.requireIndex(stopId),
      arrivalMinute,
      departureMinute: hasOwnDeparture ? parseMinute('departure_time', departureTime) : arrivalMinute,
    });
  });
  if (!group) throw new Error(`${STOP_TIMES_TABLE.fileName} has no trip`);
  endGroup();
}
