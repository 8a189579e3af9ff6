import type { Alert } from '@/core/api';
import { joinDetails, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';

import { SeriesChartCard } from './SeriesChartCard';
import { findCoveringRange } from '../../chart-points';
import { deviceQuery } from '../../devices.api';
import { findByMetric, getMetricLabel } from '../../metrics';

/** The alert's series since before it opened. Renders nothing once that series is deleted. */
export function AlertChart({ alert: { deviceId, metric, openedAt } }: { alert: Alert }) {
  const t = useTranslate();
  const device = useRecord(deviceQuery, deviceId).data;
  const range = findCoveringRange(useNow() - openedAt);
  const series = device && findByMetric(device.series, metric);
  if (!device || !series) {
    return null;
  }
  return (
    <SeriesChartCard
      title={joinDetails(getMetricLabel(metric, t), t(`iot.charts.periods.${range}`))}
      series={series}
      params={{ deviceId, range }}
      offlineTimeoutMinutes={device.offlineTimeoutMinutes}
    />
  );
}
