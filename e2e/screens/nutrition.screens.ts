import { defineScreens } from '../support/defineScreens';
import { fillFoodForm } from '../support/nutrition';

const LONG_NAME =
  'Bio-Vollkorn-Dinkel-Knuspermüsli mit gerösteten Haselnüssen, Zartbitterschokolade und gefriergetrockneten Himbeeren';

defineScreens('nutrition overview', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'demo' });
  await captureScreen('today', { isFullLength: true });

  await app.pressControl(t('tabs.nutrition'), 'tab');
  await captureScreen('nutrition', { isFullLength: true });
  for (const [index, metric] of ['calories', 'protein', 'water'].entries()) {
    await app.pressControl(t('nutrition.nextPage', { page: index + 1, pageCount: 4 }));
    await app.getControl(t('nutrition.nextPage', { page: index + 2, pageCount: 4 })).waitFor();
    await captureScreen(`nutrition-week-${metric}`);
  }

  await app.pressControl(t('nutrition.openHistory'));
  await app.getControl(new RegExp(`^${t('metrics.names.calories')}`), 'img').click();
  await captureScreen('calories-30-days');
  await app.pressControl(t('metrics.periods.12m'), 'radio');
  await captureScreen('calories-12-months');
  await app.pressControl(t('metrics.previousPeriod'));
  await captureScreen('calories-empty');
});

defineScreens('food logging', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/nutrition' });
  await app.pressControl(/^Skyr/);
  await captureScreen('food-entry-sheet');
  await app.pressControl(t('common.close'));

  await app.pressControl(t('nutrition.addTo.dinner'));
  await captureScreen('add-food');
  await app.pressControl(/^Skyr/);
  await app.pressControl('200 g', 'radio');
  await captureScreen('food-amount-sheet');
  await app.pressControl(t('nutrition.editFood'));
  await captureScreen('food-edit-sheet');
  await app.pressControl(t('common.delete'));
  await captureScreen('food-delete');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('nutrition.addTo.dinner'));
  await captureScreen('add-food-logged');

  await app.typeText(t('nutrition.searchLabel'), 'Pizza');
  await captureScreen('add-food-no-results');
});

defineScreens('nutrition limits', async ({ app, t, captureScreen }) => {
  await app.openScenario();
  await captureScreen('today-empty', { isFullLength: true });
  await app.pressControl(t('tabs.nutrition'), 'tab');
  await captureScreen('nutrition-empty', { isFullLength: true });

  await app.pressControl(t('water.otherLabel'));
  await app.typeText(t('water.amount'), '3000');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('nutrition.addTo.breakfast'));
  await captureScreen('add-food-empty');

  await app.pressControl(t('nutrition.newFood'));
  await captureScreen('food-new-sheet');
  await fillFoodForm(app, { kcalPer100: '901', proteinPer100: '12abc', amount: '5001' }, t);
  await app.pressControl(t('nutrition.addTo.breakfast'));
  await captureScreen('food-new-sheet-errors');

  await fillFoodForm(
    app,
    { name: LONG_NAME, kcalPer100: '900', proteinPer100: '100', amount: '5000' },
    t,
  );
  await app.pressControl(t('nutrition.addTo.breakfast'));
  await captureScreen('add-food-long-name');
  await app.pressControl(t('common.back'));
  await captureScreen('nutrition-over-target', { isFullLength: true });
  await app.pressControl(t('tabs.today'), 'tab');
  await captureScreen('today-over-target');
});
