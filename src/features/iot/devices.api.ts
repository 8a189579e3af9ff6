import {
  archiveDevice,
  type ChartRange,
  createDevice,
  type Device,
  type DeviceChanges,
  getDevice,
  getIntegrationToken,
  type IntegrationToken,
  listDeviceCharts,
  listDevices,
  listMetricSuggestions,
  listPlotSensorCharts,
  type MetricSuggestion,
  type NewDevice,
  type SeriesCharts,
  toApiError,
  updateDevice,
} from '@/core/api';
import { compareNames } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineMutation } from '@/core/offline';
import {
  defineCollectionQuery,
  defineRecordQuery,
  defineValueQuery,
  type Topic,
} from '@/core/queries';

/** Status, series order and link name change without a change of the device itself. */
const DEVICE_TOPICS: Topic[] = ['device_status', 'series', 'alert', 'plot', 'vehicle'];

export const devicesQuery = defineCollectionQuery<Device, { archived: boolean }>({
  name: 'devices',
  entity: 'device',
  permission: 'read_devices',
  topics: DEVICE_TOPICS,
  prefetch: [{ archived: false }],
  fetchPage: (params, page, options) => listDevices({ ...params, ...page }, options),
  includesRecord: (device, { archived }) => device.archived === archived,
  compareRecords: (left, right) => compareNames(left.name, right.name),
});

export const deviceQuery = defineRecordQuery<Device>({
  name: 'device',
  entity: 'device',
  permission: 'read_devices',
  topics: DEVICE_TOPICS,
  fetch: getDevice,
});

export type SensorChartParams = { range: ChartRange } & ({ deviceId: string } | { plotId: string });

export const sensorChartsQuery = defineValueQuery<SeriesCharts, SensorChartParams>({
  name: 'sensorCharts',
  permission: 'read_devices',
  topics: ['device', 'series'],
  fetch: ({ range, ...source }, options) =>
    'deviceId' in source
      ? listDeviceCharts(source.deviceId, { range }, options)
      : listPlotSensorCharts(source.plotId, { range }, options),
});

export const metricSuggestionsQuery = defineValueQuery<MetricSuggestion[]>({
  name: 'metricSuggestions',
  permission: 'manage_devices',
  prefetch: [undefined],
  fetch: async (_, options) => (await listMetricSuggestions(options)).items,
});

/** The response says when the token was issued and never holds the token. */
export const integrationQuery = defineValueQuery<IntegrationToken>({
  name: 'integration',
  permission: 'manage_devices',
  topics: ['integration'],
  fetch: (_, options) => getIntegrationToken(options),
});

export interface DeviceRegistration {
  device: Device;
  token?: string;
}

/**
 * Creates the device. When an earlier attempt with this `id` was stored but its response was lost,
 * saves `fields` to that device instead; the result then has no token.
 */
export async function registerDevice(
  id: string,
  fields: NewDevice & DeviceChanges,
): Promise<DeviceRegistration> {
  try {
    const { token, ...device } = await createDevice({ ...fields, id });
    return { device, token };
  } catch (error) {
    if (toApiError(error).code !== 'duplicate_id') {
      throw error;
    }
    return { device: await updateDevice(id, fields) };
  }
}

export const updateDeviceMutation = defineMutation<Device, DeviceChanges>({
  name: 'device.update',
  entity: 'device',
  amendedNames: ['device.update'],
  send: updateDevice,
  applyChange: (device, changes) => {
    const isRelinked = changes.linkId !== undefined && changes.linkId !== device.linkId;
    return { ...device, ...changes, ...(isRelinked && { linkName: null, linkType: null }) };
  },
  describe: ({ archived }) => translate(archived === false ? 'iot.restored' : 'writes.edited'),
  getEditRoute: (deviceId) => ['EditDevice', { deviceId }],
});

export const archiveDeviceMutation = defineMutation<Device, null>({
  name: 'device.remove',
  entity: 'device',
  send: (id, _, options) => archiveDevice(id, options),
  applyChange: (device) => ({ ...device, archived: true }),
  describe: () => translate('iot.archived'),
});
