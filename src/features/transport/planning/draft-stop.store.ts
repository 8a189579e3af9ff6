import { create } from 'zustand';

import type { Coordinate } from '@/platform';

import type { PlannedStop } from '../trips/unsent-records';

export interface DraftStopRequest {
  /** Absent for a new stop. */
  stop?: PlannedStop;
  /** The trip's stops, near which the map opens. */
  tripStops: Coordinate[];
  /** The trip's customer, for its first stop. */
  defaultCustomerId: string | null;
  onSave(stop: PlannedStop): void;
}

/** Links the stop form to the unsaved trip beneath it, since route parameters hold only strings. */
export const useDraftStopStore = create<{ request: DraftStopRequest | null }>(() => ({
  request: null,
}));
