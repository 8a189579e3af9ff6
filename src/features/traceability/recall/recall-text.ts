import type { GetRecallParams, RecalledLot } from '@/core/api';
import type { Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';

export function describeBound(
  bound: 'from' | 'to',
  filter: GetRecallParams,
  t: Translate,
  formatter: Formatter,
): string | undefined {
  const date = filter[bound];
  return date && `${t(`recall.${bound}`)} ${formatter.formatDate(date, 'medium')}`;
}

/** Returns when the product was used on the lot's plot, or `undefined` in a recall by plot. */
export function describeTreatments(
  { treatments }: RecalledLot,
  t: Translate,
  formatter: Formatter,
): string | undefined {
  const dates = treatments.map(({ date }) => formatter.formatDate(date)).join(', ');
  return dates ? t('recall.sprayedOn', { dates }) : undefined;
}
