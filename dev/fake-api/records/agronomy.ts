import type {
  ExplainedRisk,
  PlotAdvice,
  PlotForecast,
  SprayWindow,
  StageForecast,
} from '@/core/api';
import { addDays } from '@/core/format/calendar-date';

import { getRelativeDate } from './identity';

const HOUR_MS = 3_600_000;
const RANGE_MARGIN_DAYS = 8;

export function buildRisk(fields: Partial<ExplainedRisk> = {}): ExplainedRisk {
  return {
    kind: 'downy_mildew',
    level: 'moderate',
    reason: { code: 'infection_forecast', date: getRelativeDate(3), rainMm: 11 },
    message: '11 mm of rain could start an infection.',
    ...fields,
  };
}

export function buildSprayWindow(fields: Partial<SprayWindow> = {}): SprayWindow {
  return {
    startsAt: Date.now() + HOUR_MS,
    endsAt: Date.now() + 4 * HOUR_MS,
    quality: 'good',
    maxWindKmh: 9,
    maxDeltaT: 5.5,
    nextRainAt: null,
    ...fields,
  };
}

export function buildAdvice(fields: Partial<PlotAdvice> = {}): PlotAdvice {
  return {
    today: getRelativeDate(0),
    weatherStatus: 'current',
    fetchedAt: Date.now(),
    risks: [buildRisk()],
    sprayWindows: [buildSprayWindow()],
    waterBalance: null,
    soilMoisture: [],
    ...fields,
  };
}

/** Without a `date`, the stage has no model. */
export function buildStageForecast(
  bbch: number,
  date: string | null = null,
  fields: Partial<StageForecast> = {},
): StageForecast {
  return {
    bbch,
    date,
    earliestDate: date && addDays(date, -RANGE_MARGIN_DAYS),
    latestDate: date && addDays(date, RANGE_MARGIN_DAYS),
    basis: date ? 'plot_history' : 'no_model',
    seasonCount: date ? 3 : 0,
    ...fields,
  };
}

export function buildForecast(fields: Partial<PlotForecast> = {}): PlotForecast {
  return {
    asOf: getRelativeDate(0),
    weatherStatus: 'current',
    fetchedAt: Date.now(),
    stages: [9, 65, 81].map((bbch) => buildStageForecast(bbch)),
    harvest: buildStageForecast(89),
    ...fields,
  };
}
