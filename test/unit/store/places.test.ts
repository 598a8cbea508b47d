import { createStore } from '../../../src/store/createStore';
import { savePlace } from '../../../src/store/placeActions';
import { deletePlace } from '../../../src/store/placesSlice';
import { deleteTripEvent } from '../../../src/store/tripActions';
import { buildJanuaryTrips, GYM, HOME, THUN } from '../../support/profileBuilders';

test('saving a learned Place keeps its history', () => {
  const store = createStore({ places: [THUN], tripEvents: buildJanuaryTrips(THUN, [20]) });

  store.dispatch(savePlace({ ...THUN, kind: 'custom', label: 'Parents' }));

  expect(store.getState()).toMatchObject({
    places: [{ id: 'thun', kind: 'custom', label: 'Parents' }],
    tripEvents: [{ destPlaceId: 'thun' }],
  });
});

test('a replaced home with trips becomes a learned Place', () => {
  const store = createStore({ places: [HOME, THUN], tripEvents: buildJanuaryTrips(HOME, [20]) });

  store.dispatch(savePlace({ ...THUN, kind: 'home' }));

  expect(store.getState().places).toMatchObject([
    { id: 'home', kind: 'learned', label: 'Köniz, Zentrum' },
    { id: 'thun', kind: 'home' },
  ]);
});

test('a replaced home without trips is deleted', () => {
  const store = createStore({ places: [HOME] });

  store.dispatch(savePlace({ ...THUN, kind: 'home' }));

  expect(store.getState().places).toMatchObject([{ id: 'thun' }]);
});

test('a custom Place replaces no other', () => {
  const store = createStore({ places: [GYM] });

  store.dispatch(savePlace({ ...THUN, kind: 'custom' }));

  expect(store.getState().places).toHaveLength(2);
});

test('deleting a Place deletes its events', () => {
  const tripEvents = [...buildJanuaryTrips(HOME, [19]), ...buildJanuaryTrips(GYM, [20])];
  const store = createStore({ places: [HOME, GYM], tripEvents });

  store.dispatch(deletePlace('gym'));

  expect(store.getState().tripEvents).toMatchObject([{ destPlaceId: 'home' }]);
});

test.each([
  ['removes a learned Place', THUN, []],
  ['keeps a saved Place', GYM, [GYM]],
])('deleting its last event %s', (_name, place, expectedPlaces) => {
  const store = createStore({ places: [place], tripEvents: buildJanuaryTrips(place, [20], { id: 'event' }) });

  store.dispatch(deleteTripEvent('event'));

  expect(store.getState().places).toEqual(expectedPlaces);
});
