import { isValidAt } from '../../domain/disruptions/validity';
import { createHttpClient } from '../http/createHttpClient';
import type { ServiceEnvironment } from '../http/Fetch';
import { createThrottledLoader } from './createThrottledLoader';
import type { DisruptionFeed } from './DisruptionFeed';
import { createRailDisruption, parseSiriResponse } from './parseSiriResponse';

interface DisruptionFeedOptions extends ServiceEnvironment {
  /** The whole URL of the SIRI-SX feed of unplanned disruptions. */
  url: string;
  token: string;
}

/** Rejects as soon as `signal` aborts, without cancelling `promise`, which other callers share. */
function waitUnlessAborted<Result>(promise: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(signal?.reason ?? new Error('Aborted by signal'));
    if (signal?.aborted) rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', rejectAsAborted));
  });
}

export function createDisruptionFeed({ url, token, fetch, getCurrentTime }: DisruptionFeedOptions): DisruptionFeed {
  // The quota counts every request, so none is repeated automatically.
  const httpClient = createHttpClient({ fetch, getCurrentTime, retryDelaysMs: [] });
  const headers = { Authorization: `Bearer ${token}`, 'User-Agent': 'Perron' };
  const loadSituations = createThrottledLoader(async () => {
    const body = await httpClient.getBytes(url, { headers });
    return parseSiriResponse(new TextDecoder().decode(body));
  }, getCurrentTime);

  return {
    async listDisruptions(language, signal) {
      const situations = await waitUnlessAborted(loadSituations(), signal);
      const now = getCurrentTime();
      return situations
        .filter((situation) => isValidAt(situation, now))
        .flatMap((situation) => createRailDisruption(situation, language) ?? []);
    },
  };
}
