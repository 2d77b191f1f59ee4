import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';

import type { Change } from '@/api/sync';
import { groupItems } from '@/domain/collections';
import { shouldApplyServerChange } from '@/domain/sync';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { recurringEntries, syncQueue, tombstones, transactions } from '@/storage/schema';
import type { Store, Table } from '@/storage/store';
import { SYNCED_TABLES, type SyncedTable } from '@/storage/syncedTables';

import { matchIds, matchReferences } from './conditions';

type InsertRow = (store: Store, row: Record<string, unknown>) => void;

function defineInsert(table: Table): InsertRow {
  const columnNames = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)]));
  const getQuery = definePreparedQuery((database) =>
    database.insert(table).values(placeholders).onConflictDoNothing().prepare(),
  );
  return (store, row) => getQuery(store).run(row);
}

const insertTombstone = defineInsert(tombstones);
const TABLE_WRITERS = SYNCED_TABLES.map((table) => ({ table, insertRow: defineInsert(table) }));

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
    .where(matchIds(table.id, ids))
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
  store.database.delete(table).where(matchIds(table.id, ids)).run();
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
    .where(and(matchIds(transactions.recurringId, recurringIds), eq(transactions.updatedAt, 0)))
    .all()
    .map(({ id }) => id);
  discardRows(store, transactions, listReferencedIds(store, syncQueue, transactions, generatedIds));
}

/** Stores those of `changes` that beat the phone's rows. A row may occur only once in `changes`. */
export function applyServerChanges(store: Store, changes: readonly Change[]): void {
  const changesByTable = groupItems(changes, (change) => change.table);
  store.runTransaction(() => {
    for (const { table, insertRow } of TABLE_WRITERS) {
      const tableName = getTableName(table);
      const tableChanges = changesByTable.get(tableName);
      const winningChanges = tableChanges ? listWinningChanges(store, table, tableChanges) : [];
      if (winningChanges.length === 0) continue;

      const ids = winningChanges.map(({ rowId }) => rowId);
      discardRows(store, table, ids);
      if (table === recurringEntries) discardUnpushedOccurrences(store, ids);
      for (const change of winningChanges) {
        const { rowId, updatedAt } = change;
        if (change.op === 'delete') insertTombstone(store, { tableName, rowId, updatedAt });
        else insertRow(store, { ...change.payload, id: rowId, updatedAt });
      }
    }
  });
}
