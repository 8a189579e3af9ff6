import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button, Row, RowGroup, SectionTitle, Stack, useKeyboardOverlap } from '@/components';
import type { Device, Task, Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { describeUnreadCount, UnreadButton } from '@/features/notifications';
import { spacing } from '@/theme';

import { CommentBubble } from './CommentBubble';
import { Composer } from './Composer';
import { useComments, useUnreadCommentCount } from '../hooks/use-comments';
import { useMentionableMembers } from '../hooks/use-mentionable-members';
import type { ThreadTarget } from '../messages.api';

const PREVIEW_COMMENT_COUNT = 3;

interface CommentSectionProps {
  target: ThreadTarget;
  /** Omits "Write a comment", and the whole section while it is empty. */
  hasComposer?: boolean;
}

/** The newest comments of a record. It may be scrolled out of view, so it marks nothing as read. */
function CommentSection({ target, hasComposer }: CommentSectionProps) {
  const t = useTranslate();
  const today = useToday();
  const navigation = useAppNavigation();
  const { data, error } = useComments(target);
  const unreadCount = useUnreadCommentCount(target.targetId);
  // Caches the members, so that a driver can mention them after losing the connection.
  useMentionableMembers(target);
  const comments = (data ?? []).slice(0, PREVIEW_COMMENT_COUNT).reverse();
  const isEmpty = comments.length === 0;
  if (hasComposer && isEmpty) {
    return null;
  }

  const seeAllLabel = joinDetails(describeUnreadCount(unreadCount, t), t('comments.openThread'));
  const emptyHint = t(!data && error ? 'comments.unavailable' : 'comments.sectionHint');
  return (
    <>
      <SectionTitle
        title={t('comments.title')}
        action={
          !isEmpty && (
            <Button
              variant="text"
              label={seeAllLabel}
              onPress={() => navigation.navigate('Thread', target)}
            />
          )
        }
      />
      {!isEmpty && (
        <Stack gap="none" style={{ marginTop: -spacing.md }}>
          {comments.map((comment, index) => (
            <CommentBubble
              key={comment.id}
              comment={comment}
              older={comments[index - 1]}
              newer={comments[index + 1]}
              today={today}
            />
          ))}
        </Stack>
      )}
      {!hasComposer && (
        <RowGroup>
          <Row
            icon="chatbubble-outline"
            title={t('comments.write')}
            subtitle={isEmpty ? emptyHint : undefined}
            onPress={() => navigation.navigate('Thread', { ...target, focus: 'composer' })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function TaskComments({ task }: { task: Task }) {
  return <CommentSection target={{ targetType: 'task', targetId: task.id }} />;
}

export function TripComments({ trip }: { trip: Trip }) {
  return <CommentSection target={{ targetType: 'trip', targetId: trip.id }} />;
}

export function DeviceComments({ device }: { device: Device }) {
  return <CommentSection hasComposer target={{ targetType: 'device', targetId: device.id }} />;
}

/** Opens the thread after sending, because the screen's comments are usually out of view. */
export function DeviceComposer({ device }: { device: Device }) {
  const navigation = useAppNavigation();
  const target: ThreadTarget = { targetType: 'device', targetId: device.id };
  return (
    <KeyboardStickyView offset={{ opened: useKeyboardOverlap() }}>
      <Composer target={target} onSent={() => navigation.navigate('Thread', target)} />
    </KeyboardStickyView>
  );
}

export function TripThreadButton({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <UnreadButton
      icon="chatbubble-outline"
      label={t('comments.title')}
      unreadCount={useUnreadCommentCount(trip.id)}
      onPress={() => navigation.navigate('Thread', { targetType: 'trip', targetId: trip.id })}
    />
  );
}
