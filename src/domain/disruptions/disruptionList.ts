import { z } from 'zod';
import type { IsoInstant } from '../time/duration';
import type { Disruption } from './types';

export interface DisruptionList {
  disruptions: Disruption[];
  fetchedAt: IsoInstant;
}

const instantSchema = z.iso.datetime();

/** Validates a stored list. */
export const disruptionListSchema: z.ZodType<DisruptionList> = z.object({
  disruptions: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      text: z.string(),
      lines: z.array(z.string()),
      stopIds: z.array(z.string()),
      stopNames: z.array(z.string()),
      validFrom: instantSchema,
      validTo: instantSchema.nullable(),
      validityPeriods: z.array(z.object({ from: instantSchema, to: instantSchema.nullable() })).min(1),
    }),
  ),
  fetchedAt: instantSchema,
});
