import { ApiError, UNREACHABLE_CODE } from '@/core/api';
import { getOwnWrites, type QueuedWrite, writeStorage } from '@/core/offline';

const QUEUE_TIMEOUT_MS = 20_000;

export function listQueuedEdits(pageId: string): QueuedWrite[] {
  return getOwnWrites().filter(({ recordId }) => recordId === pageId);
}

/**
 * Resolves once the server has stored every queued write to `pageId`. Rejects with an `ApiError`
 * when one is refused or the timeout elapses.
 */
export function waitForQueuedEdits(pageId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = writeStorage.state.subscribe(checkQueue);
    const timer = setTimeout(() => {
      stopWaiting();
      reject(new ApiError({ status: 0, code: UNREACHABLE_CODE, fieldErrors: [] }));
    }, QUEUE_TIMEOUT_MS);

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
    }

    function checkQueue(): void {
      const writes = listQueuedEdits(pageId);
      const refusal = writes.find((write) => write.refusal)?.refusal;
      if (refusal) {
        stopWaiting();
        reject(new ApiError(refusal));
      } else if (writes.length === 0) {
        stopWaiting();
        resolve();
      }
    }

    checkQueue();
  });
}
