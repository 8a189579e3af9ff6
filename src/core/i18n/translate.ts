import '../polyfills';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useCallback } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';

import { isLanguage, type Language } from './languages';
import { translations as coreTranslations } from './locales';
import type { Translations } from '../features/registry';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'many' | 'other'}`
  ? Base
  : Key;

type LeafKeys<Catalog> = Catalog extends object
  ? {
      [Key in keyof Catalog & string]: Catalog[Key] extends string
        ? WithoutPluralSuffix<Key>
        : `${Key}.${LeafKeys<Catalog[Key]>}`;
    }[keyof Catalog & string]
  : never;

/** Every key of the English catalogs. A plural is named without its suffix and takes `count`. */
export type TranslationKey = LeafKeys<
  typeof coreTranslations.en | Translations[keyof Translations]
>;

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export type Catalogs = Record<Language, object>;

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React Native renders text without interpreting markup.
  interpolation: { escapeValue: false },
});

/** Merges `catalogs` into the one namespace, so that a feature can add keys under `errors`. */
export function addTranslations(catalogs: Partial<Catalogs>): void {
  for (const [language, catalog] of Object.entries(catalogs)) {
    i18n.addResourceBundle(language, 'translation', catalog, true);
  }
}

addTranslations(coreTranslations);

/** `null` selects the first supported language of the device. */
export function applyLanguage(preference: Language | null): void {
  const deviceLanguage = getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage);
  void i18n.changeLanguage(preference ?? deviceLanguage ?? 'en');
}

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

/** The device's regional variant of the app's language, such as `es-MX`, for `Intl`. */
export function getLocaleTag(): string {
  const language = getLanguage();
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language;
}

/** For code outside components. Components use `useTranslate`, which follows language changes. */
export const translate: Translate = (key, values) => i18n.t(key, values ?? {});

/** Checks a key that was built from server data, such as an error code. */
export function isTranslationKey(key: string): key is TranslationKey {
  return i18n.exists(key);
}

export function useTranslate(): Translate {
  const { t } = useTranslation();
  return useCallback((key, values) => t(key, values ?? {}), [t]);
}

export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
