import { SECOND_MS } from '../../../domain/time/duration';
import { spreadZeroDurationSegments } from '../../../domain/vehicles/spreadZeroDurationSegments';
import { getArrivalOffsetMs, getDepartureOffsetMs, type TripRun } from '../snapshot/TripRun';
import type { UpdateWindow } from './readUpdateWindow';
import { STOP_RELATIONSHIP } from './types';

function getDelaySeconds(epochSeconds: number, plannedMs: number): number {
  return Math.round(epochSeconds - plannedMs / SECOND_MS);
}

/**
 * The window of `plannedRun` with its updates applied: a delay carries forward until the next one, and skipped stops are
 * left out. Null when fewer than two stops remain.
 */
export function applyDelays(
  plannedRun: TripRun,
  { firstStopTimeIndex, lastStopTimeIndex, updateByStopTime }: UpdateWindow,
): TripRun | null {
  const { tripId, mode, lineStringIndex, directionStringIndex, baseMs } = plannedRun;
  const { skipped, noData } = STOP_RELATIONSHIP;
  const stopIndices: number[] = [];
  const offsetsMs: number[] = [];
  const delaysSeconds: (number | null)[] = [];
  let delaySeconds: number | null = null;
  let departureMs = 0;

  for (let stopTimeIndex = firstStopTimeIndex; stopTimeIndex <= lastStopTimeIndex; stopTimeIndex++) {
    const plannedArrivalMs = getArrivalOffsetMs(plannedRun, stopTimeIndex);
    const plannedDepartureMs = getDepartureOffsetMs(plannedRun, stopTimeIndex);
    const update = updateByStopTime[stopTimeIndex];
    let arrivalDelaySeconds: number | null = delaySeconds;
    if (update) {
      if (update.relationship === skipped) continue;
      const { arrivalEpochSeconds: arrival, departureEpochSeconds: departure } = update;
      const carriedSeconds: number | null = update.relationship === noData ? null : delaySeconds;
      arrivalDelaySeconds =
        update.arrivalDelaySeconds ?? (arrival ? getDelaySeconds(arrival, baseMs + plannedArrivalMs) : carriedSeconds);
      delaySeconds =
        update.departureDelaySeconds ??
        (departure ? getDelaySeconds(departure, baseMs + plannedDepartureMs) : arrivalDelaySeconds);
    }

    const previousDepartureMs = departureMs;
    departureMs = plannedDepartureMs + (delaySeconds ?? 0) * SECOND_MS;
    stopIndices.push(plannedRun.stopIndices[stopTimeIndex]);
    if (stopIndices.length === 1) {
      offsetsMs.push(departureMs);
      continue;
    }
    // A shrinking delay can put an event before its predecessor.
    let arrivalMs = plannedArrivalMs + (arrivalDelaySeconds ?? 0) * SECOND_MS;
    if (arrivalMs < previousDepartureMs) arrivalMs = previousDepartureMs;
    if (departureMs < arrivalMs) departureMs = arrivalMs;
    offsetsMs.push(arrivalMs, departureMs);
    delaysSeconds.push(arrivalDelaySeconds ?? delaySeconds);
  }
  if (stopIndices.length < 2) return null;

  // The last stop has no departure.
  offsetsMs.pop();
  spreadZeroDurationSegments(offsetsMs);
  return {
    tripId,
    mode,
    lineStringIndex,
    directionStringIndex,
    stopIndices,
    baseMs,
    offsetsMs,
    delaysSeconds,
    measuredPosition: null,
  };
}
