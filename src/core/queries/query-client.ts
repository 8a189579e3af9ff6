import { hashKey, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

import { getSelectedCompany, getSession } from '@/store';

import { type AnyQuery, findQueryDefinition } from './definitions';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Connectivity is tracked from real responses, and a reconnect refetches everything, so
    // TanStack neither pauses nor retries. Data stays in memory for use offline.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 60_000,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The user and company that cached data and queued writes belong to. */
export interface Scope {
  userId: string;
  companyId: string;
}

export function getScope(): Scope | null {
  const userId = getSession()?.user.id;
  const companyId = getSelectedCompany()?.id;
  return userId && companyId ? { userId, companyId } : null;
}

export function buildScopeKey(scope: Partial<Scope>): QueryKey {
  return [scope.userId ?? null, scope.companyId ?? null];
}

export function buildQueryKey(scope: Partial<Scope>, name: string, params: unknown): QueryKey {
  return [...buildScopeKey(scope), name, params ?? null];
}

export function parseQueryKey(queryKey: QueryKey): {
  definition: AnyQuery | undefined;
  params: never;
} {
  const [, , name, params] = queryKey;
  // `never` is assignable to the parameter type of whichever definition the key names.
  return { definition: findQueryDefinition(String(name)), params: (params ?? undefined) as never };
}

export function isPermittedQuery({ permission }: AnyQuery): boolean {
  return !permission || Boolean(getSelectedCompany()?.permissions.includes(permission));
}

export function isPrefetchedQuery(queryKey: QueryKey): boolean {
  const { definition, params } = parseQueryKey(queryKey);
  return (
    definition?.prefetch?.some((prefetched) => hashKey([prefetched]) === hashKey([params])) ?? false
  );
}

/**
 * Unlike `queryClient.refetchQueries`, also fetches a query that has no observer and whose first
 * fetch was cancelled. A query that was only restored from the device has no `queryFn` yet.
 */
export async function fetchQueries(queries: Query[]): Promise<void> {
  await Promise.allSettled(
    queries.filter((query) => query.options.queryFn).map((query) => query.fetch()),
  );
}
