import { screen, waitFor } from '@testing-library/react-native';

import { darkColors } from '@/theme';
import { buildSession } from '@dev/fake-api/records/administration';
import { pressControl, TestApp } from '@tests/render-app';

test('the chosen language applies to the app and to e-mails', async () => {
  const app = new TestApp();
  await app.launch({ path: 'settings' });

  await pressControl(/Language/);
  await pressControl(/Español/, 'radio');

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  await waitFor(() => expect(app.user.locale).toBe('es'));
});

test('the chosen theme survives a restart', async () => {
  const app = new TestApp();
  await app.launch({ path: 'settings' });
  await pressControl(/Appearance/);
  await pressControl(/Dark/, 'radio');

  await app.launchFromStorage({ path: 'settings' });

  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkColors.text,
  });
});

test('the chosen text size survives a restart', async () => {
  const app = new TestApp();
  await app.launch({ path: 'settings' });
  await pressControl(/Text size/);
  await pressControl(/Extra large/, 'radio');

  await app.launchFromStorage({ path: 'settings' });

  expect(await screen.findByText('Extra large')).toBeOnTheScreen();
});

test.each([
  ['driver', 'Transport is turned off'],
  ['web', 'Website is turned off'],
] as const)(
  'the %s role without its module sees why there is only Settings',
  async (role, expectedTitle) => {
    await new TestApp({ role, modules: ['vineyard'], permissions: ['read_company'] }).launch();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

describe('signed-in devices', () => {
  async function launchWithSessions() {
    const app = new TestApp();
    const sessions = app.api.addResource('/sessions', buildSession, [
      { deviceName: 'iPhone 17', current: true },
      { deviceName: 'Pixel 9' },
      { deviceName: null },
    ]);
    await app.launch({ path: 'settings/devices' });
    return sessions;
  }

  test('signing out one device keeps the others', async () => {
    const sessions = await launchWithSessions();

    await pressControl('Sign out Pixel 9');
    await pressControl('Sign out');

    await screen.findByText('Signed out');
    expect(sessions.map(({ deviceName }) => deviceName)).toEqual(['iPhone 17', null]);
  });

  test('signing out all other devices keeps this one', async () => {
    const sessions = await launchWithSessions();

    await pressControl('Sign out all other devices');
    await pressControl('Sign out');

    await screen.findByText('Signed out');
    expect(sessions).toMatchObject([{ current: true }]);
  });
});
