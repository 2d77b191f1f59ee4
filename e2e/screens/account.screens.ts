import type { Route } from '@playwright/test';

import { createApiClient } from '@/api/client';
import { sendChanges } from '@/api/sync';
import { deriveRowId } from '@/domain/rows';
import { DEFAULT_TARGETS, FIRST_EFFECTIVE_DATE } from '@/domain/targets';

import { setFailureMode } from '../../dev/server/devServerApi';
import {
  createCredentials,
  createTestAccount,
  pushFromNewerApp,
  waitForCode,
} from '../../dev/server/testAccounts';
import { signIn, typeCredentials } from '../support/account';
import { defineScreens } from '../support/defineScreens';
import { API_URL } from '../support/environment';

const PUSH_URL = /\/sync\/push/;

async function createAccountWithOtherSettings() {
  const account = await createTestAccount(API_URL);
  const version = { op: 'upsert', updatedAt: 1 } as const;
  await sendChanges(createApiClient(API_URL, account.token), [
    {
      ...version,
      table: 'profiles',
      rowId: deriveRowId('profile'),
      payload: {
        language: 'en',
        theme: 'dark',
        unitWeight: 'lb',
        unitVolume: 'ml',
        currency: 'CHF',
      },
    },
    {
      ...version,
      table: 'daily_targets',
      rowId: deriveRowId('daily_targets', FIRST_EFFECTIVE_DATE),
      payload: { ...DEFAULT_TARGETS, kcalTarget: 1800, effectiveDate: FIRST_EFFECTIVE_DATE },
    },
  ]);
  return account;
}

/** No form lets an invalid row through, so this makes the amount invalid on its way to the server. */
function sendInvalidWaterAmount(route: Route) {
  return route.continue({
    postData: route.request().postData()?.replace('"amountMl":250', '"amountMl":4200'),
  });
}

defineScreens('account forms', async ({ app, t, captureScreen }) => {
  const credentials = createCredentials();
  await app.openScenario({ scenario: 'fresh-install' });
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await app.pressControl(t('common.continue'));
  await captureScreen('account-step');

  await app.pressControl(t('account.signIn'));
  await captureScreen('account-sign-in');
  await typeCredentials(app, credentials, t);
  await app.page.context().setOffline(true);
  await app.pressControl(t('account.signIn'));
  await captureScreen('account-sign-in-offline');
  await app.page.context().setOffline(false);

  await app.pressControl(t('account.form.forgotPassword'));
  await captureScreen('account-forgot-password');
  await app.typeText(t('account.form.email'), createCredentials().email);
  await app.pressControl(t('account.form.sendCode'));
  await app.typeText(t('account.form.code'), '204817');
  await captureScreen('account-reset-password');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));

  await app.pressControl(t('account.form.switchToSignUp'));
  await typeCredentials(app, { email: 'alex@', password: 'short' }, t);
  await app.pressControl(t('account.form.sendCode'));
  await captureScreen('account-sign-up-errors');
  await typeCredentials(app, credentials, t);
  await app.pressControl(t('account.form.sendCode'));
  const code = await waitForCode(API_URL, credentials.email);
  await app.typeText(t('account.form.code'), code === '204817' ? '204818' : '204817');
  await app.getText(t('account.failures.invalidCode')).waitFor();
  await captureScreen('account-code-error');

  await app.typeText(t('account.form.code'), code);
  await app.getText(t('account.states.synced.title')).waitFor();
  await captureScreen('account-step-signed-in');
});

defineScreens('account status', async ({ app, t, captureScreen }) => {
  const account = await createAccountWithOtherSettings();
  await app.openScenario({ scenario: 'demo', path: '/account' });
  await captureScreen('account-signed-out');

  const pendingPush = new Promise<Route>(
    (resolve) => void app.page.route(PUSH_URL, resolve, { times: 1 }),
  );
  await app.page.route(PUSH_URL, (route) => route.continue(), { times: 1 });
  await signIn(app, account, t);
  const secondPush = await pendingPush;
  await captureScreen('account-settings-choice', { isFullLength: true });
  await secondPush.continue();
  await app.pressControl(t('account.settingsChoice.keepPhone'));
  await app.getText(t('account.states.synced.title')).waitFor();
  await captureScreen('account-synced', { isFullLength: true });

  await setFailureMode(API_URL, 'server-error', account.email);
  await app.pressControl(t('account.status.syncNow'));
  await app.getText(t('account.states.failed.title')).waitFor();
  await captureScreen('account-failed');
  await app.pressControl(t('account.deletion.action'));
  await captureScreen('account-delete');
  await app.pressControl(t('account.deletion.eraseLocalData'), 'switch');
  await app.pressControl(t('account.deletion.confirm'));
  await app.getText(t('account.failures.serverError')).waitFor();
  await captureScreen('account-delete-failed');
  await app.pressControl(t('common.cancel'));

  await setFailureMode(API_URL, 'none', account.email);
  await pushFromNewerApp(API_URL, account);
  await app.getText(t('account.states.upgradeRequired.title')).waitFor();
  await captureScreen('account-upgrade');
});

defineScreens('account problems', async ({ app, t, captureScreen }) => {
  const account = await createTestAccount(API_URL);
  await app.openScenario();
  await app.page
    .getByRole('button', { name: /250 ml/ })
    .first()
    .click();
  await app.pressControl(t('settings.title'));
  await app.pressControl(`${t('account.title')}, ${t('account.settingsHint')}`);
  await app.page.route(PUSH_URL, sendInvalidWaterAmount);
  await signIn(app, account, t);
  await app.getText(t('account.rejections.title')).waitFor();
  await captureScreen('account-rejected', { isFullLength: true });
  await app.pressControl(`${t('account.tables.water_entries')}, ${t('common.today')}`);
  await captureScreen('account-rejection');
  await app.pressControl(t('common.close'));

  await app.page.context().setOffline(true);
  await captureScreen('account-offline');
  await app.pressControl(t('account.signOut.action'));
  await captureScreen('account-sign-out');
  await app.pressControl(t('common.cancel'));

  await setFailureMode(API_URL, 'unauthorized', account.email);
  await app.page.context().setOffline(false);
  await app.getText(t('account.states.expired.title')).waitFor();
  await captureScreen('account-expired');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('account.erase.action'));
  await captureScreen('account-erase');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.back'));
  await captureScreen('account-today-notice');

  await app.pressControl(new RegExp(t('account.states.expired.title')));
  await typeCredentials(app, await createTestAccount(API_URL), t);
  await app.pressControl(t('account.signIn'));
  await app.getText(t('account.otherAccount.title')).waitFor();
  await captureScreen('account-other');
  await app.pressControl(new RegExp(t('account.otherAccount.replaceTitle')));
  await captureScreen('account-other-confirm');
});
