import {
  createCustomer,
  createTask,
  inviteMember,
  listCustomers,
  updateCompany,
  updateCustomer,
  updateMembership,
  updateTask,
} from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import { addMember, type Member, registerCompany, signIn } from '@dev/services/accounts';

import { captureScreen } from '../support/capture-screen';
import { BASE_PORT } from '../support/environment';
import { generatePerson, getButton } from '../support/fixtures';

async function createAdmin(): Promise<Member> {
  const account = await signIn(BASE_PORT, generatePerson('admin'));
  return registerCompany(account, { name: 'Quinta do Vale', sector: 'agriculture', country: 'PT' });
}

/** Uses its own company, so that its changes do not affect captures of the demo estate. */
async function createAdminWithHistory({ today }: DemoEstate): Promise<Member> {
  const admin = await createAdmin();
  const { api, companyId } = admin;
  const worker = await addMember(BASE_PORT, admin, generatePerson('field'), 'field');
  const driver = await addMember(BASE_PORT, admin, generatePerson('driver'), 'field');
  const editor = await addMember(BASE_PORT, admin, generatePerson('web'), 'web');
  await updateMembership(editor.membershipId, { status: 'disabled' }, api);
  await inviteMember({ email: 'ines@example.com', role: 'manager' }, api);
  const task = await createTask({ type: 'other', title: 'Berry sampling', dueDate: today }, api);
  await updateCompany(companyId, { modules: ['customers', 'vineyard', 'transport'] }, api);
  await updateMembership(driver.membershipId, { role: 'driver' }, api);
  const customer = await createCustomer({ name: 'Mercado Norte', address: 'Alijó' }, api);
  await updateCustomer(customer.id, { address: 'Vila Real', phone: '259 000 473' }, api);
  const offlineHeaders = { ...worker.api.headers, 'X-Occurred-At': Date.now() - 3_600_000 };
  await updateTask(task.id, { status: 'done' }, { ...worker.api, headers: offlineHeaders });
  return admin;
}

async function findCustomerId({ members }: DemoEstate, search: string): Promise<string> {
  return (await listCustomers({ search }, members.admin.api)).items[0]!.id;
}

captureScreen('customers', {
  path: '/customers',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('customer-detail', {
  path: async (demo) => `/customers/${await findCustomerId(demo, 'Adega Central')}`,
});

captureScreen('customer-form', { path: '/customers/form' });

captureScreen('deleted-customers', { path: '/customers/deleted', states: ['empty'] });

captureScreen('members', { path: '/users', getMember: createAdminWithHistory });

captureScreen('members-first-use', { path: '/users', getMember: createAdmin });

captureScreen('member-last-admin', {
  path: async ({ members }) => `/users/${members.admin.membershipId}`,
  async prepare(page) {
    await page.getByRole('radio', { name: /^Operations manager/ }).click();
    await getButton(page, 'Change role').click();
    await page.getByText(/at least one active administrator/).waitFor();
  },
});

captureScreen('member-invitation', {
  path: '/users',
  getMember: createAdminWithHistory,
  prepare: (page) => getButton(page, /^ines@example/).click(),
  states: ['offline'],
});

captureScreen('invite-member', { path: '/users/invite' });

captureScreen('modules', {
  path: '/modules',
  getMember: createAdminWithHistory,
  states: ['offline'],
});

captureScreen('company-profile', { path: '/settings/company' });

captureScreen('signed-in-devices', {
  path: '/settings/devices',
  async getMember() {
    const admin = await createAdmin();
    const person = { email: admin.user.email, name: admin.user.displayName };
    await signIn(BASE_PORT, person);
    await signIn(BASE_PORT, person);
    return admin;
  },
});

captureScreen('settings-module-off', {
  path: '/',
  async getMember() {
    const admin = await createAdmin();
    await updateCompany(admin.companyId, { modules: ['vineyard'] }, admin.api);
    return addMember(BASE_PORT, admin, generatePerson('driver'), 'driver');
  },
});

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
