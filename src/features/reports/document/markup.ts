/** HTML that is safe to insert into a document. `markup` creates it. */
export interface Markup {
  readonly source: string;
}

/** Strings and numbers are escaped; `false`, `null` and `undefined` render nothing. */
export type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (content === false || content === null || content === undefined) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(renderContent).join('');
  }
  return typeof content === 'object'
    ? content.source
    : String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag for HTML that escapes every interpolated value except other `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  };
}
