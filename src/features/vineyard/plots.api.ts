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
import { compareNames, getFormatter } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import { defineCollectionQuery, defineRecordQuery } from '@/core/queries';

import { getDefaultSeasonStart } from './season';

function comparePlots(left: Plot, right: Plot): number {
  return compareNames(left.name, right.name);
}

export const plotsQuery = defineCollectionQuery<Plot>({
  name: 'plots',
  entity: 'plot',
  permission: 'use_vineyard',
  topics: ['weather'],
  prefetch: [undefined],
  fetchPage: (_, page, options) => listPlots(page, options),
  includesRecord: (plot) => !plot.archived,
  compareRecords: comparePlots,
});

export const archivedPlotsQuery = defineCollectionQuery<Plot>({
  name: 'archivedPlots',
  entity: 'plot',
  permission: 'use_vineyard',
  fetchPage: (_, page, options) => listPlots({ ...page, archived: true }, options),
  includesRecord: (plot) => plot.archived,
  compareRecords: comparePlots,
});

export const plotQuery = defineRecordQuery<Plot>({
  name: 'plot',
  entity: 'plot',
  permission: 'use_vineyard',
  topics: ['weather'],
  fetch: getPlot,
});

/** The center of a concave outline can lie outside it, so the server chooses the position. */
function omitDerivedPosition<Body extends NewPlot | PlotChanges>(body: Body): Body {
  return body.geometry ? { ...body, lat: undefined, lon: undefined } : body;
}

export const plotMutations = defineRecordMutations<
  Plot,
  NewPlot & Pick<Plot, 'areaHa' | 'lat' | 'lon'>,
  PlotChanges
>({
  entity: 'plot',
  create: (body, options) => createPlot(omitDerivedPosition(body), options),
  update: (id, changes, options) => updatePlot(id, omitDerivedPosition(changes), options),
  remove: archivePlot,
  removedFields: { archived: true },
  buildRecord: (body, write) => ({
    variety: '',
    geometry: null,
    polygon: null,
    outlineAreaHa: null,
    currentStage: null,
    season: null,
    risks: [],
    ...body,
    ...getRecordIdentity(write),
    seasonStart:
      body.seasonStart ?? getDefaultSeasonStart(body.lat, getFormatter().toDate(write.occurredAt)),
    archived: false,
  }),
  describeChanges: ({ archived }) =>
    archived === false ? translate('vineyard.plotRestored') : undefined,
  getEditRoute: (plotId) => ['PlotForm', { plotId }],
});
