import type { FeatureManifest } from '@/core/features';

import { AttentionList } from './components/AttentionList';
import { NotificationBell, NotificationSettingsRow } from './components/InboxLinks';
import { translations } from './locales';
import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export { CountBadge, UnreadButton } from './components/CountBadge';
export { RecentNotifications } from './components/InboxLinks';
export * from './inbox-format';
export { sendReadMarker, useUnreadCounts } from './notifications.api';

declare module '@/core/features/registry' {
  interface Translations {
    notifications: typeof translations.en;
  }
  interface AppRoutes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: FeatureManifest = {
  translations,
  screens: [
    { name: 'Notifications', component: InboxScreen, path: 'notifications' },
    {
      name: 'NotificationSettings',
      component: NotificationSettingsScreen,
      path: 'settings/notifications',
    },
  ],
  extensions: [
    { point: 'dashboardHeaderAction', order: 10, component: NotificationBell },
    { point: 'dashboardAttention', order: 10, component: AttentionList },
    {
      point: 'accountSettings',
      order: 5,
      permission: 'use_messages',
      component: NotificationSettingsRow,
    },
  ],
};
