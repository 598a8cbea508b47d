import { getDistanceMeters, RADIANS_PER_DEGREE, type Position } from '../geometry/position';
import type { VehicleSegment } from './types';

export interface InterpolatedPosition extends Position {
  /** Degrees clockwise from north, from 0 to below 360. */
  bearing: number;
  /** The segment that the vehicle is on or waits for. */
  segment: VehicleSegment;
}

// The map interpolates the same paths several times a second, and a path can have hundreds of points.
const cumulativeMetersByPath = new WeakMap<Position[], number[]>();

function getCumulativeMeters(path: Position[]): number[] {
  const cachedMeters = cumulativeMetersByPath.get(path);
  if (cachedMeters) return cachedMeters;
  const meters = [0];
  for (let index = 1; index < path.length; index++) {
    meters.push(meters[index - 1] + getDistanceMeters(path[index - 1], path[index]));
  }
  cumulativeMetersByPath.set(path, meters);
  return meters;
}

function getBearing(from: Position, to: Position): number {
  const eastDegrees = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(eastDegrees, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The share of a segment that is covered at `nowMs`: 0 while the vehicle waits, 1 from `arrivalMs` on. */
export function getSegmentProgress(departureMs: number, arrivalMs: number, nowMs: number): number {
  if (nowMs >= arrivalMs) return 1;
  return nowMs <= departureMs ? 0 : (nowMs - departureMs) / (arrivalMs - departureMs);
}

/**
 * The position at `nowMs` on `segments`, which are in order and not empty. A vehicle moves at constant speed along a
 * path, waits at its start facing the way that it will leave, and stays at the end of the last one.
 */
export function interpolatePosition(segments: VehicleSegment[], nowMs: number): InterpolatedPosition {
  const segment = segments.find(({ arrivalMs }) => nowMs < arrivalMs) ?? segments[segments.length - 1];
  const { path } = segment;
  const meters = getCumulativeMeters(path);
  const coveredMeters = meters[path.length - 1] * getSegmentProgress(segment.departureMs, segment.arrivalMs, nowMs);

  // Repeated points are passed over, because they have no bearing.
  let toIndex = 1;
  while (toIndex < path.length - 1 && (meters[toIndex] < coveredMeters || meters[toIndex] === 0)) toIndex++;

  const from = path[toIndex - 1];
  const to = path[toIndex];
  const edgeMeters = meters[toIndex] - meters[toIndex - 1];
  const ratio = edgeMeters === 0 ? 0 : (coveredMeters - meters[toIndex - 1]) / edgeMeters;
  return {
    lat: from.lat + (to.lat - from.lat) * ratio,
    lon: from.lon + (to.lon - from.lon) * ratio,
    bearing: getBearing(from, to),
    segment,
  };
}
