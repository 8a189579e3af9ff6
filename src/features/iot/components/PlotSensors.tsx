import { useState } from 'react';

import {
  Chip,
  ChipBar,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components';
import type { Plot, SeriesCharts } from '@/core/api';
import { type ExtensionPoints, useAppNavigation } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection, useValueQuery } from '@/core/queries';

import { SeriesChartCard } from './charts/SeriesChartCard';
import { DeviceRow } from './DeviceRow';
import { devicesQuery, type SensorChartParams, sensorChartsQuery } from '../devices.api';
import { DEFAULT_OFFLINE_TIMEOUT_MINUTES } from '../devices.schema';
import { useAlertingDeviceIds } from '../hooks/use-alerting-device-ids';
import { getMetricLabel, normalizeMetric } from '../metrics';

/** The plot's devices with their live values. */
export function PlotDevices({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const alertingIds = useAlertingDeviceIds();
  const { data = [] } = useCollection(devicesQuery, { archived: false });
  const devices = data.filter(({ linkId }) => linkId === plot.id);
  return (
    devices.length > 0 && (
      <>
        <SectionTitle title={t('iot.plot.sensors')} />
        <RowGroup>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} hasAlert={alertingIds.has(device.id)} />
          ))}
        </RowGroup>
      </>
    )
  );
}

export function PlotSensorCharts({ plot, period }: ExtensionPoints['plotAnalysis']) {
  const t = useTranslate();
  const params: SensorChartParams = { plotId: plot.id, range: period === 'week' ? '7d' : '30d' };
  const result = useValueQuery(sensorChartsQuery, params);
  return (
    <>
      <SectionTitle
        title={joinDetails(t('iot.plot.sensors'), t(`iot.charts.periods.${params.range}`))}
      />
      <QueryView
        isCompact
        result={result}
        skeleton={<Skeleton blockHeights={[340]} rowCount={0} />}
      >
        {(charts) =>
          charts.items.length > 0 ? (
            <MetricCharts charts={charts} params={params} />
          ) : (
            <NoSensorsRow plotId={plot.id} />
          )
        }
      </QueryView>
    </>
  );
}

/** A choice of metric, and its chart for each device that reports it. */
function MetricCharts({ charts, params }: { charts: SeriesCharts; params: SensorChartParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const devices = useCollection(devicesQuery, { archived: false }).data;
  const [chosenMetric, setChosenMetric] = useState<string>();
  const metrics = [...new Set(charts.items.map(({ series }) => normalizeMetric(series.metric)))];
  const selectedMetric = metrics.find((metric) => metric === chosenMetric) ?? metrics[0];
  const getOfflineTimeout = (deviceId: string) =>
    devices?.find(({ id }) => id === deviceId)?.offlineTimeoutMinutes ??
    DEFAULT_OFFLINE_TIMEOUT_MINUTES;

  return (
    <>
      <ChipBar>
        {metrics.map((metric) => (
          <Chip
            key={metric}
            label={getMetricLabel(metric, t)}
            isSelected={metric === selectedMetric}
            onPress={() => setChosenMetric(metric)}
          />
        ))}
      </ChipBar>
      {charts.items
        .filter(({ series }) => normalizeMetric(series.metric) === selectedMetric)
        .map(({ series, deviceName }) => (
          <SeriesChartCard
            key={series.id}
            title={deviceName}
            series={series}
            params={params}
            offlineTimeoutMinutes={getOfflineTimeout(series.deviceId)}
            accessory={
              <IconButton
                variant="plain"
                icon="chevron-forward"
                label={t('iot.plot.openDevice', { name: deviceName })}
                onPress={() => navigation.navigate('DeviceDetail', { deviceId: series.deviceId })}
              />
            }
          />
        ))}
      {charts.omittedCount > 0 && (
        <Text variant="caption" color="textSubtle">
          {t('iot.plot.omitted', { count: charts.omittedCount })}
        </Text>
      )}
    </>
  );
}

function NoSensorsRow({ plotId }: { plotId: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAdd = navigation.canNavigate('NewDevice');
  return (
    <RowGroup>
      <Row
        icon="radio-outline"
        iconColor="sensor"
        title={t(canAdd ? 'iot.plot.addSensor' : 'iot.plot.noReadings')}
        subtitle={t('iot.plot.emptyMessage')}
        onPress={canAdd ? () => navigation.navigate('NewDevice', { linkId: plotId }) : undefined}
      />
    </RowGroup>
  );
}
