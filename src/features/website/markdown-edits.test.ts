import {
  formatLink,
  insertBlock,
  type MarkdownEdit,
  replaceSelection,
  toggleEmphasis,
  toggleLineStyle,
} from './markdown-edits';

/** Applies `edit` to a text in which `«` and `»` mark the selection, and marks the new one. */
function applyEdit(markedText: string, edit: MarkdownEdit): string {
  const { text, selection } = edit({
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  });
  const { start, end } = selection;
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each([
  ['wraps the selection', 'Our «old vines» grow', 'Our **«old vines»** grow'],
  ['leaves selected spaces outside', 'Our« old »vines', 'Our **«old»** vines'],
  ['takes the word at the caret', 'El vi«»ñedo.', 'El **«viñedo»**.'],
  ['opens an empty pair between words', 'Our «»', 'Our **«»**'],
  ['removes an empty pair', 'Our **«»**', 'Our «»'],
  ['is removed from bold text', 'Our **«old»** vines', 'Our «old» vines'],
  ['is removed from the whole span at the caret', '**old vi«»nes**', '«old vines»'],
  ['merges the spans in the selection', '«**red** and **white**»', '**«red and white»**'],
  ['is added to italic text', '*«old»*', '***«old»***'],
  ['wraps each list item after its prefix', '«- red\n\n- white»', '«- **red**\n\n- **white»**'],
])('bold %s', (_, input, expected) => {
  expect(applyEdit(input, (state) => toggleEmphasis(state, 'bold'))).toBe(expected);
});

test.each([
  ['is added to bold text', '**«old»**', '***«old»***'],
  ['is added to the last word of bold text', '**old «vines»**', '**old *«vines»***'],
  ['is removed from bold italic text', '***«old»***', '**«old»**'],
])('italic %s', (_, input, expected) => {
  expect(applyEdit(input, (state) => toggleEmphasis(state, 'italic'))).toBe(expected);
});

test.each([
  ['heading', 'Intro\nTas«»tings', 'Intro\n## Tastings«»'],
  ['heading', '## Tas«»tings', 'Tastings«»'],
  ['subheading', '## Tas«»tings', '### Tastings«»'],
  ['bulletList', '«»', '- «»'],
  ['numberedList', '«- red\n\n- white\n»rosé', '«1. red\n\n2. white»\nrosé'],
] as const)('%s turns %j into %j', (style, input, expected) => {
  expect(applyEdit(input, (state) => toggleLineStyle(state, style))).toBe(expected);
});

test.each([
  ['«»', 'BLOCK\n\n«»'],
  ['Fir«»st\nSecond', 'First\n\nBLOCK\n\n«»Second'],
  ['First\n\n«»', 'First\n\nBLOCK\n\n«»'],
])('a block inserted into %j is a paragraph of its own', (input, expected) => {
  expect(applyEdit(input, (state) => insertBlock(state, 'BLOCK'))).toBe(expected);
});

test('a replacement keeps the spaces at the ends of the selection', () => {
  expect(applyEdit('See« wines »here', (state) => replaceSelection(state, 'LINK'))).toBe(
    'See LINK«» here',
  );
});

test('brackets and spaces cannot end a link early', () => {
  expect(formatLink('List [PDF]', 'a.example/list (1).pdf')).toBe(
    '[List \\[PDF\\]](a.example/list%20\\(1\\).pdf)',
  );
});
