import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection } from './connection';

/**
 * Uses only the asynchronous API. The synchronous one, on which `drizzle-orm/expo-sqlite` is
 * built, needs cross-origin isolation in a browser.
 */
export async function openExpoConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('crankwise.db');
  // This makes the write of each second cheaper on a phone. A browser keeps its rollback journal.
  await database.execAsync('PRAGMA journal_mode = WAL');

  // The app has a few dozen distinct statements. Keeping them saves two of three native calls.
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    executeScript: (script) => database.execAsync(script),
    async queryRows(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // SQLite repeats the error of a failed statement when it is reset or finalized.
        statementsBySql.delete(sql);
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
  };
}
