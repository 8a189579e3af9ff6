import { Badge, Row, Stack, Text } from '@/components';
import type { StageForecast } from '@/core/api';
import { countDaysBetween, useFormatter, useToday } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { StageCode } from '@/features/vineyard';
import { useIsNarrowLayout } from '@/theme';

import {
  type ForecastCheck,
  formatRange,
  getMilestoneName,
  HARVEST_STAGE,
  hasDates,
} from '../forecast';

function describeBasis(stage: StageForecast, today: string, t: Translate): string {
  const { bbch, basis, latestDate, seasonCount } = stage;
  if (basis !== 'observed' && latestDate !== null && latestDate < today) {
    return t('forecast.overdue');
  }
  return basis === 'variety' && bbch === HARVEST_STAGE
    ? t('forecast.sugarModel')
    : t(`forecast.bases.${basis}`, { count: seasonCount });
}

/** A row's badge is at its end, or below its text in a narrow layout. */
function useBadgeAlignment() {
  return useIsNarrowLayout() ? 'flex-start' : 'flex-end';
}

export function StageForecastRow({ stage }: { stage: StageForecast }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const align = useBadgeAlignment();
  const isObserved = stage.basis === 'observed';
  return (
    <Row
      leading={<StageCode bbch={stage.bbch} />}
      title={getMilestoneName(stage.bbch, t)}
      subtitle={describeBasis(stage, today, t)}
      badge={
        hasDates(stage) && (
          <Stack gap="none" align={align}>
            {isObserved ? (
              <Badge icon="checkmark" color="success" label={formatter.formatDate(stage.date)} />
            ) : (
              <>
                <Text variant="heading">{formatter.formatDate(stage.date)}</Text>
                <Text variant="caption" color="textSubtle">
                  {formatRange(stage, formatter)}
                </Text>
              </>
            )}
          </Stack>
        )
      }
    />
  );
}

export function ForecastCheckRow({
  check: { bbch, observedDate, forecast },
}: {
  check: ForecastCheck;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const align = useBadgeAlignment();
  const row = { leading: <StageCode bbch={bbch} />, title: getMilestoneName(bbch, t) };
  const observed = t('forecast.seenOn', { date: formatter.formatDate(observedDate) });
  if (!hasDates(forecast)) {
    return <Row {...row} subtitle={`${t('forecast.noEarlierForecast')}\n${observed}`} />;
  }

  const errorDayCount = countDaysBetween(observedDate, forecast.date);
  const errorKey = errorDayCount < 0 ? 'forecast.daysEarly' : 'forecast.daysLate';
  const isInRange = forecast.earliestDate <= observedDate && observedDate <= forecast.latestDate;
  return (
    <Row
      {...row}
      subtitle={`${t('forecast.forecastFor', { date: formatter.formatDate(forecast.date) })}\n${observed}`}
      badge={
        <Stack gap="xs" align={align}>
          <Text variant="bodyStrong">
            {errorDayCount === 0
              ? t('forecast.exact')
              : t(errorKey, { count: Math.abs(errorDayCount) })}
          </Text>
          <Badge
            color={isInRange ? 'success' : 'warning'}
            label={t(isInRange ? 'forecast.inRange' : 'forecast.outOfRange')}
          />
        </Stack>
      }
    />
  );
}
