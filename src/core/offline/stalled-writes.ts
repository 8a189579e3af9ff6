import { create } from 'zustand';

import { useConnectionStore } from '@/store';

import type { Lane, QueuedWrite } from './queued-write';
import { writeSender } from './write-transport';

const STALLED_FAILURE_COUNT = 5;

/** The write that each lane is retrying, and its failures outside an outage. */
const useFailureStore = create<Partial<Record<Lane, { writeId: string; count: number }>>>(
  () => ({}),
);

writeSender.subscribe(({ id, lane }, outcome) => {
  if (outcome.status !== 'deferred') {
    useFailureStore.setState({ [lane]: undefined });
  } else if (!useConnectionStore.getState().isOutageConfirmed) {
    const previous = useFailureStore.getState()[lane];
    const count = previous?.writeId === id ? previous.count + 1 : 1;
    useFailureStore.setState({ [lane]: { writeId: id, count } });
  }
});

/** True when `write` holds up its lane although the server is up, as when a proxy drops it. */
export function useIsStalled({ id, lane }: QueuedWrite): boolean {
  return useFailureStore(
    ({ [lane]: failures }) => failures?.writeId === id && failures.count >= STALLED_FAILURE_COUNT,
  );
}
