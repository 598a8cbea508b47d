import { z } from 'zod';
import type { IsoInstant } from '../time/duration';
import { connectionSchema } from './connectionSchema';
import { endpointSchema } from './endpoint';
import type { Connection, Endpoint } from './types';

/** The result of one connection search. */
export interface ConnectionList {
  connections: Connection[];
  /** Whether the boat filter removed a connection. */
  hasHiddenBoats: boolean;
  origin: Endpoint;
  fetchedAt: IsoInstant;
}

/** Validates a stored list. */
export const connectionListSchema: z.ZodType<ConnectionList> = z.object({
  connections: z.array(connectionSchema),
  hasHiddenBoats: z.boolean(),
  origin: endpointSchema,
  fetchedAt: z.iso.datetime(),
});
