import { and, count, eq, getTableName, isNull, sql } from 'drizzle-orm';

import type { Change, PushResult } from '@/api/sync';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { matchValues } from '@/storage/queryParts';
import type { Row } from '@/storage/rows';
import { syncQueue, tombstones } from '@/storage/schema';
import type { Store, Table } from '@/storage/store';
import { SYNCED_TABLES, type SyncedTable } from '@/storage/syncedTables';

import { applyServerChanges } from './serverChanges';

export interface QueueCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** A row that was edited during its push has a later version, and so stays queued. */
const isPushedVersion = and(
  eq(syncQueue.tableName, sql.placeholder('table')),
  eq(syncQueue.rowId, sql.placeholder('rowId')),
  eq(syncQueue.updatedAt, sql.placeholder('updatedAt')),
);

const getDequeueQuery = definePreparedQuery((database) =>
  database.delete(syncQueue).where(isPushedVersion).prepare(),
);

const getRejectQuery = definePreparedQuery((database) =>
  database
    .update(syncQueue)
    .set({ rejection: sql`${sql.placeholder('error')}`, attempts: sql`${syncQueue.attempts} + 1` })
    .where(isPushedVersion)
    .prepare(),
);

export function countQueuedChanges(store: Store): QueueCounts {
  const [{ rowCount, rejectedCount } = { rowCount: 0, rejectedCount: 0 }] = store.database
    .select({ rowCount: count(), rejectedCount: count(syncQueue.rejection) })
    .from(syncQueue)
    .all();
  return { pendingCount: rowCount - rejectedCount, rejectedCount };
}

function listTableChanges(store: Store, table: SyncedTable, limit: number): Change[] {
  const tableName = getTableName(table);
  const queueRows = store.database
    .select({ rowId: syncQueue.rowId, op: syncQueue.op, updatedAt: syncQueue.updatedAt })
    .from(syncQueue)
    .where(and(eq(syncQueue.tableName, tableName), isNull(syncQueue.rejection)))
    .limit(limit)
    .all();
  if (queueRows.length === 0) return [];

  const ids = queueRows.map(({ rowId }) => rowId);
  const rows = store.database.select().from<Table>(table).where(matchValues(table.id, ids)).all();
  const upserts = (rows as Row<SyncedTable>[]).map(({ id, updatedAt, ...payload }): Change => ({
    table: tableName,
    rowId: id,
    op: 'upsert',
    updatedAt,
    payload,
  }));
  const deletes = queueRows
    .filter(({ op }) => op === 'delete')
    .map(({ rowId, updatedAt }): Change => ({ table: tableName, rowId, op: 'delete', updatedAt }));
  return [...upserts, ...deletes];
}

/** Up to `limit` changes with their current payloads, in the order of `tables`. */
export function listPendingChanges(
  store: Store,
  tables: readonly SyncedTable[],
  limit: number,
): Change[] {
  const changes: Change[] = [];
  for (const table of tables) {
    if (changes.length === limit) break;
    changes.push(...listTableChanges(store, table, limit - changes.length));
  }
  return changes;
}

/** `results` is in the order of `changes`. */
export function applyPushResults(store: Store, changes: Change[], results: PushResult[]): void {
  store.runTransaction(() => {
    const serverChanges: Change[] = [];
    results.forEach((result, index) => {
      if (result.status === 'applied') getDequeueQuery(store).run(changes[index]);
      else if (result.status === 'superseded') serverChanges.push(result.currentRow);
      else getRejectQuery(store).run({ ...changes[index], error: result.error });
    });
    applyServerChanges(store, serverChanges);
    // Whatever the server returned, no pushed version may stay waiting, or the push would never end.
    results.forEach(({ status }, index) => {
      if (status === 'superseded') getDequeueQuery(store).run(changes[index]);
    });
    store.markChanged(syncQueue);
  });
}

export function incrementAttempts(store: Store): void {
  store.database
    .update(syncQueue)
    .set({ attempts: sql`${syncQueue.attempts} + 1` })
    .where(isNull(syncQueue.rejection))
    .run();
}

/** Replaces the queue with every row and tombstone. A pull then removes those that the server has. */
export function enqueueAllRows(store: Store): void {
  const insertClause = sql`insert into ${syncQueue} (table_name, row_id, op, updated_at)`;
  store.runTransaction(() => {
    store.database.delete(syncQueue).run();
    for (const table of SYNCED_TABLES) {
      store.database.run(
        sql`${insertClause} select ${getTableName(table)}, id, 'upsert', updated_at from ${table} order by id`,
      );
    }
    store.database.run(
      sql`${insertClause} select table_name, row_id, 'delete', updated_at from ${tombstones}`,
    );
    store.markChanged(syncQueue);
  });
}
