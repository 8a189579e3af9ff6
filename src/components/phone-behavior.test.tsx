import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, Text } from 'react-native';

import { showSnackbar } from '@/store';
import { buildPlot } from '@dev/fake-api/records/vineyard';
import { fillField, pressControl, TestApp } from '@tests/render-app';

import { ModalUnderlay, useModalPresence } from './sheets/ModalUnderlay';

test('a screen reader cannot reach the screen under a sheet', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await renderHook(useModalPresence);

  await render(
    <ModalUnderlay>
      <Text>Covered</Text>
    </ModalUnderlay>,
  );

  await waitFor(() => expect(screen.queryByText('Covered')).toBeNull());
});

test('a switch has the label that native views read', async () => {
  await new TestApp().launch({ path: 'modules' });

  expect(await screen.findByLabelText('Website')).toHaveProp('accessibilityLabel', 'Website');
});

test('a form says beside its button that a field is invalid', async () => {
  await new TestApp().launch({ path: 'users/invite' });

  await pressControl('Send invitation');

  expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button returns from the code to the e-mail address', async () => {
    const app = new TestApp();
    app.api.respond('POST /auth/request', () => undefined);
    await app.launchFromStorage();
    await fillField('E-mail', 'marta@example.com');
    await pressControl('Send code');
    await screen.findByLabelText('6-digit code');

    await pressBackButton();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('marta@example.com');
  });

  test('the back button closes a sheet', async () => {
    await new TestApp().launch({ path: 'settings' });
    await pressControl(/Language/);
    await screen.findByText('Español');

    await pressBackButton();

    await waitFor(() => expect(screen.queryByText('Español')).toBeNull());
  });

  test('the back button closes the search in a header', async () => {
    const app = new TestApp();
    app.api.addResource('/plots', buildPlot, [{}]);
    await app.launch({ path: 'plots' });
    await pressControl('Search');

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });
} else {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  test('VoiceOver reads a snackbar', async () => {
    await new TestApp().launch();

    await act(() => showSnackbar('Task saved'));

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Task saved', { queue: true }));
  });

  test("VoiceOver reads a field's error", async () => {
    await new TestApp().launchFromStorage();

    await pressControl('Send code');

    await waitFor(() =>
      expect(announce).toHaveBeenCalledWith('Fill in this field.', { queue: true }),
    );
  });
}
