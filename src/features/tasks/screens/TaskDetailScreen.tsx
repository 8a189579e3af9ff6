import {
  ActionMenu,
  ActionMenuItem,
  Button,
  DetailRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SyncBadge,
} from '@/components';
import type { Task } from '@/core/api';
import { Extensions, useAppNavigation, useRouteParams } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { useDirectory } from '@/features/members';
import { plotQuery } from '@/features/vineyard';

import { useToggleDone } from '../hooks/use-toggle-done';
import { taskMutations, taskQuery } from '../tasks.api';

export function TaskDetailScreen() {
  const t = useTranslate();
  const result = useRecord(taskQuery, useRouteParams<'TaskDetail'>().taskId);
  const task = result.data;

  return (
    <Screen
      title={task?.title ?? t('entities.task')}
      subtitle={task && t(`values.task.type.${task.type}`)}
      actions={task && <TaskMenu task={task} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result}>{(loadedTask) => <TaskDetails task={loadedTask} />}</QueryView>
      </ScrollContent>
      {task && <TaskFooter task={task} />}
    </Screen>
  );
}

function TaskDetails({ task }: { task: Task }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const plot = useRecord(plotQuery, task.plotId).data;
  const assignee = useDirectory().get(task.assigneeId ?? '');

  return (
    <>
      <RowGroup>
        <DetailRow
          label={t('fields.task.status')}
          value={t(`values.task.status.${task.status}`)}
          trailing={<SyncBadge recordId={task.id} />}
        />
        <DetailRow
          label={t('fields.task.dueDate')}
          value={formatter.formatDay(task.dueDate, today)}
        />
        {task.status === 'done' && task.doneAt !== null && (
          <DetailRow
            label={t('fields.task.doneAt')}
            value={formatter.formatDateTime(task.doneAt)}
          />
        )}
        {plot && <DetailRow label={t('fields.task.plotId')} value={plot.name} />}
        <DetailRow
          label={t('fields.task.assigneeId')}
          value={assignee?.name ?? t('tasks.unassigned')}
        />
        {task.note !== null && <DetailRow label={t('fields.task.note')} value={task.note} />}
      </RowGroup>
      <Extensions point="taskDetail" props={{ task }} />
    </>
  );
}

function TaskMenu({ task }: { task: Task }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const removeTask = useWrite(taskMutations.remove);
  const updateTask = useWrite(taskMutations.update);
  const record = { recordId: task.id, label: task.title };

  const deleteTask = async () => {
    const onUndo = () => updateTask.enqueue({ ...record, input: { deleted: false } });
    if (await removeTask.enqueue({ ...record, input: null, message: t('tasks.deleted'), onUndo })) {
      navigation.goBack();
    }
  };

  return (
    <ActionMenu title={task.title} record={{ entity: 'task', recordId: task.id }}>
      <ActionMenuItem
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
      />
      <ActionMenuItem
        icon="trash-outline"
        label={t('actions.delete')}
        isDestructive
        onPress={deleteTask}
      />
    </ActionMenu>
  );
}

function TaskFooter({ task }: { task: Task }) {
  const t = useTranslate();
  const toggleDone = useToggleDone(task);
  return (
    <ScreenFooter>
      {task.status === 'done' ? (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('tasks.reopen')}
          onPress={toggleDone}
        />
      ) : (
        <Button icon="checkmark" label={t('tasks.markDone')} onPress={toggleDone} />
      )}
    </ScreenFooter>
  );
}
