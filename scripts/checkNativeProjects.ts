import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import germanTexts from '@/locales/de/native.json';
import englishTexts from '@/locales/en/native.json';

// Checks the output of `expo prebuild` in the working directory. Run it through .ci/check-prebuild.

const XCODE_PROJECT = 'ios/Rundum.xcodeproj/project.pbxproj';
const ANDROID_DIRECTORY = 'android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;

function assertFileContains(path: string, expectedTexts: string[]): void {
  const content = readFileSync(path, 'utf8');
  const missingTexts = expectedTexts.filter((text) => !content.includes(text));
  assert.deepEqual(missingTexts, [], `${path} does not contain: ${missingTexts.join(', ')}`);
}

/** The first capture group of each match. */
function listMatches(path: string, pattern: RegExp): (string | undefined)[] {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]);
}

async function listAndroidPermissions(isBlocked: boolean): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(ANDROID_MANIFEST);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

void test('the iOS app embeds the watch app as its companion', () => {
  assertFileContains(XCODE_PROJECT, [
    'RundumWatch.app in Embed Watch Content',
    'SDKROOT = watchos;',
    'PRODUCT_BUNDLE_IDENTIFIER = app.rundum.watch;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.rundum;',
    'INFOPLIST_FILE = ../targets/watch/Info.plist;',
    'WatchConnectivity.framework in Frameworks',
  ]);
});

void test('the watch app has an icon', () => {
  const iconFiles = readdirSync('targets/watch/Assets.xcassets/AppIcon.appiconset');

  assert.deepEqual(iconFiles.sort(), ['App-Icon-1024x1024@1x.png', 'Contents.json']);
});

void test('the iOS app links the watch module and its launch hook', () => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];
  const linkedModules = execFileSync('npx', command, { encoding: 'utf8' });

  assert.match(linkedModules, /"WatchTransportModule"/);
  assert.match(linkedModules, /"WatchTransportAppDelegateSubscriber"/);
});

void test('the iOS app has only the notification and HealthKit entitlements', () => {
  const entitlements = listMatches('ios/Rundum/Rundum.entitlements', /<key>(.+)<\/key>/g);

  assert.deepEqual(entitlements.sort(), ['aps-environment', 'com.apple.developer.healthkit']);
});

void test('the iOS app declares only the usage texts that it needs', () => {
  const resources = listMatches('ios/Rundum/Info.plist', /<key>NS(\w+)UsageDescription<\/key>/g);

  assert.deepEqual(resources.sort(), ['Camera', 'FaceID', 'HealthShare', 'HealthUpdate']);
});

void test('the iOS usage texts are in German and English', () => {
  for (const [language, texts] of Object.entries({ de: germanTexts, en: englishTexts })) {
    assertFileContains(
      `ios/Rundum/Supporting/${language}.lproj/InfoPlist.strings`,
      Object.entries(texts.ios).map(([key, text]) => `${key} = "${text}";`),
    );
  }
});

void test('the Android app declares only the permissions that it needs', async () => {
  assert.deepEqual(await listAndroidPermissions(false), [
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_BODY_FAT',
    'health.READ_EXERCISE',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_SLEEP',
    'health.READ_STEPS',
    'health.READ_WEIGHT',
  ]);
});

void test('the Android app blocks the unused permissions of its libraries', async () => {
  const permissions = await listAndroidPermissions(true);
  const systemPermissions = permissions.filter((name) => !name.includes('.'));

  assert.deepEqual(systemPermissions, [
    'READ_APP_BADGE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

void test('the iOS app uses the scene lifecycle', () => {
  assertFileContains('ios/Rundum/Info.plist', ['UIApplicationSceneManifest']);
});

void test('the Android theme has the accent colour in light and dark', () => {
  assertFileContains(`${ANDROID_DIRECTORY}/res/values/styles.xml`, ['@color/colorAccent']);
  assertFileContains(`${ANDROID_DIRECTORY}/res/values/colors.xml`, ['"colorAccent">#2B7530']);
  assertFileContains(`${ANDROID_DIRECTORY}/res/values-night/colors.xml`, ['"colorAccent">#6FCF74']);
});

void test('Android backs up only the directory of the main database', () => {
  assertFileContains(ANDROID_MANIFEST, [
    'android:fullBackupContent="@xml/backup_rules"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  for (const fileName of ['backup_rules.xml', 'data_extraction_rules.xml']) {
    const rules = listMatches(`${ANDROID_DIRECTORY}/res/xml/${fileName}`, /<include (.+) \/>/g);

    assert.deepEqual([...new Set(rules)], ['domain="file" path="SQLite"'], fileName);
  }
});
