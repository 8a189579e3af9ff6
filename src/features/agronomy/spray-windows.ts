import type { SprayWindow } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';

/** Cached advice can hold windows that have ended. */
export function listOpenWindows(windows: SprayWindow[] | null, now: number): SprayWindow[] {
  return windows?.filter(({ endsAt }) => endsAt > now) ?? [];
}

export function findBestWindow(windows: SprayWindow[]): SprayWindow | undefined {
  return windows.find(({ quality }) => quality === 'good') ?? windows[0];
}

export function formatWindow({ startsAt, endsAt }: SprayWindow, formatter: Formatter): string {
  const isOneDay = formatter.toDate(startsAt) === formatter.toDate(endsAt);
  const end = isOneDay ? formatter.formatTime(endsAt) : formatter.formatDateTime(endsAt);
  return `${formatter.formatDateTime(startsAt)} – ${end}`;
}

export function describeConditions(
  { maxWindKmh, maxDeltaT }: SprayWindow,
  formatter: Formatter,
  t: Translate,
): string {
  return joinDetails(
    t('sprayWindows.wind', { speed: formatter.formatNumber(maxWindKmh, 0) }),
    t('sprayWindows.deltaT', { value: formatter.formatNumber(maxDeltaT) }),
  );
}
