import { defineScreens } from '../support/defineScreens';

defineScreens('reminders', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/settings' });
  await app.page.evaluate(() => window.rundum.notifier.promptAnswer.setValue('denied'));
  await app.pressControl(t('reminders.plan'), 'switch');
  await app.pressControl(t('reminders.habits'), 'switch');
  await captureScreen('reminders-denied', { isFullLength: true });

  await app.pressControl(`${t('reminders.leadTime')}, ${t('reminders.atStart')}`);
  await captureScreen('reminders-lead-time');
});
