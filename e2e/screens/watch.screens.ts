import { getWatchTexts } from '../../dev/panel/watch/texts';
import { expect, test } from '../support/test';
import { PANEL_VIEWPORT, Watch } from '../support/Watch';

// The pictures show the control panel's imitation of the watch, not the SwiftUI app.

for (const [language, locale] of Object.entries({ en: 'en-GB', de: 'de-DE' })) {
  test.describe(language, () => {
    test.use({ locale, viewport: PANEL_VIEWPORT, deviceScaleFactor: 2 });
    const { getText } = getWatchTexts(locale);

    async function captureScreen(watch: Watch, name: string, expectedText: string) {
      await expect(watch.getText(expectedText).first()).toBeVisible();
      if (test.info().project.name !== 'screenshots') return;
      const path = `screenshots/watch-${name}.${language}.png`;
      await watch.panel.locator('.watch').screenshot({ path, animations: 'disabled' });
    }

    test('watch pages', async ({ app, page }) => {
      const watch = new Watch(page);
      await app.openScenario({ scenario: 'demo' });
      await captureScreen(watch, 'today', getText('Today'));

      await watch.pressButtons('Food page');
      await captureScreen(watch, 'food', getText('Food'));

      await watch.pressButtons('Expense page', getText('Enter amount'), '4', '5', '0');
      await captureScreen(watch, 'keypad', getText('Done'));
      await watch.pressButtons(getText('Done'));
      await captureScreen(watch, 'expense', getText('Save'));

      await watch.setInRange(false);
      await watch.pressButtons('Water page', '+250 ml');
      await captureScreen(watch, 'water', getText('Water'));
      await watch.pressButtons('+500 ml', '+500 ml', 'Today page');
      await captureScreen(watch, 'over-target', getText('Today'));
    });

    test('watch notices', async ({ app, page }) => {
      const watch = new Watch(page);
      await app.openScenario({ scenario: 'fresh-install' });
      await captureScreen(watch, 'never-synced', getText('Open Rundum on your iPhone'));

      await app.openScenario();
      await watch.pressButtons('Food page');
      await captureScreen(watch, 'no-foods', getText('No foods yet'));

      await page.evaluate(() =>
        window.rundum.watchTransport.logOnWatch({ kind: 'water', amountMl: 4200 }),
      );
      await captureScreen(watch, 'rejected', getText('Not saved. Enter it on your iPhone.'));
    });
  });
}
