import {
  buildLiveSegment,
  buildSnapshot,
  buildStopUpdate,
  buildTripUpdate,
  CITY_BOX,
  COUNTRY_BOX,
  encodeFeedMessage,
  setUpVehicleFeed,
} from '../../../support/vehicleFixtures';

const tripUpdatesToken = 'secret';
const REGION_BOX = { south: 46.5, west: 6.5, north: 47.5, east: 7.5 };

const respondWithOutage = () => new Response('', { status: 503 });
const respondWithDelay = () =>
  new Response(encodeFeedMessage([buildTripUpdate([buildStopUpdate(1, 120)])], new Date()));
const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('a wide map', () => {
  test('shows planned vehicles without a token or a request', async () => {
    const { getSettledReport, requests } = setUpVehicleFeed();
    expect(await getSettledReport()).toMatchObject({
      source: 'snapshot',
      snapshotDate: '2027-01-07',
      realtimeUpdatedAt: null,
      vehicles: [{ delayMin: null }],
    });
    expect(requests).toEqual([]);
  });

  test('sends the token and a User-Agent', async () => {
    const { getSettledReport, requests } = setUpVehicleFeed({ tripUpdatesToken });
    await getSettledReport();
    expect(requests).toMatchObject([{ headers: { Authorization: 'Bearer secret', 'User-Agent': 'Perron' } }]);
  });

  test('keeps the delays and reports the error when a request fails', async () => {
    const { getSettledReport, responders } = setUpVehicleFeed({ tripUpdatesToken });
    responders['/gtfs-rt'] = respondWithDelay;
    await getSettledReport();
    responders['/gtfs-rt'] = respondWithOutage;
    await advanceSeconds(300);
    expect(await getSettledReport()).toMatchObject({ vehicles: [{ delayMin: 2 }], error: { kind: 'server' } });
  });

  test('drops delays that are older than 5 minutes', async () => {
    const { getSettledReport, responders } = setUpVehicleFeed({ tripUpdatesToken });
    const frozenResponse = respondWithDelay();
    responders['/gtfs-rt'] = () => frozenResponse;
    await advanceSeconds(301);
    expect(await getSettledReport()).toMatchObject({ vehicles: [{ delayMin: null }], realtimeUpdatedAt: null });
  });

  test('reports a malformed feed as an invalid response', async () => {
    const { getSettledReport, responders } = setUpVehicleFeed({ tripUpdatesToken });
    responders['/gtfs-rt'] = () => new Response('<html>');
    expect((await getSettledReport()).error.kind).toBe('invalidResponse');
  });
});

describe('a narrow map', () => {
  test('shows snapshot vehicles at once', async () => {
    expect(await setUpVehicleFeed().feed.getPositions(CITY_BOX)).toMatchObject({
      source: 'snapshot',
      vehicles: [{ line: 'IC 1' }],
    });
  });

  test('requests only the live segments of a padded box, and shows them', async () => {
    const { getSettledReport, requests } = setUpVehicleFeed({ tripUpdatesToken });
    expect(await getSettledReport(CITY_BOX)).toMatchObject({ source: 'live', vehicles: [{ line: '9' }] });
    expect(requests.map(({ url }) => url.search)).toEqual(['?min=46.9000,6.9000&max=47.2000,7.2000&zoom=11']);
  });

  test.each([
    [179, 'live'],
    [180, 'snapshot'],
  ])('%d s after the last success, a failure leaves the source %s', async (seconds, source) => {
    const { getSettledReport, responders } = setUpVehicleFeed();
    await getSettledReport(CITY_BOX);
    responders['/v2/map/vehicles'] = respondWithOutage;
    await advanceSeconds(seconds);
    expect(await getSettledReport(CITY_BOX)).toMatchObject({ source, error: { kind: 'server' } });
  });

  test('clears the error after a success', async () => {
    const { getSettledReport, responders } = setUpVehicleFeed();
    responders['/v2/map/vehicles'] = respondWithOutage;
    await getSettledReport(CITY_BOX);
    responders['/v2/map/vehicles'] = () => Response.json({ segments: [buildLiveSegment()] });
    await advanceSeconds(30);
    expect((await getSettledReport(CITY_BOX)).error).toBeNull();
  });
});

describe('without a valid snapshot', () => {
  test.each([
    ['missing', { snapshot: null }],
    ['damaged', { snapshot: buildSnapshot().slice(0, 999) }],
    ['unreadable', { loadSnapshot: () => Promise.reject(new Error('No such file')) }],
    ['expired', { snapshot: buildSnapshot(undefined, { dayCount: 1 }) }],
  ])('the country is too wide when the snapshot is %s', async (_, options) => {
    expect(await setUpVehicleFeed(options).getSettledReport()).toMatchObject({
      source: 'boxTooWide',
      vehicles: [],
      snapshotDate: null,
    });
  });

  test('the report is pending until the first response', async () => {
    expect((await setUpVehicleFeed({ snapshot: null }).feed.getPositions(CITY_BOX)).source).toBe('pending');
  });

  test("live segments serve 1° within the provider's limit", async () => {
    const { getSettledReport, requests } = setUpVehicleFeed({ snapshot: null });
    expect((await getSettledReport(REGION_BOX)).source).toBe('live');
    expect(requests.map(({ url }) => url.search)).toEqual(['?min=46.5005,6.5005&max=47.4995,7.4995&zoom=11']);
  });

  test('the last positions stay after a long failure', async () => {
    const { getSettledReport, responders } = setUpVehicleFeed({ snapshot: null });
    await getSettledReport(CITY_BOX);
    responders['/v2/map/vehicles'] = respondWithOutage;
    await advanceSeconds(900);
    expect(await getSettledReport(CITY_BOX)).toMatchObject({
      vehicles: [{ line: '9' }],
      realtimeUpdatedAt: '2027-01-11T07:05:00.000Z',
    });
  });

  test('there are no stops', async () => {
    expect(await setUpVehicleFeed({ snapshot: null }).feed.getStops(COUNTRY_BOX, 5)).toBeNull();
  });
});

test('loads the snapshot once', async () => {
  const loadSnapshot = jest.fn(async () => buildSnapshot());
  const { feed } = setUpVehicleFeed({ loadSnapshot });
  await Promise.all([feed.getPositions(COUNTRY_BOX), feed.getStops(COUNTRY_BOX, 5)]);
  expect(loadSnapshot).toHaveBeenCalledTimes(1);
});

test('the route of a snapshot vehicle has all its stops', async () => {
  const { feed, getSettledReport } = setUpVehicleFeed();
  const route = await feed.getRoute((await getSettledReport()).vehicles[0].tripId);
  expect(route.stops.map(({ name }) => name)).toEqual(['Aarberg', 'Biel', 'Cham', 'Davos']);
});

test('the route of a live trip that the provider does not know is null', async () => {
  const { feed, requests } = setUpVehicleFeed();
  expect(await feed.getRoute('20270111_07:50_ch_TA+1')).toBeNull();
  expect(requests[0].url.searchParams.get('id')).toBe('20270111_07:50_ch_TA+1');
});
