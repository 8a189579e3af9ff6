import { memo } from 'react';

import { Badge } from '@/components';
import type { ActiveTrip } from '@/core/api';
import { joinDetails } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { type ColorName, createStyles } from '@/theme';

import { usePositionAge } from './use-position-age';
import { TripRowLayout } from '../components/TripRowLayout';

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

  return (
    <TripRowLayout
      title={trip.customerName ?? trip.driverName}
      details={joinDetails(trip.vehiclePlate, trip.customerName && trip.driverName, ageText)}
      color="transport"
      badge={<Badge {...describeMotion(t, trip, isStale)} />}
      progress={trip}
      onPress={() => onPress(trip.id)}
      style={styles.row}
    />
  );
});

const useStyles = createStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.border },
}));
