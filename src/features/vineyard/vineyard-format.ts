import type { Plot, SugarUnit } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';

export const GDD_UNIT = '°C·d';

export const SUGAR_SYMBOLS: Record<SugarUnit, string> = {
  brix: '°Bx',
  baume: '°Bé',
  oechsle: '°Oe',
  kmw: '°KMW',
  grams_per_litre: 'g/L',
  potential_alcohol: '%\u00A0vol',
};

export function formatArea(areaHa: number, formatter: Formatter): string {
  return `${formatter.formatNumber(areaHa, areaHa < 0.1 ? 4 : 2)} ha`;
}

export function formatRain(rainMm: number, formatter: Formatter): string {
  return `${formatter.formatNumber(rainMm, rainMm < 1 ? 1 : 0)} mm`;
}

export function formatDegreeDays(degreeDays: number, formatter: Formatter): string {
  return `${formatter.formatNumber(degreeDays, 0)} ${GDD_UNIT}`;
}

export function describePlot({ variety, areaHa }: Plot, formatter: Formatter): string {
  return joinDetails(variety, formatArea(areaHa, formatter));
}

export function describeDaysAhead(daysAhead: number, t: Translate): string {
  if (daysAhead === 0) {
    return t('analysis.levelWithLastYear');
  }
  return t(daysAhead > 0 ? 'analysis.daysAhead' : 'analysis.daysBehind', {
    count: Math.abs(daysAhead),
  });
}
