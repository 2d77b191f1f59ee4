import { getTableName } from 'drizzle-orm';

import { createRow, updateRow } from '@/storage/rows';
import { planItems, syncQueue } from '@/storage/schema';
import type { Store, Table } from '@/storage/store';
import { SYNCED_TABLES } from '@/storage/syncedTables';

// Sync treats all tables alike, so its tests use plan items as their example rows.

export const PLAN_ITEM = {
  date: '2027-01-22',
  title: 'Dentist',
  startTime: null,
  durationMin: null,
  done: false,
  sortIndex: 0,
};

/** Returns the new item's id. */
export function addItem(store: Store, title: string) {
  return createRow(store, planItems, { ...PLAN_ITEM, title }).id;
}

export function addItems(store: Store, itemCount: number, title = 'Item') {
  store.runTransaction(() => {
    for (let index = 0; index < itemCount; index++) addItem(store, title);
  });
}

export function renameItem(store: Store, id: string, title: string) {
  updateRow(store, planItems, id, { title });
}

export function listTitles(store: Store) {
  const items = store.database.select().from(planItems).orderBy(planItems.title).all();
  return items.map(({ title }) => title);
}

export function listQueueRows(store: Store) {
  return store.database.select().from(syncQueue).all();
}

export function readSyncedTables(store: Store) {
  return Object.fromEntries(
    SYNCED_TABLES.map((table) => [
      getTableName(table),
      store.database.select().from<Table>(table).orderBy(table.id).all(),
    ]),
  );
}
