import {
  type Comment,
  createComment,
  deleteComment,
  getComment,
  listComments,
  listMentionableMembers,
  listThreads,
  type ListThreadsParams,
  type MentionableMember,
  type Thread,
  updateComment,
} from '@/core/api';
import { defineRecordMutations, getRecordIdentity, type QueuedWrite } from '@/core/offline';
import { defineCollectionQuery, definePagedQuery, defineRecordQuery } from '@/core/queries';
import { getSelectedCompany, getSession } from '@/store';

export const MAX_COMMENT_LENGTH = 4000;

export type ThreadTarget = Pick<Comment, 'targetType' | 'targetId'>;
export type ThreadFilter = Pick<ListThreadsParams, 'search' | 'targetType' | 'unread'>;

/** Queued inputs hold whole mentions, so that an unsent comment can highlight their names. */
type CommentInput = ThreadTarget &
  Pick<Comment, 'text' | 'mentions' | 'photoCount'> & { id?: string };
type CommentEdit = Partial<Pick<Comment, 'text' | 'mentions' | 'deleted'>>;

const permission = 'use_messages';

/** Newest first. */
export const commentsQuery = definePagedQuery<Comment, ThreadTarget>({
  name: 'comments',
  entity: 'comment',
  permission,
  topics: ['attachment'],
  fetchPage: (target, page, options) => listComments({ ...target, ...page }, options),
  includesRecord: (comment, { targetId }) => !comment.deleted && comment.targetId === targetId,
});

export const commentQuery = defineRecordQuery<Comment>({
  name: 'comment',
  entity: 'comment',
  permission,
  fetch: getComment,
});

export const threadsQuery = definePagedQuery<Thread, ThreadFilter>({
  name: 'threads',
  permission,
  topics: ['comment', 'inbox', 'task'],
  prefetch: [{}],
  shouldPersist: ({ search }) => !search,
  fetchPage: (filter, page, options) => listThreads({ ...filter, ...page }, options),
});

export const unreadThreadsQuery = defineCollectionQuery<Thread>({
  name: 'unreadThreads',
  permission,
  topics: ['comment', 'inbox'],
  fetchPage: (_, page, options) => listThreads({ ...page, unread: true }, options),
});

export const mentionableMembersQuery = defineCollectionQuery<MentionableMember, ThreadTarget>({
  name: 'mentionableMembers',
  permission,
  topics: ['membership', 'user'],
  fetchPage: (target, _, options) => listMentionableMembers(target, options),
});

function buildComment(input: CommentInput, write: QueuedWrite): Comment {
  return {
    ...input,
    ...getRecordIdentity(write),
    at: write.occurredAt,
    seq: 0,
    userId: write.userId,
    membershipId: getSelectedCompany()?.membershipId ?? '',
    authorName: getSession()?.user.displayName ?? '',
    mentionIds: input.mentions.map(({ id }) => id),
    attachments: [],
    editedAt: null,
    deleted: false,
  };
}

export const commentMutations = defineRecordMutations<Comment, CommentInput, CommentEdit>({
  entity: 'comment',
  create: ({ mentions, ...comment }, options) =>
    createComment({ ...comment, mentionIds: mentions.map(({ id }) => id) }, options),
  update: (commentId, { mentions, ...changes }, options) =>
    updateComment(commentId, { ...changes, mentionIds: mentions?.map(({ id }) => id) }, options),
  remove: deleteComment,
  removedFields: { deleted: true },
  buildRecord: buildComment,
  getEditRoute: (commentId) => ['EditComment', { commentId }],
});
