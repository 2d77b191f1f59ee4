import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { requestCode, signUp, type Credentials, type Session } from '@/api/account';
import { createApiClient } from '@/api/client';

import { findCode, listMail } from './devServerApi';

const MAIL_POLL_INTERVAL_MS = 25;
const MAIL_TIMEOUT_MS = 30_000;

export type TestAccount = Credentials & Session;

export function createCredentials(): Credentials {
  return { email: `alex.${randomUUID().slice(0, 8)}@rundum.test`, password: 'correct horse' };
}

/** A background job sends the mail, so this polls until the one at `mailIndex` exists. */
export async function waitForCode(apiUrl: string, email: string, mailIndex = 0): Promise<string> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mail = (await listMail(apiUrl, email))[mailIndex];
    const code = mail && findCode(mail);
    if (code) return code;
    await setTimeout(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`mail ${mailIndex} to ${email} held no code after ${MAIL_TIMEOUT_MS} ms`);
}

/** Signs up on the dev server as the app does. */
export async function createTestAccount(apiUrl: string): Promise<TestAccount> {
  const client = createApiClient(apiUrl);
  const credentials = createCredentials();
  await requestCode(client, { email: credentials.email, purpose: 'sign-up', language: 'en' });
  const code = await waitForCode(apiUrl, credentials.email);
  return { ...credentials, ...(await signUp(client, { ...credentials, code })) };
}

/** Raises the account's schema version above the app's. */
export async function pushFromNewerApp(apiUrl: string, { token }: Session): Promise<void> {
  const changes = [{ table: 'plan_items', rowId: randomUUID(), op: 'delete', updatedAt: 1 }];
  await createApiClient(apiUrl, token).post('/sync/push?schemaVersion=999', { changes });
}
