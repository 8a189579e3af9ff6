import { createCustomer, deleteCustomer } from '@/core/api';
import type { Member } from '@dev/services/accounts';

import { createAdmin, findCustomerId } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';

async function createAdminWithDeletedCustomer(): Promise<Member> {
  const admin = await createAdmin();
  const customer = { name: 'Garrafeira Nacional', address: 'Rua de Santa Justa 18, Lisboa' };
  await deleteCustomer((await createCustomer(customer, admin.api)).id, admin.api);
  return admin;
}

captureScreen('customers', {
  path: '/customers',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('customers-menu', {
  path: '/customers',
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('customer-detail', {
  path: async (demo) => `/customers/${await findCustomerId(demo, 'Adega Central')}`,
  states: ['loading', 'error', 'offline'],
});

captureScreen('customer-form', { path: '/customers/form', states: ['offline'] });

captureScreen('customer-picker', {
  path: '/trips/form',
  async prepare(page) {
    await getButton(page, /^Customer/).click();
    await page.getByRole('searchbox').fill('Adega');
  },
});

captureScreen('deleted-customers', {
  getMember: createAdminWithDeletedCustomer,
  path: '/customers/deleted',
  states: ['loading', 'empty', 'error', 'offline'],
});
