import {
  createLot,
  deleteLot,
  fetchAllPages,
  getLot,
  getLotQrCode,
  getLotTrace,
  getRecall,
  type GetRecallParams,
  listLots,
  type ListLotsParams,
  listYields,
  type Lot,
  type LotChanges,
  type LotQrCode,
  type LotTrace,
  type NewLot,
  type Plot,
  type PlotYield,
  type Recall,
  updateLot,
} from '@/core/api';
import { matchesSearch } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import {
  definePagedQuery,
  defineRecordQuery,
  defineValueQuery,
  findCachedRecord,
} from '@/core/queries';

export type LotFilter = Pick<ListLotsParams, 'search' | 'plotId' | 'flagged'>;

export const lotsQuery = definePagedQuery<Lot, LotFilter>({
  name: 'lots',
  entity: 'lot',
  permission: 'use_vineyard',
  topics: ['lot_allocation', 'trip', 'company'],
  prefetch: [{}],
  shouldPersist: ({ search }) => !search,
  fetchPage: (filter, page, options) => listLots({ ...filter, ...page }, options),
  includesRecord: (lot, { search = '', plotId, flagged }) =>
    !lot.deleted &&
    (!plotId || lot.plotId === plotId) &&
    (!flagged || lot.flagged) &&
    matchesSearch(search, [lot.code, lot.plotName, lot.variety]),
});

export const lotQuery = defineRecordQuery<Lot>({
  name: 'lot',
  entity: 'lot',
  permission: 'use_vineyard',
  topics: ['lot_allocation', 'trip', 'company', 'site'],
  fetch: getLot,
});

export const yieldsQuery = defineValueQuery<PlotYield[], { plotId?: string }>({
  name: 'yields',
  permission: 'use_vineyard',
  topics: ['lot', 'plot', 'company'],
  fetch: (filter, options) => fetchAllPages((page) => listYields({ ...filter, ...page }, options)),
});

export const traceQuery = defineValueQuery<LotTrace, string>({
  name: 'lotTrace',
  permission: 'use_vineyard',
  topics: [
    'lot',
    'phenology',
    'spray',
    'task',
    'sample',
    'lot_allocation',
    'trip',
    'attachment',
    'company',
  ],
  fetch: getLotTrace,
});

/** An outdated recall list would omit customers, so it is not kept on the device. */
export const recallQuery = defineValueQuery<Recall, GetRecallParams>({
  name: 'recall',
  permission: 'use_vineyard',
  topics: ['lot', 'spray', 'task', 'lot_allocation', 'trip', 'customer'],
  shouldPersist: () => false,
  fetch: getRecall,
});

export const qrCodeQuery = defineValueQuery<LotQrCode, string>({
  name: 'lotQrCode',
  permission: 'use_vineyard',
  topics: ['site'],
  fetch: getLotQrCode,
});

export const lotMutations = defineRecordMutations<Lot, NewLot & Pick<Lot, 'sugarUnit'>, LotChanges>(
  {
    entity: 'lot',
    create: createLot,
    update: updateLot,
    remove: deleteLot,
    removedFields: { deleted: true },
    buildRecord: (body, write) => ({
      sugar: null,
      note: null,
      earlyHarvestReason: null,
      plotName: write.label,
      variety: '',
      ...body,
      ...findPlotFields(body.plotId),
      ...getRecordIdentity(write),
      code: body.code ?? '',
      userId: write.userId,
      harvestAllowedFrom: null,
      flagged: false,
      publishedFacts: null,
      publicUrl: null,
      deleted: false,
    }),
    applyChanges: (lot, changes) => ({
      ...lot,
      ...changes,
      ...findPlotFields(changes.plotId ?? lot.plotId),
      flagged: lot.flagged && !changes.earlyHarvestReason,
    }),
    getEditRoute: (lotId) => ['LotForm', { lotId }],
  },
);

function findPlotFields(plotId: string) {
  const plot = findCachedRecord<Plot>('plot', plotId)?.record;
  return plot && { plotName: plot.name, variety: plot.variety };
}

/** The server assigns the code, so an unsent lot may have none. */
export function getLotTitle({ code }: Pick<Lot, 'code'>): string {
  return code || translate('lots.codePending');
}
