import { connectionSchema } from '../../../../src/services/timetable/parse/connection';
import {
  ADDRESS,
  BERN,
  buildProviderBoardRow,
  buildProviderCheckpoint,
  buildProviderConnection,
  buildProviderRide,
  buildProviderWalk,
  OLTEN,
  WINTERTHUR,
  ZURICH,
} from '../../../support/timetableFixtures';
import { selectBoardRows } from '../../../support/timetableProvider';
import { setUpTimetableServer } from '../../../support/timetableServer';

const server = setUpTimetableServer();
const OLTEN_CALL = { station: OLTEN, arrival: '2027-01-11T07:26:00Z', departure: '2027-01-11T07:30:00Z' };
const OTHER_TRIP = { id: 'other', date: '2027-01-11' };

function createConnection(...sections) {
  return connectionSchema.parse(buildProviderConnection(sections));
}

function buildArrivalRow({ stop = {}, ...overrides } = {}) {
  return buildProviderBoardRow({ stop: { departure: '2027-01-11T08:00:00Z', ...stop }, ...overrides });
}

function buildOnwardRide(platform) {
  return buildProviderRide({
    from: { station: ZURICH, departure: '2027-01-11T08:10:00Z', platform },
    to: { station: WINTERTHUR, arrival: '2027-01-11T08:30:00Z' },
    journey: { trip: OTHER_TRIP },
  });
}

/** Serves the departures of Bern, the arrivals of Zürich HB, and the router's sections by origin id. */
function serveProvider({ departures = [buildProviderBoardRow()], arrivals = [buildArrivalRow()], routes = {} }) {
  const boards = { [`${BERN.id} departure`]: departures, [`${ZURICH.id} arrival`]: arrivals };
  server.serveJson(({ pathname, searchParams: query }) => {
    if (pathname === '/v1/stationboard') {
      return { stationboard: selectBoardRows(boards[`${query.get('id')} ${query.get('type')}`] ?? [], query) };
    }
    if (routes === null) return undefined;
    const sections = routes[query.get('from')];
    return { connections: sections ? [buildProviderConnection(sections)] : [] };
  });
}

function refreshConnection(connection, now = '2027-01-11T06:50:00Z') {
  return server.createApi(now).refreshConnection(connection);
}

async function refreshRide(rideOptions = {}) {
  const { legs } = await refreshConnection(createConnection(buildProviderRide(rideOptions)));
  return legs[0];
}

describe('cancellations', () => {
  test.each([
    ['boarding', { departures: [buildProviderBoardRow({ cancelled: true })] }],
    ['alighting', { arrivals: [buildArrivalRow({ cancelled: true })] }],
  ])('include a skipped %s stop', async (_end, boards) => {
    serveProvider(boards);

    expect(await refreshRide()).toMatchObject({ cancelled: true });
  });

  test('of another trip of the same line and minute do not apply', async () => {
    serveProvider({ departures: [buildProviderBoardRow({ cancelled: true, trip: OTHER_TRIP })] });

    expect(await refreshRide()).toMatchObject({ cancelled: false });
  });

  test('are matched by line and direction for a ride without a trip reference', async () => {
    serveProvider({ departures: [buildProviderBoardRow({ cancelled: true })] });

    expect(await refreshRide({ journey: { trip: null } })).toMatchObject({ cancelled: true });
  });

  test('are lifted when the boards show the trip running again', async () => {
    const connection = createConnection(buildProviderRide());
    serveProvider({});

    const { legs } = await refreshConnection({ ...connection, legs: [{ ...connection.legs[0], cancelled: true }] });

    expect(legs[0].cancelled).toBe(false);
  });

  test('are found while the router is down', async () => {
    serveProvider({ departures: [buildProviderBoardRow({ cancelled: true })], routes: null });

    expect(await refreshRide()).toMatchObject({ cancelled: true });
  });

  test('are found in the repeated hour of the DST change', async () => {
    const [earlier, departure] = ['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'];
    const departures = [
      buildProviderBoardRow({ stop: { departure: earlier }, trip: OTHER_TRIP }),
      buildProviderBoardRow({ stop: { departure }, cancelled: true }),
    ];
    serveProvider({ departures });

    const ride = await refreshRide({ from: { departure }, to: { arrival: '2027-10-31T02:30:00Z' } });

    expect(ride.cancelled).toBe(true);
  });
});

describe('delays', () => {
  test('come from the boards for a ride that the router no longer offers', async () => {
    const passList = [buildProviderCheckpoint({ ...OLTEN_CALL, delay: 6 })];
    serveProvider({
      departures: [buildProviderBoardRow({ stop: { delay: 7 }, passList })],
      arrivals: [buildArrivalRow({ stop: { delay: 5 } })],
    });

    expect(await refreshRide({ via: [OLTEN_CALL] })).toMatchObject({
      departRealtime: '2027-01-11T07:07:00.000Z',
      intermediateStops: [{ departRealtime: '2027-01-11T07:36:00.000Z' }],
      arriveRealtime: '2027-01-11T08:05:00.000Z',
    });
  });

  test('come from the router for an unscheduled trip, which is on no board', async () => {
    serveProvider({ departures: [], arrivals: [], routes: { [BERN.id]: [buildProviderRide({ from: { delay: 4 } })] } });

    expect(await refreshRide()).toMatchObject({ departRealtime: '2027-01-11T07:04:00.000Z', cancelled: false });
  });

  test('move the final walk and the arrival of the connection', async () => {
    const walk = buildProviderWalk({
      from: { station: ZURICH, departure: '2027-01-11T08:00:00Z' },
      to: { station: ADDRESS, arrival: '2027-01-11T08:06:00Z' },
    });
    serveProvider({ arrivals: [buildArrivalRow({ stop: { delay: 5 } })] });

    const connection = await refreshConnection(createConnection(buildProviderRide(), walk));

    expect(connection.legs[1].departRealtime).toBe('2027-01-11T08:05:00.000Z');
    expect(connection.arriveRealtime).toBe('2027-01-11T08:11:00.000Z');
  });
});

describe('platforms', () => {
  test('come from the router, and leave previousPlatform alone', async () => {
    serveProvider({ routes: { [BERN.id]: [buildProviderRide({ from: { platform: '9' }, to: { platform: '31' } })] } });

    const ride = await refreshRide({ from: { platform: '7' }, to: { platform: '33' } });

    expect(ride).toMatchObject({ platform: '9', arrivalPlatform: '31', previousPlatform: null });
  });

  test('never revert to the planned platform of a board', async () => {
    serveProvider({ departures: [buildProviderBoardRow({ stop: { platform: '7' } })] });

    expect(await refreshRide({ from: { platform: '9' } })).toMatchObject({ platform: '9' });
  });

  test('are requested separately for a ride that the route no longer includes', async () => {
    serveProvider({ routes: { [BERN.id]: [buildProviderRide()], [ZURICH.id]: [buildOnwardRide('12')] } });

    const { legs } = await refreshConnection(createConnection(buildProviderRide(), buildOnwardRide('10')));

    expect(legs[1].platform).toBe('12');
  });
});

describe('requests', () => {
  const sections = [buildProviderRide(), buildOnwardRide('10')];

  test.each([
    ['before the first ride', '2027-01-11T06:50:00Z', 5],
    ['after the first ride', '2027-01-11T08:05:00Z', 3],
    ['after the last ride', '2027-01-11T08:31:00Z', 0],
  ])('%s, at %s, number %i', async (_description, now, expectedRequestCount) => {
    serveProvider({ routes: { [BERN.id]: sections } });

    await refreshConnection(createConnection(...sections), now);

    expect(server.getRequestUrls()).toHaveLength(expectedRequestCount);
  });

  test('that fail on a board fail the refresh', async () => {
    server.serveRaw('', 404);

    await expect(refreshRide()).rejects.toMatchObject({ kind: 'rejected' });
  });
});

test('keeps the id', async () => {
  serveProvider({});

  expect(await refreshConnection({ ...createConnection(buildProviderRide()), id: 'a' })).toMatchObject({ id: 'a' });
});
