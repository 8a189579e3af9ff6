import { getSession } from '@/store';

import { findMutation, type Identified } from './mutations';
import { applyWrite } from './overlay';
import { writeStorage } from './pending-writes';
import { listRecordIds, type QueuedWrite } from './queued-write';
import { countFailure, isStalled } from './stalled-writes';
import { WriteSender } from './write-sender';
import { ApiError, buildAccessHeaders } from '../api';
import { cachePersister } from '../queries/cache-persistence';
import { invalidation } from '../queries/invalidation';
import { buildScopeKey, getScope, queryClient } from '../queries/query-client';
import { findCachedRecord, storeRecords } from '../queries/record-cache';

function sendWrite(write: QueuedWrite): Promise<unknown> {
  const session = getSession();
  if (session?.user.id !== write.userId) {
    throw new ApiError(
      { status: 401, code: 'unauthenticated', fieldErrors: [] },
      `user ${write.userId} is not signed in`,
    );
  }
  const mutation = findMutation(write.mutationName);
  if (!mutation) {
    throw new Error(`mutation ${write.mutationName} is not defined`);
  }
  return mutation.send(write.recordId, write.input, {
    headers: {
      ...buildAccessHeaders(session.token, write.companyId),
      'Idempotency-Key': write.idempotencyKey,
      'X-Occurred-At': String(write.occurredAt),
      'X-Made-Offline': String(write.madeOffline),
    },
  });
}

function isRecord(response: unknown, recordId: string): response is Identified {
  return (
    typeof response === 'object' &&
    response !== null &&
    'id' in response &&
    response.id === recordId
  );
}

function listStoredRecords(write: QueuedWrite, response: unknown): Identified[] {
  if (write.batchRecordIds) {
    return response as Identified[];
  }
  const record = isRecord(response, write.recordId)
    ? response
    : applyWrite(findCachedRecord(write.entity, write.recordId, write)?.record, write);
  return record ? [record] : [];
}

function isInSelectedCompany(write: QueuedWrite): boolean {
  return getScope()?.companyId === write.companyId;
}

async function acknowledgeWrite(write: QueuedWrite, response: unknown): Promise<void> {
  if (write.lane === 'positions' || getSession()?.user.id !== write.userId) {
    return;
  }
  // The user may return to the write's company offline, and would then see the change undone.
  if (!isInSelectedCompany(write)) {
    await cachePersister.restoreScope(write);
  }
  await storeRecords(write, write.entity, listStoredRecords(write, response));
  await cachePersister.flush();
  if (isInSelectedCompany(write)) {
    listRecordIds(write).forEach((id) => invalidation.scheduleTopic(write.entity, id));
  } else {
    queryClient.removeQueries({ queryKey: buildScopeKey(write) });
  }
}

export const writeSender = new WriteSender({
  storage: writeStorage,
  getUserId: () => getSession()?.user.id,
  sendWrite,
  acknowledgeWrite,
  isStalled,
});

writeSender.subscribe(countFailure);
writeSender.subscribe((write, outcome) => {
  if (outcome.status === 'acknowledged') {
    findMutation(write.mutationName)?.releaseInput?.(write.input);
  }
});
