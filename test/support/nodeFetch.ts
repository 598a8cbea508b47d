import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';
import { act } from '@testing-library/react-native';
import type { Fetch } from '../../src/services/http/Fetch';
import { advanceTime } from './renderApp';

// The phone presets replace `fetch` in Jest's context before any setup file runs. Node's main context keeps the real one.
const nodeFetch: typeof fetch = runInThisContext('fetch');

let openRequestCount = 0;

/** Node's `fetch` for tests on the phone presets. A request counts as open until its body has ended or failed. */
export const fetchWithNode: Fetch = (url, init) => {
  const responsePromise = nodeFetch(url, init);
  const closeRequest = () => openRequestCount--;
  openRequestCount++;
  responsePromise.then(({ body }) => body && finished(body)).then(closeRequest, closeRequest);
  return responsePromise;
};

/**
 * Waits until the only open requests are those that the server leaves unanswered, and renders the results. The fake
 * clock stands still while a response is in transit, so a slow machine causes no timeout.
 */
export async function waitForRequests(getUnansweredCount = () => 0) {
  const isInTransit = () => openRequestCount > getUnansweredCount();
  do {
    await act(async () => {
      while (isInTransit()) await sleep(1);
    });
    await advanceTime();
  } while (isInTransit());
}
