import {
  listRestrictions,
  type PlotRestriction,
  type Restriction,
  type Treatment,
} from '@/core/api';
import { useFormatter, useNow } from '@/core/format';
import { useEntityWrites } from '@/core/offline';
import { defineValueQuery, type QueryResult, useCollection, useValueQuery } from '@/core/queries';
import { currentTasksQuery } from '@/features/tasks';

import { convertTreatment, listTreatments, mergeRestrictions } from './treatments';
import { productsQuery } from '../products/products.api';
import { useRecentSprays } from '../sprays/sprays.api';

const restrictionsQuery = defineValueQuery<PlotRestriction[]>({
  name: 'restrictions',
  permission: 'use_vineyard',
  topics: ['spray', 'task', 'product'],
  prefetch: [undefined],
  fetch: async (_, options) => (await listRestrictions(options)).items,
});

/** Shares the cache entry of `currentTasksQuery`, without sorting it for every row and marker. */
const unsortedTasksQuery = { ...currentTasksQuery, compareRecords: undefined };

export interface PlotStatus {
  /** `null` means unrestricted only when `result` has data. */
  restriction: Restriction | null;
  treatments: Treatment[];
  result: QueryResult<unknown>;
  now: number;
}

/**
 * Returns the function that computes the status of any plot, from queries that all plots share.
 * Its `embeddedRestriction` is the copy on a trip stop, which is all that a driver may read.
 */
export function usePlotStatusLookup() {
  const formatter = useFormatter();
  const now = useNow();
  const today = formatter.toDate(now);
  const result = useValueQuery(restrictionsQuery, undefined);
  const records = {
    sprays: useRecentSprays(),
    unsentSprayIds: useEntityWrites('spray')
      .filter((write) => write.isCreate)
      .map((write) => write.recordId),
    tasks:
      useCollection(unsortedTasksQuery, undefined).data?.filter(
        ({ type }) => type === 'spraying',
      ) ?? [],
    changedTaskIds: useEntityWrites('task').map((write) => write.recordId),
    products: useCollection(productsQuery, undefined).data ?? [],
  };

  return (plotId: string, embeddedRestriction?: Restriction): PlotStatus => {
    const reportedTreatments =
      result.data?.find((item) => item.plotId === plotId)?.treatments ?? [];
    const treatments = listTreatments(plotId, { ...records, reportedTreatments }, now, formatter);
    const restrictions = treatments
      .map((treatment) => convertTreatment(treatment, now))
      .concat(embeddedRestriction ?? []);
    return { restriction: mergeRestrictions(restrictions, now, today), treatments, result, now };
  };
}

export function usePlotStatus(plotId: string): PlotStatus {
  return usePlotStatusLookup()(plotId);
}
