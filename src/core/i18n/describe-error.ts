import { isTranslationKey, translate } from './translate';
import { type FieldError, type Refusal, toApiError } from '../api';

function translateCode(code: string): string | undefined {
  const key = `errors.${code}`;
  return isTranslationKey(key) ? translate(key) : undefined;
}

export function describeFieldError({ code }: FieldError): string {
  const key = `fieldErrors.${code}`;
  return isTranslationKey(key)
    ? translate(key)
    : (translateCode(code) ?? translate('fieldErrors.invalid'));
}

export function describeRefusal({ code, fieldErrors }: Refusal): string {
  if (code === 'validation_failed' && fieldErrors[0]) {
    return describeFieldError(fieldErrors[0]);
  }
  return translateCode(code) ?? translate('errors.internal_error');
}

/** Returns what happened in the user's words. A feature adds its codes under `errors`. */
export function describeError(error: unknown): string {
  return describeRefusal(toApiError(error));
}
