import type { EntityKind, ListAuditEntriesParams } from '@/core/api';
import { addDays } from '@/core/format';

/** The number of days in each preset period, today included. */
export const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };

export type PresetPeriod = keyof typeof PRESET_DAY_COUNTS;

/** Inclusive calendar dates in the company's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export type Period = PresetPeriod | DateRange;

export interface AuditFilter {
  period: Period | null;
  entity: EntityKind | null;
  userId: string | null;
}

export const NO_FILTER: AuditFilter = { period: null, entity: null, userId: null };

export function buildAuditParams(
  { period, entity, userId }: AuditFilter,
  today: string,
): ListAuditEntriesParams {
  const bounds =
    typeof period === 'string' ? { from: addDays(today, 1 - PRESET_DAY_COUNTS[period]) } : period;
  return { ...bounds, entity: entity ?? undefined, userId: userId ?? undefined };
}
