import { StatTile } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { ActionTile, type DashboardProps } from '@/features/dashboard';

export function TasksTile({ dashboard: { tasks } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    tasks && (
      <StatTile
        icon="checkbox-outline"
        label={t('tasks.openTasks')}
        value={formatter.formatNumber(tasks.openCount)}
        caption={
          tasks.overdueCount > 0
            ? t('tasks.overdueCount', { count: tasks.overdueCount })
            : t('tasks.noneOverdue')
        }
        onPress={() => navigation.navigate('Tasks')}
      />
    )
  );
}

export function AddTaskAction() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      icon="checkbox-outline"
      label={t('tasks.newTask')}
      onPress={() => navigation.navigate('TaskForm')}
    />
  );
}
