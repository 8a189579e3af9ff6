import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/core/i18n/languages';

/** Keys under these roots are built from the server's error codes, entities and fields. */
const SERVER_DRIVEN_ROOTS = /^(errors|fieldErrors|entities|fields|values|units)\./;
const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenCatalog(catalog: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function readCatalog(directory: string, language: string) {
  return flattenCatalog(JSON.parse(readFileSync(path.join(directory, `${language}.json`), 'utf8')));
}

/** Returns each key with the names of its placeholders. */
function listSignatures(directory: string, language: string): string[] {
  return readCatalog(directory, language)
    .map(([key, text]) => `${key} ${[...new Set(text.match(/{{\w+/g))].sort()}`)
    .sort();
}

function readSources(pattern: string): string {
  return globSync(pattern)
    .filter((file) => !file.includes('.test.'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

const directories = globSync('src/**/locales');
const englishKeys = directories.flatMap((directory) =>
  readCatalog(directory, 'en').map(([key]) => key),
);
const appSource = readSources('src/**/*.{ts,tsx}');

describe.each(Object.keys(LANGUAGES).filter((language) => language !== 'en'))('%s', (language) => {
  test.each(directories)('%s has the keys and placeholders of English', (directory) => {
    expect(listSignatures(directory, language)).toEqual(listSignatures(directory, 'en'));
  });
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

test('every error key names a code that the server or the app produces', () => {
  const sources = appSource + readSources('server/{src,migration/sql}/**/*.{rs,sql}');
  const codes = englishKeys
    .filter((key) => /^(errors|fieldErrors)\./.test(key))
    .map((key) => key.split('.')[1] ?? '');

  expect(codes.filter((code) => !sources.includes(code))).toEqual([]);
});
