import { signIn } from '@/api/account';
import { createApiClient } from '@/api/client';
import { classifyFailure } from '@/api/failures';
import { deleteRow } from '@/storage/rows';
import { planItems } from '@/storage/schema';
import { eraseMainDatabase } from '@/storage/sync/erase';
import { linkedAccount } from '@/storage/sync/syncState';
import { deleteLinkedAccount, signOut } from '@/sync/session';
import { loadToken, removeToken } from '@/sync/token';

import { setFailureMode } from '../../dev/server/devServerApi';
import { createTestAccount } from '../../dev/server/testAccounts';
import {
  completeOnboarding,
  createSignedInPhone,
  listServerChanges,
  SERVER_URL,
  signInAndSync,
} from '../support/server/phones';
import { addItem, listQueueRows, listTitles, readSyncedTables } from '../support/syncedRows';

/** A phone whose only item is backed up. */
async function createBackedUpPhone(title = 'Dentist') {
  const account = await createTestAccount(SERVER_URL);
  const phone = await createSignedInPhone(account);
  const id = addItem(phone.store, title);
  await phone.runSync();
  return { account, phone, id };
}

describe('the token', () => {
  it('is replaced by the first sync after a day', async () => {
    const { phone } = await createBackedUpPhone();
    const firstToken = await loadToken(phone);
    phone.setTime('2027-01-23T14:00:00');

    await phone.runSync();
    await phone.runSync();

    expect(await loadToken(phone)).not.toBe(firstToken);
    expect(phone.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('counts as expired when the database was restored without it', async () => {
    const { phone } = await createBackedUpPhone();
    await removeToken(phone);

    await phone.runSync();

    expect(linkedAccount.getValue(phone.store)?.sessionStatus).toBe('expired');
  });
});

describe('signing out', () => {
  it('keeps the rows and the queue, also offline', async () => {
    const { phone } = await createBackedUpPhone();
    addItem(phone.store, 'Unpushed');
    phone.networkStatus.setOnline(false);

    await signOut(phone);

    expect(listTitles(phone.store)).toEqual(['Dentist', 'Unpushed']);
    expect(listQueueRows(phone.store)).toHaveLength(1);
  });

  it('removes the token and asks the server to revoke it', async () => {
    const { phone } = await createBackedUpPhone();
    const revocation = new Promise<void>((resolve) =>
      phone.onNextRequest('/auth/sign-out', resolve),
    );

    await signOut(phone);

    await expect(revocation).resolves.toBeUndefined();
    await expect(loadToken(phone)).rejects.toThrow('unauthorized');
  });

  it('stores nothing from a pull that is under way', async () => {
    const { account, phone } = await createBackedUpPhone();
    const otherPhone = await createSignedInPhone(account);
    addItem(otherPhone.store, 'Late');
    await otherPhone.runSync();
    phone.onNextRequest('/sync/pull', () => void signOut(phone));

    await phone.runSync();

    expect(listTitles(phone.store)).toEqual(['Dentist']);
  });
});

it('brings the whole backup back after the phone was erased', async () => {
  const { account, phone } = await createBackedUpPhone();
  const expected = readSyncedTables(phone.store);
  await signOut(phone);
  eraseMainDatabase(phone.store);
  phone.setTime('2027-01-22T15:00:00');
  completeOnboarding(phone.store);

  await signInAndSync(phone, account);

  expect(readSyncedTables(phone.store)).toEqual(expected);
});

it('refills a server that has lost rows and tombstones at the next sign-in', async () => {
  const { phone, id } = await createBackedUpPhone();
  addItem(phone.store, 'Kept');
  deleteRow(phone.store, planItems, id);
  await phone.runSync();
  await phone.runSync();
  // An empty account that the phone takes for its own stands for the restored one.
  const restoredAccount = await createTestAccount(SERVER_URL);
  linkedAccount.setValue(phone.store, { ...restoredAccount.user, sessionStatus: 'expired' });

  await signInAndSync(phone, restoredAccount);

  expect(await listServerChanges(restoredAccount, 'plan_items')).toMatchObject([
    { payload: { title: 'Kept' } },
    { op: 'delete', rowId: id },
  ]);
});

describe('signing in to a different account', () => {
  async function switchAccount(action: 'keep' | 'erase') {
    const { account: firstAccount, phone } = await createBackedUpPhone('First');
    const { account: secondAccount, phone: otherPhone } = await createBackedUpPhone('Second');
    addItem(phone.store, 'Unpushed');
    await signOut(phone);
    await signInAndSync(phone, secondAccount, action);
    await otherPhone.runSync();
    return { firstAccount, secondAccount, phone, otherPhone };
  }

  it.each([
    ['keep', ['First', 'Second', 'Unpushed']],
    ['erase', ['Second']],
  ] as const)("with the choice to %s the phone's entries gives %j", async (action, expected) => {
    const { phone, otherPhone } = await switchAccount(action);

    expect([listTitles(phone.store), listTitles(otherPhone.store)]).toEqual([expected, expected]);
  });

  it('sends no tombstones for erased entries to either account', async () => {
    const { firstAccount, secondAccount } = await switchAccount('erase');

    expect(await listServerChanges(firstAccount, 'plan_items')).toMatchObject([{ op: 'upsert' }]);
    expect(await listServerChanges(secondAccount, 'plan_items')).toMatchObject([{ op: 'upsert' }]);
  });
});

describe('deleting the account', () => {
  it('removes its sign-in', async () => {
    const { account, phone } = await createBackedUpPhone();

    await deleteLinkedAccount(phone);

    const credentials = { email: account.email, password: account.password };
    const actual = await signIn(createApiClient(SERVER_URL), credentials).catch(classifyFailure);
    expect(actual).toBe('invalidCredentials');
    expect(linkedAccount.getValue(phone.store)).toBeNull();
  });

  it('keeps data that a new account can back up whole', async () => {
    const { phone } = await createBackedUpPhone();
    const expected = readSyncedTables(phone.store);
    await deleteLinkedAccount(phone);
    const newAccount = await createTestAccount(SERVER_URL);

    await signInAndSync(phone, newAccount);

    expect(readSyncedTables((await createSignedInPhone(newAccount)).store)).toEqual(expected);
  });

  it('stays signed in when the server fails', async () => {
    const { account, phone } = await createBackedUpPhone();
    await setFailureMode(SERVER_URL, 'server-error', account.email);

    const actual = await deleteLinkedAccount(phone).catch(classifyFailure);

    expect(actual).toBe('serverError');
    expect(linkedAccount.getValue(phone.store)?.sessionStatus).toBe('active');
  });
});
