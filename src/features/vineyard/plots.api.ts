import { useMemo } from 'react';

import type { Option } from '@/components';
import {
  archivePlot,
  createPlot,
  getPlot,
  listPlots,
  type NewPlot,
  type Plot,
  type PlotChanges,
  updatePlot,
} from '@/core/api';
import { compareNames } from '@/core/format';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import { defineCollectionQuery, defineRecordQuery, useCollection } from '@/core/queries';

export const plotsQuery = defineCollectionQuery<Plot>({
  name: 'plots',
  entity: 'plot',
  permission: 'use_vineyard',
  prefetch: [undefined],
  fetchPage: (_, page, options) => listPlots(page, options),
  includesRecord: (plot) => !plot.archived,
  compareRecords: (left, right) => compareNames(left.name, right.name),
});

export const plotQuery = defineRecordQuery<Plot>({
  name: 'plot',
  entity: 'plot',
  permission: 'use_vineyard',
  fetch: getPlot,
});

export const plotMutations = defineRecordMutations<
  Plot,
  NewPlot & Pick<Plot, 'areaHa' | 'lat' | 'lon'>,
  PlotChanges
>({
  entity: 'plot',
  create: createPlot,
  update: updatePlot,
  remove: archivePlot,
  removedFields: { archived: true },
  buildRecord: (body, write) => ({
    variety: '',
    geometry: null,
    polygon: null,
    outlineAreaHa: null,
    currentStage: null,
    season: null,
    ...body,
    ...getRecordIdentity(write),
    seasonStart:
      body.seasonStart ??
      `${new Date(write.occurredAt).getFullYear()}-${body.lat < 0 ? '07' : '01'}-01`,
    archived: false,
  }),
  getEditRoute: (plotId) => ['PlotForm', { plotId }],
});

/** Returns the current plots by id, in name order. */
export function usePlots(): Map<string, Plot> {
  const { data } = useCollection(plotsQuery, undefined);
  return useMemo(() => new Map(data?.map((plot) => [plot.id, plot])), [data]);
}

export function usePlotOptions(): Option<string>[] {
  return [...usePlots().values()].map(({ id, name, variety }) => ({
    value: id,
    label: name,
    description: variety,
  }));
}
