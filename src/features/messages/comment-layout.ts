import type { Comment } from '@/core/api';
import type { Translate } from '@/core/i18n';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** Consecutive comments of one author within `GROUP_INTERVAL_MS` share a name and an avatar. */
export function isSameGroup(comment: Comment, neighbor: Comment | undefined): boolean {
  return (
    neighbor?.membershipId === comment.membershipId &&
    Math.abs(neighbor.at - comment.at) < GROUP_INTERVAL_MS
  );
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the comment's text on one line, or its photo count when it has no text. */
export function summarizeComment(
  { text, photoCount }: Pick<Comment, 'text' | 'photoCount'>,
  t: Translate,
): string {
  return text.replace(/\s+/g, ' ') || t('comments.photoCount', { count: photoCount });
}
