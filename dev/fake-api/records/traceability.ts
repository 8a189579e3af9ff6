import type {
  Lot,
  LotTrace,
  PlotRestriction,
  PlotRipeness,
  Product,
  Recall,
  Sample,
  Shipment,
  Spray,
  SprayedProduct,
  TracedTrip,
  Treatment,
} from '@/core/api';

import { buildIdentity, getRelativeDate } from './identity';

const HOUR_MS = 3_600_000;

const PRODUCT_VALUES = {
  name: 'Bordeaux mixture',
  authorisationNumber: 'AV 0457',
  activeSubstance: 'Copper sulphate',
  doseUnit: 'kg_per_ha',
  copperPercent: 20,
  reEntryHours: 48,
  preHarvestDays: 21,
} satisfies Partial<SprayedProduct>;

export function buildProduct(fields: Partial<Product> = {}): Product {
  return { ...buildIdentity(), ...PRODUCT_VALUES, usualDose: 3, archived: false, ...fields };
}

/** `product-1` on `plot-1`, ending now. */
export function buildSpray(fields: Partial<Spray> = {}): Spray {
  const { plots = [{}], products = [{}] } = fields;
  return {
    ...buildIdentity(),
    userId: 'user-1',
    operatorName: 'Rui Santos',
    startedAt: null,
    sprayedAt: Date.now(),
    date: getRelativeDate(0),
    noEntryUntil: Date.now() + 48 * HOUR_MS,
    harvestFrom: getRelativeDate(21),
    copperKgPerHa: 0.6,
    target: null,
    note: null,
    deleted: false,
    ...fields,
    plots: plots.map((plot) => ({
      plotId: 'plot-1',
      plotName: 'North Slope',
      plotAreaHa: 8.4,
      areaHa: 8.4,
      bbch: 79,
      parcelReference: null,
      taskId: null,
      ...plot,
    })),
    products: products.map((product) => ({
      ...PRODUCT_VALUES,
      productId: 'product-1',
      dose: 3,
      ...product,
    })),
  };
}

export function buildTreatment(fields: Partial<Treatment> = {}): Treatment {
  const { id, sprayedAt, date, noEntryUntil, harvestFrom } = buildSpray();
  return {
    sprayId: id,
    taskId: null,
    inProgress: false,
    sprayedAt,
    date,
    noEntryUntil,
    harvestFrom,
    productIds: ['product-1'],
    productNames: [PRODUCT_VALUES.name],
    ...fields,
  };
}

export function buildPlotRestriction(treatment = buildTreatment()): PlotRestriction {
  const { inProgress, noEntryUntil, harvestFrom } = treatment;
  return {
    plotId: 'plot-1',
    isSpraying: inProgress,
    noEntryUntil,
    harvestFrom,
    isIntervalUnknown: harvestFrom === null,
    treatments: [treatment],
  };
}

export function buildSample(fields: Partial<Sample> = {}): Sample {
  return {
    ...buildIdentity(),
    plotId: 'plot-1',
    userId: 'user-1',
    date: getRelativeDate(-1),
    sugar: 21.5,
    sugarUnit: 'brix',
    ph: 3.3,
    acidity: 6.8,
    note: null,
    deleted: false,
    ...fields,
  };
}

export function buildLot(fields: Partial<Lot> = {}): Lot {
  return {
    ...buildIdentity(),
    plotId: 'plot-1',
    plotName: 'North Slope',
    variety: 'Syrah',
    userId: 'user-1',
    date: getRelativeDate(0),
    weightKg: 900,
    sugar: 24,
    sugarUnit: 'brix',
    note: null,
    earlyHarvestReason: null,
    harvestAllowedFrom: null,
    flagged: false,
    publishedFacts: null,
    publicUrl: null,
    allocated: { deliveryKg: 0, pickupKg: 0 },
    deleted: false,
    ...fields,
    code: fields.code ?? '2026-NS-001',
  };
}

export function buildShipment(fields: Partial<Shipment> = {}): Shipment {
  return {
    allocationId: 'allocation-1',
    lotId: 'lot-1',
    tripId: 'trip-1',
    stopId: 'stop-1',
    kind: 'delivery',
    status: 'delivered',
    address: 'Rua do Cais 12',
    plannedDate: getRelativeDate(0),
    completedAt: Date.now(),
    failReason: null,
    recipientName: 'Ana Teixeira',
    weightKg: 900,
    customer: { id: 'customer-1', name: 'Adega Central', phone: null, email: null },
    ...fields,
  };
}

export function buildTracedTrip(fields: Partial<TracedTrip> = {}): TracedTrip {
  const endedAt = Date.now();
  const startedAt = endedAt - HOUR_MS;
  return {
    id: 'trip-1',
    status: 'completed',
    plannedDate: getRelativeDate(0),
    startedAt,
    endedAt,
    vehiclePlate: 'AA-41-BT',
    vehicleKind: 'Van',
    driverName: 'Nuno Alves',
    shipments: [buildShipment()],
    proofs: [],
    track: {
      distanceM: 12_000,
      points: [
        { lat: 41.16, lon: -7.55, speed: null, ts: startedAt },
        { lat: 41.17, lon: -7.69, speed: null, ts: endedAt },
      ],
    },
    temperatures: [
      {
        deviceId: 'device-1',
        deviceName: 'Cargo sensor',
        metric: 'temperature',
        min: 12,
        max: 16,
        mean: 14,
        points: [
          { ts: startedAt, min: 12, max: 12, mean: 12, readingCount: 1 },
          { ts: endedAt, min: 16, max: 16, mean: 16, readingCount: 1 },
        ],
      },
    ],
    ...fields,
  };
}

export function buildLotTrace(fields: Partial<LotTrace> = {}): LotTrace {
  return {
    lot: buildLot(),
    seasonStart: getRelativeDate(-100),
    stages: [],
    sprays: [buildSpray({ date: getRelativeDate(-30), harvestFrom: getRelativeDate(-9) })],
    unrecordedSprays: [],
    samples: [buildSample()],
    trips: [buildTracedTrip()],
    ...fields,
  };
}

export function buildPlotRipeness(): PlotRipeness {
  return {
    seasonStart: getRelativeDate(-100),
    seasonEnd: getRelativeDate(200),
    sugarUnit: 'brix',
    targetSugar: 24,
    samples: [buildSample()],
    trend: {
      date: getRelativeDate(-1),
      sugar: 21.5,
      sugarPerDay: 0.25,
      targetDate: getRelativeDate(9),
    },
  };
}

export function buildRecall(): Recall {
  return {
    weightKg: 900,
    lots: [{ lot: buildLot(), treatments: [], shipments: [buildShipment()] }],
    customers: [
      {
        id: 'customer-1',
        name: 'Adega Central',
        phone: null,
        email: null,
        lotCodes: ['2026-NS-001'],
        deliveredKg: 500,
        pendingKg: 400,
      },
    ],
  };
}
