import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  confirmDiscard,
  fitRegion,
  Inline,
  isInRegion,
  MapView,
  MyLocationButton,
  SatelliteButton,
  Screen,
  ScreenFooter,
} from '@/components';
import type { Plot } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapHandle, MapRegion, MapViewProps } from '@/platform';
import { spacing, useTheme } from '@/theme';

import { buildPolygons, listParts } from '../../geometry';

const MAX_NEIGHBOR_COUNT = 100;
/** In degrees of latitude, about 50 km. A first plot starts on the world map. */
const MAX_DRAWING_SPAN = 0.5;

export interface EditorProps {
  initialRegion: MapRegion;
  /** The company's other plots, drawn for orientation. */
  otherPlots: Plot[];
  onClose(): void;
}

interface EditorScreenProps extends EditorProps {
  title: string;
  hint: string;
  isDirty: boolean;
  map: Omit<MapViewProps, 'initialRegion'>;
  onLocate?(coordinate: Coordinate): void;
  /** Shown over the bottom edge of the map. */
  overlay?: ReactNode;
  /** The footer. */
  children: ReactNode;
}

/** A full-screen map that replaces the plot form. Going back returns to the form. */
export function EditorScreen({
  initialRegion,
  otherPlots,
  onClose,
  title,
  hint,
  isDirty,
  map,
  onLocate,
  overlay,
  children,
}: EditorScreenProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(initialRegion);
  const [isSatellite, setIsSatellite] = useState(true);

  usePreventRemove(true, async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  });

  const neighborPolygons = useMemo(() => {
    const surroundings = { ...region, latSpan: region.latSpan * 3, lonSpan: region.lonSpan * 3 };
    return otherPlots
      .filter((plot) => isInRegion(plot, surroundings))
      .slice(0, MAX_NEIGHBOR_COUNT)
      .flatMap((plot) => buildPolygons(plot.id, listParts(plot.geometry), colors.textSubtle));
  }, [otherPlots, region, colors]);

  return (
    <Screen
      title={title}
      subtitle={region.latSpan > MAX_DRAWING_SPAN ? t('plotLocation.findHint') : hint}
    >
      <View style={styles.map}>
        <MapView
          {...map}
          ref={mapRef}
          initialRegion={initialRegion}
          isSatellite={isSatellite}
          zoomButtonPosition="topLeft"
          polygons={[...neighborPolygons, ...(map.polygons ?? [])]}
          onRegionChange={(visibleRegion) => {
            setRegion(visibleRegion);
            map.onRegionChange?.(visibleRegion);
          }}
        />
        <Inline gap="sm" style={styles.buttons}>
          <SatelliteButton isSatellite={isSatellite} onChange={setIsSatellite} />
          <MyLocationButton
            onLocate={(coordinate) => {
              mapRef.current?.showRegion(fitRegion([coordinate]));
              onLocate?.(coordinate);
            }}
          />
        </Inline>
        {overlay}
      </View>
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  buttons: { alignSelf: 'flex-end' },
});
