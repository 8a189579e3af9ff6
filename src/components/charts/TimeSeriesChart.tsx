import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/core/format';
import { spacing } from '@/theme';

import { buildAxis, ChartScale } from './chart-scale';
import type { ChartData } from './chart-types';
import { ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';
import { Text } from '../base/Text';

const INITIAL_WIDTH = 250;
const CHARACTER_WIDTH = 7.5;
const LABEL_HEIGHT = 16;

export interface AxisLabel {
  index: number;
  label: string;
}

interface TimeSeriesChartProps extends ChartData {
  /** What the chart shows, in one sentence for screen readers. */
  summary: string;
  /** Candidates for the time axis; every nth one is shown, as the width allows. */
  axisLabels: AxisLabel[];
  /** The tooltip's title for a point. */
  formatPoint(index: number): string;
  /** Formats a value with its unit, for the tooltip. */
  formatValue(value: number): string;
  /** Values that the axis must include, such as 0. Bars always start at 0. */
  axisValues?: number[];
  height?: number;
}

function measureLabels(labels: string[]): number {
  return Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH + spacing.sm;
}

export function TimeSeriesChart({
  summary,
  axisLabels,
  formatPoint,
  formatValue,
  axisValues = [],
  height = 150,
  ...data
}: TimeSeriesChartProps) {
  const formatter = useFormatter();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { series, range, limits = [], markers = [] } = data;

  const axis = buildAxis([
    ...axisValues,
    ...series.flatMap(({ values, style }) => (style === 'bar' ? [0, ...values] : values)),
    ...(range ? [...range.minimums, ...range.maximums] : []),
    ...[...limits, ...markers].map(({ value }) => value),
  ]);
  const formatTick = (tick: number) => formatter.formatNumber(tick, 4);
  const gutter = measureLabels(axis.ticks.map(formatTick));
  const scale = new ChartScale(
    axis,
    Math.max(0, ...series.map(({ values }) => values.length)),
    Math.max(width - gutter, 1),
    height,
  );
  const labelWidth = measureLabels(axisLabels.map(({ label }) => label));
  const labelStep = Math.ceil((axisLabels.length * labelWidth * 1.25) / scale.width);

  const describePoint = (index: number) => {
    const [minimum, maximum] = [range?.minimums[index] ?? null, range?.maximums[index] ?? null];
    const valueLines = series.flatMap(({ label, values }) => {
      const value = values[index] ?? null;
      return value === null ? [] : `${label}: ${formatValue(value)}`;
    });
    const rangeLines =
      minimum !== null && maximum !== null
        ? [`${range?.label}: ${formatValue(minimum)} – ${formatValue(maximum)}`]
        : [];
    return [formatPoint(index), ...valueLines, ...rangeLines];
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      style={[styles.chart, { height: height + LABEL_HEIGHT + spacing.sm }]}
    >
      {axis.ticks.map((tick) => (
        <Text
          key={tick}
          variant="label"
          color="textSubtle"
          align="right"
          maxFontSizeMultiplier={1}
          style={[
            styles.label,
            { top: scale.getY(tick) - LABEL_HEIGHT / 2, right: scale.width + spacing.sm },
          ]}
        >
          {formatTick(tick)}
        </Text>
      ))}
      {axisLabels
        .filter((_, position) => position % labelStep === 0)
        .map(({ index, label }) => (
          <Text
            key={index}
            variant="label"
            color="textSubtle"
            align="center"
            maxFontSizeMultiplier={1}
            style={[
              styles.label,
              {
                bottom: 0,
                width: labelWidth,
                left: Math.min(gutter + scale.getX(index) - labelWidth / 2, width - labelWidth),
              },
            ]}
          >
            {label}
          </Text>
        ))}
      <View style={{ height, marginLeft: gutter }}>
        <ChartPlot {...data} scale={scale} />
        <ChartTooltip scale={scale} describePoint={describePoint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
  label: { position: 'absolute' },
});
