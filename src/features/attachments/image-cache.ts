import { Image } from 'expo-image';

import type { Company } from '@/core/api';
import { useCompanyStore } from '@/store';

function hasLostAccess(previous: Company, companies: Company[] | null): boolean {
  const current = companies?.find(({ id }) => id === previous.id);
  return previous.permissions.some((permission) => !current?.permissions.includes(permission));
}

/**
 * Clears the downloaded images when the user loses a permission, which includes sign-out and an
 * expired session. Returns the function that unsubscribes.
 */
export function clearImagesOnAccessLoss(): () => void {
  return useCompanyStore.subscribe(({ companies }, previous) => {
    if (previous.companies?.some((company) => hasLostAccess(company, companies))) {
      void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
    }
  });
}
