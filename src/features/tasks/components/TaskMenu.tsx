import { ActionMenu, ActionMenuItem } from '@/components';
import { deleteTaskSeries, type Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useDeleteRecord, useOnlineAction } from '@/core/offline';
import { requestConfirmation } from '@/store';

import { useTaskStatus } from '../hooks/use-task-status';
import { isOpen } from '../task-status';
import { taskMutations } from '../tasks.api';

export function TaskMenu({ task }: { task: Task }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { setStatus } = useTaskStatus(task);
  const deleteRecord = useDeleteRecord(taskMutations, t('tasks.deleted'));
  const removeSeries = useOnlineAction(
    (id: string) => deleteTaskSeries(id, { from: task.dueDate }).then(navigation.goBack),
    { topics: ['task'], message: t('tasks.seriesDeleted') },
  );
  const { seriesId } = task;

  const deleteTask = async () => {
    const mayRestrictPlot = task.type === 'spraying' && task.status !== 'planned';
    const isConfirmed =
      !mayRestrictPlot ||
      (await requestConfirmation({
        title: t('tasks.deleteSprayedTitle'),
        message: t('tasks.deleteSprayedMessage'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await deleteRecord(task.id, task.title);
    }
  };

  const deleteSeries = async (id: string) => {
    const message = t('tasks.deleteSeriesMessage', { date: formatter.formatDate(task.dueDate) });
    if (
      await requestConfirmation({
        title: t('tasks.deleteSeries'),
        message,
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      })
    ) {
      await removeSeries.run(id);
    }
  };

  return (
    <ActionMenu title={task.title} record={{ entity: 'task', recordId: task.id }}>
      <ActionMenuItem
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
      />
      {isOpen(task) && (
        <ActionMenuItem
          icon="close-circle-outline"
          label={t('tasks.cancel')}
          onPress={() => setStatus('cancelled')}
        />
      )}
      <ActionMenuItem
        icon="trash-outline"
        label={t('actions.delete')}
        isDestructive
        onPress={deleteTask}
      />
      {seriesId !== null && (
        <ActionMenuItem
          icon="repeat"
          label={t('tasks.deleteSeries')}
          description={removeSeries.isOffline ? t('sync.needsConnection') : undefined}
          isDestructive
          isDisabled={removeSeries.isOffline}
          onPress={() => deleteSeries(seriesId)}
        />
      )}
    </ActionMenu>
  );
}
