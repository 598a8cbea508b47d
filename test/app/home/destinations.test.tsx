import { act, screen } from '@testing-library/react-native';
import {
  buildDirectConnection,
  buildHabitProfile,
  buildPlace,
  buildTripEvent,
  BERN,
  KOENIZ,
  SPIEZ,
  THUN,
  toInstant,
} from '../../support/builders';
import {
  advanceTime,
  pressControl,
  readStoredProfile,
  renderApp,
  restartApp,
  setAppState,
} from '../../support/renderApp';
import { createScriptedLocationSource, createScriptedTimetableApi } from '../../support/scriptedFakes';

const thun = buildPlace({ stop: THUN });
const spiez = buildPlace({ stop: SPIEZ });
const home = buildPlace({ stop: KOENIZ, label: 'Home', kind: 'home' });
const habitProfile = { ...buildHabitProfile(thun), places: [thun, spiez, home] };

function renderHome(options) {
  const timetableApi = createScriptedTimetableApi({
    connections: [buildDirectConnection({ depart: '15:10', arrive: '15:30' })],
  });
  return renderApp({ timetableApi, ...options });
}

test('shows the confidence of the predicted destination', async () => {
  await renderHome({ profile: habitProfile });

  expect(screen.getByRole('heading', { name: 'Thun' })).toBeOnTheScreen();
  expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
});

test('explains the prediction when the confidence is tapped', async () => {
  await renderHome({ profile: habitProfile });

  await pressControl('Medium confidence');

  expect(screen.getByText('You went here on 3 of the last 3 Mondays around this time')).toBeOnTheScreen();
});

test('leads with another destination when it is tapped', async () => {
  await renderHome({ profile: habitProfile });

  await pressControl(/^Spiez, 15:10/);

  expect(screen.getByRole('heading', { name: 'Spiez' })).toBeOnTheScreen();
});

test('shows three equal candidates at low confidence', async () => {
  await renderHome({ profile: habitProfile, now: toInstant('15:00') });

  const titles = screen.getAllByTestId('connection').map((card) => card.props.accessibilityLabel.split('.')[0]);
  expect(titles).toEqual(['Thun', 'Home', 'Spiez']);
  expect(screen.getByText('Low confidence')).toBeOnTheScreen();
});

test('shows only home and work with learning off', async () => {
  await renderHome({ profile: { ...habitProfile, settings: { learningEnabled: false } } });

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByText('Thun')).toBeNull();
});

test('offers to save home and work with learning off and neither saved', async () => {
  await renderHome({ profile: { settings: { learningEnabled: false } } });

  expect(screen.getByRole('button', { name: 'Save home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save work' })).toBeOnTheScreen();
});

test('searches to a saved Place from the empty state', async () => {
  const { timetableApi } = await renderHome({ profile: { places: [home] } });

  await pressControl('Home, Köniz');

  expect(timetableApi.getConnections.mock.lastCall[0].to).toBe('8507083');
});

test('offers the way back at the only Place', async () => {
  const profile = { places: [thun], tripEvents: [buildTripEvent({ place: thun, origin: BERN })] };
  const timetableApi = createScriptedTimetableApi({ nearbyStops: [BERN] });

  await renderApp({ profile, timetableApi, locationSource: createScriptedLocationSource({ position: THUN }) });

  expect(screen.getByRole('heading', { name: 'Back to Bern' })).toBeOnTheScreen();
  expect(timetableApi.getConnections.mock.lastCall[0].to).toEqual({ lat: 46.9489, lon: 7.4391 });
});

test('predicts again when the rider has moved', async () => {
  const { locationSource } = await renderHome({ profile: { ...habitProfile, places: [thun, home] } });

  act(() => locationSource.moveTo(THUN));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('predicts again on return to the foreground', async () => {
  const eveningEvents = ['2026-12-28', '2027-01-04'].map((date) =>
    buildTripEvent({ place: home, date, time: '18:00' }),
  );
  await renderHome({ profile: { ...habitProfile, tripEvents: [...habitProfile.tripEvents, ...eveningEvents] } });
  await setAppState('background');

  jest.setSystemTime(new Date(toInstant('18:00')));
  await setAppState('active');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

describe('learning without a tap', () => {
  async function reopenAtThun(locationOptions) {
    const app = await renderHome({ profile: habitProfile });
    const locationSource = createScriptedLocationSource({ position: THUN, ...locationOptions });
    await restartApp(app, { now: toInstant('12:00'), locationSource });
    return (await readStoredProfile(app)).tripEvents.filter(({ source }) => source === 'arrival');
  }

  test('logs an arrival at a Place that Home offered before', async () => {
    expect(await reopenAtThun({})).toMatchObject([{ destPlaceId: thun.id, minuteOfDay: 480 }]);
  });

  test('logs nothing from an approximate fix', async () => {
    expect(await reopenAtThun({ accuracyMeters: 3000 })).toEqual([]);
  });

  test('logs nothing from a cached fix', async () => {
    expect(await reopenAtThun({ reportsFix: false })).toEqual([]);
  });
});
