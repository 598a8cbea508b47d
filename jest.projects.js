// A non-Swiss device time zone makes every test fail that depends on the device's zone.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
  'pbf',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Runs the `.test.ts` files of `directory` under plain Node. */
function createNodeProject(directory) {
  return {
    displayName: 'node',
    testEnvironment: 'node',
    testMatch: [`<rootDir>/${directory}/**/*.test.ts`],
    transformIgnorePatterns,
  };
}

/** Runs the `.test.tsx` files of `directory` on the jest-expo preset of `platform`. */
function createPhoneProject(platform, directory) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${directory}/**/*.test.tsx`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.tsx'],
    transformIgnorePatterns,
  };
}

module.exports = { createNodeProject, createPhoneProject };
