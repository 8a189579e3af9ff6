import { StyleSheet } from 'react-native';

import { Badge } from '@/components';
import { CountBadge, formatUnreadCount, useUnreadCounts } from '@/features/notifications';
import { usePermission } from '@/store';

/** Members without a dashboard have no bell, so Messages also lists their notifications. */
export function useListsNotifications(): boolean {
  return !usePermission('read_dashboard');
}

export function useUnreadMessageCount(): number {
  const { commentCount, notificationCount } = useUnreadCounts();
  return commentCount + (useListsNotifications() ? notificationCount : 0);
}

export function DrawerUnreadBadge() {
  const count = useUnreadMessageCount();
  return count > 0 && <Badge label={formatUnreadCount(count)} />;
}

export function TabUnreadBadge() {
  return <CountBadge count={useUnreadMessageCount()} style={styles.tabBadge} />;
}

const styles = StyleSheet.create({ tabBadge: { position: 'absolute', top: -7, left: 16 } });
