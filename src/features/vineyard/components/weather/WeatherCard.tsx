import { StyleSheet, View } from 'react-native';

import { Card, Icon, Inline, QueryView, Skeleton, Stack, Text, Touchable } from '@/components';
import type { Plot, WeatherDay } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useNow, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import { WeatherCredit } from './WeatherCredit';
import { WeatherStatusNotice } from './WeatherStatusNotice';
import { formatRain } from '../../vineyard-format';
import { formatWholeDegrees, getCondition } from '../../weather-appearance';
import { weatherQuery } from '../../weather.api';

const DAY_COUNT = 5;

export function WeatherCard({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const today = useToday();
  const result = useValueQuery(weatherQuery, plot.id);

  return (
    <QueryView isCompact result={result} skeleton={<Skeleton blockHeights={[170]} rowCount={0} />}>
      {(weather) => {
        const days = weather.days.filter(({ date }) => date >= today).slice(0, DAY_COUNT);
        return (
          <Card>
            <Touchable onPress={() => navigation.navigate('PlotWeather', { plotId: plot.id })}>
              <Stack gap="sm">
                <Inline gap="xs">
                  <Inline wraps justify="space-between" style={styles.heading}>
                    <Text variant="rowTitle">{t('weather.title')}</Text>
                    <Text variant="caption" color="textSubtle">
                      {weather.fetchedAt !== null &&
                        t('states.updated', { age: formatter.formatAge(weather.fetchedAt, now) })}
                    </Text>
                  </Inline>
                  <Icon name="chevron-forward" size={16} color="textSubtle" />
                </Inline>
                {days.length > 0 ? (
                  <Inline gap="none" align="flex-start">
                    {days.map((day) => (
                      <DayColumn key={day.date} day={day} isToday={day.date === today} />
                    ))}
                  </Inline>
                ) : (
                  <Text color="textMuted">
                    {t(weather.days.length > 0 ? 'weather.noForecast' : 'weather.noData')}
                  </Text>
                )}
              </Stack>
            </Touchable>
            <WeatherStatusNotice weather={weather} />
            {weather.days.length > 0 && <WeatherCredit />}
          </Card>
        );
      }}
    </QueryView>
  );
}

function DayColumn({ day, isToday }: { day: WeatherDay; isToday: boolean }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { id, icon, color } = getCondition(day);
  return (
    <Stack fills align="center" style={styles.column}>
      <Text variant="caption" color="textSubtle" maxFontSizeMultiplier={1.3}>
        {isToday ? t('weather.today') : formatter.formatDate(day.date, 'shortWeekday')}
      </Text>
      <View role="img" aria-label={id ? t(`weather.conditions.${id}`) : t('analysis.temperature')}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <Text variant="caption" color="textSubtle" align="center" maxFontSizeMultiplier={1.3}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {formatWholeDegrees(day.tMax)}
        </Text>{' '}
        {formatWholeDegrees(day.tMin)}
      </Text>
      <Text
        variant="caption"
        color={day.precipMm ? 'transport' : 'textSubtle'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {day.precipMm === null ? '–' : formatRain(day.precipMm, formatter)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, rowGap: 0 },
  column: { gap: 2, paddingHorizontal: 2 },
});
