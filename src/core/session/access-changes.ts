import type { QueryKey } from '@tanstack/react-query';

import { useCompanyStore } from '@/store';

import type { Company } from '../api';
import { dropCachedQueries, refetchEverything } from '../queries';

/** Responses are filtered by role and modules, so any change of either outdates all of them. */
function hasSameAccess(left: Company, right: Company | undefined): boolean {
  return left.role === right?.role && left.permissions.join() === right.permissions.join();
}

/** Drops the cached data of each company in which the user's access changed or ended. */
export function monitorAccessChanges(): () => void {
  return useCompanyStore.subscribe(({ companies }, previous) => {
    if (!companies || !previous.companies) {
      return;
    }
    const changedIds: unknown[] = previous.companies
      .filter(
        (old) =>
          !hasSameAccess(
            old,
            companies.find(({ id }) => id === old.id),
          ),
      )
      .map(({ id }) => id);
    if (changedIds.length > 0) {
      void dropCachedQueries(([, companyId]: QueryKey) => changedIds.includes(companyId)).then(
        refetchEverything,
      );
    }
  });
}
