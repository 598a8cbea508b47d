import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.perron';
const ACCENT = '#FFD43B';
const SPLASH_IMAGE = './assets/icons/splash.png';
const ADAPTIVE_ICON = './assets/icons/adaptive-icon.png';

const LOCATION_PERMISSION_TEXTS = {
  en: 'Perron uses your location to show connections, stops and shared vehicles near you.',
  de: 'Perron nutzt deinen Standort, um Verbindungen, Haltestellen und Sharing-Fahrzeuge in deiner Nähe zu zeigen.',
  fr: 'Perron utilise votre position pour afficher les relations, les arrêts et les véhicules partagés à proximité.',
  it: 'Perron usa la tua posizione per mostrare collegamenti, fermate e veicoli condivisi nelle vicinanze.',
};

const config: ExpoConfig = {
  name: 'Perron',
  slug: 'perron',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCATION_PERMISSION_TEXTS).map(([language, text]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The travel history stays on the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: ADAPTIVE_ICON, monochromeImage: ADAPTIVE_ICON, backgroundColor: ACCENT },
    // Expo's template, expo-file-system and netinfo declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#1C1C1E' },
      },
    ],
  ],
};

export default config;
