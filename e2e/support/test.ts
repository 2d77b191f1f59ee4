import { test as baseTest, expect, type Page } from '@playwright/test';

import { App } from './App';

/** Failed requests and crashes that tests cause on purpose, and libraries' own notices. */
const EXPECTED_MESSAGES =
  /Failed to load resource|WebSocket connection|simulated crash|props\.pointerEvents is deprecated|"shadow\*" style props|Reduced motion setting/;

/** Fails a test during which the app logs a warning or an error. */
async function provideApp(page: Page, provideFixture: (app: App) => Promise<void>) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !EXPECTED_MESSAGES.test(message.text())) problems.push(message.text());
  });
  await provideFixture(new App(page));
  expect(problems).toEqual([]);
}

/** `secondApp` is another phone: a browser context with its own storage. */
export const test = baseTest.extend<{ app: App; secondApp: App }>({
  app: ({ page }, provideFixture) => provideApp(page, provideFixture),
  secondApp: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provideFixture).finally(() => context.close());
  },
});

export { expect };
