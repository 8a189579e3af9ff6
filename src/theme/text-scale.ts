import { createContext, use } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, sizes } from './tokens';

export const TEXT_SIZE_SCALES = { system: 0, large: 1.25, extraLarge: 1.5 } as const;

export type TextSize = keyof typeof TEXT_SIZE_SCALES;

/** `systemScale` is the phone's text size, and `minScale` the one chosen in Settings. */
export const TextScaleContext = createContext({ systemScale: 1, minScale: 0 });

/** Returns the factor by which text is enlarged, for layouts that depend on it. */
export function useFontScale(maxScale: number = MAX_FONT_SCALE): number {
  const { systemScale, minScale } = use(TextScaleContext);
  return Math.min(Math.max(systemScale, minScale), maxScale);
}

/** True on a small phone or with large text, where a line has no room for a title and a badge. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < sizes.narrowWidth;
}

/** Enlarges `style` by the part of the font scale that the system does not apply itself. */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  maxScale: number = MAX_FONT_SCALE,
): StyleProp<TextStyle> {
  const factor = useFontScale(maxScale) / Math.min(use(TextScaleContext).systemScale, maxScale);
  if (factor === 1) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor },
  ];
}
