import { AppState } from 'react-native';

import type { PositionReceipt, Trip } from '@/core/api';
import { translate } from '@/core/i18n';
import {
  applyWrites,
  enqueueWrite,
  getOwnWrites,
  retryWrite,
  writeSender,
  writeStorage,
} from '@/core/offline';
import { buildQueryKey, getScope, parseQueryKey, queryClient, refetchTopics } from '@/core/queries';
import { SerialExecutor } from '@/core/serial-executor';
import type { LocationFix, LocationService } from '@/platform';
import { getSession, useCompanyStore, useSessionStore } from '@/store';

import { sampleFixes } from './sampling';
import {
  loadTrackedTrip,
  storeTrackedTrip,
  type TrackedTrip,
  useSharingStore,
} from './sharing.store';
import { getWriteTarget, tripMutations } from '../trips/trips.mutations';
import { ownTripsQuery } from '../trips/trips.queries';

const MAX_BATCH_SIZE = 100;
/** Android reports no error when location services are switched off. */
const ACCESS_POLL_INTERVAL_MS = 15_000;

const executor = new SerialExecutor();

/** Runs the operations on the tracked trip one at a time. The next event repeats a failed one. */
function runExclusively(operation: () => Promise<void>): Promise<void> {
  return executor.run(operation).catch((error) => console.warn('location sharing failed', error));
}

function isOwnerSignedIn({ userId }: TrackedTrip): boolean {
  return userId === getSession()?.user.id;
}

/** Returns the signed-in user's tracked trip, unless it is suspended. */
function getOwnTrackedTrip(): TrackedTrip | null {
  const { trackedTrip } = useSharingStore.getState();
  return trackedTrip && isOwnerSignedIn(trackedTrip) && !trackedTrip.isSuspended
    ? trackedTrip
    : null;
}

function getCachedTrips(tracked: TrackedTrip): Trip[] | undefined {
  return queryClient.getQueryData<Trip[]>(buildQueryKey(tracked, ownTripsQuery.name, undefined));
}

function listTripWrites({ recordId }: TrackedTrip) {
  return getOwnWrites().filter((write) => write.recordId === recordId);
}

/** False while the trip is not cached, as when the user works in another company. */
function hasTripEnded(tracked: TrackedTrip): boolean {
  const mayDrive = useCompanyStore
    .getState()
    .companies?.some(
      ({ id, permissions }) => id === tracked.companyId && permissions.includes('use_trips'),
    );
  const trips = getCachedTrips(tracked);
  const isInProgress =
    trips &&
    applyWrites(trips, listTripWrites(tracked)).some(
      ({ id, status }) => id === tracked.recordId && status === 'in_progress',
    );
  return mayDrive === false || isInProgress === false;
}

async function flushSamples(): Promise<void> {
  const tracked = useSharingStore.getState().trackedTrip;
  if (tracked?.bufferedSamples.length) {
    // After a crash between these two steps the batch is sent twice, which the server ignores.
    await enqueueWrite(
      tripMutations.sendPositions,
      { ...tracked, input: tracked.bufferedSamples },
      tracked,
    );
    await storeTrackedTrip({ ...tracked, bufferedSamples: [] });
  }
}

/** Samples collect behind a refused batch, so a server error would otherwise freeze the live map. */
async function retryServerErrors(tracked: TrackedTrip): Promise<void> {
  for (const write of listTripWrites(tracked)) {
    if (write.lane === 'positions' && write.refusal?.status === 500) {
      await retryWrite(write);
    }
  }
}

async function bufferFixes(fixes: LocationFix[]): Promise<void> {
  for (let index = 0; index < fixes.length; index += MAX_BATCH_SIZE) {
    const tracked = getOwnTrackedTrip();
    if (!tracked || hasTripEnded(tracked)) {
      return;
    }
    const samples = sampleFixes(
      fixes.slice(index, index + MAX_BATCH_SIZE).filter(({ ts }) => ts >= tracked.trackedSince),
      tracked.lastSample,
    );
    const lastSample = samples.at(-1);
    const bufferedSamples = [...tracked.bufferedSamples, ...samples];
    if (lastSample) {
      await storeTrackedTrip({ ...tracked, lastSample, bufferedSamples });
      await retryServerErrors(tracked);
    }
    if (bufferedSamples.length >= MAX_BATCH_SIZE) {
      await flushSamples();
    }
  }
}

/** Online, each sample is sent at once. Behind an unsent batch, samples collect into the next one. */
async function flushSamplesIfIdle(tracked: TrackedTrip): Promise<void> {
  if (!listTripWrites(tracked).some(({ lane }) => lane === 'positions')) {
    await flushSamples();
  }
}

async function endSharing(): Promise<void> {
  await flushSamples();
  await storeTrackedTrip(null);
}

/** Resolves to whether tracking runs afterwards. */
async function setTracking(location: LocationService, shouldTrack: boolean): Promise<boolean> {
  if (useSharingStore.getState().isTracking === shouldTrack) {
    return shouldTrack;
  }
  const notification = {
    title: translate('sharing.active'),
    body: translate('sharing.notificationBody'),
  };
  const isTracking =
    shouldTrack &&
    (await location.startTracking(notification).then(
      () => true,
      () => false,
    ));
  if (!isTracking) {
    await location.stopTracking();
  }
  useSharingStore.setState({ isTracking });
  return isTracking;
}

async function updateSuspension(): Promise<void> {
  const tracked = useSharingStore.getState().trackedTrip;
  if (!tracked) {
    return;
  }
  const isSuspended =
    !isOwnerSignedIn(tracked) || (tracked.isSuspended && !getCachedTrips(tracked));
  if (isSuspended !== tracked.isSuspended) {
    await storeTrackedTrip({ ...tracked, isSuspended });
  }
}

/** Makes tracking, and the trip's `locationAvailable`, match the session, the trip and the access. */
async function reconcileSharing(location: LocationService): Promise<void> {
  await updateSuspension();
  const previous = getOwnTrackedTrip();
  if (previous) {
    await (hasTripEnded(previous) ? endSharing() : flushSamplesIfIdle(previous));
  }
  const tracked = getOwnTrackedTrip();
  const locationAvailable = await setTracking(
    location,
    tracked !== null && (await location.getAccess()) === 'granted',
  );
  if (tracked && tracked.locationAvailable !== locationAvailable) {
    await enqueueWrite(
      tripMutations.reportLocation,
      { ...tracked, input: { locationAvailable } },
      tracked,
    );
    await storeTrackedTrip({ ...tracked, locationAvailable });
  }
}

/** Handles the server's sign that a trip has ended, which matters when no live event arrives. */
async function handleRejectedPositions(tripId: string): Promise<void> {
  const tracked = getOwnTrackedTrip();
  if (tracked?.recordId !== tripId) {
    return;
  }
  if (tracked.companyId === getScope()?.companyId) {
    void refetchTopics(['trip']);
  } else {
    await endSharing();
  }
}

/** Shares this device's location until `trip` ends. */
export function shareTripLocation(location: LocationService, trip: Trip): Promise<void> {
  const userId = getSession()?.user.id;
  return runExclusively(async () => {
    if (userId && getOwnTrackedTrip()?.recordId !== trip.id) {
      await flushSamples();
      await storeTrackedTrip({
        userId,
        companyId: trip.companyId,
        ...getWriteTarget(trip),
        trackedSince: Date.now(),
        locationAvailable: trip.locationAvailable === true,
        isSuspended: false,
        lastSample: null,
        bufferedSamples: [],
      });
    }
    await reconcileSharing(location);
  });
}

/** Queues the buffered samples of `tripId` and takes no further ones. */
export function stopTripSharing(tripId: string): Promise<void> {
  return runExclusively(async () => {
    if (getOwnTrackedTrip()?.recordId === tripId) {
      await endSharing();
    }
  });
}

/** Resumes the stored trip and follows its state. Returns the function that stops following it. */
export function startLocationSharing(location: LocationService): () => void {
  const queueReconciliation = () => runExclusively(() => reconcileSharing(location));
  void runExclusively(loadTrackedTrip);
  void queueReconciliation();

  const pollTimer = setInterval(queueReconciliation, ACCESS_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', queueReconciliation);
  const unsubscribers = [
    location.setTrackingListener({
      onFixes: (fixes) => runExclusively(() => bufferFixes(fixes)).then(queueReconciliation),
      onError: queueReconciliation,
    }),
    useSessionStore.subscribe(queueReconciliation),
    useCompanyStore.subscribe(queueReconciliation),
    writeStorage.state.subscribe(queueReconciliation),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (
        type === 'updated' &&
        parseQueryKey(query.queryKey).definition?.name === ownTripsQuery.name
      ) {
        void queueReconciliation();
      }
    }),
    writeSender.subscribe((write, outcome) => {
      if (
        write.lane === 'positions' &&
        outcome.status === 'acknowledged' &&
        (outcome.response as PositionReceipt).rejected.some(({ code }) => code === 'outside_trip')
      ) {
        void runExclusively(() => handleRejectedPositions(write.recordId)).then(
          queueReconciliation,
        );
      }
    }),
  ];
  return () => {
    clearInterval(pollTimer);
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
