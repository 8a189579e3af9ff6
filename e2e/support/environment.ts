import { existsSync } from 'node:fs';
import path from 'node:path';

import { getLocalUrl } from '@dev/services/ports';
import { getBasePort } from '@dev/services/prerequisites';
import { CACHE_DIRECTORY } from '@dev/services/processes';

/** Offset from the ports of `npm run dev`, so that both can run at once. */
export const BASE_PORT = getBasePort() + 10;
export const API_URL = getLocalUrl(BASE_PORT, 'api');
export const PREVIEW_URL = getLocalUrl(BASE_PORT, 'preview');
export const DEMO_FILE = path.join(CACHE_DIRECTORY, 'demo.json');
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1024, height: 768 };

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
  ].flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executable = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executable) {
    throw new Error('Chromium was not found on PATH: install it, or set CHROMIUM_PATH.');
  }
  return executable;
}
