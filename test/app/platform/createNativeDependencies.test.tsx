import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { createNativeDependencies } from '../../../src/platform/createNativeDependencies';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo/fetch', () => ({ fetch: jest.fn().mockRejectedValue(new Error('No network in tests')) }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY;
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY;
  delete process.env.EXPO_PUBLIC_DISRUPTIONS_TOKEN;
});

test('sends requests through expo/fetch, without cookies', async () => {
  const { timetableApi } = createNativeDependencies();

  await expect(timetableApi.searchStops('Bern')).rejects.toMatchObject({ kind: 'offline' });

  expect(fetch).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/transport\.opendata\.ch\/v1\/locations/),
    expect.objectContaining({ credentials: 'omit' }),
  );
});

test('has no disruption feed without its token', () => {
  expect(createNativeDependencies().disruptionFeed).toBeNull();
});

test('has a disruption feed with its token', () => {
  process.env.EXPO_PUBLIC_DISRUPTIONS_TOKEN = 'test-token';

  expect(createNativeDependencies().disruptionFeed).not.toBeNull();
});

test('has no map without a Maps key', () => {
  expect(createNativeDependencies().MapView).toBeNull();
});

test.each([
  ['EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY', 'ios'],
  ['EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY', 'android'],
])('with %s, has a map on %s only', (settingName, platform) => {
  process.env[settingName] = 'test-key';

  expect(createNativeDependencies().MapView !== null).toBe(Platform.OS === platform);
});

test('keeps a stored value for the next start', async () => {
  await createNativeDependencies().storage.setItem('settings', '{"version":1}');

  expect(await createNativeDependencies().storage.getItem('settings')).toBe('{"version":1}');
});
