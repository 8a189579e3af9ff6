import type { Page } from '@playwright/test';

import {
  buildAccessHeaders,
  createDevice,
  ingestReadings,
  listAttachments,
  listNotifications,
  startTrip,
} from '@/core/api';
import { getDemoPhotoPath } from '@dev/demo/messages-photos';
import { listMails, type Member, takeMail } from '@dev/services/accounts';

import { API_URL, BASE_PORT } from '../support/environment';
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
import { planSampleTrip, pressStopButton, WITH_LOCATION } from '../support/transport';

async function addStopPhoto(page: Page): Promise<void> {
  await pressStopButton(page, 'Photo');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Take a photo').click();
  await (await fileChooser).setFiles(getDemoPhotoPath('pallet.jpg'));
  await getButton(page, /^Photo ·.*Not sent yet/).waitFor();
}

async function signForStop(page: Page, recipientName: string): Promise<void> {
  await getButton(page, 'Signature').click();
  await getField(page, 'Recipient’s name').fill(recipientName);
  const pad = page.getByRole('img', { name: /^Signature area/ });
  await pad.dragTo(pad, {
    sourcePosition: { x: 40, y: 150 },
    targetPosition: { x: 260, y: 60 },
    steps: 5,
  });
  await getButton(page, 'Save').click();
}

async function countAlertDeliveries({ api, user }: Member) {
  const mails = await listMails(BASE_PORT, user.email);
  return {
    inboxCount: (await listNotifications({ kind: 'alert_opened' }, api)).items.length,
    mailCount: mails.filter(({ text }) => text.includes('Soil probe 1')).length,
  };
}

test('a delivery with proofs and a comment made offline reaches the manager without a refresh', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driverMember = await createMember('driver');
  const { id: tripId } = await planSampleTrip(admin, driverMember);
  await startTrip(tripId, {}, driverMember.api);
  const manager = await openDevice(await createMember('manager'), `/trips/${tripId}`);
  const driver = await openDevice(driverMember, '/', WITH_LOCATION);
  await getVisibleText(manager, 'Rua do Cais 12').waitFor();
  await getButton(driver, 'Delivered').waitFor();

  await driver.context().setOffline(true);
  await addStopPhoto(driver);
  await signForStop(driver, 'Ana Silva');
  await pressStopButton(driver, 'Delivered');
  await getButton(driver, 'Comments').click();
  await getField(driver, 'Write a comment').fill('Left at the rear gate');
  await getButton(driver, 'Send').click();
  await expect(getVisibleText(driver, 'Not sent yet')).toBeVisible();
  await driver.context().setOffline(false);

  await expect(getVisibleText(manager, 'Left at the rear gate')).toBeVisible();
  await expect(getVisibleText(manager, /^Delivered.*Ana Silva/)).toBeVisible();
  await expect(getButton(manager, /^Photo ·/).locator('img')).toHaveJSProperty('naturalWidth', 480);
  await expect(getButton(manager, /^Signature ·/)).toBeVisible();
  expect((await listAttachments({ tripId }, admin.api)).items).toHaveLength(2);
});

test('an out-of-range reading notifies each subscribed member once, and no driver', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const [manager, worker, driver] = await Promise.all([
    createMember('manager'),
    createMember('field'),
    createMember('driver'),
  ]);
  const { token = '' } = await createDevice(
    { name: 'Soil probe 1', type: 'soil', thresholds: [{ metric: 'soil_moisture', max: 40 }] },
    admin.api,
  );
  const page = await openDevice(worker, '/settings/notifications');
  for (const channel of ['In app', 'E-mail']) {
    const checkbox = page.getByRole('checkbox', { name: `Sensor alerts: ${channel}` });
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
  await getButton(page, 'Back').click();

  for (const value of [45, 47]) {
    await ingestReadings(
      { metric: 'soil_moisture', value, unit: '%' },
      { baseURL: API_URL, proxy: false, headers: buildAccessHeaders(token) },
    );
  }

  await getButton(page, 'Notifications · 1 unread').click();
  await expect(getVisibleText(page, 'Soil probe 1 reached 45%')).toBeVisible();
  for (const member of [admin, manager, worker]) {
    await expect.poll(() => countAlertDeliveries(member)).toEqual({ inboxCount: 1, mailCount: 1 });
  }
  expect(await countAlertDeliveries(driver)).toEqual({ inboxCount: 0, mailCount: 0 });
});

test('an invited driver sees only Trips, Messages and Settings', async ({
  admin,
  openDevice,
  page,
}) => {
  const person = generatePerson('driver');
  const adminPage = await openDevice(admin);
  await openFromMenu(adminPage, 'Users & roles');
  await getButton(adminPage, 'Invite').first().click();
  await getField(adminPage, 'E-mail').fill(person.email);
  await adminPage.getByRole('radio', { name: /^Driver/ }).click();
  await getButton(adminPage, 'Send invitation').click();
  await takeMail(BASE_PORT, person.email, '/links/invitation');

  await page.goto('/');
  await signInWithCode(page, person);

  await expect(getVisibleText(page, 'No trip for today')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Trips/, /Messages/, /Settings/]);
  await expect(getButton(page, 'Open menu')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(getVisibleText(page, 'Start a conversation')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});
