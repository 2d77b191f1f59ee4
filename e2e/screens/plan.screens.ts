import { defineScreens } from '../support/defineScreens';

const LONG_TITLE =
  'Steuerunterlagen für die Einkommensteuererklärung zusammensuchen und zur Beratung bringen';

defineScreens('plan', async ({ app, t, language, captureScreen }) => {
  await app.openScenario({ scenario: 'demo' });
  await app.pressControl(t('plan.add'));
  await app.pressControl(t('common.save'));
  await captureScreen('plan-form-error');

  await app.typeText(t('plan.titleLabel'), LONG_TITLE);
  await app.pressControl(`${t('plan.startTime')}, ${t('plan.anyTime')}`);
  await app.pressControl(t('common.done'));
  await app.pressControl(t('common.hours', { hours: 2 }), 'radio');
  await app.pressControl(t('common.save'));
  await app.setTime('2027-01-22T15:30:00');
  await captureScreen('plan-current-long-title', { isFullLength: true });

  await app.pressControl(t('plan.reorder'));
  await captureScreen('plan-reorder', { isFullLength: true });
  await app.pressControl(t('common.done'));

  await app.pressControl({ en: /^Dentist/, de: /^Zahnarzt/ }[language]);
  await captureScreen('plan-form-edit');

  await app.pressControl(t('common.tomorrow'), 'radio');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('common.nextDay'));
  await captureScreen('plan-moved');

  await app.pressControl(t('common.nextDay'));
  await captureScreen('plan-empty-future', { isFullLength: true });
});
