import {
  buildProviderCheckpoint,
  buildProviderConnection,
  buildProviderJourney,
  buildProviderRide,
  ZURICH,
} from '../../../support/timetableFixtures';
import { setUpTimetableServer } from '../../../support/timetableServer';

const server = setUpTimetableServer();
const passList = [
  buildProviderCheckpoint({ departure: '2027-01-11T07:00:00Z', delay: 2, platform: '7' }),
  buildProviderCheckpoint({ station: ZURICH, arrival: '2027-01-11T08:00:00Z' }),
];

function getTrip(trips, tripReference = { id: 'ic-1', date: '2027-01-11' }) {
  server.serveJson({ trips });
  return server.createApi().getTrip(tripReference);
}

test('has every stop with its times and platform', async () => {
  expect(await getTrip([buildProviderJourney({ passList, cancelled: false })])).toMatchObject({
    line: 'IC 1',
    mode: 'train',
    direction: 'St. Gallen',
    cancelled: false,
    stops: [
      { stopName: 'Bern', platform: '7', arrivePlanned: null, departRealtime: '2027-01-11T07:02:00.000Z' },
      { stopName: 'Zürich HB', arrivePlanned: '2027-01-11T08:00:00.000Z', departPlanned: null },
    ],
  });
});

test('reports a cancellation', async () => {
  expect(await getTrip([buildProviderJourney({ passList, cancelled: true })])).toMatchObject({ cancelled: true });
});

test('is null for a trip that the provider does not know', async () => {
  expect(await getTrip([])).toBeNull();
});

test('is looked up by its service day for a departure after midnight', async () => {
  const ride = buildProviderRide({
    from: { departure: '2026-11-27T23:23:00Z' },
    to: { arrival: '2026-11-28T00:48:00Z' },
    journey: { trip: { id: 'night', date: '2026-11-27' } },
  });
  server.serveJson({ connections: [buildProviderConnection([ride])] });
  const request = { from: '8507000', to: '8503000', dateTime: new Date('2026-11-27T23:00:00Z'), isArrivalTime: false };
  const [connection] = await server.createApi().getConnections(request);

  await getTrip([], connection.legs[0].tripReference);

  expect(connection.departPlanned).toBe('2026-11-27T23:23:00.000Z');
  expect(server.getRequestUrls()[1].search).toContain('?id=night&date=2026-11-27&');
});
