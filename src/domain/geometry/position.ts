/** WGS84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Equirectangular approximation: within 0.1% of the great-circle distance across Switzerland. */
export function getDistanceMeters(from: Position, to: Position): number {
  const northDegrees = to.lat - from.lat;
  const eastDegrees = (to.lon - from.lon) * Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return Math.sqrt(northDegrees * northDegrees + eastDegrees * eastDegrees) * METERS_PER_LATITUDE_DEGREE;
}

/** Rounds to 4 decimals (about 10 m), the precision that providers receive. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}
