import { z } from 'zod';
import { TRANSPORT_MODES } from './modes';
import type { Connection } from './types';

const instantSchema = z.iso.datetime();
const optionalInstantSchema = instantSchema.nullable();
const optionalTextSchema = z.string().nullable();
const positionSchema = z.object({ lat: z.number(), lon: z.number() }).nullable();

const timeFields = {
  departPlanned: instantSchema,
  departRealtime: optionalInstantSchema,
  arrivePlanned: instantSchema,
  arriveRealtime: optionalInstantSchema,
};

const stopCallSchema = z.object({
  ...timeFields,
  departPlanned: optionalInstantSchema,
  arrivePlanned: optionalInstantSchema,
  stopId: z.string(),
  stopName: z.string(),
  position: positionSchema,
  platform: optionalTextSchema,
});

const legSchema = z.object({
  ...timeFields,
  mode: z.enum([...TRANSPORT_MODES, 'walk']),
  line: z.string(),
  direction: z.string(),
  fromStopId: optionalTextSchema,
  fromStopName: z.string(),
  fromPosition: positionSchema,
  toStopId: optionalTextSchema,
  toStopName: z.string(),
  toPosition: positionSchema,
  platform: optionalTextSchema,
  previousPlatform: optionalTextSchema,
  arrivalPlatform: optionalTextSchema,
  previousArrivalPlatform: optionalTextSchema,
  cancelled: z.boolean(),
  intermediateStops: z.array(stopCallSchema),
  tripReference: z.object({ id: z.string(), date: z.string() }).nullable(),
});

/** Validates a stored connection. */
export const connectionSchema: z.ZodType<Connection> = z.object({
  ...timeFields,
  id: z.string(),
  from: optionalTextSchema,
  to: optionalTextSchema,
  transfers: z.number(),
  legs: z.array(legSchema).min(1),
});
