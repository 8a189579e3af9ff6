import type { ImportField, ImportResult } from '@/core/api';

/** The field of each column; `null` ignores the column. */
export type ColumnFields = (ImportField | null)[];

/** The server joins the columns that share one of these fields. */
const JOINABLE_FIELDS: ImportField[] = [
  'name',
  'address',
  'note',
  'variety',
  'kind',
  'plate',
  'plot',
];

/** A field that takes one column moves from its previous column. */
export function assignField(
  fields: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields {
  const isExclusive = field !== null && !JOINABLE_FIELDS.includes(field);
  return fields.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return isExclusive && current === field ? null : current;
  });
}

export function listMissingFields({ errors }: ImportResult): ImportField[] {
  return errors.flatMap(({ code, field }) => (code === 'column_missing' && field) || []);
}
