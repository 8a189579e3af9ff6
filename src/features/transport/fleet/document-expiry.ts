import type { Driver, Vehicle } from '@/core/api';
import { countDaysBetween, type Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';

const WARNING_DAY_COUNT = 30;

/** Describes an inspection or a licence that has expired on `date`, or does so within 30 days. */
export function describeExpiry(
  t: Translate,
  formatter: Formatter,
  record: Vehicle | Driver,
  date: string,
): { message: string; isExpired: boolean } | null {
  const [document, expiryDate] =
    'plate' in record
      ? (['inspection', record.inspectionExpiryDate] as const)
      : (['licence', record.licenceExpiryDate] as const);
  if (expiryDate === null || countDaysBetween(date, expiryDate) > WARNING_DAY_COUNT) {
    return null;
  }
  const isExpired = expiryDate < date;
  const message = t(`fleet.${document}.${isExpired ? 'expired' : 'expires'}`, {
    date: formatter.formatDate(expiryDate, isExpired ? 'medium' : 'short'),
  });
  return { message, isExpired };
}
