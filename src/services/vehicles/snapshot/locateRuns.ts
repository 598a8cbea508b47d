import type { BoundingBox } from '../../../domain/geometry/boundingBox';
import { getSegmentProgress } from '../../../domain/vehicles/interpolatePosition';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import { COORDINATE_SCALE } from './format';
import type { Snapshot } from './openSnapshot';
import { SnapshotVehicle } from './SnapshotVehicle';
import type { TripRun } from './TripRun';

/**
 * The vehicles of the `runs` that are underway and inside `box`. Snapshot segments are straight, so `lat` and `lon`
 * equal `interpolatePosition(vehicle.segments, nowMs)` without the cost of building the segments.
 */
export function locateRuns(snapshot: Snapshot, runs: TripRun[], box: BoundingBox, nowMs: number): VehiclePosition[] {
  const { stopLats, stopLons } = snapshot;
  const { south, north, west, east } = box;
  const context = { snapshot, nowMs, updatedAt: new Date(nowMs).toISOString() };
  const vehicles: VehiclePosition[] = [];
  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    const run = runs[runIndex];
    const { offsetsMs, stopIndices, measuredPosition } = run;
    const elapsedMs = nowMs - run.baseMs;
    if (elapsedMs < offsetsMs[0] || elapsedMs >= offsetsMs[offsetsMs.length - 1]) continue;

    let arrivalIndex = 1;
    while (offsetsMs[arrivalIndex] <= elapsedMs) arrivalIndex += 2;
    const segmentIndex = arrivalIndex >> 1;
    const from = stopIndices[segmentIndex];
    const to = stopIndices[segmentIndex + 1];
    const progress = getSegmentProgress(offsetsMs[arrivalIndex - 1], offsetsMs[arrivalIndex], elapsedMs);
    const lat =
      measuredPosition?.lat ?? (stopLats[from] + (stopLats[to] - stopLats[from]) * progress) / COORDINATE_SCALE;
    const lon =
      measuredPosition?.lon ?? (stopLons[from] + (stopLons[to] - stopLons[from]) * progress) / COORDINATE_SCALE;
    if (lat >= south && lat <= north && lon >= west && lon <= east) {
      vehicles.push(new SnapshotVehicle(context, run, segmentIndex, lat, lon));
    }
  }
  return vehicles;
}
