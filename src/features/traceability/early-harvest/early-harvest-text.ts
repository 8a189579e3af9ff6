import type { Task } from '@/core/api';
import type { Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';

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
