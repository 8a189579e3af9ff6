import { partialMatchKey, type QueryKey } from '@tanstack/react-query';

import { cachePersister } from './cache-persistence';
import { type AnyQuery, listQueryDefinitions } from './definitions';
import { buildScopeKey, getScope, isPermittedQuery, queryClient, type Scope } from './query-client';
import { buildCollectionOptions, buildPagedOptions, buildValueOptions } from './query-options';

/** Removes matching data from memory and from the device. Visible queries load again. */
export async function dropCachedQueries(isMatch: (queryKey: QueryKey) => boolean): Promise<void> {
  const predicate = (query: { queryKey: QueryKey }) => isMatch(query.queryKey);
  queryClient.removeQueries({ predicate, type: 'inactive' });
  queryClient
    .getQueryCache()
    .findAll({ predicate })
    .forEach((query) => query.reset());
  await cachePersister.clearStorage(isMatch);
}

/** Replaces the data in memory with the stored data of `scope`. */
export async function activateCache(scope: Scope): Promise<void> {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !partialMatchKey(queryKey, buildScopeKey(scope)),
  });
  await cachePersister.restoreScope(scope);
}

export function prefetchQuery(scope: Scope, definition: AnyQuery, params: unknown): Promise<void> {
  switch (definition.kind) {
    case 'collection':
      return queryClient.prefetchQuery(buildCollectionOptions(scope, definition, params));
    case 'paged':
      return queryClient.prefetchInfiniteQuery(buildPagedOptions(scope, definition, params));
    default:
      return queryClient.prefetchQuery(
        buildValueOptions<unknown, unknown>(scope, definition, params),
      );
  }
}

/** Refetches what is visible, and what the role needs in the field. */
export async function refetchEverything(): Promise<void> {
  await queryClient.cancelQueries();
  const requests = [queryClient.invalidateQueries()];
  const scope = getScope();
  for (const definition of listQueryDefinitions()) {
    if (scope && isPermittedQuery(definition)) {
      requests.push(
        ...(definition.prefetch ?? []).map((params) => prefetchQuery(scope, definition, params)),
      );
    }
  }
  await Promise.all(requests);
}
