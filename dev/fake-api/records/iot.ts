import type {
  Alert,
  Device,
  MetricSuggestion,
  ReadingEvent,
  Series,
  SeriesChart,
  SeriesChartPoint,
} from '@/core/api';

import { buildIdentity } from './identity';

const HOUR_MS = 3_600_000;

/** The builders' defaults describe one tank with one temperature series. */
export const DEVICE_ID = 'device-1';
export const SERIES_ID = 'series-1';

export const METRIC_SUGGESTIONS: MetricSuggestion[] = [
  {
    metric: 'soil_moisture',
    label: 'Soil moisture',
    unit: '%',
    kind: 'gauge',
    deviceTypes: ['soil'],
  },
  { metric: 'temperature', label: 'Temperature', unit: '°C', kind: 'gauge', deviceTypes: ['tank'] },
  { metric: 'running', label: 'Machine state', unit: '', kind: 'state', deviceTypes: ['machine'] },
];

export function buildSeries(fields: Partial<Series> = {}): Series {
  return {
    id: SERIES_ID,
    deviceId: DEVICE_ID,
    metric: 'temperature',
    unit: '°C',
    kind: 'gauge',
    latestValue: 17.4,
    latestTs: Date.now(),
    ...fields,
  };
}

export function buildDevice(fields: Partial<Device> = {}): Device {
  return {
    ...buildIdentity(),
    id: DEVICE_ID,
    name: 'Tank 3',
    type: 'tank',
    groupName: null,
    linkId: null,
    linkType: null,
    linkName: null,
    devEui: null,
    speedUnit: 'knots',
    offlineTimeoutMinutes: 15,
    thresholds: [],
    credentialIssuedAt: 0,
    lastSeen: Date.now(),
    status: 'online',
    online: (fields.status ?? 'online') === 'online',
    series: [buildSeries({ deviceId: fields.id ?? DEVICE_ID })],
    sparkline: [17, 17.4],
    unresolvedAlerts: [],
    archived: false,
    ...fields,
  };
}

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  const { id, companyId } = buildIdentity();
  return {
    id,
    companyId,
    deviceId: DEVICE_ID,
    deviceName: 'Tank 3',
    metric: 'temperature',
    unit: '°C',
    direction: 'above',
    limitValue: 28,
    value: 28.4,
    peakValue: 31.2,
    state: 'open',
    openedAt: Date.now(),
    acknowledgedAt: null,
    inRangeSince: null,
    closedAt: null,
    closeReason: null,
    ...fields,
  };
}

export function buildReadingEvent(
  fields: Partial<ReadingEvent> = {},
): ReadingEvent & { type: 'reading' } {
  const now = Date.now();
  return {
    type: 'reading',
    deviceId: DEVICE_ID,
    seriesId: SERIES_ID,
    metric: 'temperature',
    unit: '°C',
    value: 19.5,
    ts: now,
    receivedAt: now,
    ...fields,
  };
}

export function buildChartPoint({
  ts = 0,
  ...fields
}: Partial<SeriesChartPoint> = {}): SeriesChartPoint {
  return { ts, endTs: ts + HOUR_MS, readingCount: 4, min: 16, mean: 17, max: 19, ...fields };
}

/** Returns a chart of `series` with one bucket, which has `pointFields`. */
export function buildSeriesChart(
  series: Series,
  pointFields: Partial<SeriesChartPoint> = {},
): SeriesChart {
  const point = buildChartPoint(pointFields);
  return {
    series,
    deviceName: 'Tank 3',
    thresholdMin: null,
    thresholdMax: 28,
    points: [point],
    summary: point,
  };
}
