import { readdirSync } from 'node:fs';
import { getCapturePath, readCapture } from '../support/readCapture';
import { setUpTimetableServer } from '../support/timetableServer';

const server = setUpTimetableServer();
const BEFORE_EVERY_CAPTURE = '2020-01-01T00:00:00Z';
const NON_V1_FILE_PATTERN = /SOURCES\.md$|index\.json$|map-/;
/** Captures that their authors reduced to other fields than the app requests. */
const REDUCED_FILE_PATTERN = /-fields-|-libingen-/;

const STOP_CAPTURES = [
  ['locations-coordinate-address-libingen.json', 9, 'Libingen, Dorf'],
  ['locations-coordinate-baden.json', 9, 'Baden'],
  ['locations-coordinate-biel.json', 9, 'Biel/Bienne'],
  ['locations-fields-query-liestal.json', 10, 'Liestal'],
  ['locations-query-addresses-sihlpost.json', 1, 'Zürich, Sihlpost/HB'],
  ['locations-query-chiasso.json', 10, 'Chiasso'],
  ['locations-query-null-name-olten.json', 1, 'Olten, Schützenmatt'],
  ['locations-query-winterthur.json', 10, 'Winterthur'],
  ['locations-query-zurich-hb.json', 10, 'Zürich HB'],
  ['generated/locations-coordinate-address-first.json', 9, 'Luzern, Bahnhof'],
  ['generated/locations-coordinate-stations-only.json', 9, 'Luzern, Bahnhof'],
  ['generated/locations-query-weggis.json', 3, 'Weggis'],
];

const CONNECTION_CAPTURES = [
  ['connections-bus-train-libingen-renens.json', 1, 'bus 765, walk, train S9, train IR 13, train IC 5'],
  ['connections-bus-train-locarno-zurich.json', 4, 'bus 4, walk, train S20, train EC'],
  ['connections-bus-train-luzern-zurich.json', 4, 'bus 14, walk, train IR 70'],
  ['connections-delay-trip-id-pfaeffikon-zurich.json', 4, 'train S2'],
  ['connections-fields-train-walk-tram-liestal-basel.json', 6, 'train IR 37, walk, tram 2'],
  ['connections-fields-tram-walk-train-basel-liestal.json', 6, 'tram 2, walk, train S3'],
  ['connections-international-zurich-milano.json', 4, 'train IC 2, train RE 80'],
  ['connections-midnight-train-bus-zurich-flims.json', 6, 'train IR 35, walk, bus 81'],
  [
    'connections-replacement-bus-next-morning-libingen-renens.json',
    1,
    'bus 765, bus EV1, walk, train IR 13, train IC 5',
  ],
  ['connections-train-pfaeffikon-zurich.json', 4, 'train IR 35'],
  ['connections-tram-walk-train-basel-zurich.json', 4, 'bus 36, walk, train S6, train IC 3'],
  ['connections-tram-walk-train-bellevue-hardbruecke.json', 3, 'walk, train S12'],
  ['connections-walk-first-chur-arosa.json', 3, 'walk, train R 16'],
  ['connections-walk-from-pier-rapperswil-bern.json', 4, 'walk, train S15, train IC 81'],
  ['generated/connections-boat-luzern-weggis.json', 1, 'boat 3600'],
  ['generated/connections-coordinate-bus-boat-cableway-rigi.json', 2, 'walk, bus 502, walk, cableway 2562'],
  ['generated/connections-delay-platform-change-luzern-zurich.json', 1, 'train IR 70'],
  ['generated/connections-no-result.json', 0, undefined],
  ['generated/connections-unknown-id.json', 0, undefined],
  ['generated/connections-walk-only.json', 1, 'walk'],
];

const BOARD_CAPTURES = [
  ['stationboard-arrivals-lugano.json', 3, 'train S90'],
  ['stationboard-bus-delay-fribourg.json', 20, 'bus 127'],
  ['stationboard-empty-funicular-fribourg.json', 0, undefined],
  ['stationboard-international-delay-lugano.json', 3, 'train S10'],
  ['stationboard-train-winterthur.json', 20, 'train IR 75'],
  ['stationboard-train-zurich-flughafen.json', 10, 'train S16'],
  ['generated/stationboard-boat-luzern-bahnhofquai.json', 1, 'boat 3600'],
  ['generated/stationboard-cableway-weggis.json', 1, 'cableway 2562'],
  ['generated/stationboard-cancelled-delay-luzern.json', 6, 'train IR 70'],
  ['generated/stationboard-cancelled-omitted-luzern.json', 4, 'train IR 70'],
  ['generated/stationboard-lookback-luzern.json', 7, 'train IR 70'],
  ['generated/stationboard-unknown-id.json', 0, undefined],
];

const TRIP_CAPTURES = [
  ['generated/trip-cancelled.json', 2, true],
  ['generated/trip-delay.json', 3, false],
];

const FAILURE_CAPTURES = [
  ['error-400-date-outside-timetable.json', 400, 'dateOutsideTimetable'],
  ['error-503-router-unreachable.json', 503, 'server'],
  ['error-legacy-upstream-message.json', 200, 'invalidResponse'],
  ['generated/error-400-connections-limit.json', 400, 'rejected'],
  ['generated/error-400-stationboard-limit.txt', 400, 'rejected'],
  ['generated/error-404-trailing-slash.json', 404, 'rejected'],
  ['generated/error-429-router-busy.json', 429, 'rateLimited'],
  ['generated/error-500-fields-without-brackets.txt', 500, 'server'],
  ['generated/error-500-stationboard-datetime.json', 500, 'server'],
  ['generated/error-503-router-unavailable.json', 503, 'server'],
  ['generated/locations-fields-unmatched.json', 200, 'invalidResponse'],
];

function createApi(file, { now = BEFORE_EVERY_CAPTURE, status = 200 } = {}) {
  server.serveRaw(readCapture(`timetable/${file}`), status);
  return server.createApi(now);
}

function getConnections(api) {
  return api.getConnections({ from: '8505000', to: '8503000', dateTime: new Date(), isArrivalTime: false });
}

function describeVehicles(vehicles) {
  return vehicles?.map(({ mode, line }) => `${mode} ${line}`.trim()).join(', ');
}

test('every /v1 file is covered', () => {
  const files = readdirSync(getCapturePath('timetable'), { recursive: true, encoding: 'utf8' });
  const tables = [STOP_CAPTURES, CONNECTION_CAPTURES, BOARD_CAPTURES, TRIP_CAPTURES, FAILURE_CAPTURES];
  const coveredFiles = tables.flat().map(([file]) => file);

  const v1Files = files.filter((file) => file.includes('.') && !NON_V1_FILE_PATTERN.test(file));
  expect(coveredFiles.sort()).toEqual(v1Files.sort());
});

test.each(STOP_CAPTURES)('%s has %i stops, the first named %s', async (file, stopCount, firstName) => {
  const stops = await createApi(file).searchStops('query');

  expect(stops).toHaveLength(stopCount);
  expect(stops[0].name).toBe(firstName);
});

test.each(CONNECTION_CAPTURES)('%s has %i connections, the first by %s', async (file, connectionCount, firstLegs) => {
  const connections = await getConnections(createApi(file));

  expect(connections).toHaveLength(connectionCount);
  expect(describeVehicles(connections[0]?.legs)).toBe(firstLegs);
});

test.each(BOARD_CAPTURES)('%s has %i departures, the first by %s', async (file, departureCount, firstVehicle) => {
  const departures = await createApi(file).getDepartures('8505000', 20);

  expect(departures).toHaveLength(departureCount);
  expect(departures[0] && describeVehicles([departures[0]])).toBe(firstVehicle);
});

test.each(TRIP_CAPTURES)('%s has %i stops and cancelled %s', async (file, stopCount, isCancelled) => {
  const trip = await createApi(file).getTrip({ id: 'trip', date: '2027-01-11' });

  expect(trip.stops).toHaveLength(stopCount);
  expect(trip.cancelled).toBe(isCancelled);
});

test.each(FAILURE_CAPTURES)('%s with status %i fails as %s', async (file, status, kind) => {
  await expect(getConnections(createApi(file, { status }))).rejects.toMatchObject({ kind });
});

test.each([
  ...STOP_CAPTURES.map(([file]) => [file, (api) => api.searchStops('query')]),
  ...CONNECTION_CAPTURES.filter(([file]) => !REDUCED_FILE_PATTERN.test(file)).map(([file]) => [file, getConnections]),
  ...BOARD_CAPTURES.map(([file]) => [file, (api) => api.getDepartures('8505000', 20)]),
  ...TRIP_CAPTURES.map(([file]) => [file, (api) => api.getTrip({ id: 'trip', date: '2027-01-11' })]),
])('%s gives the same result when reduced to the requested fields', async (file, sendRequest) => {
  const api = createApi(file);
  const expectedResult = await sendRequest(api);

  server.serveJson(JSON.parse(readCapture(`timetable/${file}`).toString()));

  expect(await sendRequest(api)).toEqual(expectedResult);
});

test('a cancelled trip and a skipped stop are both cancelled departures', async () => {
  const departures = await createApi('generated/stationboard-cancelled-delay-luzern.json').getDepartures('8505000', 20);

  const cancelledTimes = departures.filter(({ cancelled }) => cancelled).map(({ planned }) => planned);
  expect(cancelledTimes).toEqual(['2027-01-11T07:21:00.000Z', '2027-01-11T07:30:00.000Z']);
});

test('the late 07:58 leads the board at 08:00', async () => {
  const api = createApi('generated/stationboard-lookback-luzern.json', { now: '2027-01-11T07:00:00Z' });

  const [departure] = await api.getDepartures('8505000', 20);

  expect(departure).toMatchObject({ planned: '2027-01-11T06:58:00.000Z', realtime: '2027-01-11T07:08:00.000Z' });
});

test('a first walk and the bus after it keep their own times', async () => {
  const [{ legs }] = await getConnections(createApi('generated/connections-coordinate-bus-boat-cableway-rigi.json'));

  expect(legs.slice(0, 2)).toMatchObject([
    { mode: 'walk', departPlanned: '2027-01-11T08:01:00.000Z', departRealtime: null },
    { mode: 'bus', departPlanned: '2027-01-11T08:05:00.000Z', departRealtime: '2027-01-11T08:07:00.000Z' },
  ]);
});

test('a departure at 00:23 has the service day before it', async () => {
  const [{ legs }] = await getConnections(createApi('connections-midnight-train-bus-zurich-flims.json'));

  expect(legs[0]).toMatchObject({ departPlanned: '2026-11-27T23:23:00.000Z', tripReference: { date: '2026-11-27' } });
});
