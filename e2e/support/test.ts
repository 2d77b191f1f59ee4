import { test as baseTest, expect } from '@playwright/test';

import { App } from './App';

/** Failed requests and crashes that tests cause on purpose, and libraries' own notices. */
const EXPECTED_MESSAGES =
  /Failed to load resource|WebSocket connection|simulated crash|props\.pointerEvents is deprecated|"shadow\*" style props|Reduced motion setting/;

/** Provides `app`, and fails a test during which the app logs a warning or an error. */
export const test = baseTest.extend<{ app: App }>({
  app: async ({ page }, provideFixture) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !EXPECTED_MESSAGES.test(message.text())) problems.push(message.text());
    });
    await provideFixture(new App(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
