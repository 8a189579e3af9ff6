import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { PlotRestriction, Spray, Task } from '@/core/api';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildSprayReport } from '@dev/fake-api/records/reports';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildPlotRestriction, buildProduct, buildSpray } from '@dev/fake-api/records/traceability';
import { buildStop, buildTrip } from '@dev/fake-api/records/transport';
import { buildPlot, servePlot } from '@dev/fake-api/records/vineyard';
import { fillField, pressControl, TestApp } from '@tests/render-app';

const SPRAYING_TASK: Partial<Task> = {
  id: 'task-1',
  type: 'spraying',
  title: 'Copper',
  plotId: 'plot-1',
  plannedProducts: [{ productId: 'product-1', dose: 2.5 }],
};
const HARVEST_TASK: Partial<Task> = { type: 'harvest', title: 'Pick', plotId: 'plot-1' };

interface Records {
  tasks?: Partial<Task>[];
  sprays?: Partial<Spray>[];
  restrictions?: PlotRestriction[];
}

function createApp({ tasks, sprays, restrictions = [] }: Records = {}): TestApp {
  const app = new TestApp();
  servePlot(app.api, {}, [{ bbch: 79 }]);
  app.api.addResource('/products', buildProduct, [{ id: 'product-1' }]);
  app.api.addResource('/tasks', buildTask, tasks);
  app.api.addResource('/sprays', buildSpray, sprays);
  app.api.respond('GET /restrictions', () => ({ items: restrictions, nextCursor: null }));
  return app;
}

async function expectRequestBodies(app: TestApp, route: string, expected: object[]): Promise<void> {
  await waitFor(() =>
    expect(app.api.listRequests(route).map(({ body }) => body)).toMatchObject(expected),
  );
}

describe('restrictions', () => {
  test('a sprayed plot shows both intervals', async () => {
    await createApp({ restrictions: [buildPlotRestriction()] }).launch({ path: 'plots/plot-1' });

    expect(await screen.findByText(/^No entry until/)).toBeOnTheScreen();
    expect(screen.getByText(/Harvest from/)).toBeOnTheScreen();
  });

  test('the card of a sprayed plot says when entry is allowed', async () => {
    await createApp({ restrictions: [buildPlotRestriction()] }).launch({ path: 'plots' });

    expect(await screen.findByText(/^No entry until .*\d:\d\d/)).toBeOnTheScreen();
  });

  test('a plot does not look safe while restrictions are loading', async () => {
    const app = createApp();
    app.api.respond('GET /restrictions', () => new Promise(() => undefined));

    await app.launch({ path: 'plots' });

    expect(await screen.findByText('Checking sprays…')).toBeOnTheScreen();
  });

  test('a plot does not look safe after restrictions failed to load', async () => {
    const app = createApp();
    app.api.refuse('GET /restrictions', { status: 500, code: 'internal_error' });

    await app.launch({ path: 'plots' });

    expect(await screen.findByText('Spray status unknown')).toBeOnTheScreen();
  });

  test('a marker that several plots share shows the restriction of any of them', async () => {
    const app = createApp({ restrictions: [buildPlotRestriction()] });
    const distantPlot = { name: 'West', lat: 45, lon: 0 };
    app.api.addResource('/plots', buildPlot, [{ name: 'East' }, { id: 'plot-1' }, distantPlot]);
    await app.launch({ path: 'plots' });

    await pressControl('Map', 'radio');

    const cluster = await screen.findByLabelText('2 plots');
    expect(await within(cluster).findByLabelText(/^No entry until/)).toBeOnTheScreen();
  });

  test('a spraying task that is marked done offline restricts other tasks at once', async () => {
    const app = createApp({ tasks: [SPRAYING_TASK, { plotId: 'plot-1' }] });
    await app.launch({ path: 'tasks' });
    await screen.findByText('Leaf removal');
    await waitFor(() => expect(screen.queryAllByText('Checking sprays…')).toEqual([]));
    await app.setOffline(true);

    await pressControl('Done: Copper', 'checkbox');

    expect(await screen.findByText(/^No entry until/)).toBeOnTheScreen();
  });

  test('a driver sees the restriction on a collapsed stop', async () => {
    const app = new TestApp({ role: 'driver', permissions: ['use_trips'] });
    const stop = buildStop({ plotId: 'plot-1', plotRestriction: buildPlotRestriction() });
    app.api.addResource('/trips', buildTrip, [{ stops: [stop] }]);

    await app.launch();

    expect(await screen.findByText(/^No entry until/)).toBeOnTheScreen();
  });
});

describe('harvest tasks', () => {
  test('outside an interval, one tap marks a harvest done', async () => {
    const app = createApp({ tasks: [HARVEST_TASK] });
    await app.launch({ path: 'tasks' });

    await pressControl('Done: Pick', 'checkbox');

    await expectRequestBodies(app, 'PATCH /tasks/:id', [{ status: 'done' }]);
  });

  test('inside an interval, marking a harvest done asks for the reason', async () => {
    const app = createApp({ tasks: [HARVEST_TASK], restrictions: [buildPlotRestriction()] });
    await app.launch({ path: 'tasks' });
    await screen.findByText(/^No entry until/);

    await pressControl('Done: Pick', 'checkbox');
    await fillField('Reason for harvesting early', 'Hail forecast');
    await pressControl('Save with this reason');

    await expectRequestBodies(app, 'PATCH /tasks/:id', [
      { status: 'done', earlyHarvestReason: 'Hail forecast' },
    ]);
  });

  test('a harvest is not planned inside an interval without a reason', async () => {
    const app = createApp({ restrictions: [buildPlotRestriction()] });
    await app.launch({ path: 'tasks/form?type=harvest&plotId=plot-1' });
    await screen.findByText('Inside a pre-harvest interval');

    await pressControl('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(app.api.listRequests('POST /tasks')).toEqual([]);
  });
});

describe('spray records', () => {
  test('a planned product starts with its usual dose', async () => {
    const app = createApp();
    await app.launch({ path: 'tasks/form?type=spraying' });

    await pressControl('Add a product');
    await pressControl(/Bordeaux mixture/, 'radio');
    await pressControl('Save');

    await expectRequestBodies(app, 'POST /tasks', [
      { plannedProducts: [{ productId: 'product-1', dose: 3 }] },
    ]);
  });

  test('a product that is created from the form joins its mix', async () => {
    await createApp().launch({ path: 'sprays/form' });
    await pressControl('Add a product');
    await pressControl('New product');
    await fillField('Name', 'Sulphur');
    await fillField('Re-entry interval', '6');
    await fillField('Pre-harvest interval', '5');
    await fillField('Usual dose', '4');

    await pressControl('Save');

    expect(await screen.findByLabelText('Sulphur')).toHaveDisplayValue('4');
  });

  test('a new record starts with the plot that filters the register', async () => {
    await createApp({ sprays: [{}] }).launch({ path: 'sprays' });
    await pressControl('Plot');
    await pressControl(/North Slope/, 'radio');

    await pressControl('New spray record');

    expect(await screen.findByText(/^8\.4 ha · BBCH 79/)).toBeOnTheScreen();
  });

  test('a record that is filled from its task only needs confirming', async () => {
    const app = createApp({ tasks: [SPRAYING_TASK] });
    await app.launch({ path: 'tasks/task-1' });

    await pressControl(/Record a spray/);
    await screen.findByText(/BBCH 79/);
    await pressControl('Save record');

    await expectRequestBodies(app, 'POST /sprays', [
      {
        plots: [{ plotId: 'plot-1', taskId: 'task-1', areaHa: 8.4, bbch: 79 }],
        products: [{ productId: 'product-1', dose: 2.5 }],
        operatorName: app.user.displayName,
      },
    ]);
  });

  test.each([
    ['links the day’s task with that product', {}, 'task-1'],
    [
      'does not link a task with another product',
      { plannedProducts: [{ productId: 'product-2' }] },
      null,
    ],
    ['does not link another day’s task', { dueDate: getRelativeDate(7) }, null],
  ])('a record that starts from a plot %s', async (_, taskFields, expectedTaskId) => {
    const app = createApp({ tasks: [{ ...SPRAYING_TASK, ...taskFields }] });
    await app.launch({ path: 'sprays/form?plotId=plot-1' });

    await pressControl('Add a product');
    await pressControl(/Bordeaux mixture/, 'radio');
    await pressControl('Save record');

    await expectRequestBodies(app, 'POST /sprays', [{ plots: [{ taskId: expectedTaskId }] }]);
  });

  test('an unsent record restricts its plot', async () => {
    const app = createApp({ tasks: [SPRAYING_TASK] });
    await app.launch({ path: 'tasks/task-1' });
    await screen.findByText('Bordeaux mixture');
    await screen.findByText('North Slope');
    await app.setOffline(true);

    await pressControl(/Record a spray/);
    await pressControl('Save record');

    await screen.findByText('Open the spray record');
    expect(screen.getByText(/^No entry until/)).toBeOnTheScreen();
  });

  test('an unsent record restricts its plot although the register failed to load', async () => {
    const app = createApp();
    app.api.refuse('GET /sprays', { status: 500, code: 'internal_error' });
    app.api.refuse('POST /sprays', { status: 429, code: 'rate_limited' });
    await app.launch({ path: 'plots/plot-1' });

    await pressControl('Record a spray');
    await pressControl('Add a product');
    await pressControl(/Bordeaux mixture/, 'radio');
    await pressControl('Save record');

    expect(await screen.findByText(/^Sprayed .* · Harvest from/)).toBeOnTheScreen();
  });

  test('an empty record names what is missing', async () => {
    await createApp().launch({ path: 'sprays/form' });

    await pressControl('Save record');

    expect(await screen.findByText('Choose at least one plot.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one product.')).toBeOnTheScreen();
  });

  test('a start time after the end time is on the previous day', async () => {
    const app = createApp({
      sprays: [{ id: 'spray-1', note: 'Night', sprayedAt: Date.parse('2020-08-10T02:00Z') }],
    });
    await app.launch({ path: 'sprays/form?sprayId=spray-1' });

    await pressControl(/^Started at/);
    await fireEvent.changeText(screen.getByLabelText('Picker'), '22:00');
    await pressControl('Save record');

    await expectRequestBodies(app, 'PATCH /sprays/:id', [
      { startedAt: Date.parse('2020-08-09T22:00Z') },
    ]);
  });

  test('an edit sends only the changed field', async () => {
    const app = createApp({ sprays: [{ id: 'spray-1' }] });
    await app.launch({ path: 'sprays/form?sprayId=spray-1' });

    await fillField('Operator', 'Inês Faria');
    await pressControl('Save record');

    await screen.findByText('Spray recorded');
    expect(app.api.listRequests('PATCH /sprays/:id')[0]?.body).toEqual({
      operatorName: 'Inês Faria',
    });
  });

  test('the register opens a record', async () => {
    await createApp({ sprays: [{}] }).launch({ path: 'sprays' });

    await pressControl(/Bordeaux mixture/);

    expect(await screen.findByText('Rui Santos')).toBeOnTheScreen();
  });

  test('the register opens the report of its plot', async () => {
    const app = createApp({ sprays: [{}] });
    app.api.respond('GET /reports/sprays', buildSprayReport);
    await app.launch({ path: 'sprays?plotId=plot-1' });

    await pressControl('Report');

    await screen.findByText('Share PDF');
    expect(app.api.listRequests('GET /reports/sprays')[0]?.params.plotId).toBe('plot-1');
  });

  test('a copper total above the limit says by how much', async () => {
    const app = createApp();
    const total = {
      plotId: 'plot-1',
      plotName: 'North Slope',
      totalKgPerHa: 29.5,
      limitKgPerHa: 28,
      seasons: [],
    };
    app.api.respond('GET /copper-totals', () => ({ items: [total], nextCursor: null }));

    await app.launch({ path: 'sprays?view=copper' });

    expect(await screen.findByText(/^1\.5\skg\/ha over the limit$/)).toBeOnTheScreen();
  });
});

describe('products', () => {
  test('a product needs both intervals', async () => {
    await createApp().launch({ path: 'products/form' });

    await fillField('Name', 'Sulphur');
    await pressControl('Save');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
  });

  test('a product shows its authorisation number', async () => {
    await createApp().launch({ path: 'sprays?view=products' });

    await pressControl(/Bordeaux mixture/);

    expect(await screen.findByText('AV 0457')).toBeOnTheScreen();
  });
});
