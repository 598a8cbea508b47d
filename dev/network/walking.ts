import { getDistanceMeters, type Position } from '../../src/domain/geometry/position';

export const MAX_WALK_METERS = 700;

const WALK_METERS_PER_MINUTE = 70;

export function getWalkMinutes(from: Position, to: Position): number {
  return Math.max(1, Math.ceil(getDistanceMeters(from, to) / WALK_METERS_PER_MINUTE));
}
