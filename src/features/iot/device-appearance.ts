import { DeviceType } from '@/core/api';
import type { Translate } from '@/core/i18n';
import type { IconName } from '@/theme';

export const TYPE_ICONS: Record<DeviceType, IconName> = {
  soil: 'water-outline',
  weather: 'partly-sunny-outline',
  tank: 'thermometer-outline',
  machine: 'speedometer-outline',
  tracker: 'navigate-outline',
};

export function listTypeOptions(t: Translate) {
  return Object.values(DeviceType).map((type) => ({
    value: type,
    label: t(`values.device.type.${type}`),
    icon: TYPE_ICONS[type],
    color: 'sensor' as const,
  }));
}
