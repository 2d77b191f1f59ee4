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

test('a frequent food is logged at its last amount', async ({ app, page }) => {
  const watch = new Watch(page);
  await app.openScenario({ scenario: 'demo' });
  await expect(watch.getRing('Calories 1,343')).toBeVisible();

  await watch.pressButtons('Food page', 'Skyr 250 g · 158 kcal');

  await expect(app.getControl(/^Calories: 1,500 of/)).toBeVisible();
});

test("the watch follows the phone's language", async ({ app, page }) => {
  await app.openScenario({ path: '/settings' });

  await app.pressControl('Deutsch', 'radio');

  await expect(new Watch(page).getRing('Wasser 0 l')).toBeVisible();
});

test('erasing all data on the phone clears the watch', async ({ app, page }) => {
  const watch = new Watch(page);
  await app.openScenario({ path: '/settings' });
  await expect(watch.getText('Today')).toBeVisible();

  await app.pressControl('Erase all data on this phone');
  await app.pressControl('Erase everything');

  await expect(watch.getText('Open Rundum on your iPhone')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('1500 in yen shows as ¥1,500 on the watch and on the phone', async ({ app, page }) => {
    const watch = new Watch(page);
    await app.openScenario({ path: '/settings' });
    await app.pressControl(/^Currency/);
    await app.typeText('Search currencies', 'JPY');
    await app.pressControl(/JPY/);
    await app.restartApp('/finance');

    await watch.pressButtons('Expense page', 'Enter amount', '1', '5', '00', 'Done');
    await expect(watch.getText('¥1,500')).toBeVisible();
    await watch.pressButtons('Food', 'Transport', 'Save');

    await expect(app.getControl(/^Transport.*−¥1,500/)).toBeVisible();
  });
});
