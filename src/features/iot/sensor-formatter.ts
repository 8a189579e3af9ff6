import type { AlertFields, Device, Series, Threshold } from '@/core/api';
import { type Formatter, joinDetails, useFormatter } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';

import { isMachineState } from './metrics';

const MINUTE_MS = 60_000;
const UNSPACED_UNITS = ['', '%', '°'];

/** Formats readings, limits, alerts and the online state. */
export class SensorFormatter {
  constructor(
    private readonly formatter: Formatter,
    private readonly t: Translate,
  ) {}

  /** Smaller values keep more decimals, so that a density of 0.992 does not read as 1. */
  formatNumber(value: number): string {
    const magnitude = Math.abs(value);
    const fractionDigitCount = [1000, 10, 2].filter((bound) => magnitude < bound).length;
    return this.formatter.formatNumber(value, fractionDigitCount);
  }

  formatValue(value: number, unit: string): string {
    return appendUnit(this.formatNumber(value), unit);
  }

  /** For limits and peaks, where rounding could make a peak look equal to its limit. */
  formatPreciseValue(value: number, unit: string): string {
    return appendUnit(this.formatter.formatNumber(value, 3), unit);
  }

  formatLatestValue({ kind, latestValue, unit }: Series): string {
    return kind === 'state'
      ? this.formatState(latestValue !== 0)
      : this.formatValue(latestValue, unit);
  }

  /** For a device that no longer reports, whose machine may have started or stopped since. */
  formatStaleValue({ kind, latestValue, unit }: Series): string {
    return kind === 'state'
      ? this.t(latestValue === 0 ? 'iot.state.wasStopped' : 'iot.state.wasRunning')
      : this.formatValue(latestValue, unit);
  }

  formatState(isRunning: boolean): string {
    return this.t(isRunning ? 'iot.state.running' : 'iot.state.stopped');
  }

  formatLimit(limit: 'min' | 'max', value: number, unit: string): string {
    return this.t(`iot.limit.${limit}`, { value: this.formatPreciseValue(value, unit) });
  }

  formatThreshold({ metric, min, max, unit }: Threshold): string {
    if (isMachineState(metric)) {
      return this.t(max === 0 ? 'iot.limit.running' : 'iot.limit.stopped');
    }
    return joinDetails(
      typeof min === 'number' && this.formatLimit('min', min, unit ?? ''),
      typeof max === 'number' && this.formatLimit('max', max, unit ?? ''),
    );
  }

  /** Rounds down to the largest unit: "25 min", "3 h" or "2 days". */
  formatElapsedTime(durationMs: number): string {
    const minutes = Math.max(Math.floor(durationMs / MINUTE_MS), 1);
    const hours = Math.floor(minutes / 60);
    if (hours >= 48) {
      return this.t('iot.dayCount', { count: Math.floor(hours / 24) });
    }
    return hours > 0 ? this.t('dates.hours', { hours }) : this.t('dates.minutes', { minutes });
  }

  /** Returns "Online · 2 min ago" or "Offline for 3 h"; `onlineLabel` replaces "Online". */
  formatStatus(
    { archived, status, lastSeen }: Device,
    now: number,
    onlineLabel = this.t('iot.status.online'),
  ): string {
    if (archived) {
      return this.t('fields.device.archived');
    }
    if (lastSeen === null) {
      return this.t('iot.status.waiting');
    }
    const duration = this.formatElapsedTime(now - lastSeen);
    if (status === 'offline') {
      return this.t('iot.status.offlineFor', { duration });
    }
    return joinDetails(
      onlineLabel,
      now - lastSeen < MINUTE_MS
        ? this.t('iot.status.now')
        : this.t('iot.status.age', { duration }),
    );
  }

  formatOnlineCount(onlineCount: number, deviceCount: number): string {
    return deviceCount === 0
      ? this.t('iot.noDevices')
      : this.t('iot.onlineOfTotal', {
          online: this.formatter.formatNumber(onlineCount),
          total: this.formatter.formatNumber(deviceCount),
        });
  }

  /** Returns "Above 28 °C", or "Stopped" for a machine's state. */
  formatExcursion({
    metric,
    direction,
    limitValue,
    unit,
  }: Pick<AlertFields, 'metric' | 'direction' | 'limitValue' | 'unit'>): string {
    if (isMachineState(metric)) {
      return this.formatState(direction === 'above');
    }
    return this.t(`iot.alerts.excursion.${direction}`, {
      limit: this.formatPreciseValue(limitValue, unit),
    });
  }

  /** A machine's state has no peak. */
  formatPeak({ metric, direction, peakValue, unit }: AlertFields): string | undefined {
    if (isMachineState(metric)) {
      return undefined;
    }
    return this.t(`iot.alerts.peak.${direction}`, {
      value: this.formatPreciseValue(peakValue, unit),
    });
  }
}

function appendUnit(text: string, unit: string): string {
  return UNSPACED_UNITS.includes(unit) ? `${text}${unit}` : `${text}\u00a0${unit}`;
}

export function useSensorFormatter(): SensorFormatter {
  return new SensorFormatter(useFormatter(), useTranslate());
}
