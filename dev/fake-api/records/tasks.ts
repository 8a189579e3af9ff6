import type { Task } from '@/core/api';

import { buildIdentity, getRelativeDate } from './identity';

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    ...buildIdentity(),
    type: 'pruning',
    title: 'Leaf removal',
    note: null,
    plotId: null,
    deviceId: null,
    seriesId: null,
    assigneeId: null,
    dueDate: getRelativeDate(0),
    status: 'planned',
    doneAt: null,
    deleted: false,
    ...fields,
  };
}
