import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Button, Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function DateTimePicker(props: object) {
    return <View testID="picker" {...props} />;
  };
});

test('the session stays readable while the phone is locked', async () => {
  await secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('a date that is picked late in the evening keeps its calendar day', async () => {
  const onConfirm = jest.fn();
  await render(
    <NativeDateTimePicker
      mode="date"
      value="2026-08-05"
      label="Date"
      locale="en"
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
      renderSheet={(picker, confirmValue) => (
        <>
          {picker}
          <Button title="Done" onPress={confirmValue} />
        </>
      )}
    />,
  );

  await fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2026, 7, 9, 23, 30));
  if (Platform.OS === 'ios') {
    await fireEvent.press(screen.getByText('Done'));
  }

  expect(onConfirm).toHaveBeenCalledWith('2026-08-09');
});
