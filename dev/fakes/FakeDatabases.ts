import { drizzle } from 'drizzle-orm/sql-js';

import { DRIZZLE_OPTIONS, type Database, type Databases } from '@/services/databases';

import type { FakeDevice } from './FakeDevice';
import { createPersistentFakeState, type FakeState } from './FakeState';

export const DATABASE_FAILURES = ['none', 'open', 'read', 'write'] as const;
type DatabaseFailure = (typeof DATABASE_FAILURES)[number];

export const MAIN_DATABASE_FILE = 'rundum.db';
export const HEALTH_CACHE_FILE = 'health-cache.db';

/** A flush copies a whole database, so the next one waits this many times its duration. */
const FLUSH_DELAY_FACTOR = 20;

export interface FakeDatabases extends Databases {
  failure: FakeState<DatabaseFailure>;
  openDatabase: (fileName: string) => Promise<Database>;
  deleteDatabase: (fileName: string) => void;
  /** Resolves when every write so far has reached the device's files. */
  flushWrites: () => Promise<void>;
}

/** Real SQLite through sql.js, in memory and exported to the device's files after each write. */
export function createFakeDatabases(device: FakeDevice): FakeDatabases {
  const failure = createPersistentFakeState<DatabaseFailure>(device, 'databaseFailure', 'none');
  const openDatabases = new Map<string, Database>();
  const pendingExports = new Map<string, () => Uint8Array>();
  let lastFlush: Promise<unknown> = Promise.resolve();
  let flushDelayMs = 0;

  async function flushWrites(): Promise<void> {
    const startTime = performance.now();
    const fileWrites = [...pendingExports].map(([fileName, exportBytes]) =>
      device.files.set(fileName, exportBytes()),
    );
    pendingExports.clear();
    flushDelayMs = (performance.now() - startTime) * FLUSH_DELAY_FACTOR;
    lastFlush = Promise.all([lastFlush, ...fileWrites]);
    await lastFlush;
  }

  function connectDatabase(fileName: string): Database {
    const connection = new device.sqlJs.Database(device.files.get(fileName));
    function logQuery(query: string): void {
      const operation = /^\s*select/i.test(query) ? 'read' : 'write';
      if (failure.getValue() === operation) throw new Error(`simulated ${operation} failure`);
      if (operation === 'read') return;
      if (pendingExports.size === 0) setTimeout(() => void flushWrites(), flushDelayMs);
      pendingExports.set(fileName, () => connection.export());
    }
    return drizzle(connection, { ...DRIZZLE_OPTIONS, logger: { logQuery } });
  }

  function openDatabase(fileName: string): Promise<Database> {
    if (failure.getValue() === 'open') return Promise.reject(new Error('simulated open failure'));
    const database = openDatabases.get(fileName) ?? connectDatabase(fileName);
    openDatabases.set(fileName, database);
    return Promise.resolve(database);
  }

  return {
    failure,
    flushWrites,
    openDatabase,
    openMainDatabase: () => openDatabase(MAIN_DATABASE_FILE),
    openHealthCacheDatabase: () => openDatabase(HEALTH_CACHE_FILE),
    deleteDatabase: (fileName) => {
      openDatabases.delete(fileName);
      pendingExports.delete(fileName);
      device.files.delete(fileName);
    },
  };
}
