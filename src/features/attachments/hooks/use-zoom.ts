import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { INITIAL_ZOOM, scaleZoom, translateZoom } from '../zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch, double tap and pan. While not zoomed, a horizontal swipe calls `onSwipe` with 1 or -1. */
export function useZoom(onSwipe: (offset: number) => void) {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const frame = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, frame.get()));
    });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && zoom.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const target =
        zoom.get().scale > 1
          ? INITIAL_ZOOM
          : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame.get());
      zoom.set(withTiming({ ...target }));
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, swipe, doubleTap),
    zoomStyle: useAnimatedStyle(() => {
      const { x, y, scale } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    measureFrame: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      frame.set({ width: layout.width, height: layout.height }),
  };
}
