import { memo } from 'react';

import { Badge, Row, RowGroup, SectionTitle, SyncBadge } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePermission } from '@/store';

import { TRIP_COLORS, TRUCK_ICON } from '../trips/trip-appearance';
import { getTripTitle } from '../trips/trip-state';

function TripStatusBadge({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const count = trip.stops.filter(({ status }) => status === 'failed').length;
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
  const schedule = joinDetails(
    showsDate && formatter.formatDate(trip.plannedDate, 'withWeekday'),
    trip.plannedStartTime && formatter.formatTimeOfDay(trip.plannedStartTime),
    !showsDate && t('trips.stopCount', { count: trip.stops.length }),
  );
  const assignment = joinDetails(
    trip.vehiclePlate,
    isManager ? trip.driverName : t('trips.stopCount', { count: trip.stops.length }),
  );
  return (
    <Row
      icon={TRUCK_ICON}
      iconColor={TRIP_COLORS[trip.status]}
      title={getTripTitle(trip)}
      subtitle={`${schedule}\n${assignment}`}
      trailing={<TripStatusBadge trip={trip} />}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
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
