/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'RundumWatch',
  displayName: 'Rundum',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#6FCF74' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
