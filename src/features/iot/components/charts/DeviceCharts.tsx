import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, SegmentedControl } from '@/components';
import { ChartRange, type Device, type Series } from '@/core/api';
import { useTranslate } from '@/core/i18n';

import { SeriesChartCard } from './SeriesChartCard';
import { getMetricLabel } from '../../metrics';

/** A device has up to 64 series, so further charts are drawn on request. */
const CHART_PAGE_SIZE = 4;
const RANGE_CONTROL_WIDTH = 184;
const MIN_INLINE_CONTROL_WINDOW_WIDTH = 370;

export function DeviceCharts({ device }: { device: Device }) {
  const t = useTranslate();
  const [visibleCount, setVisibleCount] = useState(CHART_PAGE_SIZE);
  return (
    <>
      {device.series.slice(0, visibleCount).map((series) => (
        <DeviceChart
          key={series.id}
          series={series}
          offlineTimeoutMinutes={device.offlineTimeoutMinutes}
        />
      ))}
      {device.series.length > visibleCount && (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={t('iot.charts.showMore')}
          onPress={() => setVisibleCount(visibleCount + CHART_PAGE_SIZE)}
        />
      )}
    </>
  );
}

function DeviceChart(props: { series: Series; offlineTimeoutMinutes: number }) {
  const t = useTranslate();
  const [range, setRange] = useState<ChartRange>('24h');
  const isNarrow = useWindowDimensions().width < MIN_INLINE_CONTROL_WINDOW_WIDTH;
  const { metric, deviceId } = props.series;
  const rangeOptions = Object.values(ChartRange).map((value) => ({
    value,
    label: t(`iot.charts.ranges.${value}`),
  }));
  return (
    <SeriesChartCard
      {...props}
      title={getMetricLabel(metric, t)}
      params={{ deviceId, range }}
      accessory={
        <View style={{ minWidth: isNarrow ? '100%' : RANGE_CONTROL_WIDTH }}>
          <SegmentedControl<ChartRange> options={rangeOptions} value={range} onChange={setRange} />
        </View>
      }
    />
  );
}
