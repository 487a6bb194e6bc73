import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from './connection';

/**
 * Uses only the asynchronous API. The synchronous one, on which `drizzle-orm/expo-sqlite` is
 * built, needs cross-origin isolation in a browser.
 */
export async function openExpoConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('crankwise.db');
  return {
    executeScript: (script) => database.execAsync(script),
    async queryRows(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
