import type { Task, TaskStatus, TaskType } from '@/core/api';

/** A `null` field matches every task. */
export interface TaskFilter {
  assigneeId: string | null;
  plotId: string | null;
  type: TaskType | null;
  status: TaskStatus | null;
}

export const NO_FILTER: TaskFilter = { assigneeId: null, plotId: null, type: null, status: null };

export function compareTasks(left: Task, right: Task): number {
  if (left.dueDate !== right.dueDate) {
    return left.dueDate < right.dueDate ? -1 : 1;
  }
  return left.createdAt - right.createdAt;
}

/** Cancelled tasks match only when the filter asks for them. */
export function matchesFilter(
  task: Task,
  { assigneeId, plotId, type, status }: TaskFilter,
): boolean {
  return (
    (!assigneeId || task.assigneeId === assigneeId) &&
    (!plotId || task.plotId === plotId) &&
    (!type || task.type === type) &&
    (status ? task.status === status : task.status !== 'cancelled')
  );
}

/** Returns the tasks of both lists once each, by due date. */
export function mergeTasks(closedTasks: Task[], currentTasks: Task[]): Task[] {
  return [
    ...new Map([...closedTasks, ...currentTasks].map((task) => [task.id, task])).values(),
  ].sort(compareTasks);
}
