import { screen, waitFor } from '@testing-library/react-native';

import type { Plot, Task } from '@/core/api';
import { cachePersister } from '@/core/queries';
import { buildAdvice } from '@dev/fake-api/records/agronomy';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildPhenologyRecord, buildPlot, servePlot } from '@dev/fake-api/records/vineyard';
import { TestApp } from '@tests/render-app';

import { MAX_PREFETCHED_PLOT_COUNT, selectPrefetchedPlots } from './plot-prefetch';

describe('selectPrefetchedPlots', () => {
  const member = { userId: 'user-1', membershipId: 'membership-1' };
  const plots = Array.from({ length: 2000 }, (_, index) => buildPlot({ id: `plot-${index}` }));
  const selectPlots = (tasks: Partial<Task>[], morePlots: Plot[] = []) =>
    selectPrefetchedPlots(
      [...plots, ...morePlots],
      tasks.map((fields) => buildTask(fields)),
      member,
    );

  test('is bounded for 2,000 plots', () => {
    expect(selectPlots([])).toHaveLength(MAX_PREFETCHED_PLOT_COUNT);
  });

  test("ranks the member's tasks before an earlier task of somebody else", () => {
    const plotIds = selectPlots([
      { plotId: 'plot-900' },
      { plotId: 'plot-1900', assigneeId: member.membershipId, dueDate: getRelativeDate(5) },
    ]);

    expect(plotIds.slice(0, 2)).toEqual(['plot-1900', 'plot-900']);
  });

  test('includes a plot whose current stage the member recorded', () => {
    const currentStage = buildPhenologyRecord({ userId: member.userId });

    expect(selectPlots([], [buildPlot({ id: 'scouted', currentStage })])).toContain('scouted');
  });

  test('ignores a task on an archived plot', () => {
    expect(selectPlots([{ plotId: 'archived' }])).not.toContain('archived');
  });
});

async function launchAndPrefetch() {
  const app = new TestApp();
  servePlot(app.api, {}, [{ bbch: 65 }, { bbch: 9, date: getRelativeDate(-60) }]);
  app.api.respond('GET /plots/:id/advice', () => buildAdvice());
  await app.launch({ path: 'plots' });
  await waitFor(() => expect(app.api.listRequests('GET /plots/plot-1/advice')).toHaveLength(1));
  return app;
}

test.each([
  ['stages', 'Budburst'],
  ['weather', /60% humidity/],
  ['analysis', '800.0'],
  ['advice', 'Downy mildew'],
])('the %s screen of a plot that was never opened works offline', async (page, expected) => {
  const app = await launchAndPrefetch();
  await cachePersister.flush();
  app.api.isOffline = true;

  await app.launchFromStorage({ path: `plots/plot-1/${page}` });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a reconnect prefetches a new plot and not the recently fetched one', async () => {
  const app = await launchAndPrefetch();
  app.api.addResource('/plots', buildPlot, [{ id: 'plot-1' }, { id: 'plot-2' }]);

  await app.publishEvent({ type: 'resync' });

  await waitFor(() => expect(app.api.listRequests('GET /plots/plot-2/advice')).toHaveLength(1));
  expect(app.api.listRequests('GET /plots/plot-1/advice')).toHaveLength(1);
});
