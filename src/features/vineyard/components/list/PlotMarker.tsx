import { View } from 'react-native';

import { Icon, Inline, Text } from '@/components';
import type { Plot } from '@/core/api';
import { Extensions } from '@/core/features';
import { useFormatter } from '@/core/format';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { formatStageCode, getStageColor } from '../../stages';

const NAMED_MARKER_WIDTH = 108;
const NAME_HEIGHT = 16;

/** The plot's stage code with its badges, centered on the plot. */
export function PlotMarker({ plot, showsName }: { plot: Plot; showsName: boolean }) {
  const styles = useStyles();
  const bbch = plot.currentStage?.bbch;
  const backgroundColor = useTheme().colors[getStageColor(bbch)];
  const badges = <Extensions point="plotBadge" props={{ plot, variant: 'marker' }} />;
  const code = (
    <View style={[styles.code, { backgroundColor }]}>
      <Text variant="label" color="surface" maxFontSizeMultiplier={1}>
        {bbch === undefined ? '–' : formatStageCode(bbch)}
      </Text>
    </View>
  );
  if (!showsName) {
    return (
      <Inline gap="none">
        {code}
        {badges}
      </Inline>
    );
  }
  return (
    <View style={styles.named}>
      <Inline wraps gap="none" justify="center" style={styles.badges}>
        {badges}
      </Inline>
      {code}
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
        {plot.name}
      </Text>
    </View>
  );
}

/** Has an icon and another shape than `PlotMarker`, so that its count is not read as a stage. */
export function ClusterMarker({ plots }: { plots: Plot[] }) {
  return (
    <Inline gap="none">
      <Inline gap="xs" style={useStyles().cluster}>
        <Icon name="layers" size={13} color="background" />
        <Text variant="label" color="background" maxFontSizeMultiplier={1}>
          {useFormatter().formatNumber(plots.length)}
        </Text>
      </Inline>
      <Extensions point="clusterBadge" props={{ plots }} />
    </Inline>
  );
}

export function PositionMarker() {
  return <View style={useStyles().position} />;
}

const useStyles = createStyles((colors) => ({
  named: { alignItems: 'center', width: NAMED_MARKER_WIDTH },
  badges: { minHeight: NAME_HEIGHT, maxWidth: NAMED_MARKER_WIDTH },
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  name: {
    maxWidth: NAMED_MARKER_WIDTH,
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: NAME_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
  cluster: {
    padding: spacing.sm,
    borderRadius: radius.iconBox,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  position: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.transport,
  },
}));
