import { signIn, type Credentials } from '@/api/account';
import { createApiClient } from '@/api/client';
import { fetchPage, type Change } from '@/api/sync';
import { createDefaultProfile } from '@/domain/profile';
import { DEFAULT_TARGETS, FIRST_EFFECTIVE_DATE } from '@/domain/targets';
import { insertBuiltInCategories } from '@/storage/finance/categories';
import { saveProfile } from '@/storage/settings/profile';
import { saveTargets } from '@/storage/settings/targets';
import type { Store } from '@/storage/store';
import { createSyncRunner } from '@/sync/runner';
import { startSession, type LocalEntriesAction } from '@/sync/session';

import { createFakeAppState } from '../../../dev/fakes/FakeAppState';
import { createFakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { createMemoryDevice, ENGLISH_LOCALE } from '../../../dev/fakes/FakeDevice';
import { createFakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { createFakeNetworkStatus } from '../../../dev/fakes/FakeNetworkStatus';
import { createTestAccount, type TestAccount } from '../../../dev/server/testAccounts';
import { createTestStore } from '../createTestStore';
import { startProxy } from './startProxy';

export const SERVER_URL = process.env.TEST_API_URL!;

export type Phone = Awaited<ReturnType<typeof createPhone>>;

const openProxies: { stopProxy: () => void }[] = [];
afterEach(() => openProxies.splice(0).forEach(({ stopProxy }) => stopProxy()));

export function completeOnboarding(store: Store) {
  saveProfile(store, createDefaultProfile(ENGLISH_LOCALE));
  saveTargets(store, FIRST_EFFECTIVE_DATE, DEFAULT_TARGETS);
  insertBuiltInCategories(store);
}

/** The app's real sync client after onboarding. It syncs only when the test calls `runSync`. */
export async function createPhone(now?: string) {
  const device = await createMemoryDevice();
  const proxy = await startProxy(SERVER_URL);
  openProxies.push(proxy);
  const dependencies = {
    ...(await createTestStore(now)),
    ...proxy,
    appState: createFakeAppState(),
    crashReporter: createFakeCrashReporter(),
    networkStatus: createFakeNetworkStatus(device),
    secureStore: createFakeKeyValueStore(device, 'secure'),
  };
  completeOnboarding(dependencies.store);
  const runner = createSyncRunner(dependencies);
  return { ...dependencies, device, runner, runSync: runner.runSync };
}

export async function startPhoneSession(
  phone: Phone,
  { email, password }: Credentials,
  action: LocalEntriesAction = 'keep',
) {
  await startSession(phone, await signIn(createApiClient(SERVER_URL), { email, password }), action);
}

export async function signInAndSync(phone: Phone, account: Credentials, action?: LocalEntriesAction) {
  await startPhoneSession(phone, account, action);
  await phone.runSync();
}

export async function createSignedInPhone(account: Credentials, now?: string) {
  const phone = await createPhone(now);
  await signInAndSync(phone, account);
  return phone;
}

/** Two synced phones on a new account. */
export async function createPhonePair(now?: string) {
  const account = await createTestAccount(SERVER_URL);
  const phoneA = await createSignedInPhone(account, now);
  const phoneB = await createSignedInPhone(account, now);
  return { account, phoneA, phoneB };
}

export async function syncInOrder(...phones: Phone[]) {
  for (const phone of phones) await phone.runSync();
}

/** The first page of what the server holds in `table`. */
export async function listServerChanges({ token }: TestAccount, table: Change['table']) {
  const { changes } = await fetchPage(createApiClient(SERVER_URL, token), 0);
  return changes.filter((change) => change.table === table);
}

export function listPushedBatches({ requests }: Phone): Change[][] {
  return requests.filter(({ path }) => path === '/sync/push').map(({ body }) => JSON.parse(body).changes);
}
