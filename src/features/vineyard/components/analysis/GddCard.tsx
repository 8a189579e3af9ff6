import { memo } from 'react';

import { Badge, ChartCard, type ChartMarker, type ChartSeries, Notice, Text } from '@/components';
import type { AnalysisDay, PlotAnalysis } from '@/core/api';
import { useFormatter } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';

import { DailyChart } from './DailyChart';
import { NoWeatherCard } from './NoWeatherCard';
import {
  accumulateValues,
  type AnalysisProps,
  getTotals,
  hasValues,
  listPeriodDays,
  listPreviousSums,
  listProjectedSums,
  listStagePoints,
  selectLabeledPoints,
} from '../../analysis-series';
import { formatSeason } from '../../season';
import { formatStageCode } from '../../stages';
import { formatDegreeDays, GDD_UNIT } from '../../vineyard-format';

function buildSeries(
  { analysis, period }: AnalysisProps,
  days: AnalysisDay[],
  t: Translate,
): ChartSeries[] {
  const series: ChartSeries[] = [
    {
      label: formatSeason(analysis.seasonStart),
      values:
        period === 'season'
          ? days.map((day) => day.cumulativeGdd)
          : accumulateValues(days.map((day) => day.gdd)),
      color: 'primary',
      style: 'area',
    },
    {
      label: t('analysis.projection'),
      values: listProjectedSums(days),
      color: 'primary',
      style: 'dashed',
    },
    {
      label: formatSeason(analysis.seasonStart, -1),
      values: listPreviousSums(analysis, days),
      color: 'textSubtle',
      style: 'thin',
    },
  ];
  return series.filter(hasValues);
}

function buildStageMarkers(
  { stages, seasonStart }: PlotAnalysis,
  days: AnalysisDay[],
): ChartMarker[] {
  return selectLabeledPoints(listStagePoints(stages, seasonStart)).flatMap(({ index, bbch }) => {
    const value = days[index]?.cumulativeGdd ?? days[index]?.forecastCumulativeGdd ?? null;
    return value === null ? [] : { index, value, color: 'ripening', label: formatStageCode(bbch) };
  });
}

export const GddCard = memo(function GddCard(props: AnalysisProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { analysis, period } = props;
  const { gdd, missingDayCount } = getTotals(props);
  const title = t('analysis.gdd');
  if (gdd === null) {
    return <NoWeatherCard title={title} />;
  }

  const days = listPeriodDays(props);
  const series = buildSeries(props, days, t);
  const difference = period === 'season' ? analysis.gddDifference : null;
  return (
    <ChartCard
      title={title}
      value={formatter.formatNumber(gdd, 1, 1)}
      unit={GDD_UNIT}
      legend={series}
      accessory={
        difference !== null && (
          <Badge
            icon={difference < 0 ? 'trending-down' : 'trending-up'}
            color={difference < 0 ? 'transport' : 'primary'}
            label={t('analysis.versusSeason', {
              difference: `${difference < 0 ? '−' : '+'}${formatter.formatNumber(Math.abs(difference), 0)}`,
              season: formatSeason(analysis.seasonStart, -1),
            })}
          />
        )
      }
    >
      {missingDayCount > 0 && (
        <Notice color="warning" message={t('analysis.missingDays', { count: missingDayCount })} />
      )}
      <DailyChart
        summary={t('analysis.gddSummary', { total: formatter.formatNumber(gdd, 0) })}
        days={days}
        series={series}
        markers={period === 'season' ? buildStageMarkers(analysis, days) : []}
        axisValues={[0]}
        formatValue={(value) => formatDegreeDays(value, formatter)}
      />
      {series.some(({ style }) => style === 'dashed') && (
        <Text variant="caption" color="textSubtle">
          {t('analysis.projectionHint')}
        </Text>
      )}
    </ChartCard>
  );
});
