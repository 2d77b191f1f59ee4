const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

/**
 * Prefers a package's "react-native" entry point, as Metro does. The worklets in the CommonJS
 * builds of the gesture and sheet libraries do not compile correctly.
 */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
