import { applyWrites, useEntityWrites, useOwnWrites } from '@/core/offline';
import { type QueryResult, useCollection } from '@/core/queries';
import { useCompany } from '@/core/session';

import { type Photo, type PhotoFilter, photosQuery } from '../attachments.api';

/** True while the create of `recordId` is queued, so that the server would answer 404 for it. */
export function useIsUnsent(recordId: string | undefined): boolean {
  const creates = useOwnWrites(
    (write) =>
      write.isCreate && (write.batchRecordIds ?? [write.recordId]).includes(recordId ?? ''),
  );
  return creates.length > 0;
}

/** A comment or a photo can be deleted by its author, an admin or a manager. */
export function useCanDelete({ membershipId }: { membershipId: string }): boolean {
  const company = useCompany();
  return company.membershipId === membershipId || ['admin', 'manager'].includes(company.role);
}

export function usePhotos(filter: PhotoFilter): QueryResult<Photo[]> {
  const isUnsent = useIsUnsent('targetId' in filter ? filter.targetId : Object.values(filter)[0]);
  return useCollection(photosQuery, filter, { isEnabled: !isUnsent });
}

/** Returns the `storedPhotos` that a record embeds, followed by its queued uploads. */
export function useEmbeddedPhotos(targetId: string, storedPhotos: Photo[]): Photo[] {
  return applyWrites(storedPhotos, useEntityWrites('attachment'))
    .filter((photo) => photo.targetId === targetId && !photo.deleted)
    .sort(photosQuery.compareRecords);
}
