import { screen } from '@testing-library/react-native';

import type { Store } from '@/storage/store';
import { linkedAccount } from '@/storage/sync/syncState';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { pressControl, renderApp, typeText } from '../support/renderApp';

// These tests have no server. e2e/account.spec.ts covers the flows that need one.

const ACCOUNT = { id: 'account-id', email: 'alex@example.com', sessionStatus: 'active' } as const;

async function signInOffline(store: Store, { secureStore, networkStatus }: FakeServices) {
  linkedAccount.setValue(store, ACCOUNT);
  await secureStore.setItem('sessionToken', 'token');
  networkStatus.setOnline(false);
}

it('discards a token that survived reinstallation', async () => {
  const { services } = await renderApp({
    scenario: 'fresh-install',
    arrange: (_, { secureStore }) => secureStore.setItem('sessionToken', 'token'),
  });

  expect(await services.secureStore.getItem('sessionToken')).toBeNull();
});

it('shows no notice on Today for being offline', async () => {
  await renderApp({ arrange: signInOffline });

  expect(screen.getByRole('button', { name: 'Add 250 ml of water' })).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

it('leads from Today to a prefilled sign-in when the session has expired', async () => {
  await renderApp({
    arrange: (store) => linkedAccount.setValue(store, { ...ACCOUNT, sessionStatus: 'expired' }),
  });

  await pressControl(/^Backup paused/);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
});

it('keeps what was typed when signing in fails offline', async () => {
  const { services } = await renderApp({ path: '/account/sign-in' });
  services.networkStatus.setOnline(false);
  await typeText('Email', 'alex@example.com');
  await typeText('Password', 'correct horse');

  await pressControl('Sign in');

  expect(screen.getByRole('alert', { name: /^You are offline/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

it('names the minimum length of a new password', async () => {
  await renderApp({ path: '/account/sign-up' });
  await typeText('Email', 'alex@example.com');
  await typeText('Password', 'short');

  await pressControl('Send code');

  expect(screen.getByRole('alert', { name: 'Use at least 8 characters' })).toBeOnTheScreen();
});

it('reveals the password on request', async () => {
  await renderApp({ path: '/account/sign-in' });

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it.each([
  ['/account/confirm-email', 'Create account'],
  ['/account/reset-password', 'Forgot password?'],
])('starts a link to %s at "%s"', async (path, expectedTitle) => {
  await renderApp({ path });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('opens the account instead of a second sign-in', async () => {
  await renderApp({ path: '/account/sign-in', arrange: signInOffline });

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});

it('warns of changes that are not backed up before signing out', async () => {
  await renderApp({ path: '/account', arrange: signInOffline });

  await pressControl('Sign out');

  expect(screen.getByText('2 changes on this phone have not been backed up.')).toBeOnTheScreen();
});
