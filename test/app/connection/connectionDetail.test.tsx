import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ServiceError } from '../../../src/services/http/ServiceError';
import {
  buildConnection,
  buildDirectConnection,
  buildLeg,
  buildStopCall,
  buildWalk,
  KOENIZ,
  SPIEZ,
  THUN,
  toInstant,
} from '../../support/builders';
import { openConnection, searchDestination } from '../../support/flows';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { createScriptedTimetableApi } from '../../support/scriptedFakes';

const REFRESH_MS = 61_000;

async function renderDetail(connection, destinationName = 'Thun') {
  const app = await renderApp({ timetableApi: createScriptedTimetableApi({ connections: [connection] }) });
  await searchDestination(destinationName);
  await openConnection();
  return app;
}

async function refreshTo({ timetableApi }, connection) {
  timetableApi.refreshConnection.mockResolvedValue(connection);
  await advanceTime(REFRESH_MS);
}

function buildTransferConnection(arriveDelay) {
  return buildConnection(
    buildLeg({ arrive: '08:30', arriveDelay }),
    buildLeg({ from: THUN, to: SPIEZ, line: 'RE 1', depart: '08:36', arrive: '08:46' }),
  );
}

test('shows the line, the direction and both platforms', async () => {
  await renderDetail(buildDirectConnection({ platform: '7', arrivalPlatform: '2' }));

  for (const text of ['IC 8', 'to Brig', 'Pl. 7', 'Pl. 2']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows the planned time, the delay and the realtime time', async () => {
  await renderDetail(buildDirectConnection({ departDelay: 3, arriveDelay: 0 }));

  for (const text of ['08:10', '+3', '08:13']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('marks times without realtime data as planned', async () => {
  await renderDetail(buildDirectConnection({ departDelay: null }));

  expect(screen.getAllByText('planned')).toHaveLength(2);
});

test('labels the start of a first walk as the time to leave', async () => {
  await renderDetail(buildConnection(buildWalk({ depart: '08:04', arrive: '08:10' }), buildLeg()));

  expect(screen.getByText('Walk 6 min')).toBeOnTheScreen();
  expect(screen.getByText('Leave at 08:04')).toBeOnTheScreen();
});

test('arrives at the end of a last walk', async () => {
  await renderDetail(buildConnection(buildLeg(), buildWalk({ from: THUN, depart: '08:30', arrive: '08:34' })));

  expect(screen.getByText('Arrive at 08:34')).toBeOnTheScreen();
});

test('shows intermediate stops only when they are expanded', async () => {
  await renderDetail(buildDirectConnection({ intermediateStops: [buildStopCall({ stop: KOENIZ, time: '08:18' })] }));
  expect(screen.queryByText('Köniz')).toBeNull();

  await pressControl(/1 stop/);

  expect(screen.getByText('Köniz')).toBeOnTheScreen();
});

test('strikes through a ride that a refresh finds cancelled', async () => {
  const app = await renderDetail(buildDirectConnection());

  await refreshTo(app, buildDirectConnection({ cancelled: true }));

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('08:10')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('shows a changed platform beside the old one struck through', async () => {
  const app = await renderDetail(buildDirectConnection({ platform: '7' }));

  await refreshTo(app, buildDirectConnection({ platform: '9' }));

  expect(screen.getByText('Pl. 9')).toBeOnTheScreen();
  expect(screen.getByText('Pl. 7')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('writes a refresh to the list that it came from', async () => {
  const app = await renderDetail(buildDirectConnection());
  await refreshTo(app, buildDirectConnection({ cancelled: true }));

  await pressControl('Back');

  expect(screen.getByTestId('connection')).toHaveTextContent(/Cancelled/);
});

test('keeps the timeline under a retry toast when a refresh fails', async () => {
  const { timetableApi } = await renderDetail(buildDirectConnection());
  timetableApi.refreshConnection.mockRejectedValue(new ServiceError('timeout', 'Scripted failure'));

  await advanceTime(REFRESH_MS);

  expect(screen.getByText('08:10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  [0, '6 min to change'],
  [5, 'Transfer at risk'],
  [8, 'Transfer missed'],
])('describes a 6 min transfer after a delay of %i min as "%s"', async (arriveDelay, expectedText) => {
  await renderDetail(buildTransferConnection(arriveDelay), 'Spiez');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('searches onward from the stop of a missed transfer, at the realtime arrival', async () => {
  const { timetableApi } = await renderDetail(buildTransferConnection(8), 'Spiez');

  await pressControl('Connections from Thun');

  const expectedRequest = { from: '8507100', to: '8507483', dateTime: new Date(toInstant('08:38')) };
  expect(timetableApi.getConnections.mock.lastCall[0]).toMatchObject(expectedRequest);
});

test('opens the departures of a stop', async () => {
  const { timetableApi } = await renderDetail(buildDirectConnection());

  await pressControl(/^Thun, 08:30/);

  expect(timetableApi.getDepartures.mock.lastCall[0]).toBe('8507100');
});

test('shares the connection as plain text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderDetail(buildDirectConnection({ departDelay: 2, arriveDelay: 0, direction: 'Brig & <Visp>' }));

  await pressControl('Share');

  const message = 'Bern → Thun\nMon 11 Jan\n\nIC 8 to Brig & <Visp>\n08:10 (+2) Bern, Pl. 7\n08:30 Thun';
  expect(share).toHaveBeenCalledWith({ message });
});
