import { Chip, ChipBar, ExportAction, FilterChip } from '@/components';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { usePlotOptions } from '@/features/vineyard';

import type { TaskFilter } from '../task-agenda';
import { listStatusOptions, listTypeOptions } from '../task-appearance';

export function TaskFilterBar({
  filter,
  dueDate,
  onChange,
}: {
  filter: TaskFilter;
  /** The day that the list is limited to. */
  dueDate: string | null;
  onChange(filter: TaskFilter): void;
}) {
  const t = useTranslate();
  const { membershipId, permissions } = useCompany();
  const plotOptions = usePlotOptions();
  return (
    <ChipBar>
      <Chip
        label={t('tasks.mine')}
        isSelected={filter.assigneeId !== null}
        onPress={() => onChange({ ...filter, assigneeId: membershipId })}
      />
      <Chip
        label={t('tasks.everyone')}
        isSelected={filter.assigneeId === null}
        onPress={() => onChange({ ...filter, assigneeId: null })}
      />
      {plotOptions.length > 0 && (
        <FilterChip
          label={t('fields.task.plotId')}
          anyLabel={t('tasks.anyPlot')}
          options={plotOptions}
          value={filter.plotId}
          onChange={(plotId) => onChange({ ...filter, plotId })}
        />
      )}
      {permissions.includes('use_vineyard') && (
        <FilterChip
          label={t('fields.task.type')}
          anyLabel={t('tasks.anyType')}
          options={listTypeOptions(t)}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      )}
      <FilterChip
        label={t('fields.task.status')}
        anyLabel={t('tasks.anyStatus')}
        options={listStatusOptions(t)}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <ExportAction
        variant="chip"
        list="tasks"
        filter={{
          assigneeId: filter.assigneeId ?? undefined,
          plotId: filter.plotId ?? undefined,
          type: filter.type ?? undefined,
          status: filter.status ?? undefined,
          dueDate: dueDate ?? undefined,
        }}
      />
    </ChipBar>
  );
}
