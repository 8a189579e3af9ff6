/** Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so no device time zone can shift a day. */

const DAY_MS = 86_400_000;

export function toUtcMidnight(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(toUtcMidnight(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `later` is after `earlier`. */
export function countDaysBetween(earlier: string, later: string): number {
  return (toUtcMidnight(later) - toUtcMidnight(earlier)) / DAY_MS;
}
