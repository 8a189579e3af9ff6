import { Screen } from '@/components';
import { useRouteParams } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { auditEntriesQuery } from '../audit.api';
import { EntryList } from '../components/EntryList';
import { getEntityLabel, getRecordLabel, getRecordName } from '../presentation/labels';

export function RecordHistoryScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { entity, recordId } = useRouteParams<'RecordHistory'>();
  const result = usePagedList(auditEntriesQuery, { entityId: recordId, includeChildren: true });
  const latestEntry = result.data?.[0];
  const name =
    latestEntry &&
    (latestEntry.entityId === recordId
      ? getRecordLabel(latestEntry, formatter)
      : getRecordName(recordId, latestEntry, formatter));

  return (
    <Screen
      title={t('audit.history')}
      subtitle={latestEntry && joinDetails(getEntityLabel(entity), name)}
    >
      <EntryList result={result} isRecordHistory />
    </Screen>
  );
}
