import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslate } from '@/core/i18n';
import { createStyles, radius, spacing } from '@/theme';

import { TileGrid } from '../layout/Card';
import { RowGroup } from '../layout/Row';
import { Inline, Stack } from '../layout/Stack';

interface SkeletonProps {
  /** Heights of the full-width blocks at the top, such as a hero card or a chart. */
  blockHeights?: number[];
  tileCount?: number;
  rowCount?: number;
}

export function Skeleton({ blockHeights = [], tileCount = 0, rowCount = 5 }: SkeletonProps) {
  const t = useTranslate();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Reanimated skips this animation when the system asks for reduced motion.
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.container, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {tileCount > 0 && (
        <TileGrid>
          {Array.from({ length: tileCount }, (_, index) => (
            <View key={index} style={[styles.block, styles.tile]} />
          ))}
        </TileGrid>
      )}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <Inline key={index} style={styles.row}>
              <View style={styles.icon} />
              <Stack gap="sm" fills>
                <View style={[styles.line, { width: index % 2 ? '50%' : '70%' }]} />
                <View style={[styles.line, { width: '35%' }]} />
              </Stack>
            </Inline>
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.border },
  tile: { flexGrow: 1, flexBasis: '40%', height: 108 },
  row: { padding: spacing.lg },
  icon: {
    width: 40,
    height: 40,
    borderRadius: radius.iconBox,
    backgroundColor: colors.surfaceVariant,
  },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
}));
