import { Button, OfflineNotice, Sheet, type SheetProps, Text } from '@/components';
import type { SiteImage } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { FailedUploadList } from './FailedUploadList';
import { ImageGrid } from './ImageGrid';
import { useImageUpload } from '../hooks/use-image-upload';
import { siteImagesQuery } from '../website.api';

interface ImagePickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  onSelect(image: SiteImage): void;
}

/** Chooses an image from the library, or uploads a new one and chooses that. */
export function ImagePickerSheet({ onSelect, ...sheet }: ImagePickerSheetProps) {
  const t = useTranslate();
  const result = usePagedList(siteImagesQuery, undefined, { isEnabled: sheet.isOpen });
  const selectImage = (image: SiteImage) => {
    sheet.onClose();
    onSelect(image);
  };
  const upload = useImageUpload(selectImage);

  return (
    <>
      <Sheet {...sheet}>
        <OfflineNotice message={t('siteImages.needsConnection')} />
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('siteImages.upload')}
          isBusy={upload.isRunning}
          isDisabled={upload.isOffline}
          onPress={upload.pickAndUpload}
        />
        <FailedUploadList upload={upload} />
        <ImageGrid
          result={result}
          onSelect={selectImage}
          emptyState={
            <Text color="textMuted" align="center">
              {t('siteImages.emptyMessage')}
            </Text>
          }
        />
      </Sheet>
      {upload.sheet}
    </>
  );
}
