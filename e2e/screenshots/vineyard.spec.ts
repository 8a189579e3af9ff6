import { listPhenologyRecords } from '@/core/api';

import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';
import { buildPlotPath, tapMap } from '../support/vineyard';

captureScreen('plots', { path: '/plots', states: ['offline', 'loading', 'empty', 'error'] });

captureScreen('plot-map', {
  path: '/plots',
  async prepare(page) {
    await page.getByRole('radio', { name: 'Map' }).click();
    await getButton(page, /^North Slope/).click();
  },
});

captureScreen('plot-form', { path: '/plots/form' });

captureScreen('plot-edit', { path: buildPlotPath('/plots/form?plotId=:plotId') });

captureScreen('plot-outline', {
  path: '/plots/form',
  async prepare(page) {
    await getButton(page, 'Draw outline').click();
    await tapMap(page, [
      [130, 40],
      [250, 20],
      [270, 120],
      [160, 130],
      [80, 150],
    ]);
  },
});

captureScreen('plot-detail', {
  path: buildPlotPath('/plots/:plotId'),
  states: ['loading', 'offline'],
});

captureScreen('record-stage', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: (page) => getButton(page, 'Record stage').click(),
});

captureScreen('stage-history', { path: buildPlotPath('/plots/:plotId/stages') });

captureScreen('stage-record', {
  path: async ({ members }) =>
    `/phenology/${(await listPhenologyRecords({}, members.admin.api)).items[0]?.id}`,
});

captureScreen('plot-weather', { path: buildPlotPath('/plots/:plotId/weather') });

captureScreen('plot-analysis', { path: buildPlotPath('/plots/:plotId/analysis') });

captureScreen('plot-analysis-week', {
  path: buildPlotPath('/plots/:plotId/analysis'),
  prepare: (page) => page.getByRole('radio', { name: '7 days' }).click(),
});

captureScreen('plot-comparison', { path: '/plots/compare' });

captureScreen('archived-plots', { path: '/plots/archived' });

captureScreen('plot-indices', {
  path: buildPlotPath('/plots/:plotId/analysis'),
  prepare: (page) =>
    page
      .getByRole('heading', { name: 'Temperature' })
      .first()
      .evaluate((heading) => heading.scrollIntoView()),
});
