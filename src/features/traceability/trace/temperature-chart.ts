import type { ChartRange, ChartSeries } from '@/components';
import type { TemperaturePoint, TripTemperature } from '@/core/api';
import { type Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';

const MAX_POINT_COUNT = 240;

export function formatCelsius(value: number, formatter: Formatter): string {
  return `${formatter.formatNumber(value, 1, 1)}\u00A0°C`;
}

export function describeTemperature(
  { min, max, mean }: TripTemperature,
  t: Translate,
  formatter: Formatter,
): string {
  return t('trace.temperatureRange', {
    min: formatCelsius(min, formatter),
    max: formatCelsius(max, formatter),
    mean: formatCelsius(mean, formatter),
  });
}

/** Distributes `points` over even slots of their median interval, so that an outage leaves a gap. */
export function buildTemperatureChart(
  points: TemperaturePoint[],
  t: Translate,
  formatter: Formatter,
) {
  const startTs = points[0]?.ts ?? 0;
  const durationMs = (points.at(-1)?.ts ?? 0) - startTs;
  const intervals = points
    .slice(1)
    .map(({ ts }, index) => ts - (points[index]?.ts ?? ts))
    .sort((left, right) => left - right);
  const slotMs = Math.max(
    intervals[Math.floor((intervals.length - 1) / 2)] ?? 1,
    durationMs / MAX_POINT_COUNT,
  );
  const slots = Array.from(
    { length: Math.round(durationMs / slotMs) + 1 },
    (): TemperaturePoint[] => [],
  );
  points.forEach((point) => slots[Math.round((point.ts - startTs) / slotMs)]?.push(point));

  const mapSlots = (aggregate: (slot: TemperaturePoint[]) => number) =>
    slots.map((slot) => (slot.length > 0 ? aggregate(slot) : null));
  const series: ChartSeries[] = [
    {
      label: t('trace.temperature'),
      color: 'sensor',
      values: mapSlots((slot) => slot.reduce((sum, { mean }) => sum + mean, 0) / slot.length),
    },
  ];
  const range: ChartRange = {
    label: t('trace.range'),
    color: 'sensor',
    minimums: mapSlots((slot) => Math.min(...slot.map(({ min }) => min))),
    maximums: mapSlots((slot) => Math.max(...slot.map(({ max }) => max))),
  };
  return {
    series,
    range,
    axisLabels: slots.map((_, index) => ({
      index,
      label: formatter.formatTime(startTs + index * slotMs),
    })),
  };
}
