import {
  openAccountScreen,
  openSignedIn,
  returnToToday,
  signIn,
  signOut,
  typeCredentials,
} from './support/account';
import type { App } from './support/App';
import { API_URL } from './support/environment';
import { expect, test } from './support/test';
import { createCredentials, createTestAccount, waitForCode } from '../dev/server/testAccounts';

const LOGGED_WATER = 'Water: 250 of 2,500 ml';

/** Ends on the account screen. */
async function backUpWater(app: App) {
  const account = await createTestAccount(API_URL);
  await app.openScenario();
  await app.pressControl('Add 250 ml of water');
  await openAccountScreen(app);
  await signIn(app, account);
  await expect(app.getText('All backed up')).toBeVisible();
  return account;
}

test('creates an account with the second code that was requested', async ({ app }) => {
  const credentials = createCredentials();
  await app.openScenario({ path: '/account/sign-up' });
  await typeCredentials(app, { ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
  await app.pressControl('Send code');
  await waitForCode(API_URL, credentials.email);

  await app.pressControl('Send a new code');
  await app.typeText('6-digit code', await waitForCode(API_URL, credentials.email, 1));

  await expect(app.getText('All backed up')).toBeVisible();
  await expect(app.getText(credentials.email)).toBeVisible();
});

test('resets a forgotten password, after which the other phone asks for it', async ({
  app,
  secondApp,
}) => {
  const account = await createTestAccount(API_URL);
  await openSignedIn(secondApp, account);
  await app.openScenario({ path: '/account' });
  await signIn(app, { email: account.email, password: 'forgotten' });
  await expect(app.getText('The email address or password is not correct.')).toBeVisible();

  await app.pressControl('Forgot password?');
  await app.pressControl('Send code');
  await app.typeText('6-digit code', await waitForCode(API_URL, account.email, 1));
  await app.typeText('New password', 'battery staple');
  await app.pressControl('Save and sign in');
  await expect(app.getText('All backed up')).toBeVisible();

  await secondApp.pressControl('Add 250 ml of water');
  await secondApp.pressControl(/^Backup paused/);
  await secondApp.typeText('Password', 'battery staple');
  await secondApp.pressControl('Sign in');
  await app.pressControl('Back');
  await expect(app.getControl(LOGGED_WATER)).toBeVisible();
});

test('brings entries and targets back in onboarding after erasing the phone', async ({ app }) => {
  const account = await backUpWater(app);
  await app.pressControl('Back');
  await app.pressControl('Erase all data on this phone');
  await app.pressControl('Erase everything');

  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await app.pressControl('Continue');
  await signIn(app, account);
  await app.pressControl('Continue');
  await app.pressControl('Not now');

  await expect(app.getControl(LOGGED_WATER)).toBeVisible();
});

test("starts from a different account's data when the user chooses that", async ({ app }) => {
  await backUpWater(app);
  await signOut(app);

  await signIn(app, await createTestAccount(API_URL));
  await app.pressControl(/^Start from the account’s data/);
  await app.pressControl('Remove and sign in');

  await expect(app.getText('All backed up')).toBeVisible();
  await returnToToday(app);
  await expect(app.getControl('Water: 0 of 2,500 ml')).toBeVisible();
});

test("keeps the phone's data when the account is deleted", async ({ app }) => {
  await backUpWater(app);

  await app.pressControl('Delete account');
  await app.pressControl('Delete for good');

  await expect(app.getControl('Create account')).toBeVisible();
  await returnToToday(app);
  await expect(app.getControl(LOGGED_WATER)).toBeVisible();
});

test("returns to onboarding when the account is deleted with the phone's data", async ({ app }) => {
  await backUpWater(app);

  await app.pressControl('Delete account');
  await app.pressControl('Also erase this phone’s data', 'switch');
  await app.pressControl('Delete for good');

  await expect(app.getControl('Rundum', 'heading')).toBeVisible();
});

test('leads from a link to the sign-in back to onboarding on a fresh install', async ({ app }) => {
  await app.openScenario({ scenario: 'fresh-install', path: '/account/sign-in' });

  await app.pressControl('Back');

  await expect(app.getControl('Rundum', 'heading')).toBeVisible();
});
