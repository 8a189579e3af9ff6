import { Formatter } from '@/core/format';
import { addTranslations, translate } from '@/core/i18n';
import {
  buildAlert,
  buildChartPoint,
  buildDevice,
  buildReadingEvent,
  buildSeries,
  METRIC_SUGGESTIONS,
  SERIES_ID,
} from '@dev/fake-api/records/iot';

import {
  getMaxGapLength,
  HOUR_MS,
  interpolateShortGaps,
  listAxisLabels,
  listTotals,
} from './chart-points';
import { sortIntoSections } from './device-list';
import { deviceSchema } from './devices.schema';
import { translations } from './locales';
import { getMetricLabel, listLikelyMetrics } from './metrics';
import { applyReadings, exceedsPeak } from './readings';
import { SensorFormatter } from './sensor-formatter';
import { buildCurlCommand, buildSampleReading } from './setup-steps';

addTranslations(translations);
const formatter = new Formatter('en', 'en-GB', 'UTC');
const sensorFormatter = new SensorFormatter(formatter, translate);

describe('metrics', () => {
  test.each([
    ['daily_rainfall', 'Rainfall'],
    ['Daily Rainfall', 'Rainfall'],
    ['battery_level_2', 'Battery 2'],
    ['dissolved_O2', 'Dissolved O2'],
  ])('%s is labelled %s', (metric, expected) => {
    expect(getMetricLabel(metric, translate)).toBe(expected);
  });

  test('a reported metric is suggested once, with its own unit', () => {
    const series = [buildSeries({ metric: 'Temperature', unit: '°F' })];

    expect(listLikelyMetrics('tank', series, METRIC_SUGGESTIONS)).toEqual([
      { metric: 'Temperature', unit: '°F' },
    ]);
  });

  test.each([
    [0.992, '', '0.992'],
    [27.04, '%', '27%'],
    [12840.4, 'L', '12,840\u00a0L'],
  ])('the value %d with unit "%s" reads %s', (value, unit, expected) => {
    expect(sensorFormatter.formatValue(value, unit)).toBe(expected);
  });
});

describe('live readings', () => {
  test('a reading does not replace a newer fetched value', () => {
    const readings = { [SERIES_ID]: buildReadingEvent({ ts: 1, value: 99 }) };

    expect(applyReadings(buildDevice(), readings).series[0]?.latestValue).toBe(17.4);
  });

  test('a device that went offline after its last live reading stays offline', () => {
    const device = buildDevice({ status: 'offline', lastSeen: 1000 });

    expect(
      applyReadings(device, { [SERIES_ID]: buildReadingEvent({ receivedAt: 1000 }) }).status,
    ).toBe('offline');
  });

  test('the peak of an alert below a minimum is its lowest value', () => {
    const alert = buildAlert({ direction: 'below', peakValue: 1 });

    expect([exceedsPeak(alert, 0), exceedsPeak(alert, 2)]).toEqual([true, false]);
  });
});

test('the list orders alerts, offline devices, groups and ungrouped devices', () => {
  const devices = [
    buildDevice({ id: 'ungrouped' }),
    buildDevice({ id: 'winery', groupName: 'Winery' }),
    buildDevice({ id: 'plot', linkName: 'North Slope' }),
    buildDevice({ id: 'offline', status: 'offline' }),
    buildDevice({ id: 'alerting', groupName: 'Winery' }),
  ];

  const sortedIds = sortIntoSections(devices, new Set(['alerting'])).map(({ id }) => id);

  expect(sortedIds).toEqual(['alerting', 'offline', 'plot', 'winery', 'ungrouped']);
});

describe('charts', () => {
  test('a short gap is interpolated and an outage stays empty', () => {
    expect(interpolateShortGaps([null, 1, null, 3, null, null, 6], 1)).toEqual([
      null,
      1,
      2,
      3,
      null,
      null,
      6,
    ]);
  });

  test.each([
    [15, 0],
    [45, 2],
  ])('a timeout of %d minutes tolerates %d empty quarter hours', (timeoutMinutes, expected) => {
    expect(getMaxGapLength([buildChartPoint({ endTs: HOUR_MS / 4 })], timeoutMinutes)).toBe(
      expected,
    );
  });

  test('a year of daily totals is summed by month in the company time zone', () => {
    const points = ['2026-01-31', '2026-02-01', '2026-02-02'].map((date) =>
      buildChartPoint({ ts: Date.parse(`${date}T00:00+13:00`), increase: 5 }),
    );

    const totals = listTotals(points, '1y', new Formatter('en', 'en-GB', 'Pacific/Auckland'));

    expect(totals.map(({ increase }) => increase)).toEqual([5, 10]);
  });

  test('the axis of a day labels full local hours, also at a half-hour offset', () => {
    const points = [0, 1, 2, 3].map((quarter) =>
      buildChartPoint({ ts: (9 + quarter / 4) * HOUR_MS }),
    );

    expect(listAxisLabels(points, '24h', new Formatter('en', 'en-GB', 'Asia/Kolkata'))).toEqual([
      { index: 2, label: '15:00' },
    ]);
  });
});

describe('set-up', () => {
  test('the sample reading is within the threshold', () => {
    const device = buildDevice({ thresholds: [{ metric: 'temperature', max: -18, unit: '°C' }] });

    expect(buildSampleReading(device, [])).toEqual({
      metric: 'temperature',
      value: -18,
      unit: '°C',
    });
  });

  test('the sample reading of a machine state is 1', () => {
    const device = buildDevice({ thresholds: [{ metric: 'running', min: 1 }] });

    expect(buildSampleReading(device, []).value).toBe(1);
  });

  test('an apostrophe in a metric stays inside the quoted curl body', () => {
    const command = buildCurlCommand({
      apiUrl: 'https://api.example',
      token: 'token',
      sampleReading: { metric: "niveau d'eau", value: 1 },
    });

    expect(command).toContain(`-d '{"metric":"niveau d'\\''eau","value":1}'`);
  });

  test('a DevEUI is accepted as printed on a label', () => {
    expect(deviceSchema.shape.devEui.parse('a8:40:41 00-01 81 c0 61')).toBe('A84041000181C061');
  });
});
