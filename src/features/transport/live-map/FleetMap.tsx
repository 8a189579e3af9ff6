import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { fitRegion, IconButton, MapView } from '@/components';
import type { ActiveTrip, Trip } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapHandle, MapRegion } from '@/platform';
import { radius, spacing } from '@/theme';

import { useFleetMarkers } from './use-fleet-markers';
import { listCoordinates } from '../components/RoutePreview';
import { hasTrack, useRouteLayers } from '../components/use-route-layers';

/** The share of the region that is added in the north and the east, where controls cover the map. */
const MARGIN_FRACTION = 0.2;
const MAX_MARGIN_DEGREES = 5;

function fitClearOfControls(coordinates: Coordinate[]): MapRegion {
  const { lat, lon, latSpan, lonSpan } = fitRegion(coordinates);
  const getMargin = (span: number) => Math.min(span * MARGIN_FRACTION, MAX_MARGIN_DEGREES);
  return {
    lat: lat + getMargin(latSpan) / 2,
    lon: lon + getMargin(lonSpan) / 2,
    latSpan: latSpan + getMargin(latSpan),
    lonSpan: lonSpan + getMargin(lonSpan),
  };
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
    : (trips ?? []).flatMap(({ lastPosition }) => lastPosition ?? []);
  const [initialRegion] = useState(() => fitClearOfControls(subject));
  const [region, setRegion] = useState(initialRegion);

  const showCoordinates = useCallback(
    (coordinates: Coordinate[]) => mapRef.current?.showRegion(fitClearOfControls(coordinates)),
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
  const isTrackLoaded = hasTrack(route);
  const showSubject = useEffectEvent(() => showCoordinates(subject));
  useEffect(() => {
    if (hasSubject) {
      showSubject();
    }
  }, [selectedTrip?.id, hasSubject, isTrackLoaded]);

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
