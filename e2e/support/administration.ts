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

import { BASE_PORT } from './environment';
import { generatePerson } from './fixtures';

export async function createAdmin(): Promise<Member> {
  const account = await signIn(BASE_PORT, generatePerson('admin'));
  return registerCompany(account, { name: 'Quinta do Vale', sector: 'agriculture', country: 'PT' });
}

/** Uses its own company, so that its changes do not affect captures of the demo estate. */
export async function createAdminWithHistory({ today }: DemoEstate): Promise<Member> {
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

export async function findCustomerId({ members }: DemoEstate, search: string): Promise<string> {
  return (await listCustomers({ search }, members.admin.api)).items[0]!.id;
}
