// Responses that have broken other clients of the provider, through the real service to the screen.
import { screen } from '@testing-library/react-native';
import { createTimetableApi } from '../../../src/services/timetable/createTimetableApi';
import { buildHabitProfile, OFFICE, toInstant } from '../../support/builders';
import { openConnection } from '../../support/flows';
import { startLoopbackServer } from '../../support/loopbackServer';
import { fetchWithNode, waitForRequests } from '../../support/nodeFetch';
import { openStopDepartures } from '../../support/openStopDepartures';
import { advanceTime, renderApp } from '../../support/renderApp';
import {
  ADDRESS,
  buildProviderBoardRow,
  buildProviderConnection,
  buildProviderRide,
  buildProviderWalk,
  ZURICH,
} from '../../support/timetableFixtures';

let server;

afterEach(() => server.close());

/** The real service on a provider that answers every request with `lists`, and with an empty list for any other key. */
async function createApi(lists, status = 200) {
  const body = JSON.stringify({ stations: [], connections: [], stationboard: [], ...lists });
  server = await startLoopbackServer((_request, response) => response.writeHead(status).end(body));
  return createTimetableApi({ baseUrl: server.origin, fetch: fetchWithNode, getCurrentTime: () => new Date() });
}

async function renderHome(lists, status?: number) {
  await renderApp({ profile: buildHabitProfile(), timetableApi: await createApi(lists, status) });
  await waitForRequests();
}

async function openDetail(sections) {
  await renderHome({ connections: [buildProviderConnection(sections)] });
  await openConnection();
  await waitForRequests();
}

async function openBoard(stationboard) {
  const { getDepartures } = await createApi({ stationboard });
  await openStopDepartures({ api: { getDepartures } });
  await waitForRequests();
}

function buildRowAt(time: string, { stop = {}, ...journey } = {}) {
  return buildProviderBoardRow({ stop: { departure: toInstant(time), ...stop }, ...journey });
}

function getTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

function getConnectionQueries() {
  return server.requests.filter(({ url }) => url.pathname === '/v1/connections').map(({ url }) => url.searchParams);
}

describe('a board', () => {
  test('lists three boats whose categoryCode is a number, null and absent, beside an unknown key', async () => {
    const rows = [4, null, undefined].map((categoryCode, index) =>
      buildRowAt(`08:1${index}`, { category: 'BAT', categoryCode, unknownKey: 1 }),
    );

    await openBoard(rows);

    expect(screen.getAllByRole('button', { name: /^Boat, .*departs/ })).toHaveLength(3);
  });

  test('says "Cancelled", not "planned", for a cancelled row without a delay', async () => {
    await openBoard([buildRowAt('08:21', { cancelled: true })]);

    expect(getTexts(/^(Cancelled|planned)$/)).toEqual(['Cancelled']);
  });

  test('labels only real platforms, without the change marker', async () => {
    const rows = [null, '', '41/42', '7!'].map((platform, index) => buildRowAt(`08:1${index}`, { stop: { platform } }));

    await openBoard(rows);

    expect(getTexts(/Pl\./)).toEqual(['· Pl. 41/42', '· Pl. 7']);
  });
});

describe('a connection that begins with a walk', () => {
  const walk = buildProviderWalk({ from: { departure: toInstant('08:01') }, to: { arrival: toInstant('08:05') } });
  const ride = buildProviderRide({ from: { departure: toInstant('08:05'), delay: 2, platform: '7' } });

  test('has the line, time and platform of the first ride on Home', async () => {
    await renderHome({ connections: [buildProviderConnection([walk, ride])] });

    expect(screen.getByTestId('connection')).toHaveAccessibleName(
      /Train IC 1.*departs 08:05, 2 minutes late, platform 7/,
    );
  });

  test("separates the start of the walk from the vehicle's departure in the timeline", async () => {
    await openDetail([walk, ride]);

    expect(screen.getByText('Leave at 08:01')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Bern, .*08:05, 2 minutes late/)).toBeOnTheScreen();
  });

  test('shows the duration of a walk whose walk.duration is null', async () => {
    await openDetail([{ ...walk, walk: { duration: null } }, ride]);

    expect(screen.getByText('Walk 4 min')).toBeOnTheScreen();
  });
});

test("never routes from the id null of the address at the rider's position", async () => {
  const address = { ...ADDRESS, coordinate: { x: OFFICE.lat, y: OFFICE.lon }, icon: 'train' };

  await renderHome({ stations: [address, ZURICH] });

  expect(getConnectionQueries().map((query) => query.get('from'))).toEqual(['46.948,7.4495']);
});

test('does not request a date outside the timetable again', async () => {
  await renderHome({ errors: [{ message: 'query time is outside of loaded timetable window' }] }, 400);

  await advanceTime(61_000);
  await waitForRequests();

  expect(getConnectionQueries()).toHaveLength(1);
});
