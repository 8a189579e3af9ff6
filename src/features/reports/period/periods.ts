import { addDays, type Formatter } from '@/core/format';
import { getAnniversary, getSeasonStart } from '@/features/vineyard';

/** Calendar dates in the company's time zone; both are included. */
export interface Period {
  from: string;
  to: string;
}

export type PeriodPreset =
  | 'today'
  | 'last7Days'
  | 'last30Days'
  | 'lastMonth'
  | 'thisYear'
  | 'lastYear'
  | 'thisSeason'
  | 'lastSeason';

export const YEAR_DAY_COUNT = 366;
const YEAR_START = '2000-01-01';

/** Returns the year that starts on `from`, without the days after `today`. */
export function getYearPeriod(from: string, today: string): Period {
  const lastDay = addDays(getAnniversary(from, Number(from.slice(0, 4)) + 1), -1);
  return { from, to: lastDay < today ? lastDay : today };
}

export function resolvePreset(
  preset: PeriodPreset,
  today: string,
  seasonStart = YEAR_START,
): Period {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'lastMonth': {
      const to = addDays(`${today.slice(0, 7)}-01`, -1);
      return { from: `${to.slice(0, 7)}-01`, to };
    }
    case 'thisYear':
      return resolvePreset('thisSeason', today);
    case 'lastYear':
      return resolvePreset('lastSeason', today);
    case 'thisSeason':
      return { from: getSeasonStart(seasonStart, today), to: today };
    case 'lastSeason':
      return resolvePreset(
        'thisSeason',
        addDays(getSeasonStart(seasonStart, today), -1),
        seasonStart,
      );
  }
}

export function formatPeriod({ from, to }: Period, formatter: Formatter): string {
  const lastDay = formatter.formatDate(to, 'medium');
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return from === to
    ? lastDay
    : `${formatter.formatDate(from, isSameYear ? 'short' : 'medium')} – ${lastDay}`;
}
