import { Text, TimeSeriesChart } from '@/components';
import type { ChartRange, SeriesChart } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { ChartStatistics } from './ChartStatistics';
import {
  formatTotalPeriod,
  HOUR_MS,
  listAxisLabels,
  listTotals,
  TOTAL_PERIODS,
  type TotalPoint,
} from '../../chart-points';
import { getMetricLabel } from '../../metrics';
import { useSensorFormatter } from '../../sensor-formatter';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

interface TotalChartProps {
  chart: SeriesChart;
  range: ChartRange;
}

function useTotals({ chart, range }: TotalChartProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const totals = listTotals(chart.points, range, formatter);
  return {
    totals,
    barPeriod: TOTAL_PERIODS[range],
    summaryValues: {
      metric: getMetricLabel(chart.series.metric, t),
      period: t(`iot.charts.periods.${range}`),
    },
    timeAxis: {
      axisLabels: listAxisLabels(totals, range, formatter),
      formatPoint: (index: number) =>
        formatTotalPeriod(totals[index] ?? chart.summary, range, formatter),
    },
  };
}

export function CounterChart(props: TotalChartProps) {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const { totals, barPeriod, summaryValues, timeAxis } = useTotals(props);
  const {
    series,
    summary: { increase: totalIncrease = 0 },
  } = props.chart;

  const formatValue = (value: number) => sensorFormatter.formatValue(value, series.unit);
  const values = totals.map(({ readingCount, increase }) => (readingCount > 0 ? increase : null));
  const increases = values.filter((value) => value !== null);

  return (
    <>
      <Text variant="caption" color="textSubtle">
        {t(`iot.charts.totalPer.${barPeriod}`, summaryValues)}
      </Text>
      <TimeSeriesChart
        {...timeAxis}
        summary={t('iot.charts.counterSummary', {
          ...summaryValues,
          total: formatValue(totalIncrease),
        })}
        series={[{ label: summaryValues.metric, values, color: 'sensor', style: 'bar' }]}
        formatValue={formatValue}
      />
      <ChartStatistics
        items={[
          { label: t('iot.charts.mean'), value: formatValue(totalIncrease / increases.length) },
          { label: t('iot.charts.max'), value: formatValue(Math.max(...increases)) },
          { label: t('iot.charts.counterValue'), value: formatValue(series.latestValue) },
        ]}
      />
    </>
  );
}

/** Draws the running time over the monitored time, so that the rest of each bar is downtime. */
export function StateChart(props: TotalChartProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { totals, barPeriod, summaryValues, timeAxis } = useTotals(props);
  const { runningMs = 0, downtimeMs = 0 } = props.chart.summary;

  const axisUnitMs = barPeriod === 'hour' ? HOUR_MS / MINUTES_PER_HOUR : HOUR_MS;
  const getMonitoredMs = (total: TotalPoint) => total.runningMs + total.downtimeMs;
  const listValues = (getDurationMs: (total: TotalPoint) => number) =>
    totals.map((total) => (getMonitoredMs(total) > 0 ? getDurationMs(total) / axisUnitMs : null));
  const runningTime = formatter.formatDuration(runningMs);
  const downtime = formatter.formatDuration(downtimeMs);
  const runningPercent = runningMs > 0 ? (100 * runningMs) / (runningMs + downtimeMs) : 0;

  return (
    <>
      <Text variant="caption" color="textSubtle">
        {t(`iot.charts.runningPer.${barPeriod}`)}
      </Text>
      <TimeSeriesChart
        {...timeAxis}
        summary={t('iot.charts.stateSummary', { ...summaryValues, runningTime, downtime })}
        series={[
          {
            label: t('iot.charts.monitoredTime'),
            values: listValues(getMonitoredMs),
            color: 'border',
            style: 'bar',
          },
          {
            label: t('iot.charts.runningTime'),
            values: listValues((total) => total.runningMs),
            color: 'sensor',
            style: 'bar',
          },
        ]}
        axisValues={[barPeriod === 'hour' ? MINUTES_PER_HOUR : HOURS_PER_DAY]}
        formatValue={(value) => formatter.formatDuration(value * axisUnitMs)}
      />
      <ChartStatistics
        items={[
          { label: t('iot.charts.runningTime'), value: runningTime },
          { label: t('iot.charts.downtime'), value: downtime },
          {
            label: t('iot.charts.uptime'),
            value: `${formatter.formatNumber(runningPercent)}%`,
          },
        ]}
      />
    </>
  );
}
