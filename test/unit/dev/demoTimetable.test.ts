import * as fc from 'fast-check';
import { getLineStop } from '../../../dev/network/lineStops';
import { getRides } from '../../../src/domain/timetable/rides';
import { getConnectionProblem } from '../../../src/domain/timetable/transfers';
import type { Connection } from '../../../src/domain/timetable/types';
import type { ConnectionRequest } from '../../../src/services/timetable/TimetableApi';
import { createDemoServices, network } from './demoServices';

/** 17:50 in Zurich. */
const NOW = '2027-01-13T16:50:00Z';
const { timetableApi } = createDemoServices(NOW);
const stopIdArbitrary = fc.constantFrom(...network.stopsById.keys());

function buildRequest(fromName: string, toName: string, overrides: Partial<ConnectionRequest> = {}): ConnectionRequest {
  const [from, to] = [fromName, toName].map((name) => getLineStop(name).id);
  return { from, to, dateTime: new Date(NOW), isArrivalTime: false, ...overrides };
}

function listLines(connection: Connection): string[] {
  return getRides(connection).map(({ line }) => line);
}

test('connects any two stops with legs that follow each other in time', async () => {
  const property = fc.asyncProperty(stopIdArbitrary, stopIdArbitrary, async (from, to) => {
    fc.pre(from !== to);

    const [{ legs }] = await timetableApi.getConnections({ ...buildRequest('Bern', 'Thun'), from, to, limit: 1 });

    const times = legs.flatMap((leg) => [leg.departPlanned, leg.arrivePlanned]);
    expect(times).toEqual([...times].sort());
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('walks from a position to the first ride', async () => {
  const request = buildRequest('Bern', 'Thun', { from: { lat: 46.9477, lon: 7.4446 } });

  const [connection] = await timetableApi.getConnections(request);

  expect(connection.legs.map(({ mode }) => mode)).toEqual(['walk', 'train']);
});

test('ends an arrive-by search with the last arrival before the requested time', async () => {
  const request = buildRequest('Bern', 'Zürich HB', {
    dateTime: new Date('2027-01-14T08:05:00Z'),
    isArrivalTime: true,
  });

  const connections = await timetableApi.getConnections(request);

  expect(connections.at(-1)?.arrivePlanned).toBe('2027-01-14T08:00:00.000Z');
});

test('takes the boat to the Rigi', async () => {
  const [connection] = await timetableApi.getConnections(buildRequest('Luzern', 'Rigi Kulm'));

  expect(getRides(connection).map(({ mode }) => mode)).toEqual(['boat', 'cableway']);
});

test('finds nothing when only an excluded mode gets there', async () => {
  const request = buildRequest('Bern', 'Iseltwald (See)', { modes: ['train', 'bus', 'tram', 'cableway'] });

  expect(await timetableApi.getConnections(request)).toEqual([]);
});

test('reaches the gym by train with a transfer', async () => {
  const [connection] = await timetableApi.getConnections(buildRequest('Bern, Bundesplatz', 'Münsingen, Sonnhalde'));

  expect(listLines(connection)).toEqual(['S1', '162']);
});

test('has a transfer at risk and a missed one on the way to the gym', async () => {
  const connections = await timetableApi.getConnections(buildRequest('Bern', 'Münsingen, Sonnhalde'));

  expect(connections.map(getConnectionProblem)).toEqual([null, 'transferAtRisk', 'transferMissed', null]);
});

test('searches stops without regard to case and accents', async () => {
  const [stop] = await timetableApi.searchStops('zurich h');

  expect(stop).toMatchObject({ id: '8503000', name: 'Zürich HB', modes: ['train'] });
});

test('lists the hourly cancellation on the departure board', async () => {
  const departures = await createDemoServices('2027-01-13T16:40:00Z').timetableApi.getDepartures('8507000', 20);

  expect(departures.filter(({ cancelled }) => cancelled)).toMatchObject([
    { line: 'IR 65', planned: '2027-01-13T16:42:00.000Z' },
  ]);
});

test('changes the platform shortly before the departure', async () => {
  const request = buildRequest('Bern', 'Zürich HB', { dateTime: new Date('2027-01-13T17:02:00Z') });
  const [connection] = await timetableApi.getConnections(request);

  const refreshed = await createDemoServices('2027-01-13T16:52:00Z').timetableApi.refreshConnection(connection);

  expect([connection.legs[0].platform, refreshed.legs[0].platform]).toEqual(['1', '13']);
});

test('gives a departure and its trip the same time', async () => {
  const [{ tripReference, realtime }] = await timetableApi.getDepartures('8507000', 1);

  const trip = tripReference && (await timetableApi.getTrip(tripReference));

  expect(trip?.stops.find(({ stopId }) => stopId === '8507000')?.departRealtime).toBe(realtime);
});
