import { randomUUID } from 'node:crypto';
import { setImmediate as waitForWrites } from 'node:timers/promises';
import * as fc from 'fast-check';
import { createPlaceEndpoint } from '../../../src/domain/profile/createPlaceEndpoint';
import { createLearnedPlace } from '../../../src/domain/profile/places';
import { createTripEvent } from '../../../src/domain/profile/tripEvents';
import { clearHistory } from '../../../src/store/clearHistory';
import { loadStore } from '../../../src/store/loadStore';
import { PROFILE_VALUE_NAMES } from '../../../src/store/persistence/profileSchema';
import { readProfile, writeProfile } from '../../../src/store/persistence/profileStorage';
import { savePlace } from '../../../src/store/placeActions';
import { updateSettings } from '../../../src/store/settingsSlice';
import { retryStorageWrite } from '../../../src/store/storageStatusSlice';
import { logTrip } from '../../../src/store/tripActions';
import { buildJanuaryTrips, GYM, HOME, OFFICE_POSITION, THUN } from '../../support/profileBuilders';
import { createScriptedStorage } from '../../support/scriptedFakes';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const NOW = new Date('2027-01-27T17:00:00Z');
const TRIP_HOME = {
  origin: OFFICE_POSITION,
  destination: createPlaceEndpoint(HOME),
  tripTime: NOW,
  connectionId: null,
  source: 'search',
  now: NOW,
} as const;

async function loadStoredProfile(profile = {}) {
  const storage = createScriptedStorage();
  await writeProfile(storage, profile);
  storage.setItem.mockClear();
  return { storage, store: await loadStore(storage) };
}

test('restores a logged trip after a restart', async () => {
  const { storage, store } = await loadStoredProfile();

  store.dispatch(logTrip(TRIP_HOME));
  await waitForWrites();

  expect((await loadStore(storage)).getState()).toEqual(store.getState());
});

test('writes only the value that changed', async () => {
  const { storage, store } = await loadStoredProfile({ places: [HOME] });

  store.dispatch(updateSettings({ boatsIncluded: true }));
  await waitForWrites();

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual(['perron.settings']);
});

test('starts no write while the previous one is pending', async () => {
  const { storage, store } = await loadStoredProfile();
  storage.setItem.mockReturnValueOnce(new Promise(() => undefined));
  store.dispatch(savePlace(HOME));
  await waitForWrites();

  store.dispatch(savePlace(GYM));
  await waitForWrites();

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

describe('invalid records', () => {
  test('skips one invalid event', async () => {
    const tripEvents = [...buildJanuaryTrips(HOME, [4], { weekday: 9 }), ...buildJanuaryTrips(HOME, [5])];

    const { store } = await loadStoredProfile({ tripEvents });

    expect(store.getState().tripEvents).toMatchObject([{ weekday: 2 }]);
  });

  test('resets only the invalid setting', async () => {
    const { store } = await loadStoredProfile({ settings: { learningEnabled: false, defaultModes: ['boat'] } });

    expect(store.getState().settings).toMatchObject({
      learningEnabled: false,
      defaultModes: ['train', 'bus', 'tram', 'cableway'],
    });
  });

  test('shortens a label to 60 characters', async () => {
    const { store } = await loadStoredProfile({ places: [{ ...HOME, label: 'x'.repeat(5000) }] });

    expect(store.getState().places[0].label).toHaveLength(60);
  });

  test('loads any JSON as any value without rejecting', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...PROFILE_VALUE_NAMES), fc.jsonValue(), async (name, data) => {
        const { store } = await loadStoredProfile({ [name]: data });

        expect(store.getState()).toMatchObject({ places: [], tripEvents: [], homeOpening: null });
      }),
      { seed: 1 },
    );
  });
});

describe('an unreadable value', () => {
  test.each([
    ['truncated', '{"version":1,"data":[{"id"'],
    ['not a list', '{"version":1,"data":{}}'],
    ['of a newer version', '{"version":2,"data":[]}'],
  ])('is reported and never overwritten when it is %s', async (_name, json) => {
    const storage = createScriptedStorage();
    storage.values.set('perron.places', json);
    const store = await loadStore(storage);

    store.dispatch(savePlace(HOME));
    await waitForWrites();

    expect(store.getState().storageStatus.hasUnreadableValue).toBe(true);
    expect(storage.values.get('perron.places')).toBe(json);
  });

  test('is never overwritten when the read fails', async () => {
    const storage = createScriptedStorage();
    storage.getItem.mockRejectedValue(new Error('Database is locked'));
    const store = await loadStore(storage);

    store.dispatch(logTrip(TRIP_HOME));
    await waitForWrites();

    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('does not remove the learned Places whose events it holds', async () => {
    const { storage } = await loadStoredProfile({ places: [THUN, HOME] });
    storage.values.set('perron.tripEvents', 'damaged');
    const store = await loadStore(storage);

    store.dispatch(logTrip(TRIP_HOME));

    expect(store.getState().places).toEqual([THUN, HOME]);
  });
});

describe('a failed write', () => {
  async function failToSaveHome() {
    const { storage, store } = await loadStoredProfile();
    storage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
    store.dispatch(savePlace(HOME));
    await waitForWrites();
    return { storage, store };
  }

  test('is reported, and the change stays in memory', async () => {
    const { store } = await failToSaveHome();

    expect(store.getState()).toMatchObject({ places: [HOME], storageStatus: { hasWriteFailed: true } });
  });

  test.each([
    ['on retry', retryStorageWrite()],
    ['with the next change', updateSettings({ boatsIncluded: true })],
  ])('is repeated %s', async (_name, action) => {
    const { storage, store } = await failToSaveHome();

    store.dispatch(action);
    await waitForWrites();

    expect((await readProfile(storage)).profile.places).toEqual([HOME]);
    expect(store.getState().storageStatus.hasWriteFailed).toBe(false);
  });
});

test('clearing the history leaves only saved Places and settings on disk', async () => {
  const { storage, store } = await loadStoredProfile({
    places: [HOME, THUN],
    tripEvents: buildJanuaryTrips(THUN, [4]),
    settings: { boatsIncluded: true },
    homeOpening: { position: OFFICE_POSITION, offeredDestinations: [], openedAt: NOW.toISOString() },
  });

  store.dispatch(clearHistory());
  await waitForWrites();

  expect((await readProfile(storage)).profile).toMatchObject({
    places: [HOME],
    tripEvents: [],
    settings: { boatsIncluded: true },
    homeOpening: null,
  });
});

test('keeps each value under 2 MB with 2,000 trips to different stops with oversized names', async () => {
  const oversizedText = 'ü'.repeat(2000);
  const stop = { ...TRIP_HOME.destination, name: oversizedText };
  const places = Array.from({ length: 2000 }, () => createLearnedPlace(randomUUID(), stop, NOW));
  const tripEvents = places.map(({ id }) =>
    createTripEvent({ ...TRIP_HOME, id: randomUUID(), destPlaceId: id, connectionId: oversizedText, createdAt: NOW }),
  );
  const storage = createScriptedStorage();

  await writeProfile(storage, { places, tripEvents });

  const byteCounts = [...storage.values.values()].map((json) => Buffer.byteLength(json));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});
