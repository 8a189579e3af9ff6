import {
  createSample,
  deleteSample,
  getPlotRipeness,
  getSample,
  getSugarSettings,
  listSamples,
  type NewSample,
  type PlotRipeness,
  type Sample,
  type SampleChanges,
  type SugarSettings,
  type SugarUnit,
  updateSample,
} from '@/core/api';
import { countDaysBetween } from '@/core/format';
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
  type QueryResult,
  useValueQuery,
} from '@/core/queries';

const sugarSettingsQuery = defineValueQuery<SugarSettings>({
  name: 'sugarSettings',
  permission: 'use_vineyard',
  topics: ['company'],
  prefetch: [undefined],
  fetch: (_, options) => getSugarSettings(options),
});

/** A form shows this unit and sends it with the value, so the fallback cannot misstate a value. */
export function useSugarUnit(): SugarUnit {
  return useValueQuery(sugarSettingsQuery, undefined).data?.sugarUnit ?? 'brix';
}

const ripenessQuery = defineValueQuery<PlotRipeness, string>({
  name: 'plotRipeness',
  permission: 'use_vineyard',
  topics: ['sample', 'plot', 'company'],
  fetch: (plotId, options) => getPlotRipeness(plotId, {}, options),
});

export const sampleQuery = defineRecordQuery<Sample>({
  name: 'sample',
  entity: 'sample',
  permission: 'use_vineyard',
  topics: ['company'],
  fetch: getSample,
});

/** All seasons of a plot, the latest sample first. */
export const plotSamplesQuery = definePagedQuery<Sample, string>({
  name: 'plotSamples',
  entity: 'sample',
  permission: 'use_vineyard',
  topics: ['company'],
  fetchPage: (plotId, page, options) => listSamples({ ...page, plotId }, options),
  includesRecord: (sample, plotId) => sample.plotId === plotId && !sample.deleted,
});

export const sampleMutations = defineRecordMutations<
  Sample,
  NewSample & Pick<Sample, 'sugarUnit'>,
  SampleChanges
>({
  entity: 'sample',
  create: createSample,
  update: updateSample,
  remove: deleteSample,
  removedFields: { deleted: true },
  buildRecord: (body, write) => ({
    sugar: null,
    ph: null,
    acidity: null,
    note: null,
    ...body,
    ...getRecordIdentity(write),
    userId: write.userId,
    deleted: false,
  }),
  getEditRoute: (sampleId) => ['SampleForm', { sampleId }],
});

/** The current season, with unsent samples. The trend is withheld while it predates any of them. */
export function usePlotRipeness(plotId: string): QueryResult<PlotRipeness> {
  const result = useValueQuery(ripenessQuery, plotId);
  const writes = useEntityWrites('sample');
  const { data } = result;
  if (!data) {
    return result;
  }
  const plotSamples = applyWrites(data.samples, writes).filter(
    (sample) => sample.plotId === plotId,
  );
  const hasUnsentChange = plotSamples.some((sample) => !data.samples.includes(sample));
  const samples = plotSamples
    .filter(({ date, deleted }) => !deleted && date >= data.seasonStart && date <= data.seasonEnd)
    .sort((left, right) => countDaysBetween(right.date, left.date));
  return { ...result, data: { ...data, samples, trend: hasUnsentChange ? null : data.trend } };
}
