/** Converts the JSON values of an audit diff to the user's words. */

import type { AuditEntry, FieldChange, SugarUnit } from '@/core/api';
import type { Formatter } from '@/core/format';
import { isLanguage, LANGUAGES, translate } from '@/core/i18n';
import { getCountryName, getTimeZoneName } from '@/features/companies';
import { SUGAR_SYMBOLS } from '@/features/vineyard';

import {
  findTranslation,
  findValueLabel,
  formatInstant,
  getEnumLabel,
  getMetricLabel,
  getRecordName,
  humanizeIdentifier,
  localizeTrailingDate,
} from './labels';
import { MAX_FRACTION_DIGITS, OBJECT_DESCRIBERS } from './structured-values';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

// A diff carries no types, so these follow the API's naming of fields.
const INSTANT_FIELD_PATTERN = /^(at|lastSeen)$|(At|Until|Ts)$/;
const ENUM_FIELD_PATTERN =
  /^(status|state|type|kind|sector|modules|theme|direction|closeReason|refusalCode|publishedFacts)$|(Type|Unit)$/;

interface ValueContext {
  entry: AuditEntry;
  field: string;
  side: keyof FieldChange;
  formatter: Formatter;
}

/** Names the codes whose labels are not under `values.<entity>.<field>`. */
function findCodeName(code: string, { field, formatter }: ValueContext): string | undefined {
  switch (field) {
    case 'role':
      return findTranslation(`roles.${code}`);
    case 'country':
      return getCountryName(code, formatter.language);
    case 'timeZone':
      return getTimeZoneName(code);
    case 'locale':
    case 'language':
      return isLanguage(code) ? LANGUAGES[code].nativeName : undefined;
    case 'metric':
      return getMetricLabel(code);
    case 'linkType':
    case 'targetType':
      return findTranslation(`entities.${code}`);
    case 'refusalCode':
      return findTranslation(`errors.${code}`);
    default:
      return undefined;
  }
}

function formatText(text: string, context: ValueContext): string {
  const { entry, field, formatter } = context;
  if (UUID_PATTERN.test(text)) {
    return getRecordName(text, entry, formatter);
  }
  if (field.endsWith('Time') && TIME_OF_DAY_PATTERN.test(text)) {
    return formatter.formatTimeOfDay(text);
  }
  return (
    findValueLabel(entry.entity, field, text) ??
    findCodeName(text, context) ??
    (ENUM_FIELD_PATTERN.test(field)
      ? humanizeIdentifier(text)
      : localizeTrailingDate(text, formatter))
  );
}

function formatQuantity(quantity: number, context: ValueContext): string {
  const { entry, field, formatter } = context;
  if (INSTANT_FIELD_PATTERN.test(field)) {
    return formatInstant(quantity, formatter);
  }
  if (field === 'bbch') {
    return `BBCH ${String(quantity).padStart(2, '0')}`;
  }
  const number = formatter.formatNumber(quantity, MAX_FRACTION_DIGITS);
  if (field === 'lat' || field === 'lon') {
    return `${number}°`;
  }
  const unit = findTranslation(`units.${entry.entity}.${field}`) ?? findRecordedUnit(context);
  return unit ? `${number} ${unit}` : number;
}

/** The field that holds the unit of a quantity, where it varies between records. */
const UNIT_FIELDS: Partial<Record<string, string>> = {
  value: 'unit',
  peakValue: 'unit',
  limitValue: 'unit',
  latestValue: 'unit',
  sugar: 'sugarUnit',
  targetSugar: 'sugarUnit',
  usualDose: 'doseUnit',
};

function findRecordedUnit({ entry, field, side }: ValueContext): string | undefined {
  const unitField = UNIT_FIELDS[field];
  const unit = unitField && (entry.diff[unitField]?.[side] ?? entry.units[unitField]);
  if (typeof unit !== 'string') {
    return undefined;
  }
  switch (unitField) {
    case 'sugarUnit':
      return SUGAR_SYMBOLS[unit as SugarUnit];
    case 'doseUnit':
      return getEnumLabel('product', unitField, unit);
    default:
      return unit;
  }
}

/** Formats one value, or one item of an array. */
export function formatValue(value: unknown, context: ValueContext): string {
  const { entry, field, formatter } = context;
  switch (typeof value) {
    case 'string':
      return formatText(value, context);
    case 'number':
      return formatQuantity(value, context);
    case 'boolean':
      return (
        findValueLabel(entry.entity, field, String(value)) ??
        translate(value ? 'audit.values.yes' : 'audit.values.no')
      );
    default: {
      const getName = (recordId: string) => getRecordName(recordId, entry, formatter);
      const describeObject = OBJECT_DESCRIBERS[`${entry.entity}.${field}`];
      return describeObject?.(value, { formatter, getName }) ?? translate('audit.values.recorded');
    }
  }
}
