import { defineScreens } from '../support/defineScreens';

defineScreens('onboarding', async ({ app, t, captureScreen }) => {
  await app.openScenario({ scenario: 'fresh-install' });
  await captureScreen('onboarding-welcome');

  await app.pressControl(t('common.continue'));
  await captureScreen('onboarding-units');

  await app.pressControl(t('common.continue'));
  await captureScreen('onboarding-targets');

  await app.typeText(t('metrics.names.calories'), '99999');
  await app.typeText(t('metrics.names.steps'), '');
  await app.pressControl(t('common.continue'));
  await captureScreen('onboarding-targets-error');
});
