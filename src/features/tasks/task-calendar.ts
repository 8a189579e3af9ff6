import { addDays, toUtcMidnight } from '@/core/format';

export type CalendarMode = 'week' | 'month';

export interface DateRange {
  from: string;
  to: string;
}

export function getMonthRange(date: string): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

/** Returns the weeks that a calendar shows for `date`. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(
  date: string,
  mode: CalendarMode,
  firstWeekday: number,
): string[][] {
  const { from, to } = mode === 'month' ? getMonthRange(date) : { from: date, to: date };
  const leadingDayCount = (new Date(toUtcMidnight(from)).getUTCDay() - firstWeekday + 7) % 7;
  const weeks: string[][] = [];
  for (
    let weekStart = addDays(from, -leadingDayCount);
    weekStart <= to;
    weekStart = addDays(weekStart, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (_, index) => addDays(weekStart, index)));
  }
  return weeks;
}

/** Returns the day to select one week or month before (-1) or after (1) `date`. */
export function shiftPeriod(date: string, mode: CalendarMode, direction: -1 | 1): string {
  if (mode === 'week') {
    return addDays(date, 7 * direction);
  }
  const { from, to } = getMonthRange(date);
  return getMonthRange(addDays(direction === 1 ? to : from, direction)).from;
}
