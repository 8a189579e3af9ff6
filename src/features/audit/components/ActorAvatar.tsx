import { Avatar, Logo } from '@/components';
import type { AuditEntry } from '@/core/api';

import { getActorName } from '../presentation/labels';

/** A change made by the server shows the app's logo. */
export function ActorAvatar({ entry, size = 36 }: { entry: AuditEntry; size?: number }) {
  return entry.userId ? <Avatar name={getActorName(entry)} size={size} /> : <Logo size={size} />;
}
