import { StyleSheet } from 'react-native';

import { Badge, Card, EmptyState, Inline, SectionTitle, Text } from '@/components';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { PlanSprayButton } from './PlanSprayButton';
import type { AdviceProps } from '../advice-topics';
import { describeConditions, formatWindow, listOpenWindows } from '../spray-windows';

export function SprayWindowList({ plot, advice }: AdviceProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const windows = listOpenWindows(advice.sprayWindows, useNow());
  if (windows.length === 0) {
    return (
      <EmptyState
        icon="mdi:weather-windy"
        color="sensor"
        title={t(advice.sprayWindows ? 'sprayWindows.none' : 'weather.noData')}
        message={t(advice.sprayWindows ? 'sprayWindows.explanation' : 'advice.needsWeather')}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('sprayWindows.title')} />
      {windows.map((sprayWindow) => (
        <Card key={sprayWindow.startsAt} style={styles.card}>
          <Inline wraps gap="xs" justify="space-between">
            <Badge
              hasDot
              color={sprayWindow.quality === 'good' ? 'sensor' : 'warning'}
              label={t(`sprayWindows.qualities.${sprayWindow.quality}`, {
                duration: formatter.formatDuration(sprayWindow.endsAt - sprayWindow.startsAt),
              })}
            />
            <PlanSprayButton plot={plot} sprayWindow={sprayWindow} />
          </Inline>
          <Text variant="rowTitle">{formatWindow(sprayWindow, formatter)}</Text>
          <Text variant="caption" color="textSubtle">
            {describeConditions(sprayWindow, formatter, t)}
          </Text>
          {sprayWindow.nextRainAt !== null && (
            <Text variant="caption" color="transport">
              {t('sprayWindows.nextRain', {
                time: formatter.formatDateTime(sprayWindow.nextRainAt),
              })}
            </Text>
          )}
        </Card>
      ))}
      <Text variant="caption" color="textSubtle">
        {t('sprayWindows.explanation')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
