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
  const sensorFormatter = useSensorFormatter();
  const navigation = useAppNavigation();
  const { linkId, linkType, linkName } = device;

  const thresholdLines = device.thresholds.map((threshold) => {
    const unit = threshold.unit ?? findByMetric(device.series, threshold.metric)?.unit;
    return `${getMetricLabel(threshold.metric, t)}: ${sensorFormatter.formatThreshold({ ...threshold, unit })}`;
  });
  const editDevice = () => navigation.navigate('EditDevice', { deviceId: device.id });

  return (
    <>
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
        <Row
          icon="notifications-outline"
          iconColor="warning"
          title={t('fields.device.thresholds')}
          subtitle={thresholdLines.join('\n') || t('iot.noThresholds')}
          onPress={navigation.canNavigate('EditDevice') ? editDevice : undefined}
        />
        {device.devEui !== null && (
          <DetailRow label={t('fields.device.devEui')} value={device.devEui} />
        )}
      </RowGroup>
    </>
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
