import { getDistanceMeters, type Position } from '../geometry/position';
import type { Stop } from './types';

const STATION_RADIUS_METERS = 200;

/** The railway station that the rider is at. `nearbyStops` is nearest first. */
export function findStation(position: Position, nearbyStops: Stop[]): Stop | undefined {
  return nearbyStops.find(
    (stop) => stop.modes.includes('train') && getDistanceMeters(position, stop) <= STATION_RADIUS_METERS,
  );
}
