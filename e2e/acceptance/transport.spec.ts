import type { Page } from '@playwright/test';

import {
  cancelTrip,
  createVehicle,
  getTrip,
  getTripTrack,
  listTrips,
  startTrip,
  updateTrip,
} from '@/core/api';

import { API_URL } from '../support/environment';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { linkDriver, planSampleTrip, pressStopButton, WITH_LOCATION } from '../support/transport';

async function waitUntilStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction((part) => JSON.stringify(localStorage).includes(part), text);
}

test('a trip finishes only when every stop is delivered, or failed with a reason', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driver = await createMember('driver');
  const { id } = await planSampleTrip(admin, driver);
  const page = await openDevice(driver, '/', WITH_LOCATION);
  await getButton(page, 'Start trip').click();

  await pressStopButton(page, 'Delivered');
  await expect(getVisibleText(page, '1 of 2 stops done')).toBeVisible();
  await expect(getButton(page, 'Finish trip')).toBeDisabled();

  await pressStopButton(page, 'Failed');
  await getButton(page, 'Mark as failed').click();
  await expect(getVisibleText(page, 'Choose a reason or write one.')).toBeVisible();

  await getField(page, 'Reason').fill('Gate closed');
  await getButton(page, 'Mark as failed').click();
  await getButton(page, 'Finish trip').click();

  await expect(getVisibleText(page, 'All done for today')).toBeVisible();
  await expect
    .poll(() => getTrip(id, admin.api))
    .toMatchObject({
      status: 'completed',
      stops: [{ status: 'delivered' }, { status: 'failed', failReason: 'Gate closed' }],
    });
});

test('a trip does not start while its vehicle is on another trip', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const runningTrip = await planSampleTrip(admin, admin);
  await startTrip(runningTrip.id, {}, admin.api);
  const driver = await createMember('driver');
  const { id } = await planSampleTrip(admin, driver, { vehicleId: runningTrip.vehicleId });
  const page = await openDevice(driver, '/', WITH_LOCATION);

  await getButton(page, 'Start trip').click();

  await expect(getVisibleText(page, 'This vehicle is still on another trip.')).toBeVisible();
  expect((await getTrip(id, admin.api)).status).toBe('planned');
});

test('with location denied the trip runs, and the map shows "Location unavailable"', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driver = await createMember('driver');
  await planSampleTrip(admin, driver);
  const manager = await openDevice(admin, '/trips?view=map');
  const page = await openDevice(driver, '/', { permissions: [] });

  await getButton(page, 'Start trip').click();
  await pressStopButton(page, 'Delivered');

  await expect(getVisibleText(page, 'Location off')).toBeVisible();
  await expect(getVisibleText(manager, 'Location unavailable')).toBeVisible();
  await expect(getVisibleText(manager, '1 of 2 stops')).toBeVisible();
});

test('a vehicle appears on the map until its driver revokes location access', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driver = await createMember('driver');
  await planSampleTrip(admin, driver);
  const manager = await openDevice(admin, '/trips?view=map');
  const page = await openDevice(driver, '/', WITH_LOCATION);
  await getButton(page, 'Start trip').click();
  await expect(getButton(manager, 'AA-41-BT · Nuno Alves')).toBeVisible();

  await page.context().clearPermissions();

  await expect(getVisibleText(manager, 'Location unavailable')).toBeVisible({ timeout: 20_000 });
});

test('a whole trip is driven offline, across a restart, and arrives with its track', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driver = await createMember('driver');
  const { id } = await planSampleTrip(admin, driver);
  const page = await openDevice(driver, '/', WITH_LOCATION);
  await waitUntilStored(page, 'Rua do Cais 12');
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await getButton(page, 'Start trip').click();
  await pressStopButton(page, 'I’ve arrived');
  await pressStopButton(page, 'Delivered');
  await waitUntilStored(page, 'trip.sendPositions');
  await page.reload();
  await expect(getVisibleText(page, 'Sharing location')).toBeVisible();
  await page.context().setGeolocation({ latitude: 41.1615, longitude: -7.78 });
  await waitUntilStored(page, '41.1615');
  await pressStopButton(page, 'Delivered');
  await getButton(page, 'Finish trip').click();
  await expect(getVisibleText(page, 'All done for today')).toBeVisible();
  const reconnectedAt = Date.now();
  expect((await getTrip(id, admin.api)).status).toBe('planned');
  await page.unrouteAll();
  await page.reload();

  await expect.poll(async () => (await getTrip(id, admin.api)).status).toBe('completed');
  expect((await getTrip(id, admin.api)).endedAt).toBeLessThan(reconnectedAt);
  await expect.poll(async () => (await getTripTrack(id, admin.api)).distanceM).toBeGreaterThan(150);
});

for (const change of ['cancelled', 'reassigned'] as const) {
  test(`deliveries made offline on a ${change} trip reach it through a stop report`, async ({
    admin,
    createMember,
    openDevice,
  }) => {
    const driver = await createMember('driver');
    const { id } = await planSampleTrip(admin, driver);
    const page = await openDevice(driver, '/', WITH_LOCATION);
    await getButton(page, 'Start trip').waitFor();
    await page.context().setOffline(true);
    await getButton(page, 'Start trip').click();
    await waitUntilStored(page, 'trip.sendPositions');
    await pressStopButton(page, 'Delivered');
    await pressStopButton(page, 'Delivered');
    await getButton(page, 'Finish trip').click();
    await (change === 'cancelled'
      ? cancelTrip(id, admin.api)
      : updateTrip(id, { driverId: (await linkDriver(admin, admin)).id }, admin.api));

    await page.context().setOffline(false);
    await getButton(page, /wasn’t accepted/).click();
    await getButton(page, 'Send results to the managers').click();
    await getButton(page, 'Send results').click();
    const manager = await openDevice(admin, `/trips/${id}`);
    await getButton(manager, 'Apply results').click();

    await expect
      .poll(() => getTrip(id, admin.api))
      .toMatchObject({
        status: 'completed',
        stops: [{ status: 'delivered' }, { status: 'delivered' }],
      });
    expect((await getTripTrack(id, admin.api)).points).not.toEqual([]);
    await expect(getButton(page, /n’t accepted/)).toHaveCount(0);
  });
}

test('a manager plans a trip, and it appears on the driver’s phone', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driver = await createMember('driver');
  await linkDriver(admin, driver);
  await createVehicle({ plate: 'AA-41-BT' }, admin.api);
  const phone = await openDevice(driver);
  const page = await openDevice(admin, '/trips');

  await getButton(page, 'Plan a trip').click();
  await getButton(page, /^Vehicle/).click();
  await page.getByRole('radio', { name: 'AA-41-BT' }).click();
  await getButton(page, /^Driver/).click();
  await page.getByRole('radio', { name: 'Nuno Alves' }).click();
  await getButton(page, 'Add a stop').click();
  await getField(page, 'Address').fill('Rua do Cais 12');
  await getField(page, 'Coordinates').fill('41.162, -7.789');
  await getButton(page, 'Save stop').click();
  await getButton(page, 'Save trip').click();

  await expect(getButton(phone, /Rua do Cais 12/)).toBeVisible();
});

test('after a breakdown, a manager ends the trip and copies its stops to a new one', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const driver = await createMember('driver');
  const trip = await planSampleTrip(admin, driver);
  await startTrip(trip.id, {}, driver.api);
  await createVehicle({ plate: 'BX-07-LM' }, admin.api);
  const page = await openDevice(admin, `/trips/${trip.id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, /^End trip early/).click();
  await page.getByRole('checkbox', { name: 'Vehicle breakdown' }).click();
  await getButton(page, 'End trip').click();
  await getButton(page, 'Plan 2 failed stops again').click();
  await getButton(page, /^Vehicle/).click();
  await page.getByRole('radio', { name: 'BX-07-LM' }).click();
  await getButton(page, /^Driver/).click();
  await page.getByRole('radio', { name: 'Nuno Alves' }).click();
  await getButton(page, 'Save trip').click();

  await expect
    .poll(async () => (await listTrips({ status: 'planned' }, admin.api)).items)
    .toMatchObject([
      { vehiclePlate: 'BX-07-LM', stops: trip.stops.map(({ id }) => ({ retryOfStopId: id })) },
    ]);
});
