import type { App } from './support/App';
import { startPlanDrag } from './support/plan';
import { expect, test } from './support/test';

const DEMO_TITLES = /^(Morning run|Dentist|Return library books)$/;

const getTitles = (app: App) => app.getText(DEMO_TITLES);

test('a dragged order survives a restart', async ({ app, page }) => {
  const expectedTitles = ['Return library books', 'Morning run', 'Dentist'];
  await app.openScenario({ scenario: 'demo' });

  await startPlanDrag(app, 'Return library books', -125);
  await page.mouse.up();
  await expect(getTitles(app)).toHaveText(expectedTitles);
  await app.restartApp();

  await expect(getTitles(app)).toHaveText(expectedTitles);
});

test('a drop exactly on the offset of a row is saved', async ({ app, page }) => {
  await app.openScenario({ scenario: 'demo' });
  const firstBox = await app.getControl('Morning run', 'checkbox').boundingBox();
  const secondBox = await app.getControl('Dentist', 'checkbox').boundingBox();

  await startPlanDrag(app, /^Morning run/, secondBox!.y - firstBox!.y);
  await page.mouse.up();

  await expect(getTitles(app)).toHaveText(['Dentist', 'Morning run', 'Return library books']);
});

test('an item can be planned for an empty future day', async ({ app }) => {
  await app.openScenario({ scenario: 'demo' });
  await app.pressControl('Next day');
  await app.pressControl('Next day');
  await app.pressControl('Next day');
  await expect(app.getText('Nothing planned yet')).toBeVisible();

  await app.pressControl('Add to plan');
  await app.typeText('Title', 'Tax return');
  await app.pressControl('Save');

  await expect(app.getControl('Tax return', 'checkbox')).toBeVisible();
  await app.pressControl('Go to today');
  await expect(app.getControl('Tax return', 'checkbox')).toBeHidden();
});
