import { expect, type Page } from '@playwright/test';
import { gzipSync } from 'node:zlib';
import type { RideSummary, Sample } from '@/domain/ride/ride';
import { openRideTables } from '@/storage/rides/rideTables';
import { connectToDatabase, createMemoryDatabase } from '../../ride/sqliteConnection';

/** Runs in the page. expo-sqlite keeps each file in OPFS behind a header that starts with its path. */
async function replaceDatabaseFile(gzipBase64: string) {
  const HEADER_BYTE_COUNT = 4096;
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite');
  for await (const fileName of directory.keys()) {
    const handle = await directory.getFileHandle(fileName);
    const header = await (await handle.getFile()).slice(0, HEADER_BYTE_COUNT).arrayBuffer();
    if (!new TextDecoder().decode(header).includes('crankwise.db\0')) continue;
    const stream = await handle.createWritable();
    await stream.write(header);
    await new Blob([Uint8Array.fromBase64(gzipBase64)])
      .stream()
      .pipeThrough(new DecompressionStream('gzip'))
      .pipeTo(stream);
  }
}

/**
 * Replaces the browser's rides. `sql` then runs on the database, for example to corrupt a row.
 * `appUrl` is for a page without a base URL.
 */
export async function storeRides(
  page: Page,
  rides: { summary: RideSummary; samples: Sample[] }[],
  { sql = '', appUrl = '' } = {},
) {
  const database = await createMemoryDatabase();
  const tables = await openRideTables(connectToDatabase(database));
  for (const { summary, samples } of rides) await tables.writeRide(summary, samples);
  database.exec(sql);
  // Over a WebSocket, the time of a DevTools message grows with the square of its size.
  const gzipBase64 = gzipSync(database.export()).toString('base64');

  await page.goto(`${appUrl}/history`);
  await page.getByText('No rides yet').waitFor();
  // This document has the app's origin but does not open the database.
  await page.goto(`${appUrl}/favicon.ico`);
  await expect(() => page.evaluate(replaceDatabaseFile, gzipBase64)).toPass({ timeout: 30_000 });
}
