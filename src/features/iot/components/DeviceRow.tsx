import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Inline, Row, Sparkline, SyncBadge, Text } from '@/components';
import type { Device } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useIsNarrowLayout } from '@/theme';

import { TYPE_ICONS } from '../device-appearance';
import { useLiveDevice } from '../live-readings';
import { useSensorFormatter } from '../sensor-formatter';

/** Below this window width, the status needs the sparkline's space. */
const MIN_SPARKLINE_WINDOW_WIDTH = 375;

const COLORS = {
  alerting: { accent: 'error', value: 'error' },
  reporting: { accent: 'sensor', value: 'text' },
  inactive: { accent: 'textSubtle', value: 'textSubtle' },
} as const;

interface DeviceRowProps {
  device: Device;
  hasAlert: boolean;
}

export const DeviceRow = memo(function DeviceRow({
  device: storedDevice,
  hasAlert,
}: DeviceRowProps) {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const isNarrow = useIsNarrowLayout();
  const fitsSparkline = useWindowDimensions().width >= MIN_SPARKLINE_WINDOW_WIDTH && !isNarrow;
  const device = useLiveDevice(storedDevice);

  const [mainSeries] = device.series;
  const isReporting = device.online && !device.archived;
  const colors = hasAlert ? COLORS.alerting : COLORS[isReporting ? 'reporting' : 'inactive'];
  const alertLabel = hasAlert ? t('entities.alert') : undefined;
  const hasSparkline = isReporting && device.sparkline.length > 1 && fitsSparkline;

  return (
    <Row
      title={device.name}
      subtitle={joinDetails(
        !isReporting && alertLabel,
        sensorFormatter.formatStatus(device, now, alertLabel),
      )}
      icon={
        device.status === 'offline' && !device.archived
          ? 'cloud-offline-outline'
          : TYPE_ICONS[device.type]
      }
      iconColor={colors.accent}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      trailing={null}
      badge={
        <SyncBadge recordId={device.id}>
          {mainSeries && (
            <Inline gap="xs">
              {hasSparkline && (
                <Sparkline
                  width={56}
                  series={[{ values: device.sparkline, color: colors.accent }]}
                />
              )}
              <Text
                variant="rowTitle"
                color={colors.value}
                align="right"
                style={!isNarrow && styles.value}
              >
                {isReporting
                  ? sensorFormatter.formatLatestValue(mainSeries)
                  : sensorFormatter.formatStaleValue(mainSeries)}
              </Text>
            </Inline>
          )}
        </SyncBadge>
      }
    />
  );
});

const styles = StyleSheet.create({ value: { minWidth: 62, maxWidth: 130 } });
