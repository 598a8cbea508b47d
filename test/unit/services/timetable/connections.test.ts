import {
  ADDRESS,
  buildProviderConnection,
  buildProviderRide,
  buildProviderWalk,
  OLTEN,
  WINTERTHUR,
  ZURICH,
} from '../../../support/timetableFixtures';
import { setUpTimetableServer } from '../../../support/timetableServer';

const server = setUpTimetableServer();
const REQUEST = { from: '8507000', to: '8503000', dateTime: new Date('2027-01-11T07:00:00Z'), isArrivalTime: false };

/** Serves one connection per list of sections. */
function getConnections(sectionLists, request = {}) {
  server.serveJson({ connections: sectionLists.map((sections) => buildProviderConnection(sections)) });
  return server.createApi().getConnections({ ...REQUEST, ...request });
}

async function getConnection(...sections) {
  const [connection] = await getConnections([sections]);
  return connection;
}

function buildFinalWalk(departure = '2027-01-11T08:00:00Z', arrival = '2027-01-11T08:06:00Z') {
  return buildProviderWalk({ from: { station: ZURICH, departure }, to: { station: ADDRESS, arrival } });
}

describe('the request', () => {
  test('has a position with 4 decimals, latitude first', async () => {
    await getConnections([], { from: { lat: 46.9488321, lon: 7.4391789 } });

    expect(server.getQuery().get('from')).toBe('46.9488,7.4392');
  });

  test.each([
    ['2027-01-11T07:00:00Z', '2027-01-11', '08:00', null],
    ['2027-01-11T23:23:00Z', '2027-01-12', '00:23', null],
    ['2027-03-28T00:30:00Z', '2027-03-28', '01:30', null],
    ['2027-03-28T01:30:00Z', '2027-03-28', '03:30', null],
    ['2027-10-31T00:30:00Z', '2027-10-31', '02:30', null],
    ['2027-10-31T01:30:00Z', '2027-10-31', '02:30', '2027-10-31T01:30:00.000Z'],
  ])('for %s has date %s, time %s and datetime %s', async (instant, date, time, dateTime) => {
    await getConnections([], { dateTime: new Date(instant) });

    const query = server.getQuery();
    expect([query.get('date'), query.get('time'), query.get('datetime')]).toEqual([date, time, dateTime]);
  });

  test.each([
    [undefined, []],
    [['train', 'bus', 'tram', 'boat', 'cableway'], []],
    [
      ['boat', 'bus'],
      ['ship', 'bus'],
    ],
  ])('for modes %j has transportations %j', async (modes, expectedTransportations) => {
    await getConnections([], { modes });

    expect(server.getQuery().getAll('transportations[]')).toEqual(expectedTransportations);
  });

  test('is not sent when no mode is allowed', async () => {
    expect(await getConnections([[buildProviderRide()]], { modes: [] })).toEqual([]);
    expect(server.getRequestUrls()).toEqual([]);
  });

  test('passes the limit and the arrival flag', async () => {
    await getConnections([], { limit: 6, isArrivalTime: true });

    expect(server.getRequestUrls()[0].search).toContain('&isArrivalTime=1&limit=6&');
  });
});

describe('a ride', () => {
  test('has its stops, platforms, times and trip', async () => {
    const { legs } = await getConnection(
      buildProviderRide({ from: { delay: 3, platform: '7' }, to: { delay: 1, platform: '33' } }),
    );

    expect(legs).toEqual([
      {
        mode: 'train',
        line: 'IC 1',
        direction: 'St. Gallen',
        fromStopId: '8507000',
        fromStopName: 'Bern',
        fromPosition: { lat: 46.948832, lon: 7.439131 },
        toStopId: '8503000',
        toStopName: 'Zürich HB',
        toPosition: { lat: 47.378177, lon: 8.540212 },
        platform: '7',
        previousPlatform: null,
        arrivalPlatform: '33',
        previousArrivalPlatform: null,
        departPlanned: '2027-01-11T07:00:00.000Z',
        departRealtime: '2027-01-11T07:03:00.000Z',
        arrivePlanned: '2027-01-11T08:00:00.000Z',
        arriveRealtime: '2027-01-11T08:01:00.000Z',
        cancelled: false,
        intermediateStops: [],
        tripReference: { id: 'ic-1', date: '2027-01-11' },
      },
    ]);
  });

  test('keeps the arrival and departure delays of an intermediate stop apart', async () => {
    const times = { arrival: '2027-01-11T07:26:00Z', departure: '2027-01-11T07:30:00Z' };

    const { legs } = await getConnection(
      buildProviderRide({ via: [{ station: OLTEN, ...times, arrivalDelay: 3, delay: 0 }] }),
    );

    expect(legs[0].intermediateStops).toMatchObject([
      { stopName: 'Olten', arriveRealtime: '2027-01-11T07:29:00.000Z', departRealtime: '2027-01-11T07:30:00.000Z' },
    ]);
  });

  test.each([null, '1970-01-01T00:00:00Z'])('omits a pass-through point with time %s', async (arrival) => {
    const { legs } = await getConnection(buildProviderRide({ via: [{ station: OLTEN, arrival }] }));

    expect(legs[0].intermediateStops).toEqual([]);
  });
});

describe('a walk', () => {
  test('at the start has its own time, and no line, platform or delay', async () => {
    const walk = buildProviderWalk({ from: { delay: 2 }, to: { platform: '7' } });

    const { legs } = await getConnection(walk, buildProviderRide({ from: { delay: 2, platform: '7' } }));

    expect(legs).toMatchObject([
      { mode: 'walk', line: '', platform: null, departPlanned: '2027-01-11T06:55:00.000Z', departRealtime: null },
      { mode: 'train', line: 'IC 1', platform: '7', departRealtime: '2027-01-11T07:02:00.000Z' },
    ]);
  });

  test('at the start is not postponed by the delay of the ride', async () => {
    const walk = buildProviderWalk({
      from: { departure: '2027-01-11T06:59:00Z' },
      to: { arrival: '2027-01-11T07:04:00Z' },
    });

    const connection = await getConnection(walk, buildProviderRide({ from: { delay: 4 } }));

    expect(connection.departPlanned).toBe('2027-01-11T06:55:00.000Z');
  });

  test('at the end gives the connection its arrival, even without walk.duration', async () => {
    const connection = await getConnection(buildProviderRide(), { ...buildFinalWalk(), walk: { duration: null } });

    expect(connection).toMatchObject({ to: null, arrivePlanned: '2027-01-11T08:06:00.000Z', arriveRealtime: null });
  });

  test.each([
    ['excludes', buildFinalWalk()],
    ['includes', buildFinalWalk('2027-01-11T08:04:00Z', '2027-01-11T08:10:00Z')],
  ])('at the end takes the delay of the ride once when its planned time %s it', async (_description, walk) => {
    const connection = await getConnection(buildProviderRide({ to: { delay: 4 } }), walk);

    expect(connection.arriveRealtime).toBe('2027-01-11T08:10:00.000Z');
  });
});

describe('the list', () => {
  const onwardRide = buildProviderRide({
    from: { station: ZURICH, departure: '2027-01-11T08:10:00Z' },
    to: { station: WINTERTHUR, arrival: '2027-01-11T08:30:00Z' },
  });

  test('counts transfers between rides, not walks', async () => {
    expect(await getConnection(buildProviderWalk(), buildProviderRide(), onwardRide)).toMatchObject({ transfers: 1 });
  });

  test('gives the same rides the same id, whatever their walks, delays and platforms', async () => {
    const first = await getConnection(buildProviderRide());
    const second = await getConnection(buildProviderWalk(), buildProviderRide({ from: { delay: 5, platform: '9' } }));

    expect(second.id).toBe(first.id);
  });

  test('has a repeated connection once', async () => {
    expect(await getConnections([[buildProviderRide()], [buildProviderRide()]])).toHaveLength(1);
  });

  test('is ordered by departure', async () => {
    const connections = await getConnections([[onwardRide], [buildProviderRide()]]);

    expect(connections.map(({ from }) => from)).toEqual(['8507000', '8503000']);
  });

  test('skips a connection with an invalid section', async () => {
    const invalidRide = buildProviderRide({ to: { arrival: null } });

    expect(await getConnections([[invalidRide, onwardRide], [buildProviderRide()]])).toMatchObject([{ transfers: 0 }]);
  });

  test.each([
    ['on time at 09:00', { delay: 0 }, 1],
    ['planned for 09:01', { arrival: '2027-01-11T08:01:00Z' }, 0],
    ['delayed to 09:01', { delay: 1 }, 0],
  ])('for arriving by 09:00, given a ride %s, has the expected length', async (_description, to, expectedLength) => {
    const request = { isArrivalTime: true, dateTime: new Date('2027-01-11T08:00:00Z') };

    expect(await getConnections([[buildProviderRide({ to })]], request)).toHaveLength(expectedLength);
  });
});
