import { use, useEffect } from 'react';
import { View } from 'react-native';

import { Badge, Icon } from '@/components';
import type { Plot } from '@/core/api';
import { MarkerRedrawContext } from '@/platform';
import { type ColorName, createStyles, type IconName, radius, useTheme } from '@/theme';

export interface PlotBadgeProps {
  plot: Plot;
  /** A map marker has room for the icon only. */
  variant: 'card' | 'marker';
}

export function PlotBadge({
  variant,
  icon,
  color,
  label,
}: Pick<PlotBadgeProps, 'variant'> & { icon: IconName; color: ColorName; label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const requestRedraw = use(MarkerRedrawContext);
  useEffect(() => {
    requestRedraw?.();
    return () => requestRedraw?.();
  }, [requestRedraw, icon, color]);

  return variant === 'card' ? (
    <Badge icon={icon} color={color} label={label} />
  ) : (
    <View role="img" aria-label={label} style={[styles.dot, { backgroundColor: colors[color] }]}>
      <Icon name={icon} size={13} color="surface" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    marginLeft: -3,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
}));
