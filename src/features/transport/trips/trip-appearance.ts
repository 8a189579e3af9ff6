import type { Stop, StopStatus, TripStatus } from '@/core/api';
import { type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';
import type { ColorName, IconName } from '@/theme';

export const TRUCK_ICON: IconName = 'mdi:truck-outline';

export const TRIP_COLORS: Record<TripStatus, ColorName> = {
  planned: 'textMuted',
  in_progress: 'transport',
  completed: 'success',
  cancelled: 'textSubtle',
};

export const STOP_COLORS: Record<StopStatus, ColorName> = {
  pending: 'textMuted',
  arrived: 'primary',
  delivered: 'success',
  failed: 'error',
};

export function formatDistance(formatter: Formatter, distanceM: number): string {
  return `${formatter.formatNumber(distanceM / 1000)}\u00A0km`;
}

export function formatLoad(formatter: Formatter, loadKg: number): string {
  return `${formatter.formatNumber(loadKg)}\u00A0kg`;
}

/** Formats two optional `HH:mm` times; returns `undefined` when both are missing. */
export function formatTimeRange(
  t: Translate,
  formatter: Formatter,
  startTime: string | null | undefined,
  endTime: string | null | undefined,
): string | undefined {
  const [start, end] = [startTime, endTime].map((time) => time && formatter.formatTimeOfDay(time));
  if (start) {
    return end ? `${start}–${end}` : t('trips.fromTime', { time: start });
  }
  return end ? t('trips.untilTime', { time: end }) : undefined;
}

/** Returns the status with its time, such as "Collected 08:52", or a pending stop's kind. */
export function describeStopStatus(
  t: Translate,
  formatter: Formatter,
  {
    status,
    kind,
    arrivedAt,
    completedAt,
  }: Pick<Stop, 'status' | 'kind' | 'arrivedAt' | 'completedAt'>,
): string {
  const instant = completedAt ?? arrivedAt;
  if (instant === null) {
    return joinDetails(t(`values.stop.status.${status}`), t(`values.stop.kind.${kind}`));
  }
  const isCollected = status === 'delivered' && kind === 'pickup';
  const label = t(isCollected ? 'stops.collected' : `values.stop.status.${status}`);
  return `${label} ${formatter.formatTime(instant)}`;
}
