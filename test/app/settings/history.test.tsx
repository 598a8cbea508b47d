import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/time/duration';
import { buildJanuaryTrips, buildTripTo, THUN } from '../../support/profileBuilders';
import { advanceTime, openTab, pressControl, readStoredProfile, renderApp } from '../../support/renderApp';

async function renderHistory(tripEvents, settings = {}) {
  const dependencies = await renderApp({ profile: { places: [THUN], tripEvents, settings } });
  await openTab('Settings');
  await pressControl(/^History/);
  return dependencies;
}

function getDeleteButtons() {
  return screen.getAllByRole('button', { name: /^Delete trip/ });
}

test('lists trips newest first', async () => {
  await renderHistory(buildJanuaryTrips(THUN, [8, 10]));

  expect(getDeleteButtons().map((button) => button.props.accessibilityLabel)).toEqual([
    'Delete trip to Thun, Yesterday, 18:00',
    'Delete trip to Thun, Fri 8 Jan, 18:00',
  ]);
});

test('names the weekday of a trip that was searched in advance', async () => {
  await renderHistory(buildJanuaryTrips(THUN, [10], { weekday: 1, minuteOfDay: 450 }));

  expect(screen.getByText('Monday 07:30 · Searched')).toBeOnTheScreen();
});

test('renders only the visible rows of 2,000 trips', async () => {
  const startMs = Date.parse('2026-10-01');

  await renderHistory(Array.from({ length: 2000 }, (_, index) => buildTripTo(THUN, startMs + index * HOUR_MS)));

  expect(screen.getByText('2,000 trips')).toBeOnTheScreen();
  expect(getDeleteButtons().length).toBeLessThan(50);
});

test('deletes a single trip', async () => {
  const dependencies = await renderHistory(buildJanuaryTrips(THUN, [8, 10]));

  await pressControl(/^Delete trip to Thun, Yesterday/);

  expect((await readStoredProfile(dependencies)).tripEvents).toMatchObject([{ weekday: 5 }]);
});

test('restores the last trip with its learned Place on undo', async () => {
  const tripEvents = buildJanuaryTrips(THUN, [10]);
  const dependencies = await renderHistory(tripEvents);
  await pressControl(/^Delete trip/);

  await pressControl('Undo');

  expect(await readStoredProfile(dependencies)).toMatchObject({ places: [THUN], tripEvents });
});

test('removes the undo toast after 8 seconds', async () => {
  await renderHistory(buildJanuaryTrips(THUN, [10]));
  await pressControl(/^Delete trip/);

  await advanceTime(8000);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('keeps the history when "Clear all" is cancelled', async () => {
  await renderHistory(buildJanuaryTrips(THUN, [10]));

  await pressControl('Clear all');
  await pressControl('Cancel');

  expect(screen.getByText('1 trip')).toBeOnTheScreen();
});

test('offers to turn learning on when it is off and the history is empty', async () => {
  await renderHistory([], { learningEnabled: false });

  await pressControl('Turn on learning');

  expect(screen.getByText('Trips you search or take appear here')).toBeOnTheScreen();
});
