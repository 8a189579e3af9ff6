import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components';
import type { Stop } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { describeRestriction } from './restriction-text';
import { RestrictionLine } from './RestrictionLine';
import { usePlotStatusLookup } from './use-plot-status';

interface StopRestrictionProps {
  stop: Stop;
  isExpanded: boolean;
}

export function StopRestriction(props: StopRestrictionProps) {
  const { plotId, status } = props.stop;
  return (
    plotId !== null && status !== 'delivered' && <PlotStopRestriction {...props} plotId={plotId} />
  );
}

function PlotStopRestriction({
  stop,
  isExpanded,
  plotId,
}: StopRestrictionProps & { plotId: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { restriction, now } = usePlotStatusLookup()(plotId, stop.plotRestriction);
  if (!restriction) {
    return null;
  }
  const { icon, color, title, details } = describeRestriction(restriction, now, t, formatter);
  return isExpanded ? (
    <Notice icon={icon} color={color} title={title} message={details} />
  ) : (
    <View style={styles.collapsed}>
      <RestrictionLine icon={icon} color={color} title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
