import type { PlotForecast, StageForecast } from '@/core/api';
import { addDays, type Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { getStageName } from '@/features/vineyard';

export const CHECK_LEAD_DAY_COUNT = 30;
export const HARVEST_STAGE = 89;

const MILESTONES = [
  { bbch: 9, id: 'budburst' },
  { bbch: 65, id: 'flowering' },
  { bbch: 81, id: 'veraison' },
  { bbch: HARVEST_STAGE, id: 'harvest' },
] as const;

export interface ForecastCheck {
  bbch: number;
  observedDate: string;
  forecast?: StageForecast;
}

export type DatedForecast = StageForecast & Record<'date' | 'earliestDate' | 'latestDate', string>;

export function hasDates(stage: StageForecast | undefined): stage is DatedForecast {
  return Boolean(stage?.date && stage.earliestDate && stage.latestDate);
}

export function listStages({ stages, harvest }: PlotForecast): StageForecast[] {
  return [...stages, harvest];
}

/** Returns the day whose forecast is compared with `observedDate`; it stays inside the season. */
export function getCheckDate(observedDate: string, seasonStart: string): string {
  const date = addDays(observedDate, -CHECK_LEAD_DAY_COUNT);
  return date < seasonStart ? seasonStart : date;
}

export function getMilestoneName(bbch: number, t: Translate): string {
  const milestone = MILESTONES.find((candidate) => candidate.bbch === bbch);
  return milestone ? t(`forecast.milestones.${milestone.id}`) : getStageName(bbch, t);
}

export function formatRange(
  { earliestDate, latestDate }: DatedForecast,
  formatter: Formatter,
): string {
  const dates = earliestDate === latestDate ? [earliestDate] : [earliestDate, latestDate];
  return dates.map((date) => formatter.formatDate(date)).join(' – ');
}
