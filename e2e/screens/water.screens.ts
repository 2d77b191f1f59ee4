import { defineScreens } from '../support/defineScreens';

defineScreens('water', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/nutrition' });
  await app.pressControl(t('water.otherLabel'));
  await app.typeText(t('water.amount'), '4200');
  await app.pressControl(t('common.save'));
  await captureScreen('water-sheet-error');

  await app.pressControl(`${t('common.date')}, ${t('common.today')}`);
  await captureScreen('water-date-picker');
  await app.pressControl(t('common.done'));

  await app.pressControl(t('common.close'));
  await captureScreen('water-discard');
  await app.pressControl(t('common.keepEditing'));

  await app.typeText(t('water.amount'), '420');
  await app.pressControl(t('common.save'));
  await captureScreen('water-logged');
});
