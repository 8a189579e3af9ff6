import type { ReactNode } from 'react';

import { type SiteImage, toApiError, uploadSiteImage } from '@/core/api';
import { useOnlineAction } from '@/core/offline';
import { useCompany } from '@/core/session';
import { UPLOAD_TIMEOUT_MS, usePhotoPicker } from '@/features/attachments';
import { type LocalImage, usePlatform } from '@/platform';

import {
  type FailedUpload,
  removeFailedUpload,
  storeFailedUpload,
  useFailedUploads,
} from '../failed-uploads.store';

export interface ImageUpload {
  pickAndUpload(): void;
  /** After a failure, `photo` stays on the device and appears in `failedUploads`. */
  uploadPhoto(photo: LocalImage): void;
  discardPhoto(photo: LocalImage): void;
  failedUploads: FailedUpload[];
  /** Must be rendered by the caller. */
  sheet: ReactNode;
  isRunning: boolean;
  isOffline: boolean;
}

/** Adds photos to the image library. */
export function useImageUpload(onUploaded?: (image: SiteImage) => void): ImageUpload {
  const { photos } = usePlatform();
  const { membershipId } = useCompany();
  const { pickPhoto, sheet } = usePhotoPicker();
  const failedUploads = useFailedUploads(membershipId);
  const { submit, isRunning, isOffline } = useOnlineAction(
    async (photo: LocalImage) =>
      uploadSiteImage({ file: await photos.toFormPart(photo) }, { timeout: UPLOAD_TIMEOUT_MS }),
    { topics: ['site_image'] },
  );

  function discardPhoto(photo: LocalImage): void {
    removeFailedUpload(photo);
    photos.deleteImage(photo);
  }

  async function uploadPhoto(photo: LocalImage): Promise<void> {
    try {
      const image = await submit(photo);
      discardPhoto(photo);
      onUploaded?.(image);
    } catch (error) {
      storeFailedUpload({ membershipId, photo, refusal: toApiError(error) });
    }
  }

  async function pickAndUpload(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) {
      await uploadPhoto(photo);
    }
  }

  return { pickAndUpload, uploadPhoto, discardPhoto, failedUploads, sheet, isRunning, isOffline };
}
