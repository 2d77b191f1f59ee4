import { expect, test } from './support/test';

test('a double tap opens a sheet and leaves it open', async ({ app }) => {
  await app.openScenario();

  await app.getControl('Add expense').dblclick();

  await expect(app.getControl('New transaction', 'dialog')).toBeVisible();
});

test('a double tap on Undo does not press what the toast covered', async ({ app }) => {
  await app.openScenario({ scenario: 'demo' });
  await app.pressControl('Add 250 ml of water');

  await app.getControl('Undo').dblclick();

  await expect(app.getControl('Water: 1,500 of 2,500 ml')).toBeVisible();
});

test('a double tap on Continue skips no onboarding step', async ({ app }) => {
  await app.openScenario({ scenario: 'fresh-install' });

  await app.getControl('Continue').dblclick();

  await expect(app.getControl('Page 2 of 5', 'img')).toBeVisible();
});
