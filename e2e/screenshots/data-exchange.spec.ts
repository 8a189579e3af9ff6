import type { Page } from '@playwright/test';

import { CUSTOMERS_FILE, PLOTS_FILE, type SampleFile } from '@dev/fake-api/records/data-exchange';

import { createAdmin } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { getButton, getVisibleText } from '../support/fixtures';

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
captureScreen('export', { path: '/data/export/tasks?type=spraying', states: ['offline'] });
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
    getMember: createAdmin,
    prepare: (page) =>
      advanceImport(page, CUSTOMERS_FILE, Object.values(CUSTOMER_STEPS).slice(0, index + 1)),
  }),
);

captureScreen('import-plots', {
  path: '/data/import/plots',
  prepare: (page) => advanceImport(page, PLOTS_FILE, ['Check the columns', 'Ready to import']),
});

captureScreen('import-header-row', {
  path: '/data/import/customers',
  async prepare(page) {
    await advanceImport(page, CUSTOMERS_FILE, [CUSTOMER_STEPS.question, CUSTOMER_STEPS.columns]);
    await getButton(page, 'Headings in row 2').click();
  },
});

captureScreen('import-unavailable', { role: 'field', path: '/data/import/plots' });
