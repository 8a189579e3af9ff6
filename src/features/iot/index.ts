import type { Device } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { AddDeviceAction, AlertCountBadge, AlertsTile, IotHero } from './components/IotDashboard';
import { PlotDevices, PlotSensorCharts } from './components/PlotSensors';
import type { DeviceView } from './device-list';
import { startLiveReadings } from './live-readings';
import { translations } from './locales';
import { AlertDetailScreen } from './screens/AlertDetailScreen';
import { AlertListScreen } from './screens/AlertListScreen';
import { DeviceDetailScreen } from './screens/DeviceDetailScreen';
import { DeviceListScreen } from './screens/DeviceListScreen';
import { DeviceSetupScreen } from './screens/DeviceSetupScreen';
import { EditDeviceScreen } from './screens/EditDeviceScreen';
import { NewDeviceScreen } from './screens/NewDeviceScreen';
import { SeriesFormScreen } from './screens/SeriesFormScreen';

export { TYPE_ICONS } from './device-appearance';
export { deviceQuery, devicesQuery } from './devices.api';
export { getMetricLabel, isMachineState } from './metrics';
export { useSensorFormatter } from './sensor-formatter';

declare module '@/core/features/registry' {
  interface Translations {
    iot: typeof translations.en;
  }
  interface AppRoutes {
    Devices: { view?: DeviceView } | undefined;
    /** `linkId` preselects a plot or a vehicle. */
    NewDevice: { linkId?: string } | undefined;
    DeviceDetail: { deviceId: string };
    EditDevice: { deviceId: string };
    DeviceSetup: { deviceId: string };
    SeriesForm: { deviceId: string; seriesId: string };
    Alerts: { deviceId?: string; view?: 'active' | 'history' } | undefined;
    AlertDetail: { alertId: string };
  }
  interface ExtensionPoints {
    /** A section at the end of the device's detail screen. */
    deviceDetail: { device: Device };
    /** A bar below the scrolling content of the device's detail screen. */
    deviceFooter: { device: Device };
  }
}

export const iotFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Devices',
      component: DeviceListScreen,
      path: 'devices',
      permission: 'read_devices',
      menu: {
        labelKey: 'iot.title',
        icon: 'radio-outline',
        group: 'field',
        order: 120,
        Badge: AlertCountBadge,
      },
      tab: { labelKey: 'iot.title', rank: 40, order: 50 },
    },
    {
      name: 'NewDevice',
      component: NewDeviceScreen,
      path: 'devices/new',
      permission: 'manage_devices',
    },
    {
      name: 'DeviceDetail',
      component: DeviceDetailScreen,
      path: 'devices/:deviceId',
      permission: 'read_devices',
    },
    {
      name: 'EditDevice',
      component: EditDeviceScreen,
      path: 'devices/:deviceId/edit',
      permission: 'manage_devices',
    },
    {
      name: 'DeviceSetup',
      component: DeviceSetupScreen,
      path: 'devices/:deviceId/setup',
      permission: 'manage_devices',
    },
    {
      name: 'SeriesForm',
      component: SeriesFormScreen,
      path: 'devices/:deviceId/series/:seriesId',
      permission: 'manage_devices',
    },
    { name: 'Alerts', component: AlertListScreen, path: 'alerts', permission: 'read_devices' },
    {
      name: 'AlertDetail',
      component: AlertDetailScreen,
      path: 'alerts/:alertId',
      permission: 'read_devices',
    },
  ],
  extensions: [
    { point: 'dashboardHero', order: 30, permission: 'read_devices', component: IotHero },
    { point: 'dashboardTile', order: 30, permission: 'read_devices', component: AlertsTile },
    {
      point: 'dashboardAction',
      order: 50,
      permission: 'manage_devices',
      component: AddDeviceAction,
    },
    { point: 'plotDetail', order: 60, permission: 'read_devices', component: PlotDevices },
    { point: 'plotAnalysis', order: 60, permission: 'read_devices', component: PlotSensorCharts },
  ],
  entities: {
    device: {
      icon: 'radio-outline',
      color: 'sensor',
      getRoute: (deviceId) => ['DeviceDetail', { deviceId }],
    },
    alert: {
      icon: 'warning-outline',
      color: 'error',
      getRoute: (alertId) => ['AlertDetail', { alertId }],
    },
    series: { icon: 'analytics-outline', color: 'sensor' },
    integration: { icon: 'key-outline', color: 'sensor' },
  },
  start: startLiveReadings,
};
