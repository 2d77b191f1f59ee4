import { sql } from 'drizzle-orm';

import type { Store } from '@/storage/store';

import { eraseMainDatabase, eraseSyncedEntries } from './erase';
import { createTestServices } from '../../../__tests__/support/createTestServices';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { addItems } from '../../../__tests__/support/syncedRows';
import { MAIN_DATABASE_FILE } from '../../../dev/fakes/FakeDatabases';

/** Asks SQLite and not the schema module, so that a table missing from the module is found too. */
function listTableNames({ database }: Store) {
  const rows = database.all<{ name: string }>(
    sql`select name from sqlite_master where type = 'table' and name != '__drizzle_migrations' order by name`,
  );
  return rows.map(({ name }) => name);
}

function listFilledTableNames(store: Store) {
  return listTableNames(store).filter(
    (name) => store.database.all(sql`select 1 from ${sql.identifier(name)}`).length > 0,
  );
}

async function createStoreWithRowInEveryTable() {
  const { store } = await createTestStore();
  for (const name of listTableNames(store)) {
    const values = store.database.all(sql`select 1 from pragma_table_info(${name})`).map(() => 1);
    store.database.run(sql`insert into ${sql.identifier(name)} values ${values}`);
  }
  return store;
}

describe('eraseMainDatabase', () => {
  it('empties every table', async () => {
    const store = await createStoreWithRowInEveryTable();

    eraseMainDatabase(store);

    expect(listFilledTableNames(store)).toEqual([]);
  });

  it('leaves no erased text in the file', async () => {
    const { device, services, store } = await createTestServices();
    addItems(store, 200, 'PRIVATE-TITLE');

    eraseMainDatabase(store);

    await services.databases.flushWrites();
    const fileBytes = Buffer.from(device.files.get(MAIN_DATABASE_FILE)!);
    expect(fileBytes.includes('PRIVATE-TITLE')).toBe(false);
  });
});

describe('eraseSyncedEntries', () => {
  it('leaves the settings, the unsynced tables and the queued built-in categories', async () => {
    const store = await createStoreWithRowInEveryTable();

    eraseSyncedEntries(store);

    expect(listFilledTableNames(store)).toEqual([
      'categories',
      'daily_targets',
      'device_state',
      'manual_health_samples',
      'profiles',
      'sync_queue',
      'watch_receipts',
    ]);
  });
});
