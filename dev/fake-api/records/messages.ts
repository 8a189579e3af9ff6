import type { Attachment, Comment, InboxItem, Thread } from '@/core/api';

import { MEMBERSHIP_ID } from './accounts';
import { buildIdentity, getRelativeDate } from './identity';

export function buildComment(fields: Partial<Comment> = {}): Comment {
  return {
    ...buildIdentity(),
    targetType: 'task',
    targetId: 'task-1',
    seq: 1,
    at: Date.now(),
    userId: 'user-rui',
    membershipId: 'member-rui',
    authorName: 'Rui Santos',
    text: 'The east side is done.',
    mentionIds: [],
    mentions: [],
    photoCount: 0,
    attachments: [],
    editedAt: null,
    deleted: false,
    ...fields,
  };
}

export function buildThread(fields: Partial<Thread> = {}): Thread {
  return {
    id: buildIdentity().id,
    targetType: 'task',
    targetId: 'task-1',
    title: 'Leaf removal',
    subtitle: null,
    date: null,
    unreadCount: 0,
    lastCommentAt: Date.now(),
    lastComment: buildComment(),
    ...fields,
  };
}

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  return {
    ...buildIdentity(),
    targetType: 'task',
    targetId: 'task-1',
    tripId: null,
    kind: 'photo',
    at: Date.now(),
    membershipId: MEMBERSHIP_ID,
    width: 2048,
    height: 1536,
    byteCount: 480_000,
    requiresReport: false,
    deleted: false,
    ...fields,
  };
}

export function buildInboxItem({
  content = { kind: 'task_assigned', title: 'Leaf removal', dueDate: getRelativeDate(1) },
  ...fields
}: Partial<InboxItem> = {}): InboxItem {
  return {
    ...buildIdentity(),
    membershipId: MEMBERSHIP_ID,
    kind: content.kind,
    content,
    targetType: 'task',
    targetId: 'task-1',
    recordCount: 1,
    metricLabel: null,
    at: Date.now(),
    readAt: null,
    ...fields,
  };
}
