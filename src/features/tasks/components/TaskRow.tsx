import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { useSyncStatus } from '@/core/offline';
import { spacing } from '@/theme';

import { useTaskStatus } from '../hooks/use-task-status';
import { STATUS_COLORS, TYPE_APPEARANCE } from '../task-appearance';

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
  const dueText = t('tasks.due', { date: formatter.formatDate(task.dueDate) });
  const typeAndPlot = joinDetails(t(`values.task.type.${task.type}`), plotName);
  const fullDetails = showsDueDate ? joinDetails(plotName, dueText) : typeAndPlot;
  // A default title already names the type and the plot.
  const details = task.title === typeAndPlot ? dueText : fullDetails;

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
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </Text>
          <Inline gap="xs">
            <Icon name={icon} size={14} color={color} />
            <Text variant="caption" color="textSubtle" style={styles.details}>
              {details}
            </Text>
          </Inline>
          <Extensions point="taskWarning" props={{ task }} />
          <TaskBadges task={task} />
        </Stack>
        {assigneeName !== undefined && (
          <View role="img" aria-label={assigneeName}>
            <Avatar name={assigneeName} size={34} />
          </View>
        )}
      </Touchable>
      {harvestCheck}
    </Inline>
  );
});

/** Below the text, because a badge beside it leaves a long title or plot name too little width. */
function TaskBadges({ task: { id, status } }: { task: Task }) {
  const t = useTranslate();
  const isSynced = useSyncStatus(id) === 'synced';
  const showsStatus = status === 'in_progress' || status === 'cancelled';
  return (
    (showsStatus || !isSynced) && (
      <Inline wraps gap="xs" style={styles.badges}>
        {showsStatus && (
          <Badge color={STATUS_COLORS[status]} label={t(`values.task.status.${status}`)} />
        )}
        <SyncBadge recordId={id} />
      </Inline>
    )
  );
}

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
  badges: { marginTop: spacing.xs },
  details: { flexShrink: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
