import type { Device, DeviceType } from '@/core/api';
import { compareNames, matchesSearch } from '@/core/format';

export const DEVICE_VIEWS = ['all', 'alerts', 'offline', 'archived'] as const;

export type DeviceView = (typeof DEVICE_VIEWS)[number];

export interface DeviceFilter {
  view: DeviceView;
  type: DeviceType | null;
}

export const NO_FILTER: DeviceFilter = { view: 'all', type: null };

export function needsAttention(device: Device, alertingIds: Set<string>): boolean {
  return !device.archived && (alertingIds.has(device.id) || device.status === 'offline');
}

export function getGroupName({ groupName, linkName }: Device): string | null {
  return groupName ?? linkName;
}

export function filterDevices(
  devices: Device[],
  { view, type }: DeviceFilter,
  search: string,
  alertingIds: Set<string>,
): Device[] {
  return devices.filter(
    (device) =>
      (view !== 'alerts' || alertingIds.has(device.id)) &&
      (view !== 'offline' || device.status === 'offline') &&
      (!type || device.type === type) &&
      (!search ||
        matchesSearch(search, [device.name, device.groupName, device.linkName, device.devEui])),
  );
}

/** Orders alerting devices, offline devices, groups by name and ungrouped devices. The sort is stable. */
export function sortIntoSections(devices: Device[], alertingIds: Set<string>): Device[] {
  const urgent = devices.filter((device) => needsAttention(device, alertingIds));
  const healthy = devices.filter((device) => !needsAttention(device, alertingIds));
  return [
    ...urgent.filter(({ id }) => alertingIds.has(id)),
    ...urgent.filter(({ id }) => !alertingIds.has(id)),
    ...healthy
      .filter((device) => getGroupName(device) !== null)
      .sort((left, right) => compareNames(getGroupName(left) ?? '', getGroupName(right) ?? '')),
    ...healthy.filter((device) => getGroupName(device) === null),
  ];
}
