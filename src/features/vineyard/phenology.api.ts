import {
  createPhenologyRecord,
  deletePhenologyRecord,
  getPhenologyRecord,
  listPhenologyRecords,
  type NewPhenologyRecord,
  type PhenologyRecord,
  type PhenologyRecordChanges,
  updatePhenologyRecord,
} from '@/core/api';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import { defineCollectionQuery, defineRecordQuery } from '@/core/queries';

import { compareLatestFirst } from './season';

/** Takes a plot id. */
export const plotRecordsQuery = defineCollectionQuery<PhenologyRecord, string>({
  name: 'plotPhenologyRecords',
  entity: 'phenology',
  permission: 'use_vineyard',
  fetchPage: (plotId, page, options) => listPhenologyRecords({ ...page, plotId }, options),
  includesRecord: (record, plotId) => record.plotId === plotId && !record.deleted,
  compareRecords: compareLatestFirst,
});

export const phenologyRecordQuery = defineRecordQuery<PhenologyRecord>({
  name: 'phenologyRecord',
  entity: 'phenology',
  permission: 'use_vineyard',
  fetch: getPhenologyRecord,
});

export const phenologyMutations = defineRecordMutations<
  PhenologyRecord,
  NewPhenologyRecord,
  PhenologyRecordChanges
>({
  entity: 'phenology',
  create: createPhenologyRecord,
  update: updatePhenologyRecord,
  remove: deletePhenologyRecord,
  removedFields: { deleted: true },
  buildRecord: (body, write) => ({
    note: null,
    ...body,
    ...getRecordIdentity(write),
    userId: write.userId,
    recordedAt: write.occurredAt,
    deleted: false,
  }),
  getEditRoute: (recordId) => ['PhenologyDetail', { recordId }],
});
