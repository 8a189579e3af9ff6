import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Card,
  IconBox,
  Inline,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Skeleton,
  Stack,
  SyncBadge,
  Text,
} from '@/components';
import type { Task } from '@/core/api';
import {
  Extensions,
  useAppNavigation,
  useEntityPresentation,
  useRouteParams,
} from '@/core/features';
import { countDaysBetween, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';
import { useDirectory } from '@/features/members';
import { plotQuery } from '@/features/vineyard';

import { TaskMenu } from '../components/TaskMenu';
import { useTaskStatus } from '../hooks/use-task-status';
import { isOpen } from '../task-agenda';
import { STATUS_COLORS, TYPE_APPEARANCE } from '../task-appearance';
import { taskQuery } from '../tasks.api';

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
        <QueryView result={result} skeleton={<Skeleton blockHeights={[120]} rowCount={2} />}>
          {(loadedTask) => (
            <>
              <Extensions point="taskNotice" props={{ task: loadedTask }} />
              <TaskSummary task={loadedTask} />
              <TaskRelations task={loadedTask} />
              <Extensions point="taskDetail" props={{ task: loadedTask }} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      {task && <TaskFooter task={task} />}
    </Screen>
  );
}

function TaskSummary({ task }: { task: Task }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const { icon, color } = TYPE_APPEARANCE[task.type];
  const overdueDayCount = isOpen(task) ? countDaysBetween(task.dueDate, today) : 0;

  return (
    <Card>
      <Inline>
        <Stack gap="none" fills>
          <Text variant="overline" color="textSubtle">
            {t('fields.task.dueDate')}
          </Text>
          <Text variant="headline">{formatter.formatDay(task.dueDate, today)}</Text>
        </Stack>
        <IconBox name={icon} color={color} size={48} />
      </Inline>
      <Inline wraps gap="sm">
        <Badge
          hasDot
          color={STATUS_COLORS[task.status]}
          label={t(`values.task.status.${task.status}`)}
        />
        {overdueDayCount > 0 && (
          <Badge color="error" label={t('tasks.daysOverdue', { count: overdueDayCount })} />
        )}
        {task.status === 'done' && task.doneAt !== null && (
          <Text variant="caption" color="textSubtle">
            {formatter.formatDateTime(task.doneAt)}
          </Text>
        )}
        <SyncBadge recordId={task.id} />
      </Inline>
      {task.note !== null && (
        <Text color="textMuted" selectable>
          {task.note}
        </Text>
      )}
    </Card>
  );
}

function TaskRelations({ task }: { task: Task }) {
  const t = useTranslate();
  const plot = useRecord(plotQuery, task.plotId).data;
  const assignee = useDirectory().get(task.assigneeId ?? '');
  return (
    <RowGroup>
      {plot && (
        <LinkedRecordRow
          entity="plot"
          recordId={plot.id}
          title={plot.name}
          subtitle={t('fields.task.plotId')}
        />
      )}
      {task.deviceId !== null && (
        <LinkedRecordRow entity="device" recordId={task.deviceId} title={t('tasks.openDevice')} />
      )}
      <Row
        icon="person-outline"
        iconColor="textMuted"
        leading={assignee && <Avatar name={assignee.name} />}
        title={assignee?.name ?? t('tasks.unassigned')}
        subtitle={t('fields.task.assigneeId')}
      />
    </RowGroup>
  );
}

function LinkedRecordRow({
  entity,
  recordId,
  ...text
}: {
  entity: 'plot' | 'device';
  recordId: string;
  title: string;
  subtitle?: string;
}) {
  const navigation = useAppNavigation();
  const { icon, color, getRoute } = useEntityPresentation(entity);
  return (
    <Row
      {...text}
      icon={icon}
      iconColor={color}
      onPress={getRoute && (() => navigation.navigate(...getRoute(recordId)))}
    />
  );
}

function TaskFooter({ task }: { task: Task }) {
  const t = useTranslate();
  const { setStatus, harvestCheck } = useTaskStatus(task);
  return (
    <ScreenFooter>
      {isOpen(task) ? (
        <Inline>
          {task.status === 'planned' && (
            <Button
              variant="secondary"
              icon="play-outline"
              label={t('tasks.start')}
              onPress={() => setStatus('in_progress')}
            />
          )}
          <Button
            icon="checkmark"
            label={t('tasks.markDone')}
            onPress={() => setStatus('done')}
            style={styles.mainAction}
          />
        </Inline>
      ) : (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('tasks.reopen')}
          onPress={() => setStatus('planned')}
        />
      )}
      {harvestCheck}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
