import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, Databases } from '@/services/databases';

import { createDatabase } from './createDatabase';

async function openDatabase(fileName: string, directoryUri?: string): Promise<Database> {
  const connection = await openDatabaseAsync(fileName, {}, directoryUri);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return createDatabase(connection);
}

export function createDeviceDatabases(): Databases {
  return {
    openMainDatabase: () => openDatabase('rundum.db'),
    openHealthCacheDatabase: () => openDatabase('health-cache.db', Paths.cache.uri),
  };
}
