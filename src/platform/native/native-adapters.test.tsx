import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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
  return {
    __esModule: true,
    default: (props: object) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

test('the session stays readable while the phone is locked', async () => {
  await secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openDialog.mockClear());

function DatePicker({ onConfirm }: { onConfirm(value: string): void }) {
  return (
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
    />
  );
}

async function pickDate(date: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    openDialog.mock.lastCall?.[0].onValueChange?.(event, date);
  } else {
    await fireEvent(screen.getByTestId('picker'), 'valueChange', event, date);
    await fireEvent.press(screen.getByText('Done'));
  }
}

test('a date that is picked late in the evening keeps its calendar day', async () => {
  const onConfirm = jest.fn();
  await render(<DatePicker onConfirm={onConfirm} />);

  await pickDate(new Date(2026, 7, 9, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2026-08-09');
});

test("a re-render does not reopen Android's dialog, which would reset its selection", async () => {
  await render(<DatePicker onConfirm={jest.fn()} />);

  await screen.rerender(<DatePicker onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
