import { fireEvent, screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/http/ServiceError';
import {
  buildConnection,
  buildDirectConnection,
  buildLeg,
  buildWalk,
  BERN,
  OFFICE,
  THUN,
  toInstant,
} from '../../support/builders';
import { getDepartureTimes, openConnection, searchDestination } from '../../support/flows';
import { advanceTime, pressControl, readStoredProfile, renderApp, typeText } from '../../support/renderApp';
import { createScriptedLocationSource, createScriptedTimetableApi } from '../../support/scriptedFakes';

function buildConnections(...departures) {
  return departures.map((depart) => buildDirectConnection({ depart, arrive: depart.replace(/\d$/, '9') }));
}

async function renderResults(connections = buildConnections('08:10', '08:20'), options = {}) {
  const app = await renderApp({ timetableApi: createScriptedTimetableApi({ connections }), ...options });
  await searchDestination('Thun');
  return app;
}

function getLastRequest({ timetableApi }) {
  return timetableApi.getConnections.mock.lastCall[0];
}

async function pickTime(instant) {
  await pressControl(/^Date and time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(instant));
  await advanceTime();
}

test('shows the time, delay and stop of the ride after a first walk', async () => {
  const ride = buildLeg({ mode: 'bus', depart: '08:05', departDelay: 2, arriveDelay: 0, platform: 'B' });

  await renderResults([buildConnection(buildWalk({ depart: '08:01', arrive: '08:05' }), ride)]);

  expect(getDepartureTimes()).toEqual(['08:05']);
  expect(screen.getByText('+2')).toBeOnTheScreen();
  expect(screen.getByText('Bern · Stop B')).toBeOnTheScreen();
});

test('swaps the origin and the destination', async () => {
  const app = await renderResults();

  await pressControl('Swap origin and destination');

  expect(getLastRequest(app)).toMatchObject({ from: '8507100', to: { lat: 46.948, lon: 7.4495 } });
});

test('asks for an origin when the position is unknown', async () => {
  const app = await renderResults(undefined, { locationSource: createScriptedLocationSource({ access: 'denied' }) });

  await typeText('From', 'Bern');
  await pressControl('Bern');

  expect(getLastRequest(app)).toMatchObject({ from: '8507000', to: '8507100' });
});

test('refuses the same stop as origin and destination', async () => {
  await renderResults();

  await typeText('From', 'Thun');
  await pressControl('Thun');

  expect(screen.getByText('Origin and destination are the same')).toBeOnTheScreen();
});

test('requests arrivals by the picked time', async () => {
  const app = await renderResults();

  await pressControl('Arrive', 'radio');
  await pickTime('2027-01-12T09:00:00Z');

  expect(getLastRequest(app)).toMatchObject({ isArrivalTime: true, dateTime: new Date('2027-01-12T09:00:00Z') });
});

test('offers no later results in an arrive-by search', async () => {
  await renderResults();

  await pressControl('Arrive', 'radio');

  expect(screen.getByRole('button', { name: 'Earlier' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Later' })).toBeNull();
});

test('leaves departed connections out of an arrive-by search', async () => {
  await renderResults(buildConnections('07:50', '08:10'));

  await pressControl('Arrive', 'radio');

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('keeps departed connections in a search from a past time', async () => {
  await renderResults(buildConnections('07:50', '08:10'));

  await pickTime(toInstant('07:45'));

  expect(getDepartureTimes()).toEqual(['07:50', '08:10']);
});

test('leaves a deselected mode out of the request', async () => {
  const app = await renderResults();

  await pressControl('Bus', 'checkbox');

  expect(getLastRequest(app).modes).not.toContain('bus');
});

test('keeps the last selected mode selected', async () => {
  await renderResults(undefined, { profile: { settings: { defaultModes: ['train'] } } });

  await pressControl('Train', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Train' })).toBeChecked();
});

test('adds later results without duplicates', async () => {
  const { timetableApi } = await renderResults();
  timetableApi.getConnections.mockResolvedValue(buildConnections('08:20', '08:30'));

  await pressControl('Later');

  expect(getDepartureTimes()).toEqual(['08:10', '08:20', '08:30']);
});

test('adds earlier results without duplicates, departed ones included', async () => {
  const { timetableApi } = await renderResults();
  timetableApi.getConnections.mockResolvedValue(buildConnections('07:50', '08:10'));

  await pressControl('Earlier');

  expect(getDepartureTimes()).toEqual(['07:50', '08:10', '08:20']);
});

test('offers to include boats when only a boat gets there', async () => {
  await renderResults([buildDirectConnection({ mode: 'boat' })]);

  await pressControl('Include boats');

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('says that no timetable exists for a date, without the offline banner', async () => {
  const { timetableApi } = await renderResults();
  timetableApi.getConnections.mockRejectedValue(new ServiceError('dateOutsideTimetable', 'Scripted failure'));

  await pickTime('2027-03-30T09:00:00Z');

  expect(screen.getByText('There is no timetable for that date')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('keeps the results under a retry toast when a refresh is rate limited', async () => {
  const { timetableApi } = await renderResults();
  timetableApi.getConnections.mockRejectedValue(new ServiceError('rateLimited', 'Scripted failure'));

  await advanceTime(61_000);

  expect(getDepartureTimes()).toEqual(['08:10', '08:20']);
  expect(screen.getByText('The service is busy right now')).toBeOnTheScreen();
});

describe('the logged trip', () => {
  test('has the requested time, so that planning ahead teaches that day', async () => {
    const app = await renderResults();
    await pickTime(toInstant('17:30', '2027-01-13'));

    await openConnection();

    expect((await readStoredProfile(app)).tripEvents).toMatchObject([{ weekday: 3, minuteOfDay: 1050 }]);
  });

  test('has the chosen departure in an arrive-by search', async () => {
    const app = await renderResults();
    await pressControl('Arrive', 'radio');

    await openConnection(1);

    expect((await readStoredProfile(app)).tripEvents).toMatchObject([{ minuteOfDay: 500 }]);
  });

  test('is one event for several compared connections', async () => {
    const app = await renderResults();
    await openConnection(0);
    await pressControl('Back');

    await openConnection(1);

    expect((await readStoredProfile(app)).tripEvents).toHaveLength(1);
  });

  test('ends at the last stop when the destination is the current location', async () => {
    const walk = buildWalk({ from: BERN, to: OFFICE, depart: '08:30', arrive: '08:40' });
    const app = await renderResults([buildConnection(buildLeg({ from: THUN, to: BERN }), walk)]);
    await pressControl('Swap origin and destination');

    await openConnection();

    expect((await readStoredProfile(app)).places).toMatchObject([{ stopId: '8507000', label: 'Bern', lat: 46.948 }]);
  });
});
