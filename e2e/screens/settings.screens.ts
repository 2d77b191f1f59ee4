import { matchTitle } from '../support/App';
import { defineScreens } from '../support/defineScreens';

defineScreens('settings', async ({ app, t, captureScreen }) => {
  await app.openScenario({ path: '/settings' });
  await captureScreen('settings', { isFullLength: true });

  await app.pressControl(matchTitle(t('metrics.names.protein')));
  await captureScreen('settings-targets');
  await app.pressControl(t('common.close'));

  await app.pressControl(`${t('settings.currency')}, EUR`);
  await captureScreen('settings-currency');
  await app.typeText(t('settings.currencySearch'), 'xyz');
  await captureScreen('settings-currency-no-results');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('privacy.title'));
  await captureScreen('settings-privacy', { isFullLength: true });
  await app.pressControl(t('common.back'));

  await app.pressControl(t('settings.credits'));
  await captureScreen('settings-credits');
});
