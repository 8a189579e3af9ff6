import { memo } from 'react';

import { Badge, RowGroup, SectionTitle, SyncBadge } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePermission } from '@/store';
import { spacing } from '@/theme';

import { TripRowLayout } from './TripRowLayout';
import { TRIP_COLORS } from '../trips/trip-appearance';
import { countStops, getTripTitle } from '../trips/trip-state';

function TripStatusBadge({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const count = countStops(trip).failedStopCount;
  return (
    <SyncBadge recordId={trip.id}>
      {trip.status === 'completed' && count > 0 ? (
        <Badge color="warning" label={t('trips.failedCount', { count })} />
      ) : (
        <Badge color={TRIP_COLORS[trip.status]} label={t(`values.trip.status.${trip.status}`)} />
      )}
    </SyncBadge>
  );
}

export const TripRow = memo(function TripRow({
  trip,
  showsDate,
}: {
  trip: Trip;
  showsDate?: boolean;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isManager = usePermission('manage_transport');
  const progress = trip.status === 'in_progress' ? countStops(trip) : undefined;
  const schedule = joinDetails(
    showsDate && formatter.formatDate(trip.plannedDate, 'withWeekday'),
    trip.plannedStartTime && formatter.formatTimeOfDay(trip.plannedStartTime),
    t('trips.stopCount', { count: trip.stops.length }),
  );
  const assignment = joinDetails(trip.vehiclePlate, isManager && trip.driverName);
  return (
    <TripRowLayout
      title={getTripTitle(trip)}
      details={progress ? assignment : `${assignment}\n${schedule}`}
      color={TRIP_COLORS[trip.status]}
      badge={<TripStatusBadge trip={trip} />}
      progress={progress}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={{ paddingHorizontal: spacing.lg }}
    />
  );
});

/** A titled card of trips; nothing when there are none. */
export function TripSection({ title, trips }: { title: string; trips: Trip[] }) {
  return (
    trips.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          {trips.map((trip) => (
            <TripRow key={trip.id} trip={trip} showsDate />
          ))}
        </RowGroup>
      </>
    )
  );
}
