import { getTableName } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import { EXPORT_AREAS, FILE_TYPES, type ExportFormat } from '@/domain/export/formats';
import { sumValues } from '@/domain/numbers';
import type { HealthStores } from '@/storage/health/samples';

import { listExportColumns, readExportLookups } from './exportColumns';
import { countAreaRows, readPage } from './exportRows';
import { EXPORT_TABLES } from './exportTables';

export interface ExportOptions {
  stores: HealthStores;
  format: ExportFormat;
  currency: string;
  /** Translates the names of built-in categories. */
  t: TFunction;
}

/** Writes one page of rows for each step, and yields the progress from 0 to 1. */
export function* writeExport(
  { stores, format, currency, t }: ExportOptions,
  writeBytes: (bytes: Uint8Array) => void,
): Generator<number, void> {
  const lookups = readExportLookups(stores.store, currency, t);
  const totalRowCount = sumValues(EXPORT_AREAS.map((area) => countAreaRows(stores, area)));
  const exportedAt = stores.store.getTime();
  const encoder = FILE_TYPES[format].createEncoder({ exportedAt, writeBytes });
  let writtenRowCount = 0;

  for (const exportTable of EXPORT_TABLES) {
    const columns = listExportColumns(exportTable, lookups);
    const columnNames = columns.map(({ name }) => name);
    const tableEncoder = encoder.startTable(getTableName(exportTable.table), columnNames);

    let rows = readPage(stores, exportTable);
    while (rows.length > 0) {
      tableEncoder.writeRecords(
        rows.map((row) =>
          Object.fromEntries(columns.map(({ name, getValue }) => [name, getValue(row)])),
        ),
      );
      writtenRowCount += rows.length;
      yield writtenRowCount / Math.max(totalRowCount, writtenRowCount);
      rows = readPage(stores, exportTable, rows.at(-1));
    }
    tableEncoder.finishTable();
  }
  encoder.finishFile();
}
