import type { DeviceType, MetricSuggestion, Series } from '@/core/api';
import { isTranslationKey, type Translate } from '@/core/i18n';

export type MetricWithUnit = Pick<Series, 'metric' | 'unit'>;

/** The server ignores case and treats a space as an underscore. */
export function normalizeMetric(metric: string): string {
  return metric.toLowerCase().replaceAll(' ', '_');
}

/** True for the metric whose values are 0 for a stopped machine and 1 for a running one. */
export function isMachineState(metric: string): boolean {
  return normalizeMetric(metric) === 'running';
}

export function findByMetric<Item extends { metric: string }>(
  items: Item[],
  metric: string,
): Item | undefined {
  return items.find((item) => normalizeMetric(item.metric) === normalizeMetric(metric));
}

/** Translates a common metric, also with a channel suffix, and spells out any other name. */
export function getMetricLabel(metric: string, t: Translate): string {
  const [, name, channel] = /^(\w+?)(?:_(\d+))?$/.exec(normalizeMetric(metric)) ?? [];
  const key = `values.alert.metric.${name}`;
  if (isTranslationKey(key)) {
    return channel ? `${t(key)} ${channel}` : t(key);
  }
  return metric.charAt(0).toUpperCase() + metric.slice(1).replaceAll('_', ' ');
}

/** Returns the metrics that a device reports, followed by the others that suit its type. */
export function listLikelyMetrics(
  type: DeviceType,
  series: Series[],
  suggestions: MetricSuggestion[],
): MetricWithUnit[] {
  const unreported = suggestions.filter(
    ({ metric, deviceTypes }) => deviceTypes.includes(type) && !findByMetric(series, metric),
  );
  return [...series, ...unreported].map(({ metric, unit }) => ({ metric, unit }));
}
