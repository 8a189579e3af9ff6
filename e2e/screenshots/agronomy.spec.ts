import { captureScreen } from '../support/capture-screen';
import { buildEmptyPlotOptions, buildPlotPath } from '../support/vineyard';

captureScreen('plot-advice-summary', {
  path: buildPlotPath('/plots/:plotId'),
  prepare: (page) =>
    page.getByRole('heading', { name: 'Advice' }).evaluate((heading) => heading.scrollIntoView()),
});

captureScreen('plot-forecast', {
  path: buildPlotPath('/plots/:plotId/forecast', 'Stony Ridge'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('plot-forecast-empty', buildEmptyPlotOptions('/plots/:plotId/forecast'));

for (const topic of ['risks', 'spraying', 'water']) {
  const pattern = `/plots/:plotId/advice?topic=${topic}`;
  captureScreen(`plot-${topic}`, {
    path: buildPlotPath(pattern),
    states: topic === 'risks' ? ['loading', 'error', 'offline'] : [],
  });
  captureScreen(`plot-${topic}-empty`, buildEmptyPlotOptions(pattern));
}
