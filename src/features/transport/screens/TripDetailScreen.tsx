import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  FormLoader,
  Inline,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  Stack,
} from '@/components';
import { Extensions, useRouteParams } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';
import { usePermission } from '@/store';
import { radius, sizes, spacing } from '@/theme';

import { TripMap } from '../components/TripMap';
import { ManagerTrip } from '../dispatch/ManagerTrip';
import { TripMenu } from '../dispatch/TripMenu';
import { DriverTrip } from '../driving/DriverTrip';
import { getTripTitle } from '../trips/trip-state';
import { isOwnTrip, stopQuery, tripQuery } from '../trips/trips.queries';

export function TripDetailScreen() {
  return <TripScreen {...useRouteParams<'TripDetail'>()} />;
}

/** The driver's view, for a manager who is the trip's driver. */
export function DriveTripScreen() {
  return <TripScreen tripId={useRouteParams<'DriveTrip'>().tripId} prefersDriverView />;
}

/** The trip of a stop, with that stop expanded. */
export function StopDetailScreen() {
  const t = useTranslate();
  const result = useRecord(stopQuery, useRouteParams<'StopDetail'>().stopId);
  return (
    <FormLoader title={t('entities.trip')} result={result}>
      {(stop) => <TripScreen tripId={stop.tripId} stopId={stop.id} />}
    </FormLoader>
  );
}

interface TripScreenProps {
  tripId: string;
  stopId?: string;
  prefersDriverView?: boolean;
}

function TripScreen({ tripId, stopId, prefersDriverView }: TripScreenProps) {
  const t = useTranslate();
  const isManager = usePermission('manage_transport');
  const result = useRecord(tripQuery, tripId);
  const trip = result.data;
  const isDriverView = !isManager || (prefersDriverView && trip && isOwnTrip(trip));
  const hasSideMap = useWindowDimensions().width >= sizes.tabletWidth && !isDriverView;

  return (
    <Screen
      isWide={hasSideMap}
      title={trip ? getTripTitle(trip) : t('entities.trip')}
      subtitle={trip && joinDetails(trip.vehiclePlate, !isDriverView && trip.driverName)}
      actions={
        trip && (
          <>
            <Extensions point="tripHeaderAction" props={{ trip }} />
            {!isDriverView && <TripMenu trip={trip} />}
          </>
        )
      }
    >
      <Inline fills gap="none" align="stretch" style={hasSideMap && styles.columns}>
        <Stack fills>
          <ScrollContent key={tripId} onRefresh={result.refetch}>
            <QueryView
              result={result}
              skeleton={<Skeleton blockHeights={[120, 200]} rowCount={3} />}
            >
              {(loadedTrip) =>
                isDriverView ? (
                  <DriverTrip trip={loadedTrip} initialStopId={stopId} />
                ) : (
                  <ManagerTrip trip={loadedTrip} initialStopId={stopId} showsMap={!hasSideMap} />
                )
              }
            </QueryView>
          </ScrollContent>
        </Stack>
        {trip && hasSideMap && (
          <Stack fills style={styles.sideMap}>
            <TripMap key={trip.id} trip={trip} />
          </Stack>
        )}
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxWideContentWidth },
  sideMap: {
    overflow: 'hidden',
    marginRight: spacing.lg,
    marginBottom: spacing.xl,
    borderRadius: radius.sheet,
  },
});
