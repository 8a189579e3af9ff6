import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { apiClient } from '@/core/api';
import { cachePersister } from '@/core/queries';
import { COMPANY_ID, USER_ID } from '@dev/fake-api/records/accounts';
import { buildTask } from '@dev/fake-api/records/tasks';
import { fillField, pressControl, TestApp } from '@tests/render-app';

const DONE_CHECKBOX = 'Done: Leaf removal';

async function launchWithTask(path = 'tasks') {
  const app = new TestApp();
  const tasks = app.api.addResource('/tasks', buildTask, [{ id: 'task-1', title: 'Leaf removal' }]);
  await app.launch({ path });
  return { app, tasks };
}

async function markDoneOffline() {
  const context = await launchWithTask();
  await screen.findByRole('checkbox', { name: DONE_CHECKBOX });
  await context.app.setOffline(true);
  await pressControl(DONE_CHECKBOX, 'checkbox');
  await screen.findByText('Not sent yet');
  return context;
}

/** Creates a task offline that the server then refuses, and opens Pending changes. */
async function openRefusedCreate() {
  const { app, tasks } = await launchWithTask('tasks/form');
  await app.setOffline(true);
  await fillField('Title', 'Mend the fence');
  await pressControl('Save');
  await screen.findByRole('tab', { name: 'Home' });
  const stopRefusing = app.api.refuse('POST /tasks', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'title', code: 'length' }],
  });
  await app.setOffline(false);
  await pressControl(/1 change wasn’t accepted/);
  return { app, tasks, stopRefusing };
}

test('an unsent change and the cached list survive a restart without a connection', async () => {
  const { app } = await markDoneOffline();
  await act(() => cachePersister.flush());

  await app.launchFromStorage({ path: 'tasks' });

  expect(await screen.findByRole('checkbox', { name: DONE_CHECKBOX })).toBeChecked();
});

test('a change made offline is sent once when the connection returns', async () => {
  const { app } = await markDoneOffline();

  await app.setOffline(false);

  await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
  expect(app.api.listRequests('PATCH /tasks/task-1')).toMatchObject([
    { body: { status: 'done' }, headers: { 'X-Made-Offline': 'true' } },
  ]);
});

test("a captive portal's 200 does not acknowledge a write", async () => {
  await launchWithTask();
  await screen.findByRole('checkbox', { name: DONE_CHECKBOX });
  apiClient.defaults.adapter = async (config) => ({
    config,
    status: 200,
    statusText: '',
    headers: {},
    data: '<html>Wi-Fi login</html>',
  });

  await pressControl(DONE_CHECKBOX, 'checkbox');

  expect(await screen.findByText('You’re offline. 1 change will send later.')).toBeOnTheScreen();
});

test('an expired session keeps the queue until its user signs in again', async () => {
  const { app, tasks } = await markDoneOffline();
  const stopRefusing = app.api.refuse('PATCH /tasks/:id', { status: 401, code: 'unauthenticated' });
  await app.setOffline(false);
  await screen.findByText(/Your session has ended/);

  stopRefusing();
  app.api.respond('POST /auth/verify', () => ({ token: 'new-token', user: app.user }));
  await app.launchFromStorage({ path: 'sign-in?token=secret' });

  await waitFor(() => expect(tasks[0]?.status).toBe('done'));
});

test('sign-out says how many changes are unsent', async () => {
  const { app } = await markDoneOffline();
  await app.launchFromStorage({ path: 'settings' });

  await pressControl(/Sign out/);

  expect(await screen.findByText(/1 change hasn’t been sent/)).toBeOnTheScreen();
});

test('a storage failure is reported at once and the change is not shown', async () => {
  await launchWithTask();
  await screen.findByRole('checkbox', { name: DONE_CHECKBOX });
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = (key, value) =>
    key.startsWith('write:') ? Promise.reject(new Error('disk full')) : setItem(key, value);

  await pressControl(DONE_CHECKBOX, 'checkbox');
  await screen
    .findByText(/Not saved: this phone’s storage/)
    .finally(() => (AsyncStorage.setItem = setItem));

  expect(screen.getByRole('checkbox', { name: DONE_CHECKBOX })).not.toBeChecked();
});

test('a refused write shows its reason', async () => {
  await openRefusedCreate();

  expect(await screen.findByText('This text is empty or too long.')).toBeOnTheScreen();
});

test('a refused write can be retried', async () => {
  const { tasks, stopRefusing } = await openRefusedCreate();
  stopRefusing();

  await pressControl('Retry');

  await screen.findByText('Everything is sent');
  expect(tasks[1]?.title).toBe('Mend the fence');
});

test('editing a refused create sends the corrected create', async () => {
  const { tasks, stopRefusing } = await openRefusedCreate();
  stopRefusing();

  await pressControl('Edit');
  await fillField('Title', 'Mend the gate');
  await pressControl('Save');

  await screen.findByText('Everything is sent');
  expect(tasks.map((task) => task.title)).toEqual(['Leaf removal', 'Mend the gate']);
});

test('a refused write is discarded after a confirmation', async () => {
  const { tasks } = await openRefusedCreate();

  await pressControl('Discard');
  await screen.findByText('Discard this change?');
  await pressControl('Discard');

  await screen.findByText('Everything is sent');
  expect(tasks).toHaveLength(1);
});

test('a write stored in format 1 is sent', async () => {
  const storedWrite = {
    formatVersion: 1,
    id: 'write-1',
    sequence: 1,
    idempotencyKey: 'key-1',
    userId: USER_ID,
    companyId: COMPANY_ID,
    mutationName: 'task.update',
    lane: 'records',
    entity: 'task',
    recordId: 'task-1',
    isCreate: false,
    prerequisiteNames: [],
    input: { status: 'done' },
    label: 'Leaf removal',
    occurredAt: 1799500000000,
    madeOffline: true,
    serverErrorCount: 0,
    refusal: null,
  };
  await AsyncStorage.setItem('write:write-1', JSON.stringify(storedWrite));

  const { app } = await launchWithTask();

  const expectedRequest = {
    body: { status: 'done' },
    headers: { 'Idempotency-Key': 'key-1', 'X-Occurred-At': '1799500000000' },
  };
  await waitFor(() =>
    expect(app.api.listRequests('PATCH /tasks/task-1')).toMatchObject([expectedRequest]),
  );
});

test('an edit that waits for a refused write says so', async () => {
  const { app } = await launchWithTask('tasks/task-1');
  app.api.refuse('DELETE /tasks/:id', { status: 403, code: 'role_forbidden' });
  await pressControl('More actions');
  await pressControl(/Delete$/);
  await screen.findByRole('button', { name: /1 change wasn’t accepted/ });
  await app.launchFromStorage({ path: 'tasks/form?taskId=task-1' });

  await fillField('Title', 'Mend the gate');
  await pressControl('Save');

  expect(await screen.findByText(/waits for a change that wasn’t accepted/)).toBeOnTheScreen();
});

test('the offline banner does not promise to send a refused write', async () => {
  const { app } = await openRefusedCreate();

  await app.setOffline(true);

  expect(await screen.findByText(/You’re offline.*1 change wasn’t accepted/)).toBeOnTheScreen();
});
