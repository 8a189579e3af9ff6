import { normalizeSlug, suggestSlug } from './slug';

test.each([
  ['Visitas à adega', 'visitas-a-adega'],
  ['  ¿Quiénes somos?  ', 'quienes-somos'],
  ['This year’s wines & prices', 'this-years-wines-prices'],
  ['Weißburgunder', 'weissburgunder'],
  ['葡萄', ''],
])('the title %j suggests the slug %j', (title, expected) => {
  expect(suggestSlug(title)).toBe(expected);
});

test('a suggestion that is cut at the limit does not end in a hyphen', () => {
  expect(suggestSlug(`${'a'.repeat(79)} b`)).toBe('a'.repeat(79));
});

test('a typed slug keeps the characters that validation must refuse', () => {
  expect(normalizeSlug(' Vinos/Añada 2026 ')).toBe('vinos/anada-2026');
});
