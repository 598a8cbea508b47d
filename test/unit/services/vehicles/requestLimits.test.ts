import { CITY_BOX, COUNTRY_BOX, setUpVehicleFeed } from '../../../support/vehicleFixtures';

const tripUpdatesToken = 'secret';

const shiftBox = (degrees: number) => ({ ...CITY_BOX, west: CITY_BOX.west + degrees, east: CITY_BOX.east + degrees });
const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('request limits', () => {
  test.each([
    ['GTFS-RT', COUNTRY_BOX, false, 8],
    ['GTFS-RT on cellular', COUNTRY_BOX, true, 2],
    ['live segments', CITY_BOX, false, 8],
    ['live segments on cellular', CITY_BOX, true, 2],
  ])('four minutes of polling %s', async (_, box, isCellular, expectedCount) => {
    const { feed, requests } = setUpVehicleFeed({ tripUpdatesToken, isCellular: () => isCellular });
    for (let second = 0; second < 240; second += 5) await feed.getPositions(box).then(() => advanceSeconds(5));
    expect(requests).toHaveLength(expectedCount);
  });

  test.each([
    ['inside the padded box', (step: number) => shiftBox(step / 5000), 1],
    ['between two boxes', (step: number) => shiftBox(step % 2), 2],
    ['to ever new boxes', (step: number) => shiftBox(step), 4],
  ])('20 s of fast panning %s', async (_, getBox, expectedCount) => {
    const { feed, requests } = setUpVehicleFeed();
    for (let step = 0; step < 80; step++) await feed.getPositions(getBox(step)).then(() => advanceSeconds(0.25));
    expect(requests).toHaveLength(expectedCount);
  });

  test('a listener is called when a deferred request becomes due', async () => {
    const { feed, getSettledReport } = setUpVehicleFeed();
    await getSettledReport(CITY_BOX);
    const listener = jest.fn();
    feed.subscribe(listener);
    await feed.getPositions(shiftBox(1));
    await advanceSeconds(5);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('only subscribed listeners are called when a request ends', async () => {
    const { feed, getSettledReport } = setUpVehicleFeed();
    const [listener, removedListener] = [jest.fn(), jest.fn()];
    feed.subscribe(listener);
    feed.subscribe(removedListener)();
    await getSettledReport(CITY_BOX);
    expect([listener.mock.calls.length, removedListener.mock.calls.length]).toEqual([1, 0]);
  });

  test('an aborted poll starts no request', async () => {
    const { feed, requests } = setUpVehicleFeed();
    await expect(feed.getPositions(CITY_BOX, AbortSignal.abort())).rejects.toThrow('aborted');
    expect(requests).toEqual([]);
  });
});

describe('a retry', () => {
  /** A feed whose first request for `box` has failed, and whose listener polls as the map does. */
  async function setUpFailedFeed(box, { status = 503, ...options } = {}) {
    const { feed, requests, responders, getSettledReport } = setUpVehicleFeed(options);
    responders['/gtfs-rt'] = responders['/v2/map/vehicles'] = () => new Response('', { status });
    await getSettledReport(box);
    feed.subscribe(() => void feed.getPositions(box));
    async function retry() {
      feed.allowRetry();
      await getSettledReport(box);
    }
    return { requests, retry };
  }

  test('repeats a failed request for live segments at once', async () => {
    const { requests, retry } = await setUpFailedFeed(CITY_BOX);
    await advanceSeconds(5);
    await retry();
    expect(requests).toHaveLength(2);
  });

  test.each([
    [4.9, 1],
    [5, 2],
    [29, 2],
  ])('right after the failure makes %d s of waiting give %d requests', async (seconds, expectedCount) => {
    const { requests, retry } = await setUpFailedFeed(CITY_BOX);
    await retry();
    await advanceSeconds(seconds);
    expect(requests).toHaveLength(expectedCount);
  });

  test('sends nothing early after status 429', async () => {
    const { requests, retry } = await setUpFailedFeed(CITY_BOX, { status: 429 });
    await advanceSeconds(5);
    await retry();
    expect(requests).toHaveLength(1);
  });

  test('does not repeat a successful request', async () => {
    const { feed, requests, getSettledReport } = setUpVehicleFeed();
    await getSettledReport(CITY_BOX);
    await advanceSeconds(5);
    feed.allowRetry();
    await getSettledReport(CITY_BOX);
    expect(requests).toHaveLength(1);
  });

  test.each([
    [29, 1],
    [30, 2],
  ])('%d s after a failure of GTFS-RT on cellular gives %d requests', async (seconds, expectedCount) => {
    const { requests, retry } = await setUpFailedFeed(COUNTRY_BOX, { tripUpdatesToken, isCellular: () => true });
    await advanceSeconds(seconds);
    await retry();
    expect(requests).toHaveLength(expectedCount);
  });
});
