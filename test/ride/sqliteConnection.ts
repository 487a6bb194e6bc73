import initSqlJs, { type Database } from 'sql.js';
import type { SqliteConnection } from '@/storage/sqlite/connection';

export async function createMemoryDatabase(): Promise<Database> {
  return new (await initSqlJs()).Database();
}

/** `beforeStatement` can delay a statement, or fail it by throwing. */
export function connectToDatabase(
  database: Database,
  beforeStatement: (sql: string) => unknown = () => {},
): SqliteConnection {
  return {
    async executeScript(script) {
      await beforeStatement(script);
      database.exec(script);
    },
    async queryRows(sql, parameters) {
      await beforeStatement(sql);
      return database.exec(sql, parameters)[0]?.values ?? [];
    },
  };
}
