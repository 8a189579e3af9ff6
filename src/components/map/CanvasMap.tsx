import { memo, useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapMarker, MapPolygon, MapViewProps } from '@/platform';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

import { isInsideRing, type Point, Projection } from './map-geometry';
import { IconButton } from '../base/Button';
import { Touchable } from '../base/Touchable';
import { Stack } from '../layout/Stack';

const GRID_SIZE = 40;
const NO_OFFSET = { x: 0, y: 0 };
const SETTLE_DELAY_MS = 120;

function containsCoordinate({ outline, holes = [] }: MapPolygon, coordinate: Coordinate): boolean {
  return isInsideRing(coordinate, outline) && !holes.some((hole) => isInsideRing(coordinate, hole));
}

/** Draws a map's geometry on a blank, pannable canvas, for builds without a Google Maps key. */
export function CanvasMap({
  ref,
  label,
  initialRegion,
  markers,
  polygons,
  polylines,
  isStatic,
  zoomButtonPosition = 'right',
  onPress,
  onRegionChange,
}: MapViewProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(
    useWindowDimensions(),
  );
  const [region, setRegion] = useState(initialRegion);
  const projection = useMemo(() => new Projection(region, width, height), [region, width, height]);
  useImperativeHandle(ref, () => ({ showRegion: setRegion }), []);

  const reportRegion = useEffectEvent(() => onRegionChange?.(projection.moveRegion(NO_OFFSET, 1)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [projection]);

  const moveView = (offset: Point, zoom: number) =>
    setRegion((current) => new Projection(current, width, height).moveRegion(offset, zoom));
  const handleTap = (point: Point) => {
    const coordinate = projection.toCoordinate(point);
    const polygon = polygons?.find(
      (candidate) => candidate.onPress && containsCoordinate(candidate, coordinate),
    );
    return polygon ? polygon.onPress?.() : onPress?.(coordinate);
  };
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .enabled(!isStatic)
        .onChange(({ changeX, changeY }) => moveView({ x: changeX, y: changeY }, 1)),
      Gesture.Pinch()
        .runOnJS(true)
        .enabled(!isStatic)
        .onChange(({ scaleChange }) => moveView(NO_OFFSET, scaleChange)),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .withTestId('map-tap')
      .onEnd((event, isSuccess) => isSuccess && handleTap(event)),
  );
  const gridOrigin = projection.toPoint(initialRegion);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize(layout)
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Svg width={width} height={height}>
            <Defs>
              <Pattern
                id="grid"
                x={gridOrigin.x % GRID_SIZE}
                y={gridOrigin.y % GRID_SIZE}
                width={GRID_SIZE}
                height={GRID_SIZE}
                patternUnits="userSpaceOnUse"
              >
                <Path d={`M${GRID_SIZE} 0.5H0.5V${GRID_SIZE}`} fill="none" stroke={colors.border} />
              </Pattern>
            </Defs>
            <Rect width={width} height={height} fill="url(#grid)" />
            {polygons?.map(({ id, outline, holes = [], strokeColor, fillColor }) => (
              <Path
                key={id}
                d={[outline, ...holes].map((ring) => `${projection.toPath(ring)}Z`).join('')}
                fill={fillColor}
                fillRule="evenodd"
                stroke={strokeColor}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            ))}
            {polylines?.map(({ id, coordinates, color, isDashed }) => (
              <Path
                key={id}
                d={projection.toPath(coordinates)}
                fill="none"
                stroke={color}
                strokeWidth={4}
                strokeDasharray={isDashed ? '1 8' : undefined}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {markers?.map((marker) => (
        <CanvasMarker key={marker.id} marker={marker} projection={projection} />
      ))}
      {!isStatic && (
        <Stack gap="sm" justify="center" style={[styles.zoomButtons, styles[zoomButtonPosition]]}>
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => moveView(NO_OFFSET, 2)} />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => moveView(NO_OFFSET, 0.5)}
          />
        </Stack>
      )}
    </View>
  );
}

const CanvasMarker = memo(function CanvasMarker({
  marker,
  projection,
}: {
  marker: MapMarker;
  projection: Projection;
}) {
  const styles = useStyles();
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const { x, y } = projection.toPoint(marker.coordinate);
  const position = { left: x + dragOffset.x, top: y + dragOffset.y };
  const view = marker.onPress ? (
    <Touchable aria-label={marker.label} onPress={marker.onPress} style={[styles.marker, position]}>
      {marker.content}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={marker.label}
      style={[styles.marker, position, !marker.onDragEnd && styles.inert]}
    >
      {marker.content}
    </View>
  );
  if (!marker.onDragEnd) {
    return view;
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onChange((event) => setDragOffset({ x: event.translationX, y: event.translationY }))
    .onEnd((event) =>
      marker.onDragEnd?.(
        projection.toCoordinate({ x: x + event.translationX, y: y + event.translationY }),
      ),
    )
    .onFinalize(() => setDragOffset(NO_OFFSET));
  return <GestureDetector gesture={drag}>{view}</GestureDetector>;
});

const useStyles = createStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
  inert: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', pointerEvents: 'box-none' },
  right: { top: 0, right: spacing.md, bottom: 0 },
  topLeft: { top: spacing.md, left: spacing.md, flexDirection: 'row' },
}));
