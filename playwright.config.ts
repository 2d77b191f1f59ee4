import { defineConfig } from '@playwright/test';

import { API_ADDRESS, APP_PORT, findChromium } from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: /\.(spec|screens)\.ts$/ },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: /\.screens\.ts$/ },
    { name: 'benchmark', testDir: 'benchmarks/screens', testMatch: /\.benchmark\.ts$/ },
  ],
  webServer: [
    {
      command: 'go -C server run ./dev -temporary-database',
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      env: { LISTEN_ADDRESS: API_ADDRESS },
      url: `http://${API_ADDRESS}/healthz`,
      reuseExistingServer: !process.env.CI,
      stderr: 'ignore',
      timeout: 300_000,
    },
    {
      command: `npm run --workspace dev build && sirv dev/dist --single --quiet --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      port: APP_PORT,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
