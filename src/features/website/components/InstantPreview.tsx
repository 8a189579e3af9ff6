import { StyleSheet } from 'react-native';

import { Card, Stack, Text } from '@/components';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { MarkdownView } from './MarkdownView';
import { SiteImageView } from './SiteImageView';
import type { PageContent } from '../website.schema';

/** Renders a page on the device, so it needs no connection. */
export function InstantPreview({ content }: { content: PageContent }) {
  const t = useTranslate();
  const { title, description, coverImageId, bodyMd } = content;
  return (
    <Card style={styles.card}>
      {coverImageId !== null && <SiteImageView imageId={coverImageId} style={styles.cover} />}
      <Stack style={styles.content}>
        <Text role="heading" variant="title">
          {title.trim() || t('pages.untitled')}
        </Text>
        {Boolean(description) && <Text color="textMuted">{description}</Text>}
        {bodyMd.trim() === '' ? (
          <Text color="textSubtle">{t('pageEditor.emptyBody')}</Text>
        ) : (
          <MarkdownView markdown={bodyMd} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2 },
  content: { padding: spacing.lg },
});
