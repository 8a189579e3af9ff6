import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pt } from 'date-fns/locale/pt';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';
import frenchCountries from 'i18n-iso-countries/langs/fr.json';
import italianCountries from 'i18n-iso-countries/langs/it.json';
import portugueseCountries from 'i18n-iso-countries/langs/pt.json';

export const LANGUAGES = {
  en: { nativeName: 'English', dateLocale: enGB, countryNames: englishCountries.countries },
  es: { nativeName: 'Español', dateLocale: es, countryNames: spanishCountries.countries },
  fr: { nativeName: 'Français', dateLocale: fr, countryNames: frenchCountries.countries },
  it: { nativeName: 'Italiano', dateLocale: it, countryNames: italianCountries.countries },
  pt: { nativeName: 'Português', dateLocale: pt, countryNames: portugueseCountries.countries },
};

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGES;
}
