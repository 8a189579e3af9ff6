import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { buildAccessHeaders } from '@/core/api';
import { getApiUrl, useCompany } from '@/core/session';
import { usePlatform } from '@/platform';
import { useSessionStore } from '@/store';

import type { Photo } from '../attachments.api';

/** Returns an expo-image source that loads the API's `path` with the session's headers. */
export function useAuthenticatedSource(path: string): ImageSource | null {
  const token = useSessionStore((state) => state.session?.token);
  const companyId = useCompany().id;
  return useMemo(
    () =>
      token ? { uri: getApiUrl() + path, headers: buildAccessHeaders(token, companyId) } : null,
    [path, token, companyId],
  );
}

export function usePhotoSource(
  { id, localImage }: Photo,
  variant: 'thumbnail' | 'full',
): ImageSource | string | null {
  const { photos } = usePlatform();
  const remoteSource = useAuthenticatedSource(
    `/attachments/${id}/file?thumbnail=${variant === 'thumbnail'}`,
  );
  return localImage ? photos.getUri(localImage) : remoteSource;
}
