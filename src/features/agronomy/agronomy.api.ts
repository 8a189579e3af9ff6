import { getPlotAdvice, getPlotForecast, type PlotAdvice, type PlotForecast } from '@/core/api';
import { defineValueQuery } from '@/core/queries';

import { type ForecastCheck, getCheckDate, listStages } from './forecast';

/** Takes a plot id. */
export const forecastQuery = defineValueQuery<PlotForecast, string>({
  name: 'plotForecast',
  permission: 'use_vineyard',
  topics: ['weather', 'plot', 'phenology', 'task', 'lot'],
  fetch: (plotId, options) => getPlotForecast(plotId, {}, options),
});

/** Takes a plot id. The risk messages are in the user's language, hence the `user` topic. */
export const adviceQuery = defineValueQuery<PlotAdvice, string>({
  name: 'plotAdvice',
  permission: 'use_vineyard',
  topics: ['weather', 'plot', 'phenology', 'device', 'user'],
  fetch: getPlotAdvice,
});

interface ForecastCheckParams {
  plotId: string;
  seasonStart: string;
  seasonEnd: string;
}

/** Pairs each stage that a past season observed with the forecast made some weeks before it. */
export const forecastChecksQuery = defineValueQuery<ForecastCheck[], ForecastCheckParams>({
  name: 'plotForecastChecks',
  permission: 'use_vineyard',
  topics: ['weather', 'phenology'],
  async fetch({ plotId, seasonStart, seasonEnd }, options) {
    const fetchStages = async (asOf: string) =>
      listStages(await getPlotForecast(plotId, { asOf }, options));
    const observations = (await fetchStages(seasonEnd)).flatMap(({ bbch, basis, date }) =>
      basis === 'observed' && date !== null ? { bbch, observedDate: date } : [],
    );
    return Promise.all(
      observations.map(async (observation) => {
        const stages = await fetchStages(getCheckDate(observation.observedDate, seasonStart));
        return { ...observation, forecast: stages.find(({ bbch }) => bbch === observation.bbch) };
      }),
    );
  },
});
