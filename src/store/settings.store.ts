import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/core/i18n/languages';
import type { TextSize } from '@/theme';

export type ThemePreference = 'system' | 'light' | 'dark';

interface SettingsState {
  theme: ThemePreference;
  textSize: TextSize;
  /** `null` follows the device's language. */
  language: Language | null;
}

export const useSettingsStore = create<SettingsState>()(
  persist((): SettingsState => ({ theme: 'system', textSize: 'system', language: null }), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
