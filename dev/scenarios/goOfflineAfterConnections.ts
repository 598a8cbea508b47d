import type { Fetch } from '../../src/services/http/Fetch';
import type { DevControls } from '../DevControls';

/** The age of the cached connections when the network is lost. */
export const OFFLINE_CACHE_AGE_MINUTES = 4;

/** Lets the other requests of the first screen finish. */
const DISCONNECT_DELAY_MS = 1000;

/** Wraps `fetch` so that the app fills its own cache, after which the clock advances and the device goes offline. */
export function goOfflineAfterConnections(fetch: Fetch, controls: DevControls): Fetch {
  let isScheduled = false;
  return async (url, init) => {
    const response = await fetch(url, init);
    if (!isScheduled && url.includes('/v1/connections')) {
      isScheduled = true;
      setTimeout(() => {
        controls.advanceClock(OFFLINE_CACHE_AGE_MINUTES);
        controls.setOnline(false);
      }, DISCONNECT_DELAY_MS);
    }
    return response;
  };
}
