import type { TrackPoint, Trip } from '@/core/api';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';

const TICK_MS = 5000;
const MINUTE_MS = 60_000;
/** Ten missed reports: the vehicle is probably out of coverage. */
const STALE_AGE_MS = 5 * MINUTE_MS;

function isPositionStale(position: TrackPoint, now: number): boolean {
  return now - position.ts >= STALE_AGE_MS;
}

export function hasCurrentPosition(
  { locationAvailable, lastPosition }: Pick<Trip, 'locationAvailable' | 'lastPosition'>,
  now: number,
): boolean {
  return Boolean(locationAvailable && lastPosition && !isPositionStale(lastPosition, now));
}

/** Returns the age of `position` as a short text that keeps counting, such as "20 s ago". */
export function usePositionAge(position: TrackPoint | null): {
  ageText?: string;
  isStale: boolean;
} {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow(TICK_MS);
  if (!position) {
    return { isStale: false };
  }
  const ageMs = now - position.ts;
  const duration =
    ageMs < MINUTE_MS ? `${Math.floor(ageMs / 1000)} s` : formatter.formatDuration(ageMs);
  const isCounted = ageMs >= TICK_MS && ageMs < 60 * MINUTE_MS;
  return {
    ageText: isCounted ? t('liveMap.age', { duration }) : formatter.formatAge(position.ts, now),
    isStale: isPositionStale(position, now),
  };
}
