import type { LocationFix } from '@/platform';

import { getDistanceM } from '../geo/distance';

const SAMPLE_INTERVAL_MS = 30_000;
const SAMPLE_DISTANCE_M = 100;
/** The server rejects less accurate fixes, so they must not displace a usable one. */
const MAX_ACCURACY_M = 100;

function isPlausible({ lat, lon, accuracy }: LocationFix): boolean {
  return (lat !== 0 || lon !== 0) && (accuracy ?? 0) <= MAX_ACCURACY_M;
}

/** Returns the fixes that are 30 s or 100 m from the previous sample, whichever comes first. */
export function sampleFixes(fixes: LocationFix[], lastSample: LocationFix | null): LocationFix[] {
  const samples: LocationFix[] = [];
  for (const fix of fixes.filter(isPlausible)) {
    const previous = samples.at(-1) ?? lastSample;
    if (
      !previous ||
      // The absolute value, because the device's clock can move backwards.
      Math.abs(fix.ts - previous.ts) >= SAMPLE_INTERVAL_MS ||
      getDistanceM(previous, fix) >= SAMPLE_DISTANCE_M
    ) {
      samples.push(fix);
    }
  }
  return samples;
}
