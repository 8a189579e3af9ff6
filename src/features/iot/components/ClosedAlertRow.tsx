import { Row, Text } from '@/components';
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

  return (
    <Row
      icon={alert.direction === 'above' ? 'trending-up-outline' : 'trending-down-outline'}
      iconColor="textMuted"
      title={joinDetails(showsDeviceName && alert.deviceName, getMetricLabel(alert.metric, t))}
      subtitle={`${excursion}\n${formatter.formatDateTime(alert.openedAt)}`}
      trailing={
        alert.closedAt !== null && (
          <Text variant="captionStrong" color="textMuted">
            {sensorFormatter.formatElapsedTime(alert.closedAt - alert.openedAt)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    />
  );
}
