import { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../src/hooks/queries/queryKeys';
import { persistQueryCache, restoreQueryCache } from '../../../src/hooks/queries/queryPersistence';
import { BERN, buildDirectConnection, buildEndpoint, toInstant } from '../../support/builders';
import { createScriptedStorage } from '../../support/scriptedFakes';

const STORAGE_KEY = 'perron.queryCache.v1';
const homeKey = queryKeys.homeConnections('8507100', ['train']);
const list = {
  connections: [buildDirectConnection()],
  hasHiddenBoats: false,
  origin: buildEndpoint(BERN),
  fetchedAt: toInstant('08:00'),
};

beforeEach(() => jest.useFakeTimers({ now: new Date(toInstant('08:00')) }));

async function persistChanges(changeCache) {
  const storage = createScriptedStorage();
  const queryClient = new QueryClient();
  persistQueryCache(queryClient, storage);
  changeCache(queryClient);
  await jest.advanceTimersByTimeAsync(0);
  return storage;
}

async function restoreData(storage, queryKey = homeKey) {
  const queryClient = new QueryClient();
  await restoreQueryCache(queryClient, storage);
  return queryClient.getQueryData(queryKey);
}

test('restores the connections of Home', async () => {
  const storage = await persistChanges((queryClient) => queryClient.setQueryData(homeKey, list));

  expect(await restoreData(storage)).toEqual(list);
});

test('stores no search result', async () => {
  const storage = await persistChanges((queryClient) =>
    queryClient.setQueryData(queryKeys.searchConnections({}), list),
  );

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('drops an entry after 7 days', async () => {
  const storage = await persistChanges((queryClient) => queryClient.setQueryData(homeKey, list));

  jest.setSystemTime(new Date(toInstant('08:01', '2027-01-18')));

  expect(await restoreData(storage)).toBeUndefined();
});

test('skips an invalid entry and restores the others', async () => {
  const invalidKey = queryKeys.homeConnections('8507483', ['train']);
  const storage = await persistChanges((queryClient) => {
    queryClient.setQueryData(invalidKey, { ...list, connections: [{ id: 1 }] });
    queryClient.setQueryData(homeKey, list);
  });

  expect([await restoreData(storage, invalidKey), await restoreData(storage)]).toEqual([undefined, list]);
});

test('starts empty from a damaged cache', async () => {
  const storage = createScriptedStorage();
  storage.values.set(STORAGE_KEY, '[{"queryKey":');

  expect(await restoreData(storage)).toBeUndefined();
});

test('bounds the stored cache and keeps its newest entry', async () => {
  const storage = await persistChanges((queryClient) => {
    for (let index = 0; index < 3000; index++) {
      queryClient.setQueryData(queryKeys.homeConnections(`${index}`, []), list, { updatedAt: Date.now() - 1000 });
    }
    queryClient.setQueryData(homeKey, list);
  });

  expect(JSON.parse(storage.values.get(STORAGE_KEY))).toHaveLength(12);
  expect(await restoreData(storage)).toEqual(list);
});

test('leaves out a list that exceeds the size limit', async () => {
  const connections = Array.from({ length: 3000 }, () => buildDirectConnection());
  const storage = await persistChanges((queryClient) => queryClient.setQueryData(homeKey, { ...list, connections }));

  expect(storage.values.get(STORAGE_KEY)).toBe('[]');
});
