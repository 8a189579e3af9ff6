import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Scope } from '@/core/queries';
import type { LocationFix } from '@/platform';

const STORAGE_KEY = 'trackedTrip';

/** The trip for which the driver turned on location sharing on this device. */
export interface TrackedTrip extends Scope {
  recordId: string;
  label: string;
  /** Earlier fixes, which providers replay from their cache, are dropped. */
  trackedSince: number;
  /** The value that was last queued for the server. */
  locationAvailable: boolean;
  /** True from sign-out until the user's trips have loaded again, since the trip may have ended. */
  isSuspended: boolean;
  lastSample: LocationFix | null;
  /** Samples that are not yet in the write queue. */
  bufferedSamples: LocationFix[];
}

interface SharingState {
  trackedTrip: TrackedTrip | null;
  /** `null` until tracking has been started or stopped in this process. */
  isTracking: boolean | null;
}

export const useSharingStore = create<SharingState>(() => ({
  trackedTrip: null,
  isTracking: null,
}));

export async function loadTrackedTrip(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  useSharingStore.setState({ trackedTrip: json ? JSON.parse(json) : null, isTracking: null });
}

export function storeTrackedTrip(trackedTrip: TrackedTrip | null): Promise<void> {
  useSharingStore.setState({ trackedTrip });
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(trackedTrip));
}

export function useIsSharingLocation(tripId: string): boolean {
  return useSharingStore(
    ({ trackedTrip, isTracking }) => isTracking === true && trackedTrip?.recordId === tripId,
  );
}
