import { screen } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile, toInstant } from '../../support/builders';
import { getDepartureTimes } from '../../support/flows';
import { renderApp, restartApp } from '../../support/renderApp';
import { createOfflineDependencies, createScriptedTimetableApi } from '../../support/scriptedFakes';

test('check 9: Home shows the cached connections under the offline banner with the cache time', async () => {
  const timetableApi = createScriptedTimetableApi({ connections: [buildDirectConnection({ depart: '08:10' })] });
  const app = await renderApp({ profile: buildHabitProfile(), timetableApi, now: toInstant('08:00') });

  await restartApp(app, { now: toInstant('08:07'), ...createOfflineDependencies() });

  expect(screen.getByText('Offline – times as of 08:00')).toBeOnTheScreen();
  expect(getDepartureTimes()).toEqual(['08:10']);
});
