import type { VehicleRoute } from '../../../domain/vehicles/types';
import type { Snapshot } from './openSnapshot';
import { getStopId, getStopName, getStopPosition } from './stations';
import type { TripRun } from './TripRun';

/** `plannedTimesMs` has the layout of `run.timesMs`. The snapshot has no track geometry, so the path joins the stops. */
export function createRoute(snapshot: Snapshot, run: TripRun, plannedTimesMs: number[]): VehicleRoute {
  const stops = Array.from(run.stopIndices, (stopIndex, index) => ({
    stopId: getStopId(snapshot, stopIndex),
    name: getStopName(snapshot, stopIndex),
    ...getStopPosition(snapshot, stopIndex),
    planned: new Date(plannedTimesMs[Math.min(2 * index, plannedTimesMs.length - 1)]).toISOString(),
  }));
  return {
    direction: snapshot.getString(run.directionStringIndex),
    path: stops.map(({ lat, lon }) => ({ lat, lon })),
    stops,
  };
}
