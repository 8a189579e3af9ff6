/** Looks up the labels that each feature supplies for its entities. */

import type { AuditEntry, EntityKind } from '@/core/api';
import { type Formatter, toUtcMidnight } from '@/core/format';
import { isTranslationKey, translate } from '@/core/i18n';

/** The server ends the labels of dated records, such as trips, with an ISO date. */
const TRAILING_DATE_PATTERN = /(^| · )(\d{4}-\d{2}-\d{2})$/;
/** The label of an alert is its device's name, a separator and its metric. */
const TRAILING_METRIC_PATTERN = /[^· ][^·]*$/;

/** Returns the translation of the first of `keys` that exists. */
export function findTranslation(...keys: string[]): string | undefined {
  const key = keys.find(isTranslationKey);
  return key && translate(key);
}

/** Converts `in_progress` to "In progress", for a value that has no translation. */
export function humanizeIdentifier(identifier: string): string {
  const words = identifier.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getEntityLabel(entity: EntityKind): string {
  return findTranslation(`entities.${entity}`) ?? humanizeIdentifier(entity);
}

export function findFieldLabel(entity: EntityKind, field: string): string | undefined {
  // A reference such as `plotId` defaults to the name of its entity.
  const referencedEntity = /^([a-z]+)Id$/.exec(field)?.[1];
  return (
    findTranslation(`fields.${entity}.${field}`) ??
    (referencedEntity && findTranslation(`entities.${referencedEntity}`))
  );
}

export function findValueLabel(
  entity: EntityKind,
  field: string,
  value: string,
): string | undefined {
  // User text may contain the separators of a translation key.
  return /^[a-z][a-z\d_]*$/.test(value)
    ? findTranslation(`values.${entity}.${field}.${value}`)
    : undefined;
}

export function getEnumLabel(entity: EntityKind, field: string, value: string): string {
  return findValueLabel(entity, field, value) ?? humanizeIdentifier(value);
}

export function getMetricLabel(metric: string): string {
  return getEnumLabel('alert', 'metric', metric);
}

export function localizeTrailingDate(text: string, formatter: Formatter): string {
  return text.replace(TRAILING_DATE_PATTERN, (match, separator: string, date: string) =>
    Number.isNaN(toUtcMidnight(date)) ? match : separator + formatter.formatDate(date, 'medium'),
  );
}

/** Unlike `Formatter.formatDateTime`, the result does not depend on the current day. */
export function formatInstant(instant: number, formatter: Formatter): string {
  return `${formatter.formatDate(formatter.toDate(instant), 'medium')}, ${formatter.formatTime(instant)}`;
}

export function getRecordLabel({ entity, label }: AuditEntry, formatter: Formatter): string {
  return entity === 'alert' || entity === 'series'
    ? label.replace(TRAILING_METRIC_PATTERN, getMetricLabel)
    : localizeTrailingDate(label, formatter);
}

/** Returns the current name of a record that `entry` refers to. */
export function getRecordName(recordId: string, entry: AuditEntry, formatter: Formatter): string {
  const name = entry.names[recordId];
  return name ? localizeTrailingDate(name, formatter) : translate('audit.values.unknownRecord');
}

export function getActorName({ userId, names }: AuditEntry): string {
  return userId
    ? (names[userId] ?? translate('audit.unknownActor'))
    : translate('audit.systemActor');
}
