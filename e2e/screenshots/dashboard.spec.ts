import { type Module, updateCompany } from '@/core/api';
import { type Member, registerCompany, signIn } from '@dev/services/accounts';

import { captureScreen } from '../support/capture-screen';
import { BASE_PORT } from '../support/environment';
import { expect, generatePerson, getVisibleText } from '../support/fixtures';

async function createSingleModuleAdmin(name: string, module: Module): Promise<Member> {
  const account = await signIn(BASE_PORT, generatePerson('admin'));
  const admin = await registerCompany(account, { name, sector: 'industry', country: 'PT' });
  await updateCompany(admin.companyId, { modules: [module] }, admin.api);
  return admin;
}

captureScreen('dashboard', {
  path: '/dashboard',
  prepare: (page) => expect(getVisibleText(page, 'Needs attention')).toBeInViewport(),
  states: ['offline', 'loading', 'empty', 'error'],
});

captureScreen('dashboard-end', {
  path: '/dashboard',
  prepare: (page) => getVisibleText(page, 'More of your business').scrollIntoViewIfNeeded(),
});

captureScreen('dashboard-field-worker', { role: 'field', path: '/dashboard', states: ['empty'] });

captureScreen('dashboard-transport-only', {
  getMember: () => createSingleModuleAdmin('Douro Freight', 'transport'),
  path: '/dashboard',
});

captureScreen('dashboard-iot-only', {
  getMember: () => createSingleModuleAdmin('Norte Cold Storage', 'iot'),
  path: '/dashboard',
});
