import { ChartCard, type ChartSeries } from '@/components';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { DailyChart } from './DailyChart';
import { type AnalysisProps, getTotals, listPeriodDays } from '../../analysis-series';

export function TemperatureCard(props: AnalysisProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { tMin, tMax } = getTotals(props);
  if (tMin === null || tMax === null) {
    return null;
  }

  const days = listPeriodDays(props);
  const listObserved = (field: 'tMax' | 'tMin') =>
    days.map((day) => (day.source === 'forecast' ? null : day[field]));
  const series: ChartSeries[] = [
    { label: t('analysis.high'), values: listObserved('tMax'), color: 'warning' },
    { label: t('analysis.low'), values: listObserved('tMin'), color: 'transport' },
  ];
  const extremes = { low: formatter.formatNumber(tMin), high: formatter.formatNumber(tMax) };

  return (
    <ChartCard
      title={t('analysis.temperature')}
      value={t('analysis.temperatureRange', extremes)}
      unit="°C"
      legend={series}
    >
      <DailyChart
        summary={t('analysis.temperatureSummary', extremes)}
        days={days}
        series={series.map((item) => ({
          ...item,
          style: props.period === 'season' ? 'thin' : 'line',
        }))}
        formatValue={(value) => `${formatter.formatNumber(value)} °C`}
        height={120}
      />
    </ChartCard>
  );
}
