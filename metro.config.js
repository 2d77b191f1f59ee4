const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's default configuration, plus the id that links a bundle to its source map.
module.exports = withNativeWind(getSentryExpoConfig(__dirname), {
  input: './src/global.css',
  inlineRem: 16,
});
