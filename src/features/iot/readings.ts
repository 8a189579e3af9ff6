/** Applies live readings to records that were fetched earlier. */

import type { AlertFields, Device, ReadingEvent, Series } from '@/core/api';

/** The latest live reading of each series of one device, by series id. */
export type DeviceReadings = Record<string, ReadingEvent>;

export function applyReading(series: Series, reading: ReadingEvent | undefined): Series {
  return reading && reading.ts >= series.latestTs
    ? { ...series, latestValue: reading.value, latestTs: reading.ts }
    : series;
}

export function applyReadings(device: Device, readings: DeviceReadings = {}): Device {
  const lastSeen = Math.max(0, ...Object.values(readings).map(({ receivedAt }) => receivedAt));
  return {
    ...device,
    ...(lastSeen > (device.lastSeen ?? 0) && { lastSeen, status: 'online', online: true }),
    series: device.series.map((series) => applyReading(series, readings[series.id])),
  };
}

export function exceedsPeak({ direction, peakValue }: AlertFields, value: number): boolean {
  return direction === 'above' ? value > peakValue : value < peakValue;
}
