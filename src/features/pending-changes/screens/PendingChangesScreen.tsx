import { EmptyState, IconButton, RecordList, Screen } from '@/components';
import { useTranslate } from '@/core/i18n';
import {
  findBlockedWrites,
  type QueuedWrite,
  usePendingChanges,
  writeSender,
} from '@/core/offline';
import { probeServer } from '@/core/session';

import { PendingChangeCard } from '../components/PendingChangeCard';

function sendNow(): Promise<void> {
  writeSender.retryNow();
  return probeServer();
}

function groupWrites(writes: QueuedWrite[]) {
  const refused = writes.filter((write) => write.refusal);
  const blocked = findBlockedWrites(writes);
  const queued = writes.filter((write) => !write.refusal && !blocked.includes(write));
  const groups = { refused, blocked, queued };
  return (['refused', 'blocked', 'queued'] as const).flatMap((group) =>
    groups[group].map((write) => ({ id: write.id, group, write })),
  );
}

export function PendingChangesScreen() {
  const t = useTranslate();
  const items = groupWrites(usePendingChanges());

  return (
    <Screen
      title={t('pendingChanges.title')}
      subtitle={items.length > 0 ? t('pendingChanges.count', { count: items.length }) : undefined}
      actions={
        items.some(({ group }) => group === 'queued') && (
          <IconButton icon="refresh" label={t('pendingChanges.sendNow')} onPress={sendNow} />
        )
      }
    >
      <RecordList
        variant="cards"
        result={{ data: items, error: null, updatedAt: 0, refetch: sendNow }}
        items={items}
        getSection={({ group }) => ({
          title: t(`pendingChanges.sections.${group}`),
          color: group === 'refused' ? 'error' : undefined,
        })}
        renderItem={({ write }) => <PendingChangeCard write={write} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title={t('pendingChanges.emptyTitle')}
            message={t('pendingChanges.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
