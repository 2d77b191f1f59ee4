import { and, eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';

import type { Change } from '@/api/sync';
import { groupItems } from '@/domain/collections';
import { shouldApplyServerChange } from '@/domain/sync';
import { matchValues } from '@/storage/queryParts';
import { recurringEntries, syncQueue, tombstones, transactions } from '@/storage/schema';
import type { Store, Table } from '@/storage/store';
import { SYNCED_TABLES, type SyncedTable } from '@/storage/syncedTables';

/** One statement with one JSON parameter, because a statement for each row would block the screen. */
function insertRows(store: Store, table: Table, rows: Record<string, unknown>[]): void {
  const columnNames = Object.keys(getTableColumns(table));
  const rowsJson = JSON.stringify(rows.map((row) => columnNames.map((name) => row[name])));
  const values = columnNames.map((_, index) => sql.raw(`value ->> ${index}`));
  // SQLite needs a WHERE clause to tell ON CONFLICT from the ON of a join.
  const selection = sql`select ${sql.join(values, sql`, `)} from json_each(${rowsJson}) where true`;
  store.database.insert(table).select(selection).onConflictDoNothing().run();
}

/** Matches the queue rows or tombstones that refer to `ids` in `table`. */
function matchReferences(
  references: typeof syncQueue | typeof tombstones,
  table: SyncedTable,
  ids: readonly string[],
): SQL | undefined {
  return and(eq(references.tableName, getTableName(table)), matchValues(references.rowId, ids));
}

function listReferencedIds(
  store: Store,
  references: typeof syncQueue | typeof tombstones,
  table: SyncedTable,
  ids: readonly string[],
): string[] {
  return store.database
    .select({ id: references.rowId })
    .from(references)
    .where(matchReferences(references, table, ids))
    .all()
    .map(({ id }) => id);
}

function listWinningChanges(store: Store, table: SyncedTable, changes: Change[]): Change[] {
  const ids = changes.map(({ rowId }) => rowId);
  const rows = store.database
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(matchValues(table.id, ids))
    .all();
  const versions = new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
  const deletedIds = new Set(listReferencedIds(store, tombstones, table, ids));
  const queuedIds = new Set(listReferencedIds(store, syncQueue, table, ids));
  return changes.filter((change) =>
    shouldApplyServerChange(change, {
      updatedAt: versions.get(change.rowId),
      hasTombstone: deletedIds.has(change.rowId),
      isQueued: queuedIds.has(change.rowId),
    }),
  );
}

/** Removes the rows and their queue rows, without tombstones. */
function discardRows(store: Store, table: SyncedTable, ids: readonly string[]): void {
  store.database.delete(table).where(matchValues(table.id, ids)).run();
  store.database
    .delete(syncQueue)
    .where(matchReferences(syncQueue, table, ids))
    .run();
  store.markChanged(table);
}

/** They were generated from a version of their recurring entry that no longer applies. */
function discardUnpushedOccurrences(store: Store, recurringIds: readonly string[]): void {
  const generatedIds = store.database
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(matchValues(transactions.recurringId, recurringIds), eq(transactions.updatedAt, 0)))
    .all()
    .map(({ id }) => id);
  discardRows(store, transactions, listReferencedIds(store, syncQueue, transactions, generatedIds));
}

function applyTableChanges(store: Store, table: SyncedTable, changes: Change[]): void {
  const winningChanges = listWinningChanges(store, table, changes);
  if (winningChanges.length === 0) return;

  const ids = winningChanges.map(({ rowId }) => rowId);
  const rows = winningChanges
    .filter((change) => change.op === 'upsert')
    .map(({ rowId, updatedAt, payload }) => ({ id: rowId, updatedAt, ...payload }));
  const deletions = winningChanges
    .filter((change) => change.op === 'delete')
    .map(({ table: tableName, rowId, updatedAt }) => ({ tableName, rowId, updatedAt }));
  discardRows(store, table, ids);
  insertRows(store, table, rows);
  insertRows(store, tombstones, deletions);
  if (table === recurringEntries) discardUnpushedOccurrences(store, ids);
}

/** Stores those of `changes` that beat the phone's rows. A row may occur only once in `changes`. */
export function applyServerChanges(store: Store, changes: readonly Change[]): void {
  const changesByTable = groupItems(changes, (change) => change.table);
  store.runTransaction(() => {
    for (const table of SYNCED_TABLES) {
      const tableChanges = changesByTable.get(getTableName(table));
      if (tableChanges) applyTableChanges(store, table, tableChanges);
    }
  });
}
