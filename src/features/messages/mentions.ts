import type { Mention } from '@/core/api';
import { normalizeText } from '@/core/format';

/** An `@` at the start of a word, and the rest of the line. An e-mail address does not match. */
const MENTION_QUERY = /(?:^|[\s(])@([^\s@][^@\n]*)?$/;

export interface TextSegment {
  text: string;
  mention?: Mention;
}

function isWordCharacter(character = ''): boolean {
  return /\d/.test(character) || character.toLowerCase() !== character.toUpperCase();
}

/** Returns the text between the `@` that precedes `cursor` and `cursor`, or `null` without one. */
function findMentionQuery(text: string, cursor: number): string | null {
  const match = MENTION_QUERY.exec(text.slice(0, cursor));
  return match && (match[1] ?? '');
}

/** Returns the members whose name, from any of its words on, starts with the query at `cursor`. */
export function listSuggestions<Member extends Mention>(
  text: string,
  cursor: number,
  members: Member[],
): Member[] {
  const query = findMentionQuery(text, cursor);
  return query === null
    ? []
    : members.filter(({ name }) => normalizeText(` ${name}`).includes(normalizeText(` ${query}`)));
}

/** Replaces the query at `cursor` with `name` and a space. */
export function completeMention(text: string, cursor: number, name: string): string {
  const queryStart = cursor - (findMentionQuery(text, cursor) ?? '').length;
  return `${text.slice(0, queryStart)}${name} ${text.slice(cursor).replace(/^ /, '')}`;
}

/** Splits `text` at each `@Name` of `candidates`. The longest name wins, then the earliest candidate. */
export function splitAtMentions(text: string, candidates: Mention[]): TextSegment[] {
  const longestFirst = [...candidates].sort((left, right) => right.name.length - left.name.length);
  const segments: TextSegment[] = [];
  let start = 0;
  for (
    let index = text.indexOf('@');
    index !== -1;
    index = text.indexOf('@', Math.max(index + 1, start))
  ) {
    const nameStart = index + 1;
    const mention = longestFirst.find(
      ({ name }) =>
        text.startsWith(name, nameStart) && !isWordCharacter(text[nameStart + name.length]),
    );
    if (mention && !isWordCharacter(text[index - 1])) {
      segments.push({ text: text.slice(start, index) }, { text: `@${mention.name}`, mention });
      start = nameStart + mention.name.length;
    }
  }
  return [...segments, { text: text.slice(start) }].filter((segment) => segment.text !== '');
}

/** Returns each of the `candidates` that `text` names, once. */
export function listMentions(text: string, candidates: Mention[]): Mention[] {
  const mentioned = new Set(
    splitAtMentions(text, candidates).flatMap(({ mention }) => mention ?? []),
  );
  return [...mentioned].map(({ id, name }) => ({ id, name }));
}
