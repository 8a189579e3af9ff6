import type { NewStopReport, NewStopResult } from '@/core/api';
import type { QueuedWrite } from '@/core/offline';

import { applyStopResult, NO_PROGRESS, type StopProgress } from '../trips/trip-state';
import { stopMutations, type StopResultInput, tripMutations } from '../trips/trips.mutations';

const { start, finish, reportLocation, sendPositions } = tripMutations;
const DRIVING_MUTATION_NAMES = [start, stopMutations.recordResult, reportLocation, finish].map(
  ({ name }) => name,
);

export function isDrivingWrite({ mutationName }: QueuedWrite): boolean {
  return DRIVING_MUTATION_NAMES.includes(mutationName);
}

/** Returns the writes that a report replaces. Without its Start, a trip accepts no positions. */
export function listReplacedWrites(tripWrites: QueuedWrite[]): QueuedWrite[] {
  const hasUnsentStart = tripWrites.some(({ mutationName }) => mutationName === start.name);
  return tripWrites.filter(
    (write) =>
      isDrivingWrite(write) || (hasUnsentStart && write.mutationName === sendPositions.name),
  );
}

function collectResults(tripWrites: QueuedWrite[]): NewStopResult[] {
  const progressByStopId = new Map<string, StopProgress>();
  for (const { mutationName, input, occurredAt } of tripWrites) {
    if (mutationName === stopMutations.recordResult.name) {
      const { stopId, ...change } = input as StopResultInput;
      const progress = progressByStopId.get(stopId) ?? NO_PROGRESS;
      progressByStopId.set(stopId, applyStopResult(progress, change, occurredAt));
    }
  }
  return [...progressByStopId].flatMap(([stopId, { completedAt, ...progress }]) =>
    completedAt === null ? [] : [{ stopId, completedAt, ...progress }],
  );
}

/**
 * Builds a report from the queue alone, because a reassigned trip has left the driver's cache.
 * Returns `null` when no stop has a result.
 */
export function buildStopReport(
  refusedWrite: QueuedWrite,
  tripWrites: QueuedWrite[],
): NewStopReport | null {
  const results = collectResults(tripWrites);
  if (results.length === 0) {
    return null;
  }
  const findInstant = (name: string) =>
    tripWrites.find(({ mutationName }) => mutationName === name)?.occurredAt;
  return {
    tripId: refusedWrite.recordId,
    refusalCode: refusedWrite.refusal?.code,
    startedAt: findInstant(start.name),
    endedAt: findInstant(finish.name),
    results,
  };
}
