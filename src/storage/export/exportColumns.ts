import { getTableColumns } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import { getCategoryName } from '@/domain/categories';
import { HEALTH_UNITS } from '@/domain/health/samples';
import { listCategories } from '@/storage/finance/categories';
import { categories, goals, habits } from '@/storage/schema';
import type { Store } from '@/storage/store';

import type { StoredRow } from './exportRows';
import type { ExportTable } from './exportTables';

interface ExportColumn {
  name: string;
  getValue: (row: StoredRow) => unknown;
}

type TextsByKey = ReadonlyMap<unknown, string>;

export interface ExportLookups {
  currency: string;
  categoryNames: TextsByKey;
  goalTitles: TextsByKey;
  habitTitles: TextsByKey;
}

const INSTANT_KEYS = ['createdAt', 'updatedAt', 'start', 'end'];
const UNITS_BY_TYPE = new Map(Object.entries(HEALTH_UNITS));

export function readExportLookups(store: Store, currency: string, t: TFunction): ExportLookups {
  function readTitles(table: typeof goals | typeof habits): TextsByKey {
    const rows = store.database.select().from(table).all();
    return new Map(rows.map(({ id, title }) => [id, title]));
  }
  return {
    currency,
    categoryNames: new Map(listCategories(store).map((row) => [row.id, getCategoryName(row, t)])),
    goalTitles: readTitles(goals),
    habitTitles: readTitles(habits),
  };
}

function createLookupColumn(name: string, key: string, texts: TextsByKey): ExportColumn {
  return { name, getValue: (row) => texts.get(row[key]) ?? null };
}

/** The columns that the stored column `key` becomes. */
function convertColumn(
  { table, area }: ExportTable,
  key: string,
  lookups: ExportLookups,
): ExportColumn[] {
  if (INSTANT_KEYS.includes(key)) {
    return [{ name: key, getValue: (row) => new Date(Number(row[key])).toJSON() }];
  }
  if (key.endsWith('Cents')) {
    return [
      { name: key.replace(/Cents$/, ''), getValue: (row) => Number(row[key]) / 100 },
      { name: 'currency', getValue: () => lookups.currency },
    ];
  }
  if (table === categories && key === 'name') {
    return [createLookupColumn('name', 'id', lookups.categoryNames)];
  }

  const storedColumn: ExportColumn = { name: key, getValue: (row) => row[key] };
  if (area === 'health' && key === 'value') {
    return [storedColumn, createLookupColumn('unit', 'type', UNITS_BY_TYPE)];
  }
  switch (key) {
    case 'categoryId':
      return [createLookupColumn('categoryName', key, lookups.categoryNames), storedColumn];
    case 'goalId':
      return [createLookupColumn('goalTitle', key, lookups.goalTitles), storedColumn];
    case 'habitId':
      return [createLookupColumn('habitTitle', key, lookups.habitTitles), storedColumn];
    default:
      return [storedColumn];
  }
}

/** In a spreadsheet, the date reads best first and the row's id and version last. */
function getColumnRank(key: string): number {
  if (key === 'date') return -1;
  return ['origin', 'createdAt', 'updatedAt', 'id'].indexOf(key) + 1;
}

/** Derived from the schema, so a new column is exported without a change here. */
export function listExportColumns(
  exportTable: ExportTable,
  lookups: ExportLookups,
): ExportColumn[] {
  return Object.keys(getTableColumns(exportTable.table))
    .sort((a, b) => getColumnRank(a) - getColumnRank(b))
    .flatMap((key) => convertColumn(exportTable, key, lookups));
}
