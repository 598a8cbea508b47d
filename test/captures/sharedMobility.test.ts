import { readdirSync } from 'node:fs';
import { groupCarsByStation } from '../../src/domain/sharedMobility/carStations';
import { createSharedMobilityApi } from '../../src/services/sharedMobility/createSharedMobilityApi';
import { parseFeatures } from '../../src/services/sharedMobility/parseFeatures';
import { startLoopbackServer } from '../support/loopbackServer';
import { getCapturePath, readCapture } from '../support/readCapture';
import { BERN_STATION_POSITION, createSharedMobilityHandler } from '../support/sharedMobilityFixtures';

const FEATURE_FILE_NAMES = readdirSync(getCapturePath('shared-mobility')).filter((name) =>
  /^(identify|find)-.*\.json$/.test(name),
);

let server;

afterEach(() => server?.close());

function readRows(fileName: string) {
  return JSON.parse(readCapture(`shared-mobility/${fileName}`).toString());
}

/** Serves the features of `fileNames` with the provider list captured on `date`. */
async function createApi(date: string, fileNames: string[]) {
  const providers = readRows(`providers-${date}.json`);
  server = await startLoopbackServer(createSharedMobilityHandler({ features: fileNames.flatMap(readRows), providers }));
  return createSharedMobilityApi({ baseUrl: server.origin, fetch, getCurrentTime: () => new Date(`${date}T12:00Z`) });
}

test.each(FEATURE_FILE_NAMES)('accepts every feature of %s', (fileName) => {
  const rows = readRows(fileName);

  expect(parseFeatures(rows)).toHaveLength(rows.length);
});

test('lists the car stations of Bern without the closed provider', async () => {
  const api = await createApi('2026-10-04', [
    'identify-bern-car-2026-10-04.json',
    'identify-bern-e-car-2026-10-04.json',
  ]);

  expect(groupCarsByStation(await api.getNearbyCars(BERN_STATION_POSITION, 2000))).toMatchObject([
    { name: 'Bern Bahnhof', freeCarCount: 7 },
    { name: 'Bern, Erlachstrasse', freeCarCount: 2 },
    { name: 'Bern Marzili Talstation', freeCarCount: 2 },
  ]);
});

test('finds the Mobility station among the scooters at Zürich HB', async () => {
  const api = await createApi('2026-12-21', ['identify-zurich-hb-2026-12-27.json']);

  expect(await api.getNearbyCars({ lat: 47.378, lon: 8.54 }, 2000)).toMatchObject([
    { id: 'mobility:79445#0', updatedAt: '2026-12-21T08:19:39.000Z' },
    { id: 'mobility:79445#1' },
  ]);
});

test('lists the Velospot station and none of the docked bikes', async () => {
  const api = await createApi('2026-12-21', [
    'find-bern-bahnhof-2026-12-27.json',
    'identify-bern-bike-2026-10-04.json',
  ]);

  expect(await api.getNearbyBikeStations(BERN_STATION_POSITION, 20_000)).toMatchObject([{ providerName: 'Velospot' }]);
});

test('reports the plain-text 500 as a server error', async () => {
  const api = await createApi('2026-10-04', []);
  const body = readCapture('shared-mobility/identify-http-500-body-2026-10-04.txt');
  server.setHandler((_, response) => response.writeHead(500).end(body));

  await expect(api.getNearbyBikeStations(BERN_STATION_POSITION, 2000)).rejects.toMatchObject({ kind: 'server' });
});
