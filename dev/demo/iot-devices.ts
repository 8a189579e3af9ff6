import type { NewDevice } from '@/core/api';

import {
  addExcursion,
  createDailyCycle,
  createDrift,
  createSoilMoisture,
  getDailyRainfall,
  type Signal,
} from './iot-signals';

export interface DemoDevice {
  /** `name` is unique across the demo companies. */
  fields: NewDevice;
  /** A plot's name. */
  plotName?: string;
  isOnVehicle?: boolean;
  /** The history ends three hours before seeding, and the simulator sends nothing. */
  isOffline?: boolean;
  metrics: { metric: string; unit: string; getValue: Signal }[];
}

function buildSoilProbe(number: number, plotName: string, minMoisture: number): DemoDevice {
  return {
    fields: {
      name: `Soil probe ${number}`,
      type: 'soil',
      offlineTimeoutMinutes: 45,
      thresholds: [{ metric: 'soil_moisture', unit: '%', min: 15, max: 40 }],
    },
    plotName,
    metrics: [
      { metric: 'soil_moisture', unit: '%', getValue: createSoilMoisture(number, minMoisture) },
      { metric: 'soil_temperature', unit: '°C', getValue: createDailyCycle(number, 20, 2.5) },
    ],
  };
}

function buildTank(number: number, getTemperature: Signal): DemoDevice {
  return {
    fields: {
      name: `Tank ${number}`,
      type: 'tank',
      groupName: 'Winery',
      thresholds: [{ metric: 'temperature', unit: '°C', max: 28 }],
    },
    metrics: [{ metric: 'temperature', unit: '°C', getValue: getTemperature }],
  };
}

/** `lastSeen` is the time of receipt, so the shortest timeout turns it offline a minute after seeding. */
function markOffline(device: DemoDevice): DemoDevice {
  return { ...device, isOffline: true, fields: { ...device.fields, offlineTimeoutMinutes: 1 } };
}

export const ESTATE_DEVICES: DemoDevice[] = [
  buildSoilProbe(1, 'North Slope', 22),
  buildSoilProbe(2, 'North Slope', 25),
  buildSoilProbe(3, 'River Terrace', 27),
  buildSoilProbe(4, 'Chapel Field', 20),
  markOffline(buildSoilProbe(5, 'Old Vines', 17)),
  {
    fields: {
      name: 'Weather mast',
      type: 'weather',
      thresholds: [{ metric: 'air_temperature', unit: '°C', min: 2, max: 38 }],
    },
    plotName: 'North Slope',
    metrics: [
      { metric: 'air_temperature', unit: '°C', getValue: createDailyCycle(11, 21, 7) },
      { metric: 'air_humidity', unit: '%', getValue: createDailyCycle(11, 56, -20) },
      { metric: 'daily_rainfall', unit: 'mm', getValue: getDailyRainfall },
      { metric: 'wind_speed', unit: 'm/s', getValue: createDailyCycle(12, 3, 1.8) },
    ],
  },
  buildTank(1, createDrift(21, 17.4, 1.2)),
  buildTank(
    2,
    addExcursion(createDrift(22, 24, 1.2), { peakHours: -98, widthHours: 3, height: 6 }),
  ),
  buildTank(
    3,
    addExcursion(
      addExcursion(createDrift(23, 21, 1.4), { peakHours: -220, widthHours: 3, height: 9.5 }),
      { peakHours: 1, widthHours: 4, height: 11 },
    ),
  ),
  {
    fields: {
      name: 'Press',
      type: 'machine',
      groupName: 'Winery',
      thresholds: [{ metric: 'pressure', unit: 'bar', max: 2 }],
    },
    metrics: [{ metric: 'pressure', unit: 'bar', getValue: createDrift(31, 1.3, 0.5) }],
  },
  {
    fields: {
      name: 'Cargo sensor',
      type: 'tracker',
      thresholds: [{ metric: 'temperature', unit: '°C', min: 8, max: 20 }],
    },
    isOnVehicle: true,
    metrics: [
      {
        metric: 'temperature',
        unit: '°C',
        getValue: addExcursion(createDailyCycle(41, 14, 1.5), {
          peakHours: -50,
          widthHours: 2,
          height: 9,
        }),
      },
    ],
  },
];
