import { type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components';
import { useTranslate } from '@/core/i18n';
import { lightColors, radius, spacing, ThemeContext, themes } from '@/theme';

import type { Point } from '../zoom';

const PAD_HEIGHT = 240;

interface SignaturePadProps {
  /** Gives access to `toDataURL`. */
  ref: Ref<Svg>;
  /** SVG path data. */
  path: string;
  /** Receives the path commands to append. */
  onDraw(commands: string): void;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Draws dark ink on white in both themes, because the exported image is shown and printed as is. */
export function SignaturePad({ ref, path, onDraw }: SignaturePadProps) {
  const t = useTranslate();
  const [width, setWidth] = useState(0);
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    // The short segment makes a tap visible as a dot.
    .onBegin((point) => onDraw(`M${formatPoint(point)}h0.1`))
    .onUpdate((point) => onDraw(`L${formatPoint(point)}`));

  return (
    <ThemeContext value={themes.light}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('proofs.padLabel')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
          style={styles.pad}
        >
          <Svg ref={ref} width={width} height={PAD_HEIGHT}>
            <Rect width={width} height={PAD_HEIGHT} fill={lightColors.surface} />
            <Path
              d={path}
              fill="none"
              stroke={lightColors.text}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.baseline}>
            <Text variant="caption" color="textSubtle" align="center">
              {t('proofs.signHere')}
            </Text>
          </View>
        </View>
      </GestureDetector>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pad: {
    overflow: 'hidden',
    height: PAD_HEIGHT,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: lightColors.border,
    backgroundColor: lightColors.surface,
  },
  baseline: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    left: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: lightColors.border,
    pointerEvents: 'none',
  },
});
