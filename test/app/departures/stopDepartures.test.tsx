import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ServiceError } from '../../../src/services/http/ServiceError';
import { BERN, buildDeparture, toInstant } from '../../support/builders';
import { openStopDepartures } from '../../support/openStopDepartures';
import { advanceTime, pressControl, setAppState } from '../../support/renderApp';

const MINUTE_MS = 60_000;
const TRAM = buildDeparture({ mode: 'tram', line: '9', destination: 'Wabern' });

describe('a row', () => {
  test('reads as one sentence', async () => {
    await openStopDepartures({ departures: [buildDeparture({ realtime: toInstant('08:13') })] });

    const name = 'Train IC 8, to Brig, departs 08:10, 3 minutes late, platform 7, 13 min';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the planned and the realtime time in Swiss time', async () => {
    await openStopDepartures({ departures: [buildDeparture({ realtime: '2027-01-11T07:13:00.000Z' })] });

    expect(screen.getByText('08:10')).toBeOnTheScreen();
    expect(screen.getByText('08:13')).toBeOnTheScreen();
  });

  test('says "planned" without realtime data', async () => {
    await openStopDepartures({ departures: [buildDeparture({ realtime: null })] });

    expect(screen.getByText('planned')).toBeOnTheScreen();
  });

  test('is struck through and says "Cancelled", not "planned", when cancelled', async () => {
    await openStopDepartures({ departures: [buildDeparture({ cancelled: true })] });

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText('08:10')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.queryByText('planned')).toBeNull();
  });

  test('has no platform label without a platform', async () => {
    await openStopDepartures({ departures: [buildDeparture({ platform: null })] });

    expect(screen.queryByText(/Pl\./)).toBeNull();
  });

  test('names the day of a distant departure on another day', async () => {
    await openStopDepartures({ departures: [buildDeparture({ planned: toInstant('05:30', '2027-01-12') })] });

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  });

  test('counts down without a request', async () => {
    const { timetableApi } = await openStopDepartures({ departures: [buildDeparture()], now: '2027-01-11T07:00:50Z' });

    await advanceTime(11_000);

    expect(screen.getByText('9 min')).toBeOnTheScreen();
    expect(timetableApi.getDepartures).toHaveBeenCalledTimes(1);
  });
});

describe('a vehicle planned for 07:58 and 10 minutes late', () => {
  const departures = [buildDeparture({ planned: toInstant('07:58'), realtime: toInstant('08:08') }), TRAM];

  test('is still listed at 08:08', async () => {
    await openStopDepartures({ departures, now: toInstant('08:08') });

    expect(screen.getByRole('button', { name: /to Brig.*now$/ })).toBeOnTheScreen();
  });

  test('leaves the list at 08:09', async () => {
    await openStopDepartures({ departures, now: '2027-01-11T07:08:55Z' });

    await advanceTime(6000);

    expect(screen.queryByText('Brig')).toBeNull();
  });
});

describe('a refresh', () => {
  async function openBoardWithPendingDelay() {
    const dependencies = await openStopDepartures({ departures: [buildDeparture()] });
    dependencies.timetableApi.getDepartures.mockResolvedValue([buildDeparture({ realtime: toInstant('08:14') })]);
    return dependencies;
  }

  test('happens after 60 seconds', async () => {
    await openBoardWithPendingDelay();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('+4')).toBeOnTheScreen();
  });

  test('happens on a pull', async () => {
    await openBoardWithPendingDelay();

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await advanceTime();

    expect(screen.getByText('+4')).toBeOnTheScreen();
  });

  test('keeps a row mounted, and with it the scroll position, when its delay changes', async () => {
    await openBoardWithPendingDelay();
    const row = screen.getByText('Brig');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('+4')).toBeOnTheScreen();
    expect(row).toBeOnTheScreen();
  });

  test('does not happen in the background', async () => {
    const { timetableApi } = await openBoardWithPendingDelay();

    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);

    expect(timetableApi.getDepartures).toHaveBeenCalledTimes(1);
  });
});

describe('the mode filter', () => {
  test('is absent when the board has one mode', async () => {
    await openStopDepartures({ departures: [buildDeparture()] });

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('fills the board with departures of the selected mode', async () => {
    const getDeparturesOfMode = jest.fn(async () => [TRAM, { ...TRAM, destination: 'Wankdorf' }]);
    await openStopDepartures({ departures: [buildDeparture(), TRAM], api: { getDeparturesOfMode } });

    await pressControl('Tram', 'checkbox');

    expect(getDeparturesOfMode).toHaveBeenCalledWith(BERN.id, 'tram', 20, expect.anything());
    expect(screen.getByText('Wankdorf')).toBeOnTheScreen();
    expect(screen.queryByText('Brig')).toBeNull();
  });

  test('filters the rows at hand when its request fails', async () => {
    const getDeparturesOfMode = () => Promise.reject(new ServiceError('offline', 'Network request failed'));
    await openStopDepartures({ departures: [buildDeparture(), TRAM], api: { getDeparturesOfMode } });

    await pressControl('Tram', 'checkbox');

    expect(screen.getByText('Wabern')).toBeOnTheScreen();
    expect(screen.queryByText('Brig')).toBeNull();
  });

  test('is cleared by "All"', async () => {
    await openStopDepartures({ departures: [buildDeparture(), TRAM] });
    await pressControl('Tram', 'checkbox');

    await pressControl('All', 'checkbox');

    expect(screen.getByText('Brig')).toBeOnTheScreen();
  });
});

test('the header button opens the map', async () => {
  await openStopDepartures({ departures: [TRAM] });

  await pressControl('Show on map');

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

describe('states', () => {
  test('shows a skeleton until the first response', async () => {
    await openStopDepartures({ api: { getDepartures: () => new Promise(() => {}) } });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('offers a search from a stop without departures', async () => {
    await openStopDepartures({ departures: [] });

    expect(screen.getByText('No departures in the next 24 hours')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search a trip from here' })).toBeOnTheScreen();
  });

  test('shows an error, not an empty board, when the first request fails', async () => {
    await openStopDepartures({ api: { getDepartures: () => Promise.reject(new ServiceError('server', '503')) } });

    expect(screen.getByText('The service is unavailable right now')).toBeOnTheScreen();
    expect(screen.queryByText(/No departures/)).toBeNull();
  });

  test('recovers from an error on "Retry"', async () => {
    const getDepartures = jest.fn(async () => [TRAM]).mockRejectedValueOnce(new ServiceError('timeout', 'Timeout'));
    await openStopDepartures({ api: { getDepartures } });

    await pressControl('Retry');

    expect(screen.getByText('Wabern')).toBeOnTheScreen();
  });

  test.each([
    ['rateLimited', 'The service is busy right now'],
    ['server', 'The service is unavailable right now'],
  ])('keeps the rows, with a toast and their age, when a refresh fails as %s', async (kind, message) => {
    const { timetableApi } = await openStopDepartures({ departures: [TRAM] });
    timetableApi.getDepartures.mockRejectedValue(new ServiceError(kind, 'Request failed'));

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Wabern')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Offline – times as of 08:00')).toBeOnTheScreen();
  });

  test('shows the offline banner as soon as the network is lost', async () => {
    const { networkMonitor } = await openStopDepartures({ departures: [TRAM] });

    act(() => networkMonitor.setOnline(false));

    expect(screen.getByText('Offline – times as of 08:00')).toBeOnTheScreen();
  });
});
