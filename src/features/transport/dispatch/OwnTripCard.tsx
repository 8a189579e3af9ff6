import { Row, RowGroup } from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import { findCurrentTrip, getTripTitle } from '../trips/trip-state';
import { ownTripsQuery } from '../trips/trips.queries';

/** Leads a manager who also drives to the driver's view of their current trip. */
export function OwnTripCard() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const trip = findCurrentTrip(useCollection(ownTripsQuery, undefined).data ?? [], useToday());
  return (
    trip && (
      <RowGroup>
        <Row
          icon="mdi:steering"
          title={t(trip.status === 'planned' ? 'driving.yourTrip' : 'driving.continueTrip')}
          subtitle={joinDetails(getTripTitle(trip), trip.vehiclePlate)}
          onPress={() => navigation.navigate('DriveTrip', { tripId: trip.id })}
        />
      </RowGroup>
    )
  );
}
