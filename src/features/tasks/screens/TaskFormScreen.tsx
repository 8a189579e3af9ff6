import { useWatch } from 'react-hook-form';

import {
  ChipField,
  DateField,
  FormLoader,
  FormScreen,
  MoreDetails,
  SelectField,
  TextField,
} from '@/components';
import { type Task, TaskStatus, TaskType } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { joinDetails, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { useMemberOptions } from '@/features/members';
import { usePlotOptions } from '@/features/vineyard';

import { TYPE_APPEARANCE } from '../task-appearance';
import { taskMutations, taskQuery } from '../tasks.api';
import { taskSchema } from '../tasks.schema';

export function TaskFormScreen() {
  const t = useTranslate();
  const { taskId, ...prefilled } = useRouteParams<'TaskForm'>();
  const result = useRecord(taskQuery, taskId);
  return taskId ? (
    <FormLoader title={t('tasks.editTask')} result={result}>
      {(task) => <TaskForm task={task} />}
    </FormLoader>
  ) : (
    <TaskForm task={prefilled} />
  );
}

function TaskForm({ task }: { task: Partial<Task> }) {
  const t = useTranslate();
  const today = useToday();
  const plotOptions = usePlotOptions();
  const assigneeOptions = useMemberOptions(['admin', 'manager', 'field'], task.assigneeId);
  const createTask = useWrite(taskMutations.create);
  const updateTask = useWrite(taskMutations.update);

  const buildDefaultTitle = (type: TaskType, plotId: string | null) =>
    joinDetails(
      t(type === 'other' ? 'entities.task' : `values.task.type.${type}`),
      plotOptions.find(({ value }) => value === plotId)?.label,
    );

  const form = useAppForm({
    schema: taskSchema,
    defaultValues: {
      type: task.type ?? 'other',
      title: task.title ?? '',
      plotId: task.plotId ?? null,
      dueDate: task.dueDate ?? today,
      assigneeId: task.assigneeId ?? null,
      status: task.status ?? 'planned',
      note: task.note ?? '',
    },
    onSubmit(values, changes) {
      const title = values.title || buildDefaultTitle(values.type, values.plotId);
      const feedback = { label: title, message: t('tasks.saved') };
      return task.id
        ? updateTask.submit({
            recordId: task.id,
            input: 'title' in changes ? { ...changes, title } : changes,
            ...feedback,
          })
        : createTask.submit({
            recordId: generateId(),
            input: { ...values, title, deviceId: task.deviceId },
            ...feedback,
          });
    },
  });
  const { control } = form;
  const defaultTitle = buildDefaultTitle(...useWatch({ control, name: ['type', 'plotId'] }));
  const typeOptions = Object.values(TaskType).map((type) => ({
    value: type,
    label: t(`values.task.type.${type}`),
    ...TYPE_APPEARANCE[type],
  }));
  const statusOptions = Object.values(TaskStatus).map((status) => ({
    value: status,
    label: t(`values.task.status.${status}`),
  }));

  return (
    <FormScreen form={form} title={t(task.id ? 'tasks.editTask' : 'tasks.newTask')}>
      <ChipField
        control={control}
        name="type"
        label={t('fields.task.type')}
        options={typeOptions}
      />
      <TextField
        control={control}
        name="title"
        label={t('fields.task.title')}
        placeholder={defaultTitle}
      />
      {plotOptions.length > 0 && (
        <SelectField
          control={control}
          name="plotId"
          label={t('fields.task.plotId')}
          options={plotOptions}
          noneLabel={t('tasks.noPlot')}
        />
      )}
      <DateField control={control} name="dueDate" label={t('fields.task.dueDate')} />
      <SelectField
        control={control}
        name="assigneeId"
        label={t('fields.task.assigneeId')}
        options={assigneeOptions}
        noneLabel={t('tasks.unassigned')}
      />
      <MoreDetails isExpanded={Boolean(task.id ?? task.note)}>
        <TextField control={control} name="note" label={t('fields.task.note')} multiline />
        <ChipField
          control={control}
          name="status"
          label={t('fields.task.status')}
          options={statusOptions}
        />
      </MoreDetails>
    </FormScreen>
  );
}
