import { useState } from 'react';

import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  IconButton,
  RecordList,
  Screen,
  useDebouncedValue,
  useHeaderSearch,
} from '@/components';
import { CommentTargetType, markAllThreadsRead, markNotificationsRead } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { refetchTopics, usePagedList } from '@/core/queries';
import { describeUnreadCount, RecentNotifications } from '@/features/notifications';
import { DisabledModuleNotice } from '@/features/settings';

import { ThreadRow } from '../components/ThreadRow';
import { useListsNotifications, useUnreadMessageCount } from '../components/UnreadBadges';
import { type ThreadFilter, threadsQuery } from '../messages.api';

const TARGET_LISTS = { task: 'Tasks', trip: 'Trips', device: 'Devices' } as const;

/** Returns the kinds of record on which the role and the modules allow comments. */
function useTargetTypes(): CommentTargetType[] {
  const { canNavigate } = useAppNavigation();
  return Object.values(CommentTargetType).filter((type) => canNavigate(TARGET_LISTS[type]));
}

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
      subtitle={describeUnreadCount(unreadCount, t)}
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
        emptyState={<NoThreadsState isDriver={listsNotifications} />}
      />
    </Screen>
  );
}

function NoThreadsState({ isDriver }: { isDriver: boolean }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [targetType] = useTargetTypes();
  if (isDriver && !targetType) {
    return <DisabledModuleNotice />;
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('messages.emptyTitle')}
      message={t(isDriver ? 'messages.driverEmptyMessage' : 'messages.emptyMessage')}
    >
      {targetType && (
        <Button
          label={t(`messages.openList.${targetType}`)}
          onPress={() => navigation.navigate(TARGET_LISTS[targetType])}
        />
      )}
    </EmptyState>
  );
}

interface ThreadFilterBarProps {
  filter: ThreadFilter | null;
  onChange(filter: ThreadFilter | null): void;
}

function ThreadFilterBar({ filter, onChange }: ThreadFilterBarProps) {
  const t = useTranslate();
  const targetTypes = useTargetTypes();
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
