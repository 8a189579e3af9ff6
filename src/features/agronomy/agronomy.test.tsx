import { screen, waitFor } from '@testing-library/react-native';

import type { PlotAdvice, PlotForecast, Risk } from '@/core/api';
import {
  buildAdvice,
  buildForecast,
  buildRisk,
  buildSprayWindow,
  buildStageForecast,
} from '@dev/fake-api/records/agronomy';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildPlot, servePlot } from '@dev/fake-api/records/vineyard';
import { pressControl, TestApp } from '@tests/render-app';

import { findDistinctRisk } from './risks';

async function launchWithAdvice(path: string, fields: Partial<PlotAdvice> = {}) {
  const app = new TestApp();
  const advice = buildAdvice(fields);
  servePlot(app.api);
  app.api.respond('GET /plots/:id/advice', () => advice);
  const tasks = app.api.addResource('/tasks', buildTask);
  await app.launch({ path });
  return tasks;
}

async function launchWithForecast(
  path: string,
  getFields: (asOf: unknown) => Partial<PlotForecast> | undefined,
) {
  const app = new TestApp();
  servePlot(app.api);
  app.api.respond('GET /plots/:id/forecast', ({ params }) => buildForecast(getFields(params.asOf)));
  await app.launch({ path });
}

describe('risks', () => {
  test('plot detail shows the reason of the most urgent risk', async () => {
    const frost = buildRisk({ kind: 'frost', level: 'high', message: 'A low of −3 °C.' });
    await launchWithAdvice('plots/plot-1', { risks: [buildRisk(), frost] });

    expect(await screen.findByText('A low of −3 °C.')).toBeOnTheScreen();
  });

  test('an unknown risk is not summarized as low', async () => {
    const risks = [buildRisk({ kind: 'frost', level: 'low' }), buildRisk({ level: 'unknown' })];
    await launchWithAdvice('plots/plot-1', { risks });

    expect(await screen.findByText('Unknown')).toBeOnTheScreen();
  });

  test('one tap plans a treatment for the day before the forecast rain', async () => {
    const tasks = await launchWithAdvice('plots/plot-1/advice');

    await pressControl('Create task');

    await waitFor(() =>
      expect(tasks).toMatchObject([
        {
          plotId: 'plot-1',
          type: 'spraying',
          dueDate: getRelativeDate(2),
          note: buildRisk().message,
        },
      ]),
    );
  });

  test('a planned risk opens its task instead of planning another', async () => {
    await launchWithAdvice('plots/plot-1/advice');
    await pressControl('Create task');

    await pressControl('Open planned task');

    expect(
      await screen.findByRole('heading', { name: 'Treat against downy mildew' }),
    ).toBeOnTheScreen();
  });

  test('the At risk filter follows a risk that arises while it is selected', async () => {
    const app = new TestApp();
    const plots = app.api.addResource('/plots', buildPlot, [
      { name: 'Block A', risks: [buildRisk()] },
      { name: 'Block B' },
    ]);
    await app.launch({ path: 'plots' });
    await pressControl('At risk · 1', 'checkbox');
    expect(screen.queryByText('Block B')).toBeNull();

    plots[1]!.risks = [buildRisk()];
    await app.publishEvent({ type: 'refresh', topic: 'weather' });

    expect(await screen.findByText('Block B')).toBeOnTheScreen();
  });
});

describe('a mildew on most plots', () => {
  const powderyMildew = buildRisk({ kind: 'powdery_mildew', level: 'high' });

  async function launchWithRisks(...risksByPlot: Risk[][]) {
    const app = new TestApp();
    const plots = risksByPlot.map((risks, index) => ({ name: `Block ${index + 1}`, risks }));
    app.api.addResource('/plots', buildPlot, plots);
    await app.launch({ path: 'plots' });
    await screen.findByText('Block 1');
  }

  test('is stated once instead of on each plot', async () => {
    await launchWithRisks([powderyMildew], [powderyMildew], [powderyMildew], []);

    expect(screen.getByRole('button', { name: /Powdery mildew/ })).toHaveTextContent(
      /Raised risk on 3 of 4 plots/,
    );
  });

  test('leaves the badge to the risk that distinguishes a plot', async () => {
    await launchWithRisks([powderyMildew, buildRisk()], [powderyMildew], [powderyMildew]);

    expect(screen.getByRole('button', { name: /Block 1/ })).toHaveTextContent(/Downy mildew/);
  });
});

test('a frost on every plot keeps its badge', () => {
  const frost = buildRisk({ kind: 'frost' });
  const plot = buildPlot({ risks: [frost] });

  expect(findDistinctRisk(plot, [plot, plot, plot])).toBe(frost);
});

describe('spray windows', () => {
  const path = 'plots/plot-1/advice?topic=spraying';

  test('a window shows its wind and Delta T', async () => {
    await launchWithAdvice(path);

    expect(await screen.findByText('Wind up to 9 km/h · Delta T up to 5.5')).toBeOnTheScreen();
  });

  test('a window that has ended is not offered', async () => {
    await launchWithAdvice(path, { sprayWindows: [buildSprayWindow({ startsAt: 0, endsAt: 1 })] });

    expect(await screen.findByText('No window in the next 3 days')).toBeOnTheScreen();
  });
});

test('the water deficit is shown beside the soil moisture', async () => {
  await launchWithAdvice('plots/plot-1', {
    waterBalance: {
      deficitMm: 86,
      cropCoefficient: 0.7,
      missingDayCount: 0,
      last7Days: { rainMm: 2, useMm: 27 },
      next7Days: null,
      days: [{ date: getRelativeDate(-1), source: 'grid', rainMm: 0, useMm: 4, deficitMm: 86 }],
    },
    soilMoisture: [
      {
        deviceId: 'device-1',
        deviceName: 'Soil probe 1',
        metric: 'moisture',
        value: 27,
        unit: '%',
        ts: Date.now(),
      },
    ],
  });

  await pressControl(/86 mm deficit · soil at 27%/);

  expect(await screen.findByLabelText(/water deficit.*now 86 mm/)).toBeOnTheScreen();
  expect(screen.getByText('Soil probe 1')).toBeOnTheScreen();
});

describe('forecast', () => {
  test('the stage card shows the harvest window', async () => {
    await launchWithForecast('plots/plot-1', () => ({
      harvest: buildStageForecast(89, '2026-10-12'),
    }));

    expect(await screen.findByText('4 Oct – 20 Oct')).toBeOnTheScreen();
  });

  test('a stage without a model says why it has no date', async () => {
    await launchWithForecast('plots/plot-1/forecast', () => ({}));

    expect(await screen.findAllByText(/^No date: this plot has no earlier record/)).toHaveLength(4);
  });

  test('the next stage that is still ahead leads the screen', async () => {
    await launchWithForecast('plots/plot-1/forecast', () => ({
      stages: [
        buildStageForecast(65, getRelativeDate(-40)),
        buildStageForecast(81, getRelativeDate(12)),
      ],
    }));

    expect(await screen.findByText('Next · Veraison')).toBeOnTheScreen();
  });

  test("last season's stage is compared with the forecast of 30 days before it", async () => {
    const forecastsByDate: Record<string, Partial<PlotForecast>> = {
      '2025-12-31': { stages: [buildStageForecast(65, '2025-06-10', { basis: 'observed' })] },
      '2025-05-11': { stages: [buildStageForecast(65, '2025-06-07')] },
    };
    await launchWithForecast('plots/plot-1/forecast', (asOf) =>
      asOf ? forecastsByDate[String(asOf)] : { asOf: '2026-05-01' },
    );

    expect(await screen.findByText('3 days early')).toBeOnTheScreen();
  });
});
