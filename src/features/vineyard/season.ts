/** A season lasts one year and starts on each anniversary of the plot's `seasonStart`. */

import type { PhenologyRecord, Plot } from '@/core/api';
import { addDays } from '@/core/format';

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** The anniversary of 29 February in a common year is 28 February. */
export function getAnniversary(date: string, year: number): string {
  return date.endsWith('02-29') ? addDays(`${year}-03-01`, -1) : `${year}${date.slice(4)}`;
}

/** Returns the first day of the season that contains `date`. */
export function getSeasonStart(seasonStart: string, date: string): string {
  const anniversary = getAnniversary(seasonStart, getYear(date));
  return anniversary <= date ? anniversary : getAnniversary(seasonStart, getYear(date) - 1);
}

export function getDefaultSeasonStart(lat: number, today: string): string {
  return getSeasonStart(lat < 0 ? '2000-07-01' : '2000-01-01', today);
}

/** Returns "2026", or "2026–27" for a season whose summer falls in the next calendar year. */
export function formatSeason(firstDay: string, yearOffset = 0): string {
  const year = getYear(firstDay) + yearOffset;
  return firstDay.slice(5) < '06-01' ? String(year) : `${year}–${String(year + 1).slice(2)}`;
}

/** Orders records as the server does: by observation date, then by when they were saved. */
export function compareLatestFirst(left: PhenologyRecord, right: PhenologyRecord): number {
  return Date.parse(right.date) - Date.parse(left.date) || right.recordedAt - left.recordedAt;
}

/** Returns the records of the season that contains `date`, latest first. */
export function listSeasonRecords(
  records: PhenologyRecord[],
  { seasonStart }: Pick<Plot, 'seasonStart'>,
  date: string,
): PhenologyRecord[] {
  const firstDay = getSeasonStart(seasonStart, date);
  return records
    .filter((record) => !record.deleted && getSeasonStart(seasonStart, record.date) === firstDay)
    .sort(compareLatestFirst);
}
