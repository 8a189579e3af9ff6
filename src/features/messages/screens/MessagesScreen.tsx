import { useState } from 'react';

import {
  Chip,
  ChipBar,
  EmptyState,
  IconButton,
  RecordList,
  Screen,
  useDebouncedValue,
  useHeaderSearch,
} from '@/components';
import {
  CommentTargetType,
  markAllThreadsRead,
  markNotificationsRead,
  type Permission,
} from '@/core/api';
import { useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { refetchTopics, usePagedList } from '@/core/queries';
import { useCompany } from '@/core/session';
import { formatUnreadCount, RecentNotifications } from '@/features/notifications';

import { ThreadRow } from '../components/ThreadRow';
import { useListsNotifications, useUnreadMessageCount } from '../components/UnreadBadges';
import { type ThreadFilter, threadsQuery } from '../messages.api';

const TARGET_PERMISSIONS: Record<CommentTargetType, Permission> = {
  task: 'use_tasks',
  trip: 'use_trips',
  device: 'read_devices',
};

export function MessagesScreen() {
  const t = useTranslate();
  const today = useToday();
  const listsNotifications = useListsNotifications();
  const unreadCount = useUnreadMessageCount();
  const headerSearch = useHeaderSearch(t('messages.search'));
  const search = useDebouncedValue(headerSearch.text) || undefined;
  const [filter, setFilter] = useState<ThreadFilter | null>(null);
  const result = usePagedList(threadsQuery, { ...filter, search }, { keepsPreviousData: true });
  const isFiltered = search !== undefined || filter !== null;
  const hasThreads = isFiltered || Boolean(result.data?.length);
  const markAllRead = useOnlineAction(
    () => Promise.all([markAllThreadsRead(), listsNotifications && markNotificationsRead({})]),
    { topics: ['inbox'] },
  );

  const clearFilters = () => {
    headerSearch.clear();
    setFilter(null);
  };

  return (
    <Screen
      title={t('messages.title')}
      subtitle={
        unreadCount > 0
          ? t('notifications.unreadCount', { number: formatUnreadCount(unreadCount) })
          : undefined
      }
      actions={
        <>
          {unreadCount > 0 && !markAllRead.isOffline && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              isBusy={markAllRead.isRunning}
              onPress={markAllRead.run}
            />
          )}
          {hasThreads && headerSearch.button}
        </>
      }
      toolbar={
        <>
          {headerSearch.field}
          {hasThreads && !listsNotifications && (
            <ThreadFilterBar filter={filter} onChange={setFilter} />
          )}
        </>
      }
    >
      <RecordList
        result={{ ...result, refetch: () => refetchTopics(['inbox']) }}
        items={result.data}
        renderItem={(thread) => <ThreadRow thread={thread} today={today} />}
        header={listsNotifications && !isFiltered && <RecentNotifications />}
        getSection={listsNotifications ? () => ({ title: t('comments.title') }) : undefined}
        activeFilter={isFiltered && { search, onClear: clearFilters }}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.emptyTitle')}
            message={t(
              listsNotifications ? 'messages.driverEmptyMessage' : 'messages.emptyMessage',
            )}
          />
        }
      />
    </Screen>
  );
}

interface ThreadFilterBarProps {
  filter: ThreadFilter | null;
  onChange(filter: ThreadFilter | null): void;
}

function ThreadFilterBar({ filter, onChange }: ThreadFilterBarProps) {
  const t = useTranslate();
  const { permissions } = useCompany();
  const targetTypes = Object.values(CommentTargetType).filter((type) =>
    permissions.includes(TARGET_PERMISSIONS[type]),
  );
  return (
    <ChipBar>
      <Chip
        label={t('notifications.all')}
        isSelected={filter === null}
        onPress={() => onChange(null)}
      />
      <Chip
        label={t('notifications.unread')}
        isSelected={filter?.unread === true}
        onPress={() => onChange({ unread: true })}
      />
      {targetTypes.length > 1 &&
        targetTypes.map((targetType) => (
          <Chip
            key={targetType}
            label={t(`messages.targetTypes.${targetType}`)}
            isSelected={filter?.targetType === targetType}
            onPress={() => onChange({ targetType })}
          />
        ))}
    </ChipBar>
  );
}
