import type { Position } from '../../../src/domain/geometry/position';
import { createPlaceEndpoint } from '../../../src/domain/profile/createPlaceEndpoint';
import type { Place, TripEvent } from '../../../src/domain/profile/types';
import { createStore, type AppStore } from '../../../src/store/createStore';
import { deletePlace } from '../../../src/store/placesSlice';
import { updateSettings } from '../../../src/store/settingsSlice';
import { recordHomeOpening } from '../../../src/store/tripActions';
import { buildTripTo, GYM, HOME, moveNorth, OFFICE_POSITION, THUN, WORK } from '../../support/profileBuilders';

const ON_THE_TRAIN = { lat: 46.936, lon: 7.43 };
const ARRIVAL_AT_HOME = { destPlaceId: 'home', originLat: 46.947, originLon: 7.444, minuteOfDay: 1080 };

function openHome(store: AppStore, position: Position, localTime: string, offeredPlaces: Place[] = []): void {
  const now = new Date(`2027-01-${localTime}+01:00`);
  store.dispatch(recordHomeOpening({ position, offeredDestinations: offeredPlaces.map(createPlaceEndpoint), now }));
}

/** A store whose rider was offered Home at the office on Wednesday the 27th at 18:00. */
function createStoreAfterOffer(tripEvents: TripEvent[] = []): AppStore {
  const store = createStore({ places: [HOME, WORK, GYM], tripEvents });
  openHome(store, OFFICE_POSITION, '27T18:00', [HOME]);
  return store;
}

test('logs an arrival with the time and origin of the previous opening', () => {
  const store = createStoreAfterOffer();

  openHome(store, moveNorth(HOME, 450), '28T07:30');

  expect(store.getState().tripEvents).toMatchObject([
    { ...ARRIVAL_AT_HOME, weekday: 3, source: 'arrival', createdAt: '2027-01-27T17:00:00.000Z' },
  ]);
});

test.each([
  ['over 18 hours later', HOME, '28T12:01'],
  ['550 m from the offered Place', moveNorth(HOME, 550), '27T19:00'],
  ['at a Place that was not offered', GYM, '27T19:00'],
  ['after the clock was set back', HOME, '27T17:00'],
])('logs nothing %s', (_name, position, localTime) => {
  const store = createStoreAfterOffer();

  openHome(store, position, localTime);

  expect(store.getState().tripEvents).toEqual([]);
});

test('logs nothing for a Place within 500 m of the previous opening', () => {
  const store = createStore({ places: [HOME] });
  openHome(store, moveNorth(HOME, 400), '27T18:00', [HOME]);

  openHome(store, HOME, '27T18:10');

  expect(store.getState().tripEvents).toEqual([]);
});

test('logs one arrival for repeated calls', () => {
  const store = createStoreAfterOffer();

  openHome(store, moveNorth(HOME, 450), '27T18:30', [HOME]);
  openHome(store, moveNorth(HOME, 450), '27T18:30', [HOME]);
  openHome(store, moveNorth(HOME, -200), '27T18:35', [WORK]);

  expect(store.getState().tripEvents).toHaveLength(1);
});

test('takes the time of the last opening before leaving', () => {
  const store = createStoreAfterOffer();
  openHome(store, OFFICE_POSITION, '27T18:45', [HOME]);

  openHome(store, HOME, '27T19:30');

  expect(store.getState().tripEvents).toMatchObject([{ minuteOfDay: 1125 }]);
});

test('keeps the start of the journey when Home opens on the train', () => {
  const store = createStoreAfterOffer();
  openHome(store, ON_THE_TRAIN, '27T18:15', [WORK]);

  openHome(store, HOME, '28T07:30');

  expect(store.getState().tripEvents).toMatchObject([ARRIVAL_AT_HOME]);
});

test('keeps the start of the journey when Home stays open while moving', () => {
  const store = createStoreAfterOffer();
  [300, 600, 900].forEach((meters) => openHome(store, moveNorth(OFFICE_POSITION, -meters), '27T18:00', [HOME]));

  openHome(store, HOME, '27T18:30');

  expect(store.getState().tripEvents).toMatchObject([ARRIVAL_AT_HOME]);
});

test('logs the arrival at a Place that was first offered on the train', () => {
  const store = createStoreAfterOffer();
  openHome(store, ON_THE_TRAIN, '27T18:15', [GYM]);

  openHome(store, GYM, '27T18:40');

  expect(store.getState().tripEvents).toMatchObject([{ destPlaceId: 'gym', minuteOfDay: 1080 }]);
});

test.each([
  ['at another Place', GYM, '27T18:30', 46.9678],
  ['over two hours later', ON_THE_TRAIN, '27T20:01', 46.936],
])('starts a new journey %s', (_name, position, localTime, expectedOriginLat) => {
  const store = createStoreAfterOffer();
  openHome(store, position, localTime, [HOME]);

  openHome(store, HOME, '27T21:00');

  expect(store.getState().tripEvents).toMatchObject([{ originLat: expectedOriginLat }]);
});

test.each([
  ['a tap at that opening', buildTripTo(HOME, '2027-01-27T18:01+01:00')],
  ['a tap on the train', buildTripTo(HOME, '2027-01-27T18:15+01:00', { originLat: ON_THE_TRAIN.lat })],
  ['a search on Sunday', buildTripTo(HOME, '2027-01-24T11:00+01:00', { weekday: 3, minuteOfDay: 1080 })],
])('does not repeat the trip logged by %s', (_name, loggedEvent) => {
  const store = createStoreAfterOffer([loggedEvent]);

  openHome(store, HOME, '27T19:00');

  expect(store.getState().tripEvents).toEqual([loggedEvent]);
});

test("logs the arrival despite last week's same trip", () => {
  const store = createStoreAfterOffer([buildTripTo(HOME, '2027-01-20T18:10+01:00')]);

  openHome(store, HOME, '27T19:00');

  expect(store.getState().tripEvents).toHaveLength(2);
});

test('creates a learned Place on arrival at an offered way back', () => {
  const store = createStore();
  openHome(store, OFFICE_POSITION, '27T18:00', [THUN]);

  openHome(store, THUN, '28T07:30');

  expect(store.getState().places).toMatchObject([{ kind: 'learned', label: 'Thun' }]);
});

test('logs an arrival for the Place at the end of the way back, whatever its stop', () => {
  const store = createStore({ places: [HOME] });
  openHome(store, OFFICE_POSITION, '27T18:00', [{ ...HOME, stopId: 'nearest bus stop' }]);

  openHome(store, HOME, '28T07:30');

  expect(store.getState()).toMatchObject({ places: [HOME], tripEvents: [ARRIVAL_AT_HOME] });
});

test('does not create a deleted Place again', () => {
  const store = createStoreAfterOffer();
  store.dispatch(deletePlace('home'));

  openHome(store, HOME, '27T19:00');

  expect(store.getState().places).toEqual([WORK, GYM]);
});

test('keeps no position once learning is off', () => {
  const store = createStoreAfterOffer();
  store.dispatch(updateSettings({ learningEnabled: false }));

  openHome(store, HOME, '27T19:00');

  expect(store.getState()).toMatchObject({ homeOpening: null, tripEvents: [] });
});
