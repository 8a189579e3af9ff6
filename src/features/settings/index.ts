import type { FeatureManifest } from '@/core/features';

import { SessionsRow } from './components/SessionsRow';
import { synchronizeLocale } from './locale-synchronization';
import { translations } from './locales';
import { ProfileScreen } from './screens/ProfileScreen';
import { SessionsScreen } from './screens/SessionsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { DisabledModuleNotice } from './components/DisabledModuleNotice';

declare module '@/core/features/registry' {
  interface Translations {
    settings: typeof translations.en;
  }
  interface AppRoutes {
    Settings: undefined;
    Profile: undefined;
    Sessions: undefined;
  }
  interface ExtensionPoints {
    /** A `Row` in the Company group of Settings. */
    companySettings: object;
    /** A `Row` in the Account group of Settings. */
    accountSettings: object;
  }
}

export const settingsFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Settings',
      component: SettingsScreen,
      path: 'settings',
      menu: { labelKey: 'settings.title', icon: 'settings-outline', group: 'account', order: 900 },
      tab: { labelKey: 'settings.title', rank: 900, order: 900 },
    },
    { name: 'Profile', component: ProfileScreen, path: 'settings/profile' },
    { name: 'Sessions', component: SessionsScreen, path: 'settings/devices' },
  ],
  extensions: [{ point: 'accountSettings', order: 20, component: SessionsRow }],
  start: synchronizeLocale,
};
