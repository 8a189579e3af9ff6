import { useMemo } from 'react';

import { useDebouncedValue } from '@/components';
import type { Customer } from '@/core/api';
import { compareNames } from '@/core/format';
import { type QueryResult, usePagedList } from '@/core/queries';
import { useIsOffline } from '@/store';

import { customerListQuery, customerSearchQuery, matchesCustomer } from '../customers.api';

interface CustomerSearchResult extends QueryResult<Customer[]> {
  /** True when the search ran on the cache, and the server has customers that the cache lacks. */
  isPartial: boolean;
}

/**
 * Returns the customers that match `search`, by name. The cached list is filtered while the
 * server's response is pending, and instead of it while offline.
 */
export function useCustomerSearch(search: string): CustomerSearchResult {
  const isOffline = useIsOffline();
  const debouncedSearch = useDebouncedValue(search);
  const listResult = usePagedList(customerListQuery, undefined);
  const searchResult = usePagedList(
    customerSearchQuery,
    { search: debouncedSearch, deleted: false },
    { isEnabled: debouncedSearch !== '' && !isOffline },
  );

  const usesServer = search !== '' && !isOffline;
  const serverMatches = usesServer && debouncedSearch === search ? searchResult.data : undefined;
  const cachedCustomers = listResult.data;
  const matches = useMemo(
    () =>
      (
        serverMatches?.slice() ??
        cachedCustomers?.filter((customer) => matchesCustomer(customer, search))
      )?.sort((left, right) => compareNames(left.name, right.name)),
    [serverMatches, cachedCustomers, search],
  );

  const isCacheIncomplete = listResult.loadMore !== undefined;
  if (!usesServer) {
    return { ...listResult, data: matches, isPartial: search !== '' && isCacheIncomplete };
  }
  // "No matches" would be premature while the server may still find some.
  const isPending = !serverMatches && isCacheIncomplete && matches?.length === 0;
  return { ...searchResult, data: isPending ? undefined : matches, isPartial: false };
}
