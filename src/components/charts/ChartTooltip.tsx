import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import type { ChartScale } from './chart-scale';
import { Text } from '../base/Text';

interface ChartTooltipProps {
  scale: ChartScale;
  /** Returns the tooltip's title, followed by one line per value. */
  describePoint(index: number): string[];
}

/** Covers the plot area and describes the point under the finger. */
export function ChartTooltip({ scale, describePoint }: ChartTooltipProps) {
  const styles = useStyles();
  const [index, setIndex] = useState<number | null>(null);
  const selectPoint = ({ nativeEvent }: GestureResponderEvent) =>
    setIndex(scale.getIndex(nativeEvent.locationX));
  const clearPoint = () => setIndex(null);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectPoint}
      onResponderMove={selectPoint}
      onResponderRelease={clearPoint}
      onResponderTerminate={clearPoint}
    >
      {index !== null && (
        <>
          <View style={[styles.cursor, { left: scale.getX(index) }]} />
          <View
            style={[
              styles.tooltip,
              { alignSelf: index < scale.pointCount / 2 ? 'flex-end' : 'flex-start' },
            ]}
          >
            {describePoint(index).map((line, lineIndex) => (
              <Text
                key={lineIndex}
                variant={lineIndex === 0 ? 'captionStrong' : 'caption'}
                color="background"
              >
                {line}
              </Text>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.textMuted,
    pointerEvents: 'none',
  },
  tooltip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.iconBox,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
