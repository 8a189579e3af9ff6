import type { EntityKind, ListAuditEntriesParams } from '@/core/api';
import type { Period } from '@/features/reports';

export interface AuditFilter {
  period: Period | null;
  entity: EntityKind | null;
  userId: string | null;
}

export const NO_FILTER: AuditFilter = { period: null, entity: null, userId: null };

export function buildAuditParams({ period, entity, userId }: AuditFilter): ListAuditEntriesParams {
  return { ...period, entity: entity ?? undefined, userId: userId ?? undefined };
}
