import { createPlot } from '@/core/api';

import type { DemoEstate } from './estate';

const PLOTS = [
  { name: 'North Slope', variety: 'Touriga Nacional', areaHa: 8.4 },
  { name: 'River Terrace', variety: 'Chardonnay', areaHa: 12.1 },
  { name: 'Old Vines', variety: 'Syrah', areaHa: 3.2 },
  { name: 'Chapel Field', variety: 'Tempranillo', areaHa: 15 },
  { name: 'Windmill', variety: 'Merlot', areaHa: 6.7 },
];

export async function seedVineyard({ site, members }: DemoEstate): Promise<void> {
  for (const [index, plot] of PLOTS.entries()) {
    await createPlot(
      { ...plot, lat: site.lat + (index % 2) * 0.004, lon: site.lon + index * 0.004 },
      members.admin.api,
    );
  }
}
