/** Reads and writes single records across all cached queries of their entity. */

import type { InfiniteData, Query } from '@tanstack/react-query';

import { getQueryEntity } from './definitions';
import {
  buildScopeKey,
  fetchQueries,
  getScope,
  parseQueryKey,
  queryClient,
  type Scope,
} from './query-client';
import type { EntityKind, PageOf } from '../api';
import type { Identified } from '../offline/mutations';

type Pages = InfiniteData<PageOf<Identified>>;

function findEntityQueries(scope: Scope | null, entity: EntityKind): Query[] {
  return queryClient.getQueryCache().findAll({
    queryKey: buildScopeKey(scope ?? {}),
    predicate({ queryKey }) {
      const { definition } = parseQueryKey(queryKey);
      return definition !== undefined && getQueryEntity(definition) === entity;
    },
  });
}

function listRecords({ queryKey, state: { data } }: Query): Identified[] {
  if (!data) {
    return [];
  }
  switch (parseQueryKey(queryKey).definition?.kind) {
    case 'collection':
      return data as Identified[];
    case 'paged':
      return (data as Pages).pages.flatMap((page) => page.items);
    default:
      return [data as Identified];
  }
}

/** Changes the data of `query` and keeps its age and staleness, which describe the last fetch. */
function transformRecords(
  query: Query,
  transform: (items: Identified[], pageIndex: number) => Identified[],
): void {
  const kind = parseQueryKey(query.queryKey).definition?.kind;
  if (kind === 'paged') {
    const data = query.state.data as Pages;
    query.setState({
      data: {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: transform(page.items, index) })),
      },
    });
  } else {
    const items = transform(listRecords(query), 0);
    query.setState({ data: kind === 'collection' ? items : items[0] });
  }
}

/** Returns the most recently fetched copy of a record; `scope` defaults to the selected company. */
export function findCachedRecord<Item extends Identified>(
  entity: EntityKind,
  id: string,
  scope = getScope(),
): { record: Item; updatedAt: number } | undefined {
  const queries = findEntityQueries(scope, entity).sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  for (const query of queries) {
    const record = listRecords(query).find((item) => item.id === id);
    if (record) {
      return { record: record as Item, updatedAt: query.state.dataUpdatedAt };
    }
  }
  return undefined;
}

/** Applies a live value, such as a position, to every cached copy of a record without a refetch. */
export function updateCachedRecord<Item extends Identified>(
  entity: EntityKind,
  id: string,
  update: (record: Item) => Item,
): void {
  for (const query of findEntityQueries(getScope(), entity)) {
    if (listRecords(query).some((item) => item.id === id)) {
      transformRecords(query, (items) =>
        items.map((item) => (item.id === id ? update(item as Item) : item)),
      );
    }
  }
}

function storeRecordInQuery(query: Query, record: Identified): void {
  const { definition, params } = parseQueryKey(query.queryKey);
  if (definition?.kind === 'record') {
    queryClient.setQueryData(query.queryKey, record);
  } else if (definition && definition.kind !== 'value' && query.state.data) {
    const replacement = definition.includesRecord?.(record, params) === false ? [] : [record];
    if (listRecords(query).some((item) => item.id === record.id)) {
      transformRecords(query, (items) =>
        items.flatMap((item) => (item.id === record.id ? replacement : [item])),
      );
    } else if (replacement.length > 0) {
      transformRecords(query, (items, pageIndex) => (pageIndex === 0 ? [record, ...items] : items));
    }
  }
}

/** Puts the server's current `records` into every cached query that they belong to. */
export async function storeRecords(
  scope: Scope,
  entity: EntityKind,
  records: Identified[],
): Promise<void> {
  const selectRecords = ({ queryKey }: Query) => {
    const { definition, params } = parseQueryKey(queryKey);
    return definition?.kind === 'record' ? records.filter(({ id }) => id === params) : records;
  };
  const queries = findEntityQueries(scope, entity).filter(
    (query) => selectRecords(query).length > 0,
  );
  // A response that is in flight may predate the records, so its request starts again.
  const fetchingQueries = queries.filter((query) => query.state.fetchStatus === 'fetching');
  await Promise.all(fetchingQueries.map((query) => query.cancel({ revert: true })));
  queries.forEach((query) =>
    selectRecords(query).forEach((record) => storeRecordInQuery(query, record)),
  );
  void fetchQueries(fetchingQueries);
}

export function storeRecord(scope: Scope, entity: EntityKind, record: Identified): Promise<void> {
  return storeRecords(scope, entity, [record]);
}
