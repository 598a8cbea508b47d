import { createPlaceEndpoint } from '../../../src/domain/profile/createPlaceEndpoint';
import { DEFAULT_SETTINGS } from '../../../src/domain/profile/defaultSettings';
import { HOUR_MS } from '../../../src/domain/time/duration';
import { createStore, type AppThunk } from '../../../src/store/createStore';
import { logTrip } from '../../../src/store/tripActions';
import { buildTripTo, GYM, HOME, moveNorth, OFFICE_POSITION, THUN } from '../../support/profileBuilders';

const NOW = new Date('2027-01-27T18:00+01:00');

function logTripHome(overrides: Partial<Parameters<typeof logTrip>[0]> = {}): AppThunk {
  return logTrip({
    origin: OFFICE_POSITION,
    destination: createPlaceEndpoint(HOME),
    tripTime: NOW,
    connectionId: 'first',
    source: 'search',
    now: NOW,
    ...overrides,
  });
}

test('takes the weekday and time from the trip, and the age from the search', () => {
  const store = createStore({ places: [HOME] });

  store.dispatch(logTripHome({ tripTime: new Date('2027-02-01T00:30+01:00') }));

  expect(store.getState().tripEvents).toEqual([
    {
      id: expect.any(String),
      originLat: 46.947,
      originLon: 7.444,
      destPlaceId: 'home',
      weekday: 1,
      minuteOfDay: 30,
      chosenConnectionId: 'first',
      source: 'search',
      createdAt: '2027-01-27T17:00:00.000Z',
    },
  ]);
});

test('creates one learned Place for a new stop', () => {
  const store = createStore();

  store.dispatch(logTripHome({ destination: createPlaceEndpoint(THUN) }));
  store.dispatch(logTripHome({ destination: createPlaceEndpoint(THUN), origin: HOME }));

  expect(store.getState().places).toMatchObject([{ kind: 'learned', label: 'Thun', stopId: '8507100' }]);
});

test('creates no Place for a destination that is not a stop', () => {
  const store = createStore();

  store.dispatch(logTripHome({ destination: { name: 'Current location', stopId: null, lat: 47, lon: 8 } }));

  expect(store.getState()).toMatchObject({ places: [], tripEvents: [] });
});

test('logs nothing with learning off', () => {
  const store = createStore({ settings: { ...DEFAULT_SETTINGS, learningEnabled: false } });

  store.dispatch(logTripHome());

  expect(store.getState()).toMatchObject({ places: [], tripEvents: [] });
});

test('keeps only the last of two compared connections', () => {
  const store = createStore();

  store.dispatch(logTripHome());
  store.dispatch(logTripHome({ connectionId: 'second', tripTime: new Date('2027-01-27T19:00+01:00') }));

  expect(store.getState().tripEvents).toMatchObject([{ chosenConnectionId: 'second' }]);
});

test('treats Sunday 23:50 and Monday 00:10 as one trip', () => {
  const store = createStore();

  store.dispatch(logTripHome({ tripTime: new Date('2027-01-31T23:50+01:00') }));
  store.dispatch(logTripHome({ tripTime: new Date('2027-02-01T00:10+01:00') }));

  expect(store.getState().tripEvents).toHaveLength(1);
});

test.each([
  ['another destination', { destination: createPlaceEndpoint(GYM) }],
  ['an origin 600 m away', { origin: moveNorth(OFFICE_POSITION, 600) }],
  ['a trip time 61 minutes later', { tripTime: new Date('2027-01-27T19:01+01:00') }],
  ['the same time tomorrow', { tripTime: new Date('2027-01-28T18:00+01:00') }],
  ['a search 61 minutes later', { now: new Date('2027-01-27T19:01+01:00') }],
])('logs a second event for %s', (_name, overrides) => {
  const store = createStore();

  store.dispatch(logTripHome());
  store.dispatch(logTripHome(overrides));

  expect(store.getState().tripEvents).toHaveLength(2);
});

describe('the 2,001st event', () => {
  const tripEvents = [
    buildTripTo(THUN, '2025-01-01T12:00Z'),
    ...Array.from({ length: 1999 }, (_, index) => buildTripTo(GYM, Date.parse('2026-01-01') + index * HOUR_MS)),
  ];

  test('drops the oldest event', () => {
    const store = createStore({ places: [HOME, GYM, THUN], tripEvents });

    store.dispatch(logTripHome());

    expect(store.getState().tripEvents).toHaveLength(2000);
    expect(store.getState().tripEvents[0].createdAt).toBe('2026-01-01T00:00:00.000Z');
  });

  test('removes the learned Place that is left without events', () => {
    const store = createStore({ places: [HOME, GYM, THUN], tripEvents });

    store.dispatch(logTripHome());

    expect(store.getState().places).toEqual([HOME, GYM]);
  });
});
