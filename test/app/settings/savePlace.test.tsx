import { screen } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile } from '../../support/builders';
import { HOME, THUN } from '../../support/profileBuilders';
import { pressControl, readStoredProfile, renderApp, typeText } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';

/** Opens the sheet from the detail of a connection to the learned Place Thun. */
async function openSaveSheet() {
  const dependencies = await renderApp({
    profile: { ...buildHabitProfile(THUN), places: [THUN, HOME] },
    timetableApi: createScriptedTimetableApi({ connections: [buildDirectConnection()] }),
  });
  await pressControl(/departs 08:10/);
  await pressControl('Save place');
  return dependencies;
}

test('saves the destination as work in one tap', async () => {
  const dependencies = await openSaveSheet();

  await pressControl('Work');

  expect((await readStoredProfile(dependencies)).places).toEqual([{ ...THUN, kind: 'work', label: 'Work' }, HOME]);
});

test('asks before replacing the home Place', async () => {
  const dependencies = await openSaveSheet();

  await pressControl('Home, Köniz, Zentrum');

  expect(screen.getByText('Replace Home?')).toBeOnTheScreen();
  expect((await readStoredProfile(dependencies)).places).toEqual([THUN, HOME]);
});

test('replaces the home Place after the confirmation', async () => {
  const dependencies = await openSaveSheet();

  await pressControl('Home, Köniz, Zentrum');
  await pressControl('Replace');

  expect((await readStoredProfile(dependencies)).places).toEqual([{ ...THUN, kind: 'home', label: 'Home' }]);
});

test('returns to the connection after saving a custom name', async () => {
  await openSaveSheet();

  await pressControl('Another name');
  await typeText('Name', 'Parents');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Edit place' })).toBeOnTheScreen();
});
