import { use, useEffect } from 'react';
import { View } from 'react-native';

import { Badge, Icon, Text } from '@/components';
import type { Plot } from '@/core/api';
import { MarkerRedrawContext } from '@/platform';
import { type ColorName, createStyles, type IconName, radius, spacing, useTheme } from '@/theme';

export interface PlotBadgeProps {
  plot: Plot;
  variant: 'card' | 'marker';
}

interface BadgeContentProps extends Pick<PlotBadgeProps, 'variant'> {
  icon: IconName;
  color: ColorName;
  label: string;
  /** A few characters beside the icon on a map marker, which has no room for `label`. */
  markerText?: string;
}

export function PlotBadge({ variant, icon, color, label, markerText }: BadgeContentProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const requestRedraw = use(MarkerRedrawContext);
  useEffect(() => {
    requestRedraw?.();
    return () => requestRedraw?.();
  }, [requestRedraw, icon, color, markerText]);

  return variant === 'card' ? (
    <View style={styles.card}>
      <Badge icon={icon} color={color} label={label} />
    </View>
  ) : (
    <View role="img" aria-label={label} style={[styles.marker, { backgroundColor: colors[color] }]}>
      <Icon name={icon} size={13} color="surface" />
      {markerText !== undefined && (
        <Text
          variant="label"
          color="surface"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.markerText}
        >
          {markerText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { maxWidth: '100%', marginTop: spacing.xs },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 22,
    marginLeft: -3,
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  markerText: { paddingHorizontal: 3 },
}));
