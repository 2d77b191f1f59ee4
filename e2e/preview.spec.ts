import { expect, test } from './support/test';

test('reloading the preview does not apply its scenario again', async ({ app, page }) => {
  await app.openScenario();
  await app.pressControl('Add 250 ml of water');
  await page.evaluate(() => window.rundum.databases.flushWrites());

  await page.reload();

  await expect(app.getControl('Water: 250 of 2,500 ml')).toBeVisible();
});
