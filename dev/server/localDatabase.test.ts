import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { getDevDatabaseUrl } from './localDatabase';

const socketDirectory = mkdtempSync(join(tmpdir(), 'crankwise-'));
writeFileSync(join(socketDirectory, '.s.PGSQL.5432'), '');
afterAll(() => rmSync(socketDirectory, { recursive: true }));

const getHostParameter = (environment) =>
  new URL(getDevDatabaseUrl(environment, [socketDirectory])).searchParams.get('host');

it('uses the Unix socket by default', () => {
  expect(getHostParameter({})).toBe(socketDirectory);
});

it.each([
  { DATABASE_URL: 'postgres://database.example/rides' },
  { PGHOST: 'database.example' },
  { PGPASSWORD: 'secret' },
  { PGPORT: '5433' },
])('does not use that socket with %j', (environment) => {
  expect(getHostParameter(environment)).toBeNull();
});
