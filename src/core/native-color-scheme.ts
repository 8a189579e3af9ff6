import { Appearance } from 'react-native';

import { useSettingsStore } from '@/store';

/** Makes system dialogs, the keyboard and Google Maps follow the theme that is chosen in Settings. */
export function synchronizeNativeColorScheme(): void {
  useSettingsStore.subscribe(({ theme }, previous) => {
    if (theme !== previous.theme) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  });
}
