import type { Disruption } from '../../domain/disruptions/types';
import { isValidAt } from '../../domain/disruptions/validity';
import type { Language } from '../../domain/language';
import { createHttpClient } from '../http/createHttpClient';
import type { ServiceEnvironment } from '../http/Fetch';
import { mapInSlices } from '../timeSlicing';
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

  async function loadDisruptions(language: Language): Promise<Disruption[]> {
    const situations = (await loadSituations()).filter((situation) => isValidAt(situation, getCurrentTime()));
    const disruptions = await mapInSlices(situations, (situation) => createRailDisruption(situation, language));
    return disruptions.filter((disruption) => disruption !== null);
  }

  return { listDisruptions: (language, signal) => waitUnlessAborted(loadDisruptions(language), signal) };
}
