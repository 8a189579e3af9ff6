/** Prepares the buckets of a series for drawing. */

import type { AxisLabel, ChartValue } from '@/components';
import type { ChartRange, SeriesChartPoint } from '@/core/api';
import type { Formatter } from '@/core/format';

export const HOUR_MS = 3_600_000;
/** The day on which daylight saving time starts has 23 hours. */
const MIN_DAY_MS = 23 * HOUR_MS;

/** The period of one bar in the chart of a counter or a state. */
export const TOTAL_PERIODS = { '24h': 'hour', '7d': 'day', '30d': 'day', '1y': 'month' } as const;

const RANGE_HOURS = [
  ['24h', 24],
  ['7d', 7 * 24],
  ['30d', 30 * 24],
] as const;

/** Returns the shortest range that reaches `ageMs` into the past, or else the longest one. */
export function findCoveringRange(ageMs: number): ChartRange {
  return RANGE_HOURS.find(([, hours]) => ageMs < hours * HOUR_MS)?.[0] ?? '1y';
}

/**
 * Interpolates across runs of at most `maxGapLength` empty buckets, which occur when a device
 * reports less often than once a bucket. Longer gaps are outages and remain.
 */
export function interpolateShortGaps(values: ChartValue[], maxGapLength: number): ChartValue[] {
  const result = [...values];
  let previous: { index: number; value: number } | undefined;
  for (const [index, value] of values.entries()) {
    if (value === null) {
      continue;
    }
    if (previous && index - previous.index - 1 <= maxGapLength) {
      const slope = (value - previous.value) / (index - previous.index);
      for (let offset = 1; previous.index + offset < index; offset++) {
        result[previous.index + offset] = previous.value + slope * offset;
      }
    }
    previous = { index, value };
  }
  return result;
}

/** Returns how many consecutive buckets can be empty while the device counts as online. */
export function getMaxGapLength(
  [point]: SeriesChartPoint[],
  offlineTimeoutMinutes: number,
): number {
  return point ? Math.ceil((offlineTimeoutMinutes * 60_000) / (point.endTs - point.ts)) - 1 : 0;
}

export type TotalPoint = Required<Omit<SeriesChartPoint, 'min' | 'mean' | 'max'>>;

/** Returns one point per bar. The days of a year are summed by month. */
export function listTotals(
  points: SeriesChartPoint[],
  range: ChartRange,
  formatter: Formatter,
): TotalPoint[] {
  const totals = new Map<string | number, TotalPoint>();
  for (const { ts, endTs, readingCount, increase = 0, runningMs = 0, downtimeMs = 0 } of points) {
    const key = TOTAL_PERIODS[range] === 'month' ? formatter.toDate(ts).slice(0, 7) : ts;
    const total = totals.get(key);
    totals.set(key, {
      ts: total?.ts ?? ts,
      endTs,
      readingCount: readingCount + (total?.readingCount ?? 0),
      increase: increase + (total?.increase ?? 0),
      runningMs: runningMs + (total?.runningMs ?? 0),
      downtimeMs: downtimeMs + (total?.downtimeMs ?? 0),
    });
  }
  return [...totals.values()];
}

type Bucket = Pick<SeriesChartPoint, 'ts' | 'endTs'>;

/** Captures the hour of `15:00` or `3:00 PM`. */
const FULL_HOUR_PATTERN = /(\d+)\D00/;
const AXIS_DATE_STYLES = { '7d': 'shortWeekday', '30d': 'short', '1y': 'shortMonth' } as const;

/** Labels the buckets that start every third hour, a day or a month, as suits `range`. */
export function listAxisLabels(
  buckets: Bucket[],
  range: ChartRange,
  formatter: Formatter,
): AxisLabel[] {
  if (range === '24h') {
    return buckets
      .map(({ ts }, index) => ({ index, label: formatter.formatTime(ts) }))
      .filter(({ label }) => Number(FULL_HOUR_PATTERN.exec(label)?.[1]) % 3 === 0);
  }
  const labels = buckets.map(({ ts }) =>
    formatter.formatDate(formatter.toDate(ts), AXIS_DATE_STYLES[range]),
  );
  const starts = labels
    .map((label, index) => ({ index, label }))
    .filter(({ index, label }) => label !== labels[index - 1]);
  // With several buckets per label, the first period may be partial and too narrow for its label.
  return starts.length < labels.length ? starts.slice(1) : starts;
}

export function formatBucket({ ts, endTs }: Bucket, formatter: Formatter): string {
  return endTs - ts >= MIN_DAY_MS
    ? formatter.formatDate(formatter.toDate(ts), 'withWeekday')
    : `${formatter.formatDateTime(ts)} – ${formatter.formatTime(endTs)}`;
}

export function formatTotalPeriod(bucket: Bucket, range: ChartRange, formatter: Formatter): string {
  return TOTAL_PERIODS[range] === 'month'
    ? formatter.formatDate(formatter.toDate(bucket.ts), 'monthAndYear')
    : formatBucket(bucket, formatter);
}
