import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOffline, useSelectedCompany, useUser } from '@/store';

import type { CollectionQuery, PagedQuery, RecordQuery, ValueQuery } from './definitions';
import {
  buildCollectionOptions,
  buildPagedOptions,
  buildValueOptions,
  removeDuplicates,
} from './query-options';
import { findCachedRecord } from './record-cache';
import { type ApiError, type Permission, toApiError } from '../api';
import type { Identified } from '../offline/mutations';
import { applyWrite, applyWrites } from '../offline/overlay';
import { useEntityWrites } from '../offline/pending-writes';

export interface QueryResult<Data> {
  /** Cached or fetched data with pending writes applied; `undefined` while there is none. */
  data: Data | undefined;
  /** The failure of the last fetch, also when cached `data` exists. */
  error: ApiError | null;
  /** When `data` was fetched, or 0. */
  updatedAt: number;
  refetch(): Promise<unknown>;
  /** Set on a paged list that has further pages. */
  loadMore?(): void;
}

interface QueryOptions {
  /** Defaults to true. */
  isEnabled?: boolean;
  /** Shows the result of the previous parameters while the next one loads. */
  keepsPreviousData?: boolean;
}

function useQueryAccess(permission: Permission | undefined, { isEnabled = true }: QueryOptions) {
  const company = useSelectedCompany();
  const scope = { userId: useUser()?.id, companyId: company?.id };
  const isPermitted = !permission || Boolean(company?.permissions.includes(permission));
  return { scope, enabled: isEnabled && isPermitted && scope.userId !== undefined };
}

function buildResult<Data>(
  query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & Pick<QueryResult<Data>, 'refetch'>,
  data: Data | undefined,
): QueryResult<Data> {
  return {
    data,
    error: query.error && toApiError(query.error),
    updatedAt: query.dataUpdatedAt,
    refetch: () => query.refetch(),
  };
}

export function useValueQuery<Data, Params>(
  definition: ValueQuery<Data, Params>,
  params: Params,
  options: QueryOptions = {},
): QueryResult<Data> {
  const { scope, enabled } = useQueryAccess(definition.permission, options);
  const query = useQuery({
    ...buildValueOptions<unknown, Params>(scope, definition, params),
    enabled,
    placeholderData: (previous: unknown) => (options.keepsPreviousData ? previous : undefined),
  });
  return buildResult(query, query.data as Data | undefined);
}

/** An `id` of `null` or `undefined` disables the query. */
export function useRecord<Item extends Identified>(
  definition: RecordQuery<Item>,
  id: string | null | undefined,
): QueryResult<Item> {
  const entityWrites = useEntityWrites(definition.entity);
  const writes = useMemo(
    () => entityWrites.filter((write) => write.recordId === id),
    [entityWrites, id],
  );
  const isUnsent = writes.some((write) => write.isCreate);
  const { scope, enabled } = useQueryAccess(definition.permission, {
    isEnabled: Boolean(id) && !isUnsent,
  });
  const query = useQuery({
    ...buildValueOptions<Identified, string>(scope, definition, id ?? ''),
    enabled,
  });

  // Offline, a list that was fetched later than this query holds the newer copy.
  const isCurrent = query.data !== undefined && !query.isStale;
  const listedCopy = id && !isCurrent ? findCachedRecord<Item>(definition.entity, id) : undefined;
  const isInaccessible =
    query.error !== null && [403, 404].includes(toApiError(query.error).status);
  const storedRecord = isInaccessible
    ? undefined
    : (listedCopy?.record ?? (query.data as Item | undefined));
  const record = useMemo(
    () => writes.reduce(applyWrite<Item>, storedRecord),
    [writes, storedRecord],
  );
  return { ...buildResult(query, record), updatedAt: listedCopy?.updatedAt ?? query.dataUpdatedAt };
}

/** Applies pending writes. Offline, unsent creates are listed even when nothing was ever fetched. */
function useOverlaidItems<Item extends Identified, Params>(
  definition: CollectionQuery<Item, Params> | PagedQuery<Item, Params>,
  params: Params,
  storedItems: Item[] | undefined,
): Item[] | undefined {
  const writes = useEntityWrites(definition.entity);
  const isOffline = useIsOffline();
  // Callers pass object literals, so the serialized form is the stable dependency.
  const paramsJson = JSON.stringify({ params });
  return useMemo(() => {
    if (writes.length === 0) {
      return storedItems;
    }
    const stableParams: Params = JSON.parse(paramsJson).params;
    const changedIds = new Set(writes.map((write) => write.recordId));
    const items = applyWrites(storedItems ?? [], writes).filter(
      (item) =>
        !changedIds.has(item.id) || definition.includesRecord?.(item, stableParams) !== false,
    );
    return storedItems || (isOffline && items.length > 0) ? items : undefined;
  }, [definition, paramsJson, storedItems, writes, isOffline]);
}

export function useCollection<Item extends Identified, Params>(
  definition: CollectionQuery<Item, Params>,
  params: Params,
  options: QueryOptions = {},
): QueryResult<Item[]> {
  const { scope, enabled } = useQueryAccess(definition.permission, options);
  const query = useQuery({
    ...buildCollectionOptions(scope, definition, params),
    enabled,
    placeholderData: (previous) => (options.keepsPreviousData ? previous : undefined),
  });
  const items = useOverlaidItems(definition, params, query.data);
  const { compareRecords } = definition;
  const sortedItems = useMemo(
    () => (items && compareRecords ? [...items].sort(compareRecords) : items),
    [items, compareRecords],
  );
  return buildResult(query, sortedItems);
}

export function usePagedList<Item extends Identified, Params>(
  definition: PagedQuery<Item, Params>,
  params: Params,
  options: QueryOptions = {},
): QueryResult<Item[]> {
  const { scope, enabled } = useQueryAccess(definition.permission, options);
  const query = useInfiniteQuery({
    ...buildPagedOptions(scope, definition, params),
    enabled,
    placeholderData: (previous) => (options.keepsPreviousData ? previous : undefined),
  });
  const pages = query.data?.pages;
  const storedItems = useMemo(
    () => pages && removeDuplicates(pages.flatMap((page) => page.items)),
    [pages],
  );
  return {
    ...buildResult(query, useOverlaidItems(definition, params, storedItems)),
    loadMore: query.hasNextPage
      ? () => void query.fetchNextPage({ cancelRefetch: false })
      : undefined,
  };
}
