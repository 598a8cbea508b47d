import { Asset } from 'expo-asset';

/** The timetable snapshot in the app package; null when the app was bundled without `npm run snapshot:build`. */
export function findSnapshotAsset(): Asset | null {
  // Unlike a static import, a context does not fail the bundle when the file is absent.
  const context = require.context('../../assets/generated', false, /timetable\.bin$/);
  const [key] = context.keys();
  return key === undefined ? null : Asset.fromModule(context<number | string>(key));
}
