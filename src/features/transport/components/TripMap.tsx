import { StyleSheet, View } from 'react-native';

import { fitRegion, IconButton, MapView, Row, RowGroup, Stack } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { listCoordinates, RoutePreview } from './RoutePreview';
import { hasTrack, useRouteLayers } from './use-route-layers';

/** A pannable map of the route that fills its parent. */
export function TripMap({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const layers = useRouteLayers(trip);
  return (
    <Stack fills>
      {/* The key fits the view once more when the track has loaded. */}
      <MapView
        key={String(hasTrack(layers))}
        label={t('trips.routeMap')}
        initialRegion={fitRegion(listCoordinates(layers))}
        {...layers}
      />
    </Stack>
  );
}

export function TripMapPreview({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <View>
      <RoutePreview layers={useRouteLayers(trip)} />
      <IconButton
        icon="expand-outline"
        label={t('trips.enlargeMap')}
        style={styles.enlarge}
        onPress={() => navigation.navigate('TripMap', { tripId: trip.id })}
      />
    </View>
  );
}

export function TripMapRow({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <Row
        icon="map-outline"
        iconColor="transport"
        title={t('trips.routeMap')}
        onPress={() => navigation.navigate('TripMap', { tripId: trip.id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  enlarge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
