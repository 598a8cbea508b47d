import { SECOND_MS } from '../../../domain/time/duration';
import { getStopId } from '../snapshot/stations';
import { getArrivalOffsetMs, getDepartureOffsetMs, type TripRun } from '../snapshot/TripRun';
import { readStationId, type JoinContext } from './matchTrip';
import { HORIZON_MS } from './realtimeAge';
import { STOP_RELATIONSHIP, type StopTimeUpdate } from './types';

/** A part of a trip. A position is an index into the planned run's stops. */
export interface UpdateWindow {
  firstPosition: number;
  lastPosition: number;
  updateByPosition: (StopTimeUpdate | undefined)[];
}

/** Right for trips whose stops are numbered from 1 without gaps, about 9 in 10. `readUpdateWindow` checks it. */
function getPosition({ stopSequence }: StopTimeUpdate): number {
  return (stopSequence ?? 0) - 1;
}

/** False when the update does not tell. */
function hasDepartedBy(run: TripRun, update: StopTimeUpdate, offsetMs: number): boolean {
  const delaySeconds = update.departureDelaySeconds ?? update.arrivalDelaySeconds;
  if (delaySeconds === null || update.relationship !== STOP_RELATIONSHIP.scheduled) return false;
  return getDepartureOffsetMs(run, getPosition(update)) + delaySeconds * SECOND_MS <= offsetMs;
}

/** False when the update does not tell. */
function arrivesAfter(run: TripRun, update: StopTimeUpdate, offsetMs: number): boolean {
  const delaySeconds = update.arrivalDelaySeconds;
  if (delaySeconds === null || update.relationship !== STOP_RELATIONSHIP.scheduled) return false;
  return getArrivalOffsetMs(run, getPosition(update)) + delaySeconds * SECOND_MS > offsetMs;
}

function servesStation({ snapshot }: JoinContext, run: TripRun, position: number, stationId: string): boolean {
  const stopIndex: number | undefined = run.stopIndices[position];
  return stopIndex !== undefined && getStopId(snapshot, stopIndex) === stationId;
}

function readWholeTripByStation(context: JoinContext, run: TripRun, updateOffsets: number[]): UpdateWindow {
  const lastPosition = run.stopIndices.length - 1;
  const updateByPosition: UpdateWindow['updateByPosition'] = [];
  for (const updateOffset of updateOffsets) {
    const update = context.reader.readStopTimeUpdate(updateOffset);
    const stationId = readStationId(context, update);
    let position = updateByPosition.length;
    while (position <= lastPosition && !servesStation(context, run, position, stationId)) position++;
    if (position <= lastPosition) updateByPosition[position] = update;
  }
  return { firstPosition: 0, lastPosition, updateByPosition };
}

/**
 * Decodes only the updates from the last stop that the vehicle has left to the first beyond the horizon, about a
 * quarter of a feed. When their stop numbers do not fit the snapshot's trip, all are matched by station instead.
 */
export function readUpdateWindow(context: JoinContext, run: TripRun, updateOffsets: number[]): UpdateWindow {
  if (updateOffsets.length === 0) return readWholeTripByStation(context, run, updateOffsets);
  const { readStopTimeUpdate } = context.reader;
  const elapsedMs = context.updatedAtMs - run.baseMs;
  const maxIndex = updateOffsets.length - 1;

  // The search starts at the stop where the vehicle would be without a delay.
  let firstIndex = 0;
  while (firstIndex < maxIndex && run.offsetsMs[2 * firstIndex + 1] <= elapsedMs) firstIndex++;
  let lastIndex = firstIndex;
  const updates = [readStopTimeUpdate(updateOffsets[firstIndex])];
  while (firstIndex > 0 && !hasDepartedBy(run, updates[0], elapsedMs)) {
    updates.unshift(readStopTimeUpdate(updateOffsets[--firstIndex]));
  }
  while (lastIndex < maxIndex && !arrivesAfter(run, updates[updates.length - 1], elapsedMs + HORIZON_MS)) {
    updates.push(readStopTimeUpdate(updateOffsets[++lastIndex]));
  }

  const lastUpdate = updates[updates.length - 1];
  const stationId = readStationId(context, lastUpdate);
  if (stationId !== '' && !servesStation(context, run, getPosition(lastUpdate), stationId)) {
    return readWholeTripByStation(context, run, updateOffsets);
  }
  const updateByPosition = new Array<StopTimeUpdate | undefined>(run.stopIndices.length);
  for (let index = 0; index < updates.length; index++) updateByPosition[getPosition(updates[index])] = updates[index];
  return {
    firstPosition: firstIndex === 0 ? 0 : getPosition(updates[0]),
    lastPosition: lastIndex === maxIndex ? run.stopIndices.length - 1 : getPosition(lastUpdate),
    updateByPosition,
  };
}
