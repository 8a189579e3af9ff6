import AsyncStorage from '@react-native-async-storage/async-storage';
import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query';

import { getSession } from '@/store';

import { BoundedStorage } from './bounded-storage';
import {
  buildScopeKey,
  isPrefetchedQuery,
  parseQueryKey,
  queryClient,
  type Scope,
} from './query-client';
import { SerialExecutor } from '../serial-executor';

/** In characters; far below the storage size in `app.config.ts`, which leaves room for the queue. */
const MAX_CACHE_LENGTH = 20_000_000;
const SAVE_DELAY_MS = 500;

/** Mirrors query results to the device. Entries do not expire; a stale copy beats none offline. */
class CachePersister {
  private readonly storage = new BoundedStorage(AsyncStorage, MAX_CACHE_LENGTH);
  private readonly executor = new SerialExecutor();
  private readonly changedQueries = new Set<Query>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the function that stops mirroring. */
  start(): () => void {
    void this.runSerially(async () => {
      await this.storage.load();
      // The app may have been killed in the middle of a sign-out.
      await this.storage.removeValues((key) => JSON.parse(key)[0] !== getSession()?.user.id);
    });
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'removed') {
        this.changedQueries.delete(event.query);
      } else if (event.type === 'updated' && event.action.type === 'success') {
        this.changedQueries.add(event.query);
        this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
      } else if (event.type === 'updated' && event.action.type === 'setState') {
        // Live values arrive continuously, so they wait for the next flush.
        this.changedQueries.add(event.query);
      }
    });
    return () => {
      unsubscribe();
      this.stopTimer();
      this.changedQueries.clear();
    };
  }

  flush(): Promise<void> {
    this.stopTimer();
    return this.runSerially(async () => {
      for (const query of [...this.changedQueries]) {
        if (this.changedQueries.delete(query)) {
          await this.saveQuery(query);
        }
      }
    });
  }

  /** Loads the stored results of `scope` that memory does not hold yet. */
  restoreScope(scope: Scope): Promise<void> {
    return this.runSerially(async () => {
      const rows = await this.storage.readValues((key) =>
        partialMatchKey(JSON.parse(key), buildScopeKey(scope)),
      );
      for (const { key, value } of rows) {
        const query: Query = queryClient
          .getQueryCache()
          .build(queryClient, { queryKey: JSON.parse(key) as QueryKey });
        if (query.state.data === undefined) {
          const { data, updatedAt } = JSON.parse(value);
          query.setState({
            data,
            dataUpdatedAt: updatedAt,
            status: 'success',
            isInvalidated: true,
          });
          this.changedQueries.delete(query);
        }
      }
    });
  }

  clearStorage(isMatch: (queryKey: QueryKey) => boolean = () => true): Promise<void> {
    return this.runSerially(() => this.storage.removeValues((key) => isMatch(JSON.parse(key))));
  }

  private async saveQuery({ queryKey, queryHash, state }: Query): Promise<void> {
    const { definition, params } = parseQueryKey(queryKey);
    if (state.data !== undefined && definition?.shouldPersist?.(params) !== false) {
      const value = JSON.stringify({ data: state.data, updatedAt: state.dataUpdatedAt });
      await this.storage.writeValue(queryHash, value, isPrefetchedQuery(queryKey));
    }
  }

  /** The cache can be fetched again, so a storage failure is logged and blocks nothing. */
  private runSerially(operation: () => Promise<void>): Promise<void> {
    return this.executor
      .run(operation)
      .catch((error) => console.warn('query cache storage failed', error));
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}

export const cachePersister = new CachePersister();
