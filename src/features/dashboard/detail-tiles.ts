import type { Dashboard, IotSummary, TaskSummary, TransportSummary } from '@/core/api';
import type { RouteTarget } from '@/core/features';
import type { Translate } from '@/core/i18n';
import type { ColorName, IconName } from '@/theme';

interface DetailTile {
  label: string;
  count: number;
  caption: string;
  icon: IconName;
  color: ColorName;
  route: RouteTarget;
}

function listTransportTiles(transport: TransportSummary, t: Translate): DetailTile[] {
  return [
    {
      label: t('dashboard.tiles.remainingStops'),
      count: transport.activeStopCount - transport.completedStopCount,
      caption: t('dashboard.tiles.onActiveTrips'),
      icon: 'location-outline',
      color: 'warning',
      route: ['Trips', { view: 'map' }],
    },
    {
      label: t('dashboard.tiles.completedToday'),
      count: transport.completedTodayCount,
      caption: t('dashboard.tiles.plannedCount', { count: transport.plannedTodayCount }),
      icon: 'flag-outline',
      color: 'success',
      route: ['Trips', { view: 'list' }],
    },
    {
      label: t('dashboard.tiles.vehicles'),
      count: transport.vehicleCount,
      caption: t('dashboard.tiles.driverCount', { count: transport.driverCount }),
      icon: 'speedometer-outline',
      color: 'sensor',
      route: ['Fleet'],
    },
  ];
}

function buildOfflineTile(iot: IotSummary, t: Translate): DetailTile {
  return {
    label: t('dashboard.tiles.offlineDevices'),
    count: iot.offlineCount,
    caption:
      iot.deviceCount > 0
        ? t('dashboard.tiles.deviceCount', { count: iot.deviceCount })
        : t('dashboard.tiles.noDevices'),
    icon: 'cloud-offline-outline',
    color: 'warning',
    route: ['Devices', { view: iot.offlineCount > 0 ? 'offline' : 'all' }],
  };
}

function buildDueTodayTile(tasks: TaskSummary, t: Translate): DetailTile {
  return {
    label: t('dashboard.tiles.dueToday'),
    count: tasks.dueTodayCount,
    caption:
      tasks.openCount > 0
        ? t('dashboard.tiles.taskCount', { count: tasks.openCount })
        : t('dashboard.tiles.noOpenTasks'),
    icon: 'today-outline',
    color: 'transport',
    route: ['Tasks'],
  };
}

/** Returns further figures of the enabled modules, to fill the grid of a company that uses few. */
export function listDetailTiles({ transport, iot, tasks }: Dashboard, t: Translate): DetailTile[] {
  return [
    ...(transport ? listTransportTiles(transport, t) : []),
    ...(iot ? [buildOfflineTile(iot, t)] : []),
    ...(tasks ? [buildDueTodayTile(tasks, t)] : []),
  ];
}
