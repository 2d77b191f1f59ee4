import type { Language } from '@/domain/profile';
import type { Store, Table } from '@/storage/store';

import type { Random } from '../random';

const ROWS_PER_INSERT = 500;

export interface SeedContext {
  store: Store;
  language: Language;
  today: string;
  /** Ascending, ending with `today`. */
  dates: string[];
  random: Random;
}

/** Inserts in bulk and skips the sync queue, which a sign-in fills with every row anyway. */
export function insertRows<T extends Table>(
  store: Store,
  table: T,
  rows: T['$inferInsert'][],
): void {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    store.database
      .insert<Table>(table)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
}
