import type { ReactNode } from 'react';

import { Button, ChartCard, type ChartSeries, Text } from '@/components';
import type { Plot, PlotRipeness } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { type Formatter, joinDetails, useFormatter } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { DailyChart, interpolatePoints, SUGAR_SYMBOLS } from '@/features/vineyard';

import { listDailyMeans, listDays, type SampleMeasure } from './ripeness-series';
import { usePlotRipeness } from './ripeness.api';

function describeTrend(
  { trend, targetSugar, sugarUnit }: PlotRipeness,
  t: Translate,
  formatter: Formatter,
): string | undefined {
  if (!trend) {
    return undefined;
  }
  const rate = t('ripeness.perDay', {
    change: `${trend.sugarPerDay > 0 ? '+' : ''}${formatter.formatNumber(trend.sugarPerDay, 2)}\u00A0${SUGAR_SYMBOLS[sugarUnit]}`,
  });
  if (trend.targetDate === null) {
    return joinDetails(rate, targetSugar !== null && t('ripeness.targetOutOfReach'));
  }
  return joinDetails(
    rate,
    trend.targetDate === trend.date
      ? t('ripeness.targetReached')
      : t('ripeness.targetAround', { date: formatter.formatDate(trend.targetDate) }),
  );
}

interface RipenessChartProps {
  ripeness: PlotRipeness;
  measure: SampleMeasure;
  accessory?: ReactNode;
}

export function RipenessChart({ ripeness, measure, accessory }: RipenessChartProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const isSugar = measure === 'sugar';
  const title = t(`fields.sample.${measure}`);
  const unit = { sugar: SUGAR_SYMBOLS[ripeness.sugarUnit], ph: '', acidity: 'g/L' }[measure];
  const samples = ripeness.samples.filter(
    (sample) => sample[measure] !== null && (!isSugar || sample.sugarUnit === ripeness.sugarUnit),
  );
  const [firstDate, lastDate] = [samples[0]?.date, samples.at(-1)?.date];
  if (!firstDate || !lastDate) {
    return (
      <ChartCard title={title} accessory={accessory}>
        <Text color="textMuted">{t('ripeness.notMeasured')}</Text>
      </ChartCard>
    );
  }

  const target = isSugar ? ripeness.targetSugar : null;
  const targetDate = (isSugar && ripeness.trend?.targetDate) || lastDate;
  const days = listDays(firstDate, targetDate > lastDate ? targetDate : lastDate);
  const means = listDailyMeans(samples, measure, firstDate);
  const series: ChartSeries[] = [
    { label: title, values: interpolatePoints(means, days.length), color: 'ripening' },
  ];
  if (target !== null && targetDate > lastDate) {
    const values = interpolatePoints(
      [...means.slice(-1), { index: days.length - 1, value: target }],
      days.length,
    );
    series.push({ label: t('ripeness.trend'), values, color: 'ripening', style: 'dashed' });
  }
  const formatNumber = (value: number) => formatter.formatNumber(value, measure === 'ph' ? 2 : 1);
  const formatValue = (value: number) => `${formatNumber(value)} ${unit}`;
  const latestValue = means.at(-1)?.value ?? 0;
  const caption =
    (isSugar && describeTrend(ripeness, t, formatter)) || formatter.formatDate(lastDate);

  return (
    <ChartCard
      title={title}
      value={formatNumber(latestValue)}
      unit={unit}
      caption={caption}
      accessory={accessory}
      legend={series.length > 1 ? series : undefined}
    >
      <DailyChart
        days={days}
        series={series}
        markers={means.map((mean) => ({ ...mean, color: 'ripening' }))}
        limits={
          target === null
            ? []
            : [
                {
                  value: target,
                  side: 'above',
                  color: 'primary',
                  label: joinDetails(t('fields.plot.targetSugar'), formatValue(target)),
                },
              ]
        }
        axisValues={target === null ? [] : [target * 1.08]}
        summary={joinDetails(title, formatValue(latestValue), caption)}
        formatValue={formatValue}
      />
    </ChartCard>
  );
}

export function PlotRipenessCard({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const ripeness = usePlotRipeness(plot.id).data;
  return (
    ripeness &&
    ripeness.samples.length > 0 && (
      <RipenessChart
        ripeness={ripeness}
        measure="sugar"
        accessory={
          <Button
            variant="text"
            label={t('ripeness.samples')}
            onPress={() => navigation.navigate('PlotRipeness', { plotId: plot.id })}
          />
        }
      />
    )
  );
}
