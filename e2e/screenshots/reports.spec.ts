import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DemoEstate } from '@dev/demo/estate';
import { CACHE_DIRECTORY } from '@dev/services/processes';

import { captureScreen } from '../support/capture-screen';
import { DEMO_FILE } from '../support/environment';
import { expect, getButton, test } from '../support/fixtures';

const REPORTS = ['vineyard', 'sprays', 'transport', 'sensors'];

captureScreen('reports', { path: '/reports' });

captureScreen('report-period', {
  path: '/reports/transport',
  prepare: (page) => getButton(page, 'Last 30 days').click(),
});

captureScreen('report-dates', {
  path: '/reports/transport',
  async prepare(page) {
    await getButton(page, 'Last 30 days').click();
    await page.getByRole('radio', { name: 'Choose dates' }).click();
    await getButton(page, 'Use these dates').waitFor();
  },
});

for (const report of REPORTS) {
  captureScreen(`report-${report}`, {
    path: `/reports/${report}`,
    states: report === 'transport' ? ['loading', 'empty', 'error', 'offline'] : ['empty'],
  });

  test(`report-${report}-pdf`, async ({ page: printPage, openDevice }) => {
    const demo: DemoEstate = JSON.parse(readFileSync(DEMO_FILE, 'utf8'));
    const outputPath = path.join(CACHE_DIRECTORY, 'screenshots', `report-${report}`);
    const page = await openDevice(demo.members.admin, `/reports/${report}`, {
      viewport: { width: 390, height: 2600 },
    });
    await getButton(page, 'Share PDF').click();
    await printPage.setContent((await page.locator('#print-frame').getAttribute('srcdoc')) ?? '');

    await expect(printPage.getByRole('table').first()).toBeVisible();
    await page.screenshot({ path: path.join(outputPath, 'tall.png') });
    await printPage.pdf({ path: `${outputPath}.pdf`, preferCSSPageSize: true });
  });
}
