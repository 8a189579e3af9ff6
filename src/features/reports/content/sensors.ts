import type { DeviceReport, MetricReport, SeriesChart, SeriesKind } from '@/core/api';
import { joinDetails } from '@/core/format';
import { getMetricLabel } from '@/features/iot';
import { buildDateLabels } from '@/features/vineyard';

import {
  buildTable,
  type ChartBlock,
  formatFraction,
  type ReportContent,
  type ReportContext,
} from './report-content';

const MAX_CHART_COUNT = 4;
const STATISTICS = ['min', 'mean', 'max'] as const;

function buildGaugeChart(
  { deviceName, points, series, summary, thresholdMin, thresholdMax }: SeriesChart,
  { t, formatter, sensorFormatter }: ReportContext,
): ChartBlock {
  const dates = points.map(({ ts }) => formatter.toDate(ts));
  const isHourly = new Set(dates).size < dates.length;
  const formatPoint = (index: number) => {
    const { ts } = points[index] ?? summary;
    return joinDetails(
      formatter.formatDate(formatter.toDate(ts)),
      isHourly && formatter.formatTime(ts),
    );
  };
  const limits = [
    { bound: 'min', side: 'below', value: thresholdMin },
    { bound: 'max', side: 'above', value: thresholdMax },
  ] as const;
  return {
    kind: 'chart',
    title: joinDetails(deviceName, getMetricLabel(series.metric, t)),
    headline: sensorFormatter.formatNumber(summary.mean ?? 0),
    caption: t('iot.charts.mean'),
    unit: series.unit,
    series: [
      { label: t('iot.charts.mean'), values: points.map(({ mean }) => mean), color: 'sensor' },
    ],
    range: {
      label: t('iot.charts.range'),
      minimums: points.map(({ min }) => min),
      maximums: points.map(({ max }) => max),
      color: 'sensor',
    },
    limits: limits.flatMap(({ bound, side, value }) =>
      typeof value === 'number'
        ? { side, value, label: sensorFormatter.formatLimit(bound, value, series.unit) }
        : [],
    ),
    axisLabels: isHourly
      ? points.map((_, index) => ({ index, label: formatPoint(index) }))
      : buildDateLabels(dates, formatter),
    formatPoint,
    formatValue: (value) => sensorFormatter.formatValue(value, series.unit),
  };
}

function buildGaugeTable(gauges: MetricReport[], { t, formatter, sensorFormatter }: ReportContext) {
  return buildTable(t('reports.sensors.measurements'), gauges, [
    {
      label: t('reports.sensors.measurement'),
      getCell: ({ chart: { deviceName, series, thresholdMin, thresholdMax } }) => [
        joinDetails(deviceName, getMetricLabel(series.metric, t)),
        sensorFormatter.formatThreshold({
          metric: series.metric,
          unit: series.unit,
          min: thresholdMin,
          max: thresholdMax,
        }),
      ],
    },
    ...STATISTICS.map((statistic) => ({
      label: t(`iot.charts.${statistic}`),
      isNumeric: true,
      getCell({ chart }: MetricReport) {
        const value = chart.summary[statistic];
        return value === null ? null : sensorFormatter.formatValue(value, chart.series.unit);
      },
    })),
    {
      label: t('reports.sensors.outOfRange'),
      isNumeric: true,
      getCell: ({ outOfRangeMs }) =>
        outOfRangeMs === null ? null : formatter.formatDuration(outOfRangeMs),
    },
  ]);
}

function buildEquipmentTable(
  metrics: MetricReport[],
  { t, formatter, sensorFormatter }: ReportContext,
) {
  const charts = metrics
    .map(({ chart }) => chart)
    .filter(({ summary }) => summary.readingCount > 0);
  const formatTime = (durationMs: number | undefined) =>
    durationMs === undefined ? null : formatter.formatDuration(durationMs);
  return buildTable(t('reports.sensors.equipment'), charts, [
    {
      label: t('reports.sensors.measurement'),
      getCell: ({ deviceName, series }) =>
        joinDetails(deviceName, getMetricLabel(series.metric, t)),
    },
    {
      label: t('reports.sensors.total'),
      isNumeric: true,
      getCell: ({ summary: { increase }, series }) =>
        increase === undefined ? null : sensorFormatter.formatValue(increase, series.unit),
    },
    {
      label: t('iot.charts.runningTime'),
      isNumeric: true,
      getCell: ({ summary }) => formatTime(summary.runningMs),
    },
    {
      label: t('iot.charts.downtime'),
      isNumeric: true,
      getCell: ({ summary }) => formatTime(summary.downtimeMs),
    },
  ]);
}

export function buildSensorContent(
  devices: DeviceReport[],
  context: ReportContext,
): ReportContent | null {
  const { t, formatter } = context;
  if (devices.length === 0) {
    return null;
  }
  const listMetrics = (...kinds: SeriesKind[]) =>
    devices
      .flatMap(({ metrics }) => metrics)
      .filter(({ chart }) => kinds.includes(chart.series.kind));
  const gauges = listMetrics('gauge');
  const chartedGauges = gauges
    .filter(({ chart }) => chart.summary.readingCount > 0)
    .sort((left, right) => (right.outOfRangeMs ?? 0) - (left.outOfRangeMs ?? 0));
  const chartCount = devices.length === 1 ? chartedGauges.length : MAX_CHART_COUNT;
  const uptimes = devices.flatMap(({ uptime }) => uptime ?? []);
  const meanUptime =
    uptimes.length > 0 ? uptimes.reduce((sum, uptime) => sum + uptime) / uptimes.length : null;

  return {
    headline: {
      label: t('reports.sensors.meanUptime'),
      value: formatFraction(meanUptime, formatter),
    },
    figures: [
      { label: t('reports.sensors.devices'), value: formatter.formatNumber(devices.length) },
      {
        label: t('reports.sensors.alerts'),
        value: formatter.formatNumber(devices.reduce((sum, device) => sum + device.alertCount, 0)),
      },
      {
        label: t('reports.sensors.outOfRange'),
        value: `${gauges.filter(({ outOfRangeMs }) => outOfRangeMs).length}/${gauges.length}`,
      },
    ],
    blocks: [
      ...chartedGauges.slice(0, chartCount).map(({ chart }) => buildGaugeChart(chart, context)),
      buildGaugeTable(gauges, context),
      buildEquipmentTable(listMetrics('counter', 'state'), context),
      buildTable(t('reports.sensors.devices'), devices, [
        {
          label: t('reports.sensors.device'),
          getCell: (device) => [device.name, device.groupName],
        },
        {
          label: t('reports.sensors.uptime'),
          isNumeric: true,
          getCell: ({ uptime }) => formatFraction(uptime, formatter),
        },
        {
          label: t('reports.sensors.alerts'),
          isNumeric: true,
          getCell: ({ alertCount }) => formatter.formatNumber(alertCount),
        },
      ]),
    ],
    notes: [
      chartedGauges.length > chartCount && t('reports.sensors.chartSelection'),
      t('reports.sensors.limitsNote'),
    ],
  };
}
