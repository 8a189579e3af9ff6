import type { NewStopReport, NewStopResult, Trip } from '@/core/api';
import type { QueuedWrite } from '@/core/offline';
import { findCachedRecord } from '@/core/queries';

import {
  applyStopResult,
  getReopenedStatus,
  NO_PROGRESS,
  type StopProgress,
} from '../trips/trip-state';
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

/**
 * Returns what the server accepted before the refusal. A report repeats it, because applying a
 * result replaces all of a stop's progress. A stored failure is omitted: it can come from an abort.
 */
function getAcceptedProgress(tripId: string, stopId: string): StopProgress {
  const stop = findCachedRecord<Trip>('trip', tripId)?.record.stops.find(({ id }) => id === stopId);
  if (!stop) {
    return NO_PROGRESS;
  }
  const isDelivered = stop.status === 'delivered';
  return {
    status: isDelivered ? 'delivered' : getReopenedStatus(stop),
    failReason: null,
    recipientName: stop.recipientName,
    arrivedAt: stop.arrivedAt,
    completedAt: isDelivered ? stop.completedAt : null,
  };
}

function collectResults(tripWrites: QueuedWrite[]): NewStopResult[] {
  const progressByStopId = new Map<string, StopProgress>();
  for (const { mutationName, recordId, input, occurredAt } of tripWrites) {
    if (mutationName === stopMutations.recordResult.name) {
      const { stopId, ...change } = input as StopResultInput;
      const progress = progressByStopId.get(stopId) ?? getAcceptedProgress(recordId, stopId);
      progressByStopId.set(stopId, applyStopResult(progress, change, occurredAt));
    }
  }
  return [...progressByStopId].flatMap(([stopId, { completedAt, ...progress }]) =>
    completedAt === null ? [] : [{ stopId, completedAt, ...progress }],
  );
}

/**
 * Builds a report of the stops in `tripWrites`, also when a reassigned trip has left the cache.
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
