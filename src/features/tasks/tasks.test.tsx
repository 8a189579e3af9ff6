import { screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/core/api';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildTask } from '@dev/fake-api/records/tasks';
import { fillField, pressControl, TestApp } from '@tests/render-app';

async function launchWithTasks(path: string, taskFields: Partial<Task>[] = []) {
  const app = new TestApp();
  const tasks = app.api.addResource('/tasks', buildTask, taskFields);
  await app.launch({ path });
  return { app, tasks };
}

test('an empty list explains the first action', async () => {
  await launchWithTasks('tasks');

  expect(await screen.findByText('Plan your first task')).toBeOnTheScreen();
});

test('overdue tasks come first', async () => {
  await launchWithTasks('tasks', [
    { title: 'Task for today' },
    { title: 'Task for last week', dueDate: getRelativeDate(-7) },
  ]);

  const [firstTitle] = await screen.findAllByText(/^Task for/);

  expect(firstTitle).toHaveTextContent('Task for last week');
});

test('Undo restores the status that the task had', async () => {
  const { app } = await launchWithTasks('tasks', [{ status: 'in_progress' }]);

  await pressControl('Done: Leaf removal', 'checkbox');
  await pressControl('Undo');

  await waitFor(() =>
    expect(app.api.listRequests('PATCH /tasks/:id').map(({ body }) => body.status)).toEqual([
      'done',
      'in_progress',
    ]),
  );
});

test('an edit sends only the changed field', async () => {
  const { app } = await launchWithTasks('tasks/form?taskId=task-1', [{ id: 'task-1' }]);

  await fillField('Note', 'East side');
  await pressControl('Save');

  await screen.findByText('Task saved');
  expect(app.api.listRequests('PATCH /tasks/task-1').map(({ body }) => body)).toEqual([
    { note: 'East side' },
  ]);
});

test('a refusal appears on its field and keeps the input', async () => {
  const { app } = await launchWithTasks('tasks/form');
  app.api.refuse('POST /tasks', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'assigneeId', code: 'not_assignable' }],
  });

  await fillField('Title', 'Mend the fence');
  await pressControl('Save');

  expect(await screen.findByText(/can no longer be assigned/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mend the fence');
});

test('leaving an edited form asks first', async () => {
  await launchWithTasks('tasks/form');
  await fillField('Title', 'Mend the fence');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
