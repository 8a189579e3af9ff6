import { createTask, listTasks } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';

import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';
import { buildEmptyPlotOptions } from '../support/vineyard';

async function getStartedTaskPath({ members }: DemoEstate): Promise<string> {
  const [task] = (await listTasks({ status: 'in_progress' }, members.admin.api)).items;
  return `/tasks/${task?.id}`;
}

captureScreen('tasks', {
  role: 'field',
  path: '/tasks',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('tasks-month', {
  role: 'field',
  path: '/tasks',
  prepare: (page) => getButton(page, 'Show the month').click(),
});

captureScreen(
  'tasks-long-names',
  buildEmptyPlotOptions('/tasks', (admin, plot) =>
    createTask(
      {
        type: 'pruning',
        title: 'Remove the leaves around the bunches on the morning side',
        status: 'in_progress',
        plotId: plot.id,
        dueDate: plot.seasonStart,
        assigneeId: admin.membershipId,
      },
      admin.api,
    ),
  ),
);

captureScreen('task-form', { path: '/tasks/form' });

captureScreen('task-series-form', {
  path: '/tasks/form?type=spraying',
  async prepare(page) {
    await getButton(page, 'Add a product').click();
    await page.getByRole('radio', { name: 'Bordeaux mixture' }).click();
    await page.getByRole('switch', { name: 'Repeat' }).click();
    await getButton(page, /^Until/).scrollIntoViewIfNeeded();
  },
});

captureScreen('task-detail', {
  path: getStartedTaskPath,
  states: ['loading', 'error', 'offline'],
});

captureScreen('task-menu', {
  path: getStartedTaskPath,
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('task-assignee', {
  path: getStartedTaskPath,
  prepare: (page) => getButton(page, /Assignee/).click(),
});
