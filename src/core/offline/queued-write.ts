import type { EntityKind, Refusal } from '../api';

/** Each lane sends one write at a time, so photos and positions never delay records. */
export const LANES = ['records', 'photos', 'positions'] as const;
export type Lane = (typeof LANES)[number];

/** The stored form of a write. Later releases must read every `formatVersion` ever stored. */
export interface QueuedWrite {
  formatVersion: 1;
  id: string;
  sequence: number;
  idempotencyKey: string;
  userId: string;
  companyId: string;
  /** The `name` of its mutation definition. */
  mutationName: string;
  lane: Lane;
  entity: EntityKind;
  recordId: string;
  isCreate: boolean;
  /** The records that a batch creates; `recordId` then identifies the batch. */
  batchRecordIds?: string[];
  /** Names of mutations in other lanes that must first be sent for the same record. */
  prerequisiteNames: string[];
  input: unknown;
  /** The record's name, for the list of pending changes. */
  label: string;
  occurredAt: number;
  madeOffline: boolean;
  serverErrorCount: number;
  refusal: Refusal | null;
}

function containsValue(input: unknown, value: string): boolean {
  if (typeof input === 'object' && input !== null) {
    return Object.values(input).some((field) => containsValue(field, value));
  }
  return input === value;
}

export function listRecordIds(write: QueuedWrite): string[] {
  return [write.recordId, ...(write.batchRecordIds ?? [])];
}

/** True when `later` cannot succeed without a record that `earlier` creates. */
export function refersToCreate(later: QueuedWrite, earlier: QueuedWrite): boolean {
  return (
    earlier.isCreate &&
    listRecordIds(earlier).some((id) => later.recordId === id || containsValue(later.input, id))
  );
}

function dependsOn(later: QueuedWrite, earlier: QueuedWrite): boolean {
  if (earlier.sequence >= later.sequence) {
    return false;
  }
  const isOrdered =
    (later.lane === 'records' && earlier.lane === 'records') ||
    later.prerequisiteNames.includes(earlier.mutationName);
  return (isOrdered && later.recordId === earlier.recordId) || refersToCreate(later, earlier);
}

/**
 * Returns the oldest write of `lane` that is not refused and depends on no unsent write. A stalled
 * write comes last, so that it delays only the writes that depend on it.
 */
export function findSendableWrite(
  writes: QueuedWrite[],
  lane: Lane,
  isStalled: (write: QueuedWrite) => boolean,
): QueuedWrite | undefined {
  const isSendable = (write: QueuedWrite) =>
    write.lane === lane && !write.refusal && !writes.some((earlier) => dependsOn(write, earlier));
  return writes.find((write) => !isStalled(write) && isSendable(write)) ?? writes.find(isSendable);
}

/** Returns the writes that are linked to one of `roots` by `isLinked`, directly or through others. */
export function findDependents(
  writes: QueuedWrite[],
  roots: QueuedWrite[],
  isLinked: (later: QueuedWrite, earlier: QueuedWrite) => boolean,
): QueuedWrite[] {
  const linkedWrites = [...roots];
  for (const write of writes) {
    if (!roots.includes(write) && linkedWrites.some((earlier) => isLinked(write, earlier))) {
      linkedWrites.push(write);
    }
  }
  return linkedWrites.slice(roots.length);
}

/** Returns the writes that cannot be sent until the user resolves a refused write. */
export function findBlockedWrites(writes: QueuedWrite[]): QueuedWrite[] {
  const refusedWrites = writes.filter((write) => write.refusal);
  return findDependents(writes, refusedWrites, dependsOn);
}
