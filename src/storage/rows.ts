import { and, eq, getTableName, sql, type SQL } from 'drizzle-orm';

import type { RowFields, SyncedRow } from '@/domain/rows';

import { definePreparedQuery } from './preparedQueries';
import { syncQueue, tombstones } from './schema';
import type { Store, Table } from './store';
import type { SyncedTable } from './syncedTables';

// The only write path for the user's changes to synced tables: each function changes the row and
// sync_queue in one transaction.

export type Row<T extends SyncedTable> = T['$inferSelect'];
export type UnversionedRow<T extends SyncedTable> = RowFields<Row<T>> & { id: string };

const REPLACE_QUEUED_CHANGE = {
  target: [syncQueue.tableName, syncQueue.rowId],
  set: { op: sql`excluded.op`, updatedAt: sql`excluded.updated_at`, attempts: 0, rejection: null },
};

const getEnqueueQuery = definePreparedQuery((database) =>
  database
    .insert(syncQueue)
    .values({
      tableName: sql.placeholder('tableName'),
      rowId: sql.placeholder('id'),
      op: sql.placeholder('op'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .onConflictDoUpdate(REPLACE_QUEUED_CHANGE)
    .prepare(),
);

function enqueueChange(
  store: Store,
  table: SyncedTable,
  op: 'upsert' | 'delete',
  { id, updatedAt }: SyncedRow,
): void {
  getEnqueueQuery(store).run({ tableName: getTableName(table), id, op, updatedAt });
  store.markChanged(table);
}

function insertAndEnqueue(store: Store, table: SyncedTable, row: SyncedRow): void {
  store.database.insert<Table>(table).values(row).run();
  enqueueChange(store, table, 'upsert', row);
}

/** An edit beats the version it saw, whatever the clocks say. */
function getNextVersion(store: Store, previousRow: SyncedRow | undefined): number {
  return Math.max(store.getTime(), (previousRow?.updatedAt ?? 0) + 1);
}

function hasTombstone(store: Store, table: SyncedTable, id: string): boolean {
  const condition = and(eq(tombstones.tableName, getTableName(table)), eq(tombstones.rowId, id));
  return store.database.select().from(tombstones).where(condition).all().length > 0;
}

export function findRow<T extends SyncedTable>(
  store: Store,
  table: T,
  id: string,
): Row<T> | undefined {
  const [row] = store.database.select().from<Table>(table).where(eq(table.id, id)).all();
  return row as Row<T> | undefined;
}

/** A sync can delete a row while its form is open. */
export class MissingRowError extends Error {}

export function getRow<T extends SyncedTable>(store: Store, table: T, id: string): Row<T> {
  const row = findRow(store, table, id);
  if (!row) throw new MissingRowError(`${getTableName(table)} has no row with id ${id}`);
  return row;
}

/** Inserts `fields` under a new id. Given a deleted row, this is its Undo. */
export function createRow<T extends SyncedTable>(
  store: Store,
  table: T,
  fields: RowFields<Row<T>>,
): Row<T> {
  const row = { ...fields, id: store.createId(), updatedAt: getNextVersion(store, undefined) };
  store.runTransaction(() => insertAndEnqueue(store, table, row));
  return row as Row<T>;
}

/** Inserts or updates `row`. A delete beats an edit, so a deleted id stays deleted. */
export function saveRow<T extends SyncedTable>(
  store: Store,
  table: T,
  row: UnversionedRow<T>,
): void {
  store.runTransaction(() => {
    const previousRow = findRow(store, table, row.id);
    const nextRow: SyncedRow = { ...row, updatedAt: getNextVersion(store, previousRow) };
    if (previousRow) {
      store.database.update<Table>(table).set(nextRow).where(eq(table.id, row.id)).run();
      enqueueChange(store, table, 'upsert', nextRow);
    } else if (!hasTombstone(store, table, row.id)) {
      insertAndEnqueue(store, table, nextRow);
    }
  });
}

/** Applies `changes` to the stored row, keeping fields that a sync changed in the meantime. */
export function updateRow<T extends SyncedTable>(
  store: Store,
  table: T,
  id: string,
  changes: Partial<RowFields<Row<T>>>,
): void {
  saveRow(store, table, { ...getRow(store, table, id), ...changes });
}

/** Inserts a row that the app derives itself, with `updatedAt` 0 and only if its id is unknown. */
export function insertGeneratedRow<T extends SyncedTable>(
  store: Store,
  table: T,
  row: UnversionedRow<T>,
): void {
  store.runTransaction(() => {
    if (findRow(store, table, row.id) || hasTombstone(store, table, row.id)) return;
    insertAndEnqueue(store, table, { ...row, updatedAt: 0 });
  });
}

export function deleteRow(store: Store, table: SyncedTable, id: string): void {
  store.runTransaction(() => {
    const updatedAt = getNextVersion(store, findRow(store, table, id));
    store.database.delete(table).where(eq(table.id, id)).run();
    store.database
      .insert(tombstones)
      .values({ tableName: getTableName(table), rowId: id, updatedAt })
      .onConflictDoNothing()
      .run();
    enqueueChange(store, table, 'delete', { id, updatedAt });
  });
}

/** As `deleteRow` for every row that matches `condition`, in three statements for any row count. */
export function deleteMatchingRows(store: Store, table: SyncedTable, condition: SQL): void {
  const { database } = store;
  const key = { tableName: sql`${getTableName(table)}`.as('table_name'), rowId: table.id };
  const updatedAt = sql`max(${store.getTime()}, ${table.updatedAt} + 1)`.as('updated_at');
  const queuedChange = {
    ...key,
    op: sql`'delete'`.as('op'),
    updatedAt,
    attempts: sql`0`.as('attempts'),
    rejection: sql`null`.as('rejection'),
  };
  store.runTransaction(() => {
    database
      .insert(tombstones)
      .select(
        database
          .select({ ...key, updatedAt })
          .from(table)
          .where(condition),
      )
      .onConflictDoNothing()
      .run();
    database
      .insert(syncQueue)
      .select(database.select(queuedChange).from(table).where(condition))
      .onConflictDoUpdate(REPLACE_QUEUED_CHANGE)
      .run();
    database.delete(table).where(condition).run();
    store.markChanged(table);
  });
}
