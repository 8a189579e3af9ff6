import { type Sample, type SugarUnit } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';

export const SUGAR_SYMBOLS: Record<SugarUnit, string> = {
  brix: '°Bx',
  baume: '°Bé',
  oechsle: '°Oe',
  kmw: '°KMW',
  grams_per_litre: 'g/L',
  potential_alcohol: '%\u00A0vol',
};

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
