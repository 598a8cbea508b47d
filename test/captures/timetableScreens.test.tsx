import { screen } from '@testing-library/react-native';
import { createTimetableApi } from '../../src/services/timetable/createTimetableApi';
import { buildPlace, buildTripEvent, toInstant } from '../support/builders';
import { startLoopbackServer } from '../support/loopbackServer';
import { fetchWithNode, waitForRequests } from '../support/nodeFetch';
import { openStopDepartures } from '../support/openStopDepartures';
import { readCapture } from '../support/readCapture';
import { renderApp } from '../support/renderApp';
import { createScriptedLocationSource } from '../support/scriptedFakes';

const PFAEFFIKON = { lat: 47.2031, lon: 8.7781 };
const ZURICH = { id: '8503000', name: 'Zürich HB', lat: 47.3782, lon: 8.5402 };

let server;

afterEach(() => server.close());

/** The real service on a provider that answers `pathname` with `file`, and every other request with empty lists. */
async function createApi(pathname, file) {
  const emptyBody = JSON.stringify({ stations: [], connections: [], stationboard: [] });
  server = await startLoopbackServer((request, response) =>
    response.end(request.url.startsWith(pathname) ? readCapture(`timetable/${file}`) : emptyBody),
  );
  return createTimetableApi({ baseUrl: server.origin, fetch: fetchWithNode, getCurrentTime: () => new Date() });
}

test('Home shows the next connection of a captured response', async () => {
  const place = buildPlace({ stop: ZURICH });
  const tripEvents = ['2026-11-21', '2026-11-28', '2026-12-05'].map((date) =>
    buildTripEvent({ place, date, time: '12:00', origin: PFAEFFIKON }),
  );

  await renderApp({
    now: toInstant('12:00', '2026-12-12'),
    profile: { places: [place], tripEvents },
    locationSource: createScriptedLocationSource({ position: PFAEFFIKON }),
    timetableApi: await createApi('/v1/connections', 'connections-delay-trip-id-pfaeffikon-zurich.json'),
  });
  await waitForRequests();

  const [leadConnection] = screen.getAllByTestId('connection');
  expect(screen.getAllByTestId('connection')).toHaveLength(3);
  expect(leadConnection).toHaveAccessibleName(/Train S2.*12:08.*12:42/);
});

test('Stop Departures shows the late and the cancelled trains of a generated response', async () => {
  const { getDepartures } = await createApi('/v1/stationboard', 'generated/stationboard-lookback-luzern.json');

  await openStopDepartures({ api: { getDepartures } });
  await waitForRequests();

  expect(screen.getByRole('button', { name: /departs 07:58, 10 minutes late.*8 min$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /departs 08:21.*Cancelled$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /departs 08:30.*Cancelled$/ })).toBeOnTheScreen();
});
