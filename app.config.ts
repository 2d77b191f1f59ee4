// Lets Node load the TypeScript plugins in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import englishTexts from './src/locales/en/native.json';
import { resolveApiUrl } from './src/services/device/apiUrl';

const LIGHT_BACKGROUND = '#F7F8FA';
const DARK_BACKGROUND = '#1C1C1E';
const ACCENT = '#2B7530';
const APPLICATION_ID = 'app.rundum';

const HEALTH_PERMISSIONS = [
  'STEPS',
  'ACTIVE_CALORIES_BURNED',
  'SLEEP',
  'EXERCISE',
  'WEIGHT',
  'BODY_FAT',
  'HEALTH_DATA_HISTORY',
].map((recordType) => `android.permission.health.READ_${recordType}`);

/** Libraries and the Expo template declare these, but the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/** expo-notifications links libraries for push messages, install tracking and launcher badges. */
const UNUSED_NOTIFICATION_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Xcode and Gradle bundle with this command. A release with an invalid URL would crash at launch.
if (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production') {
  resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, false);
}

/** Uploads source maps during a release build, which would fail without Sentry's settings. */
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

const usageTexts = englishTexts.ios;

const config: ExpoConfig = {
  name: 'Rundum',
  slug: 'rundum',
  scheme: 'rundum',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { de: './src/locales/de/native.json', en: './src/locales/en/native.json' },
  ios: { bundleIdentifier: APPLICATION_ID, appleTeamId: process.env.APPLE_TEAM_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    permissions: HEALTH_PERMISSIONS,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...UNUSED_NOTIFICATION_PERMISSIONS],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    // On a phone in a right-to-left language, the English fallback must not be mirrored.
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    // Health Connect needs Android 8, and the iOS 27 SDK needs the scene lifecycle.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: usageTexts.NSHealthShareUsageDescription,
        // App Store validation demands this text even from an app that never writes.
        NSHealthUpdateUsageDescription: usageTexts.NSHealthUpdateUsageDescription,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-local-authentication', { faceIDPermission: usageTexts.NSFaceIDUsageDescription }],
    './plugins/withAccentColor',
    './plugins/withBackupRules',
    '@bacons/apple-targets',
    ...sentryPlugins,
  ],
};

export default config;
