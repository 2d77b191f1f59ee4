import type { Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import { sendChanges, type Change } from '@/api/sync';

import { openSignedIn, signIn } from './support/account';
import { API_URL } from './support/environment';
import { expect, test } from './support/test';
import { setFailureMode } from '../dev/server/devServerApi';
import { createTestAccount } from '../dev/server/testAccounts';

function createMillilitreChange(): Change {
  const payload = { date: '2027-01-22', amountMl: 1, createdAt: 1, origin: 'phone' } as const;
  return { table: 'water_entries', rowId: randomUUID(), op: 'upsert', updatedAt: 1, payload };
}

test('shows a plan item that was edited offline on a second phone once the connection returns', async ({
  app,
  secondApp,
}) => {
  const account = await createTestAccount(API_URL);
  await openSignedIn(app, account);
  await openSignedIn(secondApp, account);
  await app.pressControl('Add to plan');
  await app.typeText('Title', 'Dentist');
  await app.pressControl('Save');
  await expect(secondApp.getControl('Dentist', 'checkbox')).toBeVisible();

  await app.page.context().setOffline(true);
  await app.pressControl(/^Dentist/);
  await app.typeText('Title', 'Optician');
  await app.pressControl('Save');
  await expect(app.getControl('Optician', 'checkbox')).toBeVisible();
  await expect(secondApp.getControl('Dentist', 'checkbox')).toBeVisible();
  await app.page.context().setOffline(false);

  await expect(secondApp.getControl('Optician', 'checkbox')).toBeVisible();
});

test('keeps a change through a server failure and a restart, and retries by itself', async ({
  app,
}) => {
  const account = await createTestAccount(API_URL);
  await openSignedIn(app, account);
  await setFailureMode(API_URL, 'server-error', account.email);
  await app.pressControl('Add 250 ml of water');
  await app.restartApp('/account');
  await expect(app.getText('Sync did not finish')).toBeVisible();
  const push = app.page.waitForRequest(/\/sync\/push/);

  await setFailureMode(API_URL, 'none', account.email);

  expect((await push).postDataJSON()).toMatchObject({ changes: [{ payload: { amountMl: 250 } }] });
  await expect(app.getText('All backed up')).toBeVisible();
});

test('shows progress and accepts entries during a large first sync', async ({ app }) => {
  const account = await createTestAccount(API_URL);
  const client = createApiClient(API_URL, account.token);
  for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
    await sendChanges(client, Array.from({ length: 420 }, createMillilitreChange));
  }
  await app.openScenario({ path: '/account' });
  const pendingRoutes: Route[] = [];
  await app.page.route(/since=2000/, (route) => void pendingRoutes.push(route));

  await signIn(app, account);
  await expect(app.getText('2,000 entries received')).toBeVisible();
  await app.pressControl('Back');
  await app.pressControl('Add 250 ml of water');
  await expect(app.getControl('Water: 2,250 of 2,500 ml')).toBeVisible();

  await Promise.allSettled(pendingRoutes.map((route) => route.continue()));
  await app.page.unrouteAll();
  await expect(app.getControl('Water: 2,350 of 2,500 ml')).toBeVisible();
});
