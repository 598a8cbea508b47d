import type { KeyValueStorage } from '../platform/KeyValueStorage';
import { createStore, type AppStore } from './createStore';
import { createPersistenceMiddleware } from './persistence/createPersistenceMiddleware';
import { readProfile } from './persistence/profileStorage';

/** Reads the profile and returns a store that writes its changes back. Never rejects. */
export async function loadStore(storage: KeyValueStorage): Promise<AppStore> {
  const { profile, unreadableNames } = await readProfile(storage);
  const storageStatus = { hasWriteFailed: false, hasUnreadableValue: unreadableNames.length > 0 };
  return createStore({ ...profile, storageStatus }, [createPersistenceMiddleware(storage, unreadableNames)]);
}
