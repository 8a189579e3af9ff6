import type { AttentionItem, AttentionSubject, RiskGroup } from '@/core/api';
import type { RouteTarget } from '@/core/features';
import { countDaysBetween, joinDetails } from '@/core/format';
import { RISK_ICONS } from '@/features/agronomy';
import { isMachineState, TYPE_ICONS } from '@/features/iot';
import type { IconName } from '@/theme';

import type { TextContext } from './hooks/use-text-context';
import { KIND_APPEARANCE } from './notification-kinds';

interface AttentionDescription {
  icon: IconName;
  title: string;
  subtitle: string;
  /** The screen on which the problem is fixed. Defaults to that of the item's target. */
  route?: RouteTarget;
}

/** The screen that lists all items of a kind, of which the dashboard holds at most five. */
export const LIST_ROUTES: Record<AttentionSubject['kind'], RouteTarget> = {
  alert: ['Alerts'],
  offline_device: ['Devices', { view: 'offline' }],
  failed_stop: ['Trips', { view: 'list' }],
  stop_report: ['StopReports'],
  expiring_document: ['Fleet'],
  overdue_task: ['Tasks'],
  risk: ['Plots'],
  unrecorded_spray: ['Tasks'],
  early_harvest: ['Tasks'],
};

function describeRiskCause(
  { risk: { reason } }: RiskGroup,
  context: TextContext,
): string | undefined {
  const { t, formatter, sensorFormatter, today } = context;
  if (reason.code === 'frost_forecast') {
    return joinDetails(
      formatter.formatDay(reason.date, today),
      sensorFormatter.formatValue(reason.tMin, '°C'),
    );
  }
  return reason.code === 'infection_forecast'
    ? t('attention.rain', { amount: formatter.formatNumber(reason.rainMm, 0) })
    : undefined;
}

export function describeAttention(
  { subject: { kind, values }, targetType, targetId }: AttentionItem,
  context: TextContext,
): AttentionDescription {
  const { t, formatter, sensorFormatter, now, today } = context;
  switch (kind) {
    case 'alert':
      return {
        icon: TYPE_ICONS[values.deviceType],
        title: isMachineState(values.metric)
          ? values.deviceName
          : t('attention.alert', {
              name: values.deviceName,
              value: sensorFormatter.formatValue(values.latestValue, values.unit),
            }),
        subtitle: joinDetails(
          t('attention.excursion', {
            excursion: sensorFormatter.formatExcursion(values),
            duration: sensorFormatter.formatElapsedTime(now - values.openedAt),
          }),
          values.state === 'acknowledged' && t('values.alert.state.acknowledged'),
        ),
      };
    case 'offline_device':
      return {
        icon: KIND_APPEARANCE.device_offline.icon,
        title: t('attention.offlineDevice', { name: values.deviceName }),
        subtitle: t('attention.noReadings', {
          duration: sensorFormatter.formatElapsedTime(now - values.lastSeen),
        }),
      };
    case 'failed_stop':
      return {
        icon: KIND_APPEARANCE.stop_failed.icon,
        title: t('notifications.stopFailed'),
        subtitle: joinDetails(values.customerName ?? values.address, values.failReason),
        route: ['TripDetail', { tripId: targetId, stopId: values.stopId }],
      };
    case 'stop_report':
      return {
        icon: KIND_APPEARANCE.stop_report_received.icon,
        title: t('notifications.stopReport', { name: values.driverName }),
        subtitle: t('attention.resultsToReview', { count: values.resultCount }),
        route: ['StopReports'],
      };
    case 'expiring_document': {
      const document = targetType === 'vehicle' ? 'inspection' : 'licence';
      return {
        icon: 'document-text-outline',
        title: t(`attention.${document}.${values.isExpired ? 'expired' : 'expiring'}`),
        subtitle: joinDetails(values.label, formatter.formatDay(values.expiryDate, today)),
      };
    }
    case 'overdue_task':
      return {
        icon: KIND_APPEARANCE.task_assigned.icon,
        title: values.title,
        subtitle: joinDetails(
          t('tasks.daysOverdue', { count: countDaysBetween(values.dueDate, today) }),
          values.plotName,
        ),
      };
    case 'unrecorded_spray':
      return {
        icon: 'water-outline',
        title: t('attention.unrecordedSpray'),
        subtitle: joinDetails(values.title, values.plotName),
      };
    case 'early_harvest':
      return {
        icon: 'hand-left-outline',
        title: t('attention.earlyHarvest', {
          date: formatter.formatDate(values.harvestAllowedFrom),
        }),
        subtitle: joinDetails(values.title, values.plotName),
      };
    case 'risk':
      return {
        icon: RISK_ICONS[values.risk.kind],
        title: t(
          `attention.${values.risk.level === 'high' ? 'highRisk' : 'moderateRisk'}.${values.risk.kind}`,
        ),
        subtitle: joinDetails(
          values.plotCount > 1
            ? t('attention.plotCount', { count: values.plotCount })
            : values.plotName,
          describeRiskCause(values, context),
        ),
        route: ['PlotAdvice', { plotId: targetId, topic: 'risks' }],
      };
  }
}
