import { matchTitle } from '../support/App';
import { defineScreens } from '../support/defineScreens';

const LONG_NAME = 'Kraftfahrzeughaftpflichtversicherung und Werkstattrechnungen';

defineScreens('finance overview', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/finance' });
  await captureScreen('finance-overview', { isFullLength: true });

  await app.pressControl(new RegExp(`^${t('finance.categoryNames.food')}, 83`));
  await app.pressControl(/Januar/, 'radio');
  await captureScreen('finance-budget-edit');
  await app.pressControl(t('common.save'));

  await app.pressControl(t('finance.budgets.add'));
  await captureScreen('finance-budget-new');
  await app.pressControl(t('common.close'));

  await app.pressControl(t('common.nextMonth'));
  await captureScreen('finance-future-month');

  await app.pressControl(new RegExp(`${t('common.chooseDate')}$`));
  await captureScreen('finance-month-picker');
  await app.pressControl(t('common.previousYear'));
  await app.pressControl(/^De[cz]ember 2026$/, 'radio');
  await app.pressControl(new RegExp(`^${t('finance.overview.spentByMonthEnd')}`), 'img');
  await app.pressControl(new RegExp(`^${t('finance.overview.trendTitle')}`), 'img');
  await captureScreen('finance-past-month', { isFullLength: true });
});

defineScreens('finance transactions', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/finance/transactions' });
  await captureScreen('finance-transactions');

  await app.pressControl(t('finance.allCategories'));
  await captureScreen('finance-category-menu');
  await app.pressControl(t('finance.categoryNames.housing'));
  await captureScreen('finance-transactions-filtered');

  await app.getControl(/780/).first().click();
  await captureScreen('finance-transaction-edit');
  await app.pressControl(t('common.close'));

  await app.typeText(t('finance.transactions.search'), 'xyz');
  await captureScreen('finance-no-results');

  await app.pressControl(t('finance.transactions.add'));
  await app.typeText(t('finance.amount'), '12.50');
  await captureScreen('finance-transaction-new');

  await app.page.evaluate(() => window.rundum.databases.failure.setValue('write'));
  await app.pressControl(t('common.save'));
  await captureScreen('finance-save-failed');
});

defineScreens('finance recurring entries', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/finance/recurring' });
  await app.pressControl(matchTitle('Musi[ck]'));
  await captureScreen('finance-recurring-menu');
  await app.pressControl(matchTitle(t('finance.recurring.pause')));

  await app.pressControl(matchTitle('(Phone|Handy)'));
  await app.pressControl(t('common.edit'));
  await app.pressControl(matchTitle(t('finance.recurring.end')));
  await app.pressControl(t('common.done'));
  await captureScreen('finance-recurring-edit', { isFullLength: true });
  await app.pressControl(t('common.save'));
  await captureScreen('finance-recurring', { isFullLength: true });

  await app.pressControl(matchTitle('Internet'));
  await app.pressControl(t('common.delete'));
  await captureScreen('finance-recurring-delete');
  await app.pressControl(t('common.cancel'));

  await app.pressControl(t('finance.recurring.add'));
  await app.typeText(t('finance.amount'), '49');
  await app.pressControl(matchTitle(t('finance.recurring.start')));
  await app.pressControl(t('common.previousMonth'));
  await app.pressControl('2026-12-01', 'radio');
  await app.pressControl(t('common.done'));
  await captureScreen('finance-recurring-new', { isFullLength: true });
});

defineScreens('finance first use', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/finance' });
  await captureScreen('finance-empty');

  for (const screen of ['transactions', 'recurring'] as const) {
    await app.pressControl(matchTitle(t(`finance.${screen}.title`)));
    await captureScreen(`finance-${screen}-empty`);
    await app.pressControl(t('common.back'));
  }

  await app.pressControl(matchTitle(t('finance.categories.title')));
  await captureScreen('finance-categories');
  await app.pressControl(t('finance.totals.income'), 'radio');
  for (const key of ['salary', 'gifts', 'refunds', 'otherIncome'] as const) {
    const name = t(`finance.categoryNames.${key}`);
    await app.pressControl(t('finance.categories.archive', { name }));
  }
  await captureScreen('finance-categories-archived');

  await app.pressControl(t('finance.categories.add'));
  await app.typeText(t('finance.categories.name'), t('finance.categoryNames.gifts'));
  await app.pressControl(t('common.save'));
  await captureScreen('finance-category-error');
});

defineScreens('finance with the largest amount and name', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/finance' });
  await app.pressControl(t('finance.transactions.add'));
  await app.pressControl(t('common.more'));
  await app.pressControl(t('finance.categories.addTitle'));
  await app.typeText(t('finance.categories.name'), LONG_NAME);
  await app.pressControl(t('finance.iconNames.car'), 'radio');
  await app.pressControl(t('common.save'));
  await app.typeText(t('finance.amount'), '10000000.01');
  await app.pressControl(matchTitle(t('finance.recurring.repeat')));
  await app.pressControl(t('finance.intervals.weekly'));
  await app.pressControl(t('common.save'));
  await captureScreen('finance-large-error');
  await app.typeText(t('finance.amount'), '10000000.00');
  await app.pressControl(t('common.save'));

  await app.pressControl(t('finance.budgets.add'));
  await app.typeText(t('finance.budgets.limit'), '3000000');
  await app.pressControl(t('common.more'));
  await app.pressControl(LONG_NAME);
  await app.pressControl(/Januar/, 'radio');
  await app.pressControl(t('common.save'));
  await captureScreen('finance-large-overview', { isFullLength: true });

  await app.pressControl(t('finance.transactions.seeAllLabel'));
  await captureScreen('finance-large-transactions');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('finance.recurring.title'));
  await captureScreen('finance-large-recurring');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('tabs.today'), 'tab');
  await captureScreen('finance-large-today', { isFullLength: true });
});
