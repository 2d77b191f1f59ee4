import { and, eq, gte, inArray, lt, min, sql } from 'drizzle-orm';

import type { Interval } from '@/domain/dates';
import type { HealthType, SampleFields } from '@/domain/health/samples';
import { definePreparedQuery } from '@/storage/preparedQueries';
import type { Store } from '@/storage/store';

import { cachedHealthSamples, healthReads } from './cacheSchema';

// An id can already be cached outside the replaced interval: after an edit on the platform, or a
// change of time zone.
const getUpsertQuery = definePreparedQuery((database) =>
  database
    .insert(cachedHealthSamples)
    .values({
      id: sql.placeholder('id'),
      type: sql.placeholder('type'),
      date: sql.placeholder('date'),
      start: sql.placeholder('start'),
      end: sql.placeholder('end'),
      value: sql.placeholder('value'),
      workoutType: sql.placeholder('workoutType'),
      kcal: sql.placeholder('kcal'),
    })
    .onConflictDoUpdate({
      target: cachedHealthSamples.id,
      set: {
        date: sql`excluded.date`,
        start: sql`excluded.start`,
        end: sql`excluded."end"`,
        value: sql`excluded.value`,
        workoutType: sql`excluded.workout_type`,
        kcal: sql`excluded.kcal`,
      },
    })
    .prepare(),
);

/** Replaces the cached samples of `types` that start within `interval`. */
export function replaceCachedSamples(
  cache: Store,
  types: readonly HealthType[],
  interval: Interval,
  samples: readonly SampleFields[],
): void {
  const { type, start } = cachedHealthSamples;
  cache.runTransaction(() => {
    cache.database
      .delete(cachedHealthSamples)
      .where(and(inArray(type, types), gte(start, interval.start), lt(start, interval.end)))
      .run();
    for (const sample of samples) getUpsertQuery(cache).run({ ...sample });
    cache.markChanged(cachedHealthSamples);
  });
}

export function clearCachedTypes(cache: Store, types: readonly HealthType[]): void {
  cache.runTransaction(() => {
    for (const table of [cachedHealthSamples, healthReads]) {
      cache.database.delete(table).where(inArray(table.type, types)).run();
      cache.markChanged(table);
    }
  });
}

/** Without `type`, whether there is a sample of any type. */
export function hasCachedSamples(cache: Store, type?: HealthType): boolean {
  const condition = type && eq(cachedHealthSamples.type, type);
  const rows = cache.database.select().from(cachedHealthSamples).where(condition).limit(1).all();
  return rows.length > 0;
}

export function findLastReadAt(cache: Store): number | null {
  const [row] = cache.database
    .select({ readAt: min(healthReads.readAt) })
    .from(healthReads)
    .all();
  return row?.readAt ?? null;
}

export function recordRead(cache: Store, types: readonly HealthType[], readAt: number): void {
  for (const type of types) {
    cache.database
      .insert(healthReads)
      .values({ type, readAt })
      .onConflictDoUpdate({ target: healthReads.type, set: { readAt } })
      .run();
  }
  cache.markChanged(healthReads);
}

export function listTypesWithoutHistory(cache: Store): HealthType[] {
  return cache.database
    .select()
    .from(healthReads)
    .where(eq(healthReads.hasHistory, false))
    .all()
    .map((row) => row.type);
}

export function recordHistoryRead(cache: Store, type: HealthType): void {
  cache.database
    .update(healthReads)
    .set({ hasHistory: true })
    .where(eq(healthReads.type, type))
    .run();
  cache.markChanged(healthReads);
}
