import { z } from 'zod';
import type { StopCall } from '../../../domain/timetable/types';
import { LOCATION_FIELDS, locationSchema } from './location';
import { dateTimeSchema, delayMinutesSchema, formatInstant, getRealtimeMs, timestampSchema } from './time';
import { allowMissing, nestFields, optionalTextSchema } from './values';

/** A stop call that can also be at an address, which has no `stopId`. */
export type Checkpoint = Omit<StopCall, 'stopId'> & { stopId: string | null };

const STATION_FIELDS = nestFields('station', LOCATION_FIELDS);
export const DEPARTURE_CHECKPOINT_FIELDS = [...STATION_FIELDS, 'departureTimestamp', 'delay', 'platform'];
export const ARRIVAL_CHECKPOINT_FIELDS = [...STATION_FIELDS, 'arrivalTimestamp', 'delay', 'platform'];
export const PASS_LIST_FIELDS = nestFields('passList', [
  ...DEPARTURE_CHECKPOINT_FIELDS,
  'arrivalTimestamp',
  'prognosis/arrival',
]);

/** The provider's former backend marked a changed platform with `!`. */
const platformSchema = optionalTextSchema.transform((platform) => platform?.replace(/!$/, '') || null);

export const checkpointSchema = z
  .object({
    station: allowMissing(locationSchema),
    arrivalTimestamp: timestampSchema,
    departureTimestamp: timestampSchema,
    arrival: dateTimeSchema,
    departure: dateTimeSchema,
    delay: delayMinutesSchema,
    prognosis: allowMissing(z.object({ arrival: dateTimeSchema, departure: dateTimeSchema })),
    platform: platformSchema,
  })
  .transform((checkpoint): Checkpoint => {
    const { station, delay, prognosis, platform } = checkpoint;
    const arrivalMs = checkpoint.arrivalTimestamp ?? checkpoint.arrival;
    const departureMs = checkpoint.departureTimestamp ?? checkpoint.departure;
    return {
      stopId: station?.id ?? null,
      stopName: station?.name ?? '',
      position: station?.coordinate ?? null,
      platform,
      arrivePlanned: formatInstant(arrivalMs),
      arriveRealtime: formatInstant(getRealtimeMs(arrivalMs, prognosis?.arrival ?? null, delay)),
      departPlanned: formatInstant(departureMs),
      departRealtime: formatInstant(getRealtimeMs(departureMs, prognosis?.departure ?? null, delay)),
    };
  });

function isStopCall(checkpoint: Checkpoint | null): checkpoint is StopCall {
  if (checkpoint === null || checkpoint.stopId === null || checkpoint.stopName === '') return false;
  return checkpoint.arrivePlanned !== null || checkpoint.departPlanned !== null;
}

/** Omits malformed entries and the points that a vehicle passes without stopping, which have no times. */
export const passListSchema = allowMissing(z.array(allowMissing(checkpointSchema))).transform(
  (checkpoints): StopCall[] => checkpoints?.filter(isStopCall) ?? [],
);
