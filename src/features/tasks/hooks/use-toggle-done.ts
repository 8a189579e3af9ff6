import type { Task } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';

import { taskMutations } from '../tasks.api';

/** Returns the one-tap action that marks `task` done, or reopens it, with Undo. */
export function useToggleDone(task: Task): () => void {
  const t = useTranslate();
  const updateTask = useWrite(taskMutations.update);
  const record = { recordId: task.id, label: task.title };
  const isDone = task.status === 'done';

  return () =>
    updateTask.enqueue({
      ...record,
      input: { status: isDone ? 'planned' : 'done' },
      message: t(isDone ? 'tasks.reopened' : 'tasks.markedDone'),
      onUndo: () => updateTask.enqueue({ ...record, input: { status: task.status } }),
    });
}
