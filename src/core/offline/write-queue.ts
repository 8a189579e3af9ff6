import { randomUUID } from 'expo-crypto';

import { useConnectionStore } from '@/store';

import {
  type AnyMutation,
  findMutation,
  type Identified,
  type MutationDefinition,
} from './mutations';
import { getOwnWrites, writeStorage } from './pending-writes';
import {
  findBlockedWrites,
  findDependents,
  type QueuedWrite,
  refersToCreate,
} from './queued-write';
import type { WriteOutcome } from './write-sender';
import { writeSender } from './write-transport';
import { ApiError } from '../api';
import { cachePersister } from '../queries/cache-persistence';
import { getScope, type Scope } from '../queries/query-client';

/** How long a form waits for the server before it treats its write as queued. */
const ANSWER_TIMEOUT_MS = 5000;

export interface WriteRequest<Input> {
  recordId: string;
  input: Input;
  /** The record's name, for the list of pending changes. */
  label: string;
}

export function generateId(): string {
  return randomUUID();
}

/** Runs `persist`; when storage is full, sacrifices the query cache and runs it once more. */
async function persistWithPriority(persist: () => Promise<void>): Promise<void> {
  try {
    await persist().catch(() => cachePersister.clearStorage().then(persist));
  } catch (error) {
    throw new ApiError({ status: 0, code: 'storage_failed', fieldErrors: [] }, String(error));
  }
}

function appendWrite(
  id: string,
  mutation: AnyMutation,
  request: WriteRequest<unknown>,
  scope: Scope | null,
): Promise<void> {
  if (!scope) {
    throw new Error(`mutation ${mutation.name} requires a signed-in user and a selected company`);
  }
  const write: Omit<QueuedWrite, 'sequence'> = {
    formatVersion: 1,
    id,
    idempotencyKey: id,
    userId: scope.userId,
    companyId: scope.companyId,
    mutationName: mutation.name,
    lane: mutation.lane ?? 'records',
    entity: mutation.entity,
    recordId: request.recordId,
    isCreate: Boolean(mutation.buildRecord),
    batchRecordIds: mutation.listBatchRecordIds?.(request.input),
    prerequisiteNames: mutation.prerequisiteNames ?? [],
    // The round trip drops `undefined` fields, so the write behaves the same after a restart.
    input: JSON.parse(JSON.stringify(request.input)),
    label: request.label,
    occurredAt: Date.now(),
    madeOffline: useConnectionStore.getState().isOffline,
    serverErrorCount: 0,
    refusal: null,
  };
  return persistWithPriority(() => writeStorage.append(write));
}

/** Resolves once the write is stored on the device. Components use `useWrite` instead. */
export async function enqueueWrite<Item extends Identified, Input>(
  mutation: MutationDefinition<Item, Input>,
  request: WriteRequest<Input>,
  scope = getScope(),
): Promise<void> {
  await appendWrite(generateId(), mutation, request, scope);
}

function isBlockedByRefusal(id: string): boolean {
  return findBlockedWrites(getOwnWrites()).some((write) => write.id === id);
}

/** Runs `queueWrite` and returns the first outcome of the write `id`; offline, that is `deferred`. */
async function waitForOutcome(id: string, queueWrite: () => Promise<void>): Promise<WriteOutcome> {
  let stopWaiting = () => {};
  const outcome = new Promise<WriteOutcome>((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'deferred' }), ANSWER_TIMEOUT_MS);
    const unsubscribe = writeSender.subscribe(
      (write, result) => write.id === id && resolve(result),
    );
    stopWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  try {
    await queueWrite();
    const isDeferred = useConnectionStore.getState().isOffline || isBlockedByRefusal(id);
    return isDeferred ? { status: 'deferred' } : await outcome;
  } finally {
    stopWaiting();
  }
}

/**
 * Merges the corrected fields into every write in `writes`, so that a waiting edit cannot restore
 * a refused value. The refused write comes first and is released last.
 */
async function amendWrites(
  writes: QueuedWrite[],
  { input, label }: WriteRequest<unknown>,
): Promise<void> {
  for (const write of [...writes].reverse()) {
    const amendedJson = JSON.stringify(Object.assign({}, write.input, input));
    const idempotencyKey =
      amendedJson === JSON.stringify(write.input) ? write.idempotencyKey : generateId();
    await persistWithPriority(() =>
      writeStorage.update(write.id, {
        input: JSON.parse(amendedJson),
        label,
        idempotencyKey,
        refusal: null,
        serverErrorCount: 0,
      }),
    );
  }
}

/**
 * Queues a form's write and, when online, waits for the answer. A refusal rejects and leaves
 * nothing new in the queue, because the form still holds the input.
 */
export async function submitWrite<Item extends Identified, Input>(
  mutation: MutationDefinition<Item, Input>,
  request: WriteRequest<Input>,
): Promise<'acknowledged' | 'deferred' | 'blocked'> {
  const amendable = getOwnWrites().filter(
    (write) =>
      write.recordId === request.recordId && mutation.amendedNames?.includes(write.mutationName),
  );
  const refused = amendable.find((write) => write.refusal);
  const id = refused?.id ?? generateId();

  const outcome = await waitForOutcome(id, () =>
    refused
      ? amendWrites(amendable.slice(amendable.indexOf(refused)), request)
      : appendWrite(id, mutation, request, getScope()),
  );
  if (outcome.status === 'refused') {
    if (!refused) {
      await writeStorage.remove(id);
    }
    throw outcome.error;
  }
  return isBlockedByRefusal(id) ? 'blocked' : outcome.status;
}

export function retryWrite(write: QueuedWrite): Promise<void> {
  return writeStorage.update(write.id, { refusal: null, serverErrorCount: 0 });
}

/** Returns the writes that cannot succeed once `write` is discarded. */
export function findOrphanedWrites(write: QueuedWrite): QueuedWrite[] {
  return findDependents(
    getOwnWrites().filter(({ id }) => id !== write.id),
    [write],
    refersToCreate,
  );
}

export async function discardWrite(write: QueuedWrite): Promise<void> {
  // Newest first, so that no dependent becomes sendable in between.
  for (const discarded of [write, ...findOrphanedWrites(write)].reverse()) {
    await writeStorage.remove(discarded.id);
    findMutation(discarded.mutationName)?.releaseInput?.(discarded.input);
  }
}
