import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/locales/i18n';

import { listAccessibilityProblems } from './accessibility';
import type { App } from './App';
import { expect, test } from './test';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const IDLE_PERIOD_MS = 150;
/** A sheet pauses for one animation before it settles in a resized window. */
const RESIZE_IDLE_PERIOD_MS = 350;
const MAX_IDLE_WAIT_MS = 2000;

/** The accessibility scan covers each language in one theme; screenshots cover both. */
const VARIANTS = [
  { language: 'en', locale: 'en-GB', colorScheme: 'light' },
  { language: 'de', locale: 'de-DE', colorScheme: 'dark' },
] as const;

interface ScreenContext {
  app: App;
  t: TFunction;
  language: 'de' | 'en';
  /** `isFullLength` extends the window to the length of the scrolling content. */
  captureScreen: (name: string, options?: { isFullLength?: boolean }) => Promise<void>;
}

/** Waits until layout and animations have stopped changing the document. */
function waitForIdle(page: Page, periodMs = IDLE_PERIOD_MS) {
  return page.evaluate(
    ([idlePeriodMs, maxWaitMs]) =>
      new Promise((resolve) => {
        const startTimer = () => setTimeout(() => requestAnimationFrame(resolve), idlePeriodMs);
        let timer = startTimer();
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = startTimer();
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(resolve, maxWaitMs);
      }),
    [periodMs, MAX_IDLE_WAIT_MS],
  );
}

function measureHiddenHeight(page: Page) {
  return page
    .locator('main div:not([aria-hidden="true"] *)')
    .evaluateAll((elements) =>
      Math.max(
        0,
        ...elements
          .filter((element) => getComputedStyle(element).overflowY === 'auto')
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
}

async function saveScreenshots(page: Page, filePrefix: string, isFullLength: boolean) {
  for (const { width, height } of [SMALL_PHONE, PHONE]) {
    await page.setViewportSize({ width, height });
    await waitForIdle(page, RESIZE_IDLE_PERIOD_MS);
    if (isFullLength) {
      await page.setViewportSize({ width, height: height + (await measureHiddenHeight(page)) });
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForIdle(page);
      await page.screenshot({ path: `screenshots/${filePrefix}-${colorScheme}-${width}.png` });
    }
  }
  await page.setViewportSize(PHONE);
}

/**
 * Visits screens and states in both languages. At each `captureScreen`, `npm run screenshots`
 * saves pictures and `npm run test:e2e` scans for accessibility problems.
 */
export function defineScreens(
  title: string,
  visitScreens: (context: ScreenContext) => Promise<void>,
) {
  for (const { language, locale, colorScheme } of VARIANTS) {
    test.describe(language, () => {
      test.use({ locale, colorScheme });
      test(title, async ({ app, page }, { project }) => {
        await visitScreens({
          app,
          language,
          t: createI18n(locale).t,
          captureScreen: async (name, { isFullLength = false } = {}) => {
            if (project.name === 'screenshots')
              return saveScreenshots(page, `${name}.${language}`, isFullLength);
            await waitForIdle(page);
            expect.soft(await listAccessibilityProblems(page), name).toEqual([]);
          },
        });
      });
    });
  }
}
