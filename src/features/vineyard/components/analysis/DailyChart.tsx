import type { ComponentProps } from 'react';

import { TimeSeriesChart } from '@/components';
import type { WeatherSource } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { buildDateLabels } from '../../analysis-series';

interface DailyChartProps extends Omit<
  ComponentProps<typeof TimeSeriesChart>,
  'axisLabels' | 'formatPoint'
> {
  days: { date: string; source?: WeatherSource | null }[];
}

/** A chart with one point per day. Its tooltip names the source of the day's weather. */
export function DailyChart({ days, ...chart }: DailyChartProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const formatPoint = (index: number) => {
    const day = days[index];
    return joinDetails(
      day && formatter.formatDate(day.date),
      day?.source && t(`weather.sources.${day.source}`),
    );
  };
  return (
    <TimeSeriesChart
      {...chart}
      axisLabels={buildDateLabels(
        days.map(({ date }) => date),
        formatter,
      )}
      formatPoint={formatPoint}
    />
  );
}
