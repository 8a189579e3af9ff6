import { create } from 'zustand';

interface ConnectionState {
  /** True when the device has no network or the server does not answer. */
  isOffline: boolean;
  /** False while `isOffline` rests on one failed request, which may be that request's own fault. */
  isOutageConfirmed: boolean;
  /** True while the live socket is subscribed. */
  isLive: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  isOutageConfirmed: false,
  isLive: false,
}));

export function setOffline(isOffline: boolean): void {
  if (useConnectionStore.getState().isOffline !== isOffline) {
    useConnectionStore.setState({ isOffline, isOutageConfirmed: false });
  }
}

export function confirmOutage(): void {
  useConnectionStore.setState({ isOffline: true, isOutageConfirmed: true });
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

export function useIsLive(): boolean {
  return useConnectionStore((state) => state.isLive && !state.isOffline);
}
