import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_VIEWPORT, PREVIEW_URL } from './e2e/support/environment';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  outputDir: '.cache/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'bench', testDir: 'bench/app', testMatch: '*.bench.ts' },
    { name: 'demo', testDir: 'e2e/support', testMatch: 'demo.setup.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', dependencies: ['demo'] },
  ],
});
