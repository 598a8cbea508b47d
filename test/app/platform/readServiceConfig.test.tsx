import { readServiceConfig } from '../../../src/platform/readServiceConfig';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_DISRUPTIONS_TOKEN;
  delete process.env.EXPO_PUBLIC_TIMETABLE_BASE_URL;
});

test("defaults to the providers' addresses and no tokens", () => {
  expect(readServiceConfig()).toEqual({
    timetableBaseUrl: 'https://transport.opendata.ch',
    tripUpdatesUrl: 'https://api.opentransportdata.swiss/la/gtfs-rt',
    tripUpdatesToken: null,
    disruptionsUrl: 'https://api.opentransportdata.swiss/la/siri-sx-unplanned',
    disruptionsToken: null,
    sharedMobilityBaseUrl: 'https://api.sharedmobility.ch',
  });
});

test('reads a token', () => {
  process.env.EXPO_PUBLIC_DISRUPTIONS_TOKEN = 'test-token';

  expect(readServiceConfig().disruptionsToken).toBe('test-token');
});

test('treats an empty token as absent', () => {
  process.env.EXPO_PUBLIC_DISRUPTIONS_TOKEN = '';

  expect(readServiceConfig().disruptionsToken).toBeNull();
});

test('removes the trailing slash of a base URL', () => {
  process.env.EXPO_PUBLIC_TIMETABLE_BASE_URL = 'https://proxy.example/timetable/';

  expect(readServiceConfig().timetableBaseUrl).toBe('https://proxy.example/timetable');
});
