import { infiniteQueryOptions, queryOptions, replaceEqualDeep } from '@tanstack/react-query';

import type { CollectionQuery, PagedQuery, ValueQuery } from './definitions';
import { buildQueryKey, type Scope } from './query-client';
import { fetchAllPages, type RequestOptions } from '../api';
import type { Identified } from '../offline/mutations';

const TRANSIENT_GC_TIME_MS = 120_000;

/** Names the company explicitly, so that a fetch that outlives a company switch stays in its scope. */
export function buildRequestOptions(scope: Partial<Scope>, signal?: AbortSignal): RequestOptions {
  return { signal, headers: { 'X-Company-Id': scope.companyId } };
}

function buildBaseOptions<Params>(
  scope: Partial<Scope>,
  definition: Pick<ValueQuery<unknown, Params>, 'name' | 'shouldPersist'>,
  params: Params,
) {
  return {
    queryKey: buildQueryKey(scope, definition.name, params),
    gcTime: definition.shouldPersist?.(params) === false ? TRANSIENT_GC_TIME_MS : Infinity,
  };
}

/** A record that moves in the sort order between two page requests is returned twice. */
export function removeDuplicates<Item extends Identified>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Keeps the identity of unchanged records when their index changes, so that their rows skip rendering. */
function shareRecordsById(previous: unknown, next: unknown): Identified[] {
  const previousById = new Map(
    (previous as Identified[] | undefined)?.map((item) => [item.id, item]),
  );
  return (next as Identified[]).map((item) => replaceEqualDeep(previousById.get(item.id), item));
}

export function buildValueOptions<Data, Params>(
  scope: Partial<Scope>,
  definition: Omit<ValueQuery<Data, Params>, 'kind'>,
  params: Params,
) {
  return queryOptions({
    ...buildBaseOptions(scope, definition, params),
    queryFn: ({ signal }) => definition.fetch(params, buildRequestOptions(scope, signal)),
  });
}

export function buildCollectionOptions<Item extends Identified, Params>(
  scope: Partial<Scope>,
  definition: CollectionQuery<Item, Params>,
  params: Params,
) {
  return queryOptions({
    ...buildBaseOptions(scope, definition, params),
    queryFn: async ({ signal }) =>
      removeDuplicates(
        await fetchAllPages((page) =>
          definition.fetchPage(params, page, buildRequestOptions(scope, signal)),
        ),
      ),
    structuralSharing: shareRecordsById,
  });
}

export function buildPagedOptions<Item extends Identified, Params>(
  scope: Partial<Scope>,
  definition: PagedQuery<Item, Params>,
  params: Params,
) {
  return infiniteQueryOptions({
    ...buildBaseOptions(scope, definition, params),
    queryFn: ({ signal, pageParam }) =>
      definition.fetchPage(
        params,
        { cursor: pageParam ?? undefined },
        buildRequestOptions(scope, signal),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}
