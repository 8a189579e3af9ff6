import type { RecalledLot } from '@/core/api';
import { type Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';

/** Returns when the product was used on the lot's plot, or `undefined` in a recall by plot. */
export function describeTreatments(
  { treatments }: RecalledLot,
  t: Translate,
  formatter: Formatter,
): string | undefined {
  const dates = treatments.map(({ date }) => formatter.formatDate(date)).join(', ');
  return dates ? t('recall.sprayedOn', { dates }) : undefined;
}
