/** Keeps the details of the plots that the user is likely to visit on the device. */

import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Plot, Task } from '@/core/api';
import {
  type AnyQuery,
  buildQueryKey,
  getScope,
  isPermittedQuery,
  parseQueryKey,
  prefetchQuery,
  queryClient,
  type Scope,
} from '@/core/queries';
import { currentTasksQuery, isOpen } from '@/features/tasks';
import { analysisQuery, plotRecordsQuery, plotsQuery, weatherQuery } from '@/features/vineyard';
import { getSelectedCompany, useConnectionStore } from '@/store';

import { adviceQuery } from './agronomy.api';

/** At four queries each, these plots take a third of the cache's 500 entries. */
export const MAX_PREFETCHED_PLOT_COUNT = 40;
const MAX_AGE_MS = 3_600_000;
/** Lets the visible screen load first. */
const START_DELAY_MS = 2000;

/** Omits the stage forecast, whose first request makes the server fetch ten years of weather. */
function listPlotQueries(plotId: string): [definition: AnyQuery, params: unknown][] {
  return [
    [plotRecordsQuery, plotId],
    [weatherQuery, plotId],
    [analysisQuery, { plotId }],
    [adviceQuery, plotId],
  ];
}

/**
 * Returns plot ids by priority: those of the member's open tasks, those whose current stage the
 * member recorded, those of other open tasks, and then the rest. Earlier tasks come first.
 */
export function selectPrefetchedPlots(
  plots: Plot[],
  tasks: Task[],
  member: { userId: string; membershipId: string },
): string[] {
  const plotIds = new Set(plots.map(({ id }) => id));
  const openTasks = tasks
    .filter(isOpen)
    .sort((left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate));
  const getPlotId = ({ plotId }: Task) => (plotId !== null && plotIds.has(plotId) ? plotId : []);
  const rankedIds = new Set([
    ...openTasks.filter((task) => task.assigneeId === member.membershipId).flatMap(getPlotId),
    ...plots.filter((plot) => plot.currentStage?.userId === member.userId).map(({ id }) => id),
    ...openTasks.flatMap(getPlotId),
    ...plotIds,
  ]);
  return [...rankedIds].slice(0, MAX_PREFETCHED_PLOT_COUNT);
}

function getQueryState<Data>(scope: Scope, { name }: AnyQuery, params?: unknown) {
  return queryClient.getQueryState<Data>(buildQueryKey(scope, name, params));
}

function canPrefetch({ userId, companyId }: Scope): boolean {
  const currentScope = getScope();
  return (
    currentScope?.userId === userId &&
    currentScope.companyId === companyId &&
    isPermittedQuery(plotsQuery) &&
    !useConnectionStore.getState().isOffline &&
    AppState.currentState !== 'background'
  );
}

/** Sends one request at a time, which leaves the connection to the visible screen. */
async function prefetchPlots(signal: AbortSignal): Promise<void> {
  const scope = getScope();
  const membershipId = getSelectedCompany()?.membershipId;
  if (!scope || !membershipId) {
    return;
  }
  const plotIds = selectPrefetchedPlots(
    getQueryState<Plot[]>(scope, plotsQuery)?.data ?? [],
    getQueryState<Task[]>(scope, currentTasksQuery)?.data ?? [],
    { userId: scope.userId, membershipId },
  );
  for (const [definition, params] of plotIds.flatMap(listPlotQueries)) {
    if (signal.aborted || !canPrefetch(scope)) {
      return;
    }
    if (Date.now() - (getQueryState(scope, definition, params)?.dataUpdatedAt ?? 0) > MAX_AGE_MS) {
      await prefetchQuery(scope, definition, params);
    }
  }
}

/** The plots and tasks are fetched on each reconnect and whenever they change. */
function isPlotOrTaskFetch(event: QueryCacheNotifyEvent): boolean {
  const { definition } = parseQueryKey(event.query.queryKey);
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    (definition === plotsQuery || definition === currentTasksQuery)
  );
}

/** Returns the function that stops prefetching. */
export function startPlotPrefetch(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let controller = new AbortController();
  const cancelPrefetch = () => {
    clearTimeout(timer);
    controller.abort();
  };
  const restartPrefetch = () => {
    cancelPrefetch();
    timer = undefined;
    controller = new AbortController();
    void prefetchPlots(controller.signal);
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (isPlotOrTaskFetch(event)) {
      timer ??= setTimeout(restartPrefetch, START_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    cancelPrefetch();
  };
}
