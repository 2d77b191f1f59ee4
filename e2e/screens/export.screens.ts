import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('export', async ({ app, t, captureScreen }) => {
  const { page } = app;
  await app.openScenario({ scenario: 'demo', path: '/export' });
  await captureScreen('export', { isFullLength: true });

  await page.evaluate(() => window.rundum.fileSharing.failure.setValue('write'));
  await app.pressControl(t('dataExport.start'));
  await expect(app.getText(t('dataExport.failed'))).toBeVisible();
  await captureScreen('export-failed');

  await page.evaluate(() => window.rundum.fileSharing.failure.setValue('hang'));
  await app.pressControl(t('common.retry'));
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await captureScreen('export-progress');

  // Without its migration log, the health cache fails to open on the next start.
  await page.evaluate(async () => {
    const cache = await window.rundum.databases.openHealthCacheDatabase();
    cache.run('delete from __drizzle_migrations');
  });
  await app.restartApp('/export');
  await expect(app.getText(t('dataExport.healthUnavailable'))).toBeVisible();
  await captureScreen('export-without-health');
});
