import type { Permission } from '@/core/api';
import type { ColorName, IconName } from '@/theme';

export const FORMAT_ICONS = {
  xlsx: 'grid-outline',
  csv: 'document-text-outline',
  geojson: 'map-outline',
  gpx: 'navigate-outline',
} satisfies Record<string, IconName>;

export type ExportFormat = keyof typeof FORMAT_ICONS;

export const GROUP_COLORS = {
  vineyard: 'primary',
  transport: 'transport',
  iot: 'sensor',
  company: 'warning',
} satisfies Record<string, ColorName>;

export type ExportGroup = keyof typeof GROUP_COLORS;

export interface ExportDefinition {
  group: ExportGroup;
  icon: IconName;
  permission: Permission;
  /** Defaults to xlsx and CSV. The first is preselected. */
  formats?: [ExportFormat, ...ExportFormat[]];
  /** Whether the export takes `from` and `to`. */
  hasPeriod?: boolean;
  /** True for an export that is offered only on the record to which it belongs. */
  needsRecord?: boolean;
}

/** By the last segment of `GET /exports/{list}`. */
const DEFINITIONS = {
  plots: {
    group: 'vineyard',
    icon: 'leaf-outline',
    permission: 'use_vineyard',
    formats: ['xlsx', 'csv', 'geojson'],
  },
  phenology: {
    group: 'vineyard',
    icon: 'flower-outline',
    permission: 'use_vineyard',
    hasPeriod: true,
  },
  sprays: { group: 'vineyard', icon: 'water-outline', permission: 'use_vineyard', hasPeriod: true },
  products: { group: 'vineyard', icon: 'flask-outline', permission: 'use_vineyard' },
  samples: {
    group: 'vineyard',
    icon: 'eyedrop-outline',
    permission: 'use_vineyard',
    hasPeriod: true,
  },
  lots: {
    group: 'vineyard',
    icon: 'mdi:fruit-grapes-outline',
    permission: 'use_vineyard',
    hasPeriod: true,
  },
  trips: {
    group: 'transport',
    icon: 'trail-sign-outline',
    permission: 'use_trips',
    hasPeriod: true,
  },
  stops: { group: 'transport', icon: 'location-outline', permission: 'use_trips' },
  vehicles: { group: 'transport', icon: 'mdi:truck-outline', permission: 'manage_transport' },
  drivers: { group: 'transport', icon: 'mdi:steering', permission: 'manage_transport' },
  positions: {
    group: 'transport',
    icon: 'navigate-outline',
    permission: 'use_trips',
    formats: ['gpx', 'xlsx', 'csv'],
    needsRecord: true,
  },
  devices: { group: 'iot', icon: 'radio-outline', permission: 'read_devices' },
  readings: { group: 'iot', icon: 'pulse-outline', permission: 'read_devices', hasPeriod: true },
  alerts: { group: 'iot', icon: 'warning-outline', permission: 'read_devices' },
  customers: { group: 'company', icon: 'people-outline', permission: 'manage_customers' },
  tasks: { group: 'company', icon: 'checkbox-outline', permission: 'use_tasks', hasPeriod: true },
  memberships: { group: 'company', icon: 'person-circle-outline', permission: 'manage_members' },
  audit: { group: 'company', icon: 'time-outline', permission: 'read_audit', hasPeriod: true },
} satisfies Record<string, ExportDefinition>;

export type ExportList = keyof typeof DEFINITIONS;

export const EXPORTS: Record<ExportList, ExportDefinition> = DEFINITIONS;

export function listPermittedExports(permissions: Permission[]): ExportList[] {
  return (Object.keys(EXPORTS) as ExportList[]).filter((list) =>
    permissions.includes(EXPORTS[list].permission),
  );
}

/** Returns the conditions that `filter` sets, as route parameters. */
export function serializeFilter(filter: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(filter)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, text]) => text !== ''),
  );
}
