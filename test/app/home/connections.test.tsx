import { screen } from '@testing-library/react-native';
import {
  buildConnection,
  buildDirectConnection,
  buildHabitProfile,
  buildLeg,
  buildWalk,
  SPIEZ,
  THUN,
  toInstant,
} from '../../support/builders';
import { getDepartureTimes, openConnection } from '../../support/flows';
import { advanceTime, openTab, pressControl, readStoredProfile, renderApp, setAppState } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';

const MINUTE_MS = 60_000;

function renderHome(connections, options = {}) {
  return renderApp({
    profile: buildHabitProfile(),
    timetableApi: createScriptedTimetableApi({ connections }),
    ...options,
  });
}

function buildWalkingConnection(leave, depart, departDelay = 0) {
  return buildConnection(
    buildWalk({ depart: leave, arrive: depart }),
    buildLeg({ depart, arrive: '09:00', departDelay }),
  );
}

test('shows the next three connections', async () => {
  await renderHome(['08:05', '08:10', '08:15', '08:20'].map((depart) => buildDirectConnection({ depart })));

  expect(getDepartureTimes()).toEqual(['08:05', '08:10', '08:15']);
});

test('drops a connection at its realtime departure, not its planned one', async () => {
  const connections = [
    buildDirectConnection({ depart: '07:58' }),
    buildDirectConnection({ depart: '08:02', departDelay: 5, arriveDelay: 0 }),
    buildDirectConnection({ depart: '08:10' }),
  ];

  await renderHome(connections, { now: toInstant('08:05') });

  expect(getDepartureTimes()).toEqual(['08:02', '08:10']);
  expect(screen.getByText('+5')).toBeOnTheScreen();
});

test('counts down to the planned start of the first walk, whatever the delay', async () => {
  await renderHome([buildWalkingConnection('08:04', '08:10', 6)]);

  expect(screen.getByText('Leave in 4 min')).toBeOnTheScreen();
});

test('shows the time of the first ride, not of the walk to it', async () => {
  await renderHome([buildWalkingConnection('08:04', '08:10')]);

  expect(getDepartureTimes()).toEqual(['08:10']);
  expect(screen.getByText('6 min to Bern')).toBeOnTheScreen();
});

test('advances the countdown without a request', async () => {
  const { timetableApi } = await renderHome([buildWalkingConnection('08:04', '08:10')], {
    now: '2027-01-11T07:00:50Z',
  });

  await advanceTime(15_000);

  expect(screen.getByText('Leave in 3 min')).toBeOnTheScreen();
  expect(timetableApi.getConnections).toHaveBeenCalledTimes(1);
});

test('keeps a connection as a row after its time to leave, when the provider no longer returns it', async () => {
  const next = buildWalkingConnection('08:14', '08:20');
  const { timetableApi } = await renderHome([buildWalkingConnection('08:00', '08:06'), next]);
  timetableApi.getConnections.mockResolvedValue([next]);

  await advanceTime(MINUTE_MS + 1000);

  expect(getDepartureTimes()).toEqual(['08:20', '08:06']);
});

test('leads with the next connection when the first is cancelled', async () => {
  const connections = [buildDirectConnection({ depart: '08:05' }), buildDirectConnection({ depart: '08:10' })];
  const timetableApi = createScriptedTimetableApi({ connections });
  timetableApi.refreshConnection.mockResolvedValueOnce(buildDirectConnection({ depart: '08:05', cancelled: true }));

  await renderApp({ profile: buildHabitProfile(), timetableApi });

  expect(getDepartureTimes()).toEqual(['08:10', '08:05']);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('leads with the next connection when the first misses its transfer', async () => {
  const missed = buildConnection(
    buildLeg({ depart: '08:05', arrive: '08:20', departDelay: 9 }),
    buildLeg({ from: THUN, to: SPIEZ, depart: '08:25', arrive: '08:35' }),
  );

  await renderHome([missed, buildDirectConnection({ depart: '08:15' })]);

  expect(getDepartureTimes()).toEqual(['08:15', '08:05']);
  expect(screen.getByText('Transfer missed')).toBeOnTheScreen();
});

test('shows the day of a connection after midnight', async () => {
  await renderHome([buildDirectConnection({ date: '2027-01-12', depart: '00:23', arrive: '00:45' })], {
    now: toInstant('22:00'),
  });

  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});

test('logs a home_tap event for an opened connection', async () => {
  const app = await renderHome([buildDirectConnection()]);

  await openConnection();

  const { tripEvents } = await readStoredProfile(app);
  expect(tripEvents.filter(({ source }) => source === 'home_tap')).toMatchObject([{ minuteOfDay: 480 }]);
});

test('offers to include boats when only a boat gets there', async () => {
  await renderHome([buildDirectConnection({ mode: 'boat' })]);

  await pressControl('Include boats');

  expect(getDepartureTimes()).toEqual(['08:10']);
});

test('keeps leading with a walk until the next refresh replaces it', async () => {
  const walk = buildConnection(buildWalk({ depart: '08:00', arrive: '08:09' }));
  await renderHome([walk], { now: '2027-01-11T07:00:50Z' });

  await advanceTime(15_000);

  expect(screen.getByText('Leave now')).toBeOnTheScreen();
});

describe('refreshing', () => {
  test('requests the connections every minute', async () => {
    const { timetableApi } = await renderHome([buildDirectConnection()]);

    await advanceTime(MINUTE_MS + 1000);

    expect(timetableApi.getConnections).toHaveBeenCalledTimes(2);
  });

  test('requests nothing while another tab is shown', async () => {
    const { timetableApi } = await renderHome([buildDirectConnection()]);
    await openTab('Settings');

    await advanceTime(3 * MINUTE_MS);

    expect(timetableApi.getConnections).toHaveBeenCalledTimes(1);
  });

  test('requests nothing in the background', async () => {
    const { timetableApi } = await renderHome([buildDirectConnection()]);
    await setAppState('background');

    await advanceTime(3 * MINUTE_MS);

    expect(timetableApi.getConnections).toHaveBeenCalledTimes(1);
  });

  test('requests the connections on return to the foreground', async () => {
    const { timetableApi } = await renderHome([buildDirectConnection()]);
    await setAppState('background');

    await setAppState('active');

    expect(timetableApi.getConnections).toHaveBeenCalledTimes(2);
  });
});
