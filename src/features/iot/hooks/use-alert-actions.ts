import type { Alert } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { requestConfirmation } from '@/store';

import { updateAlertMutation } from '../alerts.api';
import { getMetricLabel } from '../metrics';
import { useSensorFormatter } from '../sensor-formatter';

export function useAlertActions(alert: Alert) {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const updateAlert = useWrite(updateAlertMutation);
  const metricLabel = getMetricLabel(alert.metric, t);

  const changeState = (state: 'acknowledged' | 'closed') =>
    updateAlert.enqueue({
      recordId: alert.id,
      label: joinDetails(alert.deviceName, metricLabel),
      input: { state },
      message: t(`iot.alerts.${state}`),
    });

  return {
    acknowledgeAlert: () => changeState('acknowledged'),
    async closeAlert() {
      const isConfirmed = await requestConfirmation({
        title: t('iot.alerts.closeTitle'),
        message: t('iot.alerts.closeMessage'),
        confirmLabel: t('iot.alerts.close'),
      });
      if (isConfirmed) {
        await changeState('closed');
      }
    },
    createTask: () =>
      navigation.navigate('TaskForm', {
        deviceId: alert.deviceId,
        title: t('iot.alerts.taskTitle', { name: alert.deviceName }),
        note: joinDetails(
          metricLabel,
          sensorFormatter.formatExcursion(alert),
          sensorFormatter.formatPeak(alert),
        ),
      }),
  };
}
