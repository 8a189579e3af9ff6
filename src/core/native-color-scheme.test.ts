import { Appearance } from 'react-native';

import { useSettingsStore } from '@/store';

import { synchronizeNativeColorScheme } from './native-color-scheme';

test('a chosen theme overrides the system color scheme until it is cleared', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  synchronizeNativeColorScheme();

  useSettingsStore.setState({ theme: 'dark' });
  useSettingsStore.setState({ theme: 'system' });

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
