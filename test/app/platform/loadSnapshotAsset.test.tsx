import type { Asset } from 'expo-asset';
import { findSnapshotAsset } from '../../../src/platform/findSnapshotAsset';
import { loadSnapshotAsset } from '../../../src/platform/loadSnapshotAsset';

// Jest has no require.context.
jest.mock('../../../src/platform/findSnapshotAsset');
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return { bytes: async () => (uri === 'file:///cache/timetable.bin' ? Uint8Array.of(1, 2, 3) : null) };
  },
}));

test('reads the local copy of the bundled snapshot', async () => {
  const asset = { downloadAsync: async () => ({ localUri: 'file:///cache/timetable.bin' }) } as Asset;
  jest.mocked(findSnapshotAsset).mockReturnValue(asset);

  expect(await loadSnapshotAsset()).toEqual(Uint8Array.of(1, 2, 3));
});

test('returns null in a build without a snapshot', async () => {
  jest.mocked(findSnapshotAsset).mockReturnValue(null);

  expect(await loadSnapshotAsset()).toBeNull();
});
