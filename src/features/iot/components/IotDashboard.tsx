import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Badge, Icon, StatTile } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { ActionTile, type DashboardProps, HeroFigure } from '@/features/dashboard';
import { useTheme } from '@/theme';

import { unresolvedAlertsQuery } from '../alerts.api';
import { useSensorFormatter } from '../sensor-formatter';

const RING_SIZE = 72;
const RING_RADIUS = 32;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function IotHero({ dashboard: { iot } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  if (!iot) {
    return null;
  }
  const { deviceCount, onlineCount, unresolvedAlertCount } = iot;
  if (deviceCount === 0) {
    return <HeroFigure label={t('iot.devicesOnline')} value="0" caption={t('iot.noDevices')} />;
  }
  return (
    <HeroFigure
      label={t('iot.devicesOnline')}
      value={t('iot.shareOfTotal', {
        share: formatter.formatNumber(onlineCount),
        total: formatter.formatNumber(deviceCount),
      })}
      caption={
        unresolvedAlertCount > 0
          ? t('iot.alerts.activeCount', { count: unresolvedAlertCount })
          : t('iot.alerts.noneActive')
      }
    >
      <OnlineRing fraction={onlineCount / deviceCount} />
    </HeroFigure>
  );
}

function OnlineRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, strokeWidth: 7, fill: 'none' };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...ring} stroke={colors.heroTrack} />
          {fraction > 0 && (
            <Circle
              {...ring}
              stroke={colors.heroAccent}
              strokeLinecap="round"
              strokeDasharray={`${fraction * RING_LENGTH} ${RING_LENGTH}`}
            />
          )}
        </Svg>
      </View>
      <Icon name="radio-outline" size={26} color="heroAccent" />
    </View>
  );
}

export function AlertsTile({ dashboard: { iot } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  if (!iot) {
    return null;
  }
  const hasAlerts = iot.unresolvedAlertCount > 0;
  return (
    <StatTile
      icon="pulse-outline"
      color={hasAlerts ? 'error' : 'sensor'}
      label={t('iot.alerts.title')}
      value={formatter.formatNumber(iot.unresolvedAlertCount)}
      caption={sensorFormatter.formatOnlineCount(iot.onlineCount, iot.deviceCount)}
      onPress={() => (hasAlerts ? navigation.navigate('Alerts') : navigation.navigate('Devices'))}
    />
  );
}

export function AddDeviceAction() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      icon="radio-outline"
      color="sensor"
      label={t('iot.newDevice')}
      onPress={() => navigation.navigate('NewDevice')}
    />
  );
}

export function AlertCountBadge() {
  const formatter = useFormatter();
  const alertCount = useCollection(unresolvedAlertsQuery, undefined).data?.length ?? 0;
  return alertCount > 0 && <Badge color="error" label={formatter.formatNumber(alertCount)} />;
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
