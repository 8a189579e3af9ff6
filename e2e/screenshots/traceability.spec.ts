import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  createPlot,
  createProduct,
  createSpray,
  createTask,
  listLots,
  listProducts,
  listSamples,
  listSprays,
  listTasks,
  listTrips,
} from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import type { Member } from '@dev/services/accounts';
import { CACHE_DIRECTORY } from '@dev/services/processes';

import { createAdmin } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { DEMO_FILE } from '../support/environment';
import { expect, getButton, test } from '../support/fixtures';
import { buildPlotPath } from '../support/vineyard';

function buildLotPath(pattern: string) {
  return async ({ members }: DemoEstate) =>
    pattern.replace(':lotId', (await listLots({}, members.admin.api)).items[0]!.id);
}

function buildProductPath(pattern: string) {
  return async ({ members }: DemoEstate) =>
    pattern.replace(
      ':productId',
      (await listProducts({ search: 'Bordeaux' }, members.admin.api)).items[0]!.id,
    );
}

async function resolveSprayPath({ members }: DemoEstate): Promise<string> {
  return `/sprays/${(await listSprays({}, members.admin.api)).items[0]?.id}`;
}

/** Returns the administrator of a new company whose harvest task is on a plot sprayed just now. */
async function createAdminWithEarlyHarvest({ today }: DemoEstate): Promise<Member> {
  const admin = await createAdmin();
  const { api } = admin;
  const plot = await createPlot({ name: 'North Slope', areaHa: 2, lat: 41.16, lon: -7.55 }, api);
  const product = await createProduct(
    { name: 'Sulphur', doseUnit: 'kg_per_ha', reEntryHours: 24, preHarvestDays: 5 },
    api,
  );
  await createTask({ type: 'harvest', title: 'Pick', plotId: plot.id, dueDate: today }, api);
  await createSpray(
    {
      plots: [{ plotId: plot.id }],
      products: [{ productId: product.id, dose: 4 }],
      sprayedAt: Date.now(),
    },
    api,
  );
  return admin;
}

function pressButton(name: string | RegExp) {
  return (page: Page) => getButton(page, name).click();
}

function scrollToHeading(name: string) {
  return (page: Page) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

captureScreen('spray-register', {
  path: '/sprays',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('copper-totals', {
  path: '/sprays?view=copper',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('copper-seasons', {
  path: '/sprays?view=copper',
  prepare: pressButton(/^River Terrace/),
});

captureScreen('products', {
  path: '/sprays?view=products',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('product-form', {
  path: buildProductPath('/products/form?productId=:productId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('product-detail', {
  path: buildProductPath('/products/:productId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('product-menu', {
  path: buildProductPath('/products/:productId'),
  prepare: pressButton('More actions'),
});

captureScreen('spray-form-blank', {
  path: '/sprays/form',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('spray-plot-picker', { path: '/sprays/form', prepare: pressButton('Choose plots') });

captureScreen('spray-product-picker', {
  path: '/sprays/form',
  prepare: pressButton('Add a product'),
});

captureScreen('spray-form', {
  role: 'field',
  prepare: pressButton(/ ha\b/),
  path: async ({ members }) =>
    `/sprays/form?taskId=${(await listTasks({ status: 'in_progress' }, members.admin.api)).items[0]?.id}`,
});

captureScreen('spray-detail', {
  states: ['loading', 'error', 'offline'],
  path: resolveSprayPath,
});

captureScreen('spray-menu', { path: resolveSprayPath, prepare: pressButton('More actions') });

captureScreen('plot-records', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: scrollToHeading('Sprays and harvest'),
});

const ripenessPath = buildPlotPath('/plots/:plotId/ripeness', 'Old Vines');

captureScreen('ripeness', { path: ripenessPath, states: ['loading', 'error', 'offline'] });

captureScreen('ripeness-empty', { path: buildPlotPath('/plots/:plotId/ripeness', 'Quarry') });

captureScreen('ripeness-target', {
  path: ripenessPath,
  prepare: pressButton(/^Target/),
  states: ['offline'],
});

captureScreen('sugar-unit', {
  path: ripenessPath,
  prepare: pressButton(/^Unit/),
  states: ['offline'],
});

captureScreen('sample-form', {
  path: buildPlotPath('/samples/form?plotId=:plotId'),
  states: ['offline'],
});

captureScreen('sample-menu', {
  path: async ({ members }) =>
    `/samples/form?sampleId=${(await listSamples({}, members.admin.api)).items[0]?.id}`,
  prepare: pressButton('More actions'),
});

captureScreen('early-harvest-reason', {
  getMember: createAdminWithEarlyHarvest,
  path: '/tasks',
  async prepare(page) {
    await page.getByText(/^No entry until/).waitFor();
    await page.getByRole('checkbox', { name: 'Done: Pick' }).click();
  },
});

captureScreen('lots', { path: '/lots', states: ['loading', 'empty', 'error', 'offline'] });

captureScreen('yields', {
  path: '/lots',
  prepare: (page) => page.getByRole('radio', { name: 'Yield' }).click(),
});

captureScreen('lot-form', { path: buildPlotPath('/lots/form?plotId=:plotId', 'Old Vines') });

captureScreen('lot-form-blank', { path: '/lots/form', states: ['empty', 'offline'] });

captureScreen('lot-trace', {
  path: buildLotPath('/lots/:lotId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('lot-menu', {
  path: buildLotPath('/lots/:lotId'),
  prepare: pressButton('More actions'),
});

captureScreen('lot-transport', {
  path: buildLotPath('/lots/:lotId'),
  prepare: scrollToHeading('On the road'),
});

test('lot-pdf', async ({ page: printPage, openDevice }) => {
  const demo: DemoEstate = JSON.parse(readFileSync(DEMO_FILE, 'utf8'));
  const page = await openDevice(demo.members.admin, await buildLotPath('/lots/:lotId')(demo));

  await getButton(page, 'PDF').click();
  await printPage.setContent(
    (await page.locator('iframe[title$=".pdf"]').getAttribute('srcdoc')) ?? '',
  );

  await expect(printPage.getByRole('table').first()).toBeVisible();
  await printPage.setViewportSize({ width: 690, height: 1000 });
  await printPage.screenshot({
    path: path.join(CACHE_DIRECTORY, 'screenshots', 'lot-pdf.png'),
    fullPage: true,
  });
});

captureScreen('lot-origin', {
  path: buildLotPath('/lots/:lotId/origin'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('lot-allocation', {
  path: buildLotPath('/lots/assign?lotId=:lotId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('lot-stop-picker', { path: '/lots/assign', prepare: pressButton(/^Stop:/) });

captureScreen('lot-picker', { path: '/lots/assign', prepare: pressButton(/^Harvest lot:/) });

captureScreen('recall', {
  path: buildProductPath('/recall?productId=:productId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('recall-start', { path: '/recall' });

captureScreen('restricted-stop', {
  async path({ members }) {
    const trips = (await listTrips({ status: 'planned' }, members.admin.api)).items;
    return `/trips/${trips.find(({ stops }) => stops.some((stop) => stop.plotRestriction))?.id}`;
  },
  prepare: (page) => page.getByText(/^No entry until/).scrollIntoViewIfNeeded(),
});

captureScreen('stop-lots', {
  async path({ members }) {
    const trips = (await listTrips({ status: 'planned' }, members.admin.api)).items;
    return `/stops/${trips.flatMap(({ stops }) => stops).find((stop) => stop.lots)?.id}`;
  },
  prepare: (page) => page.getByText('Assign a lot').scrollIntoViewIfNeeded(),
});
