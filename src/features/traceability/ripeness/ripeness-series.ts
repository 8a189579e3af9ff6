import type { ChartValue } from '@/components';
import type { Sample } from '@/core/api';
import { addDays, countDaysBetween } from '@/core/format';

export type SampleMeasure = 'sugar' | 'ph' | 'acidity';

export function listDays(firstDate: string, lastDate: string): { date: string }[] {
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) => ({
    date: addDays(firstDate, index),
  }));
}

/** Returns the mean of each sampled day, with the day's index counted from `firstDate`. */
export function listDailyMeans(
  samples: Sample[],
  measure: SampleMeasure,
  firstDate: string,
): { index: number; value: number }[] {
  return [...new Set(samples.map(({ date }) => date))].flatMap((date) => {
    const values = samples.flatMap((sample) =>
      sample.date === date ? (sample[measure] ?? []) : [],
    );
    const sum = values.reduce((total, value) => total + value, 0);
    return values.length > 0
      ? { index: countDaysBetween(firstDate, date), value: sum / values.length }
      : [];
  });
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
