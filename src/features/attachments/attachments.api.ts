import {
  ApiError,
  type Attachment,
  deleteAttachment,
  listAttachments,
  updateAttachment,
  uploadAttachment,
} from '@/core/api';
import { translate } from '@/core/i18n';
import { defineMutation, enqueueWrite, generateId, getRecordIdentity } from '@/core/offline';
import { defineCollectionQuery } from '@/core/queries';
import type { LocalImage, PhotoService } from '@/platform';
import { getSelectedCompany } from '@/store';

import { definePhotoDestination } from './photo-recovery';

/** Allows a 1 MB photo at about 30 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 300_000;

/** `localImage` is set until the upload has been acknowledged. */
export type Photo = Attachment & { localImage?: LocalImage };

export type PhotoTarget = Pick<Attachment, 'targetType' | 'targetId'>;

export type PhotoFilter =
  PhotoTarget | { tripId: string } | { stopReportId: string } | { plotId: string };

type PhotoUpload = PhotoTarget & Pick<Attachment, 'kind' | 'tripId'> & { localImage: LocalImage };

let photoService: PhotoService | undefined;

/** Queued uploads run outside React, so they cannot read the service from `usePlatform`. */
export function setPhotoService(service: PhotoService): void {
  photoService = service;
}

function readFormPart(image: LocalImage): Promise<Blob> {
  if (!photoService) {
    throw new Error('setPhotoService must be called before an upload is sent');
  }
  return photoService.toFormPart(image).catch((error) => {
    throw new ApiError({ status: 0, code: 'file_missing', fieldErrors: [] }, String(error));
  });
}

/** Membership in the list of a stop report or a plot is known to the server only. */
function matchesFilter(photo: Photo, filter: PhotoFilter): boolean {
  if ('targetId' in filter) {
    return photo.targetId === filter.targetId;
  }
  return 'tripId' in filter && photo.tripId === filter.tripId;
}

export const photosQuery = defineCollectionQuery<Photo, PhotoFilter>({
  name: 'attachments',
  entity: 'attachment',
  permission: 'use_messages',
  // Applying a report moves its proofs to the stops.
  topics: ['stop_report'],
  fetchPage: (filter, page, options) => listAttachments({ ...filter, ...page }, options),
  includesRecord: (photo, filter) => !photo.deleted && matchesFilter(photo, filter),
  compareRecords: (left, right) => left.at - right.at,
});

export const photoMutations = {
  upload: defineMutation<Photo, PhotoUpload>({
    name: 'attachment.upload',
    entity: 'attachment',
    lane: 'photos',
    send: async (id, { targetType, targetId, kind, localImage }, options) =>
      uploadAttachment(
        { id, targetType, targetId, kind, file: await readFormPart(localImage) },
        { ...options, timeout: UPLOAD_TIMEOUT_MS },
      ),
    buildRecord: (upload, write) => ({
      ...upload,
      ...getRecordIdentity(write),
      at: write.occurredAt,
      membershipId: getSelectedCompany()?.membershipId ?? '',
      width: 0,
      height: 0,
      byteCount: 0,
      requiresReport: false,
      deleted: false,
    }),
    describe: ({ kind }) => translate(kind === 'signature' ? 'proofs.signed' : 'writes.added'),
    releaseInput: ({ localImage }) => photoService?.deleteImage(localImage),
  }),
  remove: defineMutation<Photo, null>({
    name: 'attachment.remove',
    entity: 'attachment',
    send: (id, _, options) => deleteAttachment(id, options),
    applyChange: (photo) => ({ ...photo, deleted: true }),
    describe: () => translate('writes.removed'),
  }),
  restore: defineMutation<Photo, null>({
    name: 'attachment.restore',
    entity: 'attachment',
    send: (id, _, options) => updateAttachment(id, { deleted: false }, options),
    applyChange: (photo) => ({ ...photo, deleted: false }),
    describe: () => translate('photos.restored'),
  }),
};

/** Queues a photo for its target. `label` names the target under Pending changes. */
export const uploadDestination = definePhotoDestination<
  PhotoTarget & Pick<Attachment, 'tripId'> & { label: string }
>({
  name: 'upload',
  storePhoto: (localImage, { label, ...target }) =>
    enqueueWrite(photoMutations.upload, {
      recordId: generateId(),
      input: { ...target, kind: 'photo', localImage },
      label,
    }),
});
