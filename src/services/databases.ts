import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Every driver needs these options, because the schema leaves column names to them. */
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export interface Databases {
  /** The user's data. The phone's own backups include it. */
  openMainDatabase: () => Promise<Database>;
  /** Platform health samples, in the cache directory and so outside those backups. */
  openHealthCacheDatabase: () => Promise<Database>;
}
