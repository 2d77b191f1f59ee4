import { syncCursor } from '@/storage/sync/syncState';
import type { SyncProgress } from '@/sync/runner';

import { seedHistory } from '../../dev/scenarios/seedHistory';
import { createTestAccount } from '../../dev/server/testAccounts';
import {
  createPhone,
  createPhonePair,
  createSignedInPhone,
  listPushedBatches,
  SERVER_URL,
  signInAndSync,
  type Phone,
} from '../support/server/phones';
import { addItems, listQueueRows, listTitles, readSyncedTables } from '../support/syncedRows';

function recordProgress({ runner }: Phone) {
  const reports: SyncProgress[] = [];
  runner.subscribe(({ progress }) => progress && reports.push(progress));
  return reports;
}

it('restores every synced table on a new phone, which has nothing to push', async () => {
  const account = await createTestAccount(SERVER_URL);
  const oldPhone = await createPhone();
  seedHistory(oldPhone.store, { language: 'de', today: '2027-01-22', dayCount: 90, seed: 1 });
  await signInAndSync(oldPhone, account);

  const newPhone = await createSignedInPhone(account);

  const actual = readSyncedTables(newPhone.store);
  expect(listQueueRows(oldPhone.store)).toEqual([]);
  expect(actual).toEqual(readSyncedTables(oldPhone.store));
  expect(Object.values(actual)).not.toContainEqual([]);
  expect(listPushedBatches(newPhone)).toEqual([]);
});

describe('a large push', () => {
  async function createPhoneWithQueue(itemCount: number, title?: string) {
    const { phoneA } = await createPhonePair();
    addItems(phoneA.store, itemCount, title);
    phoneA.requests.length = 0;
    return phoneA;
  }

  const listBatchSizes = (phone: Phone) => listPushedBatches(phone).map(({ length }) => length);

  it('is split at 500 rows', async () => {
    const phone = await createPhoneWithQueue(1100);

    await phone.runSync();

    expect(listBatchSizes(phone)).toEqual([500, 500, 100]);
  });

  it('is split earlier when its rows have many bytes', async () => {
    const phone = await createPhoneWithQueue(500, '🦷'.repeat(120));

    await phone.runSync();

    expect(listBatchSizes(phone)).toHaveLength(2);
    expect(listQueueRows(phone.store)).toEqual([]);
  });

  it('reports its progress', async () => {
    const phone = await createPhoneWithQueue(1000);
    const reports = recordProgress(phone);

    await phone.runSync();

    expect(reports).toEqual([
      { direction: 'push', rowCount: 0, fraction: 0 },
      { direction: 'push', rowCount: 500, fraction: 0.5 },
    ]);
  });

  it('resumes with the rows that were not sent', async () => {
    const phone = await createPhoneWithQueue(600);
    phone.onNextRequest('/sync/push', () => phone.networkStatus.setOnline(false));
    await phone.runSync();
    expect(listQueueRows(phone.store)).toHaveLength(100);
    phone.networkStatus.setOnline(true);

    await phone.runSync();

    expect(listBatchSizes(phone)).toEqual([500, 100]);
  });
});

describe('a large pull', () => {
  async function createStalePhone() {
    const { phoneA, phoneB } = await createPhonePair();
    addItems(phoneA.store, 2500);
    await phoneA.runSync();
    return phoneB;
  }

  it('reports its progress towards the announced cursor', async () => {
    const phone = await createStalePhone();
    const reports = recordProgress(phone);

    phone.runner.receiveServerCursor(syncCursor.getValue(phone.store) + 2500);
    await phone.runSync();

    expect(reports).toEqual([{ direction: 'pull', rowCount: 2000, fraction: 0.8 }]);
  });

  it('resumes after the last stored page', async () => {
    const phone = await createStalePhone();
    phone.onNextRequest('/sync/pull', () => phone.networkStatus.setOnline(false));
    await phone.runSync();
    expect(listTitles(phone.store)).toHaveLength(2000);
    phone.networkStatus.setOnline(true);
    phone.requests.length = 0;

    await phone.runSync();

    expect(phone.requests).toHaveLength(1);
    expect(listTitles(phone.store)).toHaveLength(2500);
  });
});
