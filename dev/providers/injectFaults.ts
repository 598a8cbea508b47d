import type { Fetch } from '../../src/services/http/Fetch';
import { createErrorResponse, toFetchResponse } from './responses';

export type FaultMode = 'none' | 'delay' | 'fail' | 'server-error';

/** Long enough for a loading state to render. */
const NORMAL_LATENCY_MS = 100;
/** Below the request timeout of 10 s. */
const HIGH_LATENCY_MS = 6000;

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    const abortWait = (): void => {
      clearTimeout(timer);
      reject(new Error('Request aborted by signal'));
    };
    if (signal.aborted) abortWait();
    signal.addEventListener('abort', abortWait);
  });
}

/** Wraps `fetch` so that each request follows the fault mode at its start. */
export function injectFaults(fetch: Fetch, getFaultMode: () => FaultMode): Fetch {
  return async (url, init) => {
    const faultMode = getFaultMode();
    await waitUnlessAborted(faultMode === 'delay' ? HIGH_LATENCY_MS : NORMAL_LATENCY_MS, init.signal);
    if (faultMode === 'fail') throw new TypeError('Network request failed');
    if (faultMode === 'server-error') return toFetchResponse(createErrorResponse(503, 'Service unavailable'));
    return fetch(url, init);
  };
}
