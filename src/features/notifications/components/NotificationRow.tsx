import { View } from 'react-native';

import { Row, Stack, Text } from '@/components';
import type { InboxItem } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { createStyles, radius } from '@/theme';

import { describeNotification, getNotificationRoute } from '../describe-notification';
import { useTextContext } from '../hooks/use-text-context';
import { formatTimeOrDate } from '../inbox-format';
import { KIND_APPEARANCE } from '../notification-kinds';
import { sendReadMarker } from '../notifications.api';

export function NotificationRow({ item }: { item: InboxItem }) {
  const styles = useStyles();
  const context = useTextContext();
  const navigation = useAppNavigation();
  const { icon, color } = KIND_APPEARANCE[item.kind];
  const route = getNotificationRoute(item);
  const canOpen = route !== undefined && navigation.canNavigate(route[0]);
  const isUnread = item.readAt === null;

  const openItem = () => {
    if (isUnread) {
      void sendReadMarker({ ids: [item.id] });
    }
    if (canOpen) {
      navigation.navigate(...route);
    }
  };

  return (
    <Row
      {...describeNotification(item, context)}
      icon={icon}
      iconColor={color}
      titleColor={isUnread ? 'text' : 'textMuted'}
      onPress={canOpen || isUnread ? openItem : undefined}
      trailing={
        <Stack gap="sm" align="flex-end" style={styles.trailing}>
          <Text variant="caption" color="textSubtle">
            {formatTimeOrDate(context.formatter, item.at, context.today)}
          </Text>
          {isUnread && (
            <View role="img" aria-label={context.t('notifications.unread')} style={styles.dot} />
          )}
        </Stack>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  trailing: { alignSelf: 'flex-start', paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
