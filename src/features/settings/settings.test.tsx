import { screen, waitFor } from '@testing-library/react-native';

import { darkColors } from '@/theme';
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
