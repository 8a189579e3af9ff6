import type { Risk, RiskKind, RiskLevel } from '@/core/api';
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

export function sortByUrgency<Item extends Risk>(risks: Item[]): Item[] {
  return LEVELS_BY_URGENCY.flatMap((level) => risks.filter((risk) => risk.level === level));
}

export function isRaised({ level }: Risk): boolean {
  return level === 'high' || level === 'moderate';
}

/** Protection is due on the day before a forecast frost or rain, and otherwise `today`. */
export function getTaskDueDate({ reason }: Risk, today: string): string {
  const isForecast = reason.code === 'frost_forecast' || reason.code === 'infection_forecast';
  return isForecast && reason.date > today ? addDays(reason.date, -1) : today;
}
