import { useMemo } from 'react';

import { useDebouncedValue } from '@/components';
import type { Customer } from '@/core/api';
import { compareNames, normalizeText } from '@/core/format';
import { type QueryResult, usePagedList } from '@/core/queries';
import { useIsOffline } from '@/store';

import { customerListQuery, customerSearchQuery, matchesCustomer } from '../customers.api';

const MAX_RANKED_WORD_COUNT = 3;

interface CustomerSearchResult extends QueryResult<Customer[]> {
  /** True when the search ran on the cache, and the server has customers that the cache lacks. */
  isPartial: boolean;
}

/** As on the server, names that start with an earlier word of `search` come first. */
function sortMatches(customers: Customer[], search: string): Customer[] {
  const words = normalizeText(search).split(/\s+/, MAX_RANKED_WORD_COUNT);
  const getRank = ({ name }: Customer) => {
    const index = words.findIndex((word) => normalizeText(name).startsWith(word));
    return index === -1 ? words.length : index;
  };
  return customers
    .map((customer) => ({ customer, rank: getRank(customer) }))
    .sort(
      (left, right) =>
        left.rank - right.rank || compareNames(left.customer.name, right.customer.name),
    )
    .map(({ customer }) => customer);
}

/**
 * Returns the customers that match `search`. The cached list is filtered while the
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
  const matches = useMemo(() => {
    const customers =
      serverMatches ?? cachedCustomers?.filter((customer) => matchesCustomer(customer, search));
    return customers && sortMatches(customers, search);
  }, [serverMatches, cachedCustomers, search]);

  const isCacheIncomplete = listResult.loadMore !== undefined;
  if (!usesServer) {
    return { ...listResult, data: matches, isPartial: search !== '' && isCacheIncomplete };
  }
  // "No matches" would be premature while the server may still find some.
  const isPending = !serverMatches && isCacheIncomplete && matches?.length === 0;
  return { ...searchResult, data: isPending ? undefined : matches, isPartial: false };
}
