import type { Task, TaskStatus } from '@/core/api';
import { type TranslationKey, useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';

import { taskMutations } from '../tasks.api';

const MESSAGE_KEYS: Record<TaskStatus, TranslationKey> = {
  planned: 'tasks.reopened',
  in_progress: 'tasks.started',
  done: 'tasks.markedDone',
  cancelled: 'tasks.cancelled',
};

/** Returns the one-tap action that changes the status of `task`, with Undo. */
export function useTaskStatus(task: Task): (status: TaskStatus) => void {
  const t = useTranslate();
  const updateTask = useWrite(taskMutations.update);
  const record = { recordId: task.id, label: task.title };

  return (status) =>
    updateTask.enqueue({
      ...record,
      input: { status },
      message: t(MESSAGE_KEYS[status]),
      onUndo: () => updateTask.enqueue({ ...record, input: { status: task.status } }),
    });
}
