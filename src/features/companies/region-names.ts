import { type Language, LANGUAGES } from '@/core/i18n';

/** Returns the name for an ISO 3166-1 alpha-2 `code`, or the code when it is unknown. */
export function getCountryName(code: string, language: Language): string {
  const namesByCode: Record<string, string | string[]> = LANGUAGES[language].countryNames;
  return [namesByCode[code]].flat()[0] ?? code;
}

/** Converts `America/Los_Angeles` to "Los Angeles, America". */
export function getTimeZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}
