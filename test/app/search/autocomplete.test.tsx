import { fireEvent, screen } from '@testing-library/react-native';
import { BERN, buildPlace, KOENIZ, SPIEZ, THUN } from '../../support/builders';
import { advanceTime, pressControl, renderApp, typeText } from '../../support/renderApp';
import {
  createFailingTimetableApi,
  createOfflineDependencies,
  createScriptedTimetableApi,
} from '../../support/scriptedFakes';

async function openSearch(options = {}) {
  const app = await renderApp(options);
  await pressControl('Search');
  return app;
}

test('offers saved Places and nearby stops before typing', async () => {
  const profile = { places: [buildPlace({ stop: KOENIZ, label: 'Home', kind: 'home' })] };

  await openSearch({ profile, timetableApi: createScriptedTimetableApi({ nearbyStops: [BERN] }) });

  expect(screen.getByRole('button', { name: 'Home, Köniz' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bern, 800 m' })).toBeOnTheScreen();
});

test('finds a Place whatever the case and accents', async () => {
  await openSearch({ profile: { places: [buildPlace({ label: 'Café Müller', kind: 'custom' })] } });

  await typeText('To', ' CAFE  mul');

  expect(screen.getByRole('button', { name: 'Café Müller, Thun' })).toBeOnTheScreen();
});

test('requests nothing for one character', async () => {
  const { timetableApi } = await openSearch();

  await typeText('To', 'T ');

  expect(timetableApi.searchStops).not.toHaveBeenCalled();
});

test('suggests stops from two characters', async () => {
  await openSearch();

  await typeText('To', 'Th');

  expect(screen.getByRole('button', { name: 'Thun' })).toBeOnTheScreen();
});

test('requests only the last of quickly typed texts', async () => {
  const { timetableApi } = await openSearch();
  await typeText('To', 'Sp');

  fireEvent.changeText(screen.getByLabelText('To'), 'Spi');
  await advanceTime(50);
  await typeText('To', 'Spie');

  expect(timetableApi.searchStops.mock.calls.map(([query]) => query)).toEqual(['Sp', 'Spie']);
});

test('never replaces a newer response with a late one', async () => {
  const { timetableApi } = await openSearch();
  timetableApi.searchStops.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2000, [THUN])));
  timetableApi.searchStops.mockResolvedValueOnce([SPIEZ]);

  await typeText('To', 'Th');
  await typeText('To', 'Sp');
  await advanceTime(3000);

  expect(screen.getByText('Spiez')).toBeOnTheScreen();
  expect(screen.queryByText('Thun')).toBeNull();
});

test('says when no stop has the name', async () => {
  await openSearch();

  await typeText('To', 'Xyz');

  expect(screen.getByText('No stop has that name')).toBeOnTheScreen();
});

test('says that search is unavailable offline', async () => {
  await openSearch(createOfflineDependencies());

  await typeText('To', 'Thun');

  expect(screen.getByText('Search unavailable offline')).toBeOnTheScreen();
});

test('does not call a stop unknown when the provider is busy', async () => {
  await openSearch({ timetableApi: createFailingTimetableApi('rateLimited') });

  await typeText('To', 'Thun');

  expect(screen.getByText('The service is busy right now')).toBeOnTheScreen();
  expect(screen.queryByText('No stop has that name')).toBeNull();
});

test('says what to type when it has nothing to offer', async () => {
  await openSearch();

  expect(screen.getByText('Type the name of a station or stop')).toBeOnTheScreen();
});
