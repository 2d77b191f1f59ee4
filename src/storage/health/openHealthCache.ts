import { sql } from 'drizzle-orm';

import type { AppServices } from '@/services/appServices';
import { migrateDatabase } from '@/storage/openStore';
import { createStore, type Store } from '@/storage/store';

import cacheMigrations from './migrations/migrations';

export async function openHealthCache(
  services: Pick<AppServices, 'databases' | 'clock' | 'createId'>,
): Promise<Store> {
  const database = await services.databases.openHealthCacheDatabase();
  await migrateDatabase(database, cacheMigrations);
  // Disconnecting must leave no sample in the file's free pages.
  database.all(sql`pragma secure_delete = on`);
  return createStore(database, services);
}
