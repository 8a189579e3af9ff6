import type { Plot, Risk, RiskKind, RiskLevel } from '@/core/api';
import { addDays } from '@/core/format';
import type { ColorName, IconName } from '@/theme';

export const RISK_ICONS: Record<RiskKind, IconName> = {
  frost: 'snow-outline',
  downy_mildew: 'rainy-outline',
  powdery_mildew: 'mdi:bacteria-outline',
};

export const LEVEL_COLORS: Record<RiskLevel, ColorName> = {
  high: 'error',
  moderate: 'warning',
  unknown: 'textMuted',
  low: 'success',
};

/** An unknown risk precedes a low one, so that missing data never reads as safe. */
const LEVELS_BY_URGENCY: RiskLevel[] = ['high', 'moderate', 'unknown', 'low'];

const MILDEW_KINDS: RiskKind[] = ['downy_mildew', 'powdery_mildew'];
const MIN_WIDESPREAD_PLOT_COUNT = 3;

export interface WidespreadRisk {
  kind: RiskKind;
  affectedPlots: Plot[];
}

export function sortByUrgency<Item extends Risk>(risks: Item[]): Item[] {
  return LEVELS_BY_URGENCY.flatMap((level) => risks.filter((risk) => risk.level === level));
}

export function isRaised({ level }: Risk): boolean {
  return level === 'high' || level === 'moderate';
}

/**
 * Returns the mildews that are raised on most `plots`. Neighboring plots share their weather, and
 * the powdery mildew index stays high through a mild summer, so such a risk distinguishes no plot.
 */
export function listWidespreadRisks(plots: Plot[]): WidespreadRisk[] {
  return MILDEW_KINDS.map((kind) => ({
    kind,
    affectedPlots: plots.filter(({ risks }) => risks.some((risk) => risk.kind === kind)),
  })).filter(
    ({ affectedPlots: { length } }) =>
      length >= MIN_WIDESPREAD_PLOT_COUNT && length > plots.length / 2,
  );
}

/** Returns the most urgent risk of `plot` that is not widespread among `allPlots`. */
export function findDistinctRisk(plot: Plot, allPlots: Plot[]): Risk | undefined {
  const widespreadKinds = listWidespreadRisks(allPlots).map(({ kind }) => kind);
  return plot.risks.find(({ kind }) => !widespreadKinds.includes(kind));
}

/** Protection is due on the day before a forecast frost or rain, and otherwise `today`. */
export function getTaskDueDate({ reason }: Risk, today: string): string {
  const isForecast = reason.code === 'frost_forecast' || reason.code === 'infection_forecast';
  return isForecast && reason.date > today ? addDays(reason.date, -1) : today;
}
