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

captureScreen('audit-log-filtered', {
  path: '/audit',
  async prepare(page) {
    await getButton(page, 'Record type').click();
    await page.getByRole('searchbox').fill('Stop');
    await page.getByRole('radio', { name: 'Stop', exact: true }).click();
  },
});

captureScreen('record-history', {
  path: async (demo) => `/audit/customer/${await findCustomerId(demo, 'Taberna do Rio')}`,
});
