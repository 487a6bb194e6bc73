import { rm } from 'node:fs/promises';
import { buildServer } from './buildServer';
import { compressWebFiles } from './compressWebFiles';
import { exportApp } from './exportApp';

const WEB_DIRECTORY = 'dist/web';
const SERVER_DIRECTORY = 'dist/server';

async function main(): Promise<void> {
  await rm(SERVER_DIRECTORY, { recursive: true, force: true });
  await buildServer(SERVER_DIRECTORY);
  console.log(`Built ${SERVER_DIRECTORY}. Exporting the web app…`);
  await exportApp({ entry: 'production', platforms: ['web'], outputDirectory: WEB_DIRECTORY });
  await compressWebFiles(WEB_DIRECTORY);
  console.log(`Built ${WEB_DIRECTORY}.`);
}

void main();
