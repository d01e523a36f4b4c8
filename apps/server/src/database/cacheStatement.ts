import type { Database } from "./database";

/**
 * Returns a getter that calls `prepareStatement` once per database. For the queries
 * of every poll, this saves building the SQL in Drizzle and planning it in PostgreSQL.
 */
export function cacheStatement<T>(
  prepareStatement: (database: Database) => T,
): (database: Database) => T {
  const statements = new WeakMap<Database, T>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
