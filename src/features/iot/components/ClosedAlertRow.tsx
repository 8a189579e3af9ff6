import { Row } from '@/components';
import type { Alert } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { getMetricLabel } from '../metrics';
import { useSensorFormatter } from '../sensor-formatter';

export function ClosedAlertRow({
  alert,
  showsDeviceName,
}: {
  alert: Alert;
  showsDeviceName?: boolean;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const excursion = joinDetails(
    sensorFormatter.formatExcursion(alert),
    sensorFormatter.formatPeak(alert),
  );
  const period = joinDetails(
    formatter.formatDateTime(alert.openedAt),
    alert.closedAt !== null &&
      t('iot.alerts.lasted', {
        duration: sensorFormatter.formatElapsedTime(alert.closedAt - alert.openedAt),
      }),
  );

  return (
    <Row
      icon={alert.direction === 'above' ? 'trending-up-outline' : 'trending-down-outline'}
      iconColor="textMuted"
      title={joinDetails(showsDeviceName && alert.deviceName, getMetricLabel(alert.metric, t))}
      subtitle={`${excursion}\n${period}`}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}
