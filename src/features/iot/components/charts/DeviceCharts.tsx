import { useState } from 'react';

import { Button, SegmentedControl } from '@/components';
import { ChartRange, type Device } from '@/core/api';
import { useTranslate } from '@/core/i18n';

import { SeriesChartCard } from './SeriesChartCard';
import { getMetricLabel } from '../../metrics';

/** A device has up to 64 series, so further charts are drawn on request. */
const CHART_PAGE_SIZE = 4;

/** All charts share one range, so that their time axes line up. */
export function DeviceCharts({ device }: { device: Device }) {
  const t = useTranslate();
  const [range, setRange] = useState<ChartRange>('24h');
  const [visibleCount, setVisibleCount] = useState(CHART_PAGE_SIZE);
  const rangeOptions = Object.values(ChartRange).map((value) => ({
    value,
    label: t(`iot.charts.ranges.${value}`),
  }));

  return (
    <>
      <SegmentedControl<ChartRange> options={rangeOptions} value={range} onChange={setRange} />
      {device.series.slice(0, visibleCount).map((series) => (
        <SeriesChartCard
          key={series.id}
          title={getMetricLabel(series.metric, t)}
          series={series}
          params={{ deviceId: device.id, range }}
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
