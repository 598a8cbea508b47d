import { clearHistory } from '../../../src/store/clearHistory';
import { createStore, type AppStore } from '../../../src/store/createStore';
import {
  dismissOpenedConnections,
  openConnection,
  updateOpenedConnection,
} from '../../../src/store/openedConnectionsSlice';
import {
  BERN,
  buildConnection,
  buildDirectConnection,
  buildEndpoint,
  buildLeg,
  buildWalk,
  THUN,
  toInstant,
} from '../../support/builders';

/** Opens a connection with `id` that departs at 08:10 and is planned to arrive at 08:30. */
function openAt(store: AppStore, time: string, id: string, arriveDelay = 0): void {
  const openedConnection = {
    connection: { ...buildDirectConnection({ arriveDelay }), id },
    origin: buildEndpoint(BERN),
    destination: buildEndpoint(THUN),
    fetchedAt: toInstant(time),
  };
  store.dispatch(openConnection({ openedConnection, now: new Date(toInstant(time)) }));
}

function getOpenedIds(store: AppStore): string[] {
  return store.getState().openedConnections.map(({ connection }) => connection.id);
}

test('moves a connection that is opened again to the front', () => {
  const store = createStore();

  ['first', 'second', 'first'].forEach((id) => openAt(store, '08:00', id));

  expect(getOpenedIds(store)).toEqual(['first', 'second']);
});

test('keeps the ten newest connections', () => {
  const store = createStore();

  [...'abcdefghijk'].forEach((id) => openAt(store, '08:00', id));

  expect(getOpenedIds(store).join('')).toBe('kjihgfedcb');
});

test('prunes connections by their realtime arrival', () => {
  const store = createStore();
  openAt(store, '08:00', 'arrived');
  openAt(store, '08:00', 'late', 10);

  openAt(store, '08:35', 'new');

  expect(getOpenedIds(store)).toEqual(['new', 'late']);
});

test('updates a connection and keeps its endpoints', () => {
  const store = createStore();
  openAt(store, '08:00', 'first');
  const connection = { ...buildDirectConnection({ platform: '9' }), id: 'first' };

  store.dispatch(updateOpenedConnection({ connection, fetchedAt: toInstant('08:01') }));

  expect(store.getState().openedConnections).toMatchObject([
    { connection: { legs: [{ platform: '9' }] }, origin: { name: 'Bern' }, fetchedAt: '2027-01-11T07:01:00.000Z' },
  ]);
});

test('ignores an update of the same rides with another walk', () => {
  const store = createStore();
  openAt(store, '08:00', 'first');
  const { openedConnections } = store.getState();
  const connection = { ...buildConnection(buildWalk({ depart: '08:02', arrive: '08:10' }), buildLeg()), id: 'first' };

  store.dispatch(updateOpenedConnection({ connection, fetchedAt: toInstant('08:01') }));

  expect(store.getState().openedConnections).toBe(openedConnections);
});

test.each([
  ['dismissing one', dismissOpenedConnections(['first']), ['second']],
  ['clearing the history', clearHistory(), []],
])('removes connections on %s', (_name, action, expectedIds) => {
  const store = createStore();
  ['first', 'second'].forEach((id) => openAt(store, '08:00', id));

  store.dispatch(action);

  expect(getOpenedIds(store)).toEqual(expectedIds);
});
