import { z } from 'zod';
import type { VehicleRoute } from '../../../domain/vehicles/types';
import { parseRows } from '../../http/parseResponse';
import { decodePath, instantSchema, stopSchema, textSchema } from './schemas';

const POLYLINE_PRECISION = 6;

const optionalInstantSchema = instantSchema.nullable().catch(null);

const routeStopSchema = stopSchema
  .extend({ scheduledDeparture: optionalInstantSchema, scheduledArrival: optionalInstantSchema })
  .transform(({ scheduledDeparture, scheduledArrival, ...stop }) => ({
    ...stop,
    plannedMs: scheduledDeparture ?? scheduledArrival,
  }))
  .pipe(stopSchema.extend({ plannedMs: z.number() }));

export const tripResponseSchema = z.object({
  headsign: textSchema,
  polyline: textSchema,
  stops: z.array(z.unknown()).min(1),
});

/** Converts a response of /v2/map/trip. */
export function parseLiveRoute(response: z.output<typeof tripResponseSchema>): VehicleRoute {
  const stops = parseRows(response.stops, routeStopSchema).map(({ id, name, lat, lon, plannedMs }) => ({
    stopId: id,
    name,
    lat,
    lon,
    planned: new Date(plannedMs).toISOString(),
  }));
  return {
    direction: response.headsign || stops[stops.length - 1].name,
    path: decodePath(response.polyline, POLYLINE_PRECISION, stops),
    stops,
  };
}
