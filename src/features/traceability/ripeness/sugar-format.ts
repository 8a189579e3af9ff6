import type { Sample, SugarUnit } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { SUGAR_SYMBOLS } from '@/features/vineyard';

export function formatSugar(
  sugar: number | null,
  unit: SugarUnit,
  formatter: Formatter,
): string | undefined {
  return sugar === null
    ? undefined
    : `${formatter.formatNumber(sugar)}\u00A0${SUGAR_SYMBOLS[unit]}`;
}

export function describeSample(
  { sugar, sugarUnit, ph, acidity }: Sample,
  t: Translate,
  formatter: Formatter,
): string {
  return joinDetails(
    formatSugar(sugar, sugarUnit, formatter),
    ph !== null && `pH\u00A0${formatter.formatNumber(ph, 2, 2)}`,
    acidity !== null && t('ripeness.acidityValue', { value: formatter.formatNumber(acidity) }),
  );
}
