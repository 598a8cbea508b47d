import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { expoLocationSource } from '../../../src/platform/expoLocationSource';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const removeSubscription = jest.fn();

function buildPermission(status: string, canAskAgain: boolean): Location.LocationPermissionResponse {
  return { status, canAskAgain } as Location.LocationPermissionResponse;
}

function buildLocation(accuracy: number | null): Location.LocationObject {
  return { coords: { latitude: 46.9489, longitude: 7.4391, accuracy } } as Location.LocationObject;
}

function emitLocation(location: Location.LocationObject): void {
  const [, onLocation] = nativeLocation.watchPositionAsync.mock.calls[0];
  onLocation(location);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

describe('access', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedAccess) => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(status, canAskAgain));

    expect(await expoLocationSource.getAccess()).toBe(expectedAccess);
  });

  test('is servicesOff while location services are off, whatever the permission', async () => {
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission('denied', false));

    expect(await expoLocationSource.getAccess()).toBe('servicesOff');
  });

  test('follows a permission that is granted later in the system settings', async () => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission('denied', false));
    await expoLocationSource.getAccess();

    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission('granted', true));

    expect(await expoLocationSource.getAccess()).toBe('granted');
  });

  test('a request returns the answer to the system dialog', async () => {
    nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission('granted', true));

    expect(await expoLocationSource.requestAccess()).toBe('granted');
  });

  test('a request that the native module rejects is denied', async () => {
    nativeLocation.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity'));

    expect(await expoLocationSource.requestAccess()).toBe('denied');
  });
});

describe('last known fix', () => {
  test('keeps the accuracy of an approximate location', async () => {
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(buildLocation(2000));

    expect(await expoLocationSource.getLastKnownFix()).toEqual({ lat: 46.9489, lon: 7.4391, accuracyMeters: 2000 });
  });

  test('counts as approximate without an accuracy', async () => {
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(buildLocation(null));

    expect(await expoLocationSource.getLastKnownFix()).toMatchObject({ accuracyMeters: 5000 });
  });

  test('is null when the native module rejects', async () => {
    nativeLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await expoLocationSource.getLastKnownFix()).toBeNull();
  });
});

describe('watch', () => {
  test('reports each fix', () => {
    const onFix = jest.fn();
    expoLocationSource.watchFixes(onFix, jest.fn());

    emitLocation(buildLocation(12));

    expect(onFix).toHaveBeenCalledWith({ lat: 46.9489, lon: 7.4391, accuracyMeters: 12 });
  });

  test('reports a failure to start', async () => {
    nativeLocation.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    const onError = jest.fn();

    expoLocationSource.watchFixes(jest.fn(), onError);

    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  });

  test('removes a subscription that arrives after the stop', async () => {
    const stopWatching = expoLocationSource.watchFixes(jest.fn(), jest.fn());

    stopWatching();

    await waitFor(() => expect(removeSubscription).toHaveBeenCalledTimes(1));
  });

  test('reports no fix after the stop', () => {
    const onFix = jest.fn();
    const stopWatching = expoLocationSource.watchFixes(onFix, jest.fn());

    stopWatching();
    emitLocation(buildLocation(12));

    expect(onFix).not.toHaveBeenCalled();
  });
});
