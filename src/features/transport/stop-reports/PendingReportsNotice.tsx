import { Button, Notice } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { stopReportsQuery } from './stop-reports.api';

/** Counts the reports that await a decision: a driver's own, or all of them for a manager. */
export function PendingReportsNotice() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = usePagedList(stopReportsQuery, { status: 'pending' }).data?.length ?? 0;
  return (
    count > 0 && (
      <Notice
        color="warning"
        icon="clipboard-outline"
        message={t('stopReports.pendingCount', { count })}
        action={
          <Button
            variant="text"
            label={t('stopReports.review')}
            onPress={() => navigation.navigate('StopReports')}
          />
        }
      />
    )
  );
}
