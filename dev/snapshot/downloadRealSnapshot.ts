import { fetch } from 'expo/fetch';
import { findSnapshotAsset } from '../../src/platform/findSnapshotAsset';

/**
 * The output of `npm run snapshot:build`, or null without one. It is read from the dev server, because the
 * production loader needs a file system, which the browser preview lacks.
 */
export async function downloadRealSnapshot(): Promise<Uint8Array | null> {
  const asset = findSnapshotAsset();
  if (asset === null) return null;
  const response = await fetch(asset.uri);
  return new Uint8Array(await response.arrayBuffer());
}
