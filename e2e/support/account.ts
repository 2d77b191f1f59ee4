import type { TFunction } from 'i18next';

import type { Credentials } from '@/api/account';
import { createI18n } from '@/locales/i18n';

import type { App } from './App';

const english = createI18n('en-GB').t;

export async function typeCredentials(
  app: App,
  { email, password }: Credentials,
  t: TFunction = english,
) {
  await app.typeText(t('account.form.email'), email);
  await app.typeText(t('account.form.password'), password);
}

/** Starts on any screen with a "Sign in" button. */
export async function signIn(app: App, credentials: Credentials, t: TFunction = english) {
  await app.pressControl(t('account.signIn'));
  await typeCredentials(app, credentials, t);
  await app.pressControl(t('account.signIn'));
}

/** Starts on the account screen. */
export async function signOut(app: App, t: TFunction = english) {
  await app.pressControl(t('account.signOut.action'));
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: t('account.signOut.action') })
    .click();
}

export async function openAccountScreen(app: App) {
  await app.pressControl('Settings');
  await app.pressControl(/^Account, /);
}

export async function returnToToday(app: App) {
  await app.pressControl('Back');
  await app.pressControl('Back');
}

/** Ends on Today, after the first sync. */
export async function openSignedIn(app: App, credentials: Credentials) {
  await app.openScenario();
  await openAccountScreen(app);
  await signIn(app, credentials);
  await app.getText('All backed up').waitFor();
  await returnToToday(app);
}
