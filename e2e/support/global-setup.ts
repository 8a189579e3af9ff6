import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { startBackend } from '@dev/services/backend';
import { dropDatabase } from '@dev/services/database';
import { PORT_OFFSETS } from '@dev/services/ports';
import { checkPrerequisites } from '@dev/services/prerequisites';
import { CACHE_DIRECTORY, startExpo, waitForSuccess } from '@dev/services/processes';

import { BASE_PORT } from './environment';

const DATABASE_NAME = `headland_e2e_${BASE_PORT}`;
const PREVIEW_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

/** Serves an exported preview beside the real server on an empty database. */
export default async function startServices(): Promise<() => Promise<void>> {
  await checkPrerequisites(BASE_PORT);
  await dropDatabase(DATABASE_NAME);
  const stopBackend = await startBackend({ basePort: BASE_PORT, databaseName: DATABASE_NAME });
  if (!process.env.HEADLAND_REUSE_PREVIEW) {
    await waitForSuccess(
      startExpo([
        'export',
        '--platform',
        'web',
        '--no-minify',
        '--output-dir',
        PREVIEW_DIRECTORY,
        'dev/preview',
      ]),
    );
  }
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(previewServer.listen(BASE_PORT + PORT_OFFSETS.preview, '127.0.0.1'), 'listening');

  return async () => {
    previewServer.close();
    await stopBackend();
    await dropDatabase(DATABASE_NAME);
  };
}
