import { screen } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile, buildStopCall, KOENIZ, toInstant } from '../../support/builders';
import { openConnection } from '../../support/flows';
import { advanceTime, pressControl, renderApp, restartApp } from '../../support/renderApp';
import { createOfflineDependencies, createScriptedTimetableApi } from '../../support/scriptedFakes';

/** Opens the 08:10 to 08:30 connection, and starts the app again offline at `time`. */
async function restartOfflineAt(time) {
  const intermediateStops = [buildStopCall({ stop: KOENIZ, time: '08:18' })];
  const timetableApi = createScriptedTimetableApi({ connections: [buildDirectConnection({ intermediateStops })] });
  const app = await renderApp({ profile: buildHabitProfile(), timetableApi });
  await openConnection();
  return restartApp(app, { now: toInstant(time), ...createOfflineDependencies() });
}

test('shows an opened connection in progress with its next stop', async () => {
  await restartOfflineAt('08:15');

  expect(screen.getByRole('button', { name: 'On your way to Thun, Next: Köniz, 08:18' })).toBeOnTheScreen();
});

test('opens its timeline with the next stop marked', async () => {
  await restartOfflineAt('08:15');

  await pressControl(/^On your way/);

  expect(screen.getByRole('button', { name: 'Köniz, 08:18, Next stop' })).toBeOnTheScreen();
});

test.each([
  ['before it starts', '08:05'],
  ['after it arrives', '08:31'],
])('does not show it %s', async (_name, time) => {
  await restartOfflineAt(time);

  expect(screen.queryByText('On your way to Thun')).toBeNull();
});

test('keeps it dismissed after a restart', async () => {
  const app = await restartOfflineAt('08:15');

  await pressControl('Dismiss this journey');
  await restartApp(app);

  expect(screen.queryByText('On your way to Thun')).toBeNull();
});

test('keeps refreshing the list of Home while it and the lead refresh at different times', async () => {
  const connections = ['08:00', '08:20'].map((depart) => buildDirectConnection({ depart }));
  const timetableApi = createScriptedTimetableApi({ connections });
  await renderApp({ now: '2027-01-11T07:00:30Z', profile: buildHabitProfile(), timetableApi });
  await openConnection();
  await pressControl('Back');
  await advanceTime(20_000);
  await advanceTime(15_000);
  timetableApi.getConnections.mockClear();

  await advanceTime(150_000);

  expect(timetableApi.getConnections).toHaveBeenCalledTimes(3);
});
