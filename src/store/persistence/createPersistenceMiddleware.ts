import type { Middleware } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import type { AppState } from '../createStore';
import { retryStorageWrite, setWriteFailed } from '../storageStatusSlice';
import { PROFILE_VALUE_NAMES, type ProfileValueName } from './profileSchema';
import { writeProfile } from './profileStorage';

/**
 * Writes the values that an action changed, except those in `unreadableNames`. Writes run in sequence, so an older
 * state never overwrites a newer one. A failed write is repeated on the next change and on `retryStorageWrite`.
 */
export function createPersistenceMiddleware(
  storage: KeyValueStorage,
  unreadableNames: ProfileValueName[],
): Middleware<object, AppState> {
  const writableNames = PROFILE_VALUE_NAMES.filter((name) => !unreadableNames.includes(name));

  return ({ getState, dispatch }) => {
    const unsavedNames = new Set<ProfileValueName>();
    let writeQueue = Promise.resolve();

    async function writeUnsavedValues(): Promise<void> {
      const state = getState();
      const names = [...unsavedNames];
      if (names.length === 0) return;
      unsavedNames.clear();
      const results = await Promise.allSettled(names.map((name) => writeProfile(storage, { [name]: state[name] })));
      const failedNames = names.filter((_name, index) => results[index].status === 'rejected');
      failedNames.forEach((name) => unsavedNames.add(name));
      const hasWriteFailed = failedNames.length > 0;
      if (hasWriteFailed !== getState().storageStatus.hasWriteFailed) dispatch(setWriteFailed(hasWriteFailed));
    }

    return (next) => (action) => {
      const previousState = getState();
      const result = next(action);
      const changedNames = writableNames.filter((name) => getState()[name] !== previousState[name]);
      changedNames.forEach((name) => unsavedNames.add(name));
      if (changedNames.length > 0 || retryStorageWrite.match(action)) writeQueue = writeQueue.then(writeUnsavedValues);
      return result;
    };
  };
}
