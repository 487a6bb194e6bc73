import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqlValue } from './connection';
import migrationScripts from './migrations/scripts.json';

/** `PRAGMA user_version` holds the number of applied scripts. */
async function applyMigrations({ executeScript, queryRows }: SqliteConnection) {
  const [versionRow] = await queryRows('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `database version ${appliedCount} is newer than the app's ${migrationScripts.length}`,
    );
  }
  for (let index = appliedCount; index < migrationScripts.length; index += 1) {
    await executeScript('BEGIN');
    try {
      await executeScript(`${migrationScripts[index]}; PRAGMA user_version = ${index + 1}; COMMIT`);
    } catch (error) {
      await executeScript('ROLLBACK');
      throw error;
    }
  }
}

/** The result has one connection, so the caller must not let transactions overlap. */
export async function prepareDatabase(connection: SqliteConnection): Promise<SqliteRemoteDatabase> {
  await applyMigrations(connection);
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.queryRows(sql, parameters as SqlValue[]);
    return { rows: method === 'get' ? rows[0]! : rows };
  });
}
