import { createStopReport, listStopReports, type NewStopReport, type StopReport } from '@/core/api';
import { translate } from '@/core/i18n';
import { defineMutation } from '@/core/offline';
import { definePagedQuery } from '@/core/queries';

export const stopReportsQuery = definePagedQuery<
  StopReport,
  Partial<Pick<StopReport, 'tripId' | 'status'>>
>({
  name: 'stopReports',
  permission: 'use_trips',
  topics: ['stop_report'],
  fetchPage: (filter, page, options) => listStopReports({ ...filter, ...page }, options),
});

/** Has its own `recordId`, so that it does not wait behind the trip's refused writes. */
export const stopReportMutation = defineMutation<StopReport, NewStopReport>({
  name: 'stop_report.create',
  entity: 'stop_report',
  send: (id, report, options) => createStopReport({ ...report, id }, options),
  describe: ({ results }) => translate('stopReports.resultCount', { count: results.length }),
});
