import type { Database } from './database';

/**
 * Caches a prepared query for each `db`. Drizzle takes longer to build a simple query than to run
 * it, so the queries of frequent requests use this.
 */
export function definePreparedQuery<Query extends object>(prepareQuery: (db: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}
