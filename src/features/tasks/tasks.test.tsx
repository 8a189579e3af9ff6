import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/core/api';
import { MEMBERSHIP_ID } from '@dev/fake-api/records/accounts';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildPlot } from '@dev/fake-api/records/vineyard';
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

test('without the Vineyard module, the form offers no vineyard task type', async () => {
  const app = new TestApp({ permissions: ['use_tasks'] });

  await app.launch({ path: 'tasks/form' });

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByText('Pruning')).toBeNull();
});

test('leaving an edited form asks first', async () => {
  await launchWithTasks('tasks/form');
  await fillField('Title', 'Mend the fence');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('another day of the calendar lists only its tasks', async () => {
  await launchWithTasks('tasks', [
    { title: 'Task for today' },
    { title: 'Task for next week', dueDate: getRelativeDate(7) },
  ]);

  await pressControl('Next week');

  expect(screen.getByText(/^Task for/)).toHaveTextContent('Task for next week');
});

test('the Mine filter keeps the tasks assigned to the user', async () => {
  await launchWithTasks('tasks', [
    { title: 'Task for nobody' },
    { title: 'Task for Marta', assigneeId: MEMBERSHIP_ID },
  ]);

  await pressControl('Mine', 'checkbox');

  expect(screen.getByText(/^Task for/)).toHaveTextContent('Task for Marta');
});

test('a task of an unsent series can be completed, and is sent after the series', async () => {
  const { app, tasks } = await launchWithTasks('tasks');
  app.api.respond('POST /task-series', ({ body }) => {
    tasks.push(...(body.tasks as Partial<Task>[]).map((fields) => buildTask(fields)));
    return { id: body.id, tasks };
  });
  await pressControl('Add a task');
  await app.setOffline(true);
  await fireEvent(screen.getByLabelText('Repeat'), 'valueChange', true);
  await pressControl('Plan 5 tasks');
  await pressControl('Done: Task', 'checkbox');
  await screen.findByText(/2 changes will send later/);

  await app.setOffline(false);

  await waitFor(() =>
    expect(tasks.map(({ status }) => status)).toEqual([
      'planned',
      'planned',
      'planned',
      'planned',
      'done',
    ]),
  );
});

test('a planned task is started from its detail screen', async () => {
  await launchWithTasks('tasks/task-1', [{ id: 'task-1' }]);

  await pressControl('Start');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test('an open task is reassigned from its detail screen', async () => {
  const app = new TestApp();
  const [task] = app.api.addResource('/tasks', buildTask, [{ id: 'task-1' }]);
  const member = { id: 'membership-2', name: 'Rui Silva', role: 'field', status: 'active' };
  app.api.respond('GET /directory', () => ({ items: [member], nextCursor: null }));
  await app.launch({ path: 'tasks/task-1' });

  await pressControl(/Unassigned/);
  await pressControl(/Rui Silva/, 'radio');

  await waitFor(() => expect(task?.assigneeId).toBe(member.id));
});

test.each([
  ['row', 'tasks', /Old Terrace/],
  ['form', 'tasks/form?taskId=task-1', 'Old Terrace'],
])('the %s of a task names its archived plot', async (_, path, expected) => {
  const app = new TestApp();
  const plot = buildPlot({ name: 'Old Terrace', archived: true });
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1', plotId: plot.id }]);
  app.api.respond('GET /plots/:id', () => plot);
  app.api.respond('GET /plots', ({ params }) => ({
    items: params.archived ? [plot] : [],
    nextCursor: null,
  }));

  await app.launch({ path });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('deleting a done spraying task asks first', async () => {
  await launchWithTasks('tasks/task-1', [{ id: 'task-1', type: 'spraying', status: 'done' }]);
  await pressControl('More actions');

  await pressControl(/Delete$/);

  expect(await screen.findByText('Delete this spraying task?')).toBeOnTheScreen();
});
