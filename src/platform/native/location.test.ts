/** Runs the real JavaScript of expo-location over a mock of its native module. */

import type { LocationObject } from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import type * as ReactNative from 'react-native';

import type * as Adapter from './location';

const NOTIFICATION = { title: 'Sharing location', body: 'Until you finish the trip.' };
const POSITION: LocationObject = {
  timestamp: 1000.6,
  coords: {
    latitude: 41.16,
    longitude: -7.55,
    accuracy: 5,
    speed: -1,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
  },
};
const EXPECTED_FIX = { ts: 1001, lat: 41.16, lon: -7.55, accuracy: 5, speed: null };

function loadAdapter({ isExpoGo = false, appState = 'active' } = {}) {
  jest.resetModules();
  const nativeModule = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
    getCurrentPositionAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn().mockResolvedValue(true),
    hasStartedLocationUpdatesAsync: jest.fn().mockResolvedValue(false),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
    watchPositionImplAsync: jest.fn(),
    removeWatchAsync: jest.fn(),
  };
  const defineTask = jest.fn<void, Parameters<typeof TaskManager.defineTask>>();
  jest.doMock('expo-location/build/ExpoLocation', () => ({
    __esModule: true,
    default: nativeModule,
  }));
  jest.doMock('expo-task-manager', () => ({ defineTask }));
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => isExpoGo }));
  Object.assign(jest.requireActual<typeof ReactNative>('react-native').AppState, {
    currentState: appState,
  });

  const { location } = jest.requireActual<typeof Adapter>('./location');
  const [taskName, executeTask] = defineTask.mock.calls[0]!;
  const runTask = (body: Pick<TaskManager.TaskManagerTaskBody, 'data' | 'error'>) =>
    executeTask({ ...body, executionInfo: { eventId: '1', taskName } });
  return {
    location,
    nativeModule,
    taskName,
    runTask,
    listener: { onFixes: jest.fn(), onError: jest.fn() },
  };
}

test('tracking starts the defined task with a foreground service and no automatic pause', async () => {
  const { location, nativeModule, taskName } = loadAdapter();

  await location.startTracking(NOTIFICATION);

  expect(nativeModule.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: NOTIFICATION.title,
        notificationBody: NOTIFICATION.body,
      },
    }),
  );
});

test('a launch in the background leaves the running task as it is', async () => {
  const { location, nativeModule } = loadAdapter({ appState: 'background' });
  nativeModule.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await location.startTracking(NOTIFICATION);

  expect(nativeModule.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('fixes that arrive before the listener is set are delivered to it', async () => {
  const { location, runTask, listener } = loadAdapter();

  const task = runTask({ data: { locations: [POSITION] }, error: null });
  location.setTrackingListener(listener);
  await task;

  expect(listener.onFixes).toHaveBeenCalledWith([EXPECTED_FIX]);
});

test('an error of the task reaches the listener', async () => {
  const { location, runTask, listener } = loadAdapter();
  location.setTrackingListener(listener);

  await runTask({ data: null, error: { code: 1, message: 'denied' } });

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'stopping unregisters the task only if it is registered (%s)',
  async (isRegistered) => {
    const { location, nativeModule, taskName } = loadAdapter();
    nativeModule.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

    await location.stopTracking();

    expect(nativeModule.stopLocationUpdatesAsync.mock.calls).toEqual(
      isRegistered ? [[taskName]] : [],
    );
  },
);

test('Expo Go uses one foreground watch instead of the task', async () => {
  const { location, nativeModule } = loadAdapter({ isExpoGo: true });

  await location.startTracking(NOTIFICATION);
  await location.startTracking(NOTIFICATION);
  await location.stopTracking();

  expect(nativeModule.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(nativeModule.watchPositionImplAsync).toHaveBeenCalledTimes(1);
  expect(nativeModule.removeWatchAsync).toHaveBeenCalled();
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'blocked'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'blocked'],
])('the permission %j is the access %s', async (permission, expectedAccess) => {
  const { location, nativeModule } = loadAdapter();
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.getAccess()).toBe(expectedAccess);
});

test('access is blocked while location services are off', async () => {
  const { location, nativeModule } = loadAdapter();
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getAccess()).toBe('blocked');
});

test('the current position is null when no fix arrives before the timeout', async () => {
  const { location, nativeModule } = loadAdapter();
  nativeModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  const position = location.getCurrentPosition();
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(await position).toBeNull();
});
