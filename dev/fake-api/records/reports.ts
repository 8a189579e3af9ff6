import type {
  ReportHeader,
  SensorReport,
  SprayReport,
  TransportFigures,
  TransportReport,
  VineyardReport,
} from '@/core/api';

import { buildSeries, buildSeriesChart, DEVICE_ID } from './iot';
import { buildTotals } from './vineyard';

const header: ReportHeader = {
  companyName: 'Test Agro',
  timeZone: 'Europe/Lisbon',
  from: '2026-06-01',
  to: '2026-06-30',
  generatedAt: 0,
};

export function buildTransportReport(fields: Partial<TransportFigures> = {}): TransportReport {
  const totals: TransportFigures = {
    id: null,
    name: null,
    tripCount: 2,
    completedTripCount: 2,
    cancelledTripCount: 0,
    untrackedTripCount: 0,
    distanceKm: 120,
    stopCount: 4,
    deliveredCount: 3,
    failedCount: 1,
    deliveryRate: 0.75,
    failureReasons: [{ reason: 'Closed', count: 1 }],
    ...fields,
  };
  const buildBreakdown = (name: string | null) => ({
    items: [{ ...totals, name }],
    omittedCount: 0,
  });
  return {
    header,
    totals,
    days: [],
    drivers: buildBreakdown('Rui Sousa'),
    vehicles: buildBreakdown('AA-12-BB'),
    customers: buildBreakdown(null),
  };
}

/** One plot, without weather or records. */
export function buildVineyardReport(): VineyardReport {
  const figures = { areaHa: 2, gddDifference: null, tasks: [], sprayCount: 0, harvest: null };
  return {
    ...figures,
    header,
    gdd: null,
    rainMm: null,
    missingDayCount: 30,
    days: [],
    sugarUnit: 'brix',
    plots: [
      {
        ...figures,
        plotId: 'plot-1',
        name: 'North Slope',
        variety: 'Syrah',
        weather: buildTotals({ gdd: null, rainMm: null }),
        stages: [],
        copperKgPerHa: 0,
      },
    ],
  };
}

/** One spray of one product on two plots. */
export function buildSprayReport(): SprayReport {
  const sprayedAt = Date.parse('2026-06-10T08:00:00Z');
  const product = { productId: 'product-1', name: 'Sulphur 80', doseUnit: 'kg_per_ha' } as const;
  return {
    header,
    treatedAreaHa: 4,
    copperKg: 0,
    products: [{ ...product, sprayCount: 1, treatedAreaHa: 4, quantity: 16 }],
    sprays: [
      {
        id: 'spray-1',
        companyId: 'company-1',
        userId: 'user-1',
        createdAt: sprayedAt,
        sprayedAt,
        startedAt: null,
        date: '2026-06-10',
        noEntryUntil: sprayedAt,
        harvestFrom: '2026-06-15',
        copperKgPerHa: 0,
        deleted: false,
        note: null,
        operatorName: 'Rui Sousa',
        target: 'Powdery mildew',
        plots: ['North Slope', 'Old Vines'].map((plotName) => ({
          plotId: plotName,
          plotName,
          areaHa: 2,
          plotAreaHa: 2,
          bbch: 65,
          parcelReference: null,
          taskId: null,
        })),
        products: [
          {
            ...product,
            activeSubstance: 'Sulphur',
            authorisationNumber: 'AV-0412',
            copperPercent: 0,
            dose: 4,
            preHarvestDays: 5,
            reEntryHours: 0,
          },
        ],
      },
    ],
  };
}

export function buildSensorReportPage(deviceName: string, nextCursor: string | null): SensorReport {
  const chart = { ...buildSeriesChart(buildSeries()), deviceName };
  return {
    header,
    nextCursor,
    items: [
      {
        deviceId: DEVICE_ID,
        name: deviceName,
        type: 'soil',
        groupName: null,
        onlineMs: 3_600_000,
        uptime: 1,
        alertCount: 0,
        metrics: [{ chart, outOfRangeMs: 0 }],
      },
    ],
  };
}
