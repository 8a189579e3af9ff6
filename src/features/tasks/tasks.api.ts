import {
  createTask,
  createTaskSeries,
  deleteTask,
  getTask,
  listTasks,
  type NewTask,
  type Task,
  type TaskChanges,
  updateTask,
} from '@/core/api';
import { translate } from '@/core/i18n';
import {
  defineMutation,
  defineRecordMutations,
  getRecordIdentity,
  type QueuedWrite,
} from '@/core/offline';
import { defineCollectionQuery, defineRecordQuery } from '@/core/queries';

import { compareTasks } from './task-agenda';
import type { DateRange } from './task-calendar';
import { deriveStatusFields } from './task-status';

/** A task that was done stays in the list for this long. */
const RECENTLY_DONE_MS = 12 * 3_600_000;

export const currentTasksQuery = defineCollectionQuery<Task>({
  name: 'currentTasks',
  entity: 'task',
  permission: 'use_tasks',
  prefetch: [undefined],
  fetchPage: (_, page, options) =>
    listTasks({ ...page, openOrDoneSince: Date.now() - RECENTLY_DONE_MS }, options),
  includesRecord: (task) => !task.deleted,
  compareRecords: compareTasks,
});

/** Done and cancelled tasks accumulate, so they are fetched for the visible period only. */
export const closedTasksQuery = defineCollectionQuery<Task, DateRange>({
  name: 'closedTasks',
  entity: 'task',
  permission: 'use_tasks',
  fetchPage: (range, page, options) => listTasks({ ...range, ...page, open: false }, options),
  includesRecord: (task, { from, to }) =>
    !task.deleted && task.dueDate >= from && task.dueDate <= to,
});

export const taskQuery = defineRecordQuery<Task>({
  name: 'task',
  entity: 'task',
  permission: 'use_tasks',
  fetch: getTask,
});

function buildTask(body: NewTask, write: QueuedWrite): Task {
  return {
    plotId: null,
    deviceId: null,
    seriesId: null,
    assigneeId: null,
    note: null,
    ...body,
    ...getRecordIdentity(write),
    title: body.title ?? write.label,
    status: body.status ?? 'planned',
    doneAt: body.status === 'done' ? write.occurredAt : null,
    deleted: false,
  };
}

export const taskMutations = defineRecordMutations<Task, NewTask, TaskChanges>({
  entity: 'task',
  create: createTask,
  update: updateTask,
  remove: deleteTask,
  removedFields: { deleted: true },
  buildRecord: buildTask,
  applyChanges: (task, changes, write) => ({
    ...task,
    ...changes,
    ...deriveStatusFields(task, changes.status ?? task.status, write.occurredAt),
    flagged: task.flagged && !changes.earlyHarvestReason,
  }),
  describeChanges: ({ status }) => (status === 'done' ? translate('tasks.markedDone') : undefined),
  getEditRoute: (taskId) => ['TaskForm', { taskId }],
});

export const createSeriesMutation = defineMutation<Task, Record<string, NewTask>>({
  name: 'task.createSeries',
  entity: 'task',
  async send(id, tasksById, options) {
    const tasks = Object.entries(tasksById).map(([taskId, task]) => ({ ...task, id: taskId }));
    return (await createTaskSeries({ id, tasks }, options)).tasks;
  },
  listBatchRecordIds: Object.keys,
  buildRecord: (tasksById, write) => buildTask(tasksById[write.recordId]!, write),
  describe: (tasksById) =>
    translate('tasks.seriesPlanned', { count: Object.keys(tasksById).length }),
});
