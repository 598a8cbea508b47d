import { SECOND_MS } from '../../../domain/time/duration';
import { spreadZeroDurationSegments } from '../../../domain/vehicles/spreadZeroDurationSegments';
import type { TripRun } from '../snapshot/TripRun';
import { STOP_RELATIONSHIP, type StopTimeEvent, type StopTimeUpdate } from './types';

function getEventDelaySeconds({ delaySeconds, epochSeconds }: StopTimeEvent, plannedMs: number): number | null {
  return delaySeconds ?? (epochSeconds === null ? null : epochSeconds - plannedMs / SECOND_MS);
}

/**
 * `plannedRun` with the update of each stop applied: a delay carries forward until the next one, and skipped stops are
 * left out. Null when fewer than two stops remain.
 */
export function applyDelays(plannedRun: TripRun, updates: (StopTimeUpdate | undefined)[]): TripRun | null {
  const { timesMs: plannedTimesMs, stopIndices: plannedStopIndices } = plannedRun;
  const { skipped, noData } = STOP_RELATIONSHIP;
  const stopCount = plannedStopIndices.length;
  const stopIndices: number[] = [];
  const timesMs: number[] = [];
  const delaysSeconds: (number | null)[] = [];
  let delaySeconds: number | null = null;
  // A shrinking delay can put an event before its predecessor.
  let latestMs = 0;

  for (let position = 0; position < stopCount; position++) {
    const update = updates[position];
    if (update?.relationship === skipped) continue;
    if (update?.relationship === noData) delaySeconds = null;
    const plannedArrivalMs = plannedTimesMs[position === 0 ? 0 : 2 * position - 1];
    const plannedDepartureMs = position === stopCount - 1 ? plannedArrivalMs : plannedTimesMs[2 * position];

    if (update?.arrival) delaySeconds = getEventDelaySeconds(update.arrival, plannedArrivalMs) ?? delaySeconds;
    if (stopIndices.length > 0) {
      latestMs = Math.max(latestMs, plannedArrivalMs + (delaySeconds ?? 0) * SECOND_MS);
      timesMs.push(latestMs);
    }
    const arrivalDelaySeconds: number | null = delaySeconds;
    if (update?.departure) delaySeconds = getEventDelaySeconds(update.departure, plannedDepartureMs) ?? delaySeconds;
    if (stopIndices.length > 0) delaysSeconds.push(arrivalDelaySeconds ?? delaySeconds);
    latestMs = Math.max(latestMs, plannedDepartureMs + (delaySeconds ?? 0) * SECOND_MS);
    timesMs.push(latestMs);
    stopIndices.push(plannedStopIndices[position]);
  }
  if (stopIndices.length < 2) return null;

  // The last stop has no departure.
  timesMs.pop();
  spreadZeroDurationSegments(timesMs);
  return { ...plannedRun, stopIndices, timesMs, delaysSeconds };
}
