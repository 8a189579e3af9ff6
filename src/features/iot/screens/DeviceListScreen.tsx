import { useState } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  type ListSection,
  RecordList,
  Screen,
  useHeaderSearch,
} from '@/components';
import type { Device, DeviceStatus, DeviceType } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { usePermission } from '@/store';

import { DeviceFilterBar } from '../components/DeviceFilterBar';
import { DeviceRow } from '../components/DeviceRow';
import { SensorIllustration } from '../components/SensorIllustration';
import {
  DEVICE_VIEWS,
  type DeviceFilter,
  filterDevices,
  getGroupName,
  needsAttention,
  NO_FILTER,
  sortIntoSections,
} from '../device-list';
import { devicesQuery } from '../devices.api';
import { useAlertingDeviceIds } from '../hooks/use-alerting-device-ids';
import { useSensorFormatter } from '../sensor-formatter';

/** The view is a route parameter, so that other screens can open this tab in any view. */
function useDeviceFilter() {
  const navigation = useAppNavigation();
  const params = useRouteParams<'Devices'>();
  const [type, setType] = useState<DeviceType | null>(null);
  return {
    filter: { type, view: DEVICE_VIEWS.find((view) => view === params.view) ?? 'all' },
    setFilter: (filter: DeviceFilter) => {
      setType(filter.type);
      navigation.navigate('Devices', { view: filter.view });
    },
  };
}

export function DeviceListScreen() {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const canManage = usePermission('manage_devices');
  const search = useHeaderSearch(t('iot.searchPlaceholder'));
  const { filter, setFilter } = useDeviceFilter();
  const alertingIds = useAlertingDeviceIds();
  const currentDevices = useCollection(devicesQuery, { archived: false }).data;
  const result = useCollection(devicesQuery, { archived: filter.view === 'archived' });

  const hasControls = Boolean(currentDevices?.length) || filter.view === 'archived';
  const countDevices = (status: DeviceStatus) =>
    currentDevices?.filter((device) => device.status === status).length ?? 0;
  const hasGroups = result.data?.some((device) => getGroupName(device) !== null);
  const getSection = (device: Device): ListSection => ({
    title: needsAttention(device, alertingIds)
      ? t('iot.needsAttention')
      : (getGroupName(device) ?? t(hasGroups ? 'iot.ungrouped' : 'iot.yourDevices')),
  });
  const clearFilters = () => {
    setFilter(NO_FILTER);
    search.clear();
  };

  return (
    <Screen
      title={t('iot.title')}
      subtitle={
        currentDevices &&
        sensorFormatter.formatOnlineCount(countDevices('online'), currentDevices.length)
      }
      actions={
        hasControls && (
          <>
            {search.button}
            {canManage && (
              <IconButton
                variant="primary"
                icon="add"
                label={t('iot.addDevice')}
                onPress={() => navigation.navigate('NewDevice')}
              />
            )}
          </>
        )
      }
      toolbar={
        hasControls && (
          <>
            {search.field}
            <DeviceFilterBar
              filter={filter}
              search={search.text}
              onChange={setFilter}
              alertingCount={alertingIds.size}
              offlineCount={countDevices('offline')}
            />
          </>
        )
      }
    >
      <RecordList
        result={result}
        items={
          result.data &&
          sortIntoSections(
            filterDevices(result.data, filter, search.text, alertingIds),
            alertingIds,
          )
        }
        getSection={getSection}
        activeFilter={hasControls && { search: search.text, onClear: clearFilters }}
        renderItem={(device) => <DeviceRow device={device} hasAlert={alertingIds.has(device.id)} />}
        emptyState={
          <NoDevicesState onShowArchived={() => setFilter({ ...NO_FILTER, view: 'archived' })} />
        }
      />
    </Screen>
  );
}

function NoDevicesState({ onShowArchived }: { onShowArchived(): void }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canManage = usePermission('manage_devices');
  const hasArchivedDevices = Boolean(useCollection(devicesQuery, { archived: true }).data?.length);
  return (
    <EmptyState
      illustration={<SensorIllustration />}
      title={t(canManage ? 'iot.emptyTitle' : 'iot.emptyTitleReadOnly')}
      message={t(canManage ? 'iot.emptyMessage' : 'iot.emptyMessageReadOnly')}
    >
      {canManage && (
        <Button
          icon="add"
          label={t('iot.addDevice')}
          onPress={() => navigation.navigate('NewDevice')}
        />
      )}
      {hasArchivedDevices && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t('iot.showArchived')}
          onPress={onShowArchived}
        />
      )}
    </EmptyState>
  );
}
