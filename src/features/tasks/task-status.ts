import type { Task, TaskStatus } from '@/core/api';

type StatusFields = Pick<Task, 'status' | 'doneAt' | 'interruptedAt'>;

export function isOpen(task: Task): boolean {
  return task.status === 'planned' || task.status === 'in_progress';
}

/** Returns the fields that the server derives when `task` gets `status` at `instant`. */
export function deriveStatusFields(task: Task, status: TaskStatus, instant: number): StatusFields {
  if (status === task.status) {
    return { status, doneAt: task.doneAt, interruptedAt: task.interruptedAt };
  }
  const isInterrupted = task.status === 'in_progress' && status === 'cancelled';
  return {
    status,
    doneAt: status === 'done' ? instant : null,
    interruptedAt: isInterrupted ? instant : null,
  };
}

/** Returns the day on which a task harvests: its due date while planned, and then `workDate`. */
export function getHarvestDate(
  { type, status, dueDate }: Pick<Task, 'type' | 'status' | 'dueDate'>,
  workDate: string,
): string | null {
  if (type !== 'harvest' || status === 'cancelled') {
    return null;
  }
  return status === 'planned' ? dueDate : workDate;
}
