import { act, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ServiceError } from '../../src/services/http/ServiceError';
import { PartialResultError } from '../../src/services/sharedMobility/PartialResultError';
import { THUN, toInstant } from '../support/builders';
import { buildBikeStation, buildSharedCar } from '../support/feedBuilders';
import { advanceTime, openTab, pressControl, renderApp } from '../support/renderApp';
import { createScriptedNetworkMonitor, createScriptedSharedMobilityApi } from '../support/scriptedFakes';

const REFRESH_INTERVAL_MS = 60_000;
const SERVER_ERROR = new ServiceError('server', 'Request failed with status 500');
const CASINO_ROW = 'Casino-Parking, Mobility, 1 free, 240 m · 3 min on foot';

async function renderMap({ cars = [buildSharedCar()], bikeStations = [], apiOverrides = {}, ...options } = {}) {
  const sharedMobilityApi = { ...createScriptedSharedMobilityApi({ cars, bikeStations }), ...apiOverrides };
  const dependencies = await renderApp({ sharedMobilityApi, ...options });
  await openTab('Map');
  return dependencies;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function neverResolve() {
  return new Promise(() => undefined);
}

describe('nearest cars', () => {
  test('shows the cars of one station in one row', async () => {
    await renderMap({ cars: [buildSharedCar(), buildSharedCar({ index: 1 })] });

    expect(getButton('Casino-Parking, Mobility, 2 free, 240 m · 3 min on foot')).toBeOnTheScreen();
  });

  test('shows cars while the bikes are still loading', async () => {
    await renderMap({ apiOverrides: { getNearbyBikeStations: neverResolve } });

    expect(getButton(CASINO_ROW)).toBeOnTheScreen();
  });

  test('shows a skeleton until the first response', async () => {
    await renderMap({ apiOverrides: { getNearbyCars: neverResolve } });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('says that no car is free when all are booked', async () => {
    await renderMap({ cars: [buildSharedCar({ available: false })] });

    expect(screen.getByText('No free cars within 2 km')).toBeOnTheScreen();
  });

  test('shows an error, not "No free cars", when the first request fails', async () => {
    await renderMap({ apiOverrides: { getNearbyCars: jest.fn().mockRejectedValue(SERVER_ERROR) } });

    expect(screen.getAllByText('The service is unavailable right now')).not.toHaveLength(0);
    expect(screen.queryByText('No free cars within 2 km')).toBeNull();
  });

  test('says that it is offline when it has no cars to show', async () => {
    await renderMap({
      apiOverrides: {
        getNearbyCars: jest.fn().mockRejectedValue(new ServiceError('offline', 'Network request failed')),
      },
      networkMonitor: createScriptedNetworkMonitor({ isOnline: false }),
    });

    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  });

  test('keeps the rows under a banner when offline', async () => {
    const { networkMonitor } = await renderMap();

    act(() => networkMonitor.setOnline(false));

    expect(screen.getByText('Offline – availability may have changed')).toBeOnTheScreen();
    expect(getButton(CASINO_ROW)).toBeOnTheScreen();
  });
});

describe('another area', () => {
  const thunCar = buildSharedCar({ stationName: 'Thun Bahnhof', lat: THUN.lat, lon: THUN.lon });

  /** The map stays on the office, and the rider moves to Thun. */
  async function renderMapAwayFromRider() {
    const { locationSource } = await renderMap({ cars: [buildSharedCar(), thunCar] });
    act(() => locationSource.moveTo(THUN));
    await advanceTime();
  }

  test('offers no other area while the map shows the rider', async () => {
    await renderMap();

    expect(screen.queryByText('Cars in this area')).toBeNull();
  });

  test("lists the cars around the map's centre without a walking time", async () => {
    await renderMapAwayFromRider();

    await pressControl('Cars in this area');

    expect(getButton('Casino-Parking, Mobility, 1 free, 240 m')).toBeOnTheScreen();
  });

  test('returns to the cars near the rider', async () => {
    await renderMapAwayFromRider();
    await pressControl('Cars in this area');

    await pressControl('Cars near me');

    expect(getButton(/^Thun Bahnhof, Mobility, 1 free/)).toBeOnTheScreen();
  });
});

describe('selected station', () => {
  test('shows the availability, walk and provider of a bike station', async () => {
    await renderMap({ cars: [], bikeStations: [buildBikeStation()] });

    await pressControl('Kornhausplatz, Velospot, 8 bikes available');

    expect(screen.getByText('8 bikes available')).toBeOnTheScreen();
    expect(screen.getByText('240 m · 3 min on foot')).toBeOnTheScreen();
    expect(screen.getByText('Velospot')).toBeOnTheScreen();
  });

  test('marks a booked station with a count of 0', async () => {
    await renderMap({ cars: [buildSharedCar({ available: false })] });

    expect(within(getButton('Casino-Parking, Mobility, Booked, no car free')).getByText('0')).toBeOnTheScreen();
  });

  test("opens the provider's app link", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderMap({ cars: [buildSharedCar({ appUrl: 'https://apps.example/mobility' })] });
    await pressControl(CASINO_ROW);

    await pressControl('Open the Mobility app');

    expect(openUrl).toHaveBeenCalledWith('https://apps.example/mobility');
  });

  test('says when the link cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
    await renderMap({ cars: [buildSharedCar({ appUrl: 'https://apps.example/mobility' })] });
    await pressControl(CASINO_ROW);

    await pressControl('Open the Mobility app');

    expect(screen.getByText('The link could not be opened')).toBeOnTheScreen();
  });
});

describe('known provider faults', () => {
  test('marks a status that is 20 minutes old', async () => {
    await renderMap({ cars: [buildSharedCar({ updatedAt: toInstant('07:40') })] });

    expect(screen.getByText('Mobility · 1 free · may be outdated')).toBeOnTheScreen();
  });

  test('after one failed query, shows the new cars, keeps the others and offers a retry', async () => {
    const electricCar = buildSharedCar({ stationName: 'Erlachstrasse', providerName: 'edrive', distanceMeters: 500 });
    const { sharedMobilityApi } = await renderMap({ cars: [buildSharedCar(), electricCar] });
    const refreshedCars = [buildSharedCar(), buildSharedCar({ index: 1 })];
    sharedMobilityApi.getNearbyCars.mockRejectedValue(new PartialResultError(refreshedCars, SERVER_ERROR));

    await advanceTime(REFRESH_INTERVAL_MS);

    expect(screen.getByText('Mobility · 2 free')).toBeOnTheScreen();
    expect(screen.getByText('edrive · 1 free')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test('keeps the cars after an empty provider list or a truncated body', async () => {
    const { sharedMobilityApi } = await renderMap();
    sharedMobilityApi.getNearbyCars.mockRejectedValue(
      new ServiceError('invalidResponse', 'The provider list is empty'),
    );

    await advanceTime(REFRESH_INTERVAL_MS);

    expect(getButton(CASINO_ROW)).toBeOnTheScreen();
    expect(screen.getByText('The service sent an unreadable answer')).toBeOnTheScreen();
  });
});
