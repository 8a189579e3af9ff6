import type { WaterDay } from '@/core/api';
import { addDays, countDaysBetween } from '@/core/format';

/** Returns one entry per calendar day, so that a day without weather is a gap in the chart. */
export function listCalendarDays(days: WaterDay[]) {
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (!firstDay || !lastDay) {
    return [];
  }
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return Array.from({ length: countDaysBetween(firstDay.date, lastDay.date) + 1 }, (_, index) => {
    const date = addDays(firstDay.date, index);
    return daysByDate.get(date) ?? { date, deficitMm: null };
  });
}
