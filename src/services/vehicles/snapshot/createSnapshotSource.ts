import type { BoundingBox } from '../../../domain/geometry/boundingBox';
import type { VehiclePosition, VehicleRoute } from '../../../domain/vehicles/types';
import type { RealtimeState } from '../realtime/RealtimeState';
import { createPlannedRunCache, type GetPlannedRuns } from './createPlannedRunCache';
import { createRoute } from './createRoute';
import { locateRuns } from './locateRuns';
import type { Snapshot } from './openSnapshot';
import { createPlannedRun, findTripById, type TripRun } from './TripRun';
import { getPlannedOffsetsMs } from './trips';

/** Vehicles by the snapshot's timetable, with `realtime` applied when it is not null. */
export interface SnapshotSource {
  snapshot: Snapshot;
  getPlannedRuns: GetPlannedRuns;
  getVehicles(box: BoundingBox, nowMs: number, realtime: RealtimeState | null): VehiclePosition[];
  getRoute(tripId: string, realtime: RealtimeState | null): VehicleRoute | null;
}

/** Realtime runs are listed whether or not their plan is underway, which keeps a late vehicle on the map. */
function mergeRuns(plannedRunByKey: ReadonlyMap<number, TripRun>, realtime: RealtimeState | null): TripRun[] {
  if (realtime === null) return [...plannedRunByKey.values()];
  const runs: TripRun[] = [];
  plannedRunByKey.forEach((run, key) => {
    if (!realtime.runByKey.has(key)) runs.push(run);
  });
  realtime.runByKey.forEach((run) => {
    if (run) runs.push(run);
  });
  realtime.addedRunById.forEach(({ run }) => runs.push(run));
  return runs;
}

export function createSnapshotSource(snapshot: Snapshot): SnapshotSource {
  const getPlannedRuns = createPlannedRunCache(snapshot);
  return {
    snapshot,
    getPlannedRuns,
    getVehicles: (box, nowMs, realtime) => locateRuns(snapshot, mergeRuns(getPlannedRuns(nowMs), realtime), box, nowMs),
    getRoute(tripId, realtime) {
      const addedRun = realtime?.addedRunById.get(tripId);
      if (addedRun) return createRoute(snapshot, addedRun.run, addedRun.plannedOffsetsMs);
      const trip = findTripById(snapshot, tripId);
      const run = trip && createPlannedRun(snapshot, trip);
      return trip && run && createRoute(snapshot, run, getPlannedOffsetsMs(snapshot, trip));
    },
  };
}
