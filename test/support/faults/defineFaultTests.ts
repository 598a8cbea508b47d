import { screen } from '@testing-library/react-native';
import type { ServiceEnvironment } from '../../../src/services/http/Fetch';
import { fetchWithNode, waitForRequests } from '../nodeFetch';
import { advanceTime, pressControl } from '../renderApp';
import { returnToApp, skipTime } from '../skipTime';
import { FAULTS } from './faults';
import { startProvider } from './startProvider';

interface FaultSubject<Data> {
  /** Renders the app with the real service on the provider at `origin`, and opens the screen that shows its data. */
  openScreen(origin: string, environment: ServiceEnvironment): Promise<unknown>;
  /** The provider's response to `url` while its data is `data`. */
  getBody(url: URL, data: Data): string | Uint8Array;
  /** The element that shows `data`, or null. */
  queryData(data: Data): unknown;
  firstData: Data;
  updatedData: Data;
  /** How long the app reuses a result. */
  refreshIntervalMs: number;
  /** How long the service waits after a failed request before it sends another. */
  retryIntervalMs?: number;
}

const STEP_MS = 2000;
/** Above the longest timeout of a service. */
const MAX_WAIT_MS = 40_000;

function queryRetryButtons() {
  return screen.queryAllByRole('button', { name: 'Retry' });
}

/** Defines one test for each of `FAULTS` and one for a redirect. Each starts with `firstData` on the screen. */
export function defineFaultTests<Data>(subject: FaultSubject<Data>) {
  const { openScreen, getBody, queryData, firstData, updatedData, refreshIntervalMs, retryIntervalMs = 0 } = subject;
  let provider: Awaited<ReturnType<typeof startProvider>>;
  let redirectTarget: typeof provider;

  async function waitForToast() {
    await waitForRequests(provider.getUnansweredCount);
    for (let waitedMs = 0; queryRetryButtons().length === 0 && waitedMs < MAX_WAIT_MS; waitedMs += STEP_MS) {
      await advanceTime(STEP_MS);
      await waitForRequests(provider.getUnansweredCount);
    }
  }

  beforeEach(async () => {
    let data = firstData;
    provider = await startProvider((url) => getBody(url, data));
    redirectTarget = await startProvider((url) => getBody(url, data));
    await openScreen(provider.origin, { fetch: fetchWithNode, getCurrentTime: () => new Date() });
    await waitForRequests();
    data = updatedData;
  });

  afterEach(() => Promise.all([provider.close(), redirectTarget.close()]));

  test.each(FAULTS)('after $name, keeps the last data and shows one toast until a retry succeeds', async (fault) => {
    provider.setBehavior(fault.sendResponse);
    await returnToApp(refreshIntervalMs);
    await waitForToast();

    expect(queryData(firstData)).toBeOnTheScreen();
    expect(screen.getByText(fault.expectedMessage)).toBeOnTheScreen();
    expect(queryRetryButtons()).toHaveLength(1);

    provider.restoreService();
    skipTime(Math.max(retryIntervalMs, fault.retryAfterMs ?? 0));
    await pressControl('Retry');
    await waitForRequests();

    expect(queryData(updatedData)).toBeOnTheScreen();
    expect(queryRetryButtons()).toHaveLength(0);
  });

  test('follows a redirect to another server', async () => {
    provider.setBehavior((response) =>
      response.writeHead(302, { Location: redirectTarget.origin + response.req.url }).end(),
    );

    await returnToApp(refreshIntervalMs);
    await waitForRequests();

    expect(queryData(updatedData)).toBeOnTheScreen();
    expect(queryRetryButtons()).toHaveLength(0);
  });
}
