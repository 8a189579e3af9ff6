import { signIn } from '@dev/services/accounts';

import { captureScreen } from '../support/capture-screen';
import { API_URL, BASE_PORT } from '../support/environment';
import { generatePerson, getButton, getField, respondAsServer } from '../support/fixtures';

captureScreen('sign-in', {
  path: '/',
  async prepare(page) {
    await page.evaluate(() => localStorage.clear());
    await page.goto('/');
    await getField(page, 'E-mail').fill(generatePerson('admin').email);
    await getButton(page, 'Send code').click();
    await getField(page, '6-digit code').fill('4817');
  },
});

captureScreen('first-company', {
  path: '/',
  getMember: async () => ({
    ...(await signIn(BASE_PORT, generatePerson('admin'))),
    companyId: '',
    membershipId: '',
  }),
});

captureScreen('company-picker', { path: '/companies' });

captureScreen('new-company', { path: '/companies/new', states: ['offline'] });

captureScreen('country-sheet', {
  path: '/companies/new',
  prepare: (page) => getButton(page, /^Country/).click(),
});

captureScreen('drawer', {
  path: '/dashboard',
  prepare: (page) => getButton(page, 'Open menu').click(),
});

captureScreen('settings', { path: '/settings' });

captureScreen('language-sheet', {
  path: '/settings',
  prepare: (page) => getButton(page, /^Language/).click(),
});

captureScreen('pending-changes', {
  path: '/tasks',
  states: ['offline'],
  async prepare(page) {
    await page.route(`${API_URL}/tasks/*`, (route) =>
      respondAsServer(route, 404, { code: 'not_found' }),
    );
    await page
      .getByRole('checkbox', { name: /^Done:/ })
      .first()
      .click();
    await getButton(page, 'Undo').click();
    await getButton(page, /wasn’t accepted/).click();
  },
});
