import type { VehicleRoute } from '../../../domain/vehicles/types';
import type { Snapshot } from './openSnapshot';
import { getStopId, getStopName, getStopPosition } from './stations';
import type { TripRun } from './TripRun';

/** `plannedOffsetsMs` has the layout of `run.offsetsMs`. The snapshot has no track geometry, so the path joins the stops. */
export function createRoute(snapshot: Snapshot, run: TripRun, plannedOffsetsMs: number[]): VehicleRoute {
  const stops = Array.from(run.stopIndices, (stopIndex, index) => ({
    stopId: getStopId(snapshot, stopIndex),
    name: getStopName(snapshot, stopIndex),
    ...getStopPosition(snapshot, stopIndex),
    planned: new Date(run.baseMs + plannedOffsetsMs[Math.min(2 * index, plannedOffsetsMs.length - 1)]).toISOString(),
  }));
  return {
    direction: snapshot.getString(run.directionStringIndex),
    path: stops.map(({ lat, lon }) => ({ lat, lon })),
    stops,
  };
}
