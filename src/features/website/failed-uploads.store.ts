/** Photos that did not reach the image library. One taken with the camera exists nowhere else. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Refusal } from '@/core/api';
import type { LocalImage } from '@/platform';

export interface FailedUpload {
  /** Identifies both the user and the company. */
  membershipId: string;
  photo: LocalImage;
  refusal: Refusal;
}

interface FailedUploadState {
  uploads: FailedUpload[];
}

const useFailedUploadStore = create<FailedUploadState>()(
  persist((): FailedUploadState => ({ uploads: [] }), {
    name: 'failedSiteImageUploads',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => (stored as FailedUploadState | undefined) ?? { uploads: [] },
  }),
);

export function loadFailedUploads(): void {
  void useFailedUploadStore.persist.rehydrate();
}

export function useFailedUploads(membershipId: string): FailedUpload[] {
  return useFailedUploadStore().uploads.filter((upload) => upload.membershipId === membershipId);
}

function listOtherUploads({ fileName }: LocalImage): FailedUpload[] {
  return useFailedUploadStore.getState().uploads.filter(({ photo }) => photo.fileName !== fileName);
}

/** Replaces an earlier failure of the same photo. */
export function storeFailedUpload(upload: FailedUpload): void {
  useFailedUploadStore.setState({ uploads: [upload, ...listOtherUploads(upload.photo)] });
}

export function removeFailedUpload(photo: LocalImage): void {
  useFailedUploadStore.setState({ uploads: listOtherUploads(photo) });
}
