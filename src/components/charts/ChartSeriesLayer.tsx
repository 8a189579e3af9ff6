import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import { useTheme } from '@/theme';

import { type ChartScale, findRuns } from './chart-scale';
import type { ChartSeries } from './chart-types';

const MAX_BAR_WIDTH = 22;

/** Draws one series exactly over the plot area; the axes belong to `TimeSeriesChart`. */
export function ChartSeriesLayer({ series, scale }: { series: ChartSeries; scale: ChartScale }) {
  const color = useTheme().colors[series.color];
  const { axis, slotWidth, width, height } = scale;
  const data = series.values.map((value) => ({ value: (value ?? axis.minimum) - axis.minimum }));
  const runs = findRuns(series.values);
  const isBar = series.style === 'bar';
  const barWidth = Math.min(slotWidth * 0.66, MAX_BAR_WIDTH);
  const frame = {
    width,
    height,
    maxValue: axis.maximum - axis.minimum,
    noOfSections: 1,
    endSpacing: 0,
    disableScroll: true,
    hideRules: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    yAxisExtraHeight: 0,
    xAxisThickness: 0,
    // The library runs its animation timers even when not animated, and never clears them.
    animationDuration: 1,
  };
  const lineStyle = {
    color,
    thickness: series.style === 'thin' ? 1.5 : 2.5,
    strokeDashArray: series.style === 'dashed' ? [4, 5] : undefined,
    hideDataPoints: true,
    areaChart: series.style === 'area',
    startFillColor: color,
    endFillColor: color,
    startOpacity: 0.16,
    endOpacity: 0.06,
  };

  return (
    runs.length > 0 && (
      <View
        style={{
          position: 'absolute',
          top: 1,
          left: isBar ? (slotWidth - barWidth) / 2 : 0,
          width,
        }}
      >
        {isBar ? (
          <BarChart
            {...frame}
            data={data}
            frontColor={color}
            barWidth={barWidth}
            spacing={slotWidth - barWidth}
            initialSpacing={0}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            disablePress
          />
        ) : (
          <LineChart
            {...frame}
            areaChart={lineStyle.areaChart}
            dataSet={runs.map((run) => ({ data, ...run, ...lineStyle }))}
            spacing={slotWidth}
            initialSpacing={slotWidth / 2}
          />
        )}
      </View>
    )
  );
}
