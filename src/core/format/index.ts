export * from './calendar-date';
export * from './formatter';
export * from './search';
export * from './use-formatter';

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
