import type { BoundingBox } from './boundingBox';
import { RADIANS_PER_DEGREE, type Position } from './position';

/** `zoom` is the Web Mercator level of Google Maps: the world is 256 × 2^zoom points wide. */
export interface Camera {
  center: Position;
  zoom: number;
}

/** Points from the top left corner of the map view. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A map view of `size` whose geometric centre shows `center`. */
export interface Viewport extends Camera {
  size: Size;
}

export interface Projection {
  projectPosition(position: Position): Point;
  unprojectPoint(point: Point): Position;
}

export const TILE_SIZE = 256;

function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

export function createProjection({ center, zoom, size }: Viewport): Projection {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  const pointsPerDegree = pointsPerRadian * RADIANS_PER_DEGREE;
  const centerY = getMercatorY(center.lat);
  return {
    projectPosition: ({ lat, lon }) => ({
      x: size.width / 2 + (lon - center.lon) * pointsPerDegree,
      y: size.height / 2 - (getMercatorY(lat) - centerY) * pointsPerRadian,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: Math.atan(Math.sinh(centerY - (y - size.height / 2) / pointsPerRadian)) / RADIANS_PER_DEGREE,
      lon: center.lon + (x - size.width / 2) / pointsPerDegree,
    }),
  };
}

export function getViewportBounds(viewport: Viewport): BoundingBox {
  const { unprojectPoint } = createProjection(viewport);
  const northWest = unprojectPoint({ x: 0, y: 0 });
  const southEast = unprojectPoint({ x: viewport.size.width, y: viewport.size.height });
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}
