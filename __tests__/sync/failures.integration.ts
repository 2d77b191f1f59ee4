import { deleteRow } from '@/storage/rows';
import { planItems } from '@/storage/schema';
import { clearRejections, listRejections } from '@/storage/sync/rejections';
import { linkedAccount } from '@/storage/sync/syncState';

import { setFailureMode } from '../../dev/server/devServerApi';
import { pushFromNewerApp } from '../../dev/server/testAccounts';
import {
  createPhonePair,
  listPushedBatches,
  listServerChanges,
  SERVER_URL,
  signInAndSync,
  syncInOrder,
} from '../support/server/phones';
import { addItem, listQueueRows, listTitles, renameItem } from '../support/syncedRows';

it('sends nothing while offline, and counts each attempt', async () => {
  const { phoneA } = await createPhonePair();
  addItem(phoneA.store, 'Dentist');
  phoneA.networkStatus.setOnline(false);
  phoneA.requests.length = 0;

  await syncInOrder(phoneA, phoneA);

  expect(phoneA.requests).toEqual([]);
  expect(listQueueRows(phoneA.store)).toMatchObject([{ attempts: 2 }]);
});

it.each([
  ['server-error', 'serverError'],
  ['slow', 'unreachable'],
  ['drop-after-commit', 'unreachable'],
  ['unauthorized', 'unauthorized'],
] as const)('keeps the row queued in the failure mode %s', async (mode, expectedFailure) => {
  const { account, phoneA } = await createPhonePair();
  addItem(phoneA.store, 'Dentist');
  await setFailureMode(SERVER_URL, mode, account.email);

  await phoneA.runSync();

  expect(phoneA.runner.getStatus()).toMatchObject({ failure: expectedFailure, failureCount: 1 });
  expect(listQueueRows(phoneA.store)).toMatchObject([{ attempts: 1 }]);
});

it('stores a row once when the response to its push is lost', async () => {
  const { account, phoneA } = await createPhonePair();
  addItem(phoneA.store, 'Dentist');
  await setFailureMode(SERVER_URL, 'drop-after-commit', account.email);
  await phoneA.runSync();
  await setFailureMode(SERVER_URL, 'none', account.email);

  await phoneA.runSync();

  expect(await listServerChanges(account, 'plan_items')).toHaveLength(1);
  expect(listQueueRows(phoneA.store)).toEqual([]);
  expect(phoneA.runner.getStatus()).toMatchObject({ failure: null, failureCount: 0 });
});

it('stops syncing after a 401 until the next sign-in, which sends the queue', async () => {
  const { account, phoneA, phoneB } = await createPhonePair();
  addItem(phoneA.store, 'Dentist');
  await setFailureMode(SERVER_URL, 'unauthorized', account.email);
  await phoneA.runSync();
  await setFailureMode(SERVER_URL, 'none', account.email);
  await phoneA.runSync();
  expect(linkedAccount.getValue(phoneA.store)?.sessionStatus).toBe('expired');
  expect(await listServerChanges(account, 'plan_items')).toEqual([]);

  await signInAndSync(phoneA, account);
  await phoneB.runSync();

  expect(listTitles(phoneB.store)).toEqual(['Dentist']);
});

it('keeps the queue once a newer app has pushed to the account', async () => {
  const { account, phoneA } = await createPhonePair();
  await pushFromNewerApp(SERVER_URL, account);
  addItem(phoneA.store, 'Dentist');

  await phoneA.runSync();

  expect(phoneA.runner.getStatus().failure).toBe('upgradeRequired');
  expect(listQueueRows(phoneA.store)).toHaveLength(1);
});

it('pulls a page again after it could not be stored', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  addItem(phoneA.store, 'Dentist');
  phoneB.databases.failure.setValue('write');
  await syncInOrder(phoneA, phoneB);
  expect(phoneB.runner.getStatus().failure).toBe('unexpected');
  phoneB.databases.failure.setValue('none');

  await phoneB.runSync();

  expect(listTitles(phoneB.store)).toEqual(['Dentist']);
});

it('answers three requests during a sync with one further sync', async () => {
  const { phoneA } = await createPhonePair();
  let furtherSyncs: Promise<void>[] = [];
  phoneA.requests.length = 0;
  phoneA.onNextRequest('/sync/pull', () => {
    furtherSyncs = [phoneA.runSync(), phoneA.runSync(), phoneA.runSync()];
  });

  await phoneA.runSync();
  await Promise.all(furtherSyncs);

  expect(phoneA.requests.map(({ path }) => path)).toEqual(['/sync/pull', '/sync/pull']);
});

describe('a rejected row', () => {
  const OVERLONG_TITLE = 'x'.repeat(121);

  async function createPairWithRejection() {
    const pair = await createPhonePair();
    const id = addItem(pair.phoneA.store, OVERLONG_TITLE);
    addItem(pair.phoneA.store, 'Dentist');
    await syncInOrder(pair.phoneA, pair.phoneB);
    pair.phoneA.requests.length = 0;
    return { ...pair, id };
  }

  it('stays on its phone and does not block the rest', async () => {
    const { phoneA, phoneB } = await createPairWithRejection();

    expect(listTitles(phoneA.store)).toEqual(['Dentist', OVERLONG_TITLE]);
    expect(listTitles(phoneB.store)).toEqual(['Dentist']);
  });

  it('is listed with the reason', async () => {
    const { phoneA } = await createPairWithRejection();

    expect(listRejections(phoneA.store, 10)).toMatchObject([
      {
        tableName: 'plan_items',
        label: OVERLONG_TITLE,
        date: '2027-01-22',
        reason: expect.stringMatching(/title.*120/),
      },
    ]);
  });

  it('is not sent again by an automatic sync', async () => {
    const { phoneA } = await createPairWithRejection();

    await phoneA.runSync();

    expect(listPushedBatches(phoneA)).toEqual([]);
  });

  it('is sent again once the rejections are cleared', async () => {
    const { phoneA, id } = await createPairWithRejection();

    clearRejections(phoneA.store);
    await phoneA.runSync();

    expect(listPushedBatches(phoneA)).toMatchObject([[{ rowId: id }]]);
  });

  it('is sent again after an edit', async () => {
    const { phoneA, phoneB, id } = await createPairWithRejection();

    renameItem(phoneA.store, id, 'Short');
    await syncInOrder(phoneA, phoneB);

    expect(listTitles(phoneB.store)).toEqual(['Dentist', 'Short']);
  });

  it('leaves the queue when it is deleted', async () => {
    const { phoneA, id } = await createPairWithRejection();

    deleteRow(phoneA.store, planItems, id);
    await phoneA.runSync();

    expect(listQueueRows(phoneA.store)).toEqual([]);
  });
});
