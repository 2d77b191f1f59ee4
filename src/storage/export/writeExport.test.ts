import { sql } from 'drizzle-orm';
import Papa from 'papaparse';

import { getBuiltInCategoryId } from '@/domain/categories';
import { createI18n } from '@/locales/i18n';
import { insertBuiltInCategories } from '@/storage/finance/categories';
import { cachedHealthSamples } from '@/storage/health/cacheSchema';
import { addManualSample } from '@/storage/health/manualSamples';
import { createRow, deleteRow } from '@/storage/rows';
import { habitChecks, habits, transactions, waterEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { EXPORT_TABLES } from './exportTables';
import { writeExport, type ExportOptions } from './writeExport';
import { createTestServices } from '../../../__tests__/support/createTestServices';
import { createSample, createWeightInput } from '../../../__tests__/support/healthSamples';
import { decodeText, readArchive } from '../../../__tests__/support/readExport';
import { insertRows } from '../../../dev/scenarios/seeding';

const DATE = '2027-01-22';
const NOON = Date.parse(`${DATE}T12:00:00`);

/** The state of this installation and of its connections. */
const INTERNAL_TABLE_NAMES = [
  'device_state',
  'sync_queue',
  'tombstones',
  'watch_receipts',
  'health_reads',
];

let store: Store;
let cache: Store;

beforeEach(async () => {
  ({ store, cache } = await createTestServices());
});

function runExport(options: Partial<ExportOptions>, onProgress?: (progress: number) => void) {
  const chunks: Uint8Array[] = [];
  const steps = writeExport(
    {
      stores: { store, cache },
      format: 'json',
      currency: 'EUR',
      t: createI18n('en').t,
      ...options,
    },
    (bytes) => chunks.push(bytes),
  );
  for (const progress of steps) onProgress?.(progress);
  return new Uint8Array(Buffer.concat(chunks));
}

function exportTables(onProgress?: (progress: number) => void) {
  return JSON.parse(decodeText(runExport({}, onProgress))).tables;
}

function exportCsvRecords(fileName: string, options: Partial<ExportOptions> = {}) {
  const text = readArchive(runExport({ format: 'csv', ...options }))[fileName]!;
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function addExpense(amountCents: number, note: string | null = null, createdAt = NOON) {
  insertBuiltInCategories(store);
  const categoryId = getBuiltInCategoryId('leisure');
  const payment = { kind: 'expense', amountCents, categoryId, note } as const;
  createRow(store, transactions, {
    ...payment,
    date: DATE,
    createdAt,
    origin: 'phone',
    recurringId: null,
  });
}

/** All in the same millisecond, so that only the id orders them. */
function insertWaterEntries(rowCount: number) {
  const ids = Array.from({ length: rowCount }, (_, index) => String(index).padStart(4, '0'));
  const fields = { date: DATE, amountMl: 250, createdAt: NOON, updatedAt: NOON };
  insertRows(
    store,
    waterEntries,
    ids.map((id) => ({ ...fields, id, origin: 'phone' as const })),
  );
  return ids;
}

it('covers every table that is not declared internal', () => {
  const query = sql`select name from sqlite_master where type = 'table' and name not glob '__*'`;
  const storedNames = [store, cache].flatMap(({ database }) => database.values(query).flat());

  const coveredNames = [...Object.keys(exportTables()), ...INTERNAL_TABLE_NAMES];

  expect(coveredNames.sort()).toEqual(storedNames.sort());
});

it('sorts by no nullable column, which would skip rows between pages', () => {
  const nullableKeys = EXPORT_TABLES.flatMap(({ table, sortKeys }) =>
    sortKeys.filter((key) => !Reflect.get(table, key).notNull),
  );

  expect(nullableKeys).toEqual([]);
});

it.each(['en-GB', 'de-DE'])('writes 1234.56 and each text as one cell in %s', (localeTag) => {
  ['Brot, "Bio"', 'Müsli', '=1+1'].forEach((note, index) => addExpense(123456, note, NOON + index));

  expect(exportCsvRecords('transactions.csv', { t: createI18n(localeTag).t })).toMatchObject([
    { amount: '1234.56', note: 'Brot, "Bio"' },
    { amount: '1234.56', note: 'Müsli' },
    { amount: '1234.56', note: "'=1+1" },
  ]);
});

it('writes 1500 yen as 1500', () => {
  addExpense(150000);

  expect(exportCsvRecords('transactions.csv', { currency: 'JPY' })).toMatchObject([
    { amount: '1500', currency: 'JPY' },
  ]);
});

it('writes every field of a transaction to JSON, with its text unchanged', () => {
  addExpense(1999, '=1+1');

  expect(exportTables().transactions).toEqual([
    {
      date: '2027-01-22',
      amount: 19.99,
      currency: 'EUR',
      kind: 'expense',
      categoryName: 'Leisure',
      categoryId: getBuiltInCategoryId('leisure'),
      note: '=1+1',
      recurringId: null,
      origin: 'phone',
      createdAt: '2027-01-22T11:00:00.000Z',
      updatedAt: expect.any(String),
      id: expect.any(String),
    },
  ]);
});

it("names a built-in category in the app's language", () => {
  insertBuiltInCategories(store);

  expect(exportCsvRecords('categories.csv', { t: createI18n('de').t })).toContainEqual(
    expect.objectContaining({ id: getBuiltInCategoryId('leisure'), name: 'Freizeit' }),
  );
});

it("puts a habit's title beside its id", () => {
  const { id } = createRow(store, habits, { title: 'Stretch', schedules: [], archived: false });
  createRow(store, habitChecks, { habitId: id, date: DATE, done: true });

  expect(exportTables().habit_checks).toMatchObject([{ habitTitle: 'Stretch', habitId: id }]);
});

it('keeps a row whose parent has not been synced yet', () => {
  createRow(store, habitChecks, { habitId: 'unknown', date: DATE, done: true });

  expect(exportTables().habit_checks).toMatchObject([{ habitTitle: null, habitId: 'unknown' }]);
});

it('includes cached and manual health values with their units', () => {
  addManualSample(store, createWeightInput(78.3));
  insertRows(cache, cachedHealthSamples, [createSample({ type: 'steps', value: 8000 })]);

  expect(exportTables()).toMatchObject({
    health_samples: [{ type: 'steps', value: 8000, unit: 'count' }],
    manual_health_samples: [{ type: 'weight', value: 78.3, unit: 'kg' }],
  });
});

it('reports progress after each page', () => {
  insertWaterEntries(1250);
  const actual: number[] = [];

  exportTables((progress) => actual.push(progress));

  expect(actual).toEqual([0.4, 0.8, 1]);
});

it('writes each row once when a written row is deleted between two pages', () => {
  const expectedIds = insertWaterEntries(1250);

  const tables = exportTables(() => deleteRow(store, waterEntries, '0000'));

  expect(tables.water_entries.map(({ id }: { id: string }) => id)).toEqual(expectedIds);
});
