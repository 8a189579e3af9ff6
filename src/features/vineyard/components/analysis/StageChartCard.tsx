import { ChartCard, type ChartSeries, Text } from '@/components';
import type { PlotAnalysis } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { DailyChart } from './DailyChart';
import {
  hasValues,
  interpolateStages,
  listPeriodDays,
  listStagePoints,
  selectLabeledPoints,
} from '../../analysis-series';
import { formatSeason, getAnniversary, getYear } from '../../season';
import {
  floorToNamedStage,
  formatStage,
  formatStageCode,
  getStageName,
  LAST_STAGE,
} from '../../stages';

/** Always covers the season, since a shorter period holds too few records for a curve. */
export function StageChartCard({ analysis }: { analysis: PlotAnalysis }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { stages, previousStages, seasonStart } = analysis;
  const latest = stages.at(-1);
  const title = t('analysis.stages');
  if (!latest) {
    return (
      <ChartCard title={title}>
        <Text color="textMuted">{t('phenology.noStageThisSeason')}</Text>
      </ChartCard>
    );
  }

  const days = listPeriodDays({ analysis, period: 'season' }).map(({ date }) => ({ date }));
  const points = listStagePoints(stages, seasonStart).filter(({ index }) => index < days.length);
  const previousStart = getAnniversary(seasonStart, getYear(seasonStart) - 1);
  const seasons: ChartSeries[] = [
    {
      label: formatSeason(seasonStart),
      values: interpolateStages(points, days.length),
      color: 'ripening',
    },
    {
      label: formatSeason(previousStart),
      values: interpolateStages(listStagePoints(previousStages, previousStart), days.length),
      color: 'textSubtle',
      style: 'thin',
    },
  ];
  const series = seasons.filter(hasValues);
  const date = formatter.formatDate(latest.date);

  return (
    <ChartCard
      title={title}
      value={formatStageCode(latest.bbch)}
      unit="BBCH"
      caption={joinDetails(getStageName(latest.bbch, t), date)}
      legend={series}
    >
      <DailyChart
        summary={t('analysis.stageSummary', { stage: formatStage(latest.bbch, t), date })}
        days={days}
        series={series}
        markers={selectLabeledPoints(points).map(({ index, bbch }) => ({
          index,
          value: bbch,
          color: 'ripening',
          label: formatStageCode(bbch),
        }))}
        axisValues={[0, LAST_STAGE]}
        formatValue={(value) => `≈ BBCH ${formatStageCode(floorToNamedStage(value))}`}
      />
    </ChartCard>
  );
}
