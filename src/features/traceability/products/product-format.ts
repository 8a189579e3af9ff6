import { type DoseUnit } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';

import type { Intervals } from '../restrictions/treatments';

export function formatDose(
  dose: number,
  unit: DoseUnit,
  t: Translate,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(dose, 4)}\u00A0${t(`values.product.doseUnit.${unit}`)}`;
}

export function formatCopper(kgPerHa: number, formatter: Formatter): string {
  return `${formatter.formatNumber(kgPerHa, 2)}\u00A0kg/ha`;
}

export function describeIntervals(
  { reEntryHours, preHarvestDays }: Intervals,
  t: Translate,
): string {
  return joinDetails(
    t('products.reEntry', { hours: reEntryHours }),
    t('products.preHarvest', { count: preHarvestDays }),
  );
}
