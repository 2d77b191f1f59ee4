import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('errors', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/unknown-route' });
  await expect(app.getText(t('errors.notFoundTitle'))).toBeVisible();
  await captureScreen('error-unknown-route');

  await app.page.evaluate(() => window.rundum.databases.failure.setValue('open'));
  await app.restartApp();
  await expect(app.getText(t('errors.databaseTitle'))).toBeVisible();
  await captureScreen('error-database');
});

defineScreens('crash', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/export' });
  await app.page.evaluate(() => window.rundum.crashReporter.shouldCrash.setValue(true));
  await app.pressControl(t('common.back'));
  await expect(app.getText(t('errors.crashTitle'))).toBeVisible();
  await captureScreen('error-crash');

  await app.pressControl(t('common.retry'));
  await expect(app.getControl(t('tabs.today'), 'heading')).toBeVisible();
});
