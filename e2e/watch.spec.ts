import { expect, test } from './support/test';
import { PANEL_VIEWPORT, Watch } from './support/Watch';

test.use({ viewport: PANEL_VIEWPORT });

test('water added out of range reaches the phone exactly once', async ({ app, page }) => {
  const watch = new Watch(page);
  await app.openScenario();
  await watch.setInRange(false);

  await watch.pressButtons('Water page', '+250 ml');
  await expect(watch.getText('1 waiting for iPhone')).toBeVisible();
  await app.restartApp();
  await expect(watch.getRing('Water 0.25 L')).toBeVisible();
  await expect(app.getControl('Water: 0 of 2,500 ml')).toBeVisible();

  await watch.setInRange(true);
  await expect(app.getControl('Water: 250 of 2,500 ml')).toBeVisible();
  await expect(watch.getText('1 waiting for iPhone')).toBeHidden();

  await app.restartApp();
  await expect(app.getControl('Water: 250 of 2,500 ml')).toBeVisible();
  await expect(watch.getRing('Water 0.25 L')).toBeVisible();
});

test('the watch shows water added on the phone', async ({ app, page }) => {
  await app.openScenario();

  await app.pressControl('Add 250 ml of water');

  await expect(new Watch(page).getRing('Water 0.25 L')).toBeVisible();
});

test('the watch starts a new day at zero while out of range', async ({ app, page }) => {
  const watch = new Watch(page);
  await app.openScenario();
  await watch.pressButtons('Water page', '+500 ml', 'Today page');
  await watch.setInRange(false);

  await app.setTime('2027-01-23T07:00:00');

  await expect(watch.getRing('Water 0 L')).toBeVisible();
  await expect(watch.getText('Not synced today')).toBeVisible();
});
