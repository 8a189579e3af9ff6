import { screen, waitFor } from '@testing-library/react-native';

import type { PhenologyRecord } from '@/core/api';
import { buildDashboard } from '@dev/fake-api/records/dashboard';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import {
  buildAnalysis,
  buildPhenologyRecord,
  buildTotals,
  buildVineyardSummary,
  buildWeather,
  buildWeatherDay,
  servePlot,
} from '@dev/fake-api/records/vineyard';
import { fillField, pressControl, TestApp } from '@tests/render-app';

const HOUR_MS = 3_600_000;

async function launchWithRecords(path: string, records: Partial<PhenologyRecord>[]) {
  const app = new TestApp();
  servePlot(app.api, {}, records);
  await app.launch({ path });
  return app;
}

async function launchWithResponse(path: string, route: string, response: object) {
  const app = new TestApp();
  servePlot(app.api);
  app.api.respond(route, () => response);
  await app.launch({ path });
}

describe('phenology', () => {
  test('the next stage is saved for today without further input', async () => {
    const app = await launchWithRecords('plots/plot-1', [{ bbch: 79 }]);

    await pressControl('Record stage');
    await pressControl('Save record');

    await screen.findByText('Stage recorded');
    expect(app.api.listRequests('POST /phenology')[0]?.body).toMatchObject({
      plotId: 'plot-1',
      bbch: 81,
      percent: 50,
      date: getRelativeDate(0),
    });
  });

  async function saveStage19() {
    await pressControl('Record stage');
    await pressControl('Leaves', 'checkbox');
    await pressControl(/9 or more leaves/, 'radio');
    await pressControl('Save record');
  }

  test('a lower stage is not sent before it is confirmed', async () => {
    const app = await launchWithRecords('plots/plot-1', [{ bbch: 53 }]);

    await saveStage19();

    expect(await screen.findByText('Record a lower stage?')).toBeOnTheScreen();
    expect(app.api.listRequests('POST /phenology')).toEqual([]);
  });

  test('a higher stage of an earlier season needs no confirmation', async () => {
    await launchWithRecords('plots/plot-1', [{ bbch: 89, date: getRelativeDate(-200) }]);

    await saveStage19();

    expect(await screen.findByText('Stage recorded')).toBeOnTheScreen();
  });

  test('offline, a lower stage is confirmed although the plot was never opened', async () => {
    const app = await launchWithRecords('plots', [{ bbch: 53 }]);
    await screen.findByText('North Slope');
    await app.setOffline(true);
    await pressControl(/North Slope/);

    await saveStage19();

    expect(await screen.findByText('Record a lower stage?')).toBeOnTheScreen();
  });

  test('offline, the current stage is shown although the cached history lacks it', async () => {
    const app = await launchWithRecords('plots', [{ bbch: 79 }]);
    await pressControl(/North Slope/);
    await screen.findByText('Stage history');
    await pressControl('Back');
    servePlot(app.api, {}, [{ bbch: 81, date: getRelativeDate(0), percent: 35 }]);
    await app.publishEvent({ type: 'resync' });
    await screen.findByText('81 · Ripening begins');
    await app.setOffline(true);

    await pressControl(/North Slope/);

    expect(await screen.findByText('35% of plants')).toBeOnTheScreen();
  });

  test('an unsent record is the stage on the plot list', async () => {
    const app = await launchWithRecords('plots', [{ bbch: 79 }]);
    await pressControl(/North Slope/);
    await app.setOffline(true);

    await pressControl('Record stage');
    await pressControl('Save record');
    await screen.findByText(/Saved on this phone/);
    await pressControl('Back');

    expect(await screen.findByText('81 · Ripening begins')).toBeOnTheScreen();
  });

  test('a future date is refused', async () => {
    await launchWithRecords('plots/plot-1/stages', []);
    await pressControl('Record stage');

    await pressControl(/^Date/);
    await fillField('Picker', getRelativeDate(1));
    await pressControl('Save record');

    expect(await screen.findByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  test('a note survives closing the sheet and choosing to keep editing', async () => {
    await launchWithRecords('plots/plot-1/stages', []);
    await pressControl('Record stage');
    await fillField('Note', 'East rows');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('East rows');
  });

  test('a correction of an older record sends only the changed percentage', async () => {
    const app = await launchWithRecords('plots/plot-1/stages', [
      { bbch: 65 },
      { bbch: 53, date: getRelativeDate(-20) },
    ]);
    await pressControl(/Clusters visible/);
    await pressControl('Correct record');

    await fillField('Exact share', '63');
    await pressControl('Save record');

    await screen.findByText('Record corrected');
    expect(app.api.listRequests('PATCH /phenology/:id')[0]?.body).toEqual({ percent: 63 });
  });

  test('Undo restores a deleted record', async () => {
    const app = await launchWithRecords('phenology/record-1', [{ id: 'record-1' }]);
    await pressControl('More actions');

    await pressControl(/Delete/);
    await pressControl('Undo');

    await waitFor(() =>
      expect(app.api.listRequests('PATCH /phenology/record-1')[0]?.body).toEqual({
        deleted: false,
      }),
    );
  });
});

describe('weather', () => {
  const route = 'GET /plots/:id/weather';

  test('a failed refresh shows the age of the cached weather', async () => {
    const weather = buildWeather({
      weatherStatus: 'unavailable',
      fetchedAt: Date.now() - 5 * HOUR_MS,
    });
    await launchWithResponse('plots/plot-1', route, weather);

    expect(await screen.findByText(/the data from 5 hours ago/)).toBeOnTheScreen();
  });

  test('a server without a weather service says so', async () => {
    const weather = buildWeather({ weatherStatus: 'not_configured', fetchedAt: null, days: [] });
    await launchWithResponse('plots/plot-1', route, weather);

    expect(await screen.findByText(/Weather isn’t set up/)).toBeOnTheScreen();
  });

  test('a past day names its source', async () => {
    const days = [buildWeatherDay({ date: getRelativeDate(-1), source: 'device' })];
    await launchWithResponse('plots/plot-1/weather', route, buildWeather({ days }));

    await pressControl('Past 30 days', 'radio');

    expect(await screen.findByText(/Your weather station/)).toBeOnTheScreen();
  });
});

describe('analysis', () => {
  const launchAnalysis = (fields?: Parameters<typeof buildAnalysis>[0]) =>
    launchWithResponse('plots/plot-1/analysis', 'GET /plots/:id/analysis', buildAnalysis(fields));

  test('a shorter period shows its own degree days', async () => {
    await launchAnalysis();

    await pressControl('7 days', 'radio');

    expect(await screen.findByText('56.0')).toBeOnTheScreen();
  });

  test('missing days are reported beside the total', async () => {
    await launchAnalysis({ season: buildTotals({ missingDayCount: 3 }) });

    expect(await screen.findByText(/^3 days have no weather data/)).toBeOnTheScreen();
  });

  test('a season without temperatures has no degree day total', async () => {
    await launchAnalysis({ season: buildTotals({ gdd: null }) });

    expect(await screen.findByText('No weather data')).toBeOnTheScreen();
  });

  test('the stage chart ends at the latest record', async () => {
    await launchAnalysis({ stages: [buildPhenologyRecord({ bbch: 65 })] });

    expect(await screen.findByLabelText(/reaching 65 · Full flowering/)).toBeOnTheScreen();
  });

  test('choosing an earlier season requests its analysis', async () => {
    const app = new TestApp();
    const lastYear = new Date().getUTCFullYear() - 1;
    servePlot(app.api, { seasonStart: '2020-01-01' });
    await app.launch({ path: 'plots/plot-1/analysis' });

    await pressControl('Choose a season');
    await pressControl(new RegExp(`${lastYear} season`), 'radio');

    await waitFor(() =>
      expect(app.api.listRequests('GET /plots/:id/analysis').at(-1)?.params).toEqual({
        date: `${lastYear}-01-01`,
      }),
    );
  });
});

describe('dashboard', () => {
  const launchDashboard = (fields: Parameters<typeof buildVineyardSummary>[0]) =>
    launchWithResponse(
      'dashboard',
      'GET /dashboard',
      buildDashboard({ vineyard: buildVineyardSummary(fields) }),
    );

  test('the hero compares the season with last year', async () => {
    await launchDashboard({ seasonGdd: 1284.2, daysAhead: -6, gddCurve: [0, 500, 1284.2] });

    expect(
      await screen.findByRole('button', { name: /1,284\s*6 days behind last year/ }),
    ).toBeOnTheScreen();
  });

  test('the hero says when there is no weather', async () => {
    await launchDashboard({ seasonGdd: null });

    expect(await screen.findByText('No weather data')).toBeOnTheScreen();
  });
});
