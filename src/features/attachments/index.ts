import type { FeatureManifest } from '@/core/features';

import { setPhotoService } from './attachments.api';
import { StopProofs, StopReportProofs, TripProofs } from './components/DeliveryProofs';
import { PhenologyPhotos, TaskPhotos } from './components/RecordPhotos';
import { clearImagesOnAccessLoss } from './image-cache';
import { translations } from './locales';
import { startPhotoRecovery } from './photo-recovery';
import { StopSignatureScreen } from './screens/StopSignatureScreen';

export { photoMutations, UPLOAD_TIMEOUT_MS } from './attachments.api';
export { ReadOnlyPhotoStrip } from './components/PhotoStrip';
export { PhotoThumbnail } from './components/PhotoThumbnail';
export { PhotoViewer } from './components/PhotoViewer';
export { useAuthenticatedSource } from './hooks/use-image-source';
export { usePhotoPicker } from './hooks/use-photo-picker';
export { useCanDelete, useEmbeddedPhotos, useIsUnsent } from './hooks/use-photos';
export { definePhotoDestination } from './photo-recovery';

declare module '@/core/features/registry' {
  interface Translations {
    attachments: typeof translations.en;
  }
  interface AppRoutes {
    StopSignature: { tripId: string; stopId: string };
  }
}

const permission = 'use_messages';

export const attachmentsFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'StopSignature',
      component: StopSignatureScreen,
      path: 'trips/:tripId/stops/:stopId/signature',
      permission: 'use_trips',
    },
  ],
  extensions: [
    { point: 'taskDetail', order: 80, permission, component: TaskPhotos },
    { point: 'phenologyDetail', order: 80, permission, component: PhenologyPhotos },
    { point: 'tripDetail', order: 80, permission, component: TripProofs },
    { point: 'stopDetail', order: 80, permission, component: StopProofs },
    { point: 'stopReportDetail', order: 80, permission, component: StopReportProofs },
  ],
  entities: { attachment: { icon: 'image-outline', color: 'sensor' } },
  start({ photos }) {
    setPhotoService(photos);
    const stopFunctions = [clearImagesOnAccessLoss(), startPhotoRecovery(photos)];
    return () => stopFunctions.forEach((stop) => stop());
  },
};
