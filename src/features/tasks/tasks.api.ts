import {
  createTask,
  deleteTask,
  getTask,
  listTasks,
  type NewTask,
  type Task,
  type TaskChanges,
  updateTask,
} from '@/core/api';
import { translate } from '@/core/i18n';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import { defineCollectionQuery, defineRecordQuery } from '@/core/queries';

/** A task that was done stays in the list for this long. */
const RECENTLY_DONE_MS = 12 * 3_600_000;

export function isOpen(task: Task): boolean {
  return task.status === 'planned' || task.status === 'in_progress';
}

export const currentTasksQuery = defineCollectionQuery<Task>({
  name: 'currentTasks',
  entity: 'task',
  permission: 'use_tasks',
  prefetch: [undefined],
  fetchPage: (_, page, options) =>
    listTasks({ ...page, openOrDoneSince: Date.now() - RECENTLY_DONE_MS }, options),
  includesRecord: (task) => !task.deleted && task.status !== 'cancelled',
  compareRecords: (left, right) =>
    Date.parse(left.dueDate) - Date.parse(right.dueDate) || left.createdAt - right.createdAt,
});

export const taskQuery = defineRecordQuery<Task>({
  name: 'task',
  entity: 'task',
  permission: 'use_tasks',
  fetch: getTask,
});

export const taskMutations = defineRecordMutations<Task, NewTask, TaskChanges>({
  entity: 'task',
  create: createTask,
  update: updateTask,
  remove: deleteTask,
  removedFields: { deleted: true },
  buildRecord: (body, write) => ({
    plotId: null,
    deviceId: null,
    seriesId: null,
    assigneeId: null,
    note: null,
    ...body,
    ...getRecordIdentity(write),
    title: body.title ?? write.label,
    status: body.status ?? 'planned',
    doneAt: null,
    deleted: false,
  }),
  describeChanges: ({ status }) => (status === 'done' ? translate('tasks.markedDone') : undefined),
  getEditRoute: (taskId) => ['TaskForm', { taskId }],
});
