import { createPhenologyRecord, createPlot, getPlotWeather } from '@/core/api';

import { buildOutline, DEMO_PLOTS } from './parcels';
import { buildSeasonRecords } from './phenology';
import type { DemoEstate } from '../estate';

const SEASONS_AGO = [3, 2, 1, 0];

export async function seedVineyard({ site, today, members }: DemoEstate): Promise<void> {
  await Promise.all(
    DEMO_PLOTS.map(async (demoPlot) => {
      const { name, variety, sumFactor } = demoPlot;
      const polygon = buildOutline(demoPlot, site);
      const plot = await createPlot({ name, variety, polygon }, members.admin.api);
      for (const seasonsAgo of SEASONS_AGO) {
        for (const record of buildSeasonRecords(plot, seasonsAgo, sumFactor, today)) {
          await createPhenologyRecord(record, members.field.api);
        }
      }
      // Fetches the weather now, so that the first dashboard already has its degree days.
      await getPlotWeather(plot.id, { from: today }, members.admin.api);
    }),
  );
}
