import { updateCompany } from '@/core/api';
import { addMember, signIn } from '@dev/services/accounts';

import { createAdmin, createAdminWithHistory } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { BASE_PORT } from '../support/environment';
import { generatePerson, getButton } from '../support/fixtures';

captureScreen('members', {
  path: '/users',
  getMember: createAdminWithHistory,
  states: ['loading', 'error', 'offline'],
});

captureScreen('members-first-use', { path: '/users', getMember: createAdmin });

captureScreen('member-last-admin', {
  path: async ({ members }) => `/users/${members.admin.membershipId}`,
  async prepare(page) {
    await page.getByRole('radio', { name: /^Operations manager/ }).click();
    await getButton(page, 'Change role').click();
    await page.getByText(/at least one active administrator/).waitFor();
  },
  states: ['loading', 'error'],
});

captureScreen('member-invitation', {
  path: '/users',
  getMember: createAdminWithHistory,
  prepare: (page) => getButton(page, /^ines@example/).click(),
  states: ['offline'],
});

captureScreen('invite-member', { path: '/users/invite', states: ['offline'] });

captureScreen('modules', {
  path: '/modules',
  getMember: createAdminWithHistory,
  states: ['offline'],
});

captureScreen('company-profile', { path: '/settings/company', states: ['offline'] });

captureScreen('signed-in-devices', {
  path: '/settings/devices',
  async getMember() {
    const admin = await createAdmin();
    const person = { email: admin.user.email, name: admin.user.displayName };
    await signIn(BASE_PORT, person);
    await signIn(BASE_PORT, person);
    return admin;
  },
  states: ['loading', 'error', 'offline'],
});

captureScreen('driver-module-off', {
  path: '/',
  async getMember() {
    const admin = await createAdmin();
    await updateCompany(admin.companyId, { modules: ['vineyard'] }, admin.api);
    return addMember(BASE_PORT, admin, generatePerson('driver'), 'driver');
  },
});
