import { matchTitle } from '../support/App';
import { defineScreens } from '../support/defineScreens';

const LONG_TITLE =
  'Eigenkapital für die Eigentumswohnung mit Dachterrasse in der Altstadt ansparen';

defineScreens('new goal', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/archive' });
  await captureScreen('goals-archive-empty');

  await app.pressControl(t('common.back'));
  await app.pressControl(t('tabs.goals'), 'tab');
  await captureScreen('goals-empty');

  await app.pressControl(t('goals.add'));
  await app.typeText(t('goals.target'), '0');
  await app.pressControl(t('common.save'));
  await captureScreen('goals-form-errors');

  await app.typeText(t('goals.form.title'), LONG_TITLE);
  await app.typeText(t('goals.start'), '1250000');
  await app.typeText(t('goals.target'), '987654321.5');
  await app.typeText(t('goals.form.unit'), 'Schweizer Franken');
  await app.pressControl(`${t('goals.deadline')}, ${t('goals.form.noDeadline')}`);
  await app.pressControl('2027-01-31', 'radio');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('common.save'));
  await app.pressControl(new RegExp(`^${LONG_TITLE}`));
  await captureScreen('goals-detail-large-values', { isFullLength: true });

  await app.pressControl(t('common.back'));
  await app.setTime('2027-02-03T09:00:00');
  await captureScreen('goals-overdue');
});

defineScreens('goals with history', async ({ app, t, language, captureScreen }) => {
  await app.openScenario({ scenario: 'demo', path: '/goals' });
  await captureScreen('goals', { isFullLength: true });

  await app.pressControl({ en: /^Reach 75/, de: /^75 kg/ }[language]);
  await captureScreen('goals-detail-falling');

  await app.pressControl(/ 8\.? Jan/);
  await captureScreen('goals-entry-superseded');
  await app.pressControl(t('common.close'));

  await app.pressControl(t('common.more'));
  await captureScreen('goals-detail-menu');
  await app.pressControl(t('common.delete'));
  await captureScreen('goals-delete');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.back'));

  await app.pressControl({ en: /^Emergency fund/, de: /^Notgroschen/ }[language]);
  await captureScreen('goals-detail');

  await app.pressControl(t('goals.update'));
  await app.typeText(t('goals.entry.amount'), '1950');
  await captureScreen('goals-entry');
  await app.pressControl(t('common.save'));
  await captureScreen('goals-celebration');

  await app.pressControl(t('common.done'));
  await app.pressControl(/^(History chart|Verlauf)/, 'img');
  await captureScreen('goals-detail-achieved');

  await app.pressControl(t('common.back'));
  await captureScreen('goals-achieved');

  await app.pressControl(t('common.more'));
  await captureScreen('goals-menu');
  await app.pressControl(matchTitle(t('goals.archive.title')));
  await captureScreen('goals-archive');

  await app.pressControl(/km( laufen)?,/);
  await captureScreen('goals-detail-archived');
});
