import type { ReactNode } from 'react';

import {
  Button,
  Columns,
  EmptyState,
  ExportAction,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
} from '@/components';
import type { Device } from '@/core/api';
import { Extensions, useAppNavigation, useRouteParams } from '@/core/features';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { refetchTopics, useCollection, useRecord } from '@/core/queries';
import { usePermission } from '@/store';

import { unresolvedAlertsQuery } from '../alerts.api';
import { AlertCard } from '../components/AlertCard';
import { AlertHistory } from '../components/AlertHistory';
import { DeviceCharts } from '../components/charts/DeviceCharts';
import { DeviceMenu } from '../components/DeviceMenu';
import { DeviceProperties } from '../components/DeviceProperties';
import { SensorIllustration } from '../components/SensorIllustration';
import { deviceQuery } from '../devices.api';
import { useDeviceReadings } from '../live-readings';
import { applyReadings } from '../readings';
import { useSensorFormatter } from '../sensor-formatter';

export function DeviceDetailScreen() {
  const result = useRecord(deviceQuery, useRouteParams<'DeviceDetail'>().deviceId);
  const device = result.data;
  return (
    <DeviceScreen device={device}>
      <ScrollContent onRefresh={() => refetchTopics(['device'])}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[340]} rowCount={3} />}>
          {(loadedDevice) => <DeviceDetails device={loadedDevice} />}
        </QueryView>
      </ScrollContent>
      {device && <Extensions point="deviceFooter" props={{ device }} />}
    </DeviceScreen>
  );
}

/** Subscribes to readings for the header alone; `children` do not render again for them. */
function DeviceScreen({ device, children }: { device: Device | undefined; children: ReactNode }) {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const now = useNow();
  const canManage = usePermission('manage_devices');
  const readings = useDeviceReadings(device?.id ?? '');
  return (
    <Screen
      isWide
      title={device?.name ?? t('entities.device')}
      subtitle={device && sensorFormatter.formatStatus(applyReadings(device, readings), now)}
      actions={
        device &&
        (canManage ? (
          <DeviceMenu device={device} />
        ) : (
          <ExportAction variant="iconButton" list="readings" filter={{ deviceId: device.id }} />
        ))
      }
    >
      {children}
    </Screen>
  );
}

function DeviceDetails({ device }: { device: Device }) {
  const navigation = useAppNavigation();
  const { data: alerts = [] } = useCollection(unresolvedAlertsQuery, undefined);
  return (
    <Columns
      start={
        <>
          <StatusNotice device={device} />
          {alerts
            .filter(({ deviceId }) => deviceId === device.id)
            .map((alert) => (
              <AlertCard
                key={alert.id}
                alert={alert}
                onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
              />
            ))}
          {device.series.length > 0 && <DeviceCharts device={device} />}
        </>
      }
      end={
        <>
          <AlertHistory deviceId={device.id} />
          <DeviceProperties device={device} />
          <Extensions point="deviceDetail" props={{ device }} />
        </>
      }
    />
  );
}

/** Explains why a device has no current readings. */
function StatusNotice({ device }: { device: Device }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();

  if (device.archived) {
    return <Notice color="textMuted" icon="archive-outline" message={t('iot.archivedMessage')} />;
  }
  if (device.status === 'offline' && device.lastSeen !== null) {
    return (
      <Notice
        color="warning"
        icon="cloud-offline-outline"
        title={t('iot.lastContact', { time: formatter.formatDateTime(device.lastSeen) })}
        message={t('iot.offlineAdvice')}
      />
    );
  }
  return (
    device.series.length === 0 && (
      <EmptyState
        illustration={<SensorIllustration />}
        title={t(
          device.lastSeen === null ? 'iot.setup.waitingForFirst' : 'iot.setup.waitingForNext',
        )}
        message={t('iot.setup.waitingMessage')}
      >
        {navigation.canNavigate('DeviceSetup') && (
          <Button
            label={t('iot.setup.showSteps')}
            onPress={() => navigation.navigate('DeviceSetup', { deviceId: device.id })}
          />
        )}
      </EmptyState>
    )
  );
}
