/** The server's interval rules, applied to the cached and unsent records. */

import type { Product, Restriction, Spray, Task, Treatment } from '@/core/api';
import { addDays, type Formatter } from '@/core/format';

const HOUR_MS = 3_600_000;
/** How long a treatment with unknown products is reported: the length of a growing season. */
const UNKNOWN_INTERVAL_MS = 180 * 24 * HOUR_MS;
/** A reopened task that ends later than this after its record was sprayed a second time. */
const MAX_DELAY_AFTER_RECORD_MS = 12 * HOUR_MS;

export type Intervals = Pick<Product, 'reEntryHours' | 'preHarvestDays'>;

export interface TreatmentSources {
  /** The plot's treatments as the server last reported them. */
  reportedTreatments: Treatment[];
  sprays: Spray[];
  unsentSprayIds: string[];
  tasks: Task[];
  /** The tasks that have queued writes. */
  changedTaskIds: string[];
  products: Product[];
}

/** Each interval of a mix is that of its strictest product. */
export function computeIntervalEnds(products: Intervals[], sprayedAt: number, date: string) {
  return {
    noEntryUntil:
      sprayedAt + Math.max(0, ...products.map((product) => product.reEntryHours)) * HOUR_MS,
    harvestFrom: addDays(date, Math.max(0, ...products.map((product) => product.preHarvestDays))),
  };
}

/** True when spraying has begun and no record covers it. */
export function isUnrecordedSpray(task: Task): boolean {
  const hasEnded = task.status === 'done' || Boolean(task.interruptedAt);
  return task.type === 'spraying' && (task.status === 'in_progress' || (hasEnded && !task.sprayId));
}

/** True when the server will clear `task.sprayId`. A record that `sprays` lacks counts as old. */
function isSprayedAgain(task: Task, { sprays, changedTaskIds }: TreatmentSources): boolean {
  const endedAt = task.doneAt ?? task.interruptedAt;
  if (task.type !== 'spraying' || !endedAt || !changedTaskIds.includes(task.id)) {
    return false;
  }
  const record = sprays.find(({ id }) => id === task.sprayId);
  return !record || endedAt - record.sprayedAt > MAX_DELAY_AFTER_RECORD_MS;
}

export function recordsTask(spray: Spray, taskId: string): boolean {
  return spray.plots.some((plot) => plot.taskId === taskId);
}

function convertSpray({
  id,
  sprayedAt,
  date,
  noEntryUntil,
  harvestFrom,
  products,
}: Spray): Treatment {
  return {
    sprayId: id,
    taskId: null,
    inProgress: false,
    sprayedAt,
    date,
    noEntryUntil,
    harvestFrom,
    productIds: products.map((product) => product.productId),
    productNames: products.map((product) => product.name),
  };
}

function convertTask(
  task: Task,
  allProducts: Product[],
  now: number,
  formatter: Formatter,
): Treatment {
  const productIds = task.plannedProducts?.map((planned) => planned.productId) ?? [];
  const products = allProducts.filter(({ id }) => productIds.includes(id));
  const hasKnownProducts = products.length > 0 && products.length === productIds.length;
  const sprayedAt = task.doneAt ?? task.interruptedAt ?? now;
  const date = formatter.toDate(sprayedAt);
  return {
    sprayId: null,
    taskId: task.id,
    inProgress: task.status === 'in_progress',
    sprayedAt,
    date,
    productIds,
    productNames: products.map((product) => product.name),
    ...(hasKnownProducts
      ? computeIntervalEnds(products, sprayedAt, date)
      : { noEntryUntil: null, harvestFrom: null }),
  };
}

/**
 * Adds the cached and unsent records of a plot to the server's treatments; a treatment may then
 * occur twice. The device drops a treatment only when a task's end or record replaces it. Any other
 * change that would lift a restriction takes effect once the server has accepted it.
 */
export function listTreatments(
  plotId: string,
  sources: TreatmentSources,
  now: number,
  formatter: Formatter,
): Treatment[] {
  const sprays = sources.sprays.filter(({ plots }) => plots.some((plot) => plot.plotId === plotId));
  const unsentSprays = sprays.filter(({ id }) => sources.unsentSprayIds.includes(id));
  const taskTreatments = sources.tasks
    .filter((task) => task.plotId === plotId)
    .filter((task) => isUnrecordedSpray(task) || isSprayedAgain(task, sources))
    .map((task) => convertTask(task, sources.products, now, formatter));

  const hasEnded = (reported: Treatment) =>
    reported.inProgress &&
    taskTreatments.some(
      ({ taskId, inProgress, sprayedAt }) =>
        taskId === reported.taskId && !inProgress && sprayedAt >= reported.sprayedAt,
    );
  const hasUnsentRecord = ({ sprayId, taskId }: Treatment) =>
    sprayId === null && taskId !== null && unsentSprays.some((spray) => recordsTask(spray, taskId));

  return [
    ...sources.reportedTreatments.filter((treatment) => !hasEnded(treatment)),
    ...taskTreatments,
    ...sprays.map(convertSpray),
  ].filter((treatment) => !hasUnsentRecord(treatment));
}

function findLatest<Value extends number | string>(
  values: (Value | null)[],
  after: Value,
): Value | null {
  return values.reduce<Value | null>(
    (latest, value) => (value !== null && value > (latest ?? after) ? value : latest),
    null,
  );
}

export function convertTreatment(
  { inProgress, sprayedAt, noEntryUntil, harvestFrom }: Treatment,
  now: number,
): Restriction {
  return {
    isSpraying: inProgress,
    noEntryUntil,
    harvestFrom,
    isIntervalUnknown: harvestFrom === null && now - sprayedAt < UNKNOWN_INTERVAL_MS,
  };
}

/** Returns the strictest limits that still apply at `now`, or `null` when there are none. */
export function mergeRestrictions(
  restrictions: Restriction[],
  now: number,
  today: string,
): Restriction | null {
  const merged: Restriction = {
    isSpraying: restrictions.some(({ isSpraying }) => isSpraying),
    noEntryUntil: findLatest(
      restrictions.map(({ noEntryUntil }) => noEntryUntil),
      now,
    ),
    harvestFrom: findLatest(
      restrictions.map(({ harvestFrom }) => harvestFrom),
      today,
    ),
    isIntervalUnknown: restrictions.some(({ isIntervalUnknown }) => isIntervalUnknown),
  };
  return Object.values(merged).some(Boolean) ? merged : null;
}

/** Returns the first day after the intervals that contain `harvestDate`, or `null` if none does. */
export function findHarvestAllowedFrom(
  treatments: Treatment[],
  harvestDate: string,
): string | null {
  const earlierTreatments = treatments.filter(({ date }) => date <= harvestDate);
  return findLatest(
    earlierTreatments.map(({ harvestFrom }) => harvestFrom),
    harvestDate,
  );
}
