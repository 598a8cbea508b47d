import { act, screen } from '@testing-library/react-native';
import { buildDirectConnection, buildHabitProfile, KOENIZ, toInstant } from '../../support/builders';
import { getDepartureTimes } from '../../support/flows';
import { advanceTime, pressControl, renderApp, restartApp } from '../../support/renderApp';
import {
  createFailingTimetableApi,
  createOfflineDependencies,
  createPendingPromise,
  createScriptedLocationSource,
  createScriptedTimetableApi,
} from '../../support/scriptedFakes';
import { returnToApp } from '../../support/skipTime';

const connections = [buildDirectConnection({ depart: '08:10', arrive: '08:30' })];

function fillCache() {
  return renderApp({ profile: buildHabitProfile(), timetableApi: createScriptedTimetableApi({ connections }) });
}

function createUnresponsiveTimetableApi() {
  const timetableApi = createScriptedTimetableApi();
  Object.values(timetableApi).forEach((method) => method.mockImplementation(createPendingPromise));
  return timetableApi;
}

test('shows cached connections before any request has ended', async () => {
  await restartApp(await fillCache(), { now: toInstant('08:05'), timetableApi: createUnresponsiveTimetableApi() });

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('awaits only the connection request without a cache', async () => {
  const timetableApi = createUnresponsiveTimetableApi();
  timetableApi.getConnections.mockResolvedValue(connections);
  const disruptionFeed = { listDisruptions: createPendingPromise };

  await renderApp({ profile: buildHabitProfile(), timetableApi, disruptionFeed });

  expect(getDepartureTimes()).toEqual(['08:10']);
  expect(timetableApi.getConnections).toHaveBeenCalledTimes(1);
});

test('shows a skeleton instead of connections cached at another origin while they load', async () => {
  const locationSource = createScriptedLocationSource({ position: KOENIZ });

  await restartApp(await fillCache(), { locationSource, timetableApi: createUnresponsiveTimetableApi() });

  expect(getDepartureTimes()).toEqual([]);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('labels connections cached at another origin with that origin while offline', async () => {
  const locationSource = createScriptedLocationSource({ position: KOENIZ });

  await restartApp(await fillCache(), { locationSource, ...createOfflineDependencies() });

  expect(screen.getByText('From Bern')).toBeOnTheScreen();
});

test('keeps a departed connection offline until it arrives', async () => {
  await restartApp(await fillCache(), { now: toInstant('08:20'), ...createOfflineDependencies() });

  expect(screen.getByText('Departed')).toBeOnTheScreen();
});

test('shows the cache, the banner and a retry toast during an outage', async () => {
  await restartApp(await fillCache(), { now: toInstant('08:05'), timetableApi: createFailingTimetableApi('server') });

  expect(getDepartureTimes()).toEqual(['08:10']);
  expect(screen.getByText('Offline – times as of 08:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('keeps the stored cache through a failed refresh', async () => {
  const app = await restartApp(await fillCache(), {
    now: toInstant('08:02'),
    timetableApi: createFailingTimetableApi(),
  });

  await restartApp(app, { now: toInstant('08:05'), ...createOfflineDependencies() });

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('shows an error, not an empty result, during an outage without a cache', async () => {
  await renderApp({ profile: buildHabitProfile(), timetableApi: createFailingTimetableApi('server') });

  expect(screen.getByText('The service is unavailable right now')).toBeOnTheScreen();
  expect(screen.queryByText('No connections found')).toBeNull();
});

test('loads the connections on Retry', async () => {
  const { timetableApi } = await renderApp({ profile: buildHabitProfile(), timetableApi: createFailingTimetableApi() });
  timetableApi.getConnections.mockResolvedValue(connections);

  await pressControl('Retry');

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('loads the connections when the network returns', async () => {
  const { timetableApi, networkMonitor } = await renderApp({
    profile: buildHabitProfile(),
    ...createOfflineDependencies(),
  });
  timetableApi.getConnections.mockResolvedValue(connections);

  act(() => networkMonitor.setOnline(true));
  await advanceTime();

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('shows cached connections while the phone has no fix yet', async () => {
  const locationSource = createScriptedLocationSource({ position: null });

  await restartApp(await fillCache(), { locationSource, ...createOfflineDependencies() });

  expect(getDepartureTimes()).toEqual(['08:10']);
  expect(screen.getByText('From Bern')).toBeOnTheScreen();
});

test('shows a skeleton, not the failure of hours ago, while it refreshes after a return', async () => {
  const { timetableApi } = await restartApp(await fillCache(), {
    now: toInstant('08:05'),
    timetableApi: createFailingTimetableApi(),
  });
  timetableApi.getConnections.mockImplementation(createPendingPromise);

  await returnToApp(9 * 3_600_000);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
