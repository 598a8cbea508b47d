import { SECOND_MS } from '../../../domain/time/duration';
import { createHttpClient } from '../../http/createHttpClient';
import type { ServiceEnvironment } from '../../http/Fetch';
import type { SnapshotSource } from '../snapshot/createSnapshotSource';
import { joinTripUpdates } from './joinTripUpdates';
import type { RealtimeState } from './RealtimeState';

const TIMEOUT_MS = 30 * SECOND_MS;
/** About three times the size of the feed at the morning peak. */
const MAX_BODY_BYTES = 40_000_000;

export type LoadTripUpdates = (snapshotSource: SnapshotSource) => Promise<RealtimeState>;

export function createTripUpdatesClient(url: string, token: string, environment: ServiceEnvironment): LoadTripUpdates {
  // The quota counts every request, so none is repeated automatically.
  const httpClient = createHttpClient({ ...environment, retryDelaysMs: [] });
  // The platform rejects a request without a User-Agent.
  const headers = { Authorization: `Bearer ${token}`, 'User-Agent': 'Perron' };
  return async (snapshotSource) => {
    const bytes = await httpClient.getBytes(url, { headers, timeoutMs: TIMEOUT_MS, maxBodyBytes: MAX_BODY_BYTES });
    return joinTripUpdates(snapshotSource, bytes, environment.getCurrentTime().getTime());
  };
}
