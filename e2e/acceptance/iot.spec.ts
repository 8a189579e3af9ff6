import type { Page } from '@playwright/test';

import {
  buildAccessHeaders,
  createDevice,
  createPlot,
  ingestReadings,
  listAlerts,
  listTasks,
} from '@/core/api';
import type { Member } from '@dev/services/accounts';

import { API_URL } from '../support/environment';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

function sendMoisture(token: string, value: number) {
  return ingestReadings(
    { metric: 'soil_moisture', value, unit: '%' },
    { baseURL: API_URL, proxy: false, headers: buildAccessHeaders(token) },
  );
}

async function createProbe(admin: Member, linkId?: string) {
  const { id, token = '' } = await createDevice(
    {
      name: 'Soil probe 1',
      type: 'soil',
      linkId,
      thresholds: [{ metric: 'soil_moisture', max: 40 }],
    },
    admin.api,
  );
  return { id, token };
}

async function copyDeviceToken(page: Page): Promise<string> {
  await getButton(page, 'Copy: Device token').click();
  await getVisibleText(page, 'Copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Adds a soil probe with a maximum moisture of 40 through the form, and returns its token. */
async function submitProbeForm(page: Page): Promise<string> {
  await getButton(page, 'Add a device').click();
  await getField(page, 'Name').fill('Soil probe 1');
  await getButton(page, 'Add a limit').click();
  await page.getByRole('radio', { name: /^Soil moisture/ }).click();
  await getField(page, 'Soil moisture: Maximum').fill('40');
  await getButton(page, 'Save and connect').click();
  return copyDeviceToken(page);
}

test('readings of 45 and 47 against a maximum of 40 open exactly one alert', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, '/devices', WITH_CLIPBOARD);
  const token = await submitProbeForm(page);
  await getButton(page, 'Done').click();

  await sendMoisture(token, 45);
  await expect(getVisibleText(page, 'Soil moisture · Peak 45%')).toBeVisible();
  await sendMoisture(token, 47);

  await expect(getVisibleText(page, 'Soil moisture · Peak 47%')).toBeVisible();
  await expect(getVisibleText(page, /^Above 40% since/)).toHaveCount(1);
  expect((await listAlerts({}, admin.api)).items).toMatchObject([{ state: 'open' }]);
});

test('the first reading appears on the set-up screen without a refresh', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin, '/devices', WITH_CLIPBOARD);
  const token = await submitProbeForm(page);
  await expect(getVisibleText(page, 'Waiting for the first reading')).toBeVisible();

  await sendMoisture(token, 31.5);

  await expect(getVisibleText(page, 'Receiving readings')).toBeVisible();
  await expect(getVisibleText(page, 'Soil moisture · 31.5%')).toBeVisible();
});

test('a new token reaches neither storage nor the URL', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, '/devices', WITH_CLIPBOARD);

  const token = await submitProbeForm(page);

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Soil probe 1'));
  expect(await page.evaluate(() => JSON.stringify([localStorage, location.href]))).not.toContain(
    token,
  );
});

test('a replaced token stops working and the new one works', async ({ admin, openDevice }) => {
  const { id, token: oldToken } = await createProbe(admin);
  const page = await openDevice(admin, `/devices/${id}/setup`, WITH_CLIPBOARD);

  await getButton(page, 'Replace token').click();
  await getVisibleText(page, 'Replace the token?').waitFor();
  await getButton(page, 'Replace token').last().click();
  const newToken = await copyDeviceToken(page);

  await expect(sendMoisture(oldToken, 30)).rejects.toMatchObject({ status: 401 });
  await expect(sendMoisture(newToken, 30)).resolves.toMatchObject({ acceptedCount: 1 });
});

test('a task that is created from an alert belongs to its device', async ({
  admin,
  openDevice,
}) => {
  const { id, token } = await createProbe(admin);
  await sendMoisture(token, 45);
  const page = await openDevice(admin, '/alerts');

  await getButton(page, 'Create task').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await listTasks({}, admin.api)).items)
    .toMatchObject([{ title: 'Check Soil probe 1', deviceId: id }]);
});

test('an alert reaches the dashboard tile without a refresh', async ({ admin, openDevice }) => {
  const { token } = await createProbe(admin);
  const page = await openDevice(admin, '/dashboard');
  await expect(getButton(page, /^0 Sensor alerts/)).toBeVisible();

  await sendMoisture(token, 45);

  await expect(getButton(page, '1 Sensor alerts 1 of 1 online')).toBeVisible();
});

test('the analysis of a plot charts its sensors', async ({ admin, openDevice }) => {
  const plot = await createPlot(
    { name: 'North Slope', areaHa: 8, lat: 41.2, lon: -7.5 },
    admin.api,
  );
  const { token } = await createProbe(admin, plot.id);
  await sendMoisture(token, 25);
  await sendMoisture(token, 31);

  const page = await openDevice(admin, `/plots/${plot.id}/analysis`);

  await expect(
    page.getByRole('img', { name: 'Soil moisture, last 30 days: between 25% and 31%' }),
  ).toBeVisible();
});
