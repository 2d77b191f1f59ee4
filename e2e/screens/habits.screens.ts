import { matchTitle } from '../support/App';
import { defineScreens } from '../support/defineScreens';

const LONG_TITLE = 'Jeden Abend zehn Minuten Rückengymnastik und Entspannungsübungen machen';
const WEEKEND_NAMES = { en: ['Saturday', 'Sunday'], de: ['Samstag', 'Sonntag'] };

defineScreens('new habit', async ({ app, t, language, captureScreen }) => {
  await app.openScenario();
  await app.pressControl(`${t('habits.title')}, ${t('habits.noneCreated')}`);
  await app.pressControl(t('habits.add'));
  await app.pressControl(t('habits.presets.weekend'), 'radio');
  for (const weekday of WEEKEND_NAMES[language]) await app.pressControl(weekday, 'checkbox');
  await app.pressControl(t('common.save'));
  await captureScreen('habits-form-errors');

  await app.typeText(t('habits.titleLabel'), LONG_TITLE);
  await app.pressControl(t('habits.presets.workdays'), 'radio');
  await app.pressControl(t('common.save'));
  await captureScreen('habits-long-title');

  await app.pressControl(new RegExp(`^${LONG_TITLE}`));
  await captureScreen('habits-detail-new');
});

defineScreens('habit with history', async ({ app, t, language, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/goals' });
  await app.pressControl({ en: /^Read 20/, de: /^20 Seiten/ }[language]);
  await app.pressControl(/ 16\.? Januar/, 'checkbox');
  await captureScreen('habits-detail', { isFullLength: true });

  await app.pressControl(t('common.more'));
  await app.pressControl(t('common.edit'));
  await app.pressControl(t('habits.presets.workdays'), 'radio');
  await captureScreen('habits-schedule-change');

  await app.pressControl(t('common.save'));
  await app.pressControl(t('common.more'));
  await app.pressControl(t('goals.archive.action'));
  await app.pressControl(t('common.more'));
  await app.pressControl(matchTitle(t('goals.archive.title')));
  await captureScreen('habits-archived');
});
