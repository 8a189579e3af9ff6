import type { Page } from '@playwright/test';

import {
  createCustomer,
  createPlot,
  createProduct,
  createSpray,
  createTask,
  getTask,
  listAuditEntries,
} from '@/core/api';
import type { Member } from '@dev/services/accounts';

import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { planSampleTrip, pressStopButton, WITH_LOCATION } from '../support/transport';

const DAY_MS = 86_400_000;

/** Plans a copper spray on North Slope for today. Old Vines had the same spray 30 days ago. */
async function prepareVineyard({ api }: Member) {
  // A trace covers one season, which must contain the earlier spray on any day of the year.
  const seasonStart = new Date(Date.now() - 100 * DAY_MS).toISOString().slice(0, 10);
  const addPlot = (name: string) =>
    createPlot({ name, variety: 'Syrah', areaHa: 2, lat: 41.16, lon: -7.55, seasonStart }, api);
  const product = await createProduct(
    { name: 'Bordeaux mixture', doseUnit: 'kg_per_ha', reEntryHours: 48, preHarvestDays: 21 },
    api,
  );
  const products = [{ productId: product.id, dose: 3 }];
  await createSpray(
    {
      plots: [{ plotId: (await addPlot('Old Vines')).id }],
      products,
      sprayedAt: Date.now() - 30 * DAY_MS,
    },
    api,
  );
  return createTask(
    {
      type: 'spraying',
      title: 'Copper spray',
      plotId: (await addPlot('North Slope')).id,
      plannedProducts: products,
      dueDate: new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Lisbon' }),
    },
    api,
  );
}

async function chooseOption(page: Page, picker: RegExp, option: string): Promise<void> {
  await getButton(page, picker).click();
  await page.getByRole('radio', { name: option }).click();
}

async function fillLot(page: Page, plotName: string, weightKg: string): Promise<void> {
  await page.goto('/lots/form');
  await chooseOption(page, /^Plot:/, plotName);
  await getField(page, 'Weight').fill(weightKg);
}

test('grapes are traced from a spray to the customer, and back in a recall', async ({
  admin,
  createMember,
  openDevice,
}) => {
  test.slow();
  const task = await prepareVineyard(admin);
  const driver = await createMember('driver');
  const customer = await createCustomer({ name: 'Adega Central' }, admin.api);
  await planSampleTrip(admin, driver, { customerId: customer.id });
  const worker = await openDevice(await createMember('field'), `/tasks/${task.id}`);
  const manager = await openDevice(admin, '/lots');

  await test.step('the worker confirms the spray record', async () => {
    await getButton(worker, /^Record a spray/).click();
    await getButton(worker, 'Save record').click();
    await expect(getButton(worker, 'Open the spray record')).toBeVisible();
    await expect(getVisibleText(worker, /^No entry until/)).toBeVisible();
  });

  await test.step('a harvest inside the interval needs a reason, which is audited', async () => {
    await fillLot(worker, 'North Slope', '150');
    await expect(getVisibleText(worker, 'Inside a pre-harvest interval')).toBeVisible();
    await getButton(worker, 'Save lot').click();
    await expect(getVisibleText(worker, 'Fill in this field.')).toBeVisible();
    await getField(worker, 'Reason for harvesting early').fill('Hail damage');
    await getButton(worker, 'Save lot').click();
    await expect(getVisibleText(worker, /Reason: Hail damage/)).toBeVisible();
    expect((await listAuditEntries({ entity: 'lot' }, admin.api)).items).toMatchObject([
      { diff: { earlyHarvestReason: { new: 'Hail damage' } } },
    ]);
  });

  await test.step('a harvest after the interval needs none', async () => {
    await fillLot(worker, 'Old Vines', '900');
    await getButton(worker, 'Save lot').click();
    await expect(worker.getByRole('heading', { name: /-OV-001$/ })).toBeVisible();
  });

  await test.step('the lot is assigned and delivered', async () => {
    await getButton(manager, /-OV-001/).click();
    await getButton(manager, 'Assign to a trip').click();
    await chooseOption(manager, /^Stop:/, 'Rua do Cais 12');
    await getButton(manager, 'Assign').click();
    const phone = await openDevice(driver, '/', WITH_LOCATION);
    await getButton(phone, 'Start trip').click();
    await expect(getVisibleText(phone, /-OV-001$/)).toBeVisible();
    await pressStopButton(phone, 'Delivered');
  });

  await test.step('the trace shows the spray, the vehicle and the delivery', async () => {
    await expect(getButton(manager, /^Bordeaux mixture/)).toBeVisible();
    await expect(getButton(manager, /^AA-41-BT/)).toBeVisible();
    await expect(getButton(manager, /^Adega Central.*Delivered.*900\skg/)).toBeVisible();
  });

  await test.step('the recall list of the product has both lots and the customer', async () => {
    await manager.goto('/recall');
    await chooseOption(manager, /^Product$/, 'Bordeaux mixture');
    await expect(getButton(manager, /^\d{4}-(NS|OV)-001/)).toHaveCount(2);
    await expect(getButton(manager, /^Adega Central.*900\skg delivered/)).toBeVisible();
  });
});

test('a spray that is recorded offline closes its plot at once, and arrives later', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const task = await prepareVineyard(admin);
  const page = await openDevice(await createMember('field'), '/tasks');
  await page.waitForFunction(() =>
    ['usualDose', 'currentStage', 'Copper spray'].every((text) =>
      JSON.stringify(localStorage).includes(text),
    ),
  );
  await page.context().setOffline(true);

  await getButton(page, /^Copper spray/).click();
  await getButton(page, /^Record a spray/).click();
  await getButton(page, 'Save record').click();
  await getButton(page, 'North Slope Plot').click();

  await expect(getVisibleText(page, /^No entry until/)).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => getTask(task.id, admin.api))
    .toMatchObject({ status: 'done', sprayId: expect.any(String) });
});
