import type { NotificationKind } from '@/core/api';
import type { ColorName, IconName } from '@/theme';

export const KIND_GROUPS = ['monitoring', 'transport', 'team'] as const;

interface KindAppearance {
  icon: IconName;
  color: ColorName;
  group: (typeof KIND_GROUPS)[number];
}

export const KIND_APPEARANCE: Record<NotificationKind, KindAppearance> = {
  alert_opened: { icon: 'warning-outline', color: 'error', group: 'monitoring' },
  device_offline: { icon: 'cloud-offline-outline', color: 'textMuted', group: 'monitoring' },
  frost: { icon: 'snow-outline', color: 'sensor', group: 'monitoring' },
  trip_assigned: { icon: 'mdi:truck-outline', color: 'transport', group: 'transport' },
  trip_changed: { icon: 'swap-horizontal-outline', color: 'transport', group: 'transport' },
  trip_cancelled: { icon: 'ban-outline', color: 'error', group: 'transport' },
  stop_failed: { icon: 'close-circle-outline', color: 'warning', group: 'transport' },
  stop_report_received: { icon: 'clipboard-outline', color: 'warning', group: 'transport' },
  task_assigned: { icon: 'checkbox-outline', color: 'primary', group: 'team' },
  mention: { icon: 'at-outline', color: 'ripening', group: 'team' },
};
