import NetInfo from '@react-native-community/netinfo';

import { confirmOutage, useConnectionStore } from '@/store';

import { getReadiness } from '../api';

const PROBE_INTERVAL_MS = 2000;
const PROBE_TIMEOUT_MS = 8000;

/** Asks the server whether it is up. The API interceptors record the outcome. */
export async function probeServer(): Promise<void> {
  await getReadiness({ timeout: PROBE_TIMEOUT_MS }).catch(() => {
    if (useConnectionStore.getState().isOffline) {
      confirmOutage();
    }
  });
}

/**
 * Goes offline when the device loses its network, and probes the server until it answers again.
 * Returns the function that stops monitoring.
 */
export function monitorConnectivity(): () => void {
  // Only the Headland server matters, so NetInfo must not poll its third-party reachability URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      confirmOutage();
    } else if (useConnectionStore.getState().isOffline) {
      void probeServer();
    }
  });

  let isProbing = false;
  const timer = setInterval(async () => {
    if (useConnectionStore.getState().isOffline && !isProbing) {
      isProbing = true;
      await probeServer();
      isProbing = false;
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
