import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  CheckMark,
  Icon,
  Inline,
  Stack,
  SyncBadge,
  Text,
  Touchable,
} from '@/components';
import type { Task } from '@/core/api';
import { Extensions, useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { useTaskStatus } from '../hooks/use-task-status';
import { TYPE_APPEARANCE } from '../task-appearance';

interface TaskRowProps {
  task: Task;
  showsDueDate: boolean;
  plotName?: string;
  assigneeName?: string;
}

export const TaskRow = memo(function TaskRow({
  task,
  showsDueDate,
  plotName,
  assigneeName,
}: TaskRowProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { setStatus, harvestCheck } = useTaskStatus(task);
  const isDone = task.status === 'done';
  const { icon, color } = TYPE_APPEARANCE[task.type];
  const details = showsDueDate
    ? joinDetails(plotName, t('tasks.due', { date: formatter.formatDate(task.dueDate) }))
    : joinDetails(t(`values.task.type.${task.type}`), plotName);

  return (
    <Inline gap="none" align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('tasks.doneCheckbox', { title: task.title })}
        onPress={() => setStatus(isDone ? 'planned' : 'done')}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isDone} />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        style={styles.content}
      >
        <Stack gap="none" fills>
          <Text
            variant="rowTitle"
            color={isDone ? 'textSubtle' : 'text'}
            numberOfLines={2}
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </Text>
          <Inline gap="xs">
            <Icon name={icon} size={14} color={color} />
            <Text variant="caption" color="textSubtle" numberOfLines={2} style={styles.details}>
              {details}
            </Text>
          </Inline>
          <Extensions point="taskWarning" props={{ task }} />
        </Stack>
        <SyncBadge recordId={task.id}>
          {task.status === 'in_progress' ? (
            <Badge color="transport" label={t('values.task.status.in_progress')} />
          ) : (
            assigneeName && <Avatar name={assigneeName} size={34} />
          )}
        </SyncBadge>
      </Touchable>
      {harvestCheck}
    </Inline>
  );
});

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  details: { flexShrink: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
