import { useState } from 'react';

import { EmptyState, ExportAction, RecordList, Screen, SegmentedControl } from '@/components';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection, usePagedList, useRecord } from '@/core/queries';

import { closedAlertsQuery, unresolvedAlertsQuery } from '../alerts.api';
import { AlertCard } from '../components/AlertCard';
import { ClosedAlertRow } from '../components/ClosedAlertRow';
import { deviceQuery } from '../devices.api';

const VIEWS = ['active', 'history'] as const;

export function AlertListScreen() {
  const t = useTranslate();
  const { deviceId, view: initialView = 'active' } = useRouteParams<'Alerts'>();
  const [view, setView] = useState(initialView);
  const device = useRecord(deviceQuery, deviceId).data;
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`iot.alerts.views.${value}`) }));

  return (
    <Screen
      title={t('iot.alerts.title')}
      subtitle={deviceId ? device?.name : t('iot.alerts.allDevices')}
      actions={
        <ExportAction
          variant="iconButton"
          list="alerts"
          filter={{
            deviceId,
            ...(view === 'history' ? { state: 'closed' } : { unresolved: true }),
          }}
        />
      }
      toolbar={
        <SegmentedControl<typeof view> options={viewOptions} value={view} onChange={setView} />
      }
    >
      {view === 'history' ? (
        <ClosedAlertList deviceId={deviceId} />
      ) : (
        <UnresolvedAlertList deviceId={deviceId} />
      )}
    </Screen>
  );
}

function UnresolvedAlertList({ deviceId }: { deviceId?: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const result = useCollection(unresolvedAlertsQuery, undefined);
  return (
    <RecordList
      variant="cards"
      result={result}
      items={result.data?.filter((alert) => !deviceId || alert.deviceId === deviceId)}
      renderItem={(alert) => (
        <AlertCard
          alert={alert}
          showsDeviceName={!deviceId}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: alert.deviceId })}
        />
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('iot.alerts.noneActive')}
          message={t('iot.alerts.noneActiveMessage')}
        />
      }
    />
  );
}

function ClosedAlertList({ deviceId }: { deviceId?: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const result = usePagedList(closedAlertsQuery, { deviceId });
  return (
    <RecordList
      result={result}
      items={result.data}
      getSection={({ openedAt }) => ({
        title: formatter.formatDate(formatter.toDate(openedAt), 'monthAndYear'),
      })}
      renderItem={(alert) => <ClosedAlertRow alert={alert} showsDeviceName={!deviceId} />}
      emptyState={
        <EmptyState
          icon="time-outline"
          color="sensor"
          title={t('iot.alerts.noHistory')}
          message={t('iot.alerts.recoveryHint')}
        />
      }
    />
  );
}
