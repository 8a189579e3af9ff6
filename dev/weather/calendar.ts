/** A calendar day as the number of days since 1970-01-01. */
export type DayNumber = number;

const MILLISECONDS_PER_DAY = 86_400_000;

export function getDayNumber(milliseconds: number): DayNumber {
  return Math.floor(milliseconds / MILLISECONDS_PER_DAY);
}

export function formatDay(day: DayNumber): string {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `undefined` unless `text` is an existing date in the form YYYY-MM-DD. */
export function parseDay(text: string): DayNumber | undefined {
  const day = getDayNumber(Date.parse(`${text}T00:00:00Z`));
  return Number.isFinite(day) && formatDay(day) === text ? day : undefined;
}

/** Returns the nautical time zone of `longitude`. IANA's Etc names invert the offset's sign. */
export function getNauticalTimeZone(longitude: number): string {
  const offsetHours = Math.round(longitude / 15);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Throws a `RangeError` for an unknown `timeZone`. */
export function getUtcOffsetSeconds(timeZone: string, now: number): number {
  const localTime = new Date(now).toLocaleString('sv-SE', { timeZone });
  return Date.parse(`${localTime}Z`) / 1000 - Math.floor(now / 1000);
}
