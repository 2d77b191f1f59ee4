import { count, getTableColumns, sql } from 'drizzle-orm';

import type { ExportArea } from '@/domain/export/formats';
import { sumValues } from '@/domain/numbers';
import type { Database } from '@/services/databases';
import { cachedHealthSamples } from '@/storage/health/cacheSchema';
import type { HealthStores } from '@/storage/health/samples';
import type { Table } from '@/storage/store';

import { EXPORT_TABLES, type ExportTable } from './exportTables';

const ROWS_PER_PAGE = 500;

export type StoredRow = Record<string, unknown>;

function findDatabase({ store, cache }: HealthStores, table: Table): Database | undefined {
  return table === cachedHealthSamples ? cache?.database : store.database;
}

function countRows(stores: HealthStores, table: Table): number {
  const rows = findDatabase(stores, table)?.select({ rowCount: count() }).from(table).all();
  return rows?.[0]?.rowCount ?? 0;
}

export function countAreaRows(stores: HealthStores, area: ExportArea): number {
  const areaTables = EXPORT_TABLES.filter((exportTable) => exportTable.area === area);
  return sumValues(areaTables.map(({ table }) => countRows(stores, table)));
}

/**
 * The next rows after `previousRow`; none at the end. Unlike an offset, this costs the same on
 * every page, and a sync that inserts or deletes between two pages shifts no other row.
 */
export function readPage(
  stores: HealthStores,
  { table, sortKeys }: ExportTable,
  previousRow?: StoredRow,
): StoredRow[] {
  const database = findDatabase(stores, table);
  if (!database) return [];

  const sortColumns = sortKeys.map((key) => sql`${getTableColumns(table)[key]}`);
  // Drizzle renders an array as a row value: (date, id) > (?, ?).
  const condition = previousRow && sql`${sortColumns} > ${sortKeys.map((key) => previousRow[key])}`;
  return database
    .select()
    .from(table)
    .where(condition)
    .orderBy(...sortColumns)
    .limit(ROWS_PER_PAGE)
    .all();
}
