import type {
  AnalysisDay,
  ClimateIndex,
  PhenologyRecord,
  Plot,
  PlotAnalysis,
  PlotWeather,
  VineyardSummary,
  WeatherDay,
  WeatherTotals,
} from '@/core/api';

import { buildIdentity, getRelativeDate } from './identity';
import type { FakeApi } from '../fake-api';

/** The elapsed days of the sample season, so that recent dates lie in it on any day of the year. */
const SEASON_DAY_COUNT = 100;

export function buildPlot(fields: Partial<Plot> = {}): Plot {
  return {
    ...buildIdentity(),
    name: 'North Slope',
    variety: 'Syrah',
    geometry: null,
    polygon: null,
    outlineAreaHa: null,
    currentStage: null,
    season: null,
    risks: [],
    areaHa: 8.4,
    lat: 41.16,
    lon: -7.55,
    seasonStart: getRelativeDate(-SEASON_DAY_COUNT),
    archived: false,
    ...fields,
  };
}

export function buildPhenologyRecord(fields: Partial<PhenologyRecord> = {}): PhenologyRecord {
  return {
    ...buildIdentity(),
    plotId: 'plot-1',
    userId: 'user-1',
    bbch: 53,
    date: getRelativeDate(-3),
    percent: 50,
    note: null,
    recordedAt: Date.now(),
    deleted: false,
    ...fields,
  };
}

export function buildWeatherDay(fields: Partial<WeatherDay> = {}): WeatherDay {
  return {
    plotId: 'plot-1',
    date: getRelativeDate(0),
    tMax: 24,
    tMin: 12,
    precipMm: 0,
    humidity: 60,
    et0Mm: 4,
    weatherCode: 0,
    source: 'forecast',
    fetchedAt: Date.now(),
    ...fields,
  };
}

export function buildWeather(fields: Partial<PlotWeather> = {}): PlotWeather {
  return {
    today: getRelativeDate(0),
    weatherStatus: 'current',
    fetchedAt: Date.now(),
    days: [buildWeatherDay()],
    ...fields,
  };
}

export function buildTotals(fields: Partial<WeatherTotals> = {}): WeatherTotals {
  return {
    gdd: 800,
    rainMm: 100,
    tMax: 24,
    tMin: 12,
    missingDayCount: 0,
    missingRainDayCount: 0,
    ...fields,
  };
}

function buildClimateIndex(value: number): ClimateIndex {
  return {
    value,
    class: null,
    startDate: getRelativeDate(-30),
    endDate: getRelativeDate(180),
    isComplete: false,
    missingDayCount: 0,
  };
}

/** Every elapsed day has 8 degree days and 1 mm of rain; the previous season had 7 degree days. */
export function buildAnalysis(fields: Partial<PlotAnalysis> = {}): PlotAnalysis {
  const days = Array.from({ length: SEASON_DAY_COUNT }, (_, index): AnalysisDay => ({
    date: getRelativeDate(index - SEASON_DAY_COUNT),
    tMax: 24,
    tMin: 12,
    gdd: 8,
    precipMm: 1,
    source: 'grid',
    cumulativeGdd: 8 * (index + 1),
    previousCumulativeGdd: 7 * (index + 1),
    forecastCumulativeGdd: null,
  }));
  return {
    ...buildWeather(),
    days,
    seasonStart: getRelativeDate(-SEASON_DAY_COUNT),
    seasonEnd: getRelativeDate(364 - SEASON_DAY_COUNT),
    seasonGdd: 800,
    previousSeasonGdd: 700,
    gddDifference: 100,
    daysAhead: 14,
    missingDayCount: 0,
    season: buildTotals(),
    last7Days: buildTotals({ gdd: 56, rainMm: 7 }),
    last30Days: buildTotals({ gdd: 240, rainMm: 30 }),
    stages: [],
    previousStages: [],
    winkler: buildClimateIndex(240),
    previousWinkler: buildClimateIndex(1500),
    huglin: buildClimateIndex(330),
    previousHuglin: buildClimateIndex(2100),
    ...fields,
  };
}

export function buildVineyardSummary(fields: Partial<VineyardSummary> = {}): VineyardSummary {
  return {
    plotCount: 1,
    areaHa: 8.4,
    seasonGdd: null,
    gddDifference: null,
    daysAhead: null,
    missingDayCount: 0,
    gddCurve: [],
    previousGddCurve: [],
    risks: [],
    ...fields,
  };
}

/** Serves the plot `plot-1` with its `records`, latest first, and its weather and analysis. */
export function servePlot(
  api: FakeApi,
  plot: Partial<Plot> = {},
  records: Partial<PhenologyRecord>[] = [],
): void {
  const [currentStage = null] = api.addResource('/phenology', buildPhenologyRecord, records);
  api.addResource('/plots', buildPlot, [{ id: 'plot-1', currentStage, ...plot }]);
  api.respond('GET /plots/:id/weather', () => buildWeather());
  api.respond('GET /plots/:id/analysis', () => buildAnalysis());
}
