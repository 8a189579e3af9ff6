import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { InboxItem, NotificationContent, NotificationPreference } from '@/core/api';
import { getSelectedCompany } from '@/store';
import { buildCompany } from '@dev/fake-api/records/accounts';
import { buildComment, buildInboxItem } from '@dev/fake-api/records/messages';
import { buildTask } from '@dev/fake-api/records/tasks';
import { pressControl, TestApp } from '@tests/render-app';

const trip = { vehiclePlate: 'AA-41-BT', plannedDate: '2020-08-05', plannedStartTime: null };

function createApp(itemFields: Partial<InboxItem>[] = []) {
  const app = new TestApp();
  const items = app.api.addResource('/notifications', buildInboxItem, itemFields);
  const preference: NotificationPreference = { kind: 'frost', inbox: true, email: true };
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1' }]);
  app.api.respond('GET /unread-counts', () => ({
    commentCount: 0,
    notificationCount: items.length,
  }));
  app.api.respond('POST /notifications/read', () => undefined);
  app.api.respond('GET /notification-preferences', () => ({
    items: [preference],
    nextCursor: null,
  }));
  app.api.respond('PATCH /notification-preferences/frost', ({ body }) =>
    Object.assign(preference, body),
  );
  return { app, items };
}

async function launchApp(path: string, itemFields?: Partial<InboxItem>[]) {
  const created = createApp(itemFields);
  await created.app.launch({ path });
  return created;
}

function listReadMarkers(app: TestApp) {
  return app.api.listRequests('POST /notifications/read').map(({ body }) => body);
}

test("the bell's count follows the inbox live", async () => {
  const { app, items } = await launchApp('dashboard', [{}]);
  await screen.findByRole('button', { name: 'Notifications · 1 unread' });

  items.push(buildInboxItem());
  await app.publishEvent({ type: 'refresh', topic: 'inbox' });

  expect(await screen.findByRole('button', { name: 'Notifications · 2 unread' })).toBeOnTheScreen();
});

test.each<{ content: NotificationContent; recordCount?: number; expected: string }>([
  {
    content: {
      kind: 'alert_opened',
      alertId: 'alert-1',
      deviceName: 'Soil probe 1',
      metric: 'soil_moisture',
      value: 45,
      unit: '%',
      direction: 'above',
      limitValue: 40,
    },
    expected: 'Soil probe 1 reached 45%',
  },
  {
    content: {
      kind: 'alert_opened',
      alertId: 'alert-2',
      deviceName: 'Filler',
      metric: 'running',
      value: 0,
      unit: '',
      direction: 'below',
      limitValue: 1,
    },
    expected: 'Stopped',
  },
  {
    content: { kind: 'frost', plotName: 'Windmill', date: '2020-04-05', tMin: -2 },
    recordCount: 3,
    expected: '5 Apr 2020 · Windmill and 2 more',
  },
  {
    content: { kind: 'trip_cancelled', cause: 'reassigned', trip },
    expected: 'Your trip went to another driver',
  },
])('an item reads "$expected"', async ({ expected, ...item }) => {
  await launchApp('notifications', [item]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('opening an item marks it as read', async () => {
  const { app } = await launchApp('notifications', [{ id: 'item-1' }]);

  await pressControl(/New task for you/);

  await screen.findByRole('button', { name: 'Mark done' });
  expect(listReadMarkers(app)).toEqual([{ ids: ['item-1'] }]);
});

test('a mention opens its thread', async () => {
  const { app } = await launchApp('notifications', [
    {
      content: {
        kind: 'mention',
        commentId: 'comment-1',
        authorName: 'Rui Santos',
        targetLabel: 'Leaf removal',
        excerpt: 'Look',
      },
    },
  ]);
  app.api.addResource('/comments', buildComment, [{ text: 'Look at row 4' }]);

  await pressControl(/Rui Santos mentioned you/);

  expect(await screen.findByText('Look at row 4')).toBeOnTheScreen();
});

test('"Mark all read" selects every item', async () => {
  const { app } = await launchApp('notifications', [{}]);

  await pressControl('Mark all read');

  await waitFor(() => expect(listReadMarkers(app)).toEqual([{}]));
});

test('turning off e-mail leaves the inbox on', async () => {
  await launchApp('settings');
  await pressControl(/In the app and by e-mail/);

  await pressControl('Frost warnings: E-mail', 'checkbox');

  await screen.findByRole('checkbox', { name: 'Frost warnings: E-mail', checked: false });
  expect(screen.getByRole('checkbox', { name: 'Frost warnings: In app' })).toBeChecked();
});

test('preferences cannot be changed offline', async () => {
  const { app } = await launchApp('settings/notifications');
  await screen.findByText('Frost warnings');

  await app.setOffline(true);

  expect(screen.getByRole('checkbox', { name: 'Frost warnings: E-mail' })).toBeDisabled();
});

describe("an e-mail's link opens its record in its own company", () => {
  const path = 'tasks/task-1?companyId=company-2';

  function createAppWithTwoCompanies(): TestApp {
    const { app } = createApp();
    app.companies.push(buildCompany({ id: 'company-2' }));
    return app;
  }

  test('when it starts the app', async () => {
    await createAppWithTwoCompanies().launch({ path });

    await screen.findByRole('button', { name: 'Mark done' });
    expect(getSelectedCompany()?.id).toBe('company-2');
  });

  test('while the app is running', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener').mockClear();
    await createAppWithTwoCompanies().launch();

    await act(() =>
      addEventListener.mock.calls.forEach(([, listener]) =>
        listener({ url: `headland://${path}` }),
      ),
    );

    await screen.findByRole('button', { name: 'Mark done' });
    expect(getSelectedCompany()?.id).toBe('company-2');
  });
});
