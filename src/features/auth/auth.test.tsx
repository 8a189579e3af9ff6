import { screen, waitFor } from '@testing-library/react-native';

import { buildCompany, buildUser } from '@dev/fake-api/records/accounts';
import { fillField, pressControl, TestApp } from '@tests/render-app';

function createApp(): TestApp {
  const app = new TestApp();
  app.api.respond('POST /auth/request', () => undefined);
  app.api.respond('POST /auth/verify', () => ({ token: 'token', user: app.user }));
  app.api.respond('POST /auth/logout', () => undefined);
  return app;
}

async function requestCode(): Promise<void> {
  await fillField('E-mail', ' Marta@Example.com ');
  await pressControl('Send code');
}

async function enterCode(app: TestApp, code = '481723'): Promise<void> {
  await app.launchFromStorage();
  await requestCode();
  await fillField('6-digit code', code);
}

test('a pasted code is submitted without its surrounding text', async () => {
  const app = createApp();

  await enterCode(app, '481 723 is your Headland sign-in code');

  await screen.findByRole('tab', { name: 'Home' });
  expect(app.api.listRequests('POST /auth/verify')).toMatchObject([
    { body: { email: 'marta@example.com', code: '481723' } },
  ]);
});

test('a wrong code shows the reason', async () => {
  const app = createApp();
  app.api.refuse('POST /auth/verify', { status: 401, code: 'code_invalid' });

  await enterCode(app);

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('an unreachable server offers Retry and keeps the address', async () => {
  const app = createApp();
  await app.launchFromStorage();
  app.api.isOffline = true;
  await requestCode();
  await screen.findByText(/We can’t reach the server/);

  app.api.isOffline = false;
  await pressControl('Retry');

  expect(await screen.findByText('marta@example.com')).toBeOnTheScreen();
});

test('a link signs the user in on a cold start', async () => {
  const app = createApp();

  await app.launchFromStorage({ path: 'sign-in?token=secret' });

  await screen.findByRole('tab', { name: 'Home' });
  expect(app.api.listRequests('POST /auth/verify')).toMatchObject([{ body: { token: 'secret' } }]);
});

test('the first sign-in asks for a name', async () => {
  const app = createApp();
  app.api.respond('POST /auth/verify', () => ({
    token: 'token',
    user: buildUser({ displayName: '' }),
  }));
  await enterCode(app);

  await fillField('Your name', 'Rui Santos');
  await pressControl('Continue');

  expect(await screen.findByRole('heading', { name: 'Rui' })).toBeOnTheScreen();
});

test('a member of several companies chooses one', async () => {
  const app = createApp();
  app.companies.push(buildCompany({ id: 'haulier', name: 'Douro Cargo' }));
  await enterCode(app);

  await pressControl(/Douro Cargo/);

  await waitFor(() =>
    expect(app.api.listRequests('GET /dashboard')[0]?.headers['X-Company-Id']).toBe('haulier'),
  );
});

test('a sign-out made offline is revoked when the connection returns', async () => {
  const app = createApp();
  await app.launch({ path: 'settings' });
  await app.setOffline(true);
  await pressControl(/Sign out/);
  await pressControl('Sign out');
  await screen.findByText('Sign in or sign up');

  await app.setOffline(false);

  await waitFor(() =>
    expect(app.api.listRequests('POST /auth/logout')[0]?.headers.Authorization).toBe(
      'Bearer token',
    ),
  );
});
