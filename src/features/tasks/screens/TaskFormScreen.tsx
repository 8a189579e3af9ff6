import { useWatch } from 'react-hook-form';

import {
  Button,
  ChipField,
  DateField,
  FormLoader,
  FormScreen,
  MoreDetails,
  SelectField,
  TextField,
} from '@/components';
import type { Task } from '@/core/api';
import { Extensions, useRouteParams } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';
import { usePlotOptions } from '@/features/vineyard';
import { usePermission } from '@/store';

import { buildRecurrenceDefaults, RecurrenceFields } from '../components/RecurrenceFields';
import { useAssigneeOptions } from '../hooks/use-assignee-options';
import { buildDefaultTitle, useSaveTask } from '../hooks/use-save-task';
import { listStatusOptions, listTypeOptions } from '../task-appearance';
import { countOccurrences, listOccurrences, MAX_SERIES_LENGTH } from '../task-series';
import { taskQuery } from '../tasks.api';
import { buildDoseFields, taskSchema } from '../tasks.schema';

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
  const formatter = useFormatter();
  const today = useToday();
  const plotOptions = usePlotOptions(task.plotId);
  const assigneeOptions = useAssigneeOptions(task.assigneeId);
  const hasVineyard = usePermission('use_vineyard');
  const isNew = task.id === undefined;

  const form = useAppForm({
    schema: taskSchema,
    defaultValues: {
      type: task.type ?? 'other',
      title: task.title ?? '',
      plotId: task.plotId ?? null,
      plotIds: task.plotId ? [task.plotId] : [],
      dueDate: task.dueDate ?? today,
      assigneeId: task.assigneeId ?? null,
      status: task.status ?? 'planned',
      note: task.note ?? '',
      plannedProducts: buildDoseFields(task.plannedProducts ?? [], formatter),
      earlyHarvestReason: task.earlyHarvestReason ?? '',
      isEarlyHarvest: false,
      repeats: false,
      ...buildRecurrenceDefaults(today),
    },
    onSubmit: useSaveTask(task),
  });
  const { control } = form;
  const values = useWatch({ control, compute: (current) => current });
  const recurrence = { ...values, intervalDays: formatter.parseNumber(values.intervalDays) };
  const taskCount = countOccurrences(recurrence);
  const plannedOccurrences = taskCount <= MAX_SERIES_LENGTH ? listOccurrences(recurrence) : [];
  const firstPlotId = isNew ? values.plotIds[0] : values.plotId;
  const selectAllPlots = () =>
    form.setValue(
      'plotIds',
      plotOptions.map(({ value }) => value),
      { shouldDirty: true },
    );

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'tasks.newTask' : 'tasks.editTask')}
      submitLabel={taskCount > 1 ? t('tasks.planSeries', { count: taskCount }) : undefined}
    >
      {hasVineyard && (
        <ChipField
          control={control}
          name="type"
          label={t('fields.task.type')}
          options={listTypeOptions(t)}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('fields.task.title')}
        placeholder={buildDefaultTitle(
          values.type,
          plotOptions.find(({ value }) => value === firstPlotId)?.label,
        )}
      />
      {plotOptions.length > 0 &&
        (isNew ? (
          <SelectField
            control={control}
            name="plotIds"
            label={t('tasks.plots')}
            hint={t('tasks.plotsHint')}
            options={plotOptions}
            noneLabel={t('tasks.noPlot')}
            isMultiple
            footer={
              <Button variant="text" label={t('tasks.selectAllPlots')} onPress={selectAllPlots} />
            }
          />
        ) : (
          <SelectField
            control={control}
            name="plotId"
            label={t('fields.task.plotId')}
            options={plotOptions}
            noneLabel={t('tasks.noPlot')}
          />
        ))}
      <DateField control={control} name="dueDate" label={t('fields.task.dueDate')} />
      <SelectField
        control={control}
        name="assigneeId"
        label={t('fields.task.assigneeId')}
        options={assigneeOptions}
        noneLabel={t('tasks.unassigned')}
      />
      <Extensions
        point="taskFields"
        props={{
          form,
          occurrences: isNew ? plannedOccurrences : [values],
          workDate: task.doneAt && values.status === 'done' ? formatter.toDate(task.doneAt) : today,
        }}
      />
      {isNew && <RecurrenceFields form={form} />}
      <MoreDetails isExpanded={!isNew || Boolean(task.note)}>
        <TextField control={control} name="note" label={t('fields.task.note')} multiline />
        <ChipField
          control={control}
          name="status"
          label={t('fields.task.status')}
          options={listStatusOptions(t)}
        />
      </MoreDetails>
    </FormScreen>
  );
}
