import { create } from 'zustand';

import { useConnectionStore } from '@/store';

import type { QueuedWrite } from './queued-write';
import type { WriteOutcome } from './write-sender';

const STALLED_FAILURE_COUNT = 5;
/** These statuses apply to every write of the user. */
const QUEUE_WIDE_STATUSES: unknown[] = [401, 429];

/** The failures of each write outside an outage, by write id. */
const useFailureCounts = create<ReadonlyMap<string, number>>(() => new Map());

export function countFailure({ id }: QueuedWrite, outcome: WriteOutcome): void {
  const failureCounts = new Map(useFailureCounts.getState());
  if (outcome.status !== 'deferred') {
    failureCounts.delete(id);
  } else if (
    !useConnectionStore.getState().isOutageConfirmed &&
    !QUEUE_WIDE_STATUSES.includes(outcome.error?.status)
  ) {
    failureCounts.set(id, (failureCounts.get(id) ?? 0) + 1);
  }
  useFailureCounts.setState(failureCounts, true);
}

/** True when `write` keeps failing although the server is up, as when a proxy drops it. */
export function isStalled(write: QueuedWrite): boolean {
  return (useFailureCounts.getState().get(write.id) ?? 0) >= STALLED_FAILURE_COUNT;
}

export function useIsStalled(write: QueuedWrite): boolean {
  return useFailureCounts(() => isStalled(write));
}
