import { readFileSync, statSync } from 'node:fs';
import { DAY_MS } from '../../src/domain/time/duration';
import { openSnapshot } from '../../src/services/vehicles/snapshot/openSnapshot';
import { coversInstant } from '../../src/services/vehicles/snapshot/serviceDays';

export const DEFAULT_SNAPSHOT_PATH = 'assets/generated/timetable.bin';

const MAX_AGE_MS = 7 * DAY_MS;

/** False when the file is missing, over 7 days old, expired, damaged or of another format version. */
export function isSnapshotFresh(snapshotPath: string, now: Date): boolean {
  try {
    const ageMs = now.getTime() - statSync(snapshotPath).mtimeMs;
    return ageMs <= MAX_AGE_MS && coversInstant(openSnapshot(readFileSync(snapshotPath)), now.getTime());
  } catch {
    return false;
  }
}
