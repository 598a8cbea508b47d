import { createSharedMobilityApi } from '../../../../src/services/sharedMobility/createSharedMobilityApi';
import { startLoopbackServer } from '../../../support/loopbackServer';
import {
  BERN_STATION_POSITION,
  buildBikeStationFeature,
  buildFreeFloatingFeature,
  buildProviderRow,
  buildStationFeature,
  createSharedMobilityHandler,
} from '../../../support/sharedMobilityFixtures';

let server;

beforeEach(async () => {
  server = await startLoopbackServer(createSharedMobilityHandler({}));
});

afterEach(() => server.close());

function createApi(options = {}) {
  const getCurrentTime = () => new Date('2027-01-11T07:00:00Z');
  return createSharedMobilityApi({ baseUrl: server.origin, fetch, getCurrentTime, ...options });
}

function getCars(data, options = {}) {
  server.setHandler(createSharedMobilityHandler(data));
  return createApi(options).getNearbyCars(BERN_STATION_POSITION, 2000);
}

function getBikeStations(data) {
  server.setHandler(createSharedMobilityHandler(data));
  return createApi().getNearbyBikeStations(BERN_STATION_POSITION, 2000);
}

function getIdentifyParameters(name: string) {
  return server.requests
    .filter(({ url }) => url.pathname.endsWith('/identify'))
    .flatMap(({ url }) => url.searchParams.getAll(name));
}

function buildBikeStationFeatures(count: number) {
  return Array.from({ length: count }, (_, index) => buildBikeStationFeature({ id: `velospot:${index}` }));
}

describe('requests', () => {
  test('accepts a baseUrl with a trailing slash', async () => {
    await getCars({}, { baseUrl: `${server.origin}/` });

    expect(server.requests.map(({ url }) => url.pathname)).toContain('/v1/sharedmobility/providers');
  });

  test('sends the longitude first, with 4 decimals', async () => {
    await createApi().getNearbyBikeStations({ lat: 46.948825, lon: 7.439122 }, 2000);

    expect(getIdentifyParameters('Geometry')).toEqual(['7.4391,46.9488']);
  });

  test('asks only for stations with bikes', async () => {
    await getBikeStations({});

    expect(getIdentifyParameters('filters')).toEqual([
      'ch.bfe.sharedmobility.pickup_type=station_based',
      'ch.bfe.sharedmobility.vehicle_type=Bike',
    ]);
  });

  test('reads pages until one is short', async () => {
    const stations = await getBikeStations({ features: buildBikeStationFeatures(140) });

    expect(stations).toHaveLength(140);
    expect(getIdentifyParameters('offset')).toEqual(['0', '50', '100']);
  });

  test('stops after 10 pages', async () => {
    expect(await getBikeStations({ features: buildBikeStationFeatures(600) })).toHaveLength(500);
  });
});

describe('cars', () => {
  test('creates one free record for each car of a station', async () => {
    const cars = await getCars({ features: [buildStationFeature({ station_status_num_vehicle_available: 2 })] });

    expect(cars).toMatchObject([
      { id: 'mobility:1#0', stationName: 'Bern Bahnhof', lat: 46.9495, lon: 7.4377, available: true },
      { id: 'mobility:1#1', providerName: 'Mobility', available: true },
    ]);
  });

  test.each([
    ['a count of 0', { station_status_num_vehicle_available: 0 }],
    ['a count of 0 and no vehicle_type', { station_status_num_vehicle_available: 0, vehicle_type: undefined }],
    ['station_status_installed false', { station_status_installed: false }],
    ['station_status_renting false', { station_status_renting: false }],
  ])('creates one booked record for a station with %s', async (_, attributes) => {
    expect(await getCars({ features: [buildStationFeature(attributes)] })).toMatchObject([{ available: false }]);
  });

  test.each([
    [{}, true],
    [{ vehicle_status_reserved: true }, false],
    [{ vehicle_status_disabled: true }, false],
  ])('reads a free-floating car with %j as available: %s', async (attributes, available) => {
    const cars = await getCars({ features: [buildFreeFloatingFeature(attributes)] });

    expect(cars).toMatchObject([{ id: 'mobility:car-1', stationName: '', available }]);
  });

  test('counts a station once that several queries return', async () => {
    expect(await getCars({ features: [buildStationFeature({ vehicle_type: ['Car', 'E-Car'] })] })).toHaveLength(1);
  });

  test('cuts the result to the radius and sorts it by distance', async () => {
    const features = [
      buildStationFeature({ id: 'outside', lat: 46.968 }),
      buildStationFeature({ id: 'far', lat: 46.96 }),
      buildStationFeature({ id: 'near', lat: 46.95 }),
    ];

    expect(await getCars({ features })).toMatchObject([{ id: 'near#0' }, { id: 'far#0' }]);
  });

  test('omits the on-demand bus', async () => {
    const features = [buildFreeFloatingFeature({ provider_id: 'mybuxi_ch', vehicle_type: ['E-Car'] })];

    expect(await getCars({ features, providers: [buildProviderRow({ id: 'mybuxi_ch' })] })).toEqual([]);
  });

  test('limits an implausible count to 200 records', async () => {
    const features = [buildStationFeature({ station_status_num_vehicle_available: 1e9 })];

    expect(await getCars({ features })).toHaveLength(200);
  });

  test('skips an invalid feature', async () => {
    const features = [buildStationFeature({ id: 'invalid', lat: null }), buildStationFeature()];

    expect(await getCars({ features })).toMatchObject([{ id: 'mobility:1#0' }]);
  });
});

describe('app links', () => {
  const androidUrl = 'https://play.example/app';

  test.each([
    ['ios', 'https://apps.example/app', 'https://apps.example/app'],
    ['android', 'https://apps.example/app', androidUrl],
    ['ios', 'itms-apps://apps.example/app', null],
    [undefined, 'itms-apps://apps.example/app', androidUrl],
  ])('for appStore %s and the iOS link %s, appUrl is %s', async (appStore, iosUrl, appUrl) => {
    const features = [
      buildStationFeature({ provider_apps_ios_store_uri: iosUrl, provider_apps_android_store_uri: androidUrl }),
    ];

    expect(await getCars({ features }, { appStore })).toMatchObject([{ appUrl }]);
  });
});

test('reads the count of a bike station', async () => {
  const features = [buildBikeStationFeature({ station_status_num_vehicle_available: 8 })];

  expect(await getBikeStations({ features })).toMatchObject([{ name: 'Bern Bahnhof', bikesAvailable: 8 }]);
});

describe('known provider faults', () => {
  test('reports the cars of the other queries when one returns a plain-text 500', async () => {
    const result = getCars({ features: [buildStationFeature()], failingFilter: 'vehicle_type=E-Car' });

    await expect(result).rejects.toMatchObject({
      name: 'PartialResultError',
      cars: [{ id: 'mobility:1#0' }],
      cause: { kind: 'server' },
    });
  });

  test('returns cars while the bike query fails', async () => {
    expect(await getCars({ features: [buildStationFeature()], failingFilter: 'vehicle_type=Bike' })).toHaveLength(1);
  });

  test("uses the provider's timestamp, not the fetch time", async () => {
    const providers = [buildProviderRow({ updatedAt: '2027-01-11T06:40:00Z' })];

    const cars = await getCars({ features: [buildStationFeature()], providers });

    expect(cars).toMatchObject([{ updatedAt: '2027-01-11T06:40:00.000Z' }]);
  });

  test('omits a provider whose status is 30 days old', async () => {
    const providers = [buildProviderRow({ updatedAt: '2026-12-12T07:00:00Z' })];

    expect(await getCars({ features: [buildStationFeature()], providers })).toEqual([]);
  });

  test('fails when the provider list is empty', async () => {
    await expect(getCars({ providers: [] })).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('fails when the JSON of every car query is truncated', async () => {
    server.setHandler((request, response) => {
      const isProviderList = request.url.endsWith('/providers');
      response.end(isProviderList ? JSON.stringify([buildProviderRow()]) : '[{"id":"mobility:1","geom');
    });

    const result = createApi().getNearbyCars(BERN_STATION_POSITION, 2000);

    await expect(result).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('follows a redirect to another host', async () => {
    const newHost = await startLoopbackServer(createSharedMobilityHandler({ features: [buildStationFeature()] }));
    server.setHandler((request, response) => response.writeHead(302, { Location: newHost.origin + request.url }).end());

    const cars = await createApi().getNearbyCars(BERN_STATION_POSITION, 2000).finally(newHost.close);

    expect(cars).toHaveLength(1);
  });
});
