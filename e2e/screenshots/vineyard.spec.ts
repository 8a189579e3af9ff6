import { archivePlot, listPhenologyRecords } from '@/core/api';

import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';
import { buildEmptyPlotOptions, buildPlotPath, tapMap } from '../support/vineyard';

captureScreen('plots', { path: '/plots', states: ['offline', 'loading', 'empty', 'error'] });

captureScreen('plots-menu', {
  path: '/plots',
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('plot-map', {
  path: '/plots',
  async prepare(page) {
    await page.getByRole('radio', { name: 'Map' }).click();
    await getButton(page, /^North Slope/).click();
  },
  states: ['offline'],
});

captureScreen('plot-form', { path: '/plots/form' });

captureScreen('plot-edit', {
  path: buildPlotPath('/plots/form?plotId=:plotId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('plot-pin', {
  ...buildEmptyPlotOptions('/plots/form?plotId=:plotId'),
  prepare: (page) => getButton(page, 'Move pin').click(),
});

captureScreen('plot-outline', {
  path: buildPlotPath('/plots/form?plotId=:plotId'),
  async prepare(page) {
    await getButton(page, 'Edit outline').click();
    await getButton(page, 'Part or hole').click();
    await tapMap(page, [
      [160, 290],
      [225, 280],
      [215, 345],
    ]);
  },
});

captureScreen('plot-detail', {
  path: buildPlotPath('/plots/:plotId'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('plot-detail-end', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: (page) => page.getByRole('img', { name: 'Map of the plot' }).scrollIntoViewIfNeeded(),
});

captureScreen('plot-detail-empty', buildEmptyPlotOptions('/plots/:plotId'));

captureScreen('plot-menu', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('record-stage', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: (page) => getButton(page, 'Record stage').click(),
});

captureScreen('stage-history', {
  path: buildPlotPath('/plots/:plotId/stages'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('stage-history-empty', buildEmptyPlotOptions('/plots/:plotId/stages'));

captureScreen('stage-record', {
  path: async ({ members }) =>
    `/phenology/${(await listPhenologyRecords({}, members.admin.api)).items[0]?.id}`,
  states: ['loading', 'error', 'offline'],
});

captureScreen('plot-weather', {
  path: buildPlotPath('/plots/:plotId/weather'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('plot-weather-empty', buildEmptyPlotOptions('/plots/:plotId/weather'));

captureScreen('plot-analysis', {
  path: buildPlotPath('/plots/:plotId/analysis'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('plot-analysis-empty', buildEmptyPlotOptions('/plots/:plotId/analysis'));

captureScreen('plot-analysis-week', {
  path: buildPlotPath('/plots/:plotId/analysis'),
  prepare: (page) => page.getByRole('radio', { name: '7 days' }).click(),
});

captureScreen('plot-indices', {
  path: buildPlotPath('/plots/:plotId/analysis'),
  prepare: (page) =>
    page
      .getByRole('heading', { name: 'Temperature' })
      .first()
      .evaluate((heading) => heading.scrollIntoView()),
});

captureScreen('plot-comparison', {
  path: '/plots/compare',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('archived-plots', {
  ...buildEmptyPlotOptions('/plots/archived', (admin, plot) => archivePlot(plot.id, admin.api)),
  states: ['loading', 'empty', 'error', 'offline'],
});
