import type { App } from './support/App';
import { expect, test } from './support/test';

const AMBER = 'rgb(199, 127, 0)';
const RED = 'rgb(204, 43, 43)';

async function addFoodExpense(app: App, amount: string) {
  await app.pressControl('Add transaction');
  await app.typeText('Amount', amount);
  await app.pressControl('Food', 'radio');
  await app.pressControl('Save');
}

const getBudgetBar = (app: App, label: string) =>
  app.getControl(label).getByTestId('progress-fill');

test('a budget of 300 is amber at 250, red with 103% at 310 and red with 110% at 330', async ({
  app,
}) => {
  await app.openScenario({ path: '/finance' });
  await app.pressControl('Add budget');
  await app.typeText('Limit', '300');
  await app.pressControl('Food', 'radio');
  await app.pressControl('Save');

  await addFoodExpense(app, '250');
  await expect(
    getBudgetBar(app, 'Food, 83%, €250.00 of €300.00, €50.00 left, €5.00 a day'),
  ).toHaveCSS('background-color', AMBER);

  await addFoodExpense(app, '60');
  await expect(getBudgetBar(app, 'Food, 103%, €310.00 of €300.00, €10.00 over')).toHaveCSS(
    'background-color',
    RED,
  );

  await addFoodExpense(app, '20');
  await expect(getBudgetBar(app, 'Food, 110%, €330.00 of €300.00, €30.00 over')).toHaveCSS(
    'background-color',
    RED,
  );
});

test('monthly rent from 31 January has two transactions on 1 March and is next due on 31 March', async ({
  app,
  page,
}) => {
  await app.openScenario({ path: '/finance/recurring' });
  await app.pressControl('Add recurring entry');
  await app.typeText('Amount', '800');
  await app.pressControl('Housing', 'radio');
  await app.typeText('Note', 'Rent');
  await app.pressControl('Start date, Today');
  await app.pressControl('2027-01-31', 'radio');
  await app.pressControl('Done');
  await app.pressControl('Save');
  await expect(app.getControl('Rent, Monthly · Next: 31 Jan, −€800.00')).toBeVisible();

  // The clock moves while the app is closed.
  await app.restartApp('/finance/transactions?now=2027-03-01T09:00:00');

  await expect(page.getByRole('heading', { name: /€800\.00/ })).toHaveText([
    /^Yesterday/,
    /31 Jan/,
  ]);
  await expect(app.getControl('Rent, Housing, −€800.00, Recurring')).toHaveCount(2);
  await app.restartApp('/finance/recurring');
  await expect(app.getControl('Rent, Monthly · Next: 31 Mar, −€800.00')).toBeVisible();
});

test('an expense takes three taps from Today', async ({ app, page }) => {
  await app.openScenario();

  await app.pressControl('Add expense');
  await expect(app.getControl('Amount', 'textbox')).toBeFocused();
  await page.keyboard.type('12,5');
  await app.pressControl('Transport', 'radio');
  await app.pressControl('Save');

  await expect(app.getControl('Spent today: €12.50')).toBeVisible();
});

test('the transaction list loads older days while it scrolls and drops rows that are far away', async ({
  app,
  page,
}) => {
  await app.openScenario({ scenario: 'demo', path: '/finance/transactions' });
  const getDayHeader = (name: RegExp) => page.getByRole('heading', { name });
  await app.getControl('Weekly market, Food, −€23.80').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getDayHeader(/Nov 2026/).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await expect(getDayHeader(/10 Jan/)).toHaveCount(0);
});
