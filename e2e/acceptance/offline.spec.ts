import type { Page } from '@playwright/test';

import { createTask, getTask, listAuditEntries, type Task } from '@/core/api';
import type { Member } from '@dev/services/accounts';

import { API_URL } from '../support/environment';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';

function createSampleTask(admin: Member): Promise<Task> {
  return createTask(
    {
      type: 'other',
      title: 'Berry sampling',
      dueDate: new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Lisbon' }),
    },
    admin.api,
  );
}

function getDoneCheckbox(page: Page) {
  return page.getByRole('checkbox', { name: 'Done: Berry sampling' });
}

async function editOffline(page: Page, field: string, value: string): Promise<void> {
  await getField(page, field).waitFor();
  await page.context().setOffline(true);
  await getField(page, field).fill(value);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'You’re offline. 1 change will send later.')).toBeVisible();
}

async function restoreConnection(page: Page): Promise<void> {
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await page.context().setOffline(false);
  await response;
}

test('a task that is marked done offline reaches a manager within 5 s of reconnecting', async ({
  admin,
  createMember,
  openDevice,
}) => {
  await createSampleTask(admin);
  const manager = await openDevice(await createMember('manager'), '/tasks');
  const worker = await openDevice(await createMember('field'), '/tasks');
  await getDoneCheckbox(worker).waitFor();

  await worker.context().setOffline(true);
  await getDoneCheckbox(worker).click();
  await expect(getVisibleText(worker, 'Not sent yet')).toBeVisible();
  await expect(getDoneCheckbox(manager)).not.toBeChecked();
  await worker.context().setOffline(false);

  await expect(getDoneCheckbox(manager)).toBeChecked({ timeout: 5000 });
});

test('the app starts into cached content and its unsent change while the server is unreachable', async ({
  admin,
  openDevice,
}) => {
  await createSampleTask(admin);
  const page = await openDevice(admin, '/tasks');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Berry sampling'));
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/live/, (socket) => socket.close());
  await getDoneCheckbox(page).click();

  await page.reload();

  await expect(getDoneCheckbox(page)).toBeChecked();
  await expect(getButton(page, 'You’re offline. 1 change will send later.')).toBeVisible();
});

test('of two offline edits to one field the later arrival wins, and both are audited', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const { id } = await createSampleTask(admin);
  const earlierEditor = await openDevice(admin, `/tasks/form?taskId=${id}`);
  const laterEditor = await openDevice(await createMember('field'), `/tasks/form?taskId=${id}`);
  await editOffline(earlierEditor, 'Title', 'Arrives last');
  await editOffline(laterEditor, 'Title', 'Arrives first');

  await restoreConnection(laterEditor);
  await restoreConnection(earlierEditor);

  expect((await getTask(id, admin.api)).title).toBe('Arrives last');
  expect(
    (await listAuditEntries({ entityId: id, action: 'update' }, admin.api)).items,
  ).toMatchObject([
    { label: 'Arrives last', madeOffline: true },
    { label: 'Arrives first', madeOffline: true },
  ]);
});

test('offline edits to different fields both survive', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const { id } = await createSampleTask(admin);
  const first = await openDevice(admin, `/tasks/form?taskId=${id}`);
  const second = await openDevice(await createMember('field'), `/tasks/form?taskId=${id}`);
  await editOffline(first, 'Title', 'Sample 200 berries');
  await editOffline(second, 'Note', 'Start at the top row');

  await restoreConnection(first);
  await restoreConnection(second);

  expect(await getTask(id, admin.api)).toMatchObject({
    title: 'Sample 200 berries',
    note: 'Start at the top row',
  });
});
