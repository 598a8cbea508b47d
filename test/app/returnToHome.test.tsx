import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time/duration';
import { buildDirectConnection, buildHabitProfile } from '../support/builders';
import { openConnection } from '../support/flows';
import { openTab, pressControl, renderApp, typeText } from '../support/renderApp';
import { createScriptedTimetableApi } from '../support/scriptedFakes';
import { returnToApp } from '../support/skipTime';

async function renderHome() {
  const timetableApi = createScriptedTimetableApi({ connections: [buildDirectConnection()] });
  await renderApp({ profile: buildHabitProfile(), timetableApi });
}

test("opens on Home in the evening, not on the morning's connection", async () => {
  await renderHome();
  await openConnection();

  await returnToApp(9 * HOUR_MS);

  expect(screen.getByRole('heading', { name: 'Thun' })).toBeOnTheScreen();
});

test('stays on the connection after a short absence', async () => {
  await renderHome();
  await openConnection();

  await returnToApp(HOUR_MS);

  expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
});

test('asks before it discards a typed name', async () => {
  await renderHome();
  await openTab('Settings');
  await pressControl(/^Thun/);
  await typeText('Name', 'Lake');

  await returnToApp(9 * HOUR_MS);

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
