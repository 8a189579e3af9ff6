import { createAdmin, createAdminWithHistory, findCustomerId } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';

captureScreen('audit-log', {
  path: '/audit',
  getMember: createAdminWithHistory,
  states: ['loading', 'error', 'offline'],
});

captureScreen('audit-entry', {
  path: '/audit',
  getMember: createAdmin,
  prepare: (page) => getButton(page, /created the company/).click(),
});

captureScreen('audit-date-range', {
  path: '/audit',
  async prepare(page) {
    await getButton(page, 'Any time').click();
    await page.getByRole('radio', { name: 'Choose dates' }).click();
    await getButton(page, 'Show changes').waitFor();
  },
});

captureScreen('record-history', {
  path: async (demo) => `/audit/customer/${await findCustomerId(demo, 'Taberna do Rio')}`,
});
