/** Converts between spray records, spraying tasks and the values of the spray form. */

import type { Plot, Product, Spray, SprayedProduct, Task } from '@/core/api';
import { addDays, type Formatter } from '@/core/format';
import { buildDoseFields } from '@/features/tasks';

import type { SprayInput } from './sprays.api';
import type { SprayFields, SprayValues } from './sprays.schema';

type PlotFields = SprayFields['plots'][number];

/** The parcel reference is that of the plot's latest record in `recentSprays`. */
export function buildPlotFields(
  plot: Plot,
  taskId: string | null,
  recentSprays: Spray[],
  formatter: Formatter,
): PlotFields {
  const previousEntry = recentSprays
    .flatMap((spray) => spray.plots)
    .find(({ plotId, parcelReference }) => plotId === plot.id && parcelReference);
  return {
    plotId: plot.id,
    plotName: plot.name,
    plotAreaHa: plot.areaHa,
    taskId,
    areaHa: formatter.formatNumberInput(plot.areaHa),
    bbch: '',
    parcelReference: previousEntry?.parcelReference ?? '',
  };
}

export function buildSprayFields(spray: SprayInput, formatter: Formatter): SprayFields {
  return {
    plots: spray.plots.map((plot) => ({
      ...plot,
      areaHa: formatter.formatNumberInput(plot.areaHa),
      bbch: formatter.formatNumberInput(plot.bbch),
      parcelReference: plot.parcelReference ?? '',
    })),
    products: buildDoseFields(spray.products, formatter),
    date: formatter.toDate(spray.sprayedAt),
    startTime: spray.startedAt === null ? null : formatter.toTimeOfDay(spray.startedAt),
    endTime: formatter.toTimeOfDay(spray.sprayedAt),
    operatorName: spray.operatorName,
    target: spray.target ?? '',
    note: spray.note ?? '',
  };
}

/** Returns the plot's current stage unless it was observed after `date`; the server then finds it. */
export function findStageOn(plot: Plot | undefined, date: string): number | null {
  return plot?.currentStage && plot.currentStage.date <= date ? plot.currentStage.bbch : null;
}

/**
 * Returns the task that a record covers although it was not opened from it: one of the same plot
 * and day whose planned products are all in the record. Any other task keeps restricting its plot.
 */
export function findCoveredTask(
  tasks: Task[],
  plotId: string,
  { date, products }: { date: string; products: { productId: string }[] },
  formatter: Formatter,
): Task | undefined {
  const productIds = products.map(({ productId }) => productId);
  const getWorkDate = ({ doneAt, dueDate }: Task) =>
    doneAt === null ? dueDate : formatter.toDate(doneAt);
  return tasks.find(
    (task) =>
      task.type === 'spraying' &&
      task.plotId === plotId &&
      task.status !== 'cancelled' &&
      !task.sprayId &&
      getWorkDate(task) === date &&
      Boolean(task.plannedProducts?.length) &&
      task.plannedProducts?.every(({ productId }) => productIds.includes(productId)),
  );
}

/** A start that is later than the end is on the previous day, as in spraying at night. */
export function resolveTimes(
  { date, startTime, endTime }: Pick<SprayValues, 'date' | 'startTime' | 'endTime'>,
  formatter: Formatter,
) {
  return {
    sprayedAt: formatter.toInstant(date, endTime),
    startedAt:
      startTime === null
        ? null
        : formatter.toInstant(startTime > endTime ? addDays(date, -1) : date, startTime),
  };
}

/** Returns the values that a record holds of each product; those already in `spray` are kept. */
export function listProductSnapshots(
  products: Product[],
  spray: Spray | undefined,
): Omit<SprayedProduct, 'dose'>[] {
  return [
    ...(spray?.products ?? []),
    ...products.map((product) => ({
      productId: product.id,
      name: product.name,
      authorisationNumber: product.authorisationNumber,
      activeSubstance: product.activeSubstance,
      doseUnit: product.doseUnit,
      copperPercent: product.copperPercent,
      reEntryHours: product.reEntryHours,
      preHarvestDays: product.preHarvestDays,
    })),
  ];
}
