import type { Coordinate, LocationAccess, LocationService, TrackingListener } from '@/platform';

const POLL_INTERVAL_MS = 2000;
const ACCESS_BY_STATE: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

let listener: TrackingListener | undefined;
let pollTimer: ReturnType<typeof setInterval> | undefined;

function getCurrentPosition(): Promise<Coordinate | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
    ),
  );
}

async function getAccess(): Promise<LocationAccess> {
  return ACCESS_BY_STATE[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

async function reportPosition(): Promise<void> {
  const coordinate = await getCurrentPosition();
  await (coordinate
    ? listener?.onFixes([{ ...coordinate, ts: Date.now(), speed: null, accuracy: null }])
    : listener?.onError());
}

/** Tracks by polling, because a browser's `watchPosition` is silent while the device is at rest. */
export const location: LocationService = {
  getCurrentPosition,
  getAccess,
  requestAccess: () => getCurrentPosition().then(getAccess),
  async startTracking() {
    pollTimer ??= setInterval(reportPosition, POLL_INTERVAL_MS);
  },
  async stopTracking() {
    clearInterval(pollTimer);
    pollTimer = undefined;
  },
  setTrackingListener(newListener) {
    listener = newListener;
    return () => {
      listener = undefined;
    };
  },
};
