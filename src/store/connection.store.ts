import { create } from 'zustand';

interface ConnectionState {
  /** True when the device has no network or the server does not answer. */
  isOffline: boolean;
  /** True while the live socket is subscribed. */
  isLive: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  isLive: false,
}));

export function setOffline(isOffline: boolean): void {
  if (useConnectionStore.getState().isOffline !== isOffline) {
    useConnectionStore.setState({ isOffline });
  }
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

export function useIsLive(): boolean {
  return useConnectionStore((state) => state.isLive && !state.isOffline);
}
