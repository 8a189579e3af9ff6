import * as z from 'zod';

import { getFormatter } from '../format';
import { translate } from '../i18n';

/** Translates the issues that schemas raise without a message of their own. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const formatLimit = (limit: number | bigint) => ({
    limit: getFormatter().formatNumber(Number(limit), 6),
  });
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return translate('fieldErrors.required');
  }
  if (issue.code === 'too_big') {
    return translate(
      issue.origin === 'string' ? 'fieldErrors.maxLength' : 'fieldErrors.atMost',
      formatLimit(issue.maximum),
    );
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number'
      ? translate(
          issue.inclusive ? 'fieldErrors.atLeast' : 'fieldErrors.greaterThan',
          formatLimit(issue.minimum),
        )
      : translate('fieldErrors.required');
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return translate('fieldErrors.integer');
  }
  return translate(
    issue.code === 'invalid_format' && issue.format === 'email'
      ? 'fieldErrors.email'
      : 'fieldErrors.invalid',
  );
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

/** Empty text becomes `null`, which clears the field on the server. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform((text) => text || null);
}

const emailFormat = z.email({ pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/ });

export const emailSchema = z.string().trim().toLowerCase().pipe(emailFormat);

export const optionalEmailSchema = createOptionalTextSchema(254).pipe(emailFormat.nullable());

/** Parses the text of a `NumberField`, then applies `schema`. Empty text becomes `null`. */
export function createNumberSchema<Schema extends z.ZodType<number | null, number | null>>(
  schema: Schema,
) {
  return z
    .string()
    .transform((text, context) => {
      const value = getFormatter().parseNumber(text);
      if (value === null && text.trim() !== '') {
        context.addIssue({ code: 'custom', message: translate('fieldErrors.number') });
      }
      return value;
    })
    .pipe(schema);
}
