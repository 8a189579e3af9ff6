import { screen, waitFor } from '@testing-library/react-native';

import type { Company, Lot } from '@/core/api';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import {
  buildLot,
  buildLotTrace,
  buildPlotRestriction,
  buildPlotRipeness,
  buildProduct,
  buildRecall,
  buildSample,
  buildSpray,
} from '@dev/fake-api/records/traceability';
import { buildTrip } from '@dev/fake-api/records/transport';
import { buildPlot, servePlot } from '@dev/fake-api/records/vineyard';
import { fillField, pressControl, TestApp } from '@tests/render-app';
import { testPlatform } from '@tests/test-platform';

function createApp(lot: Partial<Lot> = {}, company: Partial<Company> = {}): TestApp {
  const app = new TestApp(company);
  servePlot(app.api);
  app.api.addResource('/lots', buildLot, [{ id: 'lot-1', ...lot }]);
  app.api.addResource('/samples', buildSample, [{}]);
  app.api.addResource('/trips', buildTrip, [{ id: 'trip-1' }]);
  app.api.respond('GET /restrictions', () => ({ items: [], nextCursor: null }));
  app.api.respond('GET /lots/:id/trace', () => buildLotTrace());
  app.api.respond('GET /plots/:id/ripeness', buildPlotRipeness);
  app.api.respond('GET /recall', buildRecall);
  app.api.respond('POST /lot-allocations', ({ body }) => body);
  return app;
}

function getRequestBody(app: TestApp, route: string) {
  return app.api.listRequests(route)[0]?.body;
}

async function launchWithDocuments(app: TestApp, path: string) {
  const documents = {
    ...testPlatform.documents,
    sharePdf: jest.fn(testPlatform.documents.sharePdf),
    downloadFile: jest.fn(testPlatform.documents.downloadFile),
  };
  await app.launch({ path, platform: { documents } });
  return documents;
}

test.each([
  ['sprays?plotId=plot-1', 'sprays?plotId=plot-1&format=xlsx'],
  ['sprays?view=products', 'products?format=xlsx'],
  ['lots?plotId=plot-1', 'lots?plotId=plot-1&format=xlsx'],
  ['plots/plot-1/ripeness', 'samples?plotId=plot-1&format=xlsx'],
])('the list at %s exports %s', async (path, expectedExportPath) => {
  const app = createApp();
  app.api.addResource('/sprays', buildSpray, [{}]);
  app.api.addResource('/products', buildProduct, [{}]);
  const { downloadFile } = await launchWithDocuments(app, path);

  await pressControl('Export');
  await pressControl('Share file');

  await waitFor(() =>
    expect(downloadFile.mock.lastCall?.[0]).toBe(
      `https://api.headland.example/exports/${expectedExportPath}`,
    ),
  );
});

test.each(['sprays/form', 'samples/form', 'lots/form'])(
  'without a plot, %s leads to the plot form',
  async (path) => {
    const app = createApp();
    app.api.addResource('/plots', buildPlot);
    app.api.addResource('/products', buildProduct);
    await app.launch({ path });

    await pressControl('Add a plot');

    expect(await screen.findByRole('heading', { name: 'New plot' })).toBeOnTheScreen();
  },
);

describe('samples', () => {
  test('the sugar unit can be chosen before the first sample', async () => {
    const app = createApp();
    app.api.addResource('/samples', buildSample);

    await app.launch({ path: 'plots/plot-1/ripeness' });

    expect(await screen.findByRole('button', { name: 'Unit · °Brix' })).toBeOnTheScreen();
  });

  test('a sample is sent with the unit that its field showed', async () => {
    const app = createApp();
    app.api.respond('GET /sugar-settings', () => ({ sugarUnit: 'baume' }));
    await app.launch({ path: 'samples/form?plotId=plot-1' });
    await screen.findByText('°Bé');

    await fillField('Sugar', '12,5');
    await pressControl('Save');

    await screen.findByText('Sample saved');
    expect(getRequestBody(app, 'POST /samples')).toMatchObject({ sugar: 12.5, sugarUnit: 'baume' });
  });

  test('the chart says when the target will be reached', async () => {
    const app = createApp();

    await app.launch({ path: 'plots/plot-1/ripeness' });

    expect(await screen.findByText(/^\+0\.25\s°Bx a day · target around/)).toBeOnTheScreen();
  });

  test('a target is sent with the unit that its field showed', async () => {
    const app = createApp();
    app.api.respond('PATCH /plots/:id/ripeness', buildPlotRipeness);
    await app.launch({ path: 'plots/plot-1/ripeness' });

    await pressControl(/^Target ·/);
    await fillField('Target sugar', '23,5');
    await pressControl('Save');

    await screen.findByText('Target saved');
    expect(getRequestBody(app, 'PATCH /plots/:id/ripeness')).toEqual({
      targetSugar: 23.5,
      sugarUnit: 'brix',
    });
  });

  test('choosing a sugar unit changes it for the company', async () => {
    const app = createApp();
    app.api.respond('PATCH /sugar-settings', ({ body }) => body);
    await app.launch({ path: 'plots/plot-1/ripeness' });

    await pressControl('Unit · °Brix');
    await pressControl(/°Baumé/, 'radio');

    await screen.findByText('Sugar unit changed');
    expect(getRequestBody(app, 'PATCH /sugar-settings')).toEqual({ sugarUnit: 'baume' });
  });
});

describe('lots', () => {
  test('a lot inside an interval is not saved without a reason', async () => {
    const app = createApp();
    app.api.respond('GET /restrictions', () => ({ items: [buildPlotRestriction()] }));
    await app.launch({ path: 'lots/form?plotId=plot-1' });
    await screen.findByText('Inside a pre-harvest interval');

    await fillField('Weight', '900');
    await pressControl('Save lot');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(app.api.listRequests('POST /lots')).toEqual([]);
  });

  test('the reason field appears for an interval that only the server reports', async () => {
    const app = createApp();
    app.api.refuse('POST /lots', {
      status: 409,
      code: 'harvest_restricted',
      errors: [{ field: 'earlyHarvestReason', code: 'required' }],
    });
    await app.launch({ path: 'lots/form?plotId=plot-1' });

    await fillField('Weight', '900');
    await pressControl('Save lot');
    await fillField('Reason for harvesting early', 'Hail');

    expect(screen.getByLabelText('Reason for harvesting early')).toHaveDisplayValue('Hail');
  });

  test('a lot that is recorded offline has no code until it is sent', async () => {
    const app = createApp();
    await app.launch({ path: 'lots/form?plotId=plot-1' });
    await app.setOffline(true);

    await fillField('Weight', '900');
    await pressControl('Save lot');

    expect(await screen.findByText('Code to follow')).toBeOnTheScreen();
  });

  test('a flagged lot asks for its reason', async () => {
    await createApp({ flagged: true, harvestAllowedFrom: getRelativeDate(3) }).launch({
      path: 'lots',
    });

    await pressControl(/2026-NS-001/);
    await pressControl('Give a reason');

    expect(await screen.findByLabelText('Reason for harvesting early')).toBeOnTheScreen();
  });

  test('yield is listed in tonnes per hectare', async () => {
    const app = createApp();
    const season = {
      seasonStart: '2026-01-01',
      tonnesPerHa: 7.5,
      weightKg: 63_000,
      lotCount: 2,
      meanSugar: null,
    };
    app.api.respond('GET /yields', () => ({
      items: [{ plotId: 'plot-1', plotName: 'North Slope', areaHa: 8.4, seasons: [season] }],
    }));
    await app.launch({ path: 'lots' });

    await pressControl('Yield', 'radio');

    expect(await screen.findByText(/^7\.5\st\/ha$/)).toBeOnTheScreen();
  });
});

describe('allocations', () => {
  test('an allocation defaults to the remainder of the lot', async () => {
    const app = createApp({ allocated: { deliveryKg: 300, pickupKg: 900 } });
    await app.launch({ path: 'lots/assign?lotId=lot-1' });

    await pressControl(/^Stop/);
    await pressControl(/Rua do Cais 12/, 'radio');
    await pressControl('Assign');

    await screen.findByText('Lot assigned');
    expect(getRequestBody(app, 'POST /lot-allocations')).toMatchObject({
      stopId: 'stop-1',
      weightKg: 600,
    });
  });

  test('an allocation cannot exceed the lot', async () => {
    await createApp().launch({ path: 'lots/assign?tripId=trip-1&stopId=stop-1' });

    await pressControl(/^Harvest lot:/);
    await pressControl(/2026-NS-001/, 'radio');
    await fillField('Weight', '901');
    await pressControl('Assign');

    expect(await screen.findByText('That is more than what is left of the lot.')).toBeOnTheScreen();
  });

  test('assigning an early lot warns of its interval', async () => {
    await createApp({ harvestAllowedFrom: getRelativeDate(3) }).launch({
      path: 'lots/assign?lotId=lot-1',
    });

    expect(await screen.findByText('Inside a pre-harvest interval')).toBeOnTheScreen();
  });

  test('the stop picker leads to the trip form', async () => {
    await createApp().launch({ path: 'lots/assign?lotId=lot-1' });
    await pressControl(/^Stop/);

    await pressControl('Plan a trip');

    expect(await screen.findByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
  });

  test('an allocation needs a stop', async () => {
    await createApp().launch({ path: 'lots/assign?lotId=lot-1' });

    await pressControl('Assign');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });
});

describe('trace and recall', () => {
  test('the trace leads from the spray to the recipient', async () => {
    await createApp().launch({ path: 'lots/lot-1' });

    const entries = await screen.findAllByText(
      /^(Bordeaux mixture|Ripeness sample|Harvested|Adega Central)$/,
    );

    expect(entries.flatMap((entry) => entry.children)).toEqual([
      'Bordeaux mixture',
      'Ripeness sample',
      'Harvested',
      'Adega Central',
    ]);
  });

  test('the PDF keeps user text as text', async () => {
    const app = createApp({ plotName: '<b>North</b>' });
    const { sharePdf } = await launchWithDocuments(app, 'lots/lot-1');
    await screen.findByText('Harvested');

    await pressControl('PDF');

    await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1));
    expect(sharePdf.mock.lastCall?.[0].html).toContain('&#60;b&#62;North');
  });

  test('a field worker can neither assign nor publish a lot', async () => {
    await createApp(
      { allocated: undefined },
      { role: 'field', permissions: ['use_vineyard'] },
    ).launch({ path: 'lots/lot-1' });

    await screen.findByText('Harvested');

    expect(screen.queryByText(/Assign to a trip|Origin page/)).toBeNull();
  });

  test('the recall list shows what can still be stopped', async () => {
    const app = createApp();

    await app.launch({ path: 'recall?plotId=plot-1' });

    expect(await screen.findByText(/^400\skg can still be stopped$/)).toBeOnTheScreen();
  });

  test('the recall PDF lists each customer with their lots', async () => {
    const { sharePdf } = await launchWithDocuments(createApp(), 'recall?plotId=plot-1');

    await pressControl('Share as PDF');

    await waitFor(() =>
      expect(sharePdf.mock.lastCall?.[0].html).toMatch(/Adega Central(<[^>]+>)+2026-NS-001/),
    );
  });

  test('the printed QR code is embedded in its document', async () => {
    const qrCode = { url: 'https://headland.example/lots/1', svg: '<svg viewBox="0 0 1 1"></svg>' };
    const app = createApp({ publicUrl: qrCode.url, publishedFacts: ['plot'] });
    app.api.respond('GET /lots/:id/qr-code', () => qrCode);
    const { sharePdf } = await launchWithDocuments(app, 'lots/lot-1/origin');
    await screen.findByRole('img', { name: /QR/ });

    await pressControl('Print');

    await waitFor(() =>
      expect(sharePdf.mock.lastCall?.[0].html).toContain(
        `src="data:image/svg+xml,${encodeURIComponent(qrCode.svg)}"`,
      ),
    );
  });

  test('an origin page is published with the chosen facts only', async () => {
    const app = createApp();
    app.api.respond('POST /lots/:id/publish', () => buildLot());
    await app.launch({ path: 'lots/lot-1/origin' });

    await pressControl(/^Plot/, 'checkbox');
    await pressControl('Publish');

    await screen.findByText('Origin page published');
    expect(getRequestBody(app, 'POST /lots/:id/publish')).toEqual({
      facts: ['variety', 'harvest_date'],
    });
  });
});
