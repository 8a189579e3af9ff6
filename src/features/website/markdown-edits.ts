/** Pure text transformations behind the formatting toolbar. */

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

export type MarkdownEdit = (state: EditorState) => EditorState;

const LINE_STYLES = {
  heading: { pattern: /^#{1,2} /, buildPrefix: () => '## ' },
  subheading: { pattern: /^#{3,6} /, buildPrefix: () => '### ' },
  bulletList: { pattern: /^[-*+] /, buildPrefix: () => '- ' },
  numberedList: { pattern: /^\d+[.)] /, buildPrefix: (itemNumber: number) => `${itemNumber}. ` },
  quote: { pattern: /^> /, buildPrefix: () => '> ' },
};

const ANY_LINE_PREFIX = /^(#{1,6}|[-*+>]|\d+[.)]) /;
const WORD_SEPARATOR = /[\s*.,;:!?¿¡()[\]|"“”]/;
const EMPHASIS_SPAN = /(\*{1,3})[^*\s](?:[^*\n]*[^*\s])?\1/g;
const MARKERS = { italic: '*', bold: '**' };

type Emphasis = keyof typeof MARKERS;

/** Replaces `range`. The new `selection` is relative to `replacement`, and defaults to its end. */
function replaceRange(
  text: string,
  range: TextSelection,
  replacement: string,
  selection: TextSelection = { start: replacement.length, end: replacement.length },
): EditorState {
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: range.start + selection.start, end: range.start + selection.end },
  };
}

/** Extends `range` in both directions over the characters that satisfy `isIncluded`. */
function expandRange(
  text: string,
  range: TextSelection,
  isIncluded: (character: string) => boolean,
): TextSelection {
  let { start, end } = range;
  while (start > 0 && isIncluded(text.charAt(start - 1))) {
    start -= 1;
  }
  while (end < text.length && isIncluded(text.charAt(end))) {
    end += 1;
  }
  return { start, end };
}

/** Returns the selection without the whitespace at its ends. */
function trimSelection({ text, selection }: EditorState): TextSelection {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

export function getSelectedText({ text, selection }: EditorState): string {
  return text.slice(selection.start, selection.end).trim();
}

function toggleMarker(content: string, marker: string): string {
  const plainContent = content.replace(EMPHASIS_SPAN, (span, spanMarker) =>
    spanMarker === marker && span !== content ? span.slice(marker.length, -marker.length) : span,
  );
  return includesMarker(/^(\*{1,3}).*\1$/.exec(plainContent)?.[1], marker)
    ? plainContent.slice(marker.length, -marker.length)
    : marker + plainContent + marker;
}

/** Three asterisks are both bold and italic. */
function includesMarker(asterisks: string | undefined, marker: string): boolean {
  return asterisks === marker || asterisks === '***';
}

/** Extends `range` over the spans with `marker` that it touches, and over enclosing asterisks. */
function expandToMarkers(text: string, range: TextSelection, marker: string): TextSelection {
  let { start, end } = range;
  for (const span of text.matchAll(EMPHASIS_SPAN)) {
    const spanEnd = span.index + span[0].length;
    if (includesMarker(span[1], marker) && span.index <= range.end && range.start <= spanEnd) {
      [start, end] = [Math.min(start, span.index), Math.max(end, spanEnd)];
    }
  }
  while (text[start - 1] === '*' && text[end] === '*') {
    [start, end] = [start - 1, end + 1];
  }
  return { start, end };
}

/** Keeps whitespace and a list or heading prefix outside the asterisks, as CommonMark requires. */
function toggleLineMarker(line: string, marker: string): string {
  const content = line.replace(ANY_LINE_PREFIX, '').trim();
  if (content === '') {
    return line;
  }
  const index = line.lastIndexOf(content);
  return line.slice(0, index) + toggleMarker(content, marker) + line.slice(index + content.length);
}

/** Toggles `emphasis` on the selection or, without one, on the word at the caret. */
export function toggleEmphasis(state: EditorState, emphasis: Emphasis): EditorState {
  const { text } = state;
  const selection = trimSelection(state);
  const words =
    selection.start === selection.end
      ? expandRange(text, selection, (character) => !WORD_SEPARATOR.test(character))
      : selection;
  const marker = MARKERS[emphasis];
  const range = expandToMarkers(text, words, marker);
  if (range.start === range.end) {
    const caret = marker.length;
    return replaceRange(text, range, marker + marker, { start: caret, end: caret });
  }
  const replacement = text
    .slice(range.start, range.end)
    .split('\n')
    .map((line) => toggleLineMarker(line, marker))
    .join('\n');
  const start = replacement.search(/[^*]/);
  const middle = Math.floor(replacement.length / 2);
  const innerSelection =
    start === -1
      ? { start: middle, end: middle }
      : { start, end: replacement.replace(/\*+$/, '').length };
  return replaceRange(text, range, replacement, innerSelection);
}

/** Gives every selected line `style` in place of its current one, or removes it when all have it. */
export function toggleLineStyle(state: EditorState, style: keyof typeof LINE_STYLES): EditorState {
  const { pattern, buildPrefix } = LINE_STYLES[style];
  const range = expandRange(state.text, trimSelection(state), (character) => character !== '\n');
  const lines = state.text.slice(range.start, range.end).split('\n');
  const isSkipped = (line: string) => lines.length > 1 && line.trim() === '';
  const isApplied = lines.every((line) => isSkipped(line) || pattern.test(line));

  let itemNumber = 0;
  const replacement = lines
    .map((line) => {
      if (isSkipped(line)) {
        return line;
      }
      itemNumber += 1;
      return (isApplied ? '' : buildPrefix(itemNumber)) + line.replace(ANY_LINE_PREFIX, '');
    })
    .join('\n');
  const end = replacement.length;
  return replaceRange(state.text, range, replacement, { start: lines.length > 1 ? 0 : end, end });
}

export function replaceSelection(state: EditorState, replacement: string): EditorState {
  return replaceRange(state.text, trimSelection(state), replacement);
}

/** Inserts `block` as a paragraph of its own, below the line that holds the selection's end. */
export function insertBlock({ text, selection }: EditorState, block: string): EditorState {
  const caret = { start: selection.end, end: selection.end };
  const { end: lineEnd } = expandRange(text, caret, (character) => character !== '\n');
  const gap = expandRange(
    text,
    { start: lineEnd, end: lineEnd },
    (character) => character === '\n',
  );
  return replaceRange(text, gap, `${gap.start === 0 ? '' : '\n\n'}${block}\n\n`);
}

export function formatLink(label: string, target: string): string {
  const escapedLabel = label.replace(/\s+/g, ' ').replace(/[[\]\\]/g, '\\$&');
  const escapedTarget = target.replace(/\s/g, '%20').replace(/[()\\]/g, '\\$&');
  return `[${escapedLabel}](${escapedTarget})`;
}

export function formatImage(altText: string, path: string): string {
  return `!${formatLink(altText, path)}`;
}

export function formatTable(columnTitles: string[]): string {
  const rows = [columnTitles, columnTitles.map(() => '---'), columnTitles.map(() => ' ')];
  return rows.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
