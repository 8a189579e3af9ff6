import { memo, type ReactNode } from 'react';

import { ChartCard, Notice, QueryView, Skeleton } from '@/components';
import type { ChartRange, Series, SeriesChart } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import { GaugeChart } from './GaugeChart';
import { CounterChart, StateChart } from './TotalCharts';
import { type SensorChartParams, sensorChartsQuery } from '../../devices.api';
import { useLiveSeries } from '../../live-readings';
import { type SensorFormatter, useSensorFormatter } from '../../sensor-formatter';

const CHARTS_BY_KIND = { gauge: GaugeChart, counter: CounterChart, state: StateChart };
const SKELETON_HEIGHT = 246;

/** A gauge and a state show their latest value; a counter shows its increase over the range. */
function getHeadline(
  series: Series,
  chart: SeriesChart | undefined,
  sensorFormatter: SensorFormatter,
) {
  if (series.kind === 'state') {
    return { value: sensorFormatter.formatLatestValue(series) };
  }
  const increase = chart?.summary.readingCount ? chart.summary.increase : undefined;
  const value = series.kind === 'gauge' ? series.latestValue : increase;
  return {
    value: value === undefined ? '–' : sensorFormatter.formatNumber(value),
    unit: series.unit,
  };
}

interface SeriesChartCardProps {
  title: string;
  series: Series;
  /** Selects the response that holds the chart of `series`. Cards with equal values share it. */
  params: SensorChartParams;
  offlineTimeoutMinutes: number;
  accessory?: ReactNode;
}

export function SeriesChartCard({
  title,
  series,
  params,
  offlineTimeoutMinutes,
  accessory,
}: SeriesChartCardProps) {
  const sensorFormatter = useSensorFormatter();
  const liveSeries = useLiveSeries(series);
  const result = useValueQuery(sensorChartsQuery, params);
  const chart = result.data?.items.find((item) => item.series.id === series.id);

  return (
    <ChartCard
      title={title}
      accessory={accessory}
      {...getHeadline(liveSeries, chart, sensorFormatter)}
    >
      <QueryView
        isCompact
        result={result}
        skeleton={<Skeleton blockHeights={[SKELETON_HEIGHT]} rowCount={0} />}
      >
        {({ range }) => (
          <ChartContent chart={chart} range={range} offlineTimeoutMinutes={offlineTimeoutMinutes} />
        )}
      </QueryView>
    </ChartCard>
  );
}

interface ChartContentProps {
  chart: SeriesChart | undefined;
  range: ChartRange;
  offlineTimeoutMinutes: number;
}

/** Memoized, so that a live value renders the headline without the chart. */
const ChartContent = memo(function ChartContent({ chart, ...props }: ChartContentProps) {
  const t = useTranslate();
  if (!chart || chart.summary.readingCount === 0) {
    return <Notice color="textMuted" icon="analytics-outline" message={t('iot.charts.empty')} />;
  }
  const Chart = CHARTS_BY_KIND[chart.series.kind];
  return <Chart chart={chart} {...props} />;
});
