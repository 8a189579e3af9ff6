import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCompany } from '@dev/fake-api/records/accounts';
import { buildTask } from '@dev/fake-api/records/tasks';
import { TestApp, waitForIdle } from '@tests/render-app';

import { cachePersister, queryClient } from '../queries';

async function launchTaskList(taskCount = 1) {
  const app = new TestApp();
  const tasks = app.api.addResource(
    '/tasks',
    buildTask,
    Array.from({ length: taskCount }, (_, index) => ({
      id: `task-${index}`,
      title: `Row ${index}`,
      createdAt: index,
    })),
  );
  await app.launch({ path: 'tasks' });
  await screen.findByText('Row 0');
  await waitForIdle();
  Object.assign(tasks[0]!, { title: 'Renamed elsewhere' });
  return app;
}

const TASK_CHANGE = {
  type: 'change',
  entity: 'task',
  entityId: 'task-0',
  action: 'update',
} as const;

test('a burst of events causes one refetch', async () => {
  const app = await launchTaskList();
  const requestCount = app.api.listRequests('GET /dashboard').length;

  await act(() => Array.from({ length: 50 }, () => app.api.publishEvent(TASK_CHANGE)));
  await screen.findByText('Renamed elsewhere');
  await waitForIdle();

  expect(app.api.listRequests('GET /dashboard')).toHaveLength(requestCount + 1);
});

test('a change in a large collection fetches only its record', async () => {
  const app = await launchTaskList(201);
  const requestCount = app.api.listRequests('GET /tasks').length;

  await app.publishEvent(TASK_CHANGE);
  await screen.findByText('Renamed elsewhere');
  await waitForIdle();

  expect(app.api.listRequests('GET /tasks')).toHaveLength(requestCount);
});

test('a dropped socket reconnects and refetches what it missed', async () => {
  const app = await launchTaskList();

  await act(() => app.api.sockets.forEach((socket) => socket.close(1006)));

  expect(await screen.findByText('Renamed elsewhere')).toBeOnTheScreen();
});

test('a role change removes the screens and the cached data that it excludes', async () => {
  const app = await launchTaskList();
  app.companies[0] = buildCompany({ role: 'web' });

  await app.publishEvent({ type: 'resync' });
  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull());
  await waitForIdle();
  await cachePersister.flush();

  const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([storedRows, queryClient.getQueriesData({})])).not.toContain('task-0');
});
