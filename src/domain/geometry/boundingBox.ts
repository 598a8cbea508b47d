import type { Position } from './position';

/** WGS84 degrees. */
export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function containsPosition(box: BoundingBox, { lat, lon }: Position): boolean {
  return lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east;
}
