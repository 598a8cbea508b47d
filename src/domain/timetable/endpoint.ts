import { z } from 'zod';
import { roundPosition, type Position } from '../geometry/position';
import type { Endpoint, Stop } from './types';

export const endpointSchema: z.ZodType<Endpoint> = z.object({
  name: z.string(),
  stopId: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
});

export function createStopEndpoint({ id, name, lat, lon }: Stop): Endpoint {
  return { stopId: id, name, lat, lon };
}

/** The rider's own position has no name; screens call it "Current location". */
export function createPositionEndpoint({ lat, lon }: Position): Endpoint {
  return { stopId: null, name: '', lat, lon };
}

/** The value that `TimetableApi` routes from or to. */
export function getRoutingTarget(endpoint: Endpoint): string | Position {
  return endpoint.stopId ?? roundPosition(endpoint);
}

export function isSameEndpoint(first: Endpoint, second: Endpoint): boolean {
  if (first.stopId !== null || second.stopId !== null) return first.stopId === second.stopId;
  return first.lat === second.lat && first.lon === second.lon;
}
