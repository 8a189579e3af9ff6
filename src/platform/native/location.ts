import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import type { LocationAccess, LocationFix, LocationService, TrackingListener } from '..';

/** The system stores this name across restarts and updates of the app. */
const TASK_NAME = 'trip-location';
const POSITION_TIMEOUT_MS = 30_000;

/** Android combines both intervals with AND and iOS ignores `timeInterval`, so the app samples. */
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
};

let listener: TrackingListener | undefined;
const listenerRequests: ((listener: TrackingListener) => void)[] = [];
let foregroundSubscription: Location.LocationSubscription | undefined;

/** After a launch in the background, the task runs before the app has loaded its stored state. */
async function waitForListener(): Promise<TrackingListener> {
  return listener ?? new Promise((resolve) => listenerRequests.push(resolve));
}

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    // iOS reports fractions of a millisecond, and -1 for an unknown speed.
    ts: Math.round(timestamp),
    speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: coords.accuracy,
  };
}

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!permission.granted) {
    return permission.canAskAgain ? 'requestable' : 'blocked';
  }
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return !isApproximate && (await Location.hasServicesEnabledAsync()) ? 'granted' : 'blocked';
}

/** Resolves to `null` when location services are off. The library itself has no timeout. */
function waitForPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

// At module scope, because the system runs the task without mounting any component.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    const receiver = await waitForListener();
    await (error ? receiver.onError() : receiver.onFixes(data.locations.map(toFix)));
  },
);

export const location: LocationService = {
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return null;
    }
    const position = await waitForPosition();
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },

  getAccess: () => Location.getForegroundPermissionsAsync().then(toAccess),

  // Updates that start in the foreground need no background permission on either platform.
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toAccess),

  async startTracking({ title, body }) {
    // Expo Go has no background location.
    if (isRunningInExpoGo()) {
      foregroundSubscription ??= await Location.watchPositionAsync(
        UPDATE_OPTIONS,
        (position) => listener?.onFixes([toFix(position)]),
        () => listener?.onError(),
      );
      return;
    }
    // Android refuses to start a foreground service from the background.
    const isInBackground = AppState.currentState !== 'active';
    if (isInBackground && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      return;
    }
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },

  async stopTracking() {
    foregroundSubscription?.remove();
    foregroundSubscription = undefined;
    if (!isRunningInExpoGo() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  setTrackingListener(newListener) {
    listener = newListener;
    listenerRequests.splice(0).forEach((resolve) => resolve(newListener));
    return () => {
      listener = undefined;
    };
  },
};
