import { deleteSession, listSessions, type Session, toApiError } from '@/core/api';
import { defineCollectionQuery } from '@/core/queries';

export const sessionsQuery = defineCollectionQuery<Session>({
  name: 'sessions',
  fetchPage: (_, page, options) => listSessions(page, options),
  shouldPersist: () => false,
  compareRecords: (left, right) =>
    Number(right.current) - Number(left.current) || right.lastUsedAt - left.lastUsedAt,
});

/** A session that has already ended counts as revoked. */
export async function revokeSession(sessionId: string): Promise<void> {
  try {
    await deleteSession(sessionId);
  } catch (error) {
    if (toApiError(error).code !== 'not_found') {
      throw error;
    }
  }
}
