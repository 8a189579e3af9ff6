import type { Page } from '@playwright/test';

import { listLots, listProducts, listSprays, listTasks, listTrips } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';

import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';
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

function scrollToHeading(name: string) {
  return (page: Page) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

captureScreen('spray-register', {
  path: '/sprays',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('copper-totals', { path: '/sprays?view=copper' });

captureScreen('products', { path: '/sprays?view=products' });

captureScreen('product-form', { path: buildProductPath('/products/form?productId=:productId') });

captureScreen('product-detail', { path: buildProductPath('/products/:productId') });

captureScreen('spray-form', {
  role: 'field',
  path: async ({ members }) =>
    `/sprays/form?taskId=${(await listTasks({ status: 'in_progress' }, members.admin.api)).items[0]?.id}`,
});

captureScreen('spray-detail', {
  path: async ({ members }) => `/sprays/${(await listSprays({}, members.admin.api)).items[0]?.id}`,
});

captureScreen('plot-records', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: scrollToHeading('Sprays and harvest'),
});

captureScreen('ripeness', { path: buildPlotPath('/plots/:plotId/ripeness', 'Old Vines') });

captureScreen('sample-form', { path: buildPlotPath('/samples/form?plotId=:plotId') });

captureScreen('lots', { path: '/lots', states: ['empty', 'offline'] });

captureScreen('yields', {
  path: '/lots',
  prepare: (page) => page.getByRole('radio', { name: 'Yield' }).click(),
});

captureScreen('lot-form', { path: buildPlotPath('/lots/form?plotId=:plotId', 'Old Vines') });

captureScreen('lot-trace', { path: buildLotPath('/lots/:lotId') });

captureScreen('lot-transport', {
  path: buildLotPath('/lots/:lotId'),
  prepare: scrollToHeading('On the road'),
});

captureScreen('lot-pdf', {
  path: buildLotPath('/lots/:lotId'),
  async prepare(page) {
    await getButton(page, 'PDF').click();
    const html = await page.locator('iframe[title$=".pdf"]').getAttribute('srcdoc');
    await page.goto('about:blank');
    await page.setContent(html!);
    await page.setViewportSize({ width: 690, height: 1000 });
    await page.screenshot({ path: '.cache/screenshots/lot-pdf/whole.png', fullPage: true });
  },
});

captureScreen('lot-origin', { path: buildLotPath('/lots/:lotId/origin') });

captureScreen('lot-allocation', { path: buildLotPath('/lots/assign?lotId=:lotId') });

captureScreen('recall', { path: buildProductPath('/recall?productId=:productId') });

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
