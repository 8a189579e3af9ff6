import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type Comment, markThreadRead } from '@/core/api';
import { type QueryResult, useCollection, usePagedList } from '@/core/queries';
import { useIsUnsent } from '@/features/attachments';
import { sendReadMarker } from '@/features/notifications';
import { useIsOffline } from '@/store';

import { commentsQuery, type ThreadTarget, unreadThreadsQuery } from '../messages.api';

/** Returns the thread newest first, with unsent comments. */
export function useComments(target: ThreadTarget): QueryResult<Comment[]> {
  const isUnsent = useIsUnsent(target.targetId);
  const result = usePagedList(commentsQuery, target, { isEnabled: !isUnsent });
  return isUnsent ? { ...result, data: result.data ?? [] } : result;
}

export function useUnreadCommentCount(targetId: string): number {
  const threads = useCollection(unreadThreadsQuery, undefined).data;
  return threads?.find((thread) => thread.targetId === targetId)?.unreadCount ?? 0;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks `comments` and the target's notifications as read while the screen is visible. */
export function useReadMarker(
  { targetType, targetId }: ThreadTarget,
  comments: Comment[] = [],
): void {
  const isFocused = useIsFocused();
  // Location sharing keeps a driver's app and its socket running in the background.
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const canSend = !useIsOffline() && isFocused && !isInBackground;
  const seq = comments.reduce((highest, comment) => Math.max(highest, comment.seq), 0);

  useEffect(() => {
    if (canSend && seq > 0) {
      // After a failure the thread merely stays unread.
      markThreadRead({ targetType, targetId, seq }).then(
        () => sendReadMarker({ targetId }),
        () => undefined,
      );
    }
  }, [canSend, seq, targetType, targetId]);
}
