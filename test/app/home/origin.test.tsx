import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BERN, buildEndpoint, buildHabitProfile, buildPlace, KOENIZ } from '../../support/builders';
import { advanceTime, pressControl, renderApp, setAppState, typeText } from '../../support/renderApp';
import { createScriptedLocationSource, createScriptedTimetableApi } from '../../support/scriptedFakes';

function renderHome(locationOptions = {}, { settings = {}, nearbyStops = [] } = {}) {
  return renderApp({
    profile: { ...buildHabitProfile(), settings },
    locationSource: createScriptedLocationSource(locationOptions),
    timetableApi: createScriptedTimetableApi({ nearbyStops }),
  });
}

function getRequestedOrigin({ timetableApi }) {
  return timetableApi.getConnections.mock.lastCall[0].from;
}

async function pickOrigin(buttonName, stopName) {
  await pressControl(buttonName);
  await typeText('Stop', stopName);
  await pressControl(stopName);
}

test('routes from the last known position before a fix arrives', async () => {
  const app = await renderHome({ reportsFix: false });

  expect(getRequestedOrigin(app)).toEqual({ lat: 46.948, lon: 7.4495 });
});

test('routes again from a fix that differs from the last known position', async () => {
  const app = await renderHome({ reportsFix: false });

  act(() => app.locationSource.moveTo({ lat: 46.95, lon: 7.452 }));
  await advanceTime();

  expect(getRequestedOrigin(app)).toEqual({ lat: 46.95, lon: 7.452 });
});

test('makes no request for GPS noise', async () => {
  const { locationSource, timetableApi } = await renderHome();

  act(() => locationSource.moveTo({ lat: 46.9481, lon: 7.4497 }));
  await advanceTime();

  expect(timetableApi.getConnections).toHaveBeenCalledTimes(1);
});

test('routes from a railway station within 200 m', async () => {
  const app = await renderHome({ position: { lat: 46.95, lon: 7.44 } }, { nearbyStops: [BERN] });

  expect(getRequestedOrigin(app)).toBe('8507000');
  expect(screen.getByRole('button', { name: 'Departures from Bern' })).toBeOnTheScreen();
});

test('routes from the position when the station is farther away', async () => {
  const app = await renderHome({}, { nearbyStops: [BERN] });

  expect(getRequestedOrigin(app)).toEqual({ lat: 46.948, lon: 7.4495 });
});

test('routes from the last manual origin when location is denied', async () => {
  const app = await renderHome({ access: 'denied' }, { settings: { lastOrigin: buildEndpoint(KOENIZ) } });

  expect(getRequestedOrigin(app)).toBe('8507083');
});

test('routes from the stop chosen in the origin picker', async () => {
  const app = await renderHome({ access: 'denied' });

  await pickOrigin('Choose a starting point', 'Bern');

  expect(getRequestedOrigin(app)).toBe('8507000');
});

test('prefers a picked origin to the device position', async () => {
  await renderHome();

  await pickOrigin('From your location', 'Köniz');

  expect(screen.getByText('From Köniz')).toBeOnTheScreen();
});

test('returns from a picked origin to the device position at the next opening', async () => {
  await renderHome();
  await pickOrigin('From your location', 'Köniz');

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByText('From your location')).toBeOnTheScreen();
});

test('uses the position once access is granted in the system settings', async () => {
  const app = await renderHome({ access: 'blocked' });
  await setAppState('background');

  app.locationSource.setAccess('granted');
  await setAppState('active');

  expect(getRequestedOrigin(app)).toEqual({ lat: 46.948, lon: 7.4495 });
});

test('opens the system settings when only they can grant access', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderHome({ access: 'blocked' });

  await pressControl('Use my location');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('says when location services are off', async () => {
  await renderHome({ access: 'servicesOff' });

  expect(screen.getByText('Location services are off on this phone.')).toBeOnTheScreen();
});

test('says when the position is approximate', async () => {
  await renderHome({ accuracyMeters: 3000 });

  expect(screen.getByText(/^Your location is approximate/)).toBeOnTheScreen();
});

test('asks a new rider for the position in Search, not at the start', async () => {
  const { locationSource } = await renderApp({
    locationSource: createScriptedLocationSource({ access: 'undetermined' }),
  });
  expect(locationSource.requestAccess).not.toHaveBeenCalled();

  await pressControl('Search');

  expect(locationSource.requestAccess).toHaveBeenCalledTimes(1);
});

test('routes to the position of a Place from its own stop', async () => {
  const home = buildPlace({ stop: KOENIZ, kind: 'home', lat: 46.93 });

  const { timetableApi } = await renderApp({
    profile: buildHabitProfile(home),
    locationSource: createScriptedLocationSource({ position: KOENIZ }),
    timetableApi: createScriptedTimetableApi({ nearbyStops: [KOENIZ] }),
  });

  expect(timetableApi.getConnections.mock.lastCall[0]).toMatchObject({
    from: '8507083',
    to: { lat: 46.93, lon: 7.4152 },
  });
});
