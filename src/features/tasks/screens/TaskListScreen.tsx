import { useState } from 'react';

import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  FilterChip,
  IconButton,
  type ListSection,
  RecordList,
  Screen,
} from '@/components';
import type { Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { useCompany } from '@/core/session';
import { useDirectory } from '@/features/members';
import { usePlotOptions, usePlots } from '@/features/vineyard';

import { TaskRow } from '../components/TaskRow';
import { currentTasksQuery, isOpen } from '../tasks.api';

type TaskFilter = Pick<Task, 'assigneeId' | 'plotId'>;

const NO_FILTER: TaskFilter = { assigneeId: null, plotId: null };

function matchesFilter(task: Task, { assigneeId, plotId }: TaskFilter): boolean {
  return (!assigneeId || task.assigneeId === assigneeId) && (!plotId || task.plotId === plotId);
}

export function TaskListScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const { membershipId } = useCompany();
  const plots = usePlots();
  const plotOptions = usePlotOptions();
  const members = useDirectory();
  const result = useCollection(currentTasksQuery, undefined);
  const [filter, setFilter] = useState(NO_FILTER);
  const hasTasks = Boolean(result.data?.length);

  const addTask = () => navigation.navigate('TaskForm');
  const getSection = ({ dueDate }: Task): ListSection =>
    dueDate < today
      ? { title: t('tasks.overdue'), color: 'error' }
      : { title: formatter.formatDay(dueDate, today) };

  return (
    <Screen
      title={t('tasks.title')}
      subtitle={result.data && t('tasks.openCount', { count: result.data.filter(isOpen).length })}
      actions={
        hasTasks && (
          <IconButton variant="primary" icon="add" label={t('tasks.addTask')} onPress={addTask} />
        )
      }
      toolbar={
        hasTasks && (
          <ChipBar>
            <Chip
              label={t('tasks.mine')}
              isSelected={filter.assigneeId !== null}
              onPress={() => setFilter({ ...filter, assigneeId: membershipId })}
            />
            <Chip
              label={t('tasks.everyone')}
              isSelected={filter.assigneeId === null}
              onPress={() => setFilter({ ...filter, assigneeId: null })}
            />
            <FilterChip
              label={t('fields.task.plotId')}
              anyLabel={t('tasks.anyPlot')}
              options={plotOptions}
              value={filter.plotId}
              onChange={(plotId) => setFilter({ ...filter, plotId })}
            />
          </ChipBar>
        )
      }
    >
      <RecordList
        result={result}
        items={result.data?.filter((task) => matchesFilter(task, filter))}
        getSection={getSection}
        activeFilter={hasTasks && { onClear: () => setFilter(NO_FILTER) }}
        renderItem={(task) => (
          <TaskRow
            task={task}
            isOverdue={task.dueDate < today}
            plotName={plots.get(task.plotId ?? '')?.name}
            assigneeName={members.get(task.assigneeId ?? '')?.name}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkbox-outline"
            title={t('tasks.emptyTitle')}
            message={t('tasks.emptyMessage')}
          >
            <Button icon="add" label={t('tasks.addTask')} onPress={addTask} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
