import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton, Text } from '@/components';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type IconName, radius, useTheme } from '@/theme';

import { describeUnreadCount, formatUnreadCount } from '../inbox-format';

interface CountBadgeProps {
  count: number;
  color?: 'error' | 'primary';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. Decorative: the control around it states the count in its label. */
export function CountBadge({ count, color = 'error', style }: CountBadgeProps) {
  const backgroundColor = useTheme().colors[color];
  return (
    count > 0 && (
      <View aria-hidden style={[styles.badge, { backgroundColor }, style]}>
        <Text variant="label" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {formatUnreadCount(count)}
        </Text>
      </View>
    )
  );
}

interface UnreadButtonProps {
  icon: IconName;
  label: string;
  unreadCount: number;
  onPress(): void;
}

export function UnreadButton({ icon, label, unreadCount, onPress }: UnreadButtonProps) {
  const t = useTranslate();
  return (
    <View>
      <IconButton
        icon={icon}
        label={joinDetails(label, describeUnreadCount(unreadCount, t))}
        onPress={onPress}
      />
      <CountBadge count={unreadCount} style={styles.corner} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', top: -3, right: -3 },
});
