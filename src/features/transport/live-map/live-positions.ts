import type { ActiveTrip, PositionEvent, Trip, TripTrack } from '@/core/api';
import { subscribeToLiveEvent } from '@/core/live';
import { buildQueryKey, getScope, queryClient, updateCachedRecord } from '@/core/queries';

import { getDistanceM } from '../geo/distance';
import { activeTripsQuery, trackQuery } from '../trips/trips.queries';

/** Events within this time cause one render, however many trips are moving. */
const BATCH_DELAY_MS = 500;
const TRACK_TOLERANCE_M = 25;

function findQuery<Data>(name: string, params?: string) {
  const queryKey = buildQueryKey(getScope() ?? {}, name, params);
  return queryClient
    .getQueryCache()
    .get<Data>(queryClient.defaultQueryOptions({ queryKey }).queryHash);
}

function applyPosition<Item extends ActiveTrip | Trip>(
  trip: Item,
  event: PositionEvent | undefined,
): Item {
  return event ? { ...trip, lastPosition: event, distanceM: event.distanceM } : trip;
}

function extendTrack(event: PositionEvent): void {
  const query = findQuery<TripTrack>(trackQuery.name, event.tripId);
  const track = query?.state.data;
  if (!query || !track) {
    return;
  }
  if (isNextPoint(track, event)) {
    query.setState({ data: { points: [...track.points, event], distanceM: event.distanceM } });
  } else {
    void queryClient.invalidateQueries({ queryKey: query.queryKey });
  }
}

/** An event carries only the last point of its batch, and repeats it when the track is corrected. */
function isNextPoint({ points, distanceM }: TripTrack, event: PositionEvent): boolean {
  const lastPoint = points.at(-1);
  return (
    lastPoint !== undefined &&
    event.ts > lastPoint.ts &&
    event.distanceM - distanceM <= getDistanceM(lastPoint, event) + TRACK_TOLERANCE_M
  );
}

function applyPositionEvents(events: PositionEvent[]): void {
  const latestByTripId = new Map(events.map((event) => [event.tripId, event]));
  // `setState` keeps the query's staleness, which `setQueryData` would reset.
  const activeTrips = findQuery<ActiveTrip[]>(activeTripsQuery.name);
  activeTrips?.setState({
    data: activeTrips.state.data?.map((trip) => applyPosition(trip, latestByTripId.get(trip.id))),
  });
  latestByTripId.forEach((event, tripId) =>
    updateCachedRecord<Trip>('trip', tripId, (trip) => applyPosition(trip, event)),
  );
  events.forEach(extendTrack);
}

/** Applies position events to the cache. Returns the function that stops. */
export function followLivePositions(): () => void {
  const events: PositionEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = subscribeToLiveEvent('position', (event) => {
    events.push(event);
    timer ??= setTimeout(() => {
      timer = undefined;
      applyPositionEvents(events.splice(0));
    }, BATCH_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
