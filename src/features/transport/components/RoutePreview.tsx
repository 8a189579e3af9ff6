import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { fitRegion, MapView } from '@/components';
import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapHandle } from '@/platform';
import { createStyles, radius } from '@/theme';

import type { RouteLayers } from './use-route-layers';

export function listCoordinates({ markers, polylines }: RouteLayers): Coordinate[] {
  return [
    ...markers.map((marker) => marker.coordinate),
    ...polylines.flatMap((line) => line.coordinates),
  ];
}

/** A static map that keeps the whole route in view. */
export function RoutePreview({ layers }: { layers: RouteLayers }) {
  const t = useTranslate();
  const mapRef = useRef<MapHandle>(null);
  const region = fitRegion(listCoordinates(layers));
  const { lat, lon, latSpan, lonSpan } = region;
  useEffect(() => {
    mapRef.current?.showRegion({ lat, lon, latSpan, lonSpan });
  }, [lat, lon, latSpan, lonSpan]);

  return (
    <View style={useStyles().frame}>
      <MapView
        ref={mapRef}
        isStatic
        label={t('trips.routeMap')}
        initialRegion={region}
        {...layers}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
