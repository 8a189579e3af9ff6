/** Turns a plot's analysis into the evenly spaced values that the charts draw. */

import type { AxisLabel, ChartValue } from '@/components';
import type { AnalysisDay, PhenologyRecord, PlotAnalysis, WeatherTotals } from '@/core/api';
import { addDays, countDaysBetween, type Formatter } from '@/core/format';

export const ANALYSIS_PERIODS = ['week', 'month', 'season'] as const;
export type AnalysisPeriod = (typeof ANALYSIS_PERIODS)[number];

export interface AnalysisProps {
  analysis: PlotAnalysis;
  period: AnalysisPeriod;
}

export interface StagePoint {
  /** Days since the start of the season. */
  index: number;
  bbch: number;
}

const DAY_COUNTS = { week: 7, month: 30 };
/** A season's charts end this long after today, so that the elapsed days get most of the width. */
const LOOKAHEAD_DAY_COUNT = 60;
const MAX_DAY_LABEL_SPAN = 45;
const MIN_MARKER_DISTANCE_DAYS = 28;
/** Budburst, flowering and veraison. */
const KEY_STAGES = [9, 65, 81];

export function getTotals({ analysis, period }: AnalysisProps): WeatherTotals {
  return { week: analysis.last7Days, month: analysis.last30Days, season: analysis.season }[period];
}

/** A week or a month ends yesterday, since today has not been observed yet. */
export function listPeriodDays({ analysis, period }: AnalysisProps): AnalysisDay[] {
  const { days, today, seasonStart } = analysis;
  if (period === 'season') {
    const lastDay = addDays(today, LOOKAHEAD_DAY_COUNT);
    return days.filter(({ date }) => date >= seasonStart && date <= lastDay);
  }
  const firstDay = addDays(today, -DAY_COUNTS[period]);
  return days.filter(({ date }) => date >= firstDay && date < today);
}

/** A missing value stays a gap and adds nothing to the later sums. */
export function accumulateValues(values: ChartValue[]): ChartValue[] {
  let sum = 0;
  return values.map((value) => (value === null ? null : (sum += value)));
}

/** Returns the previous season's degree days from the first of `days` on. */
export function listPreviousSums(analysis: PlotAnalysis, days: AnalysisDay[]): ChartValue[] {
  const firstDay = days[0]?.date ?? analysis.seasonStart;
  const dayBefore = analysis.days.find(({ date }) => date === addDays(firstDay, -1));
  const baseline =
    firstDay <= analysis.seasonStart ? 0 : (dayBefore?.previousCumulativeGdd ?? null);
  const isComparable = baseline !== null && firstDay >= analysis.seasonStart;
  return days.map(({ previousCumulativeGdd: sum }) =>
    isComparable && sum !== null ? sum - baseline : null,
  );
}

/**
 * Returns the season's degree days from today on: by the weather forecast, and after its last day
 * by what the previous season added over the same days.
 */
export function listProjectedSums(days: AnalysisDay[]): ChartValue[] {
  const lastDay = days.filter((day) => day.forecastCumulativeGdd !== null).at(-1);
  const { forecastCumulativeGdd: lastSum = null, previousCumulativeGdd: lastPreviousSum = null } =
    lastDay ?? {};
  if (!lastDay || lastSum === null || lastPreviousSum === null) {
    return days.map((day) => day.forecastCumulativeGdd);
  }
  return days.map(({ date, forecastCumulativeGdd, previousCumulativeGdd }) =>
    date > lastDay.date && previousCumulativeGdd !== null
      ? lastSum + previousCumulativeGdd - lastPreviousSum
      : forecastCumulativeGdd,
  );
}

/** Sums consecutive groups of `groupSize` values. A group without any value stays a gap. */
export function sumGroups(values: ChartValue[], groupSize: number): ChartValue[] {
  return Array.from({ length: Math.ceil(values.length / groupSize) }, (_, index) => {
    const group = values.slice(index * groupSize, (index + 1) * groupSize);
    const numbers = group.filter((value) => value !== null);
    return numbers.length > 0 ? numbers.reduce((sum, value) => sum + value) : null;
  });
}

export function hasValues({ values }: { values: ChartValue[] }): boolean {
  return values.some((value) => value !== null);
}

/** `records` are oldest first. */
export function listStagePoints(records: PhenologyRecord[], seasonStart: string): StagePoint[] {
  return records.map(({ date, bbch }) => ({ index: countDaysBetween(seasonStart, date), bbch }));
}

/** Returns `length` values on straight lines through `points`, and `null` outside them. */
export function interpolatePoints(
  points: { index: number; value: number }[],
  length: number,
): ChartValue[] {
  return Array.from({ length }, (_, index) => {
    const previous = points.filter((point) => point.index <= index).at(-1);
    const next = points.find((point) => point.index >= index);
    if (!previous || !next) {
      return null;
    }
    const fraction = (index - previous.index) / (next.index - previous.index || 1);
    return previous.value + fraction * (next.value - previous.value);
  });
}

export function interpolateStages(points: StagePoint[], dayCount: number): ChartValue[] {
  return interpolatePoints(
    points.map(({ index, bbch }) => ({ index, value: bbch })),
    dayCount,
  );
}

/** Returns the latest point and the key stages, as far as their labels do not overlap. */
export function selectLabeledPoints(points: StagePoint[]): StagePoint[] {
  const candidates = [
    ...points.slice(-1),
    ...points.filter(({ bbch }) => KEY_STAGES.includes(bbch)),
  ];
  const selected: StagePoint[] = [];
  for (const point of candidates) {
    if (selected.every(({ index }) => Math.abs(index - point.index) >= MIN_MARKER_DISTANCE_DAYS)) {
      selected.push(point);
    }
  }
  return selected;
}

/** Labels each of a few `dates`, and the first of each month among many. */
export function buildDateLabels(dates: string[], formatter: Formatter): AxisLabel[] {
  const [firstDate = '', lastDate = ''] = [dates[0], dates.at(-1)];
  if (countDaysBetween(firstDate, lastDate) <= MAX_DAY_LABEL_SPAN) {
    const style = dates.length > DAY_COUNTS.week ? 'short' : 'shortWeekday';
    return dates.map((date, index) => ({ index, label: formatter.formatDate(date, style) }));
  }
  return dates.flatMap((date, index) =>
    date.slice(0, 7) === dates[index - 1]?.slice(0, 7)
      ? []
      : { index, label: formatter.formatDate(date, 'shortMonth') },
  );
}
