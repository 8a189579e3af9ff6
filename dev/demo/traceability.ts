import {
  createLot,
  createLotAllocation,
  createSample,
  createSpray,
  createStop,
  listPhenologyRecords,
  listPlots,
  listTrips,
  type Plot,
  publishLot,
  updatePlotRipeness,
} from '@/core/api';
import { addDays, toUtcMidnight } from '@/core/format/calendar-date';

import type { DemoEstate } from './estate';
import { createMixBuilder, type DemoProduct, findByName } from './traceability-products';
import { TEST_LOGIN_PLATE } from './transport-fleet';

const HOUR_MS = 3_600_000;
const SEASONS_AGO = [6, 5, 4, 3, 2, 1, 0];
/** The routine sprays end this many days ago, so that only `RECENT_SPRAYS` restrict a plot. */
const ROUTINE_END_DAYS = 35;

interface DemoSpray {
  products: DemoProduct[];
  target: string;
  /** Defaults to all plots. */
  plotNames?: string[];
}

const ROUTINE_SPRAYS: (DemoSpray & { seasonDay: number })[] = [
  { seasonDay: 112, products: ['bordeaux', 'sulphur'], target: 'Mildew' },
  {
    seasonDay: 126,
    products: ['bordeaux'],
    target: 'Downy mildew',
    plotNames: ['River Terrace', 'Spring Meadow', 'Chapel Field'],
  },
  { seasonDay: 138, products: ['bordeaux'], target: 'Downy mildew', plotNames: ['River Terrace'] },
  { seasonDay: 150, products: ['hydroxide'], target: 'Downy mildew' },
];

const RECENT_SPRAYS: (DemoSpray & { daysAgo: number })[] = [
  {
    daysAgo: 16,
    products: ['bacillus'],
    target: 'Grape moth',
    plotNames: ['Winery Block', 'Quarry'],
  },
  { daysAgo: 12, products: ['bordeaux'], target: 'Downy mildew', plotNames: ['Old Vines'] },
  { daysAgo: 1, products: ['hydroxide'], target: 'Downy mildew', plotNames: ['North Slope'] },
];

/** In °Brix. */
const RIPENESS = [
  { plotName: 'Winery Block', latestSugar: 18.4, targetSugar: 21 },
  { plotName: 'Old Vines', latestSugar: 17.6, targetSugar: 24 },
  { plotName: 'North Slope', latestSugar: 16.2, targetSugar: 23.5 },
];

/** The sugar of each sample is the plot's latest value minus `sugarDeficit`. */
const SAMPLES = [
  { daysAgo: 19, sugarDeficit: 5.3, ph: 2.78, acidity: 16.4 },
  { daysAgo: 14, sugarDeficit: 3.2, ph: 2.89, acidity: 13.1 },
  { daysAgo: 9, sugarDeficit: 1.4, ph: 2.97, acidity: 11.2 },
  { daysAgo: 4, sugarDeficit: 0, ph: 3.06, acidity: 9.6 },
];

async function seedSprays({ today, members }: DemoEstate, plots: Plot[]): Promise<void> {
  const { api } = members.field;
  const buildMix = await createMixBuilder(api);
  const recordSpray = ({ products, target, plotNames }: DemoSpray, date: string) => {
    const sprayedAt = toUtcMidnight(date) + 11.5 * HOUR_MS;
    const sprayedPlots = plots.flatMap(({ id, name }, index) =>
      plotNames?.includes(name) === false
        ? []
        : { plotId: id, parcelReference: `17-042-${118 + index}` },
    );
    return createSpray(
      {
        plots: sprayedPlots,
        products: buildMix(products),
        target,
        sprayedAt,
        startedAt: sprayedAt - 2 * HOUR_MS,
      },
      api,
    );
  };

  const { seasonStart } = findByName(plots, 'North Slope');
  for (const seasonsAgo of SEASONS_AGO) {
    for (const spray of ROUTINE_SPRAYS) {
      const date = addDays(seasonStart, spray.seasonDay - 364 * seasonsAgo);
      if (date <= addDays(today, -ROUTINE_END_DAYS)) {
        await recordSpray(spray, date);
      }
    }
  }
  for (const spray of RECENT_SPRAYS) {
    await recordSpray(spray, addDays(today, -spray.daysAgo));
  }
}

async function seedSamples({ today, members }: DemoEstate, plots: Plot[]): Promise<void> {
  const { api } = members.field;
  for (const { plotName, latestSugar, targetSugar } of RIPENESS) {
    const plotId = findByName(plots, plotName).id;
    await updatePlotRipeness(plotId, { targetSugar }, api);
    for (const { daysAgo, sugarDeficit, ...values } of SAMPLES) {
      await createSample(
        {
          ...values,
          plotId,
          date: addDays(today, -daysAgo),
          sugar: Number((latestSugar - sugarDeficit).toFixed(1)),
        },
        api,
      );
    }
  }
}

/** Records one lot for each day on which a plot was observed ripe. */
async function seedEarlierHarvests({ today, members }: DemoEstate, plots: Plot[]): Promise<void> {
  const { api } = members.field;
  const ripeRecords = (await listPhenologyRecords({ bbch: 89, limit: 200 }, api)).items;
  for (const [index, { plotId, date }] of ripeRecords.reverse().entries()) {
    const plot = plots.find(({ id }) => id === plotId);
    if (plot && date <= addDays(today, -ROUTINE_END_DAYS)) {
      const tonnesPerHa = 5.4 + ((index * 7) % 31) / 10;
      await createLot(
        {
          plotId,
          date,
          weightKg: Math.round(plot.areaHa * tonnesPerHa * 100) * 10,
          sugar: (228 + ((index * 5) % 23)) / 10,
        },
        api,
      );
    }
  }
}

/** One lot is harvested early with a reason. The other is valid, delivered and published. */
async function seedRecentLots({ today, members }: DemoEstate, plots: Plot[]): Promise<void> {
  const { api } = members.manager;
  await createLot(
    {
      plotId: findByName(plots, 'Old Vines').id,
      date: addDays(today, -4),
      weightKg: 180,
      sugar: 17.6,
      earlyHarvestReason: 'Hail-damaged rows, picked for residue analysis. Not for sale.',
    },
    members.field.api,
  );
  const lot = await createLot(
    {
      plotId: findByName(plots, 'Winery Block').id,
      date: addDays(today, -1),
      weightKg: 4200,
      sugar: 19.2,
      note: 'First pick, for sparkling base wine',
    },
    members.field.api,
  );
  await publishLot(lot.id, { facts: ['plot', 'variety', 'harvest_date', 'sugar', 'stages'] }, api);

  const trips = (
    await listTrips({ search: TEST_LOGIN_PLATE, from: lot.date, to: addDays(today, 1) }, api)
  ).items;
  for (const {
    id,
    plannedDate,
    stops: [firstStop],
  } of trips) {
    if (plannedDate > today) {
      const { id: plotId, name, lat, lon } = findByName(plots, 'North Slope');
      await createStop(
        {
          tripId: id,
          kind: 'pickup',
          plotId,
          address: name,
          lat,
          lon,
          note: 'Empty picking bins.',
        },
        api,
      );
    } else if (firstStop) {
      await createLotAllocation(
        { lotId: lot.id, stopId: firstStop.id, weightKg: plannedDate === today ? 1250 : 2400 },
        api,
      );
    }
  }
}

export async function seedTraceability(estate: DemoEstate): Promise<void> {
  const plots = (await listPlots({}, estate.members.manager.api)).items;
  for (const seed of [seedSprays, seedEarlierHarvests, seedSamples, seedRecentLots]) {
    await seed(estate, plots);
  }
}
