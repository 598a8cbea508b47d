import { screen } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile } from '../../support/builders';
import { openConnection, searchDestination } from '../../support/flows';
import { openTab, pressControl, readStoredProfile, renderApp } from '../../support/renderApp';
import { createScriptedLocationSource, createScriptedTimetableApi } from '../../support/scriptedFakes';

async function logFirstTrip(options = {}) {
  const timetableApi = createScriptedTimetableApi({ connections: [buildDirectConnection()] });
  const app = await renderApp({ timetableApi, ...options });
  await searchDestination('Thun');
  await openConnection();
  return app;
}

test('check 1: a new install shows the empty-learning message and a Search button', async () => {
  await renderApp({ locationSource: createScriptedLocationSource({ access: 'undetermined' }) });

  expect(screen.getByText('Search a trip once and the app will start learning')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
});

test('check 2: opening a searched connection stores one TripEvent', async () => {
  const app = await logFirstTrip();

  const { tripEvents } = await readStoredProfile(app);
  expect(tripEvents).toMatchObject([{ source: 'search', weekday: 1, minuteOfDay: 480 }]);
});

test('check 2: the searched destination appears as a learned Place in Settings', async () => {
  await logFirstTrip();

  await pressControl('Back');
  await pressControl('Back');
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Thun, Learned' })).toBeOnTheScreen();
});

test('check 4: opening a connection with learning off adds no TripEvent', async () => {
  const app = await logFirstTrip({ profile: { settings: { learningEnabled: false } } });

  expect(screen.getByText('Bern to Thun')).toBeOnTheScreen();
  expect((await readStoredProfile(app)).tripEvents).toEqual([]);
});

test.each([
  ['a new rider', {}],
  ['a rider with history', buildHabitProfile()],
])('check 10: Home shows %s the origin picker when location is denied', async (_name, profile) => {
  await renderApp({ profile, locationSource: createScriptedLocationSource({ access: 'denied' }) });

  expect(screen.getByText('Where are you starting from?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a starting point' })).toBeOnTheScreen();
});
