import { MINUTE_MS } from '../../../domain/time/duration';
import type { Snapshot } from './openSnapshot';
import { createPlannedRun, type TripRun } from './TripRun';
import { listTripsUnderway } from './trips';

/** The runs that are underway by the timetable, by `DatedTrip.key`. */
export type GetPlannedRuns = (nowMs: number) => ReadonlyMap<number, TripRun>;

/** Scans the snapshot once a minute, and builds only the runs that have started since the previous scan. */
export function createPlannedRunCache(snapshot: Snapshot): GetPlannedRuns {
  let scannedMinute: number | null = null;
  let runByKey = new Map<number, TripRun>();

  return (nowMs) => {
    const minute = Math.floor(nowMs / MINUTE_MS);
    if (minute === scannedMinute) return runByKey;
    const previousRunByKey = runByKey;
    runByKey = new Map();
    scannedMinute = minute;
    for (const trip of listTripsUnderway(snapshot, nowMs)) {
      const run = previousRunByKey.get(trip.key) ?? createPlannedRun(snapshot, trip);
      if (run) runByKey.set(trip.key, run);
    }
    return runByKey;
  };
}
