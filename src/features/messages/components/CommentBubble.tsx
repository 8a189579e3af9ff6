import { useState } from 'react';
import { View } from 'react-native';

import { Avatar, Inline, Stack, SyncBadge, Text, Touchable } from '@/components';
import type { Comment } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { createStyles, radius, spacing } from '@/theme';

import { CommentMenu } from './CommentMenu';
import { CommentPhotos } from './CommentPhotos';
import { getFirstName, isSameGroup } from '../comment-layout';
import { splitAtMentions } from '../mentions';

const AVATAR_SIZE = 32;
const TAIL_RADIUS = 6;

interface CommentBubbleProps {
  comment: Comment;
  /** The adjacent comments, which decide the day heading and the grouping. */
  older: Comment | undefined;
  newer: Comment | undefined;
  today: string;
}

export function CommentBubble({ comment, older, newer, today }: CommentBubbleProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const isOwn = useCompany().membershipId === comment.membershipId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const date = formatter.toDate(comment.at);
  const startsDay = !older || formatter.toDate(older.at) !== date;
  const startsGroup = startsDay || !isSameGroup(comment, older);
  // The caption of a comment without text is its only handle for the menu.
  const showsTime = startsGroup || comment.text === '';
  const caption = joinDetails(
    startsGroup && !isOwn && getFirstName(comment.authorName),
    showsTime && formatter.formatTime(comment.at),
    comment.editedAt !== null && t('comments.edited'),
  );

  return (
    <Stack gap="sm" style={startsGroup ? styles.groupStart : styles.continuation}>
      {startsDay && (
        <Text variant="label" color="textSubtle" align="center">
          {formatter.formatDay(date, today)}
        </Text>
      )}
      <Inline gap="sm" align="flex-end" style={isOwn ? styles.ownLine : styles.otherLine}>
        {!isOwn && (
          <View style={styles.avatar}>
            {!isSameGroup(comment, newer) && (
              <Avatar name={comment.authorName} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} fills>
          <Touchable
            accessibilityHint={t('actions.more')}
            onPress={() => setIsMenuOpen(true)}
            onLongPress={() => setIsMenuOpen(true)}
            style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
          >
            {caption !== '' && (
              <Text
                variant="caption"
                color={isOwn ? 'onPrimary' : 'textSubtle'}
                style={isOwn && styles.ownCaption}
              >
                {caption}
              </Text>
            )}
            {comment.text !== '' && <CommentText comment={comment} isOwn={isOwn} />}
          </Touchable>
          {comment.photoCount + comment.attachments.length > 0 && (
            <CommentPhotos comment={comment} isOwn={isOwn} />
          )}
          <SyncBadge recordId={comment.id} />
        </Stack>
      </Inline>
      {isMenuOpen && (
        <CommentMenu comment={comment} isOwn={isOwn} onClose={() => setIsMenuOpen(false)} />
      )}
    </Stack>
  );
}

function CommentText({ comment, isOwn }: { comment: Comment; isOwn: boolean }) {
  return (
    <Text color={isOwn ? 'onPrimary' : 'text'}>
      {splitAtMentions(comment.text, comment.mentions).map(({ text, mention }, index) =>
        mention ? (
          <Text key={index} variant="bodyStrong" color={isOwn ? 'onPrimary' : 'primary'}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  groupStart: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  ownLine: { paddingLeft: AVATAR_SIZE + spacing.xl },
  otherLine: { paddingRight: spacing.xl },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  otherBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownCaption: { opacity: 0.85 },
}));
