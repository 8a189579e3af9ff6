import { DetailRow, Row, RowGroup, SectionTitle } from '@/components';
import type { Device, DeviceLinkType } from '@/core/api';
import { useAppNavigation, useEntityPresentation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { TYPE_ICONS } from '../device-appearance';
import { findByMetric, getMetricLabel } from '../metrics';
import { useSensorFormatter } from '../sensor-formatter';

export function DeviceProperties({ device }: { device: Device }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { linkId, linkType, linkName } = device;

  return (
    <>
      <SectionTitle title={t('fields.device.thresholds')} />
      <ThresholdRows device={device} />
      <SectionTitle title={t('entities.device')} />
      <RowGroup>
        <Row
          icon={TYPE_ICONS[device.type]}
          iconColor="sensor"
          title={joinDetails(t(`values.device.type.${device.type}`), device.groupName)}
          subtitle={t('iot.offlineAfter', {
            duration: formatter.formatDuration(device.offlineTimeoutMinutes * 60_000),
          })}
        />
        {linkId !== null && linkType !== null && linkName !== null && (
          <LinkRow id={linkId} type={linkType} name={linkName} />
        )}
        {device.devEui !== null && (
          <DetailRow label={t('fields.device.devEui')} value={device.devEui} />
        )}
      </RowGroup>
    </>
  );
}

function ThresholdRows({ device: { id, thresholds, series } }: { device: Device }) {
  const t = useTranslate();
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const editDevice = navigation.canNavigate('EditDevice')
    ? () => navigation.navigate('EditDevice', { deviceId: id })
    : undefined;

  return (
    <RowGroup>
      {thresholds.map((threshold) => (
        <Row
          key={threshold.metric}
          icon="notifications-outline"
          iconColor="warning"
          title={getMetricLabel(threshold.metric, t)}
          subtitle={sensorFormatter.formatThreshold({
            ...threshold,
            unit: threshold.unit ?? findByMetric(series, threshold.metric)?.unit,
          })}
          onPress={editDevice}
        />
      ))}
      {thresholds.length === 0 && (
        <Row
          icon="notifications-off-outline"
          iconColor="textMuted"
          title={t(editDevice ? 'iot.form.addThreshold' : 'iot.noThresholds')}
          subtitle={t('iot.noThresholdsMessage')}
          onPress={editDevice}
        />
      )}
    </RowGroup>
  );
}

function LinkRow({ id, type, name }: { id: string; type: DeviceLinkType; name: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { icon, color, getRoute } = useEntityPresentation(type);
  const route = getRoute?.(id);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={name}
      subtitle={t(`values.device.linkType.${type}`)}
      onPress={
        route && navigation.canNavigate(route[0]) ? () => navigation.navigate(...route) : undefined
      }
    />
  );
}
