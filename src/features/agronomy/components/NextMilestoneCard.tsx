import { Badge, Card, Inline, Stack, Text } from '@/components';
import type { PlotForecast } from '@/core/api';
import { countDaysBetween, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { formatRange, getMilestoneName, hasDates, listStages } from '../forecast';

export function NextMilestoneCard({ forecast }: { forecast: PlotForecast }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const stage = listStages(forecast)
    .filter(hasDates)
    .find(({ basis, latestDate }) => basis !== 'observed' && latestDate >= today);

  return (
    stage && (
      <Card variant="hero">
        <Stack gap="none">
          <Inline wraps gap="xs" justify="space-between">
            <Text role="heading" variant="overline" color="onHeroMuted">
              {t('forecast.next', { stage: getMilestoneName(stage.bbch, t) })}
            </Text>
            {stage.date > today && (
              <Badge
                color="onHero"
                label={t('forecast.inDays', { count: countDaysBetween(today, stage.date) })}
              />
            )}
          </Inline>
          <Text variant="display" color="onHero">
            {formatter.formatDate(stage.date)}
          </Text>
          <Text color="onHeroMuted">
            {t('forecast.likelyRange', { range: formatRange(stage, formatter) })}
          </Text>
        </Stack>
      </Card>
    )
  );
}
