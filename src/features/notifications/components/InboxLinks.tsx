import { Button, Row, RowGroup, SectionTitle } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { UnreadButton } from './CountBadge';
import { NotificationRow } from './NotificationRow';
import { inboxQuery, useUnreadCounts } from '../notifications.api';

const RECENT_ITEM_COUNT = 3;

export function NotificationBell() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <UnreadButton
      icon="notifications-outline"
      label={t('notifications.title')}
      unreadCount={useUnreadCounts().notificationCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

/** The newest notifications, for members who have no dashboard and therefore no bell. */
export function RecentNotifications() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const items = usePagedList(inboxQuery, {}).data ?? [];
  return (
    items.length > 0 && (
      <>
        <SectionTitle
          title={t('notifications.tripUpdates')}
          action={
            <Button
              variant="text"
              label={t('actions.seeAll')}
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
        <RowGroup>
          {items.slice(0, RECENT_ITEM_COUNT).map((item) => (
            <NotificationRow key={item.id} item={item} />
          ))}
        </RowGroup>
      </>
    )
  );
}

export function NotificationSettingsRow() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Row
      icon="notifications-outline"
      iconColor="warning"
      title={t('notifications.title')}
      subtitle={t('notificationSettings.summary')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
