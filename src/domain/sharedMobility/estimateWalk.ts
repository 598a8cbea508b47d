import { getDistanceMeters, type Position } from '../geometry/position';

export interface WalkEstimate {
  /** The straight-line distance, rounded to 10 m. */
  distanceMeters: number;
  /** At least 1. */
  durationMinutes: number;
}

const DISTANCE_STEP_METERS = 10;
const WALKING_METERS_PER_MINUTE = 80;

export function estimateWalk(from: Position, to: Position): WalkEstimate {
  const distanceMeters = Math.round(getDistanceMeters(from, to) / DISTANCE_STEP_METERS) * DISTANCE_STEP_METERS;
  return { distanceMeters, durationMinutes: Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE)) };
}
