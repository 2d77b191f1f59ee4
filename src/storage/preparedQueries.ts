import type { Database } from '@/services/databases';

import type { Store } from './store';

/** Builds a query once per database. Building its SQL costs more than running an indexed query. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (store: Store) => Query {
  const queries = new WeakMap<Database, Query>();
  return ({ database }) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
