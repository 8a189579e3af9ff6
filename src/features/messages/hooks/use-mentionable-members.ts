import type { CommentTargetType, MentionableMember, Role } from '@/core/api';
import { useCollection } from '@/core/queries';
import { useCompany } from '@/core/session';
import { useIsUnsent } from '@/features/attachments';
import { useDirectory } from '@/features/members';

import { mentionableMembersQuery, type ThreadTarget } from '../messages.api';

/** Suggested from the directory until the server's list is cached. The server checks each mention. */
const FALLBACK_ROLES: Record<CommentTargetType, Role[]> = {
  task: ['admin', 'manager', 'field'],
  device: ['admin', 'manager', 'field'],
  trip: ['admin', 'manager'],
};

export function useMentionableMembers({ targetType, targetId }: ThreadTarget): MentionableMember[] {
  const { membershipId } = useCompany();
  const directory = useDirectory();
  const { data } = useCollection(
    mentionableMembersQuery,
    { targetType, targetId },
    { isEnabled: !useIsUnsent(targetId) },
  );
  return (
    data ??
    [...directory.values()].filter(
      ({ id, role, status }) =>
        id !== membershipId && status === 'active' && FALLBACK_ROLES[targetType].includes(role),
    )
  );
}
