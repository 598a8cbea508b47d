import { ADDRESS, BERN, buildProviderLocation } from '../../../support/timetableFixtures';
import { setUpTimetableServer } from '../../../support/timetableServer';

const server = setUpTimetableServer();

function searchStops(stations, query = 'Bern') {
  server.serveJson({ stations });
  return server.createApi().searchStops(query);
}

test('reads the latitude from x and the longitude from y', async () => {
  expect(await searchStops([buildProviderLocation({ icon: 'train' })])).toEqual([
    { id: '8507000', name: 'Bern', lat: 46.948832, lon: 7.439131, modes: ['train'] },
  ]);
});

test.each([
  ['ship', ['boat']],
  ['hovercraft', []],
  [null, []],
])('maps icon %s to modes %j', async (icon, expectedModes) => {
  const [stop] = await searchStops([buildProviderLocation({ icon })]);

  expect(stop.modes).toEqual(expectedModes);
});

test.each([
  ['no id', ADDRESS],
  ['no name', buildProviderLocation({ id: '1', name: null })],
  ['null coordinates', buildProviderLocation({ id: '1', coordinate: { x: null, y: null } })],
  ['coordinates 0,0', buildProviderLocation({ id: '1', coordinate: { x: 0, y: 0 } })],
])('drops an entry with %s', async (_description, entry) => {
  const stops = await searchStops([entry, BERN]);

  expect(stops.map(({ id }) => id)).toEqual(['8507000']);
});

test('finds no stops, without an error, when every entry is an address', async () => {
  expect(await searchStops([ADDRESS])).toEqual([]);
});

test('asks for stations only', async () => {
  await searchStops([]);

  expect(server.getQuery().get('type')).toBe('station');
});

test.each([
  ['URL syntax', 'Biel/Bienne & x=1#?+%20', 'Biel/Bienne & x=1#?+%20'],
  ['surrounding spaces', '  Bern ', 'Bern'],
  ['a decomposed umlaut', 'Zu\u0308rich', 'Z\u00fcrich'],
  ['a lone surrogate', 'Bern\ud83d', 'Bern\ufffd'],
])('sends a query with %s as text', async (_description, query, expectedQuery) => {
  await searchStops([], query);

  expect(server.getQuery().get('query')).toBe(expectedQuery);
});

test('sends no request for a blank query', async () => {
  expect(await searchStops([BERN], '   ')).toEqual([]);
  expect(server.getRequestUrls()).toEqual([]);
});

test('refuses an overlong query without a request', async () => {
  await expect(searchStops([], 'a'.repeat(1_000_000))).rejects.toMatchObject({ kind: 'rejected' });
  expect(server.getRequestUrls()).toEqual([]);
});

test('sends the latitude as x and the longitude as y, with 4 decimals', async () => {
  server.serveJson({ stations: [] });

  await server.createApi().getNearbyStops({ lat: 46.384, lon: 6.2361789 });

  expect(server.getRequestUrls()[0].search).toContain('?x=46.384&y=6.2362&');
});
