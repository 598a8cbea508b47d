import { getDistanceMeters, type Position } from '../geometry/position';

const RIDER_RADIUS_METERS = 1000;
const MIN_MOVE_METERS = 700;

/**
 * The position around which cars and bikes are loaded. Each new one costs several slow requests, so it is the rider's
 * while the map is near the rider, and otherwise follows the map in large steps.
 */
export function getSharingCenter(previous: Position, mapCenter: Position, riderPosition: Position | null): Position {
  if (riderPosition && getDistanceMeters(riderPosition, mapCenter) <= RIDER_RADIUS_METERS) return riderPosition;
  return getDistanceMeters(previous, mapCenter) < MIN_MOVE_METERS ? previous : mapCenter;
}
