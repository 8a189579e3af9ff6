import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, useTheme } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. State it in text beside the bar, which screen readers skip. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'surfaceVariant',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
