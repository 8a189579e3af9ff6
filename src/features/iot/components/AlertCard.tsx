import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Icon,
  IconBox,
  Inline,
  Stack,
  SyncBadge,
  Text,
  Touchable,
} from '@/components';
import type { Alert } from '@/core/api';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePermission } from '@/store';
import { spacing, useTheme } from '@/theme';

import { useAlertActions } from '../hooks/use-alert-actions';
import { getMetricLabel } from '../metrics';
import { useSensorFormatter } from '../sensor-formatter';

interface AlertCardProps {
  /** An open or acknowledged alert. */
  alert: Alert;
  showsDeviceName?: boolean;
  onPress?(): void;
}

export function AlertCard({ alert, showsDeviceName, onPress }: AlertCardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const today = useToday();
  const { colors } = useTheme();
  const canManage = usePermission('manage_devices');

  const isOpen = alert.state === 'open';
  const color = isOpen ? 'error' : 'warning';
  const openingDate = formatter.toDate(alert.openedAt);
  const summary = (
    <Inline>
      <IconBox name={isOpen ? 'warning-outline' : 'eye-outline'} color={color} />
      <Stack gap="none" align="flex-start" fills>
        {showsDeviceName && <Text variant="heading">{alert.deviceName}</Text>}
        <Text variant={showsDeviceName ? 'bodyStrong' : 'rowTitle'}>
          {t(openingDate === today ? 'iot.alerts.sinceTime' : 'iot.alerts.sinceDate', {
            excursion: sensorFormatter.formatExcursion(alert),
            date: formatter.formatDate(openingDate),
            time: formatter.formatTime(alert.openedAt),
          })}
        </Text>
        <Text variant="caption" color="textSubtle">
          {joinDetails(getMetricLabel(alert.metric, t), sensorFormatter.formatPeak(alert))}
        </Text>
        {!isOpen && (
          <Text variant="captionStrong" color={color}>
            {t('values.alert.state.acknowledged')}
          </Text>
        )}
        <SyncBadge recordId={alert.id} />
      </Stack>
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Inline>
  );

  return (
    <Card style={{ borderColor: colors[color] }}>
      {onPress ? (
        <Touchable hitSlop={spacing.sm} onPress={onPress}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {canManage && <AlertButtons alert={alert} />}
    </Card>
  );
}

function AlertButtons({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const { acknowledgeAlert, closeAlert, createTask } = useAlertActions(alert);
  return (
    <Inline wraps gap="sm" align="stretch">
      {alert.state === 'open' ? (
        <Button
          label={t('iot.alerts.acknowledge')}
          onPress={acknowledgeAlert}
          style={styles.button}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('iot.alerts.close')}
          onPress={closeAlert}
          style={styles.button}
        />
      )}
      <Button
        variant="secondary"
        label={t('iot.alerts.createTask')}
        onPress={createTask}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
});
