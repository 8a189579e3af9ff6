import type { AuditEntry, FieldChange } from '@/core/api';
import type { Formatter } from '@/core/format';
import { translate } from '@/core/i18n';

import { findFieldLabel } from './labels';
import { DELETION_FIELDS } from './sentence';
import { formatValue } from './values';

/** These repeat the entry's sentence, actor or time, or identify no record. */
const OMITTED_FIELDS = [...DELETION_FIELDS, 'userId', 'at', 'recordedAt', 'seriesId'];
/** Shown first, in this order. */
const LEADING_FIELDS = ['status', 'state', 'role', 'name', 'title', 'type'];
/** Unchanged characters that are kept before the first edit of a long text. */
const EXCERPT_CONTEXT_LENGTH = 24;
const MAX_UNCHANGED_PREFIX_LENGTH = 60;

export interface LabelledChange {
  field: string;
  label: string;
  /** Empty when the field had no value. For an array, the removed items. */
  oldTexts: string[];
  /** Empty when the field was cleared. For an array, the added items. */
  newTexts: string[];
}

type ChangeTexts = Pick<LabelledChange, 'oldTexts' | 'newTexts'>;

function listItems(value: unknown): unknown[] {
  return [value].flat().filter((item) => item !== null && item !== undefined && item !== '');
}

/** Drops a long common prefix, so that an edit deep inside a page is visible. */
function trimCommonPrefix(oldText: string, newText: string): ChangeTexts {
  let prefixLength = 0;
  while (prefixLength < oldText.length && oldText[prefixLength] === newText[prefixLength]) {
    prefixLength += 1;
  }
  const startIndex =
    prefixLength > MAX_UNCHANGED_PREFIX_LENGTH
      ? oldText.lastIndexOf(' ', prefixLength - EXCERPT_CONTEXT_LENGTH) + 1
      : 0;
  const trimText = (text: string) => (startIndex > 0 ? `…${text.slice(startIndex)}` : text);
  return { oldTexts: [trimText(oldText)], newTexts: [trimText(newText)] };
}

function describeChange(
  change: FieldChange,
  formatItem: (item: unknown, side: keyof FieldChange) => string,
): ChangeTexts {
  const oldTexts = listItems(change.old).map((item) => formatItem(item, 'old'));
  const newTexts = listItems(change.new).map((item) => formatItem(item, 'new'));
  if (oldTexts.join() === newTexts.join()) {
    // The difference is in a detail that the text omits, such as the position of a corner.
    return { oldTexts: [], newTexts: [translate('audit.values.changed')] };
  }
  if (!Array.isArray(change.new) && oldTexts[0] && newTexts[0]) {
    return trimCommonPrefix(oldTexts[0], newTexts[0]);
  }
  const removedTexts = oldTexts.filter((text) => !newTexts.includes(text));
  const addedTexts = newTexts.filter((text) => !oldTexts.includes(text));
  const isReordered = removedTexts.length + addedTexts.length === 0;
  return isReordered
    ? { oldTexts: [oldTexts.join(', ')], newTexts: [newTexts.join(', ')] }
    : { oldTexts: removedTexts, newTexts: addedTexts };
}

function getFieldRank(field: string): number {
  return LEADING_FIELDS.includes(field) ? LEADING_FIELDS.indexOf(field) : LEADING_FIELDS.length;
}

/** A change from `null` to `false` or `[]` is only a default of a new record. */
function hasContent(change: FieldChange): boolean {
  return [change.old, change.new].flatMap(listItems).some((item) => item !== false);
}

/** Returns the labelled changes of `entry`, and the number of changed fields that have no label. */
export function listChanges(entry: AuditEntry, formatter: Formatter) {
  const fieldChanges = Object.entries(entry.diff)
    .filter(([field, change]) => !OMITTED_FIELDS.includes(field) && hasContent(change))
    .sort(([left], [right]) => getFieldRank(left) - getFieldRank(right));
  const changes = fieldChanges.flatMap(([field, change]): LabelledChange[] => {
    const label = findFieldLabel(entry.entity, field);
    const formatItem = (item: unknown, side: keyof FieldChange) =>
      formatValue(item, { entry, field, side, formatter });
    return label ? [{ field, label, ...describeChange(change, formatItem) }] : [];
  });
  return { changes, unlabelledCount: fieldChanges.length - changes.length };
}
