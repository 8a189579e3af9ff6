import { useRef } from 'react';

import type { NewTask, Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useCollection } from '@/core/queries';
import { currentTasksQuery, isOpen, taskMutations } from '@/features/tasks';

export type TaskSuggestion = Pick<NewTask, 'type' | 'dueDate'> & { title: string; note: string };

/** The one-tap action that plans `suggestion` on `plot`, or opens the task if it is planned. */
export function useSuggestedTask(plot: Plot, suggestion: TaskSuggestion) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const createTask = useWrite(taskMutations.create);
  const removeTask = useWrite(taskMutations.remove);
  const isPlanningRef = useRef(false);
  const plannedTask = useCollection(currentTasksQuery, undefined).data?.find(
    (task) =>
      isOpen(task) &&
      task.plotId === plot.id &&
      task.title === suggestion.title &&
      (task.dueDate < today ? today : task.dueDate) === suggestion.dueDate,
  );

  const planTask = async () => {
    // The second tap of a double tap arrives before the first task is listed.
    if (isPlanningRef.current) {
      return;
    }
    isPlanningRef.current = true;
    const record = { recordId: generateId(), label: suggestion.title };
    await createTask.enqueue({
      ...record,
      input: { ...suggestion, plotId: plot.id },
      message: t('advice.taskPlanned', { day: formatter.formatDay(suggestion.dueDate, today) }),
      onUndo: () => removeTask.enqueue({ ...record, input: null }),
    });
    isPlanningRef.current = false;
  };

  return {
    isPlanned: plannedTask !== undefined,
    onPress: plannedTask
      ? () => navigation.navigate('TaskDetail', { taskId: plannedTask.id })
      : planTask,
  };
}
