import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { DRIZZLE_OPTIONS, type Database } from '@/services/databases';

/** All that Drizzle's driver uses of a connection. */
type DriverConnection = Pick<SQLiteDatabase, 'prepareSync'>;

/**
 * Drizzle prepares a statement for each query and never finalizes it, so its memory and bound values
 * stay allocated until `connection` closes. Reusing one statement for each SQL text bounds that.
 */
export function createDatabase(connection: DriverConnection): Database {
  const statements = new Map<string, SQLiteStatement>();
  const cachingConnection: DriverConnection = {
    prepareSync: (source) => {
      const statement = statements.get(source) ?? connection.prepareSync(source);
      statements.set(source, statement);
      return statement;
    },
  };
  return drizzle(cachingConnection as SQLiteDatabase, DRIZZLE_OPTIONS);
}
