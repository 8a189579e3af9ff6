import {
  Button,
  DetailRow,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Skeleton,
  SyncBadge,
  Text,
} from '@/components';
import type { Alert } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';
import { usePermission } from '@/store';

import { alertQuery } from '../alerts.api';
import { AlertCard } from '../components/AlertCard';
import { AlertChart } from '../components/charts/AlertChart';
import { useAlertActions } from '../hooks/use-alert-actions';
import { getMetricLabel, isMachineState } from '../metrics';
import { useSensorFormatter } from '../sensor-formatter';

const TIME_FIELDS = ['openedAt', 'acknowledgedAt', 'closedAt'] as const;

export function AlertDetailScreen() {
  const t = useTranslate();
  const result = useRecord(alertQuery, useRouteParams<'AlertDetail'>().alertId);
  return (
    <Screen title={t('entities.alert')} subtitle={result.data?.deviceName}>
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[136]} rowCount={3} />}>
          {(alert) => <AlertDetails alert={alert} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function AlertDetails({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const canManage = usePermission('manage_devices');
  const { closeAlert } = useAlertActions(alert);
  const isClosed = alert.state === 'closed';

  return (
    <>
      {isClosed ? (
        <RowGroup>
          <Row
            icon="checkmark-done-outline"
            iconColor="success"
            title={sensorFormatter.formatExcursion(alert)}
            subtitle={joinDetails(
              getMetricLabel(alert.metric, t),
              sensorFormatter.formatPeak(alert),
            )}
            badge={<SyncBadge recordId={alert.id} />}
          />
        </RowGroup>
      ) : (
        <AlertCard alert={alert} />
      )}
      {alert.closeReason !== 'series_deleted' && <AlertChart alert={alert} />}
      <RowGroup>
        <Row
          icon="radio-outline"
          iconColor="sensor"
          title={alert.deviceName}
          subtitle={t('iot.alerts.showCharts')}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: alert.deviceId })}
        />
      </RowGroup>
      <RowGroup>
        {!isMachineState(alert.metric) && (
          <DetailRow
            label={t('fields.alert.value')}
            value={sensorFormatter.formatPreciseValue(alert.value, alert.unit)}
          />
        )}
        {TIME_FIELDS.map((field) => {
          const instant = alert[field];
          return (
            instant !== null && (
              <DetailRow
                key={field}
                label={t(`fields.alert.${field}`)}
                value={formatter.formatDateTime(instant)}
              />
            )
          );
        })}
        {alert.closeReason !== null && (
          <DetailRow
            label={t('fields.alert.closeReason')}
            value={t(`values.alert.closeReason.${alert.closeReason}`)}
          />
        )}
      </RowGroup>
      {canManage && alert.state === 'open' && (
        <Button variant="secondary" label={t('iot.alerts.close')} onPress={closeAlert} />
      )}
      {!isClosed && (
        <Text variant="caption" color="textSubtle" align="center">
          {t('iot.alerts.recoveryHint')}
        </Text>
      )}
    </>
  );
}
