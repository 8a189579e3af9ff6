import { getPlotAnalysis, getPlotWeather, type PlotAnalysis, type PlotWeather } from '@/core/api';
import { addDays, getFormatter } from '@/core/format';
import { defineValueQuery } from '@/core/queries';

const PAST_DAY_COUNT = 30;

/** Takes a plot id, and returns the recent days and the forecast. */
export const weatherQuery = defineValueQuery<PlotWeather, string>({
  name: 'plotWeather',
  permission: 'use_vineyard',
  topics: ['weather', 'plot'],
  fetch: (plotId, options) =>
    getPlotWeather(
      plotId,
      { from: addDays(getFormatter().toDate(Date.now()), -PAST_DAY_COUNT) },
      options,
    ),
});

/** `date` is any day of the season; without it the current season is analyzed. */
export const analysisQuery = defineValueQuery<PlotAnalysis, { plotId: string; date?: string }>({
  name: 'plotAnalysis',
  permission: 'use_vineyard',
  topics: ['weather', 'plot', 'phenology'],
  fetch: ({ plotId, date }, options) => getPlotAnalysis(plotId, { date }, options),
});
