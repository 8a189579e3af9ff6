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
