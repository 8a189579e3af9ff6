import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { fitRegion, IconButton, MapView } from '@/components';
import type { ActiveTrip, Trip } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapHandle, MapRegion } from '@/platform';
import { radius, spacing } from '@/theme';

import { isLocated } from './clusters';
import { useFleetMarkers } from './use-fleet-markers';
import { listCoordinates } from '../components/RoutePreview';
import { useRouteLayers } from '../components/use-route-layers';

/** The share of the region that is added in the north, where the controls cover the map. */
const HEADER_FRACTION = 0.25;

function fitBelowHeader(coordinates: Coordinate[]): MapRegion {
  const region = fitRegion(coordinates);
  const extraSpan = Math.min(region.latSpan * HEADER_FRACTION, 5);
  return { ...region, lat: region.lat + extraSpan / 2, latSpan: region.latSpan + extraSpan };
}

interface FleetMapProps {
  trips: ActiveTrip[] | undefined;
  selectedTrip: Trip | undefined;
  onSelect(tripId: string | null): void;
}

export function FleetMap({ trips, selectedTrip, onSelect }: FleetMapProps) {
  const t = useTranslate();
  const mapRef = useRef<MapHandle>(null);
  const route = useRouteLayers(selectedTrip);
  const subject = selectedTrip
    ? listCoordinates(route)
    : (trips ?? []).filter(isLocated).map(({ lastPosition }) => lastPosition);
  const [initialRegion] = useState(() => fitBelowHeader(subject));
  const [region, setRegion] = useState(initialRegion);

  const showCoordinates = useCallback(
    (coordinates: Coordinate[]) => mapRef.current?.showRegion(fitBelowHeader(coordinates)),
    [],
  );
  const fleetMarkers = useFleetMarkers({
    trips,
    region,
    excludedTripId: selectedTrip?.id,
    onTripPress: onSelect,
    onClusterPress: showCoordinates,
  });

  // The view moves when its subject changes, and never because a vehicle does.
  const hasSubject = subject.length > 0;
  const hasTrack = route.polylines.some(({ id }) => id === 'track');
  const showSubject = useEffectEvent(() => showCoordinates(subject));
  useEffect(() => {
    if (hasSubject) {
      showSubject();
    }
  }, [selectedTrip?.id, hasSubject, hasTrack]);

  return (
    <>
      <MapView
        ref={mapRef}
        label={t('trips.views.map')}
        initialRegion={initialRegion}
        markers={[...fleetMarkers, ...route.markers]}
        polylines={route.polylines}
        onRegionChange={setRegion}
      />
      {hasSubject && (
        <IconButton
          icon="scan-outline"
          label={t('liveMap.recenter')}
          style={styles.recenter}
          onPress={() => showCoordinates(subject)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', right: spacing.md, bottom: radius.sheet + spacing.md },
});
