import { normalizeText } from '@/core/format';

export const MAX_SLUG_LENGTH = 80;

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};

/** Corrects case, accents and spaces in a typed slug. Other characters remain, to be refused. */
export function normalizeSlug(text: string): string {
  return normalizeText(text.trim())
    .replace(/\s+/g, '-')
    .replace(/[^a-z0-9-]/g, (character) => TRANSLITERATIONS[character] ?? character);
}

/** Returns a valid slug for `title`, or an empty string when it has no Latin letter or digit. */
export function suggestSlug(title: string): string {
  const words = normalizeSlug(title.replace(/['’]/g, '')).match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
}
