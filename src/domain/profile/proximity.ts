import { getDistanceMeters, type Position } from '../geometry/position';
import type { TripEvent } from './types';

const SAME_POSITION_METERS = 300;
const SAME_AREA_METERS = 500;

/** Whether `destination` is too close to `position` to travel to. */
export function isAtPosition(destination: Position, position: Position): boolean {
  return getDistanceMeters(destination, position) <= SAME_POSITION_METERS;
}

/** Whether two positions count as the same start or end of a trip. */
export function isSameArea(first: Position, second: Position): boolean {
  return getDistanceMeters(first, second) <= SAME_AREA_METERS;
}

export function getEventOrigin(event: TripEvent): Position {
  return { lat: event.originLat, lon: event.originLon };
}
