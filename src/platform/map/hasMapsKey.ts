import { Platform } from 'react-native';

/** Without its key, Google Maps crashes the app on Android, and is left out of the build on iOS. */
export function hasMapsKey(): boolean {
  return Boolean(
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY
      : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
  );
}
