import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';
import { parse as parseYaml } from 'yaml';

import { LANGUAGES } from '@/core/i18n/languages';

/** Keys under these roots are built from the server's error codes, entities and fields. */
const SERVER_DRIVEN_ROOTS = /^(errors|fieldErrors|entities|fields|values|units)\./;
const PLURAL_SUFFIX = /_(zero|one|many|other)$/;
/** Covers every plural category of `LANGUAGES`: the Romance languages select `many` for 1,000,000. */
const PLURAL_COUNTS = [0, 1, 2, 1_000_000];

function flattenCatalog(catalog: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function readCatalog(directory: string, language: string) {
  return flattenCatalog(JSON.parse(readFileSync(path.join(directory, `${language}.json`), 'utf8')));
}

function readServerCatalog(file: string) {
  const catalog: Record<string, Record<string, string>> = parseYaml(readFileSync(file, 'utf8'));
  return Object.entries(catalog).filter(([key]) => key !== '_version');
}

/** Joins `key` and the names of the placeholders in `text`: `{{name}}` or the server's `%{name}`. */
function buildSignature(key: string, text: string): string {
  return `${key} ${[...new Set(text.match(/(?<={{|%{)\w+/g))].sort()}`;
}

/** The forms of a plural share one key, since each language has its own set of forms. */
function listSignatures(directory: string, language: string): string[] {
  const signatures = readCatalog(directory, language).map(([key, text]) =>
    buildSignature(key.replace(PLURAL_SUFFIX, '_*'), text),
  );
  return [...new Set(signatures)].sort();
}

function listServerSignatures(file: string, language: string): string[] {
  return readServerCatalog(file).flatMap(([key, { [language]: text }]) =>
    text ? [buildSignature(key, text)] : [],
  );
}

function readSources(pattern: string): string {
  return globSync(pattern)
    .filter((file) => !file.includes('.test.'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

const languages = Object.keys(LANGUAGES);
const directories = globSync('src/**/locales');
const serverFiles = globSync('server/locales/*.yml');

function readAllCatalogs(language: string) {
  return directories.flatMap((directory) => readCatalog(directory, language));
}

const englishKeys = readAllCatalogs('en').map(([key]) => key);
const pluralKeys = englishKeys
  .filter((key) => key.endsWith('_other'))
  .map((key) => key.replace(PLURAL_SUFFIX, ''));
const appSource = readSources('src/**/*.{ts,tsx}');
const serverSource = readSources('server/{src,migration/sql,templates}/**/*.{rs,sql,html}');

describe.each(languages.filter((language) => language !== 'en'))('%s', (language) => {
  test.each(directories)('%s has the keys and placeholders of English', (directory) => {
    expect(listSignatures(directory, language)).toEqual(listSignatures(directory, 'en'));
  });

  test.each(serverFiles)('%s has the keys and placeholders of English', (file) => {
    expect(listServerSignatures(file, language)).toEqual(listServerSignatures(file, 'en'));
  });
});

test.each(languages)('%s has a plural form for every count', async (language) => {
  const translation = Object.fromEntries(readAllCatalogs(language));
  const i18n = createInstance();
  await i18n.init({ lng: language, resources: { [language]: { translation } } });

  expect(
    pluralKeys.filter((key) => PLURAL_COUNTS.some((count) => !i18n.exists(key, { count }))),
  ).toEqual([]);
});

// The plural rules of `pt` are Brazil's, which select `one` for 0. i18next prefers a `_zero` key.
test('Portuguese uses the plural for a count of 0', () => {
  const texts = Object.fromEntries(readAllCatalogs('pt'));

  expect(pluralKeys.filter((key) => texts[`${key}_zero`] !== texts[`${key}_other`])).toEqual([]);
});

test('no server text has an unparsed line break escape', () => {
  const entries = serverFiles.flatMap(readServerCatalog);

  expect(entries.filter(([, texts]) => Object.values(texts).join().includes('\\n'))).toEqual([]);
});

test('no key is defined twice', () => {
  expect(englishKeys.filter((key, index) => englishKeys.indexOf(key) !== index)).toEqual([]);
});

test('every key is used, literally or through a template', () => {
  const templates = [...appSource.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template = '']) => new RegExp(`^${template.replace(/\$\{[^}]*}/g, '[\\w.]+')}$`),
  );
  const isUsed = (key: string) =>
    appSource.includes(`'${key}'`) ||
    appSource.includes(`"${key}"`) ||
    templates.some((template) => template.test(key));

  expect(
    englishKeys.filter(
      (key) => !SERVER_DRIVEN_ROOTS.test(key) && !isUsed(key.replace(PLURAL_SUFFIX, '')),
    ),
  ).toEqual([]);
});

test('every server key is used, literally or through a format string', () => {
  const formattedRoots = new Set(serverSource.match(/(?<=format!\(")\w+(?=\.{)/g));
  // A formatted key ends in part of a string literal, an enum value of the API or a boolean.
  const lastSegments = new Set([
    ...((serverSource + readSources('server/openapi.json')).match(/(?<=["'.])\w+(?=["'{])/g) ?? []),
    'true',
    'false',
  ]);
  const isUsed = (key: string) => {
    const [root = '', ...segments] = key.replace(PLURAL_SUFFIX, '_').split('.');
    return (
      (formattedRoots.has(root) && lastSegments.has(segments.at(-1) ?? '')) ||
      serverSource.includes(`"${key}"`)
    );
  };
  const serverKeys = serverFiles.flatMap(readServerCatalog).map(([key]) => key);

  expect(serverKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every error key names a code that the server or the app produces', () => {
  const sources = appSource + serverSource;
  const codes = englishKeys
    .filter((key) => /^(errors|fieldErrors)\./.test(key))
    .map((key) => key.split('.')[1] ?? '');

  expect(codes.filter((code) => !sources.includes(code))).toEqual([]);
});
