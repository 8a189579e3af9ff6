import type { NewTask, Task, TaskChanges, TaskType } from '@/core/api';
import { joinDetails } from '@/core/format';
import { translate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { usePlots } from '@/features/vineyard';

import { listOccurrences } from '../task-series';
import { createSeriesMutation, taskMutations } from '../tasks.api';
import type { TaskValues } from '../tasks.schema';

/** The fields of the form that a `PATCH` accepts. */
const EDITABLE_FIELDS = [
  'type',
  'title',
  'plotId',
  'dueDate',
  'assigneeId',
  'status',
  'note',
  'plannedProducts',
  'earlyHarvestReason',
] satisfies (keyof TaskChanges)[];

export function buildDefaultTitle(type: TaskType, plotName?: string): string {
  return joinDetails(
    translate(type === 'other' ? 'entities.task' : `values.task.type.${type}`),
    plotName,
  );
}

/** Returns the form's submit function. It updates `task` when that has an id, and else plans new tasks. */
export function useSaveTask(task: Partial<Task>) {
  const plots = usePlots();
  const createTask = useWrite(taskMutations.create);
  const createSeries = useWrite(createSeriesMutation);
  const updateTask = useWrite(taskMutations.update);

  const resolveTitle = ({ title, type }: TaskValues, plotId: string | null) =>
    title || buildDefaultTitle(type, plots.get(plotId ?? '')?.name);

  function planTasks(values: TaskValues): Promise<void> {
    const { type, assigneeId, status, note } = values;
    const tasks = listOccurrences(values).map(
      (occurrence) =>
        ({
          ...occurrence,
          type,
          assigneeId,
          status,
          note,
          plannedProducts: type === 'spraying' ? values.plannedProducts : undefined,
          earlyHarvestReason: type === 'harvest' ? values.earlyHarvestReason : undefined,
          deviceId: task.deviceId,
          title: resolveTitle(values, occurrence.plotId),
        }) satisfies NewTask,
    );
    const [onlyTask] = tasks;
    if (onlyTask && tasks.length === 1) {
      return createTask.submit({
        recordId: generateId(),
        input: onlyTask,
        label: onlyTask.title,
        message: translate('tasks.saved'),
      });
    }
    return createSeries.submit({
      recordId: generateId(),
      input: Object.fromEntries(tasks.map((plannedTask) => [generateId(), plannedTask])),
      label: resolveTitle(values, null),
      message: translate('tasks.seriesPlanned', { count: tasks.length }),
    });
  }

  return (values: TaskValues, changes: Partial<TaskValues>) => {
    if (!task.id) {
      return planTasks(values);
    }
    const title = resolveTitle(values, values.plotId);
    const editedValues = { ...values, title };
    // Saving a flagged task confirms its reason for the interval that applies now.
    const changedFields = EDITABLE_FIELDS.filter(
      (name) => name in changes || (name === 'earlyHarvestReason' && task.flagged),
    );
    return updateTask.submit({
      recordId: task.id,
      input: Object.fromEntries(changedFields.map((name) => [name, editedValues[name]])),
      label: title,
      message: translate('tasks.saved'),
    });
  };
}
