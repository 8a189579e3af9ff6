import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  Inline,
  type ListSection,
  RecordList,
  Screen,
  ScrollContent,
  Stack,
} from '@/components';
import type { Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useDirectory } from '@/features/members';
import { usePlotNames } from '@/features/vineyard';
import { sizes, spacing } from '@/theme';

import { TaskCalendar } from '../components/TaskCalendar';
import { TaskFilterBar } from '../components/TaskFilterBar';
import { TaskRow } from '../components/TaskRow';
import { useAgenda, useTaskFilter } from '../hooks/use-agenda';
import { NO_FILTER } from '../task-agenda';
import type { CalendarMode } from '../task-calendar';
import { isOpen } from '../task-status';

export function TaskListScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const isTablet = useWindowDimensions().width >= sizes.tabletWidth;
  const plotNames = usePlotNames();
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
  const hasCalendarPane = showsCalendar && isTablet;
  const calendar = (
    <TaskCalendar
      mode={isTablet ? 'month' : mode}
      selectedDate={selectedDate}
      tasks={calendarTasks}
      onSelect={(date) => setChosenDate(date === today ? null : date)}
    />
  );

  return (
    <Screen
      title={t('tasks.title')}
      subtitle={result.data && t('tasks.openCount', { count: calendarTasks.filter(isOpen).length })}
      actions={
        <>
          {!hasCalendarPane && (
            <IconButton
              variant={mode === 'month' ? 'inverse' : 'secondary'}
              icon="calendar-outline"
              label={t(mode === 'week' ? 'tasks.calendar.showMonth' : 'tasks.calendar.showWeek')}
              onPress={() => setMode(mode === 'week' ? 'month' : 'week')}
            />
          )}
          <IconButton variant="primary" icon="add" label={t('tasks.newTask')} onPress={addTask} />
        </>
      }
    >
      <Inline fills gap="none" align="stretch">
        {hasCalendarPane && (
          <View style={styles.calendarPane}>
            <ScrollContent>{calendar}</ScrollContent>
          </View>
        )}
        <Stack fills>
          <RecordList
            result={result}
            items={listedTasks}
            getSection={getSection}
            header={
              showsCalendar && (
                <>
                  {!isTablet && calendar}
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
                plotName={plotNames.get(task.plotId ?? '')}
                assigneeName={members.get(task.assigneeId ?? '')?.name}
              />
            )}
            emptyState={<NoTasksState date={showsCalendar ? selectedDate : null} onAdd={addTask} />}
          />
        </Stack>
      </Inline>
    </Screen>
  );
}

/** `date` is `null` for a company without any task. */
function NoTasksState({ date, onAdd }: { date: string | null; onAdd(): void }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const addButton = <Button icon="add" label={t('tasks.addTask')} onPress={onAdd} />;
  return date === null ? (
    <EmptyState
      icon="checkbox-outline"
      title={t('tasks.emptyTitle')}
      message={t('tasks.emptyMessage')}
    >
      {addButton}
    </EmptyState>
  ) : (
    <EmptyState
      title={t('tasks.nothingDueTitle')}
      message={t('tasks.nothingDueMessage', { date: formatter.formatDate(date) })}
    >
      {addButton}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ calendarPane: { width: 350, marginRight: -spacing.lg } });
