import { writeFileSync } from 'node:fs';

import { test as setup } from '@playwright/test';

import { seedDemo } from '@dev/demo';

import { BASE_PORT, DEMO_FILE } from './environment';

setup('seed the demo company', async () => {
  setup.slow();
  writeFileSync(DEMO_FILE, JSON.stringify(await seedDemo(BASE_PORT)));
});
