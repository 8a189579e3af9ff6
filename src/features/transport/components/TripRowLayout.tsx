import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { IconBox, Inline, ProgressBar, Stack, Text, Touchable } from '@/components';
import type { ActiveTrip } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type ColorName, spacing } from '@/theme';

import { TRUCK_ICON } from '../trips/trip-appearance';

type StopCounts = Pick<ActiveTrip, 'stopCount' | 'completedStopCount' | 'failedStopCount'>;

interface TripRowLayoutProps {
  title: string;
  details: string;
  color: ColorName;
  badge: ReactNode;
  /** Adds a progress bar. */
  progress?: StopCounts;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The badge shares the title's line, so that the details get the full width. */
export function TripRowLayout({
  title,
  details,
  color,
  badge,
  progress,
  onPress,
  style,
}: TripRowLayoutProps) {
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <IconBox name={TRUCK_ICON} color={color} />
      <Stack gap="none" fills>
        <Inline wraps gap="xs" justify="space-between" style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge}
        </Inline>
        <Text variant="caption" color="textSubtle">
          {details}
        </Text>
        {progress && <StopProgressBar {...progress} />}
      </Stack>
    </Touchable>
  );
}

function StopProgressBar({
  completedStopCount: done,
  stopCount: count,
  failedStopCount,
}: StopCounts) {
  const t = useTranslate();
  return (
    <Inline style={styles.progress}>
      <Stack fills>
        <ProgressBar fraction={done / count} color="transport" />
      </Stack>
      <Text variant="caption" color={failedStopCount > 0 ? 'warning' : 'textSubtle'}>
        {joinDetails(
          t('liveMap.progress', { done, count }),
          failedStopCount > 0 && t('trips.failedCount', { count: failedStopCount }),
        )}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  titleLine: { marginBottom: 2 },
  title: { flexShrink: 1 },
  progress: { marginTop: spacing.xs },
});
