import {
  type CopperTotal,
  createSpray,
  deleteSpray,
  fetchAllPages,
  getSpray,
  listCopperTotals,
  listSprays,
  type ListSpraysParams,
  type NewSpray,
  type NewSprayedPlot,
  type NewSprayedProduct,
  type Spray,
  type SprayChanges,
  type SprayedPlot,
  type SprayedProduct,
  type Task,
  updateSpray,
} from '@/core/api';
import { getFormatter, matchesSearch } from '@/core/format';
import {
  applyWrites,
  defineRecordMutations,
  getRecordIdentity,
  useEntityWrites,
} from '@/core/offline';
import {
  definePagedQuery,
  defineRecordQuery,
  defineValueQuery,
  usePagedList,
} from '@/core/queries';

import { computeIntervalEnds, recordsTask } from '../restrictions/treatments';

export type SprayFilter = Pick<ListSpraysParams, 'search' | 'plotId' | 'productId'>;

/** Holds copies of the plots and products, so that an unsent record restricts without any cache. */
export type SprayInput = Pick<
  Spray,
  'plots' | 'products' | 'sprayedAt' | 'startedAt' | 'operatorName' | 'target' | 'note'
>;

export function getSprayTitle({ products }: Pick<Spray, 'products'>): string {
  return products.map(({ name }) => name).join(' + ');
}

export const spraysQuery = definePagedQuery<Spray, SprayFilter>({
  name: 'sprays',
  entity: 'spray',
  permission: 'use_vineyard',
  prefetch: [{}],
  shouldPersist: ({ search }) => !search,
  fetchPage: (filter, page, options) => listSprays({ ...filter, ...page }, options),
  includesRecord: (spray, { search = '', plotId, productId }) =>
    !spray.deleted &&
    (!plotId || spray.plots.some((plot) => plot.plotId === plotId)) &&
    (!productId || spray.products.some((product) => product.productId === productId)) &&
    matchesSearch(search, [
      getSprayTitle(spray),
      spray.operatorName,
      spray.target,
      ...spray.plots.map((plot) => plot.plotName),
    ]),
});

export const sprayQuery = defineRecordQuery<Spray>({
  name: 'spray',
  entity: 'spray',
  permission: 'use_vineyard',
  fetch: getSpray,
});

export const copperTotalsQuery = defineValueQuery<CopperTotal[], { plotId?: string }>({
  name: 'copperTotals',
  permission: 'use_vineyard',
  topics: ['spray', 'plot'],
  fetch: (filter, options) =>
    fetchAllPages((page) => listCopperTotals({ ...filter, ...page }, options)),
});

function useUnsentSprays(): Spray[] {
  return applyWrites<Spray>([], useEntityWrites('spray')).filter((spray) => !spray.deleted);
}

/** The latest records, which are on the device also without signal, and the unsent ones. */
export function useRecentSprays(): Spray[] {
  const unsentSprays = useUnsentSprays();
  return usePagedList(spraysQuery, {}).data ?? unsentSprays;
}

/** Returns the id of the record of a spraying task, also while that record is unsent. */
export function useTaskSprayId(task: Task): string | undefined {
  return (
    useUnsentSprays().find((spray) => recordsTask(spray, task.id))?.id ?? task.sprayId ?? undefined
  );
}

function deriveFields({ products, sprayedAt }: SprayInput) {
  const date = getFormatter().toDate(sprayedAt);
  return {
    date,
    ...computeIntervalEnds(products, sprayedAt, date),
    copperKgPerHa: products.reduce(
      (sum, { dose, copperPercent }) => sum + (dose * copperPercent) / 100,
      0,
    ),
  };
}

function buildPlotBody({
  plotId,
  taskId,
  areaHa,
  bbch,
  parcelReference,
}: SprayedPlot): NewSprayedPlot {
  return { plotId, taskId, areaHa, bbch, parcelReference };
}

function buildProductBody({ productId, dose }: SprayedProduct): NewSprayedProduct {
  return { productId, dose };
}

export const sprayMutations = defineRecordMutations<
  Spray,
  SprayInput & Pick<NewSpray, 'id'>,
  Partial<SprayInput> & Pick<SprayChanges, 'deleted'>
>({
  entity: 'spray',
  create: (input, options) =>
    createSpray(
      {
        ...input,
        plots: input.plots.map(buildPlotBody),
        products: input.products.map(buildProductBody),
      },
      options,
    ),
  update: (id, changes, options) =>
    updateSpray(
      id,
      {
        ...changes,
        plots: changes.plots?.map(buildPlotBody),
        products: changes.products?.map(buildProductBody),
      },
      options,
    ),
  remove: deleteSpray,
  removedFields: { deleted: true },
  buildRecord: (input, write) => ({
    ...input,
    ...deriveFields(input),
    ...getRecordIdentity(write),
    userId: write.userId,
    deleted: false,
  }),
  applyChanges: (spray, changes) => ({
    ...spray,
    ...changes,
    ...deriveFields({ ...spray, ...changes }),
  }),
  getEditRoute: (sprayId) => ['SprayForm', { sprayId }],
});
