import { memo } from 'react';

import { Badge, IconBox, Inline, ProgressBar, Stack, Text, Touchable } from '@/components';
import type { ActiveTrip } from '@/core/api';
import { joinDetails } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { type ColorName, createStyles, spacing } from '@/theme';

import { usePositionAge } from './use-position-age';
import { TRUCK_ICON } from '../trips/trip-appearance';

const KMH_PER_MPS = 3.6;

function describeMotion(
  t: Translate,
  trip: ActiveTrip,
  isStale: boolean,
): { label: string; color: ColorName } {
  const position = trip.lastPosition;
  if (!trip.locationAvailable) {
    return { label: t('liveMap.locationUnavailable'), color: 'warning' };
  }
  if (isStale) {
    return { label: t('liveMap.noSignal'), color: 'warning' };
  }
  if (trip.isAtStop) {
    return { label: t('liveMap.atStop'), color: 'success' };
  }
  if (!position) {
    return { label: t('liveMap.locating'), color: 'textMuted' };
  }
  const label =
    position.speed === null
      ? t('fleet.onTheRoad')
      : `${Math.round(position.speed * KMH_PER_MPS)} km/h`;
  return { label, color: 'transport' };
}

interface ActiveTripRowProps {
  trip: ActiveTrip;
  onPress(tripId: string): void;
}

export const ActiveTripRow = memo(function ActiveTripRow({ trip, onPress }: ActiveTripRowProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { ageText, isStale } = usePositionAge(trip.lastPosition);
  const { completedStopCount: done, stopCount: count, failedStopCount } = trip;

  return (
    <Touchable onPress={() => onPress(trip.id)} style={styles.row}>
      <IconBox name={TRUCK_ICON} color="transport" />
      <Stack gap="xs" fills>
        <Stack gap="none">
          <Inline wraps justify="space-between" style={styles.titleLine}>
            <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
              {trip.customerName ?? trip.driverName}
            </Text>
            <Badge {...describeMotion(t, trip, isStale)} />
          </Inline>
          <Text variant="caption" color="textSubtle">
            {joinDetails(trip.vehiclePlate, trip.customerName && trip.driverName, ageText)}
          </Text>
        </Stack>
        <Inline>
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
      </Stack>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  titleLine: { rowGap: 0, columnGap: spacing.sm },
  title: { flexShrink: 1 },
}));
