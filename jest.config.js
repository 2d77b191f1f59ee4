// The date tests assert daylight saving transitions of this zone.
process.env.TZ = 'Europe/Berlin';

const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@kingstinct',
  '@sentry/react-native',
  'standard-navigation',
  'nativewind',
  'react-freeze',
  'd3-',
  'internmap',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!(${esmPackages.join('|')}))`];

const createProject = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: '<rootDir>/__tests__/support/resolver.js',
  // The d3 packages ship .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/__tests__/support/setupNativeModules.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'ios', ['<rootDir>/{src,dev,modules,plugins}/**/*.test.{ts,tsx}']),
    createProject('ios', 'ios', ['<rootDir>/__tests__/**/*.test.{ts,tsx}']),
    createProject('android', 'android', ['<rootDir>/__tests__/**/*.test.tsx']),
    // Sync clients against the real server. The phone presets have no working network.
    {
      displayName: 'integration',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/__tests__/**/*.integration.ts'],
      transformIgnorePatterns,
      globalSetup: '<rootDir>/__tests__/support/server/globalSetup.ts',
      globalTeardown: '<rootDir>/__tests__/support/server/globalTeardown.ts',
    },
  ],
};
