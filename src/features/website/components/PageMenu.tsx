import { ActionMenu, ActionMenuItem } from '@/components';
import type { Page } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

import { useDeletePage, useUnpublishPage } from '../hooks/use-page-actions';
import { copyLink, openLink, shareLink } from '../link-actions';

interface PageMenuProps {
  page: Page;
  /** Given while there are unsaved edits. */
  onDiscardEdits?(): void;
}

export function PageMenu({ page, onDiscardEdits }: PageMenuProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { confirmUnpublish, isOffline } = useUnpublishPage();
  const deletePage = useDeletePage();
  const { publicUrl } = page;

  const deleteAndLeave = async () => {
    if (await deletePage(page)) {
      navigation.goBack();
    }
  };

  return (
    <ActionMenu title={page.title} record={{ entity: 'page', recordId: page.id }}>
      {publicUrl !== null && (
        <ActionMenuItem
          icon="open-outline"
          label={t('pages.open')}
          onPress={() => openLink(publicUrl)}
        />
      )}
      {publicUrl !== null && (
        <ActionMenuItem
          icon="share-outline"
          label={t('website.shareLink')}
          onPress={() => shareLink(publicUrl)}
        />
      )}
      {publicUrl !== null && (
        <ActionMenuItem
          icon="copy-outline"
          label={t('website.copyLink')}
          onPress={() => copyLink(publicUrl)}
        />
      )}
      <ActionMenuItem
        icon="layers-outline"
        label={t('pageVersions.title')}
        onPress={() => navigation.navigate('PageVersions', { pageId: page.id })}
      />
      {onDiscardEdits && (
        <ActionMenuItem
          icon="arrow-undo-outline"
          label={t('pageEditor.discardEdits')}
          onPress={onDiscardEdits}
        />
      )}
      {page.status === 'published' && (
        <ActionMenuItem
          icon="eye-off-outline"
          label={t('pages.unpublish')}
          description={isOffline ? t('sync.needsConnection') : undefined}
          isDisabled={isOffline}
          onPress={() => confirmUnpublish(page)}
        />
      )}
      {!page.deleted && (
        <ActionMenuItem
          isDestructive
          icon="trash-outline"
          label={t('actions.delete')}
          onPress={deleteAndLeave}
        />
      )}
    </ActionMenu>
  );
}
