import { ChartCard, type ChartSeries, Notice, TimeSeriesChart } from '@/components';
import { addDays, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { DailyChart } from './DailyChart';
import { NoWeatherCard } from './NoWeatherCard';
import {
  type AnalysisProps,
  buildDateLabels,
  getTotals,
  listPeriodDays,
  sumGroups,
} from '../../analysis-series';
import { formatRain } from '../../vineyard-format';

const DAYS_PER_WEEK = 7;
const CHART_HEIGHT = 100;

export function RainCard(props: AnalysisProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { rainMm, missingRainDayCount } = getTotals(props);
  const title = t('analysis.rainfall');
  if (rainMm === null) {
    return <NoWeatherCard title={title} />;
  }

  const isWeekly = props.period === 'season';
  const days = listPeriodDays(props);
  const weekStarts = days.filter((_, index) => index % DAYS_PER_WEEK === 0).map(({ date }) => date);
  const observedRain = days.map((day) => (day.source === 'forecast' ? null : day.precipMm));
  const values = isWeekly ? sumGroups(observedRain, DAYS_PER_WEEK) : observedRain;
  const chart = {
    summary: t('analysis.rainSummary', { total: formatRain(rainMm, formatter) }),
    series: [{ label: title, values, color: 'transport', style: 'bar' }] satisfies ChartSeries[],
    formatValue: (value: number) => formatRain(value, formatter),
    height: CHART_HEIGHT,
  };

  return (
    <ChartCard
      title={isWeekly ? t('analysis.weeklyRainfall') : title}
      value={formatter.formatNumber(rainMm, isWeekly ? 0 : 1)}
      unit="mm"
    >
      {missingRainDayCount > 0 && (
        <Notice
          color="warning"
          message={t('analysis.missingDays', { count: missingRainDayCount })}
        />
      )}
      {isWeekly ? (
        <TimeSeriesChart
          {...chart}
          axisLabels={buildDateLabels(weekStarts, formatter)}
          formatPoint={(index) =>
            t('analysis.weekOf', {
              date: formatter.formatDate(
                addDays(props.analysis.seasonStart, index * DAYS_PER_WEEK),
              ),
            })
          }
        />
      ) : (
        <DailyChart {...chart} days={days} />
      )}
    </ChartCard>
  );
}
