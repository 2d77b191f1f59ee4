import { fillFoodForm } from './support/nutrition';
import { expect, test } from './support/test';

// The height that a keyboard leaves.
test.use({ viewport: { width: 390, height: 420 } });

test.beforeEach(async ({ app }) => {
  await app.openScenario({ path: '/add-food' });
  await app.pressControl('New food');
});

test('scrolls a sheet to the first of its errors on save', async ({ app }) => {
  await fillFoodForm(app, { amount: '5001' });

  await app.pressControl('Add to lunch');

  await expect(app.getText('Enter a name')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Name', 'textbox')).toBeInViewport({ ratio: 1 });
});

test('scrolls to an unchanged error on the next save', async ({ app }) => {
  const error = app.getText('Enter up to 5,000 g');
  await fillFoodForm(app, { name: 'Oats', kcalPer100: '370', proteinPer100: '13', amount: '5001' });
  await app.pressControl('Add to lunch');
  await expect(error).toBeInViewport({ ratio: 1 });
  await app.typeText('Name', 'Rolled oats');
  await expect(error).not.toBeInViewport();

  await app.pressControl('Add to lunch');

  await expect(error).toBeInViewport({ ratio: 1 });
});
