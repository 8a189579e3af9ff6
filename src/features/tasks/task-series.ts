import { addDays, countDaysBetween } from '@/core/format';

/** The server's limit for one series. */
export const MAX_SERIES_LENGTH = 1000;

export interface Recurrence {
  plotIds: string[];
  dueDate: string;
  repeats: boolean;
  intervalDays: number | null;
  repeatUntil: string;
}

function countDueDates({ dueDate, repeats, intervalDays, repeatUntil }: Recurrence): number {
  return repeats && intervalDays
    ? Math.max(Math.floor(countDaysBetween(dueDate, repeatUntil) / intervalDays), 0) + 1
    : 1;
}

export function countOccurrences(recurrence: Recurrence): number {
  return countDueDates(recurrence) * Math.max(recurrence.plotIds.length, 1);
}

/** Returns every combination of due date and plot, by date. */
export function listOccurrences(
  recurrence: Recurrence,
): { dueDate: string; plotId: string | null }[] {
  const plotIds = recurrence.plotIds.length > 0 ? recurrence.plotIds : [null];
  const dueDates = Array.from({ length: countDueDates(recurrence) }, (_, index) =>
    addDays(recurrence.dueDate, index * (recurrence.intervalDays ?? 0)),
  );
  return dueDates.flatMap((dueDate) => plotIds.map((plotId) => ({ dueDate, plotId })));
}
