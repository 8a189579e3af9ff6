import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';

export const LANGUAGES = {
  en: { nativeName: 'English', dateLocale: enGB, countryNames: englishCountries.countries },
  es: { nativeName: 'Español', dateLocale: es, countryNames: spanishCountries.countries },
};

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGES;
}
