import { findSendableWrite, type Lane, LANES, type QueuedWrite } from './queued-write';
import type { WriteStorage } from './write-storage';
import { type ApiError, toApiError, UNREACHABLE_CODE } from '../api/api-error';

const MAX_SERVER_ERROR_COUNT = 5;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** After a 401 the write waits until its author has signed in again. */
const RETRYABLE_STATUSES = [401, 408, 429];

export type WriteOutcome =
  | { status: 'acknowledged'; response: unknown }
  | { status: 'refused'; error: ApiError }
  | { status: 'deferred'; error?: ApiError };

export interface WriteSenderDependencies {
  storage: WriteStorage;
  getUserId(): string | undefined;
  /** Must read the session synchronously, so that it is the one that `getUserId` reported. */
  sendWrite(write: QueuedWrite): Promise<unknown>;
  /** Stores the response durably. The write is removed only afterwards. */
  acknowledgeWrite(write: QueuedWrite, response: unknown): Promise<void>;
  isStalled(write: QueuedWrite): boolean;
}

interface LaneState {
  isSending: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  /** Set when the connection returns during an attempt, whose failure then needs no backoff. */
  shouldSkipBackoff?: boolean;
}

function isRetryable(error: ApiError): boolean {
  return (
    error.code === UNREACHABLE_CODE ||
    error.status > 500 ||
    RETRYABLE_STATUSES.includes(error.status)
  );
}

/**
 * Sends the signed-in user's writes, oldest first. A write keeps its idempotency key across
 * attempts and restarts, so that the server applies it once.
 */
export class WriteSender {
  private readonly lanes = new Map<Lane, LaneState>(
    LANES.map((lane) => [lane, { isSending: false, failureCount: 0 }]),
  );
  private readonly listeners = new Set<(write: QueuedWrite, outcome: WriteOutcome) => void>();
  private isRunning = false;

  constructor(private readonly dependencies: WriteSenderDependencies) {}

  /** Sends now and whenever the storage changes. Returns the function that stops sending. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribe = this.dependencies.storage.state.subscribe(() => this.drainLanes());
    this.retryNow();
    return () => {
      this.isRunning = false;
      unsubscribe();
      this.lanes.forEach((state) => clearTimeout(state.retryTimer));
    };
  }

  /** Ends any backoff, as when the connection returns. */
  retryNow(): void {
    for (const state of this.lanes.values()) {
      clearTimeout(state.retryTimer);
      state.retryTimer = undefined;
      state.shouldSkipBackoff = true;
    }
    this.drainLanes();
  }

  /** Reports the outcome of every attempt. Returns the function that unsubscribes. */
  subscribe(listener: (write: QueuedWrite, outcome: WriteOutcome) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private drainLanes(): void {
    this.lanes.forEach((state, lane) => void this.sendNextWrite(lane, state));
  }

  private async sendNextWrite(lane: Lane, state: LaneState): Promise<void> {
    if (!this.isRunning || state.isSending || state.retryTimer) {
      return;
    }
    const { storage, getUserId, isStalled } = this.dependencies;
    const userId = getUserId();
    const write = findSendableWrite(
      storage.writes.filter((queued) => queued.userId === userId),
      lane,
      isStalled,
    );
    if (!write) {
      return;
    }

    state.isSending = true;
    state.shouldSkipBackoff = false;
    let outcome: WriteOutcome;
    try {
      outcome = await this.attemptWrite(write);
      state.failureCount = 0;
    } catch (cause) {
      const error = toApiError(cause);
      outcome = { status: 'deferred', error };
      this.scheduleRetry(state, error.retryAfterMs);
    }
    state.isSending = false;
    this.listeners.forEach((listener) => listener(write, outcome));
    this.drainLanes();
  }

  /** Rejects when the write must be sent again, also after a failure of local storage. */
  private async attemptWrite(write: QueuedWrite): Promise<WriteOutcome> {
    const { storage, sendWrite, acknowledgeWrite } = this.dependencies;
    let response: unknown;
    try {
      response = await sendWrite(write);
    } catch (error) {
      return this.recordFailure(write, toApiError(error));
    }
    await acknowledgeWrite(write, response);
    await storage.remove(write.id);
    return { status: 'acknowledged', response };
  }

  private async recordFailure(write: QueuedWrite, error: ApiError): Promise<WriteOutcome> {
    const { storage } = this.dependencies;
    if (isRetryable(error)) {
      if (error.code === UNREACHABLE_CODE && !write.madeOffline) {
        await storage.update(write.id, { madeOffline: true });
      }
      throw error;
    }
    const serverErrorCount = write.serverErrorCount + 1;
    if (error.status === 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await storage.update(write.id, { serverErrorCount });
      throw error;
    }
    const { status, code, fieldErrors } = error;
    await storage.update(write.id, { refusal: { status, code, fieldErrors } });
    return { status: 'refused', error };
  }

  private scheduleRetry(state: LaneState, retryAfterMs: number): void {
    if (!this.isRunning) {
      return;
    }
    const backoffMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** state.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    const jitteredMs = state.shouldSkipBackoff ? 0 : backoffMs * (0.5 + Math.random() / 2);
    state.failureCount += 1;
    state.retryTimer = setTimeout(
      () => {
        state.retryTimer = undefined;
        this.drainLanes();
      },
      Math.max(jitteredMs, retryAfterMs),
    );
  }
}
