import { getDistanceMeters, type Position } from '../../src/domain/geometry/position';
import type { DemoStop } from './types';

/** `stops` must not be empty. */
export function findNearestStop<Stop extends DemoStop>(stops: readonly Stop[], position: Position): Stop {
  return stops.reduce((nearest, stop) =>
    getDistanceMeters(stop, position) < getDistanceMeters(nearest, position) ? stop : nearest,
  );
}
