import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { DRIZZLE_OPTIONS, type Database, type Databases } from '@/services/databases';

async function openDatabase(fileName: string, directoryUri?: string): Promise<Database> {
  const connection = await openDatabaseAsync(fileName, {}, directoryUri);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return drizzle(connection, DRIZZLE_OPTIONS);
}

export function createDeviceDatabases(): Databases {
  return {
    openMainDatabase: () => openDatabase('rundum.db'),
    openHealthCacheDatabase: () => openDatabase('health-cache.db', Paths.cache.uri),
  };
}
