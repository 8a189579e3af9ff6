import { listTasks } from '@/core/api';

import { captureScreen } from '../support/capture-screen';

captureScreen('tasks', {
  role: 'field',
  path: '/tasks',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('task-form', { path: '/tasks/form' });

captureScreen('task-detail', {
  path: async ({ members }) =>
    `/tasks/${(await listTasks({ open: true }, members.admin.api)).items[0]?.id}`,
});
