import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildCompany } from '@dev/fake-api/records/accounts';
import { buildTask } from '@dev/fake-api/records/tasks';
import { fillField, pressControl, TestApp } from '@tests/render-app';

async function signInAfterOpening(app: TestApp, path: string): Promise<void> {
  app.api.respond('POST /auth/request', () => undefined);
  app.api.respond('POST /auth/verify', () => ({ token: 'token', user: app.user }));
  await app.launchFromStorage({ path });
  await fillField('E-mail', app.user.email);
  await pressControl('Send code');
  await fillField('6-digit code', '481723');
}

test.each([
  ['admin', ['Home', 'Vineyard', 'Trips', 'Devices']],
  ['field', ['Home', 'Vineyard', 'Tasks', 'Devices']],
] as const)('the %s role has the tabs %j', async (role, expectedTabs) => {
  await new TestApp({ role }).launch();

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedTabs,
  );
});

test('a link to a top-level screen opens after sign-in', async () => {
  await signInAfterOpening(new TestApp(), 'settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a link to a record opens after sign-in, in the company that it names', async () => {
  const app = new TestApp();
  app.companies.push(buildCompany({ id: 'second-company' }));
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1', title: 'Linked task' }]);

  await signInAfterOpening(app, 'tasks/task-1?companyId=second-company');

  await screen.findByRole('heading', { name: 'Linked task' });
  expect(app.api.listRequests('GET /tasks/task-1')[0]?.headers['X-Company-Id']).toBe(
    'second-company',
  );
});

test('a link to a screen that the role lacks opens the first permitted screen', async () => {
  await new TestApp({ role: 'field' }).launch({ path: 'audit' });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a link to a deleted record offers the way back', async () => {
  const app = new TestApp();
  app.api.addResource('/tasks', buildTask, []);
  await app.launch({ path: 'tasks/deleted-task' });

  await pressControl('Go back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('on a tablet', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, width: 1024 } }));
  afterAll(() => Dimensions.set({ window }));

  test('the menu stays beside a screen that it opened', async () => {
    await new TestApp().launch({ path: 'modules' });

    await pressControl('Settings', 'link');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
