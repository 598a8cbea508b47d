import { z } from 'zod';
import type { Trip } from '../../../domain/timetable/types';
import { PASS_LIST_FIELDS, passListSchema } from './checkpoint';
import { createJourney, JOURNEY_FIELDS, journeySchema } from './journey';
import { allowMissing } from './values';

export const TRIP_FIELDS = [...JOURNEY_FIELDS, ...PASS_LIST_FIELDS, 'cancelled'];

export const tripSchema = journeySchema
  .extend({
    passList: passListSchema.refine((stops) => stops.length > 0, 'Trip has no stops'),
    cancelled: allowMissing(z.boolean()),
  })
  .transform((trip): Trip => {
    const { line, mode, direction } = createJourney(trip);
    return { line, mode, direction, cancelled: trip.cancelled === true, stops: trip.passList };
  });
