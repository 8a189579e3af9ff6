import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { type AppRoutes, useRouteParams } from '@/core/features';
import { useCollection } from '@/core/queries';

import { matchesFilter, mergeTasks, NO_FILTER, type TaskFilter } from '../task-agenda';
import { getMonthRange } from '../task-calendar';
import { closedTasksQuery, currentTasksQuery } from '../tasks.api';

/** The plot is a route parameter, so that a plot's screen can open its tasks. */
export function useTaskFilter(): [TaskFilter, (filter: TaskFilter) => void] {
  const navigation = useNavigation<NavigationProp<Pick<AppRoutes, 'Tasks'>>>();
  const { plotId = null } = useRouteParams<'Tasks'>();
  const [filter, setFilter] = useState(NO_FILTER);
  const changeFilter = (next: TaskFilter) => {
    setFilter(next);
    navigation.setParams({ plotId: next.plotId ?? undefined });
  };
  return [{ ...filter, plotId }, changeFilter];
}

/**
 * With today selected, lists all current work with overdue tasks first, or the month's tasks of a
 * closed status. With another day selected, lists that day.
 */
export function useAgenda(selectedDate: string, today: string, filter: TaskFilter) {
  const current = useCollection(currentTasksQuery, undefined);
  const closed = useCollection(closedTasksQuery, getMonthRange(selectedDate));
  const tasks = useMemo(
    () => mergeTasks(closed.data ?? [], current.data ?? []),
    [closed.data, current.data],
  );
  const currentTasks = useMemo(() => new Set(current.data), [current.data]);

  const calendarTasks = tasks.filter((task) => matchesFilter(task, filter));
  const listsClosedTasks = filter.status === 'done' || filter.status === 'cancelled';
  const isToday = selectedDate === today;
  return {
    result: listsClosedTasks ? closed : current,
    hasTasks: tasks.length > 0,
    calendarTasks,
    listedTasks: calendarTasks.filter(
      (task) =>
        task.dueDate === selectedDate || (isToday && (listsClosedTasks || currentTasks.has(task))),
    ),
    groupsOverdue: isToday && !listsClosedTasks,
  };
}
