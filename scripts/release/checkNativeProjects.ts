import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../../src/domain/language';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets/icons'];
const IOS_API_KEY = 'ios-test-key';
const ANDROID_API_KEY = 'android-test-key';
const LOCATION_USAGE_KEY = 'NSLocationWhenInUseUsageDescription';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function checkIosProject(iosDirectory: string): void {
  const readText = (filePath: string): string => readFileSync(path.join(iosDirectory, filePath), 'utf8');
  const infoPlist = readText('Perron/Info.plist');
  assert.match(infoPlist, new RegExp(`<key>GMSApiKey</key>\\s*<string>${IOS_API_KEY}</string>`));
  assert.match(readText('Perron/AppDelegate.swift'), new RegExp(`provideAPIKey\\("${IOS_API_KEY}"\\)`));
  assert.match(readText('Podfile'), /pod 'react-native-maps\/Google'/);
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), [LOCATION_USAGE_KEY]);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  for (const language of LANGUAGES) {
    assert.match(readText(`Perron/Supporting/${language}.lproj/InfoPlist.strings`), new RegExp(LOCATION_USAGE_KEY));
  }
}

async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
    AndroidConfig.Manifest;
  const document = await readAndroidManifestAsync(path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'));
  const permissions = (document.manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(getMainApplicationMetaDataValue(document, 'com.google.android.geo.API_KEY'), ANDROID_API_KEY);
  assert.equal(
    getMainApplicationOrThrow(document).$['android:allowBackup'],
    'false',
    'android:allowBackup is not false',
  );
}

/** Generates the native projects in `copyDirectory`, because prebuild edits package.json, and checks their settings. */
export async function checkNativeProjects(copyDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(copyDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], copyDirectory, {
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY: IOS_API_KEY,
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY: ANDROID_API_KEY,
  });
  checkIosProject(path.join(copyDirectory, 'ios'));
  await checkAndroidProject(path.join(copyDirectory, 'android'));
}
