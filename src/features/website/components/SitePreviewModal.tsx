import { Modal } from 'react-native';

import { IconButton, Screen } from '@/components';
import type { Page } from '@/core/api';
import { useTranslate } from '@/core/i18n';

import { ExactPreview } from './ExactPreview';
import { findHomePage } from '../menu-order';
import type { SiteContent } from '../website.schema';

interface SitePreviewModalProps {
  /** The settings as edited, which need not be saved. */
  site: SiteContent;
  url: string;
  pages: Page[];
  onClose(): void;
}

/** Previews `site` on the home page or, before anything is published, on a draft or an empty page. */
export function SitePreviewModal({ site, url, pages, onClose }: SitePreviewModalProps) {
  const t = useTranslate();
  const page = findHomePage(pages, site) ?? pages[0];
  const request = {
    site,
    pageId: page?.id,
    title: page?.title ?? site.name,
    description: page?.description,
    coverImageId: page?.coverImageId,
    bodyMd: page?.bodyMd,
  };

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        title={t('site.preview')}
        hasBackButton={false}
        actions={<IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
      >
        <ExactPreview request={request} url={url} />
      </Screen>
    </Modal>
  );
}
