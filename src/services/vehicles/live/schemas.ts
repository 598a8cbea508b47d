// Parts that the responses of /v2/map/vehicles and /v2/map/trip share.
import { decode } from '@googlemaps/polyline-codec';
import { z } from 'zod';
import type { Position } from '../../../domain/geometry/position';
import { getStationId } from '../../../domain/timetable/getStationId';

export const textSchema = z.string().catch('');

/** Epoch milliseconds. */
export const instantSchema = z.string().transform(Date.parse).pipe(z.number());

export const stopSchema = z.object({
  id: z.string().min(1).transform(getStationId).nullable().catch(null),
  name: textSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** Joins `stops` with straight lines when `polyline` has fewer than two points or is malformed. */
export function decodePath(polyline: string, precision: number, stops: Position[]): Position[] {
  const path = decode(polyline, precision).map(([lat, lon]) => ({ lat, lon }));
  const isValid = path.length >= 2 && path.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
  return isValid ? path : stops.map(({ lat, lon }) => ({ lat, lon }));
}
