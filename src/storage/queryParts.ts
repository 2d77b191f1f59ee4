import { sql, type Column, type SQL } from 'drizzle-orm';

/** SQLite treats a negative LIMIT as none. */
export const NO_ROW_LIMIT = -1;

/** Binds `values` as one JSON parameter. `inArray` binds one each, which is slow and limited. */
export function matchValues(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
