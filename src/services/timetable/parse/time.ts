import { z } from 'zod';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, SECOND_MS, type IsoInstant } from '../../../domain/time/duration';
import { allowMissing } from './values';

// The provider has sent placeholder dates in 1340, 1970 and 2300.
const epochMsSchema = z.number().min(Date.UTC(2000, 0)).max(Date.UTC(2100, 0));

/** Unix seconds, as epoch milliseconds. */
export const timestampSchema = allowMissing(
  z
    .number()
    .transform((seconds) => seconds * SECOND_MS)
    .pipe(epochMsSchema),
);

/** `2026-12-12T12:08:00+0100`, as epoch milliseconds. `Date.parse` is only specified for an offset with a colon. */
export const dateTimeSchema = allowMissing(
  z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:?\d\d)$/)
    .transform((text) => Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')))
    .pipe(epochMsSchema),
);

export const delayMinutesSchema = allowMissing(z.number().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY));

export function formatInstant(epochMs: number | null): IsoInstant | null {
  return epochMs === null ? null : new Date(epochMs).toISOString();
}

/**
 * Prefers the prognosis, because a checkpoint with both times has one `delay`, that of its departure.
 * A prognosis without a planned time is the time of the request, and is ignored.
 */
export function getRealtimeMs(
  plannedMs: number | null,
  prognosisMs: number | null,
  delayMinutes: number | null,
): number | null {
  if (plannedMs === null) return null;
  if (prognosisMs !== null && Math.abs(prognosisMs - plannedMs) <= DAY_MS) return prognosisMs;
  return delayMinutes === null ? null : plannedMs + delayMinutes * MINUTE_MS;
}
