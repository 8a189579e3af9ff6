import { listTasks } from '@/core/api';

import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/fixtures';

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
  path: async ({ members }) =>
    `/tasks/${(await listTasks({ status: 'in_progress' }, members.admin.api)).items[0]?.id}`,
});
