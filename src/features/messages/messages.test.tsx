import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Comment, Role, Thread } from '@/core/api';
import { endSession } from '@/core/session';
import { MEMBERSHIP_ID } from '@dev/fake-api/records/accounts';
import {
  buildAttachment,
  buildComment,
  buildInboxItem,
  buildThread,
} from '@dev/fake-api/records/messages';
import { buildTask } from '@dev/fake-api/records/tasks';
import { fillField, pressControl, TestApp } from '@tests/render-app';

const THREAD_PATH = 'messages/task/task-1';
const OWN_COMMENT = { id: 'comment-1', membershipId: MEMBERSHIP_ID, text: 'Start at row 4' };

interface Fixture {
  role?: Role;
  comments?: Partial<Comment>[];
  threads?: Partial<Thread>[];
}

function createApp({ role = 'field', comments, threads }: Fixture = {}) {
  const app = new TestApp({ role });
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1' }]);
  app.api.addResource('/threads', buildThread, threads);
  app.api.respond('POST /threads/read', () => undefined);
  app.api.respond('GET /mentionable-members', () => ({
    items: [{ id: 'member-elena', name: 'Elena Ruiz', role: 'manager' }],
    nextCursor: null,
  }));
  return { app, comments: app.api.addResource('/comments', buildComment, comments) };
}

async function launchApp(path: string, fixture?: Fixture) {
  const created = createApp(fixture);
  await created.app.launch({ path });
  return created;
}

function listBodies(app: TestApp, pattern: string) {
  return app.api.listRequests(pattern).map(({ body }) => body);
}

describe('a thread', () => {
  test('a picked mention is sent by id', async () => {
    const { app } = await launchApp(THREAD_PATH);

    await fillField('Write a comment', 'Done @el');
    await pressControl(/Elena Ruiz/);
    await pressControl('Send');

    await waitFor(() =>
      expect(listBodies(app, 'POST /comments')).toMatchObject([
        { targetId: 'task-1', text: 'Done @Elena Ruiz', mentionIds: ['member-elena'] },
      ]),
    );
  });

  test('a comment written offline shows at once as not sent', async () => {
    const { app } = await launchApp(THREAD_PATH);
    await app.setOffline(true);

    await fillField('Write a comment', 'No signal up here');
    await pressControl('Send');

    expect(await screen.findByText('No signal up here')).toBeOnTheScreen();
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  test('a photo waits with its refused comment', async () => {
    const { app } = await launchApp(THREAD_PATH);
    app.api.refuse('POST /comments', { status: 403, code: 'module_disabled' });

    await pressControl('Attach a photo');
    await pressControl(/Choose from library/);
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressControl('Send');

    await screen.findByText('Not accepted');
    expect(await screen.findByRole('button', { name: /^Photo.*Not sent yet/ })).toBeOnTheScreen();
    expect(app.api.listRequests('POST /attachments')).toEqual([]);
  });

  test('photos that have not arrived are announced', async () => {
    const attachments = [buildAttachment({ targetType: 'comment', targetId: 'comment-1' })];
    await launchApp(THREAD_PATH, { comments: [{ id: 'comment-1', photoCount: 3, attachments }] });

    expect(await screen.findByText('2 photos on their way')).toBeOnTheScreen();
  });

  test("a colleague's comment appears live", async () => {
    const { app, comments } = await launchApp(THREAD_PATH);
    await screen.findByText('Write the first comment');

    comments.push(buildComment({ id: 'comment-2', text: 'On my way' }));
    await app.publishEvent({
      type: 'change',
      action: 'create',
      entity: 'comment',
      entityId: 'comment-2',
    });

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
  });

  test('opening it marks its newest comment as read', async () => {
    const { app } = await launchApp(THREAD_PATH, { comments: [{ seq: 7 }, { seq: 6 }] });

    await waitFor(() =>
      expect(listBodies(app, 'POST /threads/read')).toEqual([
        { targetType: 'task', targetId: 'task-1', seq: 7 },
      ]),
    );
  });

  test('text over the limit is kept and cannot be sent', async () => {
    await launchApp(THREAD_PATH);

    await fillField('Write a comment', 'a'.repeat(4001));

    expect(await screen.findByText('Use at most 4,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('it has no composer once its record is deleted', async () => {
    const { app } = createApp();
    app.api.refuse('GET /comments', { status: 404, code: 'not_found' });

    await app.launch({ path: THREAD_PATH });

    await screen.findByText(/no longer exists/);
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });

  test('a draft survives a restart', async () => {
    const { app } = await launchApp(THREAD_PATH);
    await fillField('Write a comment', 'Half a thought');

    await app.launchFromStorage({ path: THREAD_PATH });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('signing out deletes the drafts', async () => {
    await launchApp(THREAD_PATH);
    await fillField('Write a comment', 'Half a thought');

    await act(() => endSession());

    expect(await AsyncStorage.getItem('commentDrafts')).not.toContain('Half a thought');
  });

  test('the author edits a comment', async () => {
    await launchApp(THREAD_PATH, { comments: [OWN_COMMENT] });

    await pressControl(/Start at row 4/);
    await pressControl(/Edit/);
    await fillField('Text', 'Start at row 14');
    await pressControl('Save');

    expect(await screen.findByText('Start at row 14')).toBeOnTheScreen();
  });

  test('the author deletes a comment', async () => {
    const { comments } = await launchApp(THREAD_PATH, { comments: [OWN_COMMENT] });

    await pressControl(/Start at row 4/);
    await pressControl(/Delete/);

    await waitFor(() => expect(comments).toEqual([]));
  });

  test("a field worker can only copy a colleague's comment", async () => {
    await launchApp(THREAD_PATH, { comments: [{ text: 'On my way' }] });

    await pressControl(/On my way/);

    await screen.findByText('Copy text');
    expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
  });
});

test('a task previews its three newest comments, oldest first', async () => {
  await launchApp('tasks/task-1', {
    comments: [4, 3, 2, 1].map((seq) => ({ seq, text: `Comment ${seq}` })),
  });

  const texts = await screen.findAllByText(/^Comment \d/);

  expect(texts.flatMap(({ children }) => children)).toEqual([
    'Comment 2',
    'Comment 3',
    'Comment 4',
  ]);
});

describe('Messages', () => {
  test('an empty list explains how a conversation starts', async () => {
    await launchApp('messages');

    expect(await screen.findByText('Start a conversation')).toBeOnTheScreen();
  });

  test('an empty list leads to the tasks', async () => {
    await launchApp('messages');

    await pressControl('Go to tasks');

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });

  test('a driver without Transport sees that it is turned off', async () => {
    const app = new TestApp({
      role: 'driver',
      modules: ['vineyard'],
      permissions: ['read_company', 'use_messages'],
    });
    app.api.addResource('/threads', buildThread);

    await app.launch({ path: 'messages' });

    expect(await screen.findByText('Transport is turned off')).toBeOnTheScreen();
  });

  test('a row states its unread count and opens its thread', async () => {
    await launchApp('messages', {
      threads: [{ unreadCount: 2 }],
      comments: [{ text: 'On my way' }],
    });

    await pressControl(/^Leaf removal · 2 unread/);

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
  });

  test('a filter without matches can be cleared', async () => {
    await launchApp('messages', { threads: [{}] });

    await pressControl('Devices', 'checkbox');
    await pressControl('Clear filters');

    expect(await screen.findByText('Leaf removal')).toBeOnTheScreen();
  });

  test("a driver's list includes trip notices", async () => {
    const { app } = createApp({ role: 'driver' });
    const trip = { vehiclePlate: 'AA-41-BT', plannedDate: '2026-08-05', plannedStartTime: null };
    app.api.addResource('/notifications', buildInboxItem, [
      { content: { kind: 'trip_assigned', trip } },
    ]);

    await app.launch({ path: 'messages' });

    expect(await screen.findByText('New trip for you')).toBeOnTheScreen();
  });
});
