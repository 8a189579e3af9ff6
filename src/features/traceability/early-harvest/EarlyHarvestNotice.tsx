import { IconButton, Notice } from '@/components';
import type { Task } from '@/core/api';
import { type Formatter, useFormatter } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';

export type Harvest = Pick<Task, 'harvestAllowedFrom' | 'earlyHarvestReason' | 'flagged'>;

/** Returns `null` for a harvest outside every interval. */
export function describeEarlyHarvest(
  { harvestAllowedFrom, earlyHarvestReason, flagged }: Harvest,
  t: Translate,
  formatter: Formatter,
): string | null {
  if (!harvestAllowedFrom) {
    return null;
  }
  const date = formatter.formatDate(harvestAllowedFrom, 'medium');
  return flagged || !earlyHarvestReason
    ? t('earlyHarvest.withoutReason', { date })
    : t('earlyHarvest.withReason', { date, reason: earlyHarvestReason });
}

export function EarlyHarvestNotice({ harvest, onEdit }: { harvest: Harvest; onEdit(): void }) {
  const t = useTranslate();
  const message = describeEarlyHarvest(harvest, t, useFormatter());
  return (
    message !== null && (
      <Notice
        icon="flag-outline"
        color={harvest.flagged ? 'error' : 'warning'}
        title={t('earlyHarvest.title')}
        message={message}
        action={
          harvest.flagged && (
            <IconButton
              icon="create-outline"
              label={t('earlyHarvest.giveReason')}
              onPress={onEdit}
            />
          )
        }
      />
    )
  );
}
