import type { NewPosition, NewStopReport, NewStopResult, Trip } from '@/core/api';
import type { QueuedWrite } from '@/core/offline';
import { findCachedRecord } from '@/core/queries';

import {
  applyStopResult,
  getReopenedStatus,
  NO_PROGRESS,
  type StopProgress,
} from '../trips/trip-state';
import { stopMutations, type StopResultInput, tripMutations } from '../trips/trips.mutations';

/** The server's limit for one report. */
const MAX_POSITION_COUNT = 5000;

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

/** Returns the stops to which `tripWrites` give a result. */
export function collectResults(tripWrites: QueuedWrite[]): NewStopResult[] {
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

/** A longer track is downsampled evenly. */
function collectPositions(tripWrites: QueuedWrite[]): NewPosition[] {
  const positions = listReplacedWrites(tripWrites)
    .filter(({ mutationName }) => mutationName === sendPositions.name)
    .flatMap(({ input }) => input as NewPosition[]);
  const stride = Math.ceil(positions.length / MAX_POSITION_COUNT);
  return positions.filter((_, index) => index % stride === 0);
}

/** Builds a report from `tripWrites` alone, since a reassigned trip has left the cache. */
export function buildStopReport(
  refusedWrite: QueuedWrite,
  tripWrites: QueuedWrite[],
): NewStopReport {
  const findInstant = (name: string) =>
    tripWrites.find(({ mutationName }) => mutationName === name)?.occurredAt;
  return {
    tripId: refusedWrite.recordId,
    refusalCode: refusedWrite.refusal?.code,
    startedAt: findInstant(start.name),
    endedAt: findInstant(finish.name),
    results: collectResults(tripWrites),
    positions: collectPositions(tripWrites),
  };
}
