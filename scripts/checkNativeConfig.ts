/** Generates the release build's native projects, and checks their permissions, backup rules and linked modules. */
import assert from 'node:assert/strict';
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { EXAMPLE_SETTINGS, REPOSITORY_ROOT, runExpoCommand } from './expoCli';
import { permissionTexts } from '../mobile/config/permissionTexts';
import { dependencies } from '../mobile/package.json';

// A separate project root leaves a developer's own mobile/ios and mobile/android unchanged.
const PROJECT_ROOT = 'mobile/.expo/native-check';

interface ModResults {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
}

function generateNativeProjects(): ModResults {
  mkdirSync(PROJECT_ROOT, { recursive: true });
  copyFileSync('mobile/package.json', `${PROJECT_ROOT}/package.json`);
  writeFileSync(
    `${PROJECT_ROOT}/app.config.js`,
    "require('tsx/cjs');\nmodule.exports = require('../../app.config');\n",
  );
  runExpoCommand(PROJECT_ROOT, 'cli', ['prebuild', '--no-install']);
  const output = runExpoCommand(PROJECT_ROOT, 'cli', ['config', '--type', 'introspect', '--json']);
  return (JSON.parse(output) as { _internal: { modResults: ModResults } })._internal.modResults;
}

function deleteNativeProjects(): void {
  rmSync(PROJECT_ROOT, { recursive: true, force: true });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function listLinkedPackages(workspace: string, platform: 'ios' | 'android'): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runExpoCommand(workspace, 'autolinking', [command, '--platform', platform, '--json']));
  const expoModules = runAutolinking('resolve') as { modules: { packageName: string }[] };
  const reactNativeModules = runAutolinking('react-native-config') as { dependencies: object };
  return [
    ...expoModules.modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNativeModules.dependencies),
  ];
}

function listNativeDependencies(platform: 'ios' | 'android'): string[] {
  const sourceDirectories = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return Object.keys(dependencies).filter((packageName) =>
    sourceDirectories.some((directory) => existsSync(`node_modules/${packageName}/${directory}`)),
  );
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies are visible only in a real build. */
function listLibraryPermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) {
    return [];
  }
  return readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission[^>]+android:name=")[^"]+/g) ?? [];
}

process.chdir(REPOSITORY_ROOT);
deleteNativeProjects();
after(deleteNativeProjects);

const { ios, android } = generateNativeProjects();
const { manifest } = android.manifest;
const application = manifest.application?.[0];

void test('iOS has exactly the expected permission texts', () => {
  // The next test covers the local network text, which the development client's plugin adds.
  const usageEntries = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(Object.fromEntries(usageEntries), permissionTexts.en);
});

void test('an iOS release build strips the local network permission', () => {
  assert(readProjectFile('ios/Sightline.xcodeproj/project.pbxproj').includes('Delete :NSLocalNetworkUsageDescription'));
});

void test('iOS has each permission text in German', () => {
  const germanStrings = readProjectFile('ios/Sightline/Supporting/de.lproj/InfoPlist.strings');
  const missingTexts = Object.values(permissionTexts.de).filter((text) => !germanStrings.includes(text));
  assert.deepEqual(missingTexts, []);
});

void test('iOS has no background mode for audio or location', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['fetch', 'processing']);
});

void test('iOS has no entitlements', () => {
  assert.deepEqual(ios.entitlements, {});
});

void test('iOS allows cleartext HTTP only on the local network', () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

void test('iOS excludes the document directory and AsyncStorage from backups', () => {
  assert.match(readProjectFile('ios/Sightline/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

void test('iOS links Google Maps and provides its key', () => {
  assert.match(readProjectFile('ios/Podfile'), /react-native-maps\/Google/);
  assert(
    readProjectFile('ios/Sightline/AppDelegate.swift').includes(
      `provideAPIKey("${EXAMPLE_SETTINGS.GOOGLE_MAPS_IOS_KEY}")`,
    ),
  );
});

void test('Android has exactly the expected permissions', () => {
  const permissionNames = new Set(listLinkedPackages('mobile', 'android').flatMap(listLibraryPermissions));
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') {
      permissionNames.delete(attributes['android:name']);
    } else {
      permissionNames.add(attributes['android:name']);
    }
  }
  assert.deepEqual([...permissionNames].sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

void test("Android applies expo-secure-store's backup rules", () => {
  assert.equal(application?.$['android:fullBackupContent'], '@xml/secure_store_backup_rules');
  assert.equal(application?.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
});

void test("expo-secure-store's backup rules include no files or databases", () => {
  for (const resourceName of ['secure_store_backup_rules', 'secure_store_data_extraction_rules']) {
    const rules = readFileSync(`node_modules/expo-secure-store/android/src/main/res/xml/${resourceName}.xml`, 'utf8');
    assert.deepEqual(new Set(rules.match(/(?<=<include domain=")\w+/g)), new Set(['sharedpref']));
  }
});

void test('Android provides the Google Maps key', () => {
  const keyEntry = application?.['meta-data']?.find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
  assert.equal(keyEntry?.$['android:value'], EXAMPLE_SETTINGS.GOOGLE_MAPS_ANDROID_KEY);
});

for (const platform of ['ios', 'android'] as const) {
  for (const workspace of ['mobile', 'dev/device']) {
    const linkedPackages = listLinkedPackages(workspace, platform);
    const isDevelopmentBuild = workspace === 'dev/device';

    void test(`${workspace} links every native dependency on ${platform}`, () => {
      const unlinkedPackages = listNativeDependencies(platform).filter((name) => !linkedPackages.includes(name));
      assert.deepEqual(unlinkedPackages, []);
    });

    void test(`${workspace} ${isDevelopmentBuild ? 'links' : 'omits'} the development client on ${platform}`, () => {
      assert.equal(linkedPackages.includes('expo-dev-client'), isDevelopmentBuild);
    });
  }
}
