import { z } from 'zod';
import { DAY_MS, SECOND_MS, type IsoInstant } from '../../domain/time/duration';
import { parseRows } from '../http/parseResponse';
import { ServiceError } from '../http/ServiceError';

/** The time of each active provider's last update, by provider id. */
export type ProviderTimestamps = ReadonlyMap<string, IsoInstant>;

// Closed providers stay in the API with their last state.
const MAX_PROVIDER_AGE_MS = 7 * DAY_MS;

const providerSchema = z.object({
  provider_id: z.string(),
  last_updated: z
    .number()
    .transform((epochSeconds) => new Date(epochSeconds * SECOND_MS))
    .pipe(z.date()),
});

export function parseProviders(rows: readonly unknown[], now: Date): ProviderTimestamps {
  // During an outage every request returns 200 with [], which must not read as "no cars nearby".
  if (rows.length === 0) throw new ServiceError('invalidResponse', 'The provider list is empty');
  const activeProviders = parseRows(rows, providerSchema).filter(
    (provider) => now.getTime() - provider.last_updated.getTime() <= MAX_PROVIDER_AGE_MS,
  );
  return new Map(activeProviders.map((provider) => [provider.provider_id, provider.last_updated.toISOString()]));
}
