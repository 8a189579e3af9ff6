import { StyleSheet } from 'react-native';

import { IconBox, Inline, Stack, SyncBadge, Text, Touchable } from '@/components';
import type { Thread } from '@/core/api';
import { useAppNavigation, useEntityPresentation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { applyWrites, useEntityWrites } from '@/core/offline';
import { useCompany } from '@/core/session';
import { CountBadge, describeUnreadCount, formatTimeOrDate } from '@/features/notifications';
import { spacing, useIsNarrowLayout } from '@/theme';

import { getFirstName, summarizeComment } from '../comment-layout';

/** A trip goes by its customer, as on its own screen, and by its plate only without one. */
function getThreadTitles({ targetType, title, subtitle }: Thread) {
  return targetType === 'trip' && subtitle !== null
    ? { title: subtitle, subtitle: title }
    : { title, subtitle };
}

export function ThreadRow({ thread, today }: { thread: Thread; today: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { targetType, targetId, unreadCount } = thread;
  const { title, subtitle } = getThreadTitles(thread);
  const { icon, color } = useEntityPresentation(targetType);
  const comment =
    applyWrites([thread.lastComment], useEntityWrites('comment')).find(
      (candidate) => candidate.targetId === targetId && !candidate.deleted,
    ) ?? thread.lastComment;
  const author =
    useCompany().membershipId === comment.membershipId
      ? t('messages.you')
      : getFirstName(comment.authorName);
  const preview = `${author}: ${summarizeComment(comment, t)}`;
  const details = joinDetails(
    t(`values.comment.targetType.${targetType}`),
    subtitle,
    thread.date && formatter.formatDay(thread.date, today),
  );
  const time = formatTimeOrDate(formatter, comment.at, today);
  const lineCount = useIsNarrowLayout() ? 2 : 1;
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={joinDetails(title, describeUnreadCount(unreadCount, t), details, preview, time)}
      onPress={() => navigation.navigate('Thread', { targetType, targetId })}
      style={styles.row}
    >
      <IconBox name={icon} color={color} size={44} />
      <Stack gap="none" fills>
        <Inline gap="sm" align="baseline">
          <Text variant="rowTitle" numberOfLines={lineCount} style={styles.fill}>
            {title}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textSubtle'}
          >
            {time}
          </Text>
        </Inline>
        <Text variant="caption" color="textSubtle" numberOfLines={lineCount}>
          {details}
        </Text>
        <Inline gap="sm" style={styles.preview}>
          <Text color={isUnread ? 'text' : 'textSubtle'} numberOfLines={2} style={styles.fill}>
            {preview}
          </Text>
          <SyncBadge recordId={comment.id} />
          <CountBadge count={unreadCount} color="primary" />
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  preview: { marginTop: spacing.xs },
});
