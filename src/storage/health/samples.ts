import { and, between, desc, eq, lte, sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import {
  compareSamples,
  type HealthSample,
  type HealthType,
  type SampleFields,
} from '@/domain/health/samples';
import type { Database } from '@/services/databases';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { manualHealthSamples } from '@/storage/schema';
import type { Store } from '@/storage/store';

import { cachedHealthSamples } from './cacheSchema';

export interface HealthStores {
  /** Holds the manual entries. */
  store: Store;
  /** Holds the platform's samples; null while it cannot be opened. */
  cache: Store | null;
}

export const HEALTH_SAMPLE_TABLES = [cachedHealthSamples, manualHealthSamples] as const;

type SampleTable = (typeof HEALTH_SAMPLE_TABLES)[number];
type Placeholders = Record<string, string>;

/** Runs one query on both databases and merges the results, oldest first. */
function defineSampleQuery(
  prepareQuery: (
    database: Database,
    table: SampleTable,
  ) => { all: (placeholders: Placeholders) => SampleFields[] },
): (stores: HealthStores, placeholders: Placeholders) => HealthSample[] {
  const getCacheQuery = definePreparedQuery((database) =>
    prepareQuery(database, cachedHealthSamples),
  );
  const getManualQuery = definePreparedQuery((database) =>
    prepareQuery(database, manualHealthSamples),
  );
  return ({ store, cache }, placeholders) => {
    const cachedRows = cache ? getCacheQuery(cache).all(placeholders) : [];
    const manualRows = getManualQuery(store).all(placeholders);
    const samples = [
      ...cachedRows.map((row) => ({ ...row, isManual: false })),
      ...manualRows.map((row) => ({ ...row, isManual: true })),
    ];
    // The manual table holds only the types that `ManualSample` allows.
    return (samples as HealthSample[]).sort(compareSamples);
  };
}

const queryRange = defineSampleQuery((database, table) =>
  database
    .select()
    .from(table)
    .where(
      and(
        eq(table.type, sql.placeholder('type')),
        between(table.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
      ),
    )
    .orderBy(table.date, sql`rowid`)
    .prepare(),
);

const queryLatest = defineSampleQuery((database, table) =>
  database
    .select()
    .from(table)
    .where(
      and(eq(table.type, sql.placeholder('type')), lte(table.date, sql.placeholder('maxDate'))),
    )
    .orderBy(desc(table.date), desc(table.end), desc(sql`rowid`))
    .limit(1)
    .prepare(),
);

/** Platform and manual samples, oldest first. */
export function listHealthSamples(
  stores: HealthStores,
  type: HealthType,
  { startDate, endDate }: DateRange,
): HealthSample[] {
  return queryRange(stores, { type, startDate, endDate });
}

/** Null when the platform has no steps for `date`. */
export function findSteps(stores: HealthStores, date: string): number | null {
  const [dayTotal] = listHealthSamples(stores, 'steps', { startDate: date, endDate: date });
  return dayTotal?.value ?? null;
}

/** The last sample on or before `maxDate`. */
export function findLatestHealthSample(
  stores: HealthStores,
  type: HealthType,
  maxDate: string,
): HealthSample | null {
  return queryLatest(stores, { type, maxDate }).at(-1) ?? null;
}
