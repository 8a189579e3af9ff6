import type { Task, TaskStatus, TaskType } from '@/core/api';
import { addDays, toUtcMidnight } from '@/core/format';

export type CalendarMode = 'week' | 'month';

export interface DateRange {
  from: string;
  to: string;
}

/** A `null` field matches every task. */
export interface TaskFilter {
  assigneeId: string | null;
  plotId: string | null;
  type: TaskType | null;
  status: TaskStatus | null;
}

export const NO_FILTER: TaskFilter = { assigneeId: null, plotId: null, type: null, status: null };

export function isOpen(task: Task): boolean {
  return task.status === 'planned' || task.status === 'in_progress';
}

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

export function getMonthRange(date: string): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

/** Returns the weeks that a calendar shows for `date`. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(
  date: string,
  mode: CalendarMode,
  firstWeekday: number,
): string[][] {
  const { from, to } = mode === 'month' ? getMonthRange(date) : { from: date, to: date };
  const leadingDayCount = (new Date(toUtcMidnight(from)).getUTCDay() - firstWeekday + 7) % 7;
  const weeks: string[][] = [];
  for (
    let weekStart = addDays(from, -leadingDayCount);
    weekStart <= to;
    weekStart = addDays(weekStart, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (_, index) => addDays(weekStart, index)));
  }
  return weeks;
}

/** Returns the day to select one week or month before (-1) or after (1) `date`. */
export function shiftPeriod(date: string, mode: CalendarMode, direction: -1 | 1): string {
  if (mode === 'week') {
    return addDays(date, 7 * direction);
  }
  const { from, to } = getMonthRange(date);
  return getMonthRange(addDays(direction === 1 ? to : from, direction)).from;
}
