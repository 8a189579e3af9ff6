import { clampValue } from '@/core/clamp-value';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` translate the content after it was scaled about the center of its frame. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Translates by `offset`, as far as the content still covers `frame`. */
export function translateZoom({ scale, x, y }: Zoom, offset: Point, frame: Size): Zoom {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor` and keeps the content at `focus`, in frame coordinates, fixed. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (frame.width / 2 + zoom.x - focus.x) * growth,
    y: (frame.height / 2 + zoom.y - focus.y) * growth,
  };
  return translateZoom({ ...zoom, scale }, offset, frame);
}
