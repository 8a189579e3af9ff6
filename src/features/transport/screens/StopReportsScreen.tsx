import { useState } from 'react';

import { EmptyState, RecordList, Screen, SegmentedControl } from '@/components';
import { StopReportStatus } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { stopReportsQuery } from '../stop-reports/stop-reports.api';
import { StopReportCard } from '../stop-reports/StopReportCard';

export function StopReportsScreen() {
  const t = useTranslate();
  const [status, setStatus] = useState<StopReportStatus>('pending');
  const result = usePagedList(stopReportsQuery, { status });
  const options = Object.values(StopReportStatus).map((value) => ({
    value,
    label: t(`values.stop_report.status.${value}`),
  }));

  return (
    <Screen
      title={t('stopReports.title')}
      subtitle={t('stopReports.subtitle')}
      toolbar={
        <SegmentedControl<StopReportStatus> options={options} value={status} onChange={setStatus} />
      }
    >
      <RecordList
        variant="cards"
        result={result}
        items={result.data}
        renderItem={(report) => <StopReportCard report={report} linksToTrip />}
        emptyState={
          <EmptyState
            icon="clipboard-outline"
            color="transport"
            title={t('stopReports.emptyTitle')}
            message={t('stopReports.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
