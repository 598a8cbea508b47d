import { screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/http/ServiceError';
import { BERN, buildDeparture, buildStopCall, KOENIZ, SPIEZ, THUN } from '../../support/builders';
import { openStopDepartures } from '../../support/openStopDepartures';
import { advanceTime, pressControl } from '../../support/renderApp';

function buildTrip({ earlierStops = [buildStopCall({ stop: KOENIZ, time: '08:04' })], cancelled = false } = {}) {
  const stops = [
    ...earlierStops,
    buildStopCall({ stop: BERN, time: '08:10', platform: '7' }),
    buildStopCall({ stop: THUN, time: '08:30' }),
    buildStopCall({ stop: SPIEZ, time: '08:40', departPlanned: null }),
  ];
  return { line: 'IC 8', mode: 'train', direction: 'Brig', cancelled, stops };
}

async function openTrip({ trip = buildTrip(), departure = buildDeparture(), ...options } = {}) {
  const dependencies = await openStopDepartures({ departures: [departure], trip, ...options });
  await pressControl(/to Brig/);
  return dependencies;
}

function getStopLabels() {
  return screen.getAllByRole('button', { name: /, \d\d:\d\d/ }).map((row) => row.props.accessibilityLabel);
}

test('lists every stop of the tapped departure', async () => {
  await openTrip();

  expect(getStopLabels()).toEqual(['Köniz, 08:04', 'Bern, 08:10, platform 7', 'Thun, 08:30', 'Spiez, 08:40']);
});

test('marks the boarding stop with the time left', async () => {
  await openTrip();

  expect(screen.getByText('Your stop · in 10 min')).toBeOnTheScreen();
});

test('marks the next stop of a vehicle that is under way', async () => {
  await openTrip({ now: '2027-01-11T07:06:00Z' });

  expect(screen.getByRole('button', { name: 'Bern, 08:10, platform 7, Next stop' })).toBeOnTheScreen();
});

test('expands the collapsed start of a long trip', async () => {
  const earlierStops = [1, 2, 3, 4, 5].map((number) =>
    buildStopCall({ stop: { ...KOENIZ, id: `${number}`, name: `Stop ${number}` }, time: `08:0${number}` }),
  );
  await openTrip({ trip: buildTrip({ earlierStops }) });
  expect(screen.queryByText('Stop 1')).toBeNull();

  await pressControl('2 earlier stops');

  expect(screen.getByText('Stop 1')).toBeOnTheScreen();
});

test('opens the departures of a stop', async () => {
  const { timetableApi } = await openTrip();

  await pressControl('Thun, 08:30');

  expect(screen.getByRole('heading', { name: 'Thun' })).toBeOnTheScreen();
  expect(timetableApi.getDepartures).toHaveBeenLastCalledWith(THUN.id, 20, expect.anything());
});

test('stops the polling of the board behind it', async () => {
  const { timetableApi } = await openTrip();

  await advanceTime(60_000);

  expect(timetableApi.getDepartures).toHaveBeenCalledTimes(1);
});

test('says that a trip is cancelled', async () => {
  await openTrip({ trip: buildTrip({ cancelled: true }) });

  expect(screen.getByText('This trip is cancelled')).toBeOnTheScreen();
});

test('says that a running trip skips the boarding stop', async () => {
  await openTrip({ departure: buildDeparture({ cancelled: true }) });

  expect(screen.getByText('This trip does not stop at Bern')).toBeOnTheScreen();
});

test('leads back from a trip that the provider does not know', async () => {
  await openTrip({ trip: null });

  await pressControl('Back to departures');

  expect(screen.getByRole('heading', { name: 'Bern' })).toBeOnTheScreen();
});

test('recovers from an error on "Retry"', async () => {
  const getTrip = jest.fn(async () => buildTrip()).mockRejectedValueOnce(new ServiceError('server', '503'));
  await openTrip({ api: { getTrip } });

  await pressControl('Retry');

  expect(screen.getByText('Thun')).toBeOnTheScreen();
});

test('keeps the stops, with their age, when a refresh fails', async () => {
  const { timetableApi } = await openTrip();
  timetableApi.getTrip.mockRejectedValue(new ServiceError('offline', 'Network request failed'));

  await advanceTime(60_000);

  expect(screen.getByText('Thun')).toBeOnTheScreen();
  expect(screen.getByText('Offline – times as of 08:00')).toBeOnTheScreen();
});
