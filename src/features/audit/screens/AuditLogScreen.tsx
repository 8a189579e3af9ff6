import { useState } from 'react';

import { Screen } from '@/components';
import { Extensions } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';
import { useCompany } from '@/core/session';

import { buildAuditParams, NO_FILTER } from '../audit-filter';
import { auditEntriesQuery } from '../audit.api';
import { AuditFilterBar } from '../components/AuditFilterBar';
import { EntryList } from '../components/EntryList';

export function AuditLogScreen() {
  const t = useTranslate();
  const [filter, setFilter] = useState(NO_FILTER);
  const params = buildAuditParams(filter);
  const result = usePagedList(auditEntriesQuery, params);
  const isFiltered = Object.values(filter).some((value) => value !== null);

  return (
    <Screen
      title={t('audit.title')}
      subtitle={t('audit.subtitle', { name: useCompany().name })}
      actions={<Extensions point="auditLogAction" props={{ filter: params }} />}
      toolbar={<AuditFilterBar filter={filter} onChange={setFilter} />}
    >
      <EntryList
        result={result}
        activeFilter={isFiltered && { onClear: () => setFilter(NO_FILTER) }}
      />
    </Screen>
  );
}
