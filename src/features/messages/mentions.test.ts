import * as fc from 'fast-check';

import { completeMention, listMentions, listSuggestions, splitAtMentions } from './mentions';

const ANA = { id: 'ana', name: 'Ana' };
const ANA_SILVA = { id: 'ana-silva', name: 'Ana Silva' };
const INES = { id: 'ines', name: 'Inês Duarte' };
const MEMBERS = [ANA, ANA_SILVA, INES];

test.each([
  { text: '@', expected: MEMBERS },
  { text: 'Ask @ines', expected: [INES] },
  { text: 'Ask @sil', expected: [ANA_SILVA] },
  { text: 'Ask @Ana S', expected: [ANA_SILVA] },
  { text: 'Ask @Inês Duarte ', expected: [] },
  { text: 'Write to rui@a', expected: [] },
  { text: '20 cases @ ', expected: [] },
])('suggestions for "$text"', ({ text, expected }) => {
  expect(listSuggestions(text, text.length, MEMBERS)).toEqual(expected);
});

test('a completion in the middle keeps the text after the cursor', () => {
  expect(completeMention('Ask @in today', 7, INES.name)).toBe('Ask @Inês Duarte today');
});

test.each([
  { text: '@Ana Silva, look', expected: [ANA_SILVA] },
  { text: '@Ana and @Ana', expected: [ANA] },
  { text: '@Anabela', expected: [] },
  { text: 'rui@Ana', expected: [] },
])('mentions in "$text"', ({ text, expected }) => {
  expect(listMentions(text, MEMBERS)).toEqual(expected);
});

test('of two namesakes the earlier candidate is mentioned', () => {
  expect(listMentions('@Ana', [ANA, { id: 'other', name: 'Ana' }])).toEqual([ANA]);
});

test('the segments always add up to the text', () => {
  const words = fc.array(fc.constantFrom('@', 'Ana', ' Silva', ' ', '\n', INES.name, '.'));
  fc.assert(
    fc.property(words, (parts) => {
      const segments = splitAtMentions(parts.join(''), MEMBERS);

      expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
    }),
  );
});
