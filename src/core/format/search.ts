/** Lowercases `text` and removes its accents. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when every word of `search` occurs in `fields`, without regard to case and accents. */
export function matchesSearch(search: string, fields: (string | null | undefined)[]): boolean {
  const searchedText = normalizeText(fields.join(' '));
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Orders names as the server does: "Block 2" precedes "block 10". */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
