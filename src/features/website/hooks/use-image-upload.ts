import { type SiteImage, uploadSiteImage } from '@/core/api';
import { describeError } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { UPLOAD_TIMEOUT_MS, usePhotoPicker } from '@/features/attachments';
import { type LocalImage, usePlatform } from '@/platform';
import { showSnackbar } from '@/store';

/** Picks a photo and adds it to the image library. The caller renders `sheet`. */
export function useImageUpload() {
  const { photos } = usePlatform();
  const { pickPhoto, sheet } = usePhotoPicker();
  const { submit, isRunning, isOffline } = useOnlineAction(
    async (photo: LocalImage) =>
      uploadSiteImage({ file: await photos.toFormPart(photo) }, { timeout: UPLOAD_TIMEOUT_MS }),
    { topics: ['site_image'] },
  );

  /** Resolves to `null` on cancellation and, after telling the user, on failure. */
  async function uploadImage(): Promise<SiteImage | null> {
    const photo = await pickPhoto();
    if (!photo) {
      return null;
    }
    const image = await submit(photo).catch((error) => {
      showSnackbar(describeError(error));
      return null;
    });
    photos.deleteImage(photo);
    return image;
  }

  return { uploadImage, sheet, isRunning, isOffline };
}
