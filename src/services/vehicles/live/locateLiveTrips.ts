import { containsPosition, type BoundingBox } from '../../../domain/geometry/boundingBox';
import { interpolatePosition } from '../../../domain/vehicles/interpolatePosition';
import type { VehiclePosition } from '../../../domain/vehicles/types';
import type { LiveTrip } from './parseLiveTrips';

/** The vehicles of the `trips` that are underway and inside `box`. */
export function locateLiveTrips(trips: LiveTrip[], box: BoundingBox, nowMs: number): VehiclePosition[] {
  const updatedAt = new Date(nowMs).toISOString();
  return trips.flatMap(({ tripId, line, mode, startMs, segments, delaysMin }) => {
    const { lat, lon, bearing, segment } = interpolatePosition(segments, nowMs);
    if (nowMs < startMs || nowMs >= segment.arrivalMs || !containsPosition(box, { lat, lon })) return [];
    const segmentIndex = segments.indexOf(segment);
    return {
      tripId,
      line,
      mode,
      direction: '',
      lat,
      lon,
      bearing,
      nextStopId: segment.toStopId,
      delayMin: delaysMin[segmentIndex],
      estimated: true,
      updatedAt,
      segments: segments.slice(segmentIndex),
    };
  });
}
