import type { InboxItem, NotifiedTrip } from '@/core/api';
import type { RouteTarget } from '@/core/features';
import { joinDetails } from '@/core/format';
import { isMachineState } from '@/features/iot';

import type { TextContext } from './hooks/use-text-context';

function describeTrip(trip: NotifiedTrip, { formatter, today }: TextContext): string {
  return joinDetails(
    formatter.formatDay(trip.plannedDate, today),
    trip.plannedStartTime && formatter.formatTimeOfDay(trip.plannedStartTime),
    trip.vehiclePlate,
  );
}

export function describeNotification(
  { content, recordCount, metricLabel }: InboxItem,
  context: TextContext,
): { title: string; subtitle: string } {
  const { t, formatter, sensorFormatter, today } = context;
  const appendOtherCount = (name: string) =>
    recordCount > 1 ? t('notifications.andOthers', { name, count: recordCount - 1 }) : name;

  switch (content.kind) {
    case 'alert_opened':
      if (isMachineState(content.metric)) {
        return { title: content.deviceName, subtitle: sensorFormatter.formatExcursion(content) };
      }
      return {
        title: t('notifications.alertOpened', {
          name: content.deviceName,
          value: sensorFormatter.formatPreciseValue(content.value, content.unit),
        }),
        subtitle: joinDetails(metricLabel, sensorFormatter.formatExcursion(content)),
      };
    case 'device_offline':
      return {
        title: t('notifications.deviceOffline', { name: content.deviceName }),
        subtitle: t('notifications.lastReading', {
          time: formatter.formatDateTime(content.lastSeen),
        }),
      };
    case 'frost':
      return {
        title: t('notifications.frost', { value: sensorFormatter.formatValue(content.tMin, '°C') }),
        subtitle: joinDetails(
          formatter.formatDay(content.date, today),
          appendOtherCount(content.plotName),
        ),
      };
    case 'task_assigned':
      return {
        title: t('notifications.taskAssigned', { count: recordCount }),
        subtitle: joinDetails(
          appendOtherCount(content.title),
          formatter.formatDay(content.dueDate, today),
        ),
      };
    case 'trip_assigned':
      return {
        title: t('notifications.tripAssigned'),
        subtitle: describeTrip(content.trip, context),
      };
    case 'trip_changed':
      return {
        title: t('notifications.tripChanged'),
        subtitle: describeTrip(content.trip, context),
      };
    case 'trip_cancelled':
      return {
        title: t(`notifications.tripCancelled.${content.cause}`),
        subtitle: describeTrip(content.trip, context),
      };
    case 'stop_failed':
      return {
        title: t('notifications.stopFailed'),
        subtitle: joinDetails(content.address, content.failReason),
      };
    case 'stop_report_received':
      return {
        title: t('notifications.stopReport', { name: content.driverName }),
        subtitle: describeTrip(content.trip, context),
      };
    case 'mention':
      return {
        title: t('notifications.mention', { name: content.authorName }),
        subtitle: joinDetails(content.targetLabel, content.excerpt),
      };
  }
}

/** Returns `undefined` when the member can no longer open the record, as after a reassignment. */
export function getNotificationRoute({
  content,
  targetType,
  targetId,
  recordCount,
}: InboxItem): RouteTarget | undefined {
  if (targetId === null) {
    return undefined;
  }
  switch (content.kind) {
    case 'alert_opened':
      return ['AlertDetail', { alertId: content.alertId }];
    case 'device_offline':
      return ['DeviceDetail', { deviceId: targetId }];
    case 'frost':
      return ['PlotAdvice', { plotId: targetId, topic: 'risks' }];
    case 'task_assigned':
      return recordCount > 1 ? ['Tasks'] : ['TaskDetail', { taskId: targetId }];
    case 'trip_assigned':
    case 'trip_changed':
    case 'trip_cancelled':
      return ['TripDetail', { tripId: targetId }];
    case 'stop_failed':
      return ['TripDetail', { tripId: targetId, stopId: content.stopId }];
    case 'stop_report_received':
      return ['StopReports'];
    case 'mention':
      return targetType && targetType !== 'plot' ? ['Thread', { targetType, targetId }] : undefined;
  }
}
