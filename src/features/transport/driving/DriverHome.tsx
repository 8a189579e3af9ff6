import { EmptyState, QueryView, Screen, ScrollContent, Skeleton } from '@/components';
import type { Trip } from '@/core/api';
import { Extensions } from '@/core/features';
import { joinDetails, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import { DriverTrip } from './DriverTrip';
import { TripSection } from '../components/TripRow';
import { PendingReportsNotice } from '../stop-reports/PendingReportsNotice';
import { TRUCK_ICON } from '../trips/trip-appearance';
import { findCurrentTrip, isTripOpen } from '../trips/trip-state';
import { ownTripsQuery } from '../trips/trips.queries';

export function DriverHome() {
  const t = useTranslate();
  const today = useToday();
  const result = useCollection(ownTripsQuery, undefined);
  const trip = findCurrentTrip(result.data ?? [], today);
  const tripTitle = t(trip?.plannedDate === today ? 'driving.todaysTrip' : 'driving.yourTrip');

  return (
    <Screen
      title={trip ? tripTitle : t('trips.title')}
      subtitle={trip && joinDetails(trip.customerName, trip.vehiclePlate)}
      actions={trip && <Extensions point="tripHeaderAction" props={{ trip }} />}
    >
      {/* The key returns to the top when the next trip takes over. */}
      <ScrollContent key={trip?.id} onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[80, 220]} rowCount={2} />}>
          {(trips) => (
            <>
              {trip ? <DriverTrip trip={trip} /> : <NoTripState trips={trips} today={today} />}
              <PendingReportsNotice />
              <TripSection
                title={t('driving.upcoming')}
                trips={trips.filter((other) => other !== trip && isTripOpen(other))}
              />
              <TripSection
                title={t('driving.recent')}
                trips={trips.filter((other) => !isTripOpen(other)).reverse()}
              />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function NoTripState({ trips, today }: { trips: Trip[]; today: string }) {
  const t = useTranslate();
  const isDone = trips.some(
    ({ status, plannedDate }) => status === 'completed' && plannedDate === today,
  );
  return isDone ? (
    <EmptyState
      icon="checkmark-done"
      title={t('driving.doneTitle')}
      message={t('driving.doneMessage')}
    />
  ) : (
    <EmptyState
      icon={TRUCK_ICON}
      color="transport"
      title={t('driving.emptyTitle')}
      message={t('driving.emptyMessage')}
    />
  );
}
