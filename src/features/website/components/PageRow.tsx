import { StyleSheet } from 'react-native';

import { Badge, Icon, IconBox, Inline, Stack, SyncBadge, Text, Touchable } from '@/components';
import type { Page } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type ColorName, radius, spacing } from '@/theme';

import { SiteImageView } from './SiteImageView';
import { getPublicationState, type PublicationState } from '../page-values';
import { useHasUnsavedEdits } from '../unsaved-edits.store';

const THUMBNAIL_SIZE = 56;

const STATE_COLORS: Record<PublicationState, ColorName> = {
  draft: 'textMuted',
  published: 'success',
  changed: 'warning',
};

export function PageRow({ page, isHomePage }: { page: Page; isHomePage: boolean }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  const navigation = useAppNavigation();
  const hasUnsavedEdits = useHasUnsavedEdits(page.id);
  const state = getPublicationState(page);

  return (
    <Touchable
      onPress={() => navigation.navigate('PageEditor', { pageId: page.id })}
      style={styles.row}
    >
      {page.coverImageId ? (
        <SiteImageView imageId={page.coverImageId} style={styles.thumbnail} />
      ) : (
        <IconBox name="document-text-outline" color="ripening" size={THUMBNAIL_SIZE} />
      )}
      <Stack gap="none" fills>
        <Text variant="rowTitle" numberOfLines={2}>
          {page.title}
        </Text>
        <Text variant="caption" color="textSubtle" numberOfLines={2}>
          {joinDetails(
            isHomePage ? t('fields.site.homePageId') : `/${page.slug}`,
            formatter.formatAge(page.updatedAt, now),
          )}
        </Text>
        <Inline wraps gap="xs" style={styles.badges}>
          <Badge
            hasDot={state !== 'draft'}
            color={STATE_COLORS[state]}
            label={t(`pages.states.${state}`)}
          />
          {hasUnsavedEdits && <Badge color="transport" label={t('pages.unsavedEdits')} />}
          <SyncBadge recordId={page.id} />
        </Inline>
      </Stack>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.iconBox },
  badges: { marginTop: spacing.xs },
});
