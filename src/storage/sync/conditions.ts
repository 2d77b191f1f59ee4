import { and, eq, getTableName, sql, type Column, type SQL } from 'drizzle-orm';

import type { syncQueue, tombstones } from '@/storage/schema';
import type { SyncedTable } from '@/storage/syncedTables';

/** Binds `ids` as one JSON value, because `inArray` is slow to build for thousands of them. */
export function matchIds(column: Column, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Matches the queue rows or tombstones that refer to `ids` in `table`. */
export function matchReferences(
  references: typeof syncQueue | typeof tombstones,
  table: SyncedTable,
  ids: readonly string[],
): SQL | undefined {
  return and(eq(references.tableName, getTableName(table)), matchIds(references.rowId, ids));
}
