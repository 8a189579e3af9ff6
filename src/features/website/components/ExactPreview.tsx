import { useEffect } from 'react';
import { View } from 'react-native';

import { EmptyState, Icon, Inline, QueryView, ScrollContent, Skeleton, Text } from '@/components';
import type { PagePreviewRequest } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { parseQueryKey, queryClient, useValueQuery } from '@/core/queries';
import { usePlatform } from '@/platform';
import { useIsOffline } from '@/store';
import { createStyles, radius, spacing } from '@/theme';

import { formatUrl } from '../link-targets';
import { pagePreviewQuery } from '../website.api';

/** A preview embeds its images, so it is too large to stay in memory. */
function dropCachedPreviews(): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => parseQueryKey(queryKey).definition?.name === pagePreviewQuery.name,
  });
}

interface ExactPreviewProps {
  request: PagePreviewRequest;
  /** The address at which the page would be published. */
  url: string | undefined;
}

/** Shows a page as the server's own template renders it. */
export function ExactPreview({ request, url = '' }: ExactPreviewProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { HtmlView } = usePlatform();
  const isOffline = useIsOffline();
  const result = useValueQuery(pagePreviewQuery, request);
  useEffect(() => dropCachedPreviews, []);

  if (!result.data) {
    return (
      <ScrollContent>
        {isOffline ? (
          <EmptyState
            icon="cloud-offline-outline"
            color="warning"
            title={t('states.offlineTitle')}
            message={t('pageEditor.exactNeedsConnection')}
          />
        ) : (
          <QueryView
            result={result}
            skeleton={<Skeleton blockHeights={[48, 240, 120]} rowCount={0} />}
          >
            {() => null}
          </QueryView>
        )}
      </ScrollContent>
    );
  }
  return (
    <View style={styles.window}>
      <Inline gap="xs" justify="center" style={styles.addressBar}>
        <Icon name="globe-outline" size={14} color="textMuted" />
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.address}
        >
          {formatUrl(url)}
        </Text>
      </Inline>
      <HtmlView html={result.data.html} label={t('site.preview')} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  window: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  addressBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.border,
  },
  address: { flexShrink: 1 },
}));
