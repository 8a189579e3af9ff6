import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  OfflineNotice,
  Screen,
  ScrollContent,
  Sheet,
  Text,
} from '@/components';
import { deleteSiteImage, type SiteImage } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { usePagedList } from '@/core/queries';
import { requestConfirmation } from '@/store';
import { radius } from '@/theme';

import { FailedUploadList } from '../components/FailedUploadList';
import { ImageGrid } from '../components/ImageGrid';
import { SiteImageView } from '../components/SiteImageView';
import { useImageUpload } from '../hooks/use-image-upload';
import { siteImagesQuery } from '../website.api';

export function SiteImagesScreen() {
  const t = useTranslate();
  const result = usePagedList(siteImagesQuery, undefined);
  const upload = useImageUpload();
  const [openImage, setOpenImage] = useState<SiteImage>();
  const uploadButtonProps = {
    label: t('siteImages.upload'),
    isBusy: upload.isRunning,
    isDisabled: upload.isOffline,
    onPress: upload.pickAndUpload,
  };

  return (
    <Screen
      title={t('siteImages.title')}
      subtitle={t('siteImages.subtitle')}
      actions={<IconButton variant="primary" icon="add" {...uploadButtonProps} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <OfflineNotice message={t('siteImages.needsConnection')} />
        <FailedUploadList upload={upload} />
        <ImageGrid
          result={result}
          onSelect={setOpenImage}
          emptyState={
            <EmptyState
              icon="images-outline"
              color="ripening"
              title={t('siteImages.emptyTitle')}
              message={t('siteImages.emptyMessage')}
            >
              <Button icon="cloud-upload-outline" {...uploadButtonProps} />
            </EmptyState>
          }
        />
      </ScrollContent>
      {openImage && <ImageSheet image={openImage} onClose={() => setOpenImage(undefined)} />}
      {upload.sheet}
    </Screen>
  );
}

function ImageSheet({ image, onClose }: { image: SiteImage; onClose(): void }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { id, width, height, createdAt } = image;
  const deleteImage = useOnlineAction(() => deleteSiteImage(id), {
    topics: ['site_image'],
    message: t('siteImages.deleted'),
  });

  const confirmDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('siteImages.deleteTitle'),
      message: t('siteImages.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteImage.run())) {
      onClose();
    }
  };

  return (
    <Sheet isOpen onClose={onClose} title={t('entities.site_image')}>
      <SiteImageView imageId={id} contentFit="contain" style={styles.image} />
      <Text variant="caption" color="textSubtle" align="center">
        {joinDetails(
          t('siteImages.dimensions', { width, height }),
          formatter.formatDateTime(createdAt),
        )}
      </Text>
      <OfflineNotice />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('actions.delete')}
        isBusy={deleteImage.isRunning}
        isDisabled={deleteImage.isOffline}
        onPress={confirmDelete}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ image: { height: 240, borderRadius: radius.card } });
