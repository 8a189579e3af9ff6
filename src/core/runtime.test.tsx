/** Sequences of events in which the queue, the cache and the session interfere with each other. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState, type AppStateStatus } from 'react-native';

import { selectCompany, useCompanyStore } from '@/store';
import { buildCompany, buildUser, COMPANY_ID } from '@dev/fake-api/records/accounts';
import { buildTask } from '@dev/fake-api/records/tasks';
import { fillField, pressControl, TestApp, waitForIdle } from '@tests/render-app';
import { testPlatform } from '@tests/test-platform';

import { getOwnWrites, writeSender } from './offline';
import { cachePersister, findCachedRecord } from './queries';
import { beginSession, probeServer } from './session';

const DONE_CHECKBOX = 'Done: Leaf removal';
const OTHER_COMPANY_ID = 'company-2';

async function launchWithTask(path = 'tasks') {
  const app = new TestApp();
  app.companies.push(buildCompany({ id: OTHER_COMPANY_ID }));
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1', title: 'Leaf removal' }]);
  await app.launch({ path });
  await waitFor(() => expect(findCachedRecord('task', 'task-1')).toBeDefined());
  await waitForIdle();
  return app;
}

function dropRequest(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function withholdResponse(): Promise<never> {
  return new Promise(() => {});
}

describe('a request that fails while the server is up', () => {
  async function launchWithDroppedWrite(): Promise<TestApp> {
    const app = await launchWithTask();
    app.api.respond('PATCH /tasks/:id', dropRequest);
    await pressControl(DONE_CHECKBOX, 'checkbox');
    await screen.findByText(/You’re offline/);
    return app;
  }

  test('does not refetch the queries that succeeded', async () => {
    const app = await launchWithDroppedWrite();
    const requestCount = app.api.listRequests('GET /tasks').length;

    await act(probeServer);
    await waitForIdle();

    expect(app.api.listRequests('GET /tasks')).toHaveLength(requestCount);
  });

  test('is repeated when it is a query', async () => {
    const app = await launchWithTask();
    app.api.respond('GET /tasks', dropRequest);
    await app.publishEvent({ type: 'change', entity: 'task', entityId: 'new', action: 'create' });
    await screen.findByText(/^Updated/);

    app.api.addResource('/tasks', buildTask, [{ title: 'Added elsewhere' }]);

    expect(await screen.findByText('Added elsewhere')).toBeOnTheScreen();
  });

  test('can be discarded when it is a write that keeps failing', async () => {
    await launchWithDroppedWrite();
    await pressControl(/1 change/);
    await waitFor(() => {
      writeSender.retryNow();
      expect(screen.getByText(/keeps failing to send/)).toBeOnTheScreen();
    });

    await pressControl('Discard');
    await screen.findByText('Discard this change?');
    await pressControl('Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test('a prefetch that a live event interrupts starts again', async () => {
  const app = new TestApp({ permissions: ['read_company', 'use_tasks'] });
  app.api.respond('GET /tasks', withholdResponse);
  await app.launch({ path: 'settings' });
  await waitFor(() => expect(app.api.listRequests('GET /tasks')).not.toEqual([]));
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1' }]);

  await app.publishEvent({ type: 'change', entity: 'task', entityId: 'task-1', action: 'create' });

  await waitFor(() => expect(findCachedRecord('task', 'task-1')).toBeDefined());
});

test("a change that is sent after a company switch reaches its company's cache", async () => {
  const app = await launchWithTask();
  await app.setOffline(true);
  await pressControl(DONE_CHECKBOX, 'checkbox');
  await screen.findByText('Not sent yet');
  await act(() => cachePersister.flush());
  await act(() => selectCompany(OTHER_COMPANY_ID));
  await app.setOffline(false);
  await waitFor(() => expect(getOwnWrites()).toEqual([]));
  await app.setOffline(true);

  await act(() => selectCompany(COMPANY_ID));

  await waitFor(() =>
    expect(findCachedRecord('task', 'task-1')?.record).toMatchObject({ status: 'done' }),
  );
});

test('a company switch withdraws Undo, whose write would name the wrong company', async () => {
  await launchWithTask();
  await pressControl(DONE_CHECKBOX, 'checkbox');
  await screen.findByText('Undo');

  await act(() => selectCompany(OTHER_COMPANY_ID));

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a form whose write is already queued does not offer to discard it', async () => {
  const app = await launchWithTask('tasks/form');
  const response = Promise.withResolvers<object>();
  app.api.respond('POST /tasks', () => response.promise);
  await fillField('Title', 'Mend the fence');
  await pressControl('Save');
  await waitFor(() => expect(app.api.listRequests('POST /tasks')).toHaveLength(1));

  await pressControl('Back');
  const question = screen.queryByText('Discard your changes?');
  await act(() => response.resolve({}));

  expect(question).toBeNull();
});

test("a second sign-in does not inherit the first user's companies", async () => {
  const app = await launchWithTask();
  await app.setOffline(true);

  await act(() => beginSession({ token: 'other-token', user: buildUser({ id: 'user-2' }) }));

  expect(useCompanyStore.getState().companies).toBeNull();
});

test('a start removes the cache that an interrupted sign-out left behind', async () => {
  const app = await launchWithTask();
  await act(() => cachePersister.flush());
  await AsyncStorage.removeItem('secure:session');

  await app.launchFromStorage();
  await cachePersister.flush();

  const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedRows)).not.toContain('Leaf removal');
});

test('a session that the keychain kept through a reinstall is revoked', async () => {
  const app = await launchWithTask();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('secure:')));

  await app.launchFromStorage();

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  expect(app.api.listRequests('POST /auth/logout')).toHaveLength(1);
});

describe('app state', () => {
  const { currentState } = AppState;
  afterEach(() => Object.assign(AppState, { currentState }));

  async function countRefetches(statuses: AppStateStatus[]): Promise<number> {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const app = await launchWithTask();
    const requestCount = app.api.listRequests('GET /dashboard').length;
    for (const status of statuses) {
      await act(() => addListener.mock.calls.forEach(([, listener]) => listener(status)));
    }
    await waitForIdle();
    return app.api.listRequests('GET /dashboard').length - requestCount;
  }

  async function launchWithKeychainFailure(status: AppStateStatus): Promise<void> {
    Object.assign(AppState, { currentState: status });
    const { secureStorage } = testPlatform;
    const getItem = jest.fn(secureStorage.getItem).mockRejectedValueOnce(new Error('locked'));
    await new TestApp().launch({ platform: { secureStorage: { ...secureStorage, getItem } } });
  }

  test('a return from the background refetches', async () => {
    expect(await countRefetches(['background', 'inactive', 'active'])).toBeGreaterThan(0);
  });

  test('closing a system dialog does not refetch', async () => {
    expect(await countRefetches(['inactive', 'active'])).toBe(0);
  });

  test('a background start before the first unlock keeps the session', async () => {
    await launchWithKeychainFailure('background');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a keychain that is unreadable in the foreground leads to sign-in', async () => {
    await launchWithKeychainFailure('active');

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });
});
