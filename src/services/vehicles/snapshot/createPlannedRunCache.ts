import { MINUTE_MS } from '../../../domain/time/duration';
import type { Snapshot } from './openSnapshot';
import { createPlannedRun, type TripRun } from './TripRun';
import { listTripsUnderway } from './trips';

/** The runs that are underway by the timetable, by `DatedTrip.key`. */
export type GetPlannedRuns = (nowMs: number) => ReadonlyMap<number, TripRun>;

/** Runs start and end at whole minutes, so the snapshot is only scanned for the minutes since the previous call. */
export function createPlannedRunCache(snapshot: Snapshot): GetPlannedRuns {
  const runByKey = new Map<number, TripRun>();
  let scannedMinute = -Infinity;

  return (nowMs) => {
    const minute = Math.floor(nowMs / MINUTE_MS);
    if (minute === scannedMinute) return runByKey;
    if (minute < scannedMinute) {
      runByKey.clear();
      scannedMinute = -Infinity;
    }
    runByKey.forEach(({ baseMs, offsetsMs }, key) => {
      if (nowMs - baseMs >= offsetsMs[offsetsMs.length - 1]) runByKey.delete(key);
    });
    for (const trip of listTripsUnderway(snapshot, nowMs, minute - scannedMinute)) {
      const run = createPlannedRun(snapshot, trip);
      if (run) runByKey.set(trip.key, run);
    }
    scannedMinute = minute;
    return runByKey;
  };
}
