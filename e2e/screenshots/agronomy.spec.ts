import { captureScreen } from '../support/capture-screen';
import { buildPlotPath } from '../support/vineyard';

captureScreen('plot-advice-summary', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: (page) =>
    page.getByRole('heading', { name: 'Advice' }).evaluate((heading) => heading.scrollIntoView()),
});

captureScreen('plot-forecast', { path: buildPlotPath('/plots/:plotId/forecast', 'Stony Ridge') });

for (const topic of ['risks', 'spraying', 'water']) {
  captureScreen(`plot-${topic}`, { path: buildPlotPath(`/plots/:plotId/advice?topic=${topic}`) });
}
