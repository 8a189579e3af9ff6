import { AppState, type AppStateStatus } from 'react-native';

import {
  dismissFeedback,
  getSession,
  useCompanyStore,
  useConnectionStore,
  useSessionStore,
} from '@/store';

import { getApiUrl } from './api-interceptors';
import { probeServer } from './connectivity';
import { refreshCompaniesSilently, revokeEndedSessions, storeUser } from './session';
import { getProfile, type LiveEvent } from '../api';
import { emitLiveEvent, type LiveSocket, openLiveSocket } from '../live';
import { writeSender } from '../offline';
import {
  activateCache,
  cachePersister,
  getScope,
  invalidation,
  refetchEverything,
  refetchMatchingQueries,
} from '../queries';

const REFUSAL_CLOSE_CODES = [4401, 4403];
/** A reconnect and the socket's `ready` usually fall within this time and then share one refetch. */
export const RESYNC_DELAY_MS = 300;
const QUERY_RETRY_DELAY_MS = 3000;

function refreshProfile(): void {
  getProfile().then(storeUser, () => undefined);
}

/** Keeps the socket, the cache and the write queue in step with the session and the connection. */
export class Synchronizer {
  private socket: LiveSocket | undefined;
  private connectionKey: string | undefined;
  private resyncTimer: ReturnType<typeof setTimeout> | undefined;
  private queryRetryTimer: ReturnType<typeof setTimeout> | undefined;
  private wasInBackground = AppState.currentState === 'background';

  /** Resolves, once cached data is in memory, to the function that stops synchronizing. */
  async start(): Promise<() => void> {
    const appStateSubscription = AppState.addEventListener('change', (status) =>
      this.handleAppState(status),
    );
    const unsubscribers = [
      useSessionStore.subscribe(() => void this.followScope()),
      useCompanyStore.subscribe(() => void this.followScope()),
      useConnectionStore.subscribe(({ isOffline }, previous) => {
        if (!isOffline && previous.isOutageConfirmed) {
          this.resume();
        } else if (!isOffline && previous.isOffline) {
          this.scheduleQueryRetry();
        }
      }),
    ];
    await this.followScope();
    void revokeEndedSessions();
    return () => {
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.disconnect();
    };
  }

  /** Reconnects when the session or the selected company has changed. */
  private async followScope(): Promise<void> {
    const token = getSession()?.token;
    const scope = getScope();
    const connectionKey = `${token} ${scope?.companyId}`;
    if (connectionKey === this.connectionKey) {
      return;
    }
    this.connectionKey = connectionKey;
    this.disconnect();
    // Undo, or a confirmed dialog, would otherwise write as the next user or company.
    dismissFeedback();
    if (token && scope) {
      this.socket = openLiveSocket({
        apiUrl: getApiUrl(),
        credentials: { token, companyId: scope.companyId },
        onEvent: (event) => this.handleEvent(event),
        onClose: (code) => this.handleClose(code),
      });
      await activateCache(scope);
    }
    writeSender.retryNow();
    this.scheduleResync();
  }

  private disconnect(): void {
    this.socket?.close();
    this.socket = undefined;
    clearTimeout(this.resyncTimer);
    this.resyncTimer = undefined;
    clearTimeout(this.queryRetryTimer);
    this.queryRetryTimer = undefined;
    invalidation.reset();
    useConnectionStore.setState({ isLive: false });
  }

  /** iOS is `inactive` behind a system dialog, and the socket stays open then. */
  private handleAppState(status: AppStateStatus): void {
    if (status !== 'active') {
      this.wasInBackground ||= status === 'background';
      void cachePersister.flush();
    } else if (this.wasInBackground) {
      this.wasInBackground = false;
      this.resume();
    }
  }

  /** Follows an isolated failure. `resume` would repeat the failing request, and so itself, forever. */
  private scheduleQueryRetry(): void {
    this.queryRetryTimer ??= setTimeout(() => {
      this.queryRetryTimer = undefined;
      void refreshCompaniesSilently();
      void refetchMatchingQueries(
        ({ state }) => state.status === 'error' && state.fetchStatus === 'idle',
      );
    }, QUERY_RETRY_DELAY_MS);
  }

  /** Runs when the connection returns and when the app comes to the foreground. */
  private resume(): void {
    writeSender.retryNow();
    this.socket?.reconnect();
    this.scheduleResync();
    void revokeEndedSessions();
  }

  private scheduleResync(): void {
    this.resyncTimer ??= setTimeout(() => {
      this.resyncTimer = undefined;
      if (getSession()) {
        void refreshCompaniesSilently();
        void refetchEverything();
      }
    }, RESYNC_DELAY_MS);
  }

  private handleEvent(event: LiveEvent): void {
    if (event.type === 'ready' || event.type === 'resync') {
      useConnectionStore.setState({ isLive: true });
      this.scheduleResync();
    } else if (event.type === 'refresh') {
      invalidation.scheduleTopic(event.topic);
    } else if (event.type === 'change') {
      invalidation.scheduleTopic(event.entity, event.entityId);
      if (event.entity === 'company') {
        void refreshCompaniesSilently();
      } else if (event.entityId === getSession()?.user.id) {
        refreshProfile();
      }
    }
    emitLiveEvent(event);
  }

  private handleClose(code: number): void {
    useConnectionStore.setState({ isLive: false });
    // Either request reveals the cause: an ended session, an ended membership or an outage.
    void (REFUSAL_CLOSE_CODES.includes(code) ? refreshCompaniesSilently() : probeServer());
  }
}
