/** `npm run check:bundles`: exports both phone bundles and checks their size and their sources. */

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY, startExpo, waitForSuccess } from './services/processes';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const MAX_BUNDLE_BYTES = 10_000_000;

function readJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

async function checkBundles(): Promise<void> {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const options = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  await waitForSuccess(
    startExpo(['export', ...options, ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
      EXPO_PUBLIC_API_URL: 'https://api.headland.example',
    }),
  );

  for (const platform of ['ios', 'android']) {
    const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
    const sources: string[] = readJson(`${bundlePath}.map`).sources;
    const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
    console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules`);

    assert(sources.includes('/src/App.tsx'), `${platform} source map does not list /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => /^\/(bench|dev|e2e|tests)\//.test(source)),
      [],
      `${platform} bundle contains development code`,
    );
    assert(
      size < MAX_BUNDLE_BYTES,
      `${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
}

void checkBundles();
