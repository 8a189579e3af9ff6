import type { AuditEntry } from '@/core/api';
import { isTranslationKey, type Translate } from '@/core/i18n';

import { getActorName } from './labels';

/** The fields that mark a soft delete. */
export const DELETION_FIELDS = ['deleted', 'archived', 'deletedAt'];

function findMembershipEvent({ diff }: AuditEntry): string | undefined {
  if (diff.status?.new === 'disabled') {
    return 'deactivate';
  }
  if (diff.status) {
    return diff.status.old === 'invited' ? 'join' : 'reactivate';
  }
  return diff.role ? 'changeRole' : diff.invitedAt && 'resend';
}

/** Names what an update means to a user, where that is more specific than "updated". */
function findUpdateEvent(entry: AuditEntry): unknown {
  const { diff } = entry;
  if (DELETION_FIELDS.some((field) => diff[field]?.old && !diff[field].new)) {
    return 'restore';
  }
  switch (entry.entity) {
    case 'membership':
      return findMembershipEvent(entry);
    case 'company':
      return diff.modules && 'changeModules';
    case 'device':
      return diff.credentialIssuedAt && 'rotateToken';
    case 'page':
      return diff.publishedVersion?.new ? 'published' : diff.status?.new;
    default:
      return (diff.status ?? diff.state)?.new;
  }
}

/**
 * Returns a sentence such as "Marta added a customer". Each entity and event has its own
 * translation, because articles and word order differ between languages.
 */
export function describeEntry(entry: AuditEntry, t: Translate): string {
  const { entity, action } = entry;
  const event = action === 'update' ? (findUpdateEvent(entry) ?? action) : action;
  const keys: string[] = [
    `audit.sentences.${entity}.${String(event)}`,
    `audit.sentences.${entity}.${action}`,
  ];
  const [firstName = ''] = getActorName(entry).split(' ');
  return t(keys.find(isTranslationKey) ?? `audit.genericSentences.${action}`, { name: firstName });
}
