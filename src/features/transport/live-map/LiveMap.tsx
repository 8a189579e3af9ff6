import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  CacheAge,
  EmptyState,
  IconButton,
  Inline,
  QueryView,
  ScrollContent,
  Skeleton,
  Stack,
  Text,
} from '@/components';
import type { ActiveTrip } from '@/core/api';
import { useAppNavigation, useBackButton } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection, useRecord } from '@/core/queries';
import { useIsLive } from '@/store';
import { spacing } from '@/theme';

import { ActiveTripRow } from './ActiveTripRow';
import { FleetMap } from './FleetMap';
import { MapWithPanel } from './MapWithPanel';
import { OwnTripCard } from '../dispatch/OwnTripCard';
import { callPhone } from '../trips/external-links';
import { formatDistance } from '../trips/trip-appearance';
import { activeTripsQuery, tripQuery } from '../trips/trips.queries';

export function LiveMap() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isLive = useIsLive();
  const result = useCollection(activeTripsQuery, undefined);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const trips = result.data;
  const selection = trips?.find(({ id }) => id === selectedId);
  const selectedTrip = useRecord(tripQuery, selection?.id).data;
  const clearSelection = () => setSelectedId(null);
  useBackButton(clearSelection, useIsFocused() && selection !== undefined);

  if (trips?.length === 0) {
    return (
      <ScrollContent onRefresh={result.refetch}>
        <EmptyState
          icon="map-outline"
          color="transport"
          title={t('liveMap.emptyTitle')}
          message={t('liveMap.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('planning.planTrip')}
            onPress={() => navigation.navigate('TripForm')}
          />
          <OwnTripCard />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <MapWithPanel
      resetKey={selection?.id}
      map={<FleetMap trips={trips} selectedTrip={selectedTrip} onSelect={setSelectedId} />}
      header={
        <Inline justify="space-between" style={styles.header}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {trips ? t('liveMap.activeCount', { count: trips.length }) : t('trips.activeTrips')}
          </Text>
          {trips && (
            <Badge
              hasDot
              color={isLive ? 'success' : 'textMuted'}
              label={t(isLive ? 'liveMap.live' : 'liveMap.notLive')}
            />
          )}
          {selection && (
            <IconButton icon="close" label={t('liveMap.showAll')} onPress={clearSelection} />
          )}
        </Inline>
      }
      list={{
        data: trips?.filter((trip) => trip !== selection),
        renderItem: ({ item }) => <ActiveTripRow trip={item} onPress={setSelectedId} />,
        ListHeaderComponent: (
          <Stack>
            <CacheAge result={result} />
            {selection ? (
              <SelectedTrip trip={selection} driverPhone={selectedTrip?.driverPhone} />
            ) : (
              <OwnTripCard />
            )}
            <Stack />
          </Stack>
        ),
        ListEmptyComponent: (
          <QueryView isCompact result={result} skeleton={<Skeleton rowCount={3} />}>
            {() => null}
          </QueryView>
        ),
      }}
    />
  );
}

interface SelectedTripProps {
  trip: ActiveTrip;
  driverPhone: string | null | undefined;
}

function SelectedTrip({ trip, driverPhone }: SelectedTripProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const openTrip = () => navigation.navigate('TripDetail', { tripId: trip.id });
  const address = trip.nextStopAddress;
  return (
    <Stack gap="none">
      <ActiveTripRow trip={trip} onPress={openTrip} />
      <Stack>
        <Text color="textMuted">
          {joinDetails(
            address && t(trip.isAtStop ? 'liveMap.currentStop' : 'liveMap.nextStop', { address }),
            trip.lastPosition &&
              t('liveMap.driven', { distance: formatDistance(formatter, trip.distanceM) }),
          )}
        </Text>
        <Inline gap="sm">
          <Button label={t('trips.openTrip')} onPress={openTrip} style={styles.fill} />
          {driverPhone ? (
            <IconButton
              icon="call-outline"
              label={t('trips.callDriver')}
              onPress={() => callPhone(driverPhone)}
            />
          ) : null}
        </Inline>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  fill: { flex: 1 },
});
