import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Mention } from '@/core/api';
import { definePhotoDestination } from '@/features/attachments';
import type { LocalImage, PhotoService } from '@/platform';
import { useSessionStore } from '@/store';

export interface Draft {
  text: string;
  /** The suggestions that were picked, which tell namesakes apart. */
  mentions: Mention[];
  images: LocalImage[];
}

interface DraftState {
  draftsByTargetId: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = { text: '', mentions: [], images: [] };

/** Persisted, because Android may terminate the app while the camera is open. */
const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ draftsByTargetId: {} }), {
    name: 'commentDrafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => (stored as DraftState | undefined) ?? { draftsByTargetId: {} },
  }),
);

export function getDraft(targetId: string): Draft {
  return useDraftStore.getState().draftsByTargetId[targetId] ?? EMPTY_DRAFT;
}

export function useDraft(targetId: string): Draft {
  return useDraftStore((state) => state.draftsByTargetId[targetId] ?? EMPTY_DRAFT);
}

export function updateDraft(targetId: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(targetId), ...changes };
  const draftsByTargetId = { ...useDraftStore.getState().draftsByTargetId, [targetId]: draft };
  if (draft.text === '' && draft.images.length === 0) {
    delete draftsByTargetId[targetId];
  }
  useDraftStore.setState({ draftsByTargetId });
}

export function addDraftImage(image: LocalImage, targetId: string): void {
  updateDraft(targetId, { images: [...getDraft(targetId).images, image] });
}

export const draftDestination = definePhotoDestination({
  name: 'commentDraft',
  storePhoto: addDraftImage,
});

/** Loads the drafts and deletes them when the session ends. Returns the function that unsubscribes. */
export function startDraftStorage(photos: PhotoService): () => void {
  void useDraftStore.persist.rehydrate();
  return useSessionStore.subscribe(({ session }, previous) => {
    if (previous.session && previous.session.user.id !== session?.user.id) {
      Object.values(useDraftStore.getState().draftsByTargetId)
        .flatMap((draft) => draft.images)
        .forEach((image) => photos.deleteImage(image));
      useDraftStore.setState({ draftsByTargetId: {} });
    }
  });
}
