import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { AppServices } from '@/services/appServices';
import type { Database } from '@/services/databases';

import mainMigrations from './migrations/migrations';
import { createStore, type Store } from './store';

/** Applies the pending migrations in one transaction; a failure leaves the data unchanged. */
export function migrateDatabase(
  database: Database,
  migrations: Parameters<typeof migrate>[1],
): Promise<void> {
  // The migrator uses only what all synchronous SQLite drivers share.
  return migrate(database as ExpoSQLiteDatabase, migrations);
}

export async function openStore(
  services: Pick<AppServices, 'databases' | 'clock' | 'createId'>,
): Promise<Store> {
  const database = await services.databases.openMainDatabase();
  await migrateDatabase(database, mainMigrations);
  return createStore(database, services);
}
