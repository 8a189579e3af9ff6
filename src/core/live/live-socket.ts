import '../polyfills';

import ReconnectingWebSocket from 'partysocket/ws';

import type { LiveCredentials, LiveEvent } from '../api';

/** The server sends a heartbeat every 30 seconds. */
const HEARTBEAT_TIMEOUT_MS = 45_000;

interface LiveSocketOptions {
  apiUrl: string;
  credentials: LiveCredentials;
  onEvent(event: LiveEvent): void;
  /** `code` is 4000 plus the HTTP status when the server refused the credentials. */
  onClose(code: number): void;
}

export interface LiveSocket {
  /** Replaces the connection at once, without waiting for a backoff. */
  reconnect(): void;
  close(): void;
}

export function openLiveSocket({
  apiUrl,
  credentials,
  onEvent,
  onClose,
}: LiveSocketOptions): LiveSocket {
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = createConnection();

  function createConnection(): ReconnectingWebSocket {
    const connection = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, [], {
      minReconnectionDelay: 1000 + Math.random() * 1000,
      reconnectionDelayGrowFactor: 2,
      maxReconnectionDelay: 30_000,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
    });
    connection.onopen = () => {
      connection.send(JSON.stringify(credentials));
      expectHeartbeat();
    };
    connection.onmessage = ({ data }) => {
      expectHeartbeat();
      onEvent(JSON.parse(data));
    };
    connection.onclose = ({ code }) => {
      clearTimeout(heartbeatTimer);
      onClose(code);
    };
    return connection;
  }

  function expectHeartbeat(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => socket.reconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  function close(): void {
    clearTimeout(heartbeatTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  return {
    close,
    reconnect() {
      close();
      socket = createConnection();
    },
  };
}
