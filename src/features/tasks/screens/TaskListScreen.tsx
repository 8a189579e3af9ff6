import { useState } from 'react';

import { Button, EmptyState, IconButton, type ListSection, RecordList, Screen } from '@/components';
import type { Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useDirectory } from '@/features/members';
import { usePlots } from '@/features/vineyard';

import { TaskCalendar } from '../components/TaskCalendar';
import { TaskFilterBar } from '../components/TaskFilterBar';
import { TaskRow } from '../components/TaskRow';
import { useAgenda, useTaskFilter } from '../hooks/use-agenda';
import { type CalendarMode, isOpen, NO_FILTER } from '../task-agenda';

export function TaskListScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const plots = usePlots();
  const members = useDirectory();
  const [filter, setFilter] = useTaskFilter();
  const [mode, setMode] = useState<CalendarMode>('week');
  // `null` follows today across midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const { result, hasTasks, calendarTasks, listedTasks, groupsOverdue } = useAgenda(
    selectedDate,
    today,
    filter,
  );

  const addTask = () =>
    navigation.navigate('TaskForm', { dueDate: selectedDate, plotId: filter.plotId ?? undefined });
  const isOverdue = (task: Task) => groupsOverdue && task.dueDate < today;
  const getSection = (task: Task): ListSection =>
    isOverdue(task)
      ? { title: t('tasks.overdue'), color: 'error' }
      : { title: formatter.formatDay(task.dueDate, today) };
  const showsCalendar = hasTasks || mode === 'month' || chosenDate !== null;

  return (
    <Screen
      title={t('tasks.title')}
      subtitle={result.data && t('tasks.openCount', { count: calendarTasks.filter(isOpen).length })}
      actions={
        <>
          <IconButton
            variant={mode === 'month' ? 'inverse' : 'secondary'}
            icon="calendar-outline"
            label={t(mode === 'week' ? 'tasks.calendar.showMonth' : 'tasks.calendar.showWeek')}
            onPress={() => setMode(mode === 'week' ? 'month' : 'week')}
          />
          <IconButton variant="primary" icon="add" label={t('tasks.newTask')} onPress={addTask} />
        </>
      }
    >
      <RecordList
        result={result}
        items={listedTasks}
        getSection={getSection}
        header={
          showsCalendar && (
            <>
              <TaskCalendar
                mode={mode}
                selectedDate={selectedDate}
                tasks={calendarTasks}
                onSelect={(date) => setChosenDate(date === today ? null : date)}
              />
              <TaskFilterBar filter={filter} dueDate={chosenDate} onChange={setFilter} />
            </>
          )
        }
        activeFilter={
          Object.values(filter).some(Boolean) && { onClear: () => setFilter(NO_FILTER) }
        }
        renderItem={(task) => (
          <TaskRow
            task={task}
            showsDueDate={isOverdue(task)}
            plotName={plots.get(task.plotId ?? '')?.name}
            assigneeName={members.get(task.assigneeId ?? '')?.name}
          />
        )}
        emptyState={
          <EmptyState
            {...(showsCalendar
              ? {
                  title: t('tasks.nothingDueTitle'),
                  message: t('tasks.nothingDueMessage', {
                    date: formatter.formatDate(selectedDate),
                  }),
                }
              : {
                  icon: 'checkbox-outline',
                  title: t('tasks.emptyTitle'),
                  message: t('tasks.emptyMessage'),
                })}
          >
            <Button icon="add" label={t('tasks.addTask')} onPress={addTask} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
