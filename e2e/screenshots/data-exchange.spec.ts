import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { DemoEstate } from '@dev/demo/estate';
import { CUSTOMERS_FILE, PLOTS_FILE, type SampleFile } from '@dev/fake-api/records/data-exchange';
import { registerCompany, signIn } from '@dev/services/accounts';
import { CACHE_DIRECTORY } from '@dev/services/processes';

import { captureScreen } from '../support/capture-screen';
import { BASE_PORT, DEMO_FILE } from '../support/environment';
import { expect, generatePerson, getButton, getVisibleText, test } from '../support/fixtures';

const REPORTS = ['vineyard', 'sprays', 'transport', 'sensors'];

/** Chooses `file`, and continues through the steps with `headings` until the last one shows. */
async function advanceImport(page: Page, file: SampleFile, headings: string[]): Promise<void> {
  page.once('filechooser', (chooser) => chooser.setFiles(file));
  await getButton(page, 'Choose a file').click();
  for (const heading of headings) {
    await getVisibleText(page, heading).waitFor();
    if (heading.endsWith('?')) {
      await page.getByRole('radio').first().click();
    }
    if (heading !== headings.at(-1)) {
      await getButton(page, /^(Continue|Import \d)/).click();
    }
  }
}

captureScreen('data-imports', { path: '/data', states: ['offline'] });
captureScreen('data-exports', {
  path: '/data',
  prepare: (page) => page.getByRole('radio', { name: 'Export' }).click(),
});
captureScreen('export', { path: '/data/export/tasks?type=spraying' });
captureScreen('import-file', { path: '/data/import/customers', states: ['offline'] });

const CUSTOMER_STEPS = {
  question: 'Which text looks right?',
  columns: 'Check the columns',
  review: 'Ready to import',
  summary: '3 customers imported',
};

Object.keys(CUSTOMER_STEPS).forEach((step, index) =>
  captureScreen(`import-${step}`, {
    path: '/data/import/customers',
    getMember: async () =>
      registerCompany(await signIn(BASE_PORT, generatePerson('admin')), {
        name: 'Test Agro',
        sector: 'agriculture',
        country: 'PT',
      }),
    prepare: (page) =>
      advanceImport(page, CUSTOMERS_FILE, Object.values(CUSTOMER_STEPS).slice(0, index + 1)),
  }),
);

captureScreen('import-plots', {
  path: '/data/import/plots',
  prepare: (page) => advanceImport(page, PLOTS_FILE, ['Check the columns', 'Ready to import']),
});

captureScreen('reports', { path: '/reports' });

for (const report of REPORTS) {
  captureScreen(`report-${report}`, {
    path: `/reports/${report}`,
    states: report === 'transport' ? ['loading', 'empty', 'error'] : [],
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
