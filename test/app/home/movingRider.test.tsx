import { act, screen } from '@testing-library/react-native';
import { BERN, buildHabitProfile, OFFICE } from '../../support/builders';
import { moveNorth } from '../../support/profileBuilders';
import { advanceTime, openTab, renderApp } from '../../support/renderApp';
import {
  createPendingPromise,
  createScriptedLocationSource,
  createScriptedTimetableApi,
} from '../../support/scriptedFakes';
import { returnToApp } from '../../support/skipTime';

async function moveRider({ locationSource }, position, durationMs = 0) {
  act(() => locationSource.moveTo(position));
  await advanceTime(durationMs);
}

/** Moves 100 m every 4 s for 40 s. */
async function rideTrain(app) {
  for (let step = 1; step <= 10; step++) await moveRider(app, moveNorth(OFFICE, step * 100), 4000);
}

test('requests connections every 30 s on a train, not for every fix', async () => {
  const app = await renderApp({ profile: buildHabitProfile() });

  await rideTrain(app);

  expect(app.timetableApi.getConnections).toHaveBeenCalledTimes(3);
});

test('routes from the last fix once the train has stopped', async () => {
  const app = await renderApp({ profile: buildHabitProfile() });
  await rideTrain(app);

  await advanceTime(30_000);

  expect(app.timetableApi.getConnections.mock.lastCall[0].from).toEqual({ lat: 46.957, lon: 7.4495 });
});

test('routes from the new position at once on return to the foreground', async () => {
  const app = await renderApp({ profile: buildHabitProfile() });
  await moveRider(app, moveNorth(OFFICE, 100));
  await returnToApp(1000);

  await moveRider(app, { lat: 46.97, lon: 7.46 });

  expect(app.timetableApi.getConnections.mock.lastCall[0].from).toEqual({ lat: 46.97, lon: 7.46 });
});

test('requests no nearby stops while another tab is shown', async () => {
  const app = await renderApp({ profile: buildHabitProfile() });
  await openTab('Settings');

  await rideTrain(app);

  expect(app.timetableApi.getNearbyStops).toHaveBeenCalledTimes(1);
});

test('keeps routing from the station while the rider walks along its platform', async () => {
  const app = await renderApp({
    profile: buildHabitProfile(),
    locationSource: createScriptedLocationSource({ position: BERN }),
    timetableApi: createScriptedTimetableApi({ nearbyStops: [BERN] }),
  });
  app.timetableApi.getNearbyStops.mockImplementation(createPendingPromise);

  await moveRider(app, moveNorth(BERN, 100), 31_000);

  expect(screen.getByRole('button', { name: 'Departures from Bern' })).toBeOnTheScreen();
});
