import type { RecordReference } from '@/components';
import { type AuditEntry, type Diff, EntityKind } from '@/core/api';
import type { Formatter } from '@/core/format';

import { getRecordName } from './labels';

/** In order of preference. */
const PARENT_ENTITIES: EntityKind[] = ['lot', 'trip', 'device', 'plot'];

export interface ParentRecord extends RecordReference {
  name: string;
  /** True when the entry's own label already names the parent, as that of a comment does. */
  isInLabel: boolean;
}

function findReferenceInDiff(diff: Diff): RecordReference | undefined {
  const targetEntity = Object.values(EntityKind).find((kind) => kind === diff.targetType?.new);
  const entity = targetEntity ?? PARENT_ENTITIES.find((kind) => diff[`${kind}Id`]?.new);
  const recordId = diff[targetEntity ? 'targetId' : `${entity}Id`]?.new;
  return entity && typeof recordId === 'string' ? { entity, recordId } : undefined;
}

/**
 * Returns the record that contains the entry's own, such as a stop's trip. Entries are never
 * migrated, so for one without `parentId` only the diff can name it.
 */
export function findParentRecord(
  entry: AuditEntry,
  formatter: Formatter,
): ParentRecord | undefined {
  const { parentEntity, parentId, diff, names, label } = entry;
  const reference =
    parentEntity && parentId
      ? { entity: parentEntity, recordId: parentId }
      : findReferenceInDiff(diff);
  if (!reference) {
    return undefined;
  }
  const parentLabel = names[reference.recordId];
  return {
    ...reference,
    name: getRecordName(reference.recordId, entry, formatter),
    isInLabel: parentLabel !== undefined && label.includes(parentLabel),
  };
}
