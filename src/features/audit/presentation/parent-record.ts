import type { RecordReference } from '@/components';
import { type AuditEntry, EntityKind } from '@/core/api';

/** In order of preference. */
const PARENT_ENTITIES: EntityKind[] = ['lot', 'trip', 'device', 'plot'];

/** Returns the record that contains the entry's own, such as a stop's trip, when the diff names it. */
export function findParentRecord({ diff }: AuditEntry): RecordReference | undefined {
  const targetEntity = Object.values(EntityKind).find((kind) => kind === diff.targetType?.new);
  const entity = targetEntity ?? PARENT_ENTITIES.find((kind) => diff[`${kind}Id`]?.new);
  const recordId = diff[targetEntity ? 'targetId' : `${entity}Id`]?.new;
  return entity && typeof recordId === 'string' ? { entity, recordId } : undefined;
}
