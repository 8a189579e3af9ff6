import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Columns,
  IconBox,
  Inline,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  Skeleton,
  Stack,
  SyncBadge,
  Text,
} from '@/components';
import type { Task } from '@/core/api';
import { Extensions, useRouteParams } from '@/core/features';
import { countDaysBetween, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';

import { TaskMenu } from '../components/TaskMenu';
import { TaskRelations } from '../components/TaskRelations';
import { useTaskStatus } from '../hooks/use-task-status';
import { STATUS_COLORS, TYPE_APPEARANCE } from '../task-appearance';
import { isOpen } from '../task-status';
import { taskQuery } from '../tasks.api';

/** The header can truncate a longer title, so the summary repeats it. */
const MAX_HEADER_TITLE_LENGTH = 40;

export function TaskDetailScreen() {
  const t = useTranslate();
  const result = useRecord(taskQuery, useRouteParams<'TaskDetail'>().taskId);
  const task = result.data;

  return (
    <Screen
      isWide
      title={task?.title ?? t('entities.task')}
      subtitle={task && t(`values.task.type.${task.type}`)}
      actions={task && <TaskMenu task={task} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[120]} rowCount={2} />}>
          {(loadedTask) => (
            <>
              <Extensions point="taskNotice" props={{ task: loadedTask }} />
              <Columns
                start={
                  <>
                    <TaskSummary task={loadedTask} />
                    <TaskRelations task={loadedTask} />
                  </>
                }
                end={<Extensions point="taskDetail" props={{ task: loadedTask }} />}
              />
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
      {task.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="rowTitle" selectable>
          {task.title}
        </Text>
      )}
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

function TaskFooter({ task }: { task: Task }) {
  const t = useTranslate();
  const { setStatus, harvestCheck } = useTaskStatus(task);
  return (
    <ScreenFooter>
      {isOpen(task) ? (
        <Inline wraps gap="sm">
          {task.status === 'planned' && (
            <Button
              variant="secondary"
              icon="play-outline"
              label={t('tasks.start')}
              onPress={() => setStatus('in_progress')}
              style={styles.secondaryAction}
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

const styles = StyleSheet.create({ secondaryAction: { flexGrow: 1 }, mainAction: { flexGrow: 3 } });
