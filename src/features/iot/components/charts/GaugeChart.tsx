import { type ChartLimit, TimeSeriesChart } from '@/components';
import type { ChartRange, SeriesChart } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { ChartStatistics } from './ChartStatistics';
import {
  formatBucket,
  getMaxGapLength,
  interpolateShortGaps,
  listAxisLabels,
} from '../../chart-points';
import { getMetricLabel } from '../../metrics';
import { type SensorFormatter, useSensorFormatter } from '../../sensor-formatter';

const STATISTICS = ['min', 'mean', 'max'] as const;
type Statistic = (typeof STATISTICS)[number];

function listLimits(
  { thresholdMin, thresholdMax, series: { unit } }: SeriesChart,
  sensorFormatter: SensorFormatter,
): ChartLimit[] {
  const limits: ChartLimit[] = [];
  if (thresholdMin !== null) {
    limits.push({
      value: thresholdMin,
      side: 'below',
      label: sensorFormatter.formatLimit('min', thresholdMin, unit),
    });
  }
  if (thresholdMax !== null) {
    limits.push({
      value: thresholdMax,
      side: 'above',
      label: sensorFormatter.formatLimit('max', thresholdMax, unit),
    });
  }
  return limits;
}

/** An axis that ends exactly at a limit would leave no room for its tinted band. */
function getValueBeyondLimit({ value, side }: ChartLimit): number {
  const margin = Math.abs(value) / 100;
  return side === 'above' ? value + margin : value - margin;
}

/** Returns a marker on the last bucket that has readings. */
function listEndMarkers({ points, thresholdMin, thresholdMax }: SeriesChart) {
  return points
    .flatMap(({ mean }, index) => (mean === null ? [] : { index, value: mean }))
    .slice(-1)
    .map(({ index, value }) => {
      const isOutOfRange =
        value < (thresholdMin ?? -Infinity) || value > (thresholdMax ?? Infinity);
      return { index, value, color: isOutOfRange ? 'error' : 'sensor' } as const;
    });
}

interface GaugeChartProps {
  chart: SeriesChart;
  range: ChartRange;
  offlineTimeoutMinutes: number;
}

export function GaugeChart({ chart, range, offlineTimeoutMinutes }: GaugeChartProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const { points, series, summary } = chart;
  const limits = listLimits(chart, sensorFormatter);

  const formatValue = (value: number) => sensorFormatter.formatValue(value, series.unit);
  const formatStatistic = (statistic: Statistic) => formatValue(summary[statistic] ?? 0);
  const listValues = (statistic: Statistic) =>
    interpolateShortGaps(
      points.map((point) => point[statistic]),
      getMaxGapLength(points, offlineTimeoutMinutes),
    );
  const formatPoint = (index: number) => {
    const point = points[index] ?? summary;
    return joinDetails(
      formatBucket(point, formatter),
      point.readingCount === 0 && t('iot.charts.noReading'),
    );
  };

  return (
    <>
      <TimeSeriesChart
        summary={t('iot.charts.gaugeSummary', {
          metric: getMetricLabel(series.metric, t),
          period: t(`iot.charts.periods.${range}`),
          min: formatStatistic('min'),
          max: formatStatistic('max'),
        })}
        series={[
          {
            label: t('iot.charts.mean'),
            values: listValues('mean'),
            color: 'sensor',
            style: chart.thresholdMin === null ? 'area' : 'line',
          },
        ]}
        range={{
          label: t('iot.charts.range'),
          minimums: listValues('min'),
          maximums: listValues('max'),
          color: 'sensor',
        }}
        limits={limits}
        axisValues={limits.map(getValueBeyondLimit)}
        markers={listEndMarkers(chart)}
        axisLabels={listAxisLabels(points, range, formatter)}
        formatPoint={formatPoint}
        formatValue={formatValue}
      />
      <ChartStatistics
        items={STATISTICS.map((statistic) => ({
          label: t(`iot.charts.${statistic}`),
          value: formatStatistic(statistic),
        }))}
      />
    </>
  );
}
