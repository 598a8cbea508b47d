import { screen } from '@testing-library/react-native';
import { buildDirectConnection } from '../../support/builders';
import { buildJanuaryTrips, THUN } from '../../support/profileBuilders';
import { advanceTime, openTab, pressControl, renderApp } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';

async function renderWithTenEvents() {
  const dependencies = await renderApp({
    profile: { places: [THUN], tripEvents: buildJanuaryTrips(THUN, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) },
    timetableApi: createScriptedTimetableApi({ connections: [buildDirectConnection()] }),
  });
  await advanceTime(2000);
  return dependencies;
}

async function clearAll() {
  await openTab('Settings');
  await pressControl('Clear all');
  await pressControl('Clear history');
}

test('"Clear all" returns Home to the empty state', async () => {
  await renderWithTenEvents();

  await clearAll();
  await openTab('Home');

  expect(screen.getByText('Search a trip once and the app will start learning')).toBeOnTheScreen();
});

test('"Clear all" leaves no trace of the destination on disk', async () => {
  const { storage } = await renderWithTenEvents();
  expect([...storage.values.values()].join()).toContain('IC 8');

  await clearAll();
  await advanceTime(2000);

  expect([...storage.values.values()].join()).not.toMatch(/thun|IC 8/i);
});
