import type { ExpoConfig } from 'expo/config';

const LIGHT_BACKGROUND = '#F7F8FA';
const DARK_BACKGROUND = '#1C1C1E';
const APPLICATION_ID = 'app.rundum';

const config: ExpoConfig = {
  name: 'Rundum',
  slug: 'rundum',
  scheme: 'rundum',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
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
  ],
};

export default config;
