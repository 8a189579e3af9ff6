import type { Plot } from '@/core/api';

import { getSeasonProgress } from './stages';

export const COMPARISON_METRICS = [
  'gdd',
  'stage',
  'rainMm',
  'winklerIndex',
  'huglinIndex',
] as const;
export type ComparisonMetric = (typeof COMPARISON_METRICS)[number];

export interface RankedPlot {
  id: string;
  plot: Plot;
  value: number | null;
  /** The length of the plot's bar, from 0 to 1. */
  fraction: number;
}

function getValue(plot: Plot, metric: ComparisonMetric): number | null {
  return (metric === 'stage' ? plot.currentStage?.bbch : plot.season?.[metric]) ?? null;
}

/** Returns the plots with the highest value first, and those without a value last. */
export function rankPlots(plots: Plot[], metric: ComparisonMetric): RankedPlot[] {
  const rows = plots
    .map((plot) => ({ id: plot.id, plot, value: getValue(plot, metric) }))
    .sort((left, right) => (right.value ?? -1) - (left.value ?? -1));
  const highestValue = rows[0]?.value || 1;
  const getFraction = (value: number) =>
    metric === 'stage' ? getSeasonProgress(value) : value / highestValue;
  return rows.map((row) => ({ ...row, fraction: row.value === null ? 0 : getFraction(row.value) }));
}
