import { Formatter } from '@/core/format';

import { buildTemperatureChart } from './temperature-chart';

const HOUR_MS = 3_600_000;
const formatter = new Formatter('en', 'en-GB', 'UTC');

test('a sensor outage leaves a gap in the temperature chart', () => {
  const points = [0, 1, 2, 5].map((hour) => ({
    ts: hour * HOUR_MS,
    min: 12,
    max: 12,
    mean: 12,
    readingCount: 1,
  }));

  expect(buildTemperatureChart(points, String, formatter).series[0]?.values).toEqual([
    12,
    12,
    12,
    null,
    null,
    12,
  ]);
});
