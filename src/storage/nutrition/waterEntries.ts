import { desc, eq, sql } from 'drizzle-orm';

import type { WaterEntry } from '@/domain/water';
import { definePreparedQuery } from '@/storage/preparedQueries';
import { createRow, updateRow } from '@/storage/rows';
import { waterEntries } from '@/storage/schema';
import type { Store } from '@/storage/store';

export type WaterEntryInput = Pick<WaterEntry, 'date' | 'amountMl'>;

const getDayQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(waterEntries)
    .where(eq(waterEntries.date, sql.placeholder('date')))
    .orderBy(desc(waterEntries.createdAt))
    .prepare(),
);

/** Newest first. */
export function listWaterEntries(store: Store, date: string): WaterEntry[] {
  return getDayQuery(store).all({ date });
}

export function addWaterEntry(store: Store, input: WaterEntryInput): WaterEntry {
  return createRow(store, waterEntries, { ...input, createdAt: store.getTime(), origin: 'phone' });
}

export function updateWaterEntry(store: Store, id: string, input: WaterEntryInput): void {
  updateRow(store, waterEntries, id, input);
}
