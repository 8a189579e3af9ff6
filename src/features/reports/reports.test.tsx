import { screen, waitFor } from '@testing-library/react-native';

import { Formatter } from '@/core/format';
import {
  buildSensorReportPage,
  buildSprayReport,
  buildTransportReport,
  buildVineyardReport,
} from '@dev/fake-api/records/reports';
import { fillField, pressControl, TestApp } from '@tests/render-app';
import { testPlatform } from '@tests/test-platform';

import { formatFraction } from './content/report-content';
import { resolvePreset } from './period/periods';

async function openReport(kind: string, respond: Parameters<TestApp['api']['respond']>[1]) {
  const app = new TestApp();
  const documents = {
    ...testPlatform.documents,
    sharePdf: jest.fn(testPlatform.documents.sharePdf),
    downloadFile: jest.fn(testPlatform.documents.downloadFile),
  };
  app.api.respond(`GET /reports/${kind}`, respond);
  await app.launch({ path: `reports/${kind}`, platform: { documents } });
  return { app, documents };
}

test.each([
  ['last7Days', '2024-02-28', '2024-03-05'],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['lastYear', '2023-01-01', '2023-12-31'],
  ['thisSeason', '2023-07-01', '2024-03-05'],
  ['lastSeason', '2022-07-01', '2023-06-30'],
] as const)('%s runs from %s to %s in a southern vineyard', (preset, from, to) => {
  expect(resolvePreset(preset, '2024-03-05', '2020-07-01')).toEqual({ from, to });
});

test('a rate just below 1 is not rounded to 100%', () => {
  expect(formatFraction(0.9999, new Formatter('en', 'en-GB', 'UTC'))).toBe('99.9%');
});

test('the hub offers a field worker no transport report', async () => {
  await new TestApp({ role: 'field' }).launch({ path: 'reports' });

  expect(await screen.findByText('Vineyard season')).toBeOnTheScreen();
  expect(screen.queryByText(/by driver, vehicle/)).toBeNull();
});

test('the transport PDF has the figures of the screen', async () => {
  const { documents } = await openReport('transport', () => buildTransportReport());
  await screen.findByText('3 of 4 delivered');

  await pressControl('Share PDF');

  await waitFor(() =>
    expect(documents.sharePdf.mock.lastCall?.[0].html).toContain('3 of 4 delivered'),
  );
});

test('a period without trips has no PDF', async () => {
  await openReport('transport', () => buildTransportReport({ tripCount: 0 }));

  expect(await screen.findByText('No trips in this period')).toBeOnTheScreen();
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('an empty report leads to the form that fills it', async () => {
  await openReport('sensors', () => ({ ...buildSensorReportPage('Probe 1', null), items: [] }));

  await pressControl('Add a device');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a custom period of over a year is refused', async () => {
  await openReport('transport', () => buildTransportReport());
  await pressControl('Last 30 days');
  await pressControl(/Choose dates/, 'radio');
  await pressControl(/^First day/);
  await fillField('Picker', '2020-01-01');

  await pressControl('Use these dates');

  expect(await screen.findByText('Choose at most 366 days.')).toBeOnTheScreen();
});

test('a season without weather says so', async () => {
  await openReport('vineyard', buildVineyardReport);

  expect(await screen.findByText('No weather data')).toBeOnTheScreen();
});

test('the register has a row for each plot of a spray', async () => {
  await openReport('sprays', buildSprayReport);

  expect(await screen.findAllByText('AV-0412')).toHaveLength(2);
});

test('the register exports its period as a spreadsheet', async () => {
  const { documents } = await openReport('sprays', buildSprayReport);
  await pressControl('Excel / CSV');

  await pressControl('Share file');

  await waitFor(() =>
    expect(documents.downloadFile.mock.lastCall?.[0]).toMatch(
      /exports\/sprays\?from=[\d-]+&to=[\d-]+&format=xlsx$/,
    ),
  );
});

test('the sensor report includes the devices of every page', async () => {
  await openReport('sensors', ({ params }) =>
    params.cursor
      ? buildSensorReportPage('Probe 11', null)
      : buildSensorReportPage('Probe 1', 'next'),
  );

  expect(await screen.findByText('Probe 11')).toBeOnTheScreen();
});
