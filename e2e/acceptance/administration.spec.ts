import type { Page } from '@playwright/test';

import {
  createCustomer,
  getMembership,
  listCustomers,
  updateCompany,
  updateMembership,
} from '@/core/api';
import { buildMember, signIn } from '@dev/services/accounts';

import { BASE_PORT } from '../support/environment';
import {
  expect,
  generatePerson,
  getButton,
  getField,
  getVisibleText,
  openFromMenu,
  signInWithCode,
  test,
} from '../support/fixtures';

async function waitUntilLive(page: Page): Promise<void> {
  await expect(getVisibleText(page, 'Live')).toBeVisible();
}

async function confirmDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

test('a new company has empty tiles and one create entry in its audit log', async ({ page }) => {
  await page.goto('/');
  await signInWithCode(page, generatePerson('admin'));
  await getButton(page, 'Create company').click();
  await getField(page, 'Company name').fill('Test Agro');

  await getButton(page, 'Create company').click();

  await expect(getButton(page, /^0\s*Open tasks/)).toBeVisible();
  await expect(getButton(page, /^0\s*Customers/)).toBeVisible();
  await expect(getButton(page, /^[1-9]/)).toHaveCount(0);
  await openFromMenu(page, 'Audit log');
  await expect(getButton(page, /^Marta /)).toHaveText([
    /Marta created the company.*Test Agro.*Created/,
  ]);
});

test('the last administrator cannot be demoted', async ({ admin, openDevice }) => {
  const page = await openDevice(admin);
  await openFromMenu(page, 'Users & roles');
  await getButton(page, /^Marta Costa/).click();

  await page.getByRole('radio', { name: /^Operations manager/ }).click();
  await confirmDialog(page, 'Change role');

  await expect(getVisibleText(page, /needs at least one active administrator/)).toBeVisible();
  expect((await getMembership(admin.membershipId, admin.api)).role).toBe('admin');
});

test('an administrator who steps down leaves the administration screens', async ({
  admin,
  createMember,
  openDevice,
}) => {
  await createMember('admin');
  const page = await openDevice(admin, `/users/${admin.membershipId}`);

  await page.getByRole('radio', { name: /^Operations manager/ }).click();
  await confirmDialog(page, 'Change role');

  await getButton(page, 'Open menu').click();
  await expect(page.getByRole('link', { name: 'Customers' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Users & roles' })).toHaveCount(0);
});

test('inviting an existing member is refused', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, '/users/invite');

  await getField(page, 'E-mail').fill(admin.user.email.toUpperCase());
  await getButton(page, 'Send invitation').click();

  await expect(getVisibleText(page, /already belongs to a member/)).toBeVisible();
});

test('the tabs follow a role change without a restart', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const member = await createMember('manager');
  const page = await openDevice(member);
  await waitUntilLive(page);

  await updateMembership(member.membershipId, { role: 'web' }, admin.api);

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('an open drawer follows a role change', async ({ admin, createMember, openDevice }) => {
  const member = await createMember('manager');
  const page = await openDevice(member);
  await waitUntilLive(page);
  await getButton(page, 'Open menu').click();
  await expect(page.getByRole('link', { name: 'Audit log' })).toHaveCount(0);

  await updateMembership(member.membershipId, { role: 'admin' }, admin.api);

  await expect(page.getByRole('link', { name: 'Audit log' })).toBeVisible();
});

test('a module that is turned off leaves the tabs and the drawer of another device', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const colleaguePage = await openDevice(await createMember('admin'));
  await waitUntilLive(colleaguePage);
  await expect(colleaguePage.getByRole('tab', { name: 'Vineyard' })).toBeVisible();
  const adminPage = await openDevice(admin, '/modules');

  await adminPage.getByRole('switch', { name: 'Vineyard' }).click();
  await confirmDialog(adminPage, 'Turn off');

  await expect(colleaguePage.getByRole('tab', { name: 'Vineyard' })).toHaveCount(0);
  await getButton(colleaguePage, 'Open menu').click();
  await expect(colleaguePage.getByRole('link', { name: 'Customers' })).toBeVisible();
  await expect(colleaguePage.getByRole('link', { name: 'Vineyard plots' })).toHaveCount(0);
});

test('an open screen closes when its module is turned off', async ({ admin, openDevice }) => {
  const customer = await createCustomer({ name: 'Adega Central' }, admin.api);
  const page = await openDevice(admin, `/customers/${customer.id}`);
  await expect(getVisibleText(page, 'Adega Central')).toBeVisible();

  await updateCompany(admin.companyId, { modules: ['vineyard'] }, admin.api);

  await expect(getButton(page, /^0\s*Open tasks/)).toBeVisible();
  await expect(page.getByText('Adega Central')).toHaveCount(0);
});

test('a deactivated member loses the company at once', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const member = await createMember('field');
  const memberPage = await openDevice(member);
  await waitUntilLive(memberPage);
  const adminPage = await openDevice(admin, `/users/${member.membershipId}`);

  await getButton(adminPage, 'Deactivate').click();
  await confirmDialog(adminPage, 'Deactivate');

  await expect(getVisibleText(memberPage, 'Create your company')).toBeVisible();
});

test('a device that is signed out remotely returns to sign-in', async ({ admin, openDevice }) => {
  const secondAccount = await signIn(BASE_PORT, { email: admin.user.email, name: 'Marta Costa' });
  const lostPhone = await openDevice(
    buildMember(secondAccount, { id: admin.companyId, membershipId: admin.membershipId }),
  );
  await waitUntilLive(lostPhone);
  const page = await openDevice(admin, '/settings/devices');

  await getButton(page, 'Sign out Development script').click();
  await confirmDialog(page, 'Sign out');

  await expect(getButton(lostPhone, 'Send code')).toBeVisible();
});

test('a customer added offline is marked so in the audit log', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, '/customers');
  const auditPage = await openDevice(admin, '/audit');
  await expect(getVisibleText(page, 'Add your first customer')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getButton(page, /You’re offline/)).toBeVisible();
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Mercado Norte');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Not sent yet')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getButton(auditPage, /added a customer.*Mercado Norte.*Made offline/)).toBeVisible();
});

test('Undo restores a deleted customer on the server', async ({ admin, openDevice }) => {
  const countCustomers = async () => (await listCustomers({}, admin.api)).items.length;
  await createCustomer({ name: 'Armazéns São Gonçalo' }, admin.api);
  const page = await openDevice(admin, '/customers');
  await page.getByRole('searchbox').fill('sao GONC');
  await getButton(page, /^Armazéns/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await expect.poll(countCustomers).toBe(0);

  await getButton(page, 'Undo').click();

  await expect.poll(countCustomers).toBe(1);
  await expect(getButton(page, /^Armazéns/)).toBeVisible();
});
