import Constants from 'expo-constants';
import {
  memo,
  type ReactNode,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import {
  type Coordinate,
  type MapMarker,
  type MapRegion,
  type MapViewProps,
  MarkerRedrawContext,
} from '..';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_SNAPSHOT_DELAY_MS = 500;

/** Android crashes when a `MapView` mounts without a key, and iOS links Google Maps only with one. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lonSpan };
}

/** The press of a marker or a polygon would otherwise bubble to the map's `onPress`. */
function consumePress(event: { stopPropagation(): void }, onPress: (() => void) | undefined): void {
  event.stopPropagation();
  onPress?.();
}

export function GoogleMap({
  ref,
  label,
  initialRegion,
  markers,
  polygons,
  polylines,
  isSatellite,
  isStatic,
  onPress,
  onRegionChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  // The native map drops a camera move that arrives before it is ready.
  const [isReady, setIsReady] = useState(false);
  const [requestedRegion, setRequestedRegion] = useState<Region>();
  useImperativeHandle(
    ref,
    () => ({ showRegion: (region) => setRequestedRegion(toNativeRegion(region)) }),
    [],
  );
  useEffect(() => {
    if (isReady && requestedRegion) {
      mapRef.current?.animateToRegion(requestedRegion);
    }
  }, [isReady, requestedRegion]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      initialRegion={toNativeRegion(initialRegion)}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        // Android also reports the press of a polygon or a line here, with another `action`.
        if ((nativeEvent.action ?? 'press') === 'press') {
          onPress?.(toCoordinate(nativeEvent.coordinate));
        }
      }}
      onRegionChangeComplete={(region) =>
        onRegionChange?.({
          ...toCoordinate(region),
          latSpan: region.latitudeDelta,
          lonSpan: region.longitudeDelta,
        })
      }
    >
      {polygons?.map((polygon) => (
        <Polygon
          key={polygon.id}
          coordinates={polygon.outline.map(toLatLng)}
          holes={polygon.holes?.map((hole) => hole.map(toLatLng))}
          strokeColor={polygon.strokeColor}
          strokeWidth={2}
          fillColor={polygon.fillColor}
          tappable={Boolean(polygon.onPress)}
          onPress={(event) => consumePress(event, polygon.onPress)}
        />
      ))}
      {polylines?.map((line) => (
        <Polyline
          key={line.id}
          coordinates={line.coordinates.map(toLatLng)}
          strokeColor={line.color}
          strokeWidth={4}
          lineDashPattern={line.isDashed ? [4, 8] : undefined}
        />
      ))}
      {markers?.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

const GoogleMarker = memo(function GoogleMarker({ marker }: { marker: MapMarker }) {
  // Google Maps redraws a tracked marker on every frame, so tracking stops once `content` is drawn.
  const [drawnContent, setDrawnContent] = useState<ReactNode>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnContent(marker.content), MARKER_SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [marker.content, drawnContent]);
  const requestRedraw = useCallback(() => setDrawnContent(null), []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnContent !== marker.content}
      draggable={Boolean(marker.onDragEnd)}
      onPress={(event) => consumePress(event, marker.onPress)}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    >
      {/* `content` can change by itself, as when a badge loads, and then needs a new snapshot. */}
      <View collapsable={false} onLayout={requestRedraw}>
        <MarkerRedrawContext value={requestRedraw}>{marker.content}</MarkerRedrawContext>
      </View>
    </Marker>
  );
});
