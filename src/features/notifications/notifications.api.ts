import {
  getUnreadCounts,
  type InboxItem,
  listNotificationPreferences,
  listNotifications,
  markNotificationsRead,
  type NotificationPreference,
  type NotificationSelection,
  type UnreadCounts,
} from '@/core/api';
import { definePagedQuery, defineValueQuery, invalidation, useValueQuery } from '@/core/queries';

const NO_UNREAD: UnreadCounts = { commentCount: 0, notificationCount: 0 };

export const inboxQuery = definePagedQuery<InboxItem, { unread?: true }>({
  name: 'inbox',
  topics: ['inbox'],
  prefetch: [{}],
  fetchPage: (filter, page, options) => listNotifications({ ...filter, ...page }, options),
});

export const preferencesQuery = defineValueQuery<NotificationPreference[]>({
  name: 'notificationPreferences',
  topics: ['inbox'],
  fetch: async (_, options) => (await listNotificationPreferences(options)).items,
});

const unreadCountsQuery = defineValueQuery<UnreadCounts>({
  name: 'unreadCounts',
  // Deleting a task hides its comments and notifications.
  topics: ['inbox', 'comment', 'task'],
  prefetch: [undefined],
  fetch: (_, options) => getUnreadCounts(options),
});

export function useUnreadCounts(): UnreadCounts {
  return useValueQuery(unreadCountsQuery, undefined).data ?? NO_UNREAD;
}

/** Never rejects: after a failure the notifications merely stay unread. */
export function sendReadMarker(selection: NotificationSelection): Promise<void> {
  return markNotificationsRead(selection).then(
    () => invalidation.scheduleTopic('inbox'),
    () => undefined,
  );
}
