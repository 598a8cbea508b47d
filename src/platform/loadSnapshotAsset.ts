import { File } from 'expo-file-system';
import { findSnapshotAsset } from './findSnapshotAsset';

/** Reads the bundled timetable snapshot; null when the app has none. */
export async function loadSnapshotAsset(): Promise<Uint8Array | null> {
  const asset = findSnapshotAsset();
  if (asset === null) return null;
  // On Android this copies the resource out of the package, once for each snapshot. It needs no network.
  const { localUri } = await asset.downloadAsync();
  return localUri === null ? null : new File(localUri).bytes();
}
