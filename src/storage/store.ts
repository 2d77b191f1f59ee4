import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createEmitter, type Emitter, type Unsubscribe } from '@/domain/emitter';
import type { Clock } from '@/services/clock';
import type { Database } from '@/services/databases';

export type Table = SQLiteTable;

/** An open database with what repositories need to write to it. */
export interface Store {
  database: Database;
  getTime: () => number;
  createId: () => string;
  /** Runs `write` atomically. A nested call joins the enclosing transaction. */
  runTransaction: <Result>(write: () => Result) => Result;
  /** Reports a write to `table`. Inside a transaction, listeners hear of it after the commit. */
  markChanged: (table: Table) => void;
  subscribe: Emitter<ReadonlySet<Table>>['subscribe'];
}

export function createStore(
  database: Database,
  services: { clock: Clock; createId: () => string },
): Store {
  const changes = createEmitter<ReadonlySet<Table>>();
  let uncommittedTables: Set<Table> | null = null;

  function runTransaction<Result>(write: () => Result): Result {
    if (uncommittedTables) return write();
    const changedTables = new Set<Table>();
    let result: Result;
    uncommittedTables = changedTables;
    try {
      result = database.transaction(() => write());
    } finally {
      uncommittedTables = null;
    }
    if (changedTables.size > 0) changes.emit(changedTables);
    return result;
  }

  function markChanged(table: Table): void {
    if (uncommittedTables) uncommittedTables.add(table);
    else changes.emit(new Set([table]));
  }

  return {
    database,
    getTime: services.clock.getTime,
    createId: services.createId,
    runTransaction,
    markChanged,
    subscribe: changes.subscribe,
  };
}

/** Calls `listener` after each write to one of `tables`. */
export function subscribeToTables(
  store: Store,
  tables: readonly Table[],
  listener: () => void,
): Unsubscribe {
  return store.subscribe((changedTables) => {
    if (tables.some((table) => changedTables.has(table))) listener();
  });
}
