/**
 * Live readings stay outside the query cache: a company sends up to 200 a second, and a cache
 * update would sort and render the whole device list for each of them.
 */

import type { Query } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Alert, Device, ReadingEvent, Series, SeriesCharts } from '@/core/api';
import { subscribeToLiveEvent } from '@/core/live';
import {
  findCachedRecord,
  invalidation,
  parseQueryKey,
  refetchMatchingQueries,
  updateCachedRecord,
} from '@/core/queries';
import { useCompanyStore } from '@/store';

import { sensorChartsQuery } from './devices.api';
import { findByMetric } from './metrics';
import { applyReading, applyReadings, type DeviceReadings, exceedsPeak } from './readings';

const CHART_REFETCH_DELAY_MS = 5000;
/** One reading barely changes a chart of a week or more, so those are refetched less often. */
const LONG_RANGE_REFETCH_INTERVAL_MS = 60_000;

const useReadingStore = create<Record<string, DeviceReadings>>(() => ({}));

/** Renders again only for readings of this device. */
export function useDeviceReadings(deviceId: string): DeviceReadings | undefined {
  return useReadingStore((state) => state[deviceId]);
}

export function useLiveDevice(device: Device): Device {
  return applyReadings(device, useDeviceReadings(device.id));
}

export function useLiveSeries(series: Series): Series {
  const reading = useReadingStore((state) => state[series.deviceId]?.[series.id]);
  return applyReading(series, reading);
}

function storeReading(reading: ReadingEvent): void {
  useReadingStore.setState((state) => ({
    [reading.deviceId]: { ...state[reading.deviceId], [reading.seriesId]: reading },
  }));
}

/** The server sends no `change` event for a new series or for a new peak of an alert. */
function updateDerivedRecords({ deviceId, seriesId, metric, value }: ReadingEvent): void {
  const device = findCachedRecord<Device>('device', deviceId)?.record;
  if (!device) {
    return;
  }
  if (!device.series.some(({ id }) => id === seriesId)) {
    invalidation.scheduleTopic('device', deviceId);
  }
  const alertId = findByMetric(device.unresolvedAlerts, metric)?.id;
  const alert = alertId && findCachedRecord<Alert>('alert', alertId)?.record;
  if (alert && alert.state !== 'closed' && exceedsPeak(alert, value)) {
    updateCachedRecord<Alert>('alert', alert.id, (cached) => ({ ...cached, peakValue: value }));
  }
}

function isOutdatedChart({ queryKey, state }: Query, deviceIds: Set<string>): boolean {
  if (
    parseQueryKey(queryKey).definition?.name !== sensorChartsQuery.name ||
    state.fetchStatus !== 'idle' ||
    !state.data
  ) {
    return false;
  }
  const { range, items } = state.data as SeriesCharts;
  return (
    items.some(({ series }) => deviceIds.has(series.deviceId)) &&
    (range === '24h' || Date.now() - state.dataUpdatedAt > LONG_RANGE_REFETCH_INTERVAL_MS)
  );
}

/** Returns the function that stops applying readings. */
export function startLiveReadings(): () => void {
  let reportingDeviceIds = new Set<string>();
  let chartTimer: ReturnType<typeof setTimeout> | undefined;

  const clearReadings = () => useReadingStore.setState({}, true);
  const refetchCharts = () => {
    const deviceIds = reportingDeviceIds;
    reportingDeviceIds = new Set();
    chartTimer = undefined;
    void refetchMatchingQueries((query) => isOutdatedChart(query, deviceIds));
  };
  const unsubscribers = [
    subscribeToLiveEvent('reading', (reading) => {
      storeReading(reading);
      updateDerivedRecords(reading);
      reportingDeviceIds.add(reading.deviceId);
      chartTimer ??= setTimeout(refetchCharts, CHART_REFETCH_DELAY_MS);
    }),
    useCompanyStore.subscribe(
      (state, previous) =>
        state.selectedCompanyId !== previous.selectedCompanyId && clearReadings(),
    ),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(chartTimer);
    clearReadings();
  };
}
