import type { Page } from '@playwright/test';

import { inviteMember } from '@/core/api';
import { signIn, takeSignInCode } from '@dev/services/accounts';

import { createAdmin } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { API_URL, BASE_PORT } from '../support/environment';
import { generatePerson, getButton, getField, respondAsServer } from '../support/fixtures';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

async function openSignedOut(page: Page, path: string): Promise<void> {
  await page.evaluate(() => localStorage.clear());
  await page.goto(path);
}

/** Returns the e-mail address. */
async function requestCode(page: Page): Promise<string> {
  const { email } = generatePerson('admin');
  await openSignedOut(page, '/');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  return email;
}

captureScreen('sign-in-unreachable', {
  path: '/',
  async prepare(page) {
    await page.route(`${API_URL}/auth/request`, (route) => route.abort());
    await requestCode(page);
    await getButton(page, 'Retry').waitFor();
  },
});

captureScreen('sign-in', {
  path: '/',
  async prepare(page) {
    await requestCode(page);
    await getField(page, '6-digit code').fill('4817');
  },
});

captureScreen('sign-in-expired-link', {
  path: '/',
  async prepare(page) {
    await openSignedOut(page, '/sign-in?token=expired');
    await page.getByRole('alert').waitFor();
  },
});

captureScreen('sign-in-name', {
  path: '/',
  async prepare(page) {
    const email = await requestCode(page);
    await getField(page, '6-digit code').fill(await takeSignInCode(BASE_PORT, email));
    await getField(page, 'Your name').waitFor();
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

captureScreen('company-picker', {
  path: '/companies',
  async getMember() {
    const [invitee, inviter] = await Promise.all([createAdmin(), createAdmin()]);
    await inviteMember({ email: invitee.user.email, role: 'manager' }, inviter.api);
    return invitee;
  },
  states: ['offline'],
});

captureScreen('invitation-revoked', {
  path: `/invitation?id=${MISSING_ID}`,
  states: ['loading', 'error'],
});

captureScreen('deleted-record', { path: `/customers/${MISSING_ID}` });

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

captureScreen('profile', { path: '/settings/profile', states: ['offline'] });

captureScreen('sign-out', {
  path: '/settings',
  prepare: (page) => getButton(page, 'Sign out').click(),
});

captureScreen('language-sheet', {
  path: '/settings',
  prepare: (page) => getButton(page, /^Language/).click(),
});

captureScreen('pending-changes-empty', { path: '/pending-changes' });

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
