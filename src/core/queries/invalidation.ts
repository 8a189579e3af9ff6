import type { Query } from '@tanstack/react-query';

import { getQueryEntity, listQueryDefinitions, type Topic } from './definitions';
import {
  fetchQueries,
  getScope,
  isPermittedQuery,
  isPrefetchedQuery,
  parseQueryKey,
  queryClient,
} from './query-client';
import { buildRequestOptions } from './query-options';
import { storeRecord } from './record-cache';
import { spansSeveralPages } from '../api';

const COALESCING_DELAY_MS = 150;
/** Up to this many changed records are fetched one by one instead of refetching a large collection. */
const MAX_PATCHED_RECORD_COUNT = 5;

function listensToTopic({ queryKey }: Query, topic: Topic): boolean {
  const { definition } = parseQueryKey(queryKey);
  if (!definition) {
    return false;
  }
  return (
    definition.topics === 'all' ||
    getQueryEntity(definition) === topic ||
    Boolean(definition.topics?.includes(topic))
  );
}

function isLargeCollection({ queryKey, state }: Query, topic: Topic): boolean {
  const { definition } = parseQueryKey(queryKey);
  return (
    definition?.kind === 'collection' &&
    definition.entity === topic &&
    Array.isArray(state.data) &&
    spansSeveralPages(state.data)
  );
}

function isNeededOffline({ queryKey }: Query): boolean {
  const { definition } = parseQueryKey(queryKey);
  return definition !== undefined && isPermittedQuery(definition) && isPrefetchedQuery(queryKey);
}

/** Refetches the visible and the prefetched matches, and marks the others stale. */
export async function refetchMatchingQueries(isMatch: (query: Query) => boolean): Promise<void> {
  // Without the cancellation, a first fetch that predates the change would be reused.
  await queryClient.cancelQueries({ predicate: isMatch });
  await queryClient.invalidateQueries({ predicate: isMatch, refetchType: 'none' });
  await fetchQueries(
    queryClient.getQueryCache().findAll({
      predicate: (query) => isMatch(query) && (query.isActive() || isNeededOffline(query)),
    }),
  );
}

export function refetchTopics(topics: Topic[]): Promise<void> {
  return refetchMatchingQueries((query) => topics.some((topic) => listensToTopic(query, topic)));
}

/** Resolves to true when the large collections of `topic` were brought up to date record by record. */
async function patchLargeCollections(topic: Topic, recordIds: string[]): Promise<boolean> {
  const scope = getScope();
  const definition = listQueryDefinitions().find(
    (candidate) => candidate.kind === 'record' && candidate.entity === topic,
  );
  const hasLargeCollection = queryClient
    .getQueryCache()
    .getAll()
    .some((query) => isLargeCollection(query, topic));
  if (
    !scope ||
    definition?.kind !== 'record' ||
    !hasLargeCollection ||
    recordIds.length === 0 ||
    recordIds.length > MAX_PATCHED_RECORD_COUNT
  ) {
    return false;
  }
  const results = await Promise.allSettled(
    recordIds.map(async (id) =>
      storeRecord(scope, definition.entity, await definition.fetch(id, buildRequestOptions(scope))),
    ),
  );
  return results.every((result) => result.status === 'fulfilled');
}

/** Collects changes, so that a burst causes one refetch and refetches never overlap. */
class InvalidationScheduler {
  private recordIdsByTopic = new Map<Topic, Set<string>>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  scheduleTopic(topic: Topic, recordId?: string): void {
    const recordIds = this.recordIdsByTopic.get(topic) ?? new Set();
    this.recordIdsByTopic.set(topic, recordId ? recordIds.add(recordId) : recordIds);
    this.startTimer();
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.recordIdsByTopic.clear();
  }

  private startTimer(): void {
    if (this.recordIdsByTopic.size > 0) {
      this.timer ??= setTimeout(() => void this.flush(), COALESCING_DELAY_MS);
    }
  }

  private async flush(): Promise<void> {
    const batch = [...this.recordIdsByTopic];
    this.recordIdsByTopic = new Map();
    const changes = await Promise.all(
      batch.map(async ([topic, recordIds]) => ({
        topic,
        isPatched: await patchLargeCollections(topic, [...recordIds]),
      })),
    );
    await refetchMatchingQueries((query) =>
      changes.some(
        ({ topic, isPatched }) =>
          listensToTopic(query, topic) && !(isPatched && isLargeCollection(query, topic)),
      ),
    );
    this.timer = undefined;
    this.startTimer();
  }
}

export const invalidation = new InvalidationScheduler();
