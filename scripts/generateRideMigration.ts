// Generates a migration from src/storage/sqlite/schema.ts. Arguments are passed to drizzle-kit.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const SCHEMA_PATH = 'src/storage/sqlite/schema.ts';
const MIGRATION_DIRECTORY = 'src/storage/sqlite/migrations';

const options = ['--dialect=sqlite', `--schema=${SCHEMA_PATH}`, `--out=${MIGRATION_DIRECTORY}`];
execFileSync('npx', ['drizzle-kit', 'generate', ...options, ...process.argv.slice(2)], {
  stdio: 'inherit',
});

// Metro imports JSON without a plugin, but not SQL.
const scripts = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY }).map(({ sql }) =>
  sql.join(''),
);
writeFileSync(`${MIGRATION_DIRECTORY}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);
