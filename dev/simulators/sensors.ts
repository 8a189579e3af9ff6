/** Sends the readings of the demo devices through `POST /ingest`. */

import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildAccessHeaders, ingestReadings, type NewReading, toApiError } from '@/core/api';

import { FACTORY_DEVICES } from '../demo/factory';
import { type DemoDevice, ESTATE_DEVICES } from '../demo/iot-devices';
import { HOUR_MS } from '../demo/iot-signals';
import { getLocalUrl } from '../services/ports';
import { CACHE_DIRECTORY } from '../services/processes';

const REPORT_INTERVAL_MS = 10_000;
const HISTORY_MS = 30 * 24 * HOUR_MS;
/** This much of the history has several readings an hour; the rest has one. */
const DENSE_HISTORY_MS = 7 * 24 * HOUR_MS;
const MAX_BATCH_SIZE = 5000;
const OUTAGE_MS = 3 * HOUR_MS;
/** A replaced token or an archived device gives 401, and a disabled module 403. */
const REFUSAL_STATUSES = [401, 403];

const DEVICES = [...ESTATE_DEVICES, ...FACTORY_DEVICES];

/** The server shows a token once, so the seeder stores this for later runs. */
interface SimulatorState {
  tokensByName: Record<string, string | undefined>;
  longitude: number;
  lastReportAt: number;
}

function getStatePath(basePort: number): string {
  return path.join(CACHE_DIRECTORY, `sensors-${basePort}.json`);
}

/** Returns timestamps after `start` up to and including `end`, oldest first. */
function listTimestamps(start: number, end: number, denseIntervalMs: number): number[] {
  const timestamps = [];
  for (
    let ts = end;
    ts > Math.max(start, end - HISTORY_MS);
    ts -= end - ts < DENSE_HISTORY_MS ? denseIntervalMs : HOUR_MS
  ) {
    timestamps.push(ts);
  }
  return timestamps.reverse();
}

class SensorSimulator {
  private readonly startedAt = Date.now();

  constructor(
    private readonly basePort: number,
    private readonly state: SimulatorState,
  ) {}

  /** Sends what `devices` measured since the last report. */
  async sendReports(devices: DemoDevice[]): Promise<void> {
    const now = Date.now();
    for (const device of devices) {
      const timestamps = listTimestamps(
        this.state.lastReportAt,
        device.isOffline ? now - OUTAGE_MS : now,
        device.isOnVehicle ? HOUR_MS / 12 : HOUR_MS / 4,
      );
      const readings = timestamps.flatMap((ts) => this.buildReadings(device, ts));
      for (let start = 0; start < readings.length; start += MAX_BATCH_SIZE) {
        await this.sendReadings(device, readings.slice(start, start + MAX_BATCH_SIZE));
      }
    }
    this.state.lastReportAt = now;
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(getStatePath(this.basePort), JSON.stringify(this.state));
  }

  async reportContinuously(): Promise<never> {
    const onlineDevices = DEVICES.filter(({ isOffline }) => !isOffline);
    while (true) {
      await this.sendReports(onlineDevices).catch((error) =>
        console.error(`Sensor simulator: ${error}`),
      );
      await sleep(REPORT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  private buildReadings({ metrics }: DemoDevice, ts: number): NewReading[] {
    const time = {
      localHours: ts / HOUR_MS + Math.round(this.state.longitude / 15),
      elapsedHours: (ts - this.startedAt) / HOUR_MS,
    };
    return metrics.map(({ metric, unit, getValue }) => {
      const value = getValue(time);
      return { metric, unit, ts, value: Number(value.toFixed(value < 10 ? 2 : 1)) };
    });
  }

  private async sendReadings({ fields }: DemoDevice, readings: NewReading[]): Promise<void> {
    const token = this.state.tokensByName[fields.name];
    if (!token) {
      return;
    }
    try {
      await ingestReadings(
        { readings },
        {
          baseURL: getLocalUrl(this.basePort, 'api'),
          proxy: false,
          headers: buildAccessHeaders(token),
        },
      );
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(toApiError(error).status)) {
        throw error;
      }
    }
  }
}

/** Sends the history of newly created demo devices and stores their tokens for the simulator. */
export function initializeSensors(
  basePort: number,
  state: Omit<SimulatorState, 'lastReportAt'>,
): Promise<void> {
  return new SensorSimulator(basePort, { ...state, lastReportAt: 0 }).sendReports(DEVICES);
}

/** Backfills the time since the previous run, then reports until the process exits. */
export async function startSensorSimulator(basePort: number): Promise<void> {
  const statePath = getStatePath(basePort);
  if (!existsSync(statePath)) {
    console.warn(
      `The sensor simulator is off: ${statePath} is missing. \`npm run dev -- --reset\` recreates it with the demo data.`,
    );
    return;
  }
  void new SensorSimulator(
    basePort,
    JSON.parse(readFileSync(statePath, 'utf8')),
  ).reportContinuously();
}
