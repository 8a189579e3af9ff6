import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getSession, useCompanyStore, useUser } from '@/store';

import { listRecordIds, type QueuedWrite } from './queued-write';
import { WriteStorage } from './write-storage';
import type { EntityKind } from '../api';

export const writeStorage = new WriteStorage(AsyncStorage);

/** Returns the signed-in user's unsent writes, in all companies. */
export function getOwnWrites(): QueuedWrite[] {
  return writeStorage.writes.filter((write) => write.userId === getSession()?.user.id);
}

export function useOwnWrites(isIncluded: (write: QueuedWrite) => boolean): QueuedWrite[] {
  const userId = useUser()?.id;
  return useStore(
    writeStorage.state,
    useShallow(({ writes }) =>
      writes.filter((write) => write.userId === userId && isIncluded(write)),
    ),
  );
}

/** Positions are captured without a user action, so they count as a change only when refused. */
function isUserChange(write: QueuedWrite): boolean {
  return write.lane !== 'positions' || write.refusal !== null;
}

export function usePendingChanges(): QueuedWrite[] {
  return useOwnWrites(isUserChange);
}

/** Returns the unsent writes to `entity` in the selected company, one for each record. */
export function useEntityWrites(entity: EntityKind | undefined): QueuedWrite[] {
  const companyId = useCompanyStore((state) => state.selectedCompanyId);
  const writes = useOwnWrites((write) => write.entity === entity && write.companyId === companyId);
  return useMemo(
    () =>
      writes.flatMap(
        (write) => write.batchRecordIds?.map((recordId) => ({ ...write, recordId })) ?? write,
      ),
    [writes],
  );
}

export function useSyncStatus(recordId: string): 'synced' | 'pending' | 'refused' {
  const writes = useOwnWrites(
    (write) => listRecordIds(write).includes(recordId) && isUserChange(write),
  );
  if (writes.length === 0) {
    return 'synced';
  }
  return writes.some((write) => write.refusal) ? 'refused' : 'pending';
}
