import { useState } from 'react';

import { type ActiveFilter, EmptyState, RecordList } from '@/components';
import type { AuditEntry } from '@/core/api';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import type { QueryResult } from '@/core/queries';

import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';

interface EntryListProps {
  result: QueryResult<AuditEntry[]>;
  activeFilter?: ActiveFilter | false;
  isRecordHistory?: boolean;
}

/** Audit entries by day. Pressing one shows all of its details. */
export function EntryList({ result, activeFilter, isRecordHistory }: EntryListProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry>();

  return (
    <>
      <RecordList
        variant="cards"
        result={result}
        items={result.data}
        getSection={({ at }) => ({ title: formatter.formatDay(formatter.toDate(at), today) })}
        activeFilter={activeFilter}
        renderItem={(entry) => <EntryCard entry={entry} onPress={setSelectedEntry} />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        }
      />
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          hasHistoryButton={!isRecordHistory}
          onClose={() => setSelectedEntry(undefined)}
        />
      )}
    </>
  );
}
