import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, type IconName, radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({ label, color = 'primary', icon, hasDot }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
