import { setUpTimetableServer } from '../../../support/timetableServer';

const server = setUpTimetableServer();

function getConnections() {
  const request = { from: '8507000', to: '8503000', dateTime: new Date('2028-01-01T07:00:00Z'), isArrivalTime: false };
  return server.createApi().getConnections(request);
}

function serveError(status, message) {
  server.serveRaw(JSON.stringify({ errors: [{ message }] }), status);
}

test('reports a date outside the timetable, without a retry', async () => {
  serveError(400, 'The router answered 400: query time 2028-01-01 07:00 is outside of loaded timetable window');

  await expect(getConnections()).rejects.toMatchObject({ kind: 'dateOutsideTimetable' });
  expect(server.getRequestUrls()).toHaveLength(1);
});

test('reports any other 400 as rejected', async () => {
  serveError(400, 'Invalid argument');

  await expect(getConnections()).rejects.toMatchObject({ kind: 'rejected' });
});

test.each([
  [429, 'rateLimited'],
  [503, 'server'],
])('reports status %i as %s after two retries, not as an empty list', async (status, kind) => {
  serveError(status, 'The router is unavailable');

  await expect(getConnections()).rejects.toMatchObject({ kind });
  expect(server.getRequestUrls()).toHaveLength(3);
});

describe.each([
  ['searchStops', 'stations', () => server.createApi().searchStops('Bern')],
  ['getConnections', 'connections', getConnections],
  ['getDepartures', 'stationboard', () => server.createApi().getDepartures('8507000', 20)],
  ['getTrip', 'trips', () => server.createApi().getTrip({ id: 'ic-1', date: '2027-01-11' })],
])('%s', (_method, listKey, sendRequest) => {
  test.each([
    ['errors instead of the list', '{"errors":[{"message":"Failure"}]}'],
    ['a null list', `{"${listKey}":null}`],
    ['rows of an unknown format only', `{"${listKey}":[{"format":2}]}`],
  ])('rejects status 200 with %s', async (_description, body) => {
    server.serveRaw(body);

    await expect(sendRequest()).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});
