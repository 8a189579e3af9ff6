import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { getTint, radius, spacing, useTheme } from '@/theme';

import { type ChartScale, type ChartValue, findRuns } from './chart-scale';
import type { ChartData, ChartRange } from './chart-types';
import { ChartSeriesLayer } from './ChartSeriesLayer';
import { Text } from '../base/Text';

const MARKER_SIZE = 11;
const MARKER_LABEL_WIDTH = 44;
const LABEL_HEIGHT = 18;

function listPoints(values: ChartValue[], scale: ChartScale): string[] {
  return values.map((value, index) => `${scale.getX(index)} ${scale.getY(value ?? 0)}`);
}

function buildRangePath({ minimums, maximums }: ChartRange, scale: ChartScale): string {
  const [lower, upper] = [listPoints(minimums, scale), listPoints(maximums, scale)];
  return findRuns(minimums)
    .map(
      ({ startIndex, endIndex }) =>
        `M${[...upper.slice(startIndex, endIndex + 1), ...lower.slice(startIndex, endIndex + 1).reverse()].join('L')}Z`,
    )
    .join('');
}

/** A value between two gaps has no line, so it is drawn as a dot. */
function buildIsolatedPointPath(values: ChartValue[], scale: ChartScale): string {
  const points = listPoints(values, scale);
  return findRuns(values)
    .filter((run) => run.startIndex === run.endIndex)
    .map((run) => `M${points[run.startIndex]}h0.1`)
    .join('');
}

export function ChartPlot({
  series,
  range,
  limits = [],
  markers = [],
  scale,
}: ChartData & { scale: ChartScale }) {
  const { colors } = useTheme();
  const { width, height } = scale;
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={height + 1} style={styles.background}>
        {scale.axis.ticks.map((tick) => (
          <Rect key={tick} y={scale.getY(tick)} width={width} height={1} fill={colors.border} />
        ))}
        {limits.map(({ value, side, color = 'error' }) => {
          const y = scale.getY(value);
          return (
            <Fragment key={side}>
              <Rect
                y={side === 'above' ? 0 : y}
                width={width}
                height={side === 'above' ? y : height - y}
                fill={getTint(colors[color])}
                opacity={0.7}
              />
              <Line x2={width} y1={y} y2={y} stroke={colors[color]} strokeDasharray="4 4" />
            </Fragment>
          );
        })}
        {range && (
          <Path
            d={buildRangePath(range, scale)}
            fill={colors[range.color]}
            stroke={colors[range.color]}
            strokeLinejoin="round"
            opacity={0.2}
          />
        )}
        {series.map(
          ({ values, color, style }, index) =>
            style !== 'bar' && (
              <Path
                key={index}
                d={buildIsolatedPointPath(values, scale)}
                stroke={colors[color]}
                strokeWidth={4}
                strokeLinecap="round"
              />
            ),
        )}
      </Svg>
      {series.map((item, index) => (
        <ChartSeriesLayer key={index} series={item} scale={scale} />
      ))}
      {limits.map(({ value, side, label, color = 'error' }) => (
        <Text
          key={side}
          variant="label"
          color={color}
          maxFontSizeMultiplier={1}
          style={[styles.limitLabel, { top: Math.max(scale.getY(value) - LABEL_HEIGHT, 0) }]}
        >
          {label}
        </Text>
      ))}
      {markers.map(({ index, value, label, color }, markerIndex) => (
        <View
          key={markerIndex}
          style={[styles.marker, { left: scale.getX(index), bottom: height - scale.getY(value) }]}
        >
          <Text variant="label" color={color} maxFontSizeMultiplier={1}>
            {label}
          </Text>
          <View
            style={[
              styles.markerDot,
              {
                borderColor: colors[color],
                backgroundColor: label ? colors.surface : colors[color],
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  background: { flexShrink: 0 },
  limitLabel: { position: 'absolute', left: spacing.sm },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    width: MARKER_LABEL_WIDTH,
    marginLeft: -MARKER_LABEL_WIDTH / 2,
    marginBottom: -MARKER_SIZE / 2,
  },
  markerDot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2.5,
  },
});
