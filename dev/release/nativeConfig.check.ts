import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { runExpoCli } from './runExpoCli';

interface IntrospectedConfig {
  version: string;
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

const config = JSON.parse(
  runExpoCli(['config', '--type', 'introspect', '--json']),
) as IntrospectedConfig;
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;
const application = manifest.application?.[0];

function listPermissions(mergeRule: 'remove' | undefined): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

void test('the app and the package have one version', () => {
  assert.equal(config.version, packageJson.version);
});

void test('Android requests high-rate sensors, foreground location, audio and vibration only', () => {
  assert.deepEqual(listPermissions(undefined), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

for (const permission of [
  'INTERNET',
  'RECORD_AUDIO',
  'CAMERA',
  'ACCESS_BACKGROUND_LOCATION',
  'WRITE_SETTINGS',
]) {
  void test(`Android removes ${permission} even if a library requests it`, () => {
    assert.ok(listPermissions('remove').includes(permission));
  });
}

void test('Android cloud backup is off', () => {
  assert.equal(application?.$['android:allowBackup'], 'false');
});

void test('Android never mirrors the layout', () => {
  assert.equal(application?.$['android:supportsRtl'], 'false');
});

void test('Android leaves the orientation to the app', () => {
  assert.deepEqual(
    application?.activity?.map(({ $ }) => $['android:screenOrientation']),
    [undefined],
  );
});

void test('Android keeps the activity when an input device connects', () => {
  assert.match(application?.activity?.[0]?.$['android:configChanges'] ?? '', /\bnavigation\b/);
});

void test('iOS supports portrait and both landscapes', () => {
  assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

void test('iOS explains foreground location, motion and photos only', () => {
  // expo-dev-client adds the local network entry, and its build phase strips it from a release.
  const usageKeys = Object.keys(infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );
  assert.deepEqual(usageKeys.sort(), [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

void test('iOS has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});
