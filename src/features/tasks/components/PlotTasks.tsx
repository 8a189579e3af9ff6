import { Button, Row, RowGroup, SectionTitle } from '@/components';
import type { Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { useDirectory } from '@/features/members';

import { matchesFilter, NO_FILTER } from '../task-agenda';
import { currentTasksQuery } from '../tasks.api';
import { TaskRow } from './TaskRow';

const MAX_VISIBLE_TASK_COUNT = 4;

export function PlotTasks({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const members = useDirectory();
  const plotId = plot.id;
  const tasks =
    useCollection(currentTasksQuery, undefined).data?.filter((task) =>
      matchesFilter(task, { ...NO_FILTER, plotId }),
    ) ?? [];

  return (
    <>
      <SectionTitle
        title={t('tasks.title')}
        action={
          tasks.length > 0 && (
            <Button
              variant="text"
              label={t('actions.seeAll')}
              onPress={() => navigation.navigate('Tasks', { plotId })}
            />
          )
        }
      />
      <RowGroup>
        {tasks.slice(0, MAX_VISIBLE_TASK_COUNT).map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            showsDueDate
            assigneeName={members.get(task.assigneeId ?? '')?.name}
          />
        ))}
        <Row
          icon="add"
          title={t('tasks.addTask')}
          titleColor="primary"
          trailing={null}
          isDisabled={plot.archived}
          onPress={() => navigation.navigate('TaskForm', { plotId })}
        />
      </RowGroup>
    </>
  );
}
