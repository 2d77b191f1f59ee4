import { App } from './support/App';
import { fillFoodForm } from './support/nutrition';
import { expect, test } from './support/test';

const BREAD_ENTRY = 'Rye bread, 200 g · 17 g protein, 500 kcal';
const QUARTER_RING = 'Calories: 500 of 2,000 kcal, 25%';

async function logBread(app: App) {
  await app.pressControl('Add to lunch');
  await app.pressControl('New food');
  await fillFoodForm(app, {
    name: 'Rye bread',
    kcalPer100: '250',
    proteinPer100: '8,5',
    amount: '200',
  });
  await app.getControl('Add to lunch').dblclick();
  await app.pressControl('Back');
}

test('200 g at 250 kcal per 100 g shows 500 kcal and a ring at 25%', async ({ app }) => {
  await app.openScenario({ path: '/nutrition' });

  await logBread(app);

  await expect(app.getControl(BREAD_ENTRY)).toBeVisible();
  await expect(app.getControl(QUARTER_RING)).toContainText('25%');
});

test('food and water are still on Today after a restart', async ({ app }) => {
  await app.openScenario({ path: '/nutrition' });
  await app.pressControl('Add 500 ml of water');
  await logBread(app);

  await app.restartApp();

  await expect(app.getControl(QUARTER_RING)).toBeVisible();
  await expect(app.getControl('Protein: 17 of 120 g')).toBeVisible();
  await expect(app.getControl('Water: 500 of 2,500 ml')).toBeVisible();
});

test('water logged after midnight keeps its day in Los Angeles', async ({
  app,
  browser,
  context,
}) => {
  await app.openScenario({ now: '2027-05-02T00:30:00' });
  await app.pressControl('Add 250 ml of water');
  await app.page.evaluate(() => window.rundum.databases.flushWrites());

  const storageState = await context.storageState({ indexedDB: true });
  const movedApp = new App(
    await browser.newPage({ storageState, timezoneId: 'America/Los_Angeles' }),
  );
  await movedApp.page.goto('/');
  await movedApp.pressControl('Next day');

  await expect(movedApp.getText(/^Sun,? 2 May$/)).toBeVisible();
  await expect(movedApp.getControl('Water: 250 of 2,500 ml')).toBeVisible();
  await movedApp.page.close();
});

test('a new food takes three taps from Today and the return key', async ({ app, page }) => {
  await app.openScenario();

  await app.pressControl('Add food');
  await app.pressControl('New food');
  await expect(app.getControl('Name', 'textbox')).toBeFocused();
  await page.keyboard.type('Rye bread\n\n250\n8.5\n200', { delay: 20 });
  await app.pressControl('Add to lunch');

  await expect(app.getText('Lunch · 500 kcal · 17 g protein')).toBeVisible();
});

test('a new food takes five taps from Today when it starts as a search', async ({ app, page }) => {
  await app.openScenario({ scenario: 'demo' });

  await app.pressControl('Add food');
  await app.pressControl('Search your foods', 'textbox');
  await page.keyboard.type('Pretzel\n');
  await expect(app.getControl('Calories per 100 g', 'textbox')).toBeFocused();
  await page.keyboard.type('300');
  await fillFoodForm(app, { proteinPer100: '9', amount: '80' });
  await app.pressControl('Add to lunch');

  await expect(app.getControl('Pretzel, 80 g · 240 kcal')).toBeVisible();
});

test('the pager stays on its page when the width changes', async ({ app, page }) => {
  await app.openScenario({ path: '/nutrition' });
  await app.pressControl(/^Page 1 of 4/);
  const chart = app.getControl(/^Calories · 7 days/);
  await expect(chart).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 320, height: 844 });

  await expect(chart).toBeInViewport({ ratio: 1 });
});

test('a swipe on an entry reveals Delete', async ({ app, page }) => {
  await app.openScenario({ scenario: 'demo', path: '/nutrition' });
  const { x, y, width, height } = (await app.getControl(/^Rolled oats/).boundingBox())!;

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await app.pressControl('Delete');

  await expect(app.getControl('Calories: 1,115 of 2,000 kcal, 56%')).toBeVisible();
});

test('touching a bar reads its day', async ({ app }) => {
  await app.openScenario({ scenario: 'demo', path: '/metrics/water' });
  await expect(app.getText(/^Saturday,? 16 January$/)).toHaveCount(1);

  await app.getControl(/^Water,/, 'img').click({ position: { x: 20, y: 150 } });

  await expect(app.getText(/^Saturday,? 16 January$/)).toHaveCount(2);
});

test('the focused field stays in view when a sheet loses the height of a keyboard', async ({
  app,
  page,
}) => {
  await app.openScenario({ path: '/add-food' });
  await app.pressControl('New food');
  await app.pressControl('Amount', 'textbox');

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(app.getControl('Add to lunch')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Amount', 'textbox')).toBeInViewport({ ratio: 1 });
});
