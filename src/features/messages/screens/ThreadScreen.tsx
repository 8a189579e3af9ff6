import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  CacheAge,
  contentWidthStyle,
  EmptyState,
  ErrorState,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  Spinner,
  useKeyboardOverlap,
} from '@/components';
import type { Comment } from '@/core/api';
import { useAppNavigation, useEntityPresentation, useRouteParams } from '@/core/features';
import { useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import type { QueryResult } from '@/core/queries';
import { spacing } from '@/theme';

import { CommentBubble } from '../components/CommentBubble';
import { Composer } from '../components/Composer';
import { useComments, useReadMarker } from '../hooks/use-comments';
import { useTargetTitle } from '../hooks/use-target-title';

export function ThreadScreen() {
  const t = useTranslate();
  const today = useToday();
  const navigation = useAppNavigation();
  const { targetType, targetId, focus } = useRouteParams<'Thread'>();
  const target = { targetType, targetId };
  const { icon, getRoute } = useEntityPresentation(targetType);
  const result = useComments(target);
  const comments = result.data;
  const isTargetMissing = result.error?.code === 'not_found';
  const listRef = useRef<FlatList<Comment>>(null);
  useReadMarker(target, comments);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useKeyboardOverlap()}
      style={styles.fill}
    >
      <Screen
        {...useTargetTitle(target)}
        actions={
          getRoute &&
          !isTargetMissing && (
            <IconButton
              icon={icon}
              label={t(`comments.openTarget.${targetType}`)}
              onPress={() => navigation.navigate(...getRoute(targetId))}
            />
          )
        }
      >
        {comments?.length ? (
          <FlatList
            ref={listRef}
            inverted
            data={comments}
            renderItem={({ item, index }) => (
              <CommentBubble
                comment={item}
                older={comments[index + 1]}
                newer={comments[index - 1]}
                today={today}
              />
            )}
            keyboardShouldPersistTaps="handled"
            onEndReached={result.loadMore}
            ListHeaderComponent={<CacheAge result={result} />}
            ListHeaderComponentStyle={styles.cacheAge}
            ListFooterComponent={<OlderCommentsStatus result={result} />}
            contentContainerStyle={[contentWidthStyle, styles.list]}
          />
        ) : (
          <ScrollContent>
            <QueryView result={result} skeleton={<Skeleton rowCount={3} />}>
              {() => (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('comments.emptyTitle')}
                  message={t('comments.emptyMessage')}
                />
              )}
            </QueryView>
          </ScrollContent>
        )}
        {!isTargetMissing && (
          <Composer
            target={target}
            autoFocus={focus === 'composer'}
            onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

function OlderCommentsStatus({ result }: { result: QueryResult<Comment[]> }) {
  const { error, loadMore, refetch, updatedAt } = result;
  const isIncomplete = loadMore !== undefined || updatedAt === 0;
  if (error && isIncomplete) {
    return <ErrorState isCompact error={error} onRetry={loadMore ?? refetch} />;
  }
  return loadMore && <Spinner />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingVertical: spacing.xs },
  cacheAge: { paddingVertical: spacing.xs },
});
