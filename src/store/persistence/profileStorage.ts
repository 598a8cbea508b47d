import { z } from 'zod';
import type { Settings } from '../../domain/profile/types';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { PROFILE_VALUE_NAMES, profileSchema, type Profile, type ProfileValueName } from './profileSchema';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

type ProfileChanges = Partial<Omit<Profile, 'settings'> & { settings: Partial<Settings> }>;

interface ProfileReadResult {
  /** Lacks the values that are absent or unreadable. */
  profile: Partial<Profile>;
  /** The values that failed to load, are damaged or have another format version. */
  unreadableNames: ProfileValueName[];
}

export async function readProfile(storage: KeyValueStorage): Promise<ProfileReadResult> {
  const results = await Promise.allSettled(PROFILE_VALUE_NAMES.map((name) => readValue(storage, name)));
  const values = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  return {
    profile: Object.assign({}, ...values),
    unreadableNames: PROFILE_VALUE_NAMES.filter((_name, index) => results[index].status === 'rejected'),
  };
}

/** Writes each value that `changes` has. Settings that it omits are read back as their defaults. */
export async function writeProfile(storage: KeyValueStorage, changes: ProfileChanges): Promise<void> {
  for (const name of PROFILE_VALUE_NAMES) {
    const data = changes[name];
    if (data === undefined) continue;
    await storage.setItem(getStorageKey(name), JSON.stringify({ version: FORMAT_VERSION, data }));
  }
}

async function readValue(storage: KeyValueStorage, name: ProfileValueName): Promise<Partial<Profile>> {
  const json = await storage.getItem(getStorageKey(name));
  if (json === null) return {};
  const { data } = envelopeSchema.parse(JSON.parse(json));
  return { [name]: profileSchema.shape[name].parse(data) };
}

function getStorageKey(name: ProfileValueName): string {
  return `perron.${name}`;
}
