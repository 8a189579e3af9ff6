import { useState } from 'react';

import { EmptyState, RecordList, Row, Screen, SegmentedControl, Stack, Text } from '@/components';
import type { Plot, WeatherDay } from '@/core/api';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import { PlotLoader } from '../components/PlotLoader';
import { WeatherCredit } from '../components/weather/WeatherCredit';
import { WeatherStatusNotice } from '../components/weather/WeatherStatusNotice';
import { formatRain } from '../vineyard-format';
import { formatWholeDegrees, getCondition } from '../weather-appearance';
import { weatherQuery } from '../weather.api';

const PERIODS = ['coming', 'past'] as const;
type Period = (typeof PERIODS)[number];

export function PlotWeatherScreen() {
  const t = useTranslate();
  return (
    <PlotLoader title={t('weather.title')}>{(plot) => <WeatherDays plot={plot} />}</PlotLoader>
  );
}

function WeatherDays({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('coming');
  const result = useValueQuery(weatherQuery, plot.id);
  const days = (result.data?.days ?? []).map((day) => ({ ...day, id: day.date }));

  return (
    <Screen
      title={t('weather.title')}
      subtitle={plot.name}
      toolbar={
        <SegmentedControl<Period>
          options={PERIODS.map((value) => ({ value, label: t(`weather.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <RecordList
        key={period}
        result={result}
        items={
          period === 'coming'
            ? days.filter(({ date }) => date >= today)
            : days.filter(({ date }) => date < today).reverse()
        }
        renderItem={(day) => <DayRow day={day} today={today} />}
        header={
          result.data && (
            <>
              <WeatherStatusNotice weather={result.data} />
              {days.length > 0 && <WeatherCredit />}
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="partly-sunny-outline"
            color="transport"
            title={t('weather.noData')}
            message={t('weather.noDataMessage')}
          />
        }
      />
    </Screen>
  );
}

function DayRow({ day, today }: { day: WeatherDay; today: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { id, icon, color } = getCondition(day);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={formatter.formatDay(day.date, today)}
      subtitle={joinDetails(
        day.date < today ? t(`weather.sources.${day.source}`) : id && t(`weather.conditions.${id}`),
        day.humidity !== null && t('weather.humidity', { percent: Math.round(day.humidity) }),
      )}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text color="textSubtle">
            <Text variant="rowTitle">{formatWholeDegrees(day.tMax)}</Text>{' '}
            {formatWholeDegrees(day.tMin)}
          </Text>
          <Text variant="caption" color={day.precipMm ? 'transport' : 'textSubtle'}>
            {day.precipMm !== null && formatRain(day.precipMm, formatter)}
          </Text>
        </Stack>
      }
    />
  );
}
