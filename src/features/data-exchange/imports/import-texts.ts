import { type ImportError, type ImportField, toApiError } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import { describeFieldError, describeRefusal, isTranslationKey, translate } from '@/core/i18n';
import { formatArea, formatStage } from '@/features/vineyard';

export function describeFileError(error: unknown): string {
  const refusal = toApiError(error);
  const cause = refusal.code === 'validation_failed' ? refusal.fieldErrors[0]?.field : refusal.code;
  const key = `imports.fileErrors.${cause}`;
  return joinDetails(
    refusal.row !== undefined && translate('imports.review.row', { row: refusal.row }),
    isTranslationKey(key) ? translate(key) : describeRefusal(refusal),
  );
}

export function describeRowError({ code, field }: ImportError): string {
  const key = `imports.rowErrors.${code}`;
  return isTranslationKey(key) ? translate(key) : describeFieldError({ code, field: field ?? '' });
}

/** Formats a value of a valid row. Returns `null` for one that the preview leaves out. */
export function formatPreviewValue(
  field: ImportField,
  value: unknown,
  formatter: Formatter,
): string | null {
  if (value === null || value === undefined) {
    return null;
  }
  switch (field) {
    case 'lat':
    case 'lon':
      return null;
    case 'areaHa':
      return formatArea(Number(value), formatter);
    case 'capacityKg':
      return `${formatter.formatNumber(Number(value), 3)} kg`;
    case 'percent':
      return `${formatter.formatNumber(Number(value))}%`;
    case 'bbch':
      return formatStage(Number(value), translate);
    case 'date':
    case 'inspectionExpiryDate':
      return formatter.formatDate(String(value), 'medium');
    case 'active':
      return value ? null : translate('imports.review.inactive');
    default:
      return String(value);
  }
}
