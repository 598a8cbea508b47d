import { SECOND_MS } from '../../../domain/time/duration';
import { getStopId } from '../snapshot/stations';
import { getArrivalOffsetMs, getDepartureOffsetMs, type TripRun } from '../snapshot/TripRun';
import { readStationId, type JoinContext } from './matchTrip';
import { HORIZON_MS } from './realtimeAge';
import { STOP_RELATIONSHIP, type StopTimeUpdate } from './types';

/** A part of a trip. A stop time index is an index into the planned run's `stopIndices`. */
export interface UpdateWindow {
  firstStopTimeIndex: number;
  lastStopTimeIndex: number;
  updateByStopTime: (StopTimeUpdate | undefined)[];
}

/** Right for trips whose stops are numbered from 1 without gaps, about 9 in 10. `readUpdateWindow` checks it. */
function getStopTimeIndex({ stopSequence }: StopTimeUpdate): number {
  return (stopSequence ?? 0) - 1;
}

/** False when the update does not tell. */
function hasDepartedBy(run: TripRun, update: StopTimeUpdate, offsetMs: number): boolean {
  const delaySeconds = update.departureDelaySeconds ?? update.arrivalDelaySeconds;
  if (delaySeconds === null || update.relationship !== STOP_RELATIONSHIP.scheduled) return false;
  return getDepartureOffsetMs(run, getStopTimeIndex(update)) + delaySeconds * SECOND_MS <= offsetMs;
}

/** False when the update does not tell. */
function arrivesAfter(run: TripRun, update: StopTimeUpdate, offsetMs: number): boolean {
  const delaySeconds = update.arrivalDelaySeconds;
  if (delaySeconds === null || update.relationship !== STOP_RELATIONSHIP.scheduled) return false;
  return getArrivalOffsetMs(run, getStopTimeIndex(update)) + delaySeconds * SECOND_MS > offsetMs;
}

function servesStation({ snapshot }: JoinContext, run: TripRun, stopTimeIndex: number, stationId: string): boolean {
  const stopIndex: number | undefined = run.stopIndices[stopTimeIndex];
  return stopIndex !== undefined && getStopId(snapshot, stopIndex) === stationId;
}

function readWholeTripByStation(context: JoinContext, run: TripRun, updateOffsets: number[]): UpdateWindow {
  const lastStopTimeIndex = run.stopIndices.length - 1;
  const updateByStopTime: UpdateWindow['updateByStopTime'] = [];
  for (const updateOffset of updateOffsets) {
    const update = context.reader.readStopTimeUpdate(updateOffset);
    const stationId = readStationId(context, update);
    let stopTimeIndex = updateByStopTime.length;
    while (stopTimeIndex <= lastStopTimeIndex && !servesStation(context, run, stopTimeIndex, stationId)) {
      stopTimeIndex++;
    }
    if (stopTimeIndex <= lastStopTimeIndex) updateByStopTime[stopTimeIndex] = update;
  }
  return { firstStopTimeIndex: 0, lastStopTimeIndex, updateByStopTime };
}

/**
 * Decodes only the updates from the last stop that the vehicle has left to the first beyond the horizon.
 * When their stop numbers do not fit the snapshot's trip, all are matched by station instead.
 */
export function readUpdateWindow(context: JoinContext, run: TripRun, updateOffsets: number[]): UpdateWindow {
  if (updateOffsets.length === 0) return readWholeTripByStation(context, run, updateOffsets);
  const { readStopTimeUpdate } = context.reader;
  const elapsedMs = context.updatedAtMs - run.baseMs;
  const maxUpdateIndex = updateOffsets.length - 1;

  // The search starts at the stop where the vehicle would be without a delay.
  let firstUpdateIndex = 0;
  while (firstUpdateIndex < maxUpdateIndex && run.offsetsMs[2 * firstUpdateIndex + 1] <= elapsedMs) firstUpdateIndex++;
  let lastUpdateIndex = firstUpdateIndex;
  const updates = [readStopTimeUpdate(updateOffsets[firstUpdateIndex])];
  while (firstUpdateIndex > 0 && !hasDepartedBy(run, updates[0], elapsedMs)) {
    updates.unshift(readStopTimeUpdate(updateOffsets[--firstUpdateIndex]));
  }
  while (lastUpdateIndex < maxUpdateIndex && !arrivesAfter(run, updates[updates.length - 1], elapsedMs + HORIZON_MS)) {
    updates.push(readStopTimeUpdate(updateOffsets[++lastUpdateIndex]));
  }

  const lastUpdate = updates[updates.length - 1];
  const stationId = readStationId(context, lastUpdate);
  if (stationId !== '' && !servesStation(context, run, getStopTimeIndex(lastUpdate), stationId)) {
    return readWholeTripByStation(context, run, updateOffsets);
  }
  const updateByStopTime = new Array<StopTimeUpdate | undefined>(run.stopIndices.length);
  for (let index = 0; index < updates.length; index++) {
    updateByStopTime[getStopTimeIndex(updates[index])] = updates[index];
  }
  return {
    firstStopTimeIndex: firstUpdateIndex === 0 ? 0 : getStopTimeIndex(updates[0]),
    lastStopTimeIndex: lastUpdateIndex === maxUpdateIndex ? run.stopIndices.length - 1 : getStopTimeIndex(lastUpdate),
    updateByStopTime,
  };
}
