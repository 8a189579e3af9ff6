import { useState } from 'react';

import { Chip, ChipBar, EmptyState, IconButton, RecordList, Screen } from '@/components';
import { markNotificationsRead } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { usePagedList } from '@/core/queries';

import { NotificationRow } from '../components/NotificationRow';
import { describeUnreadCount } from '../inbox-format';
import { inboxQuery, useUnreadCounts } from '../notifications.api';

export function InboxScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const [showsUnreadOnly, setShowsUnreadOnly] = useState(false);
  const result = usePagedList(inboxQuery, showsUnreadOnly ? { unread: true } : {});
  const { notificationCount } = useUnreadCounts();
  const markAllRead = useOnlineAction(() => markNotificationsRead({}), { topics: ['inbox'] });

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={describeUnreadCount(notificationCount, t)}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notificationSettings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      toolbar={
        (showsUnreadOnly || Boolean(result.data?.length)) && (
          <ChipBar>
            <Chip
              label={t('notifications.all')}
              isSelected={!showsUnreadOnly}
              onPress={() => setShowsUnreadOnly(false)}
            />
            <Chip
              label={t('notifications.unread')}
              isSelected={showsUnreadOnly}
              onPress={() => setShowsUnreadOnly(true)}
            />
            {notificationCount > 0 && !markAllRead.isOffline && (
              <Chip
                icon="checkmark-done"
                label={t('notifications.markAllRead')}
                onPress={markAllRead.run}
              />
            )}
          </ChipBar>
        )
      }
    >
      <RecordList
        result={result}
        items={result.data}
        renderItem={(item) => <NotificationRow item={item} />}
        getSection={({ at }) => ({
          title: t(formatter.toDate(at) === today ? 'dates.today' : 'notifications.earlier'),
        })}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
